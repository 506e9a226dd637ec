import { readExpression, type Expression, type ExpressionToken } from '@/lib/script';
import { applyEdits, insertion, replacement, type TextEdit } from '@/lib/text/edits';
import { areNearKeys, COSTS, editCost, fold, isSymbol, plainText, substitutionCost } from '@/lib/text/nearness';
import { bracketTrials, quoteTrials, type Trial } from './partners';
import { isNamedLikeCode, TAKES_CODE } from '../slips/code';

/** What the code's keyword leads one to expect. */
export type Purpose = 'condition' | 'assignment' | 'call' | 'value';

export interface Setting {
  purpose: Purpose;
  /** A `when` line, which may list values and start with a comparison. */
  takesCases: boolean;
  /** What stands before and after the code in its tag, such as `{{` and `}}`. */
  frame: readonly [string, string] | null;
  isKnown(name: string): boolean;
}

const WORD_OPERATORS = ['and', 'or', 'not', 'in'];
/** In the order that settles a tie. */
const OPERATORS = [...WORD_OPERATORS, '==', '>=', '<=', '!=', '+=', '-=', '*=', '/=', '&&', '||'];
const SYMBOLS = [...'=>()[]{}.,"_<+- '];
const STEPPED = /^(?:(?:\+\+|--)[^\s=]+|[^\s=]+ ?(?:\+\+|--))$/g;
const GAP_OPERATORS = { condition: ['==', '>', '<'], assignment: ['=', '+='], call: ['='], value: [] };

const trial = (cost: number, ...edits: TextEdit[]): Trial => ({ cost, edits });

const replaceEach = (source: string, pattern: RegExp, text: (found: string) => string): TextEdit[] =>
  [...source.matchAll(pattern)].map(({ 0: found, index }) =>
    replacement({ start: index, end: index + found.length }, text(found)),
  );

