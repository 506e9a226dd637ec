import { conditionalsIn, type Code, type Conditional, type Line, type TreeNode } from '@/lib/script';
import type { Span } from '@/lib/text/edits';
import type { Found, Report } from '../analysis';
import type { SectionAnalysis } from '../section';

export type BrokenCode =
  | Found<'bracket-in-inline-if', { code: Code }>
  | Found<'mutation-in-inline-else', { conditional: Conditional }>
  | Found<'colon-in-code'>;

function checkConditionals(spot: TreeNode, report: Report<BrokenCode>): void {
  const { line } = spot;
  for (const conditional of conditionalsIn(line).pairs) {
    const { code, otherwise, close } = conditional;
    if (code.expression.fault) continue;
    if (code.expression.source.includes(']')) report({ check: 'bracket-in-inline-if', spot, span: code, code });
    const mutation =
      otherwise &&
      line.code.find(({ role, start }) => role === 'mutation' && start > otherwise.start && start < close.start);
    if (mutation) report({ check: 'mutation-in-inline-else', spot, span: mutation.frame!, conditional });
  }
}

/** The `[do …]` or `{{…}}` in which the game finds the colon that ends a speaker. */
function codeRoundColon({ text, code, speechStart, speechEnd }: Line): Span | undefined {
  const tag = code.find(
    ({ role, frame }) => role !== 'stray' && frame && frame.start < speechStart && frame.end > speechStart,
  );
  if (tag) return tag.frame!;
  const start = text.lastIndexOf('{{', speechStart - 1);
  const end = text.indexOf('}}', start) + 2;
  return start >= 0 && end > speechStart && end <= speechEnd ? { start, end } : undefined;
}

const MAY_OPEN_CODE = /[[{]/;

/** Sound code that the text round it breaks. */
export function findBrokenCode({ nodes }: SectionAnalysis, report: Report<BrokenCode>): void {
  for (let index = 0; index < nodes.length; index++) {
    const spot = nodes[index];
    const { line } = spot;
    if (line.isPlain) continue;
    const span = line.speaker !== '' && MAY_OPEN_CODE.test(line.speaker) && codeRoundColon(line);
    if (span) report({ check: 'colon-in-code', spot, span });
    else if (line.markup !== null && (line.code.length > 1 || line.code[0]?.expression.source.includes(']')))
      checkConditionals(spot, report);
  }
}
