import { addTo, NO_ITEMS } from '@/lib/collections';
import { isPauseDue, type Pausing } from '@/lib/pausing';
import { partAt, type Part, type Script } from '@/lib/project';
import type { Verdicts } from './census';
import { withoutEchoes } from './without-echoes';
import { legacyFileFindings, legacyRuleOf } from './legacy';
import type { FileContext, FileFinding, Rule, Surveyed } from './rule';
import { RULES } from './rules';
import { SURVEYS, takeFindings, type WalkedSection } from './walk';

const FILE_RULES = RULES.filter(({ onFile }) => onFile);
const RANKS = new Map(RULES.map((rule, rank) => [rule, rank]));
const UNSURVEYED: Surveyed = { verdicts: new Map(), parts: [] };

const byColumn = (a: FileFinding, b: FileFinding): number =>
  a.finding.span.start - b.finding.span.start || RANKS.get(a.rule)! - RANKS.get(b.rule)!;

function* surveyedIn(
  { parts }: Script,
  walked: readonly WalkedSection[],
  survey: number,
  verdicts: Verdicts,
): Pausing<Surveyed> {
  const holding: Part[] = [];
  for (let at = 0; verdicts.size > 0 && at < parts.length; at++) {
    if (walked[at].keys[survey]?.some((key) => verdicts.has(key))) holding.push(parts[at]);
    if (isPauseDue(at)) yield;
  }
  return { verdicts, parts: holding };
}

/** Joins the sections' findings to those of the rules that read a whole file. Gives them in order, without echoes. */
export function* checkFile(
  context: FileContext,
  walked: readonly WalkedSection[],
  verdicts: readonly Verdicts[],
): Pausing<readonly FileFinding[]> {
  const { script } = context;
  const byLine = new Map<number, FileFinding[]>();
  let count = 0;
  for (let at = 0; at < walked.length; at++) {
    const { found } = walked[at];
    for (let index = 0; index < found.length; index++) {
      const { rule, finding } = found[index];
      const part = script.parts[at];
      const line = part.firstLine + finding.where.index;
      addTo(byLine, line, { rule, finding, line, part, origin: part.offset });
      if (isPauseDue(count++)) yield;
    }
  }
  const add = (rule: Rule, finding: FileFinding['finding']): void => {
    const line = finding.where.index;
    addTo(byLine, line, { rule, finding, line, part: partAt(script, line), origin: 0 });
  };
  for (const rule of FILE_RULES) {
    const survey = rule.survey ? SURVEYS.indexOf(rule.survey) : -1;
    const surveyed = survey < 0 ? UNSURVEYED : yield* surveyedIn(script, walked, survey, verdicts[survey]);
    yield* takeFindings(rule.onFile!(context, surveyed), (finding) => add(rule, finding));
  }
  for (const finding of legacyFileFindings(context)) add(legacyRuleOf(finding), finding);
  if (byLine.size === 0) return NO_ITEMS;

  const inOrder: FileFinding[] = [];
  for (const line of Uint32Array.from(byLine.keys()).sort()) {
    for (const each of byLine.get(line)!.sort(byColumn)) inOrder.push(each);
    if (isPauseDue(count++)) yield;
  }
  return yield* withoutEchoes(inOrder);
}
