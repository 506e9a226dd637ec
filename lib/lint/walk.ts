import { NO_ITEMS, withItem } from '@/lib/collections';
import type { Pausing } from '@/lib/pausing';
import { CHARACTERS_PER_PAUSE } from '@/lib/project';
import { MAX_LINE_LENGTH, type NumberedLine, type TreeNode } from '@/lib/script';
import { legacyRuleOf, legacySectionFindings } from './legacy';
import type { Finding, Findings, Rule, RuleFinding, SectionContext, Survey, Visitors } from './rule';
import { RULES } from './rules';

/** All that one walk learns of a section. */
export interface WalkedSection {
  context: SectionContext;
  found: readonly RuleFinding[];
  /** Each survey's keys, once for every use, by the survey's place in `SURVEYS`. */
  keys: (string[] | undefined)[];
}

export const SURVEYS: readonly Survey[] = RULES.flatMap(({ survey }) => survey ?? []);

type Topic = Exclude<keyof Visitors<unknown>, 'section'>;

/** One visitor of a rule, or of the survey at `survey` in `SURVEYS`. */
interface Listener {
  rule: Rule;
  survey: number;
  visit: (where: NumberedLine, context: SectionContext, position: number) => unknown;
}

function listenersOf(topic: Topic): Listener[] {
  return RULES.flatMap((rule) =>
    [rule.on, rule.survey?.keys].flatMap((visitors, isSurvey) => {
      const visit = (visitors as Partial<Record<Topic, Listener['visit']>> | undefined)?.[topic];
      return visit ? { rule, visit, survey: isSurvey ? SURVEYS.indexOf(rule.survey!) : -1 } : [];
    }),
  );
}

const FEATURES = ['withSpeaker', 'withSigns', 'withJump', 'withTags', 'withCode', 'withPercent'] as const;

/** By kind of line, and then by its features as bits, so that a line meets only the rules that ask for it. */
const LISTENERS = new Map<Topic, Listener[][]>();

function listenersFor({ line }: NumberedLine): Listener[] {
  const topic = line.text.length > MAX_LINE_LENGTH ? 'overlong' : (line.kind as Topic);
  let bits = (line.speaker === '' ? 0 : 1) | (line.head > line.start ? 32 : 0);
  if (!line.isPlain) {
    if (topic === 'speech' || topic === 'response') bits |= 2;
    if (line.jump !== null) bits |= 4;
    if (line.markup !== null) bits |= 8;
  }
  if (line.code.length > 0) bits |= 16;
  let byFeatures = LISTENERS.get(topic);
  if (byFeatures === undefined) LISTENERS.set(topic, (byFeatures = []));
  return (byFeatures[bits] ??= gather(topic, bits));
}

const gather = (topic: Topic, bits: number): Listener[] =>
  [topic, ...FEATURES.filter((_, bit) => topic !== 'overlong' && bits & (1 << bit))].flatMap(listenersOf);

const SECTION_RULES = RULES.filter(({ on }) => on?.section);

/** Hands over each of a rule's findings. */
export function* takeFindings(findings: Findings<unknown>, take: (finding: Finding) => void): Pausing {
  if (!findings) return;
  if (!(Symbol.iterator in findings)) return take(findings);
  for (const finding of findings) {
    if (finding) take(finding);
    yield;
  }
}

const take = (walked: WalkedSection, rule: Rule, findings: Findings<unknown>): Pausing =>
  takeFindings(findings, (finding) => (walked.found = withItem(walked.found, { rule, finding })));

/** The one walk: every line goes to the rules for its kind, whatever was linted before. */
export function* walkSection(context: SectionContext): Pausing<WalkedSection> {
  const walked: WalkedSection = { context, found: NO_ITEMS, keys: [] };
  const { nodes, directives } = context.section;
  const { keys } = walked;
  const lines: readonly (TreeNode | NumberedLine)[] = directives.length > 0 ? [...nodes, ...directives] : nodes;
  for (let position = 0, characters = 0; position < lines.length; position++) {
    const where = lines[position];
    const listeners = listenersFor(where);
    for (let at = 0; at < listeners.length; at++) {
      const listener = listeners[at];
      const result = listener.visit(where, context, position);
      if (!result) continue;
      if (listener.survey < 0) yield* take(walked, listener.rule, result as Findings<unknown>);
      else if (typeof result === 'string') (keys[listener.survey] ??= []).push(result);
      else (keys[listener.survey] ??= []).push(...(result as string[]));
    }
    if ((characters += where.line.text.length + 1) > CHARACTERS_PER_PAUSE) {
      characters = 0;
      yield;
    }
  }
  for (let at = 0; at < SECTION_RULES.length; at++) {
    const findings = SECTION_RULES[at].on!.section!(context);
    if (findings) yield* take(walked, SECTION_RULES[at], findings);
  }
  for (const finding of legacySectionFindings(context))
    walked.found = withItem(walked.found, { rule: legacyRuleOf(finding), finding });
  return walked;
}
