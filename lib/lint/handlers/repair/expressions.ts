import { MAX_BRACKET_DEPTH, type Code, type ExpressionFault, type Line, type NumberedLine } from '@/lib/script';
import { mendExpression, plainExpression, plainText, type Purpose } from '@/lib/slips';
import { editBetween, insertion, replacement, shifted, sliceOf, type Span, type TextEdit } from '@/lib/text/edits';
import type { Cause, ExpressionFinding } from '../../analysis/repair/expressions';
import { isKnownName } from '../../analysis/slips/known-names';
import { lineFix, switchVersionFix } from '../../fixes';
import type { Description, DraftFix, HandlerContext, Handlers } from '../handler';
import { quote } from '../../wording';
import { distinctFixes, mendTitle } from './titles';

export const TOO_DEEP = `Brackets are nested more than ${MAX_BRACKET_DEPTH} deep, which is the limit.`;

const isCondition = ({ role }: Code): boolean => role === 'condition' || role === 'subject';

function purposeOf({ text }: Line, code: Code): Purpose {
  if (code.role !== 'mutation') return isCondition(code) ? 'condition' : 'value';
  return /do!? +$/.test(text.slice(0, code.start)) ? 'call' : 'assignment';
}

/** A keyboard that curls the quotes of one expression curls those of the whole line. */
function plainEdits({ code }: Line, except: Code): TextEdit[] {
  return code.flatMap((other) => {
    const { expression, start, role } = other;
    const isOdd = other !== except && role !== 'stray' && expression.fault?.type === 'character';
    const plain = isOdd && plainExpression(expression, isCondition(other));
    return plain ? [shifted(editBetween(expression.source, plain), start)] : [];
  });
}

export function expressionFixes(where: NumberedLine, code: Code, { script, scope }: HandlerContext): DraftFix[] {
  const { expression, start, end, frame } = code;
  const { source } = expression;
  const { text } = where.line;
  const isKnown = (name: string): boolean => isKnownName(name, script, scope);
  const plain = plainExpression(expression, isCondition(code));
  const setting = {
    purpose: purposeOf(where.line, code),
    takesCases: where.line.kind === 'when',
    frame: frame && ([text.slice(frame.start, start), text.slice(end, frame.end)] as const),
    isKnown,
  };
  const fixFor = (mended: string): DraftFix => {
    const others = mended === plain ? plainEdits(where.line, code) : [];
    return lineFix(where, mendTitle(source, mended), shifted(editBetween(source, mended), start), ...others);
  };
  return distinctFixes(mendExpression(expression, setting).map(fixFor));
}

function faultMessage(fault: ExpressionFault): string {
  if (fault.type === 'empty') return 'The game expects an expression here, and there is none.';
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
      return `A condition cannot assign with ${token}. To compare, write "==".`;
    case 'two-indexes':
      return 'Only one index can stand between these square brackets.';
    case 'neighbours':
      if (text === '-' && !'+-'.includes(fault.before.text))
        return 'The game has no minus sign for names. Multiply by -1 instead.';
      return /^-\d/.test(text)
        ? `The game reads ${token} as a negative number. To subtract, add a space.`
        : `The game cannot read ${token} straight after ${quote(fault.before.text)}.`;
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
    fixes: keyword === '$>' ? [] : [lineFix(where, 'Start with a capital', capital)],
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

function describe(
  { where, code, cause }: { where: NumberedLine; code: Code; cause: Cause },
  context: HandlerContext,
): Description {
  const frame = code.frame!;
  switch (cause.type) {
    case 'stray-tag':
      return describeStray(where, frame);
    case 'overrun':
      return describeOverrun(where, frame, cause.end);
    case 'other-version':
      return {
        message: 'This condition is in version 4\'s form. Version 3 has no " /" before the "]".',
        fixes: [
          lineFix(
            where,
            'Rewrite for version 3',
            replacement({ start: frame.end - ' /]'.length, end: frame.end }, ']'),
          ),
          switchVersionFix(context.version),
        ],
      };
    case 'expression':
      return { message: faultMessage(cause.fault), fixes: expressionFixes(where, code, context) };
  }
}

export const EXPRESSION_HANDLERS: Handlers<ExpressionFinding> = {
  'refused-code': { code: 'invalid_syntax', describe },
  'unreadable-code': { code: 'misread_syntax', describe },
  'code-bracket': {
    code: 'unbalanced_bracket',
    severity: () => 'error',
    describe({ where, span, code, fault: { type } }, context) {
      const bracket = quote(sliceOf(where.line.text, span));
      const ending =
        type === 'unclosed'
          ? 'is never closed'
          : type === 'unopened'
            ? 'closes nothing'
            : 'does not match the bracket that is open';
      return {
        message: type === 'nesting' ? TOO_DEEP : `This ${bracket} ${ending}.`,
        fixes: expressionFixes(where, code, context),
      };
    },
  },
};
