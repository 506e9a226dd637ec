export * from './game';
export { Names } from './names';
export type { Found, Meaning, Scope } from './scope';
export type { Global } from './sources';
export { isGamesOwn, Type, VARIANT, type Member, type Parameter } from './type';
export { isGameFile, readGame, readGamePaced } from './read-game';
