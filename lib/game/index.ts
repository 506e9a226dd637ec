export * from './game';
export { Names } from './names';
export type { Found, Meaning, Scope } from './scope';
export { isProjectSettings } from './reading/project-settings';
export { isGamesOwn, Type, VARIANT, type Member, type Parameter } from './type';
export { missingAutoloads, predatesStarts, quotedWords, startsOf } from './usage';
export { isGameFile, readGame, readGamePaced } from './read-game';
