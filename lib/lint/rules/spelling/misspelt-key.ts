import { oncePer } from '@/lib/collections';
import { quotedWords, type Game, type Names } from '@/lib/game';
import { isPauseDue, pausingOncePer, type Pausing } from '@/lib/pausing';
import { nameAt, type Expression, type TreeNode } from '@/lib/script';
import type { Span } from '@/lib/text/edits';
import { COSTS, NameIndex } from '@/lib/text/nearness';
import { keysIn, typeOf, type CodeContext } from '@/lib/typing';
import type { Counts } from '../../rule';
import { spellingsInCode } from './in-code';
import { spellingRule, verdictOn } from './spelling-rule';

// A survey's key is one of these and a word.
const QUOTED = '"';
const DOTTED = '.';
const TEXT = '=';

const MARKS = { quoted: QUOTED, dotted: DOTTED, text: TEXT };

const spellingsOf = oncePer((expression: Expression) =>
  keysIn(expression).map(({ form, word, span }) => ({ key: MARKS[form] + word, span })),
);

const inCode = spellingsInCode(spellingsOf);

const gameIndex = pausingOncePer((game: Game) => NameIndex.of(quotedWords(game)));

/** Short words, and the numbered codes of a series, are too often a slip apart on purpose. */
const MAY_BE_PAIRED = /\D{6}/;

/** `Wagon` the node and `wagon` the sound are both meant. Only a keyboard's first capital is a slip. */
const isRestyled = (typed: string, other: string): boolean =>
  typed.toLowerCase() === other.toLowerCase() && typed !== other[0].toUpperCase() + other.slice(1);

/** The keys that stand nowhere else, and are one slip from another. */
function* judge(totals: Counts, { names }: { names: Names }): Pausing<Map<string, string>> {
  const usesOf = (word: string): number =>
    (totals.get(QUOTED + word) ?? 0) + (totals.get(DOTTED + word) ?? 0) + (totals.get(TEXT + word) ?? 0);
  const isLone = (word: string): boolean => usesOf(word) <= 1 && !names.isSpeltInGame(word);
  const [lone, quoted, dotted]: string[][] = [[], [], []];
  let seen = 0;
  for (const key of totals.keys()) {
    (key[0] === DOTTED ? dotted : quoted).push(key.slice(1));
    if (key[0] !== TEXT && isLone(key.slice(1))) lone.push(key);
    if (isPauseDue(seen++) || names.game) yield;
  }
  const verdicts = new Map<string, string>();
  if (lone.length === 0) return verdicts;
  const forQuoted = [yield* NameIndex.of(quoted), ...(names.game ? [yield* gameIndex.pausing(names.game)] : [])];
  const forDotted = [...forQuoted, yield* NameIndex.of(dotted)];
  for (const key of lone) {
    const word = key.slice(1);
    const near = (key[0] === DOTTED ? forDotted : forQuoted)
      .flatMap((index) => index.slipsFor(word))
      .filter(({ name }) => !isRestyled(word, name));
    near.sort((a, b) => a.cost - b.cost || usesOf(b.name) - usesOf(a.name));
    const verdict = verdictOn(
      word,
      near.filter(({ name }) => !isLone(name)),
    );
    // Of two lone keys, either may be the right one.
    const twin =
      MAY_BE_PAIRED.test(word) &&
      verdictOn(
        word,
        near.filter(({ cost }) => cost > COSTS.spacing),
      );
    if (verdict || twin) verdicts.set(key, verdict || `${twin}\n${word}`);
    yield;
  }
  return verdicts;
}

/** After any other dot stands a member, which has checks of its own. */
const isInDictionary = ({ line: { code } }: TreeNode, { start }: Span, context: CodeContext): boolean =>
  code.some((each) => {
    const receiver = nameAt(each.expression, start - each.start)?.receiver;
    return receiver && typeOf(receiver, context).name.startsWith('Dictionary');
  });

export const misspeltKey = spellingRule({
  check: 'misspelt-key',
  survey: { keys: inCode.keys, judge },
  spellingsIn: (node, context) =>
    inCode.spellingsIn(node).filter(({ key, span }) => key[0] !== DOTTED || isInDictionary(node, span, context)),
  outcome: (key) => `${key} is written nowhere else, and the game goes by the exact spelling.`,
});
