export * from './availability';
export * from './engine';
export * from './entrances';
export * from './history';
export { MAX_STEPS } from './loop-guard';
export * from './replay';
export * from './state';
