export * from './game';
export { Names } from './names';
export type { Found, Meaning, OutOfReach, Scope } from './scope';
export { isProjectSettings } from './reading/project-settings';
export { isGamesOwn, Type, VARIANT, type Member, type Parameter } from './type';
export { dialoguePaths, missingAutoloads, predatesStarts, quotedWords, startsOf } from './usage';
export { isGameFile, readGame, readGamePaced } from './read-game';