/** The source with plain characters for all that the game cannot read. What stands in strings is kept. */
function* plainSources(source: string): Generator<string> {
  const straight = source.replace(/«\s?|\s?»|[“”„‟＂「」]/g, '"');
  for (const quoted of new Set([source, straight, ...["'", '"'].map((mark) => straight.replace(/[‘’‚`´]/g, mark))])) {
    // Chinese punctuation passes for part of a name.
    const odd = readExpression(quoted, false).tokens.filter(
      ({ type, text }) => type === 'unknown' || (type !== 'string' && /[、-〕]/.test(text)),
    );
    const plain = ({ text, start }: ExpressionToken): TextEdit => {
      const end = start + text.length;
      const isExtra = text.trim() === '' && (start === 0 || quoted[start - 1] === ' ' || quoted[end] === ' ');
      return replacement({ start, end }, isExtra ? '' : plainText(text));
    };
    const mended = applyEdits(quoted, odd.map(plain));
    yield source.endsWith(' ') ? mended : mended.trimEnd();
  }
}

/** The expression in plain characters, if the compiler then accepts it. */
export const plainExpression = ({ source }: Expression, isCondition: boolean): string | undefined =>
  [...plainSources(source)].find((plain) => plain !== source && !readExpression(plain, isCondition).fault);

/** Up to three tokens in a row that are an operator, but for one slip. */
function* operatorTrials({ source, tokens }: Expression): Generator<Trial> {
  for (const [index, first] of tokens.entries()) {
    for (const last of tokens.slice(index, index + 3)) {
      const span = { start: first.start, end: last.start + last.text.length };
      const written = source.slice(span.start, span.end);
      const isSplit = written.includes(' ');
      const folded = fold(written);
      for (const operator of OPERATORS) {
        const cost = folded === operator ? COSTS.spacing : isSplit ? null : editCost(folded, operator);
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
      const at = start + operator.length;
      if (text.startsWith(operator)) yield trial(COSTS.dropped, insertion(at, ' '));
      if (text.startsWith(operator) && areNearKeys(source[at], ' '))
        yield trial(COSTS.nearKey, replacement({ start: at, end: at + 1 }, ' '));
      if (text.endsWith(operator)) yield trial(COSTS.dropped, insertion(start + text.length - operator.length, ' '));
    }
    const next: ExpressionToken | undefined = tokens[index + 1];
    const isExtra =
      next?.text === text || (index === 0 && TAKES_CODE.test(text)) || (!next && /^\W/.test(text) && type === 'name');
    if (isExtra)
      yield trial(
        COSTS.spacing,
        replacement(next ? { start, end: next.start } : { start: tokens[index - 1]?.end ?? 0, end }, ''),
      );
    if (source[end] !== ' ') continue;
    const gap = { start: end, end: next?.start ?? end };
    yield trial(next?.type === '(' || next?.type === '[' ? COSTS.spacing : COSTS.stray, replacement(gap, ''));
    if (next && next.type !== 'number')
      yield trial(
        next.type === 'assignment' ? COSTS.rarer : COSTS.doubled,
        replacement({ start: end, end: next.start + 1 }, `${source[next.start]} `),
      );
    const takesDot = /^[A-Z\d]/.test(text) || next?.type === 'call' || isNamedLikeCode(next?.text ?? '');
    const areWords = /^[a-z]{3} [a-z]{3}$/.test(source.slice(end - 3, end + 4));
    yield trial(areWords ? COSTS.substituted : COSTS.whole, replacement(gap, '_'));
    if (takesDot) yield trial(COSTS.substituted, replacement(gap, '.'));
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
      for (const symbol of SYMBOLS.filter((each) => areNearKeys(own, each)))
        yield trial(COSTS.nearKey, replacement(span, symbol));
      continue;
    }
    const symbols = before && after ? SYMBOLS : SYMBOLS.filter((each) => !' _'.includes(each));
    const isTrailing = after === undefined ? '.;,'.includes(own) : own + after === '. ';
    const isBeside = [before, after].some((other) => other !== undefined && areNearKeys(own, other));
    yield trial(
      own === before || isTrailing ? COSTS.doubled : isBeside ? COSTS.nearKey : COSTS.stray,
      replacement(before === ' ' && !after ? { start: at - 1, end: at + 1 } : span, ''),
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
  yield trial(
    COSTS.spacing,
    ...replaceEach(source, STEPPED, (found) =>
      found.replace(/^\W*(.*?) ?[-+]*$/, `$1 ${/\+\+/.test(found) ? '+' : '-'}= 1`),
    ),
  );
  yield trial(0, ...replaceEach(source, /''(?=[^']+'')|(?<=''[^']+)''/g, () => '"'));
  yield trial(COSTS.spacing, ...replaceEach(source, /:=/g, () => '='));
  yield trial(COSTS.spacing, ...replaceEach(source, /'[^'"]*\w'\w[^'"]*'/g, (text) => `"${text.slice(1, -1)}"`));
  yield trial(COSTS.spacing, ...replaceEach(source, /<>/g, () => '!='));
  yield trial(COSTS.spacing, ...replaceEach(source, /\{\{[^{}]*\}\}/g, (value) => value.slice(2, -2).trim()));
  yield trial(COSTS.spacing, ...replaceEach(source, /(?<=[A-Za-z_)\]]\w*) ?-(?=\d)/g, () => ' - '));
  yield trial(COSTS.dropped, ...replaceEach(source, /(?<![\w)\]])(?=\.\d)|(?<=\b\d+\.)(?!\d)/g, () => '0'));
  yield trial(COSTS.rarer, ...replaceEach(source, /(?<![=!<>+*/-])=(?![=<>])/g, () => '=='));
  yield trial(COSTS.spacing, ...replaceEach(source, / ?(?:&&|\|\|) ?/g, (found) => ` ${found.trim()} `));
  yield trial(COSTS.spacing, ...replaceEach(source, /\b(?:and|or|not|in)\b/gi, (word) => word.toLowerCase()));
  yield trial(
    COSTS.spacing,
    ...replaceEach(source, /(?:"[^"]*"|[\w.]+) not in [\w.]+/g, (test) => `not (${test.replace(' not in ', ' in ')})`),
  );
}

/** Two values with nothing between them. An operator is put there only on some sign that one was meant. */
function* gapTrials(
  { source, tokens }: Expression,
  left: ExpressionToken,
  right: ExpressionToken,
  setting: Setting,
): Generator<Trial> {
  const { purpose, isKnown } = setting;
  const gap = { start: left.end, end: right.start };
  if (/[([{][^)\]}]*$/.test(source.slice(0, gap.start))) yield trial(COSTS.dropped, insertion(gap.start, ','));
  if (purpose === 'call' && left.type === 'name' && !/[(=]/.test(source))
    yield trial(COSTS.dropped, replacement(gap, '('), insertion(source.trimEnd().length, ')'));
  const isWord = right.type === 'name' && !/^(?:true|false|null)$/.test(right.text);
  if (
    purpose === 'condition' &&
    isWord &&
    right === tokens.at(-1) &&
    !isKnown(right.text) &&
    !isNamedLikeCode(right.text)
  )
    yield trial(COSTS.whole, replacement({ start: gap.start, end: right.end }, ''));
  // A dropped operator leaves both of its spaces behind.
  const isWide = gap.end - gap.start > 1;
  const isPlausible = isWide || (gap.end > gap.start && (!isWord || isKnown(right.text)));
  for (const operator of isPlausible ? GAP_OPERATORS[purpose] : [])
    yield trial(isWide ? COSTS.doubled : COSTS.stray, replacement(gap, ` ${operator} `));
}

/** The tag's opener or closer, typed twice. */
function* frameTrials({ source }: Expression, [open, close]: readonly [string, string]): Generator<Trial> {
  if (source.trimStart().startsWith(open))
    yield trial(COSTS.doubled, replacement({ start: 0, end: source.indexOf(open) + open.length }, ''));
  if (source.trimEnd().endsWith(close))
    yield trial(COSTS.doubled, replacement({ start: source.lastIndexOf(close), end: source.length }, ''));
}

/** The changes worth trying on an expression. Most of them will not compile. */
export function* trialsFor(expression: Expression, setting: Setting): Generator<Trial> {
  const { source, fault } = expression;
  for (const plain of plainSources(source)) yield trial(0, replacement({ start: 0, end: source.length }, plain));
  if (fault?.type === 'character') yield* quoteTrials(expression, fault.token.text === "'" ? "'" : '"');
  if (fault) yield* bracketTrials(expression, fault);
  if (setting.frame) yield* frameTrials(expression, setting.frame);
  yield* habitTrials(expression);
  yield* operatorTrials(expression);
  if (fault?.type === 'neighbours') yield* gapTrials(expression, fault.before, fault.token, setting);
  yield* nameTrials(expression);
  yield* symbolTrials(expression);
}
