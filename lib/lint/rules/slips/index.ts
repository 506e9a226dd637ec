export { misreadArrow } from './misread-arrow';
export { misreadSpeaker } from './misread-speaker';
export { misreadStart } from './misread-start';
export { misreadTag } from './misread-tag';
export { proseAsCode, refusedProse } from './prose-as-code';
export { unfinishedLine } from './unfinished-line';
