import { NAME } from './declarations';

/** What a script may hand to dialogue when it starts one. Bodies are only skimmed, so this errs towards too much. */
export interface Handovers {
  /** The keys of its dictionaries. */
  keys: string[];
  /** The names that stand alone in its lists, such as `self` or an autoload's. */
  objects: string[];
}

const KEY = new RegExp(
  String.raw`[{,]\s*(?:&?"(${NAME})"\s*[:=]|(${NAME})[ \t]*=(?!=))|\{\s*"(${NAME})"\s*,|\[&?"(${NAME})"\][ \t]*=(?!=)`,
  'g',
);
const LISTED =
  /(?:[(,=+]\s*\[|(?:[Ss]tates\.(?:append|push_back|push_front|Add)\()|Variant>(?:\(\))?\s*\{)([\w\s,.()$%]*)/g;
const BBCODE = /\bbbcode\b[^=\n]{0,20}=>?[ \t]*"([^"\s]+)"/g;

export function readHandovers(text: string): Handovers {
  if (!text.includes('ialog') && !text.includes('alloon')) return { keys: [], objects: [] };
  return {
    keys: Array.from(text.matchAll(KEY), (key) => key[1] ?? key[2] ?? key[3] ?? key[4]),
    objects: [...text.matchAll(LISTED)].flatMap(([, list]) => list.split(/[\s,)]+/)),
  };
}

/** A `RichTextEffect` names its tag in `bbcode`. */
export const readCustomTags = (text: string): string[] =>
  text.includes('RichTextEffect') ? Array.from(text.matchAll(BBCODE), ([, tag]) => tag) : [];
