export { codeByName, soundCodeIn } from './code-index';
export { guessMember } from './guess-member';
export * from './homes';
export * from './name-use';
export * from './unknown-names';
