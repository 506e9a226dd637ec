import { addTo, NO_ITEMS, withItem } from '@/lib/collections';
import type { Pausing } from '@/lib/pausing';
import { CHARACTERS_PER_PAUSE } from '@/lib/project';
import { waysInOf } from '@/lib/project/flow-order';
import { MAX_LINE_LENGTH, type Line, type LineKind, type NumberedLine, type TreeNode } from '@/lib/script';
import { withCodeFindings, type WalkedExpressions } from './code-walk';
import type { Finding, Findings, LineFeature, Rule, RuleFinding, SectionContext, Survey, Visitors } from './rule';
import { RULES } from './rules';

/** All that one walk learns of a section. */
export interface WalkedSection {
  context: SectionContext;
  found: readonly RuleFinding[];
  leads: readonly { rule: Rule; node: TreeNode }[];
  /** Each survey's keys, once for every use, by the survey's place in `SURVEYS`. */
  keys: (string[] | undefined)[];
}

export const SURVEYS: readonly Survey[] = RULES.flatMap(({ survey }) => survey ?? []);

type Topic = keyof Visitors<unknown>;

/** One visitor of a rule: for its findings, its leads, or its survey's keys. */
interface Listener {
  rule: Rule;
  gives: 'findings' | 'leads' | 'keys';
  /** The place of the rule's survey in `SURVEYS`. */
  survey: number;
  visit: (where: NumberedLine, context: SectionContext, position: number) => unknown;
}

const BY_TOPIC = new Map<string, Listener[]>();

function listen(rule: Rule, gives: Listener['gives'], visitors: object | undefined): void {
  const survey = rule.survey ? SURVEYS.indexOf(rule.survey) : -1;
  for (const [topic, visit] of Object.entries(visitors ?? {})) addTo(BY_TOPIC, topic, { rule, gives, survey, visit });
}

for (const rule of RULES) {
  listen(rule, 'findings', rule.on);
  listen(rule, 'leads', rule.leads);
  listen(rule, 'keys', rule.survey?.keys);
}

const FEATURES: readonly LineFeature[] = [
  'withSpeaker',
  'withPercent',
  'withSigns',
  'withJump',
  'withTags',
  'withConditionTag',
  'withSignInSpeaker',
  'withCode',
  'withFaultyCode',
];

/** A bit for each of `FEATURES` that the line has, the first lowest. */
function featuresOf(line: Line): number {
  const { speaker } = line;
  let bits = (speaker === '' ? 0 : 1) | (line.head > line.start ? 2 : 0);
  if (line.isPlain && line.gate === null) return bits;
  const { kind, markup, code } = line;
  if (!line.isPlain && (kind === 'speech' || kind === 'response')) bits |= 4;
  if (line.jump !== null) bits |= 8;
  if (markup !== null) bits |= markup.hasConditionTag ? 16 | 32 : 16;
  if (speaker !== '' && SIGN.test(speaker)) bits |= 64;
  for (let at = 0; at < code.length; at++) bits |= code[at].expression.fault === null ? 128 : 128 | 256;
  return bits;
}

const SIGN = /\[|\{\{/;

const listenersOf = (topic: Topic): Listener[] => BY_TOPIC.get(topic) ?? [];

/** By kind of line, and then by its features, so that a line meets only the rules that ask for it. */
const BY_KIND: Partial<Record<LineKind, Listener[][]>> = {};

function listenersFor(line: Line): Listener[] {
  if (line.text.length > MAX_LINE_LENGTH) return listenersOf('overlong');
  const features = featuresOf(line);
  return ((BY_KIND[line.kind] ??= new Array(1 << FEATURES.length))[features] ??= gather(line.kind as Topic, features));
}

function gather(kind: Topic, features: number): Listener[] {
  let listeners = listenersOf(kind);
  if (kind === 'speech' && (features & 1) === 0) listeners = listeners.concat(listenersOf('narration'));
  for (let bit = 0; bit < FEATURES.length; bit++)
    if (features & (1 << bit)) listeners = listeners.concat(listenersOf(FEATURES[bit]));
  return listeners;
}

/** A short line may still be much work, so each counts as this many characters more. */
const LINE_COST = 32;

const HUGE_SECTION = 1000;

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
export function* walkSection(context: SectionContext, expressions: WalkedExpressions): Pausing<WalkedSection> {
  const walked: WalkedSection = { context, found: NO_ITEMS, leads: NO_ITEMS, keys: [] };
  const { nodes, directives } = context.section;
  const { keys } = walked;
  // A rule may ask for the order of play, which for a huge section cannot be worked out in one piece.
  if (nodes.length > HUGE_SECTION) yield* waysInOf.pausing(context.section);
  const lines: readonly (TreeNode | NumberedLine)[] = directives.length > 0 ? [...nodes, ...directives] : nodes;
  for (let position = 0, characters = 0; position < lines.length; position++) {
    const where = lines[position];
    const listeners = listenersFor(where.line);
    for (let at = 0; at < listeners.length; at++) {
      const listener = listeners[at];
      const result = listener.visit(where, context, position);
      if (!result) continue;
      const { rule, gives, survey } = listener;
      if (gives === 'findings') yield* take(walked, rule, result as Findings<unknown>);
      else if (gives === 'leads') walked.leads = withItem(walked.leads, { rule, node: where as TreeNode });
      else if (typeof result === 'string') (keys[survey] ??= []).push(result);
      else (keys[survey] ??= []).push(...(result as string[]));
    }
    if (where.line.code.length > 0 && where.line.text.length <= MAX_LINE_LENGTH)
      walked.found = withCodeFindings(walked.found, where as TreeNode, context, expressions);
    if ((characters += where.line.text.length + LINE_COST) > CHARACTERS_PER_PAUSE) {
      characters = 0;
      yield;
    }
  }
  for (let at = 0; at < SECTION_RULES.length; at++) {
    const findings = SECTION_RULES[at].on!.section!(context);
    if (findings) yield* take(walked, SECTION_RULES[at], findings);
  }
  return walked;
}
