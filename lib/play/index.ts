export * from './availability';
export * from './engine';
export * from './program';
export * from './state';
