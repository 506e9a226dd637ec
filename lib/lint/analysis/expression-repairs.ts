import { CLOSER_OF, readExpression, type Code, type Expression, type ExpressionFault, type Spot } from '@/lib/script';
import { applyEdits, insertion, replacement, shifted, type TextEdit } from '@/lib/text/edits';
import { lineFix, type Fix } from '../rules/legacy';

/** A title and its edits, measured within the expression. */
type Attempt = [title: string, ...edits: TextEdit[]];

const MAX_SEARCHED_LENGTH = 300;
const OPENER_OF: Record<string, string> = { ')': '(', ']': '[', '}': '{' };
export const CURLY_QUOTE = /[“”„«»‘’]/;

const matchesOf = (source: string, pattern: RegExp): RegExpExecArray[] => [...source.matchAll(pattern)];

const replaceEach = (source: string, pattern: RegExp, text: (found: string) => string): TextEdit[] =>
  matchesOf(source, pattern).map(({ 0: found, index }) => ({
    start: index,
    end: index + found.length,
    text: text(found),
  }));

/** Tries the quote at each edge of a word, and prefers the strings that swallow the least punctuation. */
function* quoteAttempts(source: string, mark: string): Generator<Attempt> {
  const untidiness = (at: number): number =>
    readExpression(applyEdits(source, [insertion(at, mark)]), false)
      .tokens.filter((token) => token.type === 'string')
      .reduce((sum, { text }) => sum + matchesOf(text, /[()[\]{},=]|^. | .$| (?:and|or|in) /g).length, 0);
  const places = matchesOf(source, /^|$|(?<=[\s([{&])|(?=[\s)\]},:])/g).map(({ index }) => index);
  const ranked = places.map((at) => ({ at, cost: untidiness(at) })).sort((a, b) => a.cost - b.cost || b.at - a.at);
  for (const { at } of ranked) yield ['Add the missing quote', insertion(at, mark)];
}

function* characterAttempts({ source }: Expression, character: string): Generator<Attempt> {
  if (CURLY_QUOTE.test(character)) {
    const title = 'Straighten the quotes';
    const doubles = replaceEach(source, /[“”„«»]/g, () => '"');
    yield [title, ...doubles];
    yield [title, ...doubles, ...replaceEach(source, /[‘’]/g, () => "'")];
  }
  if (character === '"' || character === "'") yield* quoteAttempts(source, character);
  yield* quoteAttempts(source, '"');
  yield ['Add the spaces', ...replaceEach(source, / ?(?:&&|\|\|) ?/g, (found) => ` ${found.trim()} `)];
  yield [
    'Use plain characters',
    ...replaceEach(source, /[\t\u00a0\u3000！-～]/g, (found) => found.normalize('NFKC').replace('\t', ' ')),
  ];
  yield ['Use a plain minus', ...replaceEach(source, /[–—−]/g, () => '-')];
  yield ['Remove the semicolon', ...replaceEach(source, /;\s*$/g, () => '')];
}

function* closingAttempts({ tokens }: Expression, opener: Expression['tokens'][number]): Generator<Attempt> {
  const closer = CLOSER_OF[opener.type]!;
  const later = tokens.filter((token) => token.start >= opener.start && token.type !== 'comment');
  const close = (at: number): Attempt => [`Close with "${closer}"`, insertion(at, closer)];
  const before = (types: string[]): Attempt[] =>
    later.flatMap((token, index) => (index > 0 && types.includes(token.type) ? [close(later[index - 1].end)] : []));
  // Arguments and indexes seldom hold "and" or "=", and nobody brackets a whole condition just to join two halves.
  yield* before(opener.type === '(' ? ['logic'] : opener.type === '{' ? [] : ['logic', 'assignment', 'comparison']);
  if (opener.type === 'call' && later[1]?.type === 'number') yield* before(['operator']);
  yield close(later[later.length - 1].end);
  yield* before(['operator', 'comparison', ',', ')', ']', '}', 'dot']);
}

function* openingAttempts({ source, tokens }: Expression, closer: Expression['tokens'][number]): Generator<Attempt> {
  const opener = OPENER_OF[closer.type];
  const earlier = tokens.filter((token) => token.start < closer.start);
  const open = (at: number): Attempt => [`Open with "${opener}"`, insertion(at, opener)];
  const remove: Attempt = [`Remove the extra "${closer.text}"`, replacement(closer, '')];
  const last = earlier[earlier.length - 1];
  if (last?.type === closer.type) yield remove;
  const touching = earlier.filter((token, index) => earlier[index - 1]?.end === token.start && token.type !== 'dot');
  for (const token of touching) if (token.type === 'string' || token.text[0] === '-') yield open(token.start);
  const digits = /(?<=[A-Za-z])\d[\d.]*$/.exec(source.slice(0, closer.start));
  if (digits) yield open(digits.index);
  const isLoneName = earlier.every((token) => token.type === 'name' || token.type === 'dot');
  if (isLoneName) yield open(closer.start);
  const afterOperators = earlier.filter((_, index) =>
    ['assignment', 'logic', 'not'].includes(earlier[index - 1]?.type),
  );
  for (const token of afterOperators.reverse()) yield open(token.start);
  yield open(0);
  yield remove;
  yield open(closer.start);
}

