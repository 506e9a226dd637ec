import {
  CLOSER_OF,
  isNameToken,
  type Expression,
  type ExpressionFault,
  type ExpressionToken,
  type TokenType,
} from '@/lib/script';
import { insertion, replacement, type TextEdit } from '@/lib/text/edits';
import { COSTS } from '@/lib/text/nearness';

/** A change to try on an expression. */
export interface Trial {
  cost: number;
  edits: TextEdit[];
}

const OPENER_OF: Record<string, string> = { ')': '(', ']': '[', '}': '{' };
const STEP = 0.002;

/** Each a little less likely than the one before. */
const inOrder = (cost: number, edits: readonly TextEdit[]): Trial[] =>
  edits.map((edit, index) => ({ cost: cost + index * STEP, edits: [edit] }));

/** The quote at each edge of a word, and in place of any other kind of quote. */
export function quoteTrials({ source }: Expression, mark: string): Trial[] {
  const places = [...source.matchAll(/^|$|(?<=[\s([{&])|(?=[\s)\]},:])/g)].map(({ index }) => index);
  const others = [...source.matchAll(/['"]+/g)].map(({ 0: found, index }) => ({
    start: index,
    end: index + found.length,
  }));
  return [
    ...inOrder(
      COSTS.dropped,
      places.reverse().map((at) => insertion(at, mark)),
    ),
    ...others.flatMap((span) => [
      { cost: COSTS.doubled, edits: [replacement(span, '"')] },
      { cost: COSTS.substituted, edits: [replacement(span, "'")] },
    ]),
  ];
}

/**
 * Where a bracket that only groups was meant to close. It closes at the end unless it opens the expression, where
 * that would make it pointless: then it closes before the first operator that it keeps from binding.
 */
function groupEnds(before: ExpressionToken | undefined, later: readonly ExpressionToken[]): number[] {
  if (before && before.type !== 'assignment') return [];
  const after = (loose: string[], tight: string[]): number[] => {
    const first = later.findIndex(({ text }) => loose.includes(text));
    return later.flatMap(({ text }, index) => (first > 0 && index > first && tight.includes(text) ? [index] : []));
  };
  const isCompound = (index: number): boolean =>
    later.slice(1, index).some(({ type }) => type === 'comparison' || type === 'operator' || type === 'not');
  const logic = later.flatMap(({ type }, index) => (type === 'logic' && isCompound(index) ? [index] : []));
  return [...after(['or', '||'], ['and', '&&']), ...after(['+', '-'], ['*', '/', '%']), ...logic];
}

function closingEdits({ tokens }: Expression, opener: ExpressionToken): TextEdit[] {
  const position = tokens.indexOf(opener);
  const later = tokens.slice(position).filter(({ type }) => type !== 'comment');
  const before = (...types: TokenType[]): number[] =>
    later.flatMap(({ type }, index) => (index > 0 && types.includes(type) ? [index] : []));
  // Arguments and indexes seldom hold "and" or "=".
  const early =
    opener.type === '('
      ? groupEnds(tokens[position - 1], later)
      : opener.type === '{'
        ? []
        : before('logic', 'assignment', 'comparison');
  const afterNumber = opener.type === 'call' && later[1]?.type === 'number' ? before('operator') : [];
  const others = before('logic', 'operator', 'comparison', ',', ')', '[', ']', '}', 'dot').reverse();
  const places = new Set([...early, ...afterNumber, later.length, ...others]);
  return [...places].map((index) => insertion(later[index - 1].end, CLOSER_OF[opener.type]!));
}

function openingEdits({ source, tokens }: Expression, closer: ExpressionToken): TextEdit[] {
  const earlier = tokens.filter(({ start }) => start < closer.start);
  const starts = (test: (token: ExpressionToken, before: ExpressionToken) => boolean): number[] =>
    earlier.flatMap((token, index) => (index > 0 && test(token, earlier[index - 1]) ? [token.start] : []));
  const glued = starts(
    ({ type, text, start }, before) => before.end === start && (type === 'string' || text[0] === '-'),
  );
  const literal = /(?<=[A-Za-z])(?:\d[\d.]*|true|false|null|self)(?=$|[, ])/.exec(source.slice(0, closer.start));
  const isLoneName = earlier.length === 1 || earlier.at(-2)?.type === 'dot';
  const places = new Set([
    ...glued,
    ...(literal ? [literal.index] : []),
    ...(isLoneName ? [closer.start] : []),
    ...starts((_, { type }) => type === 'assignment' || type === 'logic' || type === 'not' || type === ')').reverse(),
    0,
    closer.start,
    ...starts((_, { type }) => closer.type === ']' && (type === ',' || type === 'call')),
  ]);
  return [...places].map((at) => insertion(at, OPENER_OF[closer.type]));
}

/** The bracket of a call or an index may be gone from anywhere in what now reads as one name. */
function cutNames({ tokens }: Expression, closer: ExpressionToken): Trial[] {
  const names = tokens.filter(({ type, start }) => isNameToken(type) && start < closer.start).slice(-4);
  return names.flatMap(({ start, text }) =>
    Array.from({ length: text.length - 1 }, (_, index) => ({
      cost: COSTS.dropped + COSTS.spacing,
      edits: [insertion(start + text.length - index - 1, OPENER_OF[closer.type])],
    })),
  );
}

/** The places where a bracket's lost partner may have stood. */
export function bracketTrials(expression: Expression, fault: ExpressionFault): Trial[] {
  if (fault.type === 'unclosed') return inOrder(COSTS.dropped, closingEdits(expression, fault.token));
  if (fault.type === 'unopened')
    return [...inOrder(COSTS.dropped, openingEdits(expression, fault.token)), ...cutNames(expression, fault.token)];
  if (fault.type !== 'mismatched') return [];
  return inOrder(COSTS.doubled, [
    replacement(fault.token, CLOSER_OF[fault.before.type]!),
    replacement({ start: fault.before.end - 1, end: fault.before.end }, OPENER_OF[fault.token.type]),
    ...closingEdits(expression, fault.before),
    ...openingEdits(expression, fault.token),
  ]);
}
