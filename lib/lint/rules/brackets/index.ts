export { asideOverLines } from './aside-over-lines';
export { codeBracket } from './code-bracket';
export { looseBracket } from './loose-bracket';
export { refusedCode, unreadableCode } from './refused-code';
export { unpairedConditionTag } from './unpaired-condition-tag';
