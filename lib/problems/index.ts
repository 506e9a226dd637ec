export * from './ignores';
export * from './report';
export * from './tally';
export * from './merge-fixes';
export * from './renames';
