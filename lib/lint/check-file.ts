import { addTo, NO_ITEMS } from '@/lib/collections';
import { isPauseDue, type Pausing } from '@/lib/pausing';
import { partAt, type Part, type Script } from '@/lib/project';
import type { PlayLine } from '@/lib/project/flow';
import { NO_VERDICTS, type Verdicts } from './census';
import { withoutEchoes } from './without-echoes';
import type { FileContext, FileFinding, Rule } from './rule';
import { RULES } from './rules';
import { SURVEYS, takeFindings, type WalkedSection } from './walk';

const FILE_RULES = RULES.filter(({ onFile }) => onFile);
const RANKS = new Map(RULES.map((rule, rank) => [rule, rank]));

const byColumn = (a: FileFinding, b: FileFinding): number =>
  a.finding.span.start - b.finding.span.start || RANKS.get(a.rule)! - RANKS.get(b.rule)!;

function* partsHolding(
  { parts }: Script,
  walked: readonly WalkedSection[],
  survey: number,
  verdicts: Verdicts,
): Pausing<Part[]> {
  const holding: Part[] = [];
  for (let at = 0; at < parts.length; at++) {
    const counts = walked[at].counts[survey] ?? NO_VERDICTS;
    const [fewer, more] = counts.size < verdicts.size ? [counts, verdicts] : [verdicts, counts];
    if (fewer.size > 0 && [...fewer.keys()].some((key) => more.has(key))) holding.push(parts[at]);
    if (isPauseDue(at)) yield;
  }
  return holding;
}

/** Joins the sections' findings to those of the rules that read a whole file. Gives them in order, without echoes. */
export function* checkFile(
  context: FileContext,
  walked: readonly WalkedSection[],
  verdicts: readonly Verdicts[],
): Pausing<readonly FileFinding[]> {
  const { script } = context;
  const byLine = new Map<number, FileFinding[]>();
  const leadsByRule = new Map<Rule, PlayLine[]>();
  let count = 0;
  for (let at = 0; at < walked.length; at++) {
    const { found, leads } = walked[at];
    const part = script.parts[at];
    for (let index = 0; index < leads.length; index++) {
      addTo(leadsByRule, leads[index].rule, { script, part, node: leads[index].node });
      if (isPauseDue(count++)) yield;
    }
    for (let index = 0; index < found.length; index++) {
      const { rule, finding } = found[index];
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
    const own = survey < 0 ? NO_VERDICTS : verdicts[survey];
    const parts = own.size > 0 ? yield* partsHolding(script, walked, survey, own) : NO_ITEMS;
    const leads = leadsByRule.get(rule) ?? NO_ITEMS;
    if (rule.leads && leads.length === 0) continue;
    yield* takeFindings(rule.onFile!(context, { leads, verdicts: own, parts }), (finding) => add(rule, finding));
  }
  if (byLine.size === 0) return NO_ITEMS;

  const inOrder: FileFinding[] = [];
  for (const line of Uint32Array.from(byLine.keys()).sort()) {
    for (const each of byLine.get(line)!.sort(byColumn)) inOrder.push(each);
    if (isPauseDue(count++)) yield;
  }
  return yield* withoutEchoes(inOrder);
}
