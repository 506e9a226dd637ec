import { readExpression, type Expression, type ExpressionToken } from '@/lib/script';
import { applyEdits, insertion, replacement, type TextEdit } from '@/lib/text/edits';
import { bracketTrials, quoteTrials, type Trial } from './closers';
import { isWhole, readAction } from './code';
import { fold, isSymbol, plainText } from './fold';
import { areNearKeys, shareKey } from './keys';
import { COSTS, editCost, substitutionCost } from './costs';

export interface Setting {
  isCondition: boolean;
  isMutation: boolean;
  isKnown(name: string): boolean;
}

const MAX_SEARCHED_LENGTH = 300;
const WORD_OPERATORS = ['and', 'or', 'not', 'in'];
/** In the order that settles a tie. */
const OPERATORS = [...WORD_OPERATORS, '==', '>=', '<=', '!=', '+=', '-=', '*=', '/=', '&&', '||'];
const KEYWORD = /^(?:if|elif|while|match|when|do|set)$/;
const SYMBOLS = [...'=>()[]{}.,"_<+- '];
const UNKNOWN_NAME_COST = 0.35;

const trial = (cost: number, ...edits: TextEdit[]): Trial => ({ cost, edits });

const replaceEach = (source: string, pattern: RegExp, text: (found: string) => string): TextEdit[] =>
  [...source.matchAll(pattern)].map(({ 0: found, index }) =>
    replacement({ start: index, end: index + found.length }, text(found)),
  );

