import { oncePer } from '@/lib/collections';
import { quotedWords, type Game, type Names } from '@/lib/game';
import { isPauseDue, pausingOncePer, type Pausing } from '@/lib/pausing';
import { nameAt, type Expression, type TreeNode } from '@/lib/script';
import type { Span } from '@/lib/text/edits';
import { NameIndex } from '@/lib/text/nearness';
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

/** The keys that stand nowhere else, and are one slip from one that does. */
function* judge(totals: Counts, { names }: { names: Names }): Pausing<Map<string, string>> {
  const usesOf = (word: string): number =>
    (totals.get(QUOTED + word) ?? 0) + (totals.get(DOTTED + word) ?? 0) + (totals.get(TEXT + word) ?? 0);
  const [lone, quoted, dotted]: string[][] = [[], [], []];
  let seen = 0;
  for (const key of totals.keys()) {
    const word = key.slice(1);
    if (usesOf(word) > 1) (key[0] === DOTTED ? dotted : quoted).push(word);
    else if (key[0] !== TEXT) lone.push(key);
    if (isPauseDue(seen++)) yield;
  }
  const verdicts = new Map<string, string>();
  let indexes: NameIndex[] | undefined;
  for (const key of lone) {
    const word = key.slice(1);
    yield;
    if (names.isSpeltInGame(word)) continue;
    indexes ??= [
      yield* NameIndex.of(dotted),
      yield* NameIndex.of(quoted),
      ...(names.game ? [yield* gameIndex.pausing(names.game)] : []),
    ];
    const near = indexes.slice(key[0] === DOTTED ? 0 : 1).flatMap((index) => index.slipsFor(word));
    const verdict = verdictOn(
      word,
      near.sort((a, b) => a.cost - b.cost || usesOf(b.name) - usesOf(a.name)),
    );
    if (verdict !== '') verdicts.set(key, verdict);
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
  outcome: (key) => `${key} stands nowhere else, so the game takes it for a new key.`,
});
