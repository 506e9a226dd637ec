export { contextOf, entrancesTo } from './context';
export { keysIn, type Key } from './keys';
export { arityOf, isNamedLikeSignal, isReachable, isTooNew, membersInReach, takes } from './members';
export { referencesTo } from './references';
export * from './type-code';
export * from './typed';
export { isApplied, isLambda, isWordOperator, withoutDoubleNots } from './typer';
export * from './value-rules';
