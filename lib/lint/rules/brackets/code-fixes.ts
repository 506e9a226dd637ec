import { MAX_BRACKET_DEPTH, type Code, type Line, type NumberedLine } from '@/lib/script';
import { editBetween, shifted, type TextEdit } from '@/lib/text/edits';
import { COSTS } from '@/lib/text/nearness';
import { codeByName } from '@/lib/undeclared';
import { lineFix, ranked } from '../../fixes';
import { mendExpression } from '../../recover/code/mend';
import { plainExpression, type Purpose } from '../../recover/code/trials';
import type { DraftFix, FileContext } from '../../rule';
import { distinctFixes, mendTitle } from '../../titles';

export const TOO_DEEP = `Brackets are nested more than ${MAX_BRACKET_DEPTH} deep, which is the limit.`;

/** With no other reading this near in cost, the best is sure. */
const LEAD = COSTS.rarer;
/** Past this cost even a lone reading is a guess. */
const FAR_FETCHED = 1.4;

/** Takes the readings of one fault, cheapest first. */
export function byCost(readings: readonly { cost: number; fix: DraftFix }[]): DraftFix[] {
  const [best, second] = readings.map(({ cost }) => cost);
  const isSure = best < FAR_FETCHED && !(second < best + LEAD);
  const offered = readings.filter(({ cost }) => cost < best + (isSure ? COSTS.doubled : COSTS.whole));
  return ranked(distinctFixes(offered.map(({ fix }) => fix)), isSure);
}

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

export function expressionFixes(where: NumberedLine, code: Code, { script, scope }: FileContext): DraftFix[] {
  const { expression, start, end, frame } = code;
  const { source } = expression;
  const { text } = where.line;
  const plain = plainExpression(expression, isCondition(code));
  const mendings = mendExpression(expression, {
    purpose: purposeOf(where.line, code),
    takesCases: where.line.kind === 'when',
    frame: frame && [text.slice(frame.start, start), text.slice(end, frame.end)],
    isKnown: (name) => !!(scope.find(name).member ?? scope.find(name, true).member) || codeByName(script).has(name),
  });
  return byCost(
    mendings.map(({ mended, cost }) => {
      const edit = editBetween(source, mended);
      const others = mended === plain ? plainEdits(where.line, code) : [];
      const remedy = mended === plain ? 'plain characters' : `${source.slice(edit.start, edit.end)} to ${edit.text}`;
      return { cost, fix: { ...lineFix(where, mendTitle(source, mended), shifted(edit, start), ...others), remedy } };
    }),
  );
}
