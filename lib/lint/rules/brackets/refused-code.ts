import type { ExpressionFault, NumberedLine } from '@/lib/script';
import { insertion, replacement, sliceOf, type Span } from '@/lib/text/edits';
import { plainText } from '@/lib/text/nearness';
import { asGuess, lineFix, switchVersionFix } from '../../fixes';
import type { Description, FileContext, Finding, Rule } from '../../rule';
import { quote } from '../../wording';
import { expressionFixes } from './code-fixes';
import { faultyCode, type FaultyCode } from './faulty-code';

/** GDScript that dialogue lacks. No small change would keep what it means. */
const NOT_IN_DIALOGUE: readonly [RegExp, string][] = [
  [
    /\S is (?:not )?(?:[A-Z]|int\b|float\b|bool\b)/,
    'Dialogue cannot test a class with "is". Call a method of the game that does.',
  ],
  [/\S as \w+/, 'Dialogue cannot change a type with "as". Leave it out, or call a method of the game.'],
  [/\S if .+ else \S/, 'Dialogue has no "… if … else …" inside code. Use an "if" line and an "else" line.'],
  [/(?:^|\W)await \S/, 'Dialogue has no "await". A "do" line waits by itself.'],
  [/\bfunc ?\(/, 'Dialogue cannot make a function. Put it in a script of the game, and call it by name.'],
];

function faultMessage(fault: ExpressionFault, source: string): string {
  if (fault.type === 'empty') return 'Something is missing here. The game expects a name or a value, such as gold.';
  const { text } = fault.token;
  const token = quote(text);
  switch (fault.type) {
    case 'character':
      if (/^&?["']$/.test(text)) return 'A quote on this line has no partner.';
      if (/^&?["']$/.test(plainText(text))) return 'Code needs straight quotes, and this one is curly.';
      if (text === '&&' || text === '||') return `${token} needs a space after it.`;
      if (plainText(text) === '') return 'The game cannot read this invisible character in code.';
      return `The game cannot read ${text.trim() ? token : 'this special space'} in code.`;
    case 'assignment':
      if (/^=[<>]/.test(source.slice(fault.token.start)))
        return source[fault.token.end] === '>' ? '"At least" is written ">=".' : '"At most" is written "<=".';
      return `${token} changes a value, which a condition cannot do. To compare, write "==".`;
    case 'two-indexes':
      return 'Only one key or number can stand between these square brackets.';
    case 'neighbours':
      if (text === '-' && !'+-'.includes(fault.before.text))
        return 'The game has no minus sign for names. Multiply by -1 instead.';
      return /^-\d/.test(text)
        ? `The game reads ${token} as a negative number. To subtract, add a space.`
        : `Code needs a sign between ${quote(fault.before.text)} and ${token}, as in gold > 5 or bag.has("key").`;
    default:
      return `Something is missing after ${token}.`;
  }
}

function describeStray(where: NumberedLine, frame: Span): Description {
  const { text } = where.line;
  const at = frame.start + sliceOf(text, frame).search(/[^[]/);
  const keyword = /do|set|if|\$>/.exec(text.slice(at, frame.end).replaceAll('[', ''))![0];
  const capital = replacement({ start: at, end: at + 1 }, text[at].toUpperCase());
  return {
    message: `The game reads ${quote(sliceOf(text, frame))} as code, because it starts with "${keyword}".`,
    fixes: keyword === '$>' ? [] : [asGuess(lineFix(where, 'Start with a capital', capital))],
  };
}

function describeOverrun(where: NumberedLine, frame: Span, gateEnd: number): Description {
  const { text, kind } = where.line;
  const withSpace = { start: frame.start - 1, end: gateEnd };
  const isMovable =
    kind === 'response' &&
    text[withSpace.start] === ' ' &&
    !text.includes('[if ', gateEnd) &&
    !text.includes('[/if]', gateEnd);
  const move = [replacement(withSpace, ''), insertion(frame.end, sliceOf(text, withSpace))];
  return {
    message: 'The game reads this condition on to the last "]" of the line, so it must be the last tag.',
    fixes: isMovable ? [lineFix(where, 'Move the condition last', ...move)] : [],
  };
}

function describe({ where, code, cause }: Finding<FaultyCode>, context: FileContext): Description {
  const frame = code.frame!;
  if (cause.type === 'stray-tag') return describeStray(where, frame);
  if (cause.type === 'overrun') return describeOverrun(where, frame, cause.end);
  if (cause.type === 'other-version') {
    const ending = replacement({ start: frame.end - ' /]'.length, end: frame.end }, ']');
    return {
      message: 'This condition is in version 4\'s form. Version 3 has no " /" before the "]".',
      fixes: [lineFix(where, 'Rewrite for version 3', ending), asGuess(switchVersionFix(context.version))],
    };
  }
  const { source } = code.expression;
  const outsideStrings = source.replace(/"[^"]*"|'[^']*'|#.*/g, '""');
  const lacked = NOT_IN_DIALOGUE.find(([pattern]) => pattern.test(outsideStrings));
  if (lacked) return { message: lacked[1], fixes: [] };
  const fixes = expressionFixes(where, code, context);
  if (!/\S is \S/.test(outsideStrings)) return { message: faultMessage(cause.fault, source), fixes };
  return {
    message: 'Dialogue has no "is". Values are compared with signs, as in gold == 5.',
    fixes: fixes.map(asGuess),
  };
}

export const refusedCode: Rule<FaultyCode> = {
  check: 'refused-code',
  code: 'invalid_syntax',
  on: faultyCode(({ code, cause }) => cause.type !== 'bracket' && code.compiled),
  describe,
};

/** The same fault where the compiler does not look, so that it fails in the running game. */
export const unreadableCode: Rule<FaultyCode> = {
  check: 'unreadable-code',
  code: 'misread_syntax',
  on: faultyCode(({ code, cause }) => cause.type !== 'bracket' && !code.compiled),
  describe,
};
