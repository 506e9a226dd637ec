/* eslint-disable @typescript-eslint/no-explicit-any */
// Carries the checks that are not yet in `rules/`.
import type { Analysis, FileContext as OldFileContext } from '../analysis/analysis';
import { analysisOf } from '../analysis/section';
import type { Finding, FileContext, Rule, SectionContext } from '../rule';
import * as brackets from './brackets';

const PARTS = [brackets] as { ANALYSES: Analysis<any>[]; HANDLERS: Record<string, object> }[];
const ANALYSES = PARTS.flatMap((part) => part.ANALYSES);
const AREAS = ['slips', 'structure', 'brackets', 'syntax', 'links', 'code', 'names', 'markup', 'flow', 'spelling'];

export const LEGACY_RULES: Record<string, Rule[]> = Object.fromEntries(
  AREAS.map((area) => [
    area,
    PARTS.flatMap((part) => Object.entries(part.HANDLERS[area] ?? {})).map(([check, handler]) => ({
      check,
      ...handler,
    })),
  ]),
);

const BY_CHECK = new Map(
  Object.values(LEGACY_RULES).flatMap((rules) => rules.map((rule) => [rule.check, rule] as const)),
);

export const legacyRuleOf = (finding: Finding): Rule => BY_CHECK.get((finding as any).check)!;

export function legacySectionFindings(context: SectionContext): Finding[] {
  const found: any[] = [];
  const report = (finding: Finding): number => found.push(finding);
  for (let at = 0; at < ANALYSES.length; at++) ANALYSES[at].section?.(analysisOf(context.section), report, context);
  return found.filter(legacyRuleOf);
}

export function legacyFileFindings(context: FileContext): Finding[] {
  const found: any[] = [];
  for (const each of ANALYSES)
    each.file?.(context.script, (one) => found.push(one), context as unknown as OldFileContext);
  return found.filter(legacyRuleOf);
}
