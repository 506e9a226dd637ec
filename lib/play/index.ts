export * from './availability';
export * from './engine';
export { MAX_STEPS } from './loop-guard';
export * from './state';

export interface PlayFile {
  id: string;
  path: string;
  lines(): readonly import('@/lib/script').Line[];
}
