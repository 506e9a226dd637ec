export * from './ignores';
export * from './report';
export * from './tally';