/** The source with plain characters for all that the game cannot read. What stands in strings is kept. */
function* plainSources(source: string): Generator<string> {
  const straight = source.replace(/«\s?|\s?»|[“”„‟＂「」]/g, '"');
  for (const quoted of [source, straight, ...["'", '"'].map((mark) => straight.replace(/[‘’‚`´]/g, mark))]) {
    // Chinese punctuation passes for part of a name.
    const odd = readExpression(quoted, false).tokens.filter(
      ({ type, text }) => type === 'unknown' || (type !== 'string' && /[、-〕]/.test(text)),
    );
    const plain = ({ text, start }: ExpressionToken): TextEdit =>
      replacement({ start, end: start + text.length }, plainText(text));
    const mended = applyEdits(quoted, odd.map(plain));
    yield source.endsWith(' ') ? mended : mended.trimEnd();
  }
}

/** The expression in plain characters, if the compiler then accepts it. */
export const plainExpression = ({ source }: Expression, isCondition: boolean): string | undefined =>
  [...plainSources(source)].find((plain) => plain !== source && !readExpression(plain, isCondition).fault);

/** One or two tokens in a row that are an operator, but for one slip. */
function* operatorTrials({ source, tokens }: Expression): Generator<Trial> {
  for (const [index, first] of tokens.entries()) {
    for (const last of tokens.slice(index, index + 2)) {
      const span = { start: first.start, end: last.start + last.text.length };
      const written = source.slice(span.start, span.end);
      const isSplit = written.includes(' ');
      for (const operator of OPERATORS) {
        const cost = fold(written) === operator ? COSTS.spacing : isSplit ? null : editCost(fold(written), operator);
        if (cost === null) continue;
        // The game reads these as operators only with a space after them.
        const needsSpaces = !operator.endsWith('=');
        const before = needsSpaces && /[\w")\]]/.test(source[span.start - 1] ?? '') ? ' ' : '';
        const after = needsSpaces && source[span.end] !== ' ' ? ' ' : '';
        yield trial(cost, replacement(span, before + operator + after));
      }
    }
  }
}

/** A name that has an operator stuck to it, that a space has cut in two, or that is one too many. */
function* nameTrials({ source, tokens }: Expression): Generator<Trial> {
  for (const [index, { type, text, start, end }] of tokens.entries()) {
    for (const operator of type === 'string' ? [] : WORD_OPERATORS) {
      if (text.startsWith(operator)) yield trial(COSTS.dropped, insertion(start + operator.length, ' '));
      if (text.endsWith(operator)) yield trial(COSTS.dropped, insertion(start + text.length - operator.length, ' '));
    }
    const next: ExpressionToken | undefined = tokens[index + 1];
    const isSpare =
      next?.text === text || (index === 0 && KEYWORD.test(text)) || (!next && /^\W/.test(text) && type === 'name');
    if (isSpare)
      yield trial(
        COSTS.spacing,
        replacement(next ? { start, end: next.start } : { start: tokens[index - 1]?.end ?? 0, end }, ''),
      );
    if (source[end] !== ' ') continue;
    const gap = { start: end, end: next?.start ?? end };
    yield trial(next?.type === '(' || next?.type === '[' ? COSTS.spacing : COSTS.stray, replacement(gap, ''));
    if (next && next.type !== 'number')
      yield trial(COSTS.doubled, replacement({ start: end, end: next.start + 1 }, `${source[next.start]} `));
    for (const joint of '_.') yield trial(COSTS.whole, replacement(gap, joint));
  }
}

/** Any symbol dropped, swapped with its neighbour, or changed for another. */
function* symbolTrials({ source, tokens }: Expression): Generator<Trial> {
  const places = tokens.flatMap(({ type, start, end }) =>
    type === 'string' ? [start, end - 1] : type === 'comment' ? [] : [end - 1],
  );
  for (const at of places) {
    const span = { start: at, end: at + 1 };
    const [before, own, after] = [source[at - 1], source[at], source[at + 1]];
    if (!isSymbol(own) && own <= '~') {
      for (const symbol of SYMBOLS.filter((each) => shareKey(own, each)))
        yield trial(COSTS.nearKey, replacement(span, symbol));
      continue;
    }
    const symbols = before && after ? SYMBOLS : SYMBOLS.filter((each) => !' _'.includes(each));
    const isTrailing = after === undefined ? '.;,'.includes(own) : own + after === '. ';
    const isBeside = [before, after].some((other) => other !== undefined && areNearKeys(own, other));
    yield trial(
      own === before || isTrailing ? COSTS.doubled : isBeside ? COSTS.nearKey : COSTS.stray,
      replacement(span, ''),
    );
    if (plainText(own).length > 1) yield trial(COSTS.dropped, replacement(span, plainText(own).at(-1)!));
    if (own === before && own === after) yield trial(COSTS.doubled, replacement({ start: at, end: at + 2 }, ''));
    if (after) yield trial(COSTS.stray, replacement({ start: at, end: at + 2 }, after + own));
    if (before) yield trial(COSTS.stray, replacement({ start: at - 1, end: at + 1 }, own + before));
    for (const symbol of symbols) yield trial(substitutionCost(own, symbol) + COSTS.spacing, replacement(span, symbol));
  }
}

/** What other languages accept and the addon spells another way, and what a keyboard makes of two spaces. */
function* habitTrials({ source }: Expression): Generator<Trial> {
  yield trial(COSTS.doubled, ...replaceEach(source, /\. [A-Z](?![A-Z])/g, (found) => found.slice(1).toLowerCase()));
  yield trial(
    0,
    ...replaceEach(source, /(?<=[/%] ?)-[A-Za-z_][\w.]*(?:\([^()]*\))?/g, (signed) => `(-1 * ${signed.slice(1)})`),
  );
  yield trial(
    COSTS.spacing,
    ...replaceEach(source, /(?<=(?:[-+*(,[<>=]|\b(?:and|or)) ?)-(?=[A-Za-z_(])/g, () => '-1 * '),
  );
  yield trial(COSTS.spacing, ...replaceEach(source, /<>/g, () => '!='));
  yield trial(COSTS.spacing, ...replaceEach(source, /\{\{[^{}]*\}\}/g, (value) => value.slice(2, -2).trim()));
  yield trial(COSTS.spacing, ...replaceEach(source, /(?<=[A-Za-z_)\]]\w*) ?-(?=\d)/g, () => ' - '));
  yield trial(COSTS.dropped, ...replaceEach(source, /(?<![\w)\]])(?=\.\d)|(?<=\b\d+\.)(?!\d)/g, () => '0'));
  yield trial(COSTS.dropped, ...replaceEach(source, /(?<![=!<>+*/-])=(?!=)|\bis\b/g, () => '=='));
  yield trial(COSTS.spacing, ...replaceEach(source, / ?(?:&&|\|\|) ?/g, (found) => ` ${found.trim()} `));
  yield trial(COSTS.spacing, ...replaceEach(source, /\b(?:and|or|not|in)\b/gi, (word) => word.toLowerCase()));
  yield trial(
    COSTS.spacing,
    ...replaceEach(source, /(?:"[^"]*"|[\w.]+) not in [\w.]+/g, (test) => `not (${test.replace(' not in ', ' in ')})`),
  );
}

/** Two values with nothing between them. */
function* gapTrials(
  source: string,
  left: ExpressionToken,
  right: ExpressionToken,
  isCondition: boolean,
): Generator<Trial> {
  const gap = { start: left.end, end: right.start };
  // A dropped operator leaves both of its spaces behind.
  const cost = gap.end - gap.start > 1 ? COSTS.doubled : COSTS.stray;
  if (/[([{][^)\]}]*$/.test(source.slice(0, gap.start))) yield trial(COSTS.dropped, insertion(gap.start, ','));
  for (const operator of isCondition ? ['==', '>', '<'] : ['=', '+='])
    yield trial(cost, replacement(gap, ` ${operator} `));
}

function* trialsFor(expression: Expression, isCondition: boolean): Generator<Trial> {
  const { source, fault } = expression;
  for (const plain of plainSources(source)) yield trial(0, replacement({ start: 0, end: source.length }, plain));
  if (fault?.type === 'character') yield* quoteTrials(expression, fault.token.text === "'" ? "'" : '"');
  if (fault) yield* bracketTrials(expression, fault);
  yield* habitTrials(expression);
  yield* operatorTrials(expression);
  if (fault?.type === 'neighbours') yield* gapTrials(source, fault.before, fault.token, isCondition);
  yield* nameTrials(expression);
  yield* symbolTrials(expression);
}

const UNEVEN_SPACE = /  |\w[*/+]\w|[,=<>]\w| [.,]/g;

/** What speaks against code that compiles: unknown names, loose parts, strings that swallow code, and doing nothing. */
function oddness(expression: Expression, { isKnown, isMutation }: Setting): number {
  const { source, tokens } = expression;
  const isSound = isWhole(expression, true) && (!isMutation || readAction(source) !== null || tokens.length === 1);
  return tokens.reduce(
    (sum, { type, text }) => {
      if (type === 'string')
        return sum + (text.match(/[()[\]{},=]|^. | .$| (?:and|or|in) |^..$/g)?.length ?? 0) * COSTS.spacing * 2;
      return (type === 'name' || type === 'call' || type === 'index') && !isKnown(text) ? sum + UNKNOWN_NAME_COST : sum;
    },
    (isSound ? 0 : COSTS.whole) + (source.match(UNEVEN_SPACE)?.length ?? 0) * COSTS.spacing * 2,
  );
}

const edgeCost = (source: string, mended: string): number =>
  [0, -1].filter((at) => mended.at(at) === ' ' && source.at(at) !== ' ').length * COSTS.rarer;

/** What an expression that is refused, or has loose parts, may have been meant as, likeliest first. The compiler accepts each of them. */
export function mendExpression(expression: Expression, setting: Setting): string[] {
  const { source, fault } = expression;
  if (source.length > MAX_SEARCHED_LENGTH) return [];
  const costs = new Map<string, number>();
  for (const { cost, edits } of trialsFor(expression, setting.isCondition)) {
    const mended = readExpression(applyEdits(source, edits), setting.isCondition);
    if (mended.fault || mended.source === source || !(fault || isWhole(mended, true))) continue;
    costs.set(
      mended.source,
      Math.min(costs.get(mended.source) ?? Infinity, cost + oddness(mended, setting) + edgeCost(source, mended.source)),
    );
  }
  const ranked = [...costs].sort((a, b) => a[1] - b[1]);
  return ranked.filter(([, cost]) => cost < ranked[0][1] + COSTS.nearKey).map(([mended]) => mended);
}
