import type { Pausing } from '@/lib/pausing';
import { NAME } from './declarations';
import { forEachMatch } from './stretches';

/** What a script may hand to dialogue when it starts one. Bodies are only skimmed, so this errs towards too much. */
export interface Handovers {
  /** The keys of its dictionaries. */
  keys: Set<string>;
  /** The names that stand alone in its lists, such as `self` or an autoload's, and those that their values came from. */
  objects: Set<string>;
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

export function* readHandovers(text: string): Pausing<Handovers | undefined> {
  if (!text.includes('ialog') && !text.includes('alloon')) return undefined;
  const [keys, listed] = [new Set<string>(), new Set<string>()];
  yield* forEachMatch(text, KEY, (key) => keys.add(key[1] ?? key[2] ?? key[3] ?? key[4]));
  yield* forEachMatch(text, LISTED, ({ 1: list }) => {
    for (const name of list.replace(/\.[Ii]nstance\b/g, '').split(/[\s,()<>"/]+/))
      if (!/^\d/.test(name)) listed.add(name);
  });
  const objects = new Set(listed);
  if (listed.size > 0)
    yield* forEachMatch(text, SOURCE, (source) => {
      if (listed.has(source[1])) objects.add(source[2] ?? source[3] ?? source[4] ?? source[5]);
    });
  return { keys, objects };
}

/** A `RichTextEffect` names its tag in `bbcode`. */
export const readCustomTags = (text: string): string[] =>
  text.includes('RichTextEffect') ? Array.from(text.matchAll(BBCODE), ([, tag]) => tag) : [];
