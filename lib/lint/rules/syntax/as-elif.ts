import { readExpression, type Line, type NumberedLine } from '@/lib/script';
import { replacement } from '@/lib/text/edits';
import { lineFix } from '../../fixes';
import type { DraftFix } from '../../rule';

export const afterKeyword = (line: Line): string => line.text.slice(line.body, line.end).trim();

/** Offered when what follows an `else` or an `elif` would be a sound condition. */
export function asElifFixes(where: NumberedLine, title: string): DraftFix[] {
  const { line } = where;
  const condition = afterKeyword(line).replace(/^if(?=\W) */, '');
  if (readExpression(condition.replace(/:$/, ''), true).fault) return [];
  return [lineFix(where, title, replacement({ start: line.head, end: line.end - condition.length }, 'elif '))];
}
