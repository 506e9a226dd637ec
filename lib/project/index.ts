export * from './project';
export * from './script';
export * from './section';
export * from './speakers';
