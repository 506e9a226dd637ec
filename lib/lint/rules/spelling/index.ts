export { misspeltSpeaker } from './misspelt-speaker';
export { misspeltValue } from './misspelt-value';
