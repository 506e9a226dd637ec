import { NO_ITEMS, oncePer, withItem } from '@/lib/collections';
import { isDot, type Expression } from '@/lib/script';
import type { Span } from '@/lib/text/edits';
import { ANY_WORD } from '@/lib/text/words';

/** A word under which the game may keep something: `"met"` in `flag("met")`, or `met` in `flags.met`. */
export interface Key {
  word: string;
  /** Within its expression, and inside any quotes. */
  span: Span;
  /** `text` is a word in quotes that is stored, joined to others, or compared and written like a name: it may be only for show. */
  form: 'quoted' | 'text' | 'dotted';
  /** Its place among the expression's tokens. */
  at: number;
  /** It is assigned to, as in `flags["met"] = true`. */
  isSet: boolean;
}

const WORD = new RegExp(`^${ANY_WORD.source}$`);
const CAPITALISED = /^\p{Lu}\p{Ll}+$/u;

export const keysIn = oncePer(({ tokens }: Expression): readonly Key[] => {
  let keys: readonly Key[] = NO_ITEMS;
  for (let at = 0; at < tokens.length; at++) {
    const { type, text, start, end } = tokens[at];
    if (type !== 'string' && (type !== 'name' || !isDot(tokens[at - 1]))) continue;
    const span = type === 'string' ? { start: start + (text[0] === '&' ? 2 : 1), end: end - 1 } : { start, end };
    const word = text.slice(span.start - start, span.end - start);
    if (type === 'string' && !WORD.test(word)) continue;
    const [before, after] = [tokens[at - 1]?.type, tokens[at + 1]?.type];
    const isName = (before === 'comparison' || after === 'comparison') && CAPITALISED.test(word);
    const isText = isName || before === 'assignment' || before === 'operator' || after === 'operator';
    const isSet = tokens[after === ']' ? at + 2 : at + 1]?.type === 'assignment' || after === ':';
    keys = withItem(keys, {
      word,
      span,
      form: type === 'name' ? 'dotted' : isText ? 'text' : 'quoted',
      at,
      isSet,
    });
  }
  return keys;
});
