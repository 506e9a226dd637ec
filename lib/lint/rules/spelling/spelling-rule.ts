import { NO_ITEMS } from '@/lib/collections';
import { isPauseDue, type Pausing } from '@/lib/pausing';
import { inFile } from '@/lib/project';
import { isOverlong, type TreeNode } from '@/lib/script';
import { sliceOf, type Span } from '@/lib/text/edits';
import { COSTS, isSurelySlip, NameIndex, type NearName } from '@/lib/text/nearness';
import type { CodeContext } from '@/lib/typing';
import { changeFix, ranked } from '../../fixes';
import type { Counts, Finding, FindingStream, Gathered, Rule, Survey } from '../../rule';
import { didYouMean, quote } from '../../wording';

/** A word in a line, under the key that its survey counts. */
export interface Spelling {
  key: string;
  span: Span;
}

interface Misspelt {
  key: string;
  /** What may have been meant, likeliest first. The word itself comes last if it may be right after all. */
  words: readonly string[];
}

interface SpellingRule {
  check: string;
  survey: Survey;
  /** Finds again, with their places, the keys that the survey counted. */
  spellingsIn(node: TreeNode, context: CodeContext): readonly Spelling[];
  /** What the game does with it. */
  outcome(quoted: string, key: string): string;
}

const HIDDEN_CHARACTER = /\p{Cf}|[^\S ]/u;
const MAX_RARE = 3;
/** A common word has this many times the uses of a rare one. */
const COMMON_FACTOR = 4;

const written = ({ where, span }: Finding): string => sliceOf(where.line.text, span);

/** A survey's verdict on a word: those that it is surely a slip for, a line each. Empty if there are none. */
export function verdictOn(typed: string, near: readonly NearName[]): string {
  const slips = near.filter(({ name }) => isSurelySlip(typed, name));
  const meant = slips.filter(({ cost }) => cost - slips[0].cost <= COSTS.rarer).map(({ name }) => name);
  return [...new Set(meant)].join('\n');
}

/** Holds the rare words against the common ones, and against those that are `established`, however few their uses. */
export function* rareBesideCommon(
  totals: Counts,
  established: readonly string[],
  mayBeSlip: (word: string) => boolean,
): Pausing<Map<string, string>> {
  const known = new Set(established);
  const [common, rare] = [[...known], [] as string[]];
  let seen = 0;
  for (const [word, count] of totals) {
    if (!known.has(word)) (count > MAX_RARE ? common : rare).push(word);
    if (isPauseDue(seen++)) yield;
  }
  const verdicts = new Map<string, string>();
  if (rare.length === 0 || common.length === 0) return verdicts;
  const index = yield* NameIndex.of(common);
  const usesOf = ({ name }: NearName): number => totals.get(name) ?? 0;
  for (const word of rare) {
    const near = index
      .slipsFor(word)
      .filter((each) => known.has(each.name) || usesOf(each) >= totals.get(word)! * COMMON_FACTOR);
    const verdict = verdictOn(
      word,
      near.sort((a, b) => a.cost - b.cost || usesOf(b) - usesOf(a)),
    );
    if (verdict !== '' && mayBeSlip(word)) verdicts.set(word, verdict);
    yield;
  }
  return verdicts;
}

/** A check of words that nothing declares, held against how the rest of the project spells them. */
export function spellingRule({ check, survey, spellingsIn, outcome }: SpellingRule): Rule<Misspelt> {
  function* findings(context: CodeContext, { parts, verdicts }: Gathered): FindingStream<Misspelt> {
    for (const part of parts) {
      const { nodes } = part.section;
      for (let at = 0; at < nodes.length; at++) {
        for (const { key, span } of isOverlong(nodes[at].line) ? NO_ITEMS : spellingsIn(nodes[at], context))
          if (verdicts.has(key))
            yield { where: inFile(part, nodes[at]), span, key, words: verdicts.get(key)!.split('\n') };
        if (isPauseDue(at)) yield;
      }
      yield;
    }
  }
  return {
    check,
    code: 'misspelt_name',
    // A second version would double every slip.
    survey: { ...survey, isOfGameOnly: true },
    onFile: (context, gathered) => gathered.parts.length > 0 && findings(context, gathered),
    subject: written,
    describe(finding) {
      const { where, span, key } = finding;
      const words = finding.words.filter((word) => word !== written(finding));
      const advice = HIDDEN_CHARACTER.test(written(finding)) ? ' It holds a hidden character.' : didYouMean(words);
      return {
        message: outcome(quote(written(finding)), key) + advice,
        fixes: ranked(
          words.map((name) => changeFix(where, span, name)),
          finding.words.length === 1,
        ),
      };
    },
  };
}