function* neighbourAttempts({ source }: Expression): Generator<Attempt> {
  yield ['Add a space after "-"', ...replaceEach(source, /(?<=[A-Za-z_)\]]\w*) ?-(?=\d)/g, () => ' - ')];
  yield ['Remove the full stop', ...replaceEach(source, /\.+\s*$/g, () => '')];
  for (const { 0: word, index } of matchesOf(source, /\b(?:and|or|not|in)(?=[^ ])|(?<=\w)(?:and|or|in)(?= )/g)) {
    yield ['Add the space', insertion(index + word.length, ' ')];
    yield ['Add the space', insertion(index, ' ')];
  }
  yield ['Add the zero', ...replaceEach(source, /(?<![\w)\]])(?=\.\d)|(?<=\b\d+\.)(?!\d)/g, () => '0')];
  yield ['Change to "and"', ...replaceEach(source, /(?<= )(?:an|ad|nd|adn|nad|&)(?= )/g, () => 'and')];
  yield ['Change to "not"', ...replaceEach(source, /(?<=^| )(?:no|nt|ot|nto)(?= )/g, () => 'not')];
  yield ['Use lower case', ...replaceEach(source, /\b(?:and|or|not|in)\b/gi, (word) => word.toLowerCase())];
  yield ['Change to ">="', ...replaceEach(source, /=>|> =/g, () => '>=')];
  yield ['Change to "<="', ...replaceEach(source, /=<|< =/g, () => '<=')];
  yield ['Change to "=="', ...replaceEach(source, /===|= =|\bis\b/g, () => '==')];
  const negated = /("[^"]*"|[\w.]+) not in ([\w.]+)/.exec(source);
  if (negated) {
    const span = { start: negated.index, end: negated.index + negated[0].length };
    yield ['Move "not" to the front', replacement(span, `not (${negated[1]} in ${negated[2]})`)];
  }
}

/** Two values with nothing between them. */
function* gapAttempts({ source }: Expression, start: number, end: number, isCondition: boolean): Generator<Attempt> {
  if (/[([{][^)\]}]*$/.test(source.slice(0, start))) return yield ['Add a comma', insertion(start, ',')];
  for (const operator of isCondition ? ['==', '>', '<'] : ['=', '+=']) {
    yield [`Add "${operator}"`, { start, end, text: ` ${operator} ` }];
  }
}

function* attemptsFor(expression: Expression, fault: ExpressionFault, isCondition: boolean): Generator<Attempt> {
  switch (fault.type) {
    case 'character':
      return yield* characterAttempts(expression, fault.token.text);
    case 'unclosed':
      return yield* closingAttempts(expression, fault.token);
    case 'unopened':
      return yield* openingAttempts(expression, fault.token);
    case 'mismatched': {
      const closer = CLOSER_OF[fault.before.type]!;
      yield [`Change to "${closer}"`, replacement(fault.token, closer)];
      yield* closingAttempts(expression, fault.before);
      return yield* openingAttempts(expression, fault.token);
    }
    case 'assignment':
      yield* neighbourAttempts(expression);
      yield ['Change to "=="', ...replaceEach(expression.source, /(?<![=!<>+*/-])=(?!=)/g, () => '==')];
      for (const operator of ['>=', '!=']) yield [`Change to "${operator}"`, replacement(fault.token, operator)];
      return;
    case 'neighbours':
      yield* neighbourAttempts(expression);
      yield* gapAttempts(expression, fault.before.end, fault.token.start, isCondition);
      return;
    case 'dangling':
      return yield* neighbourAttempts(expression);
  }
}

/** Up to three small edits, each of which makes the compiler accept the expression. */
export function expressionFixes(spot: Spot, code: Code): Fix[] {
  const { expression } = code;
  if (!expression.fault || expression.source.length > MAX_SEARCHED_LENGTH) return [];
  const isCondition = code.role === 'condition' || code.role === 'subject';
  const fixes = new Map<string, Fix>();
  for (const [title, ...edits] of attemptsFor(expression, expression.fault, isCondition)) {
    const mended = applyEdits(expression.source, edits);
    if (edits.length === 0 || fixes.has(mended) || readExpression(mended, isCondition).fault) continue;
    const isRepeat = [...fixes.values()].some((fix) => fix.title === title);
    const preview = mended.slice(Math.max(0, edits[0].start - 10), edits[0].start + 8);
    fixes.set(
      mended,
      lineFix(spot, isRepeat ? `${title}: ${preview}` : title, ...edits.map((edit) => shifted(edit, code.start))),
    );
    if (fixes.size === 3) break;
  }
  return [...fixes.values()];
}
