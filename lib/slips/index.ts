export { readValue } from '@/lib/lint/recover/slips/code';
export { COSTS, editCost } from './costs';
export { plainExpression, type Purpose } from './expression-trials';
export { mendExpression } from './expressions';
export { fold, plainForm, plainText, withoutRepeats } from './fold';
export { guessBrokenFrames, guessFrames, syntaxIn } from './frames';
