import { addTo, NO_ITEMS, withItem } from '@/lib/collections';
import type { Pausing } from '@/lib/pausing';
import { CHARACTERS_PER_PAUSE } from '@/lib/project';
import { waysInOf } from '@/lib/project/flow-order';
import {
  MAX_LINE_LENGTH,
  SHORTEST_SENTENCE,
  type Line,
  type LineKind,
  type NumberedLine,
  type TreeNode,
} from '@/lib/script';
import { withCodeFindings, type WalkedExpressions } from './code-walk';
import type {
  Counts,
  Finding,
  Findings,
  LineFeature,
  Rule,
  RuleFinding,
  SectionContext,
  SectionVisitor,
  Survey,
  Visitors,
} from './rule';
import type { RecoveredSection } from './recover';
import { RULES } from './rules';

/** All that one walk learns of a section. */
export interface WalkedSection {
  context: SectionContext;
  found: readonly RuleFinding[];
  leads: readonly { rule: Rule; node: TreeNode }[];
  /** The uses of each survey's keys, by the survey's place in `SURVEYS`. */
  counts: (Counts | undefined)[];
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

/** A bit for each. The rare ones come last, which keeps `BY_KIND`'s lists short. */
const FEATURES: readonly LineFeature[] = [
  'withSpeaker',
  'withSigns',
  'withJump',
  'withTags',
  'withCode',
  'withPercent',
  'withConditionTag',
  'withLabels',
  'withId',
  'withFaultyCode',
  'withComputedJump',
  'withSignInSpeaker',
  'withLongSpeaker',
];
const [
  SPEAKER,
  SIGNS,
  JUMP,
  TAGS,
  CODE,
  PERCENT,
  CONDITION_TAG,
  LABELS,
  ID,
  FAULTY_CODE,
  COMPUTED_JUMP,
  SIGN_IN_SPEAKER,
  LONG_SPEAKER,
] = FEATURES.map((_, bit) => 1 << bit);

const SIGN = /\[|\{\{/;

const listenersOf = (topic: Topic): Listener[] => BY_TOPIC.get(topic) ?? [];

/** By kind of line, and then by its features, so that a line meets only the rules that ask for it. */
const BY_KIND: Partial<Record<LineKind, Listener[][]>> = {};

function listenersFor(line: Line): Listener[] {
  const { kind, speaker } = line;
  if (line.text.length > MAX_LINE_LENGTH) return listenersOf('overlong');
  let bits = speaker === '' ? 0 : speaker.length < SHORTEST_SENTENCE ? SPEAKER : SPEAKER | LONG_SPEAKER;
  if (line.head > line.start) bits |= PERCENT | codeFeatures(line);
  if (!line.isPlain) {
    const { markup, jump } = line;
    if (kind === 'speech' || kind === 'response')
      bits |= speaker !== '' && SIGN.test(speaker) ? SIGNS | SIGN_IN_SPEAKER : SIGNS;
    if (jump !== null) bits |= jump.target[0] === '{' ? JUMP | COMPUTED_JUMP : JUMP;
    if (line.code !== NO_ITEMS) bits |= codeFeatures(line);
    if (markup !== null) {
      bits |= TAGS | (markup.hasConditionTag || line.hasUnreadGate ? CONDITION_TAG : 0);
      bits |= (markup.labels === NO_ITEMS ? 0 : LABELS) | (markup.id === null ? 0 : ID);
    }
  }
  return ((BY_KIND[kind] ??= new Array(FAULTY_CODE))[bits] ??= gather(kind as Topic, bits));
}

function codeFeatures({ code }: Line): number {
  for (let at = 0; at < code.length; at++) if (code[at].expression.fault !== null) return CODE | FAULTY_CODE;
  return code.length > 0 ? CODE : 0;
}

function gather(kind: Topic, features: number): Listener[] {
  let listeners = listenersOf(kind);
  if (kind === 'speech' && (features & SPEAKER) === 0) listeners = listeners.concat(listenersOf('narration'));
  for (let bit = 0; bit < FEATURES.length; bit++)
    if (features & (1 << bit)) listeners = listeners.concat(listenersOf(FEATURES[bit]));
  return listeners;
}

/** A short line may still be much work, so each counts as this many characters more. */
const LINE_COST = 64;

const HUGE_SECTION = 1000;

/** A section meets the rules for what it has, as a line does. */
const SECTION_LISTENERS = listenersOf('section');
const TAGGED_LISTENERS = [...SECTION_LISTENERS, ...listenersOf('taggedSection')];
const FAULTY_LISTENERS = [...TAGGED_LISTENERS, ...listenersOf('faultySection')];

function sectionListeners({ tagged, treeSlips, spaceIndented, loose }: RecoveredSection): Listener[] {
  if (treeSlips.length + spaceIndented.length + loose.length > 0) return FAULTY_LISTENERS;
  return tagged.length > 0 ? TAGGED_LISTENERS : SECTION_LISTENERS;
}

const COUNTING_SURVEYS = SURVEYS.flatMap(({ counts }, index) => (counts ? index : []));

/** Hands over each of a rule's findings. */
export function* takeFindings(findings: Findings<unknown>, take: (finding: Finding) => void): Pausing {
  if (!findings) return;
  if (!(Symbol.iterator in findings)) return take(findings);
  for (const finding of findings) {
    if (finding) take(finding);
    yield;
  }
}

const take = (walked: WalkedSection, rule: Rule, findings: unknown): Pausing =>
  takeFindings(findings as Findings<unknown>, (finding) => (walked.found = withItem(walked.found, { rule, finding })));

function count({ counts }: WalkedSection, survey: number, keys: readonly string[]): void {
  const own = (counts[survey] ??= new Map()) as Map<string, number>;
  for (let at = 0; at < keys.length; at++) own.set(keys[at], (own.get(keys[at]) ?? 0) + 1);
}

/** The one walk: every line goes to the rules for its kind, whatever was linted before. */
export function* walkSection(context: SectionContext, expressions: WalkedExpressions): Pausing<WalkedSection> {
  const { section } = context;
  const { nodes, directives } = section;
  const walked: WalkedSection = { context, found: NO_ITEMS, leads: NO_ITEMS, counts: new Array(SURVEYS.length) };
  // A rule may ask for the order of play, which for a huge section cannot be worked out in one piece.
  if (nodes.length > HUGE_SECTION) yield* waysInOf.pausing(section);
  const lines: readonly NumberedLine[] = directives.length > 0 ? [...nodes, ...directives] : nodes;
  for (let position = 0, characters = 0; position < lines.length; position++) {
    const where = lines[position];
    const { line } = where;
    const listeners = listenersFor(line);
    for (let at = 0; at < listeners.length; at++) {
      const result = listeners[at].visit(where, context, position);
      if (!result) continue;
      const { rule, gives, survey } = listeners[at];
      if (gives === 'keys') count(walked, survey, typeof result === 'string' ? [result] : (result as string[]));
      else if (gives === 'leads') walked.leads = withItem(walked.leads, { rule, node: where as TreeNode });
      else yield* take(walked, rule, result);
    }
    if (line.code !== NO_ITEMS && line.text.length <= MAX_LINE_LENGTH)
      walked.found = withCodeFindings(walked.found, where as TreeNode, context, expressions);
    if ((characters += line.text.length + LINE_COST) > CHARACTERS_PER_PAUSE) {
      characters = 0;
      yield;
    }
  }
  const listeners = sectionListeners(section);
  for (let at = 0; at < listeners.length; at++) {
    const findings = (listeners[at].visit as unknown as SectionVisitor<unknown>)(context);
    if (findings) yield* take(walked, listeners[at].rule, findings);
  }
  for (let at = 0; at < COUNTING_SURVEYS.length; at++)
    walked.counts[COUNTING_SURVEYS[at]] = SURVEYS[COUNTING_SURVEYS[at]].counts!(section);
  return walked;
}
