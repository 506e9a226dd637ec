export { misspeltKey } from './misspelt-key';
export { misspeltSpeaker } from './misspelt-speaker';
export { misspeltTag } from './misspelt-tag';
export { misspeltValue } from './misspelt-value';
