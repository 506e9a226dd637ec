export * from './availability';
export * from './engine';
export { MAX_STEPS } from './loop-guard';
export * from './state';
