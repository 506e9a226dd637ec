export * from './game';
export { Names } from './names';
export type { Found, Global, Meaning, Scope } from './scope';
export { Type, VARIANT, type Member, type Parameter } from './type';
