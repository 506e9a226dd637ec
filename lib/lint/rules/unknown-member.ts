import { BUILT_IN_NAMES, GDSCRIPT_FUNCTIONS, GDSCRIPT_KEYWORDS, NODE_MEMBERS } from '@/lib/godot/names';
import { isDot, isIdentifier, type Code, type ExpressionToken, type Spot } from '@/lib/script';
import { replacement, shifted, type Span, type TextEdit } from '@/lib/text/edits';
import { guessMember, isName, leadingNames } from '../analysis/name-uses';
import { didYouMean, findingAt, lineFix, quote, type DeclaredMember, type Fix } from './legacy';
import type { GameState } from '../analysis/game-state';
import type { SectionAnalysis } from '../analysis/section';
import type { Report } from './rule';

export interface SectionContext {
  state: GameState;
  usings: readonly string[];
}

/** Spans and edits are measured within the expression. */
interface Complaint {
  span: Span;
  message: string;
  changes: [title: string, edit: TextEdit][];
  declares: Fix[];
  subject?: string;
}

const WORD_OPERATORS = new Set(['not', 'and', 'or', 'in']);

const nameSpan = (token: ExpressionToken): Span => ({ start: token.start, end: token.start + token.text.length });
const changeTo = (span: Span, name: string): [string, TextEdit] => [
  `Change to ${quote(name)}`,
  replacement(span, name),
];

function declareFix(autoloadName: string, member?: DeclaredMember): Fix[] {
  if ([autoloadName, member?.name ?? ''].some((name) => GDSCRIPT_KEYWORDS.has(name))) return [];
  const declared = member && !NODE_MEMBERS.has(member.name) ? member : undefined;
  return [
    {
      title: `Declare ${autoloadName}${declared ? `.${declared.name}` : ''}`,
      kind: 'declare',
      declarations: [{ autoloadName, member: declared }],
      edits: [],
    },
  ];
}

function checkQualified(code: Code, first: number, { state }: SectionContext): Complaint | null {
  const { tokens } = code.expression;
  const global = tokens[first].text;
  const token: ExpressionToken | undefined = tokens[first + 2];
  if (!isDot(tokens[first + 1]) || !isName(token)) return null;
  const member = state.globals.get(global)!.get(token.text);
  if (member) return null;
  if (NODE_MEMBERS.has(token.text)) return null;
  const owner: string | undefined = state.ownersOf(token.text)[0];
  const near = owner ? [] : state.nearestMember(global, token.text).slice(0, 1);
  return {
    span: nameSpan(token),
    message: `${global} has no member ${quote(token.text)}.${owner ? ` It belongs to ${owner}.` : didYouMean(near)}`,
    changes: owner ? [changeTo(nameSpan(tokens[first]), owner)] : near.map((name) => changeTo(nameSpan(token), name)),
    declares: declareFix(global, guessMember(code, first, first + 2)),
    subject: `${global}.${token.text}`,
  };
}

function undeclared(code: Code, at: number, { state, usings }: SectionContext): Complaint {
  const { tokens } = code.expression;
  const { text, type } = tokens[at];
  const span = nameSpan(tokens[at]);
  const isLacking = type === 'call' && GDSCRIPT_FUNCTIONS.has(text);
  const near = isLacking ? (text.startsWith('print') ? ['debug'] : []) : state.nearestBareName(text).slice(0, 1);
  const isGlobal =
    /^[A-Z]/.test(text) &&
    type === 'name' &&
    isDot(tokens[at + 1]) &&
    isName(tokens[at + 2]) &&
    tokens[at + 2].text !== 'emit';
  const homes = new Set([...usings.filter((name) => state.globals.has(name)), ...state.globals.keys()]);
  const declares = isGlobal
    ? declareFix(text, guessMember(code, at, at + 2))
    : [...homes].slice(0, 3).flatMap((home) => declareFix(home, guessMember(code, at, at)));
  const lack = isLacking
    ? `Dialogue cannot call GDScript's ${quote(text)}.`
    : `${quote(text)} is not declared in Game State.`;
  return {
    span,
    message: lack + didYouMean(near),
    changes: near.map((name) => changeTo(span, name)),
    declares,
    subject: text,
  };
}

function checkName(code: Code, at: number, context: SectionContext): Complaint | null {
  const { state } = context;
  const { text } = code.expression.tokens[at];
  if (state.globals.has(text)) return checkQualified(code, at, context);
  const owners = state.ownersOf(text);
  if (owners.length === 0) {
    return BUILT_IN_NAMES.has(text) || NODE_MEMBERS.has(text) || WORD_OPERATORS.has(text)
      ? null
      : undeclared(code, at, context);
  }
  return null;
}

function checkUsing({ line }: Spot, { state }: SectionContext): Complaint | null {
  if (line.kind !== 'using' || !isIdentifier(line.name) || state.globals.has(line.name)) return null;
  const span = { start: line.end - line.name.length, end: line.end };
  const near = state.nearestGlobal(line.name).slice(0, 1);
  return {
    span,
    message: `No global named ${quote(line.name)} is declared in Game State.${didYouMean(near)}`,
    changes: near.map((name) => changeTo(span, name)),
    declares: declareFix(line.name),
    subject: line.name,
  };
}

/** Expressions are shared between lines, and most are sound, so that verdict is kept for each set of globals. */
const soundExpressions = new WeakMap<SectionContext, WeakSet<object>>();

export function checkMembers(section: SectionAnalysis, report: Report, context: SectionContext): void {
  if (context.state.globals.size === 0) return;
  const tell = (spot: Spot, origin: number, { span, message, changes, declares, subject }: Complaint): void => {
    const fixes = [...changes.map(([title, edit]) => lineFix(spot, title, shifted(edit, origin))), ...declares];
    const inLine = { start: origin + span.start, end: origin + span.end };
    report(findingAt(spot, inLine, { code: 'unknown_member', severity: 'warning', message, fixes, subject }));
  };
  if (!soundExpressions.has(context)) soundExpressions.set(context, new WeakSet());
  const sound = soundExpressions.get(context)!;

  section.directives.forEach((spot) => {
    const complaint = checkUsing(spot, context);
    if (complaint) tell(spot, 0, complaint);
  });
  section.soundCode.forEach(({ node, code }) => {
    if (sound.has(code.expression)) return;
    const complaints = leadingNames(code.expression.tokens).flatMap((at) => checkName(code, at, context) ?? []);
    if (complaints.length === 0) sound.add(code.expression);
    for (const complaint of complaints) tell(node, code.start, complaint);
  });
}
