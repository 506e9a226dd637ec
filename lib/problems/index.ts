export * from './fixes';
export * from './groups';
export * from './ignores';
export * from './merge-fixes';
export * from './renames';
export * from './report';
export * from './tally';
export * from './verdict';
