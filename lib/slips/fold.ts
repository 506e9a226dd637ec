export { fold, isSymbol, narrowed, plainForm, plainText, withoutRepeats } from '@/lib/text/nearness';
