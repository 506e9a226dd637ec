export { misspeltKey } from './misspelt-key';
export { misspeltSpeaker } from './misspelt-speaker';
export { misspeltLabel } from './misspelt-label';
export { misspeltValue } from './misspelt-value';
