import { NAME } from './declarations';

/** What a script may hand to dialogue when it starts one. Bodies are only skimmed, so this errs towards too much. */
export interface Handovers {
  /** The keys of its dictionaries. */
  keys: string[];
  /** The names that stand alone in its lists, such as `self` or an autoload's, and those that their values came from. */
  objects: string[];
}

const KEY = new RegExp(
  String.raw`[{,]\s*(?:&?"(${NAME})"\s*[:=]|(${NAME})[ \t]*=(?!=))|\{\s*"(${NAME})"\s*,|\[&?"(${NAME})"\][ \t]*=(?!=)`,
  'g',
);
const LISTED =
  /(?:[(,=+]\s*\[|[Ss]tates\.(?:append|push_back|push_front|insert|Add|Insert)\(|Variant>(?:\(\))?\s*\{)([\w\s,.()<>$%"/]{0,200})/g;
/** `state = GameState`, `var state: GameState` and `_state = GetNode<GameState>(…)`. */
const SOURCE =
  /^[ \t]*(?:[\w@<>]+ ){0,4}(\w+) *(?:: *(\w+)|:?= *(?:.{0,60}?\/root\/(\w+)|GetNode<(\w+)|(\w+)(?:\.[Ii]nstance)?;?\r?$))/gm;
const BBCODE = /\bbbcode\b[^=\n]{0,20}=>?[ \t]*"([^"\s]+)"/g;

export function readHandovers(text: string): Handovers | undefined {
  if (!text.includes('ialog') && !text.includes('alloon')) return undefined;
  const lists = Array.from(text.matchAll(LISTED), ([, list]) => list.replace(/\.[Ii]nstance\b/g, ''));
  const listed = new Set(lists.flatMap((list) => list.split(/[\s,()<>"/]+/)));
  const sources = listed.size === 0 ? [] : [...text.matchAll(SOURCE)].filter(([, name]) => listed.has(name));
  return {
    keys: Array.from(text.matchAll(KEY), (key) => key[1] ?? key[2] ?? key[3] ?? key[4]),
    objects: [...listed, ...sources.map((source) => source[2] ?? source[3] ?? source[4] ?? source[5])],
  };
}

/** A `RichTextEffect` names its tag in `bbcode`. */
export const readCustomTags = (text: string): string[] =>
  text.includes('RichTextEffect') ? Array.from(text.matchAll(BBCODE), ([, tag]) => tag) : [];
