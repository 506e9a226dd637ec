import { isSpoken } from '@/lib/script';
import type { Finding } from '../rule';
import { repairAnalysis } from '../analysis/repair';
import { slipAnalysis, type SlipFinding } from '../analysis/slips';
import { syntaxAnalysis } from '../analysis/syntax';
import { INDENT_HANDLERS } from '../handlers/repair/indents';
import { TREE_HANDLERS } from '../handlers/repair/tree';
import { SLIP_HANDLERS } from '../handlers/slips';
import { SYNTAX_HANDLERS } from '../handlers/syntax';

function outlivesSlip(slip: SlipFinding, echo: Finding, check: string): boolean {
  const { line } = slip.where;
  const { meant, span } = slip.guesses[0];
  if (check === 'space-indent') return span.start >= line.start;
  if (check === 'unknown-cue') return meant.jump?.target === line.jump!.target;
  return check === 'loose-bracket' && isSpoken(meant) && echo.span.start >= span.end;
}

for (const handler of Object.values(SLIP_HANDLERS)) Object.assign(handler, { leaves: outlivesSlip });
for (const handler of Object.values(INDENT_HANDLERS))
  Object.assign(handler, { leaves: ({ span, where }: Finding) => span.end <= where.line.start });

export const ANALYSES = [slipAnalysis, repairAnalysis, syntaxAnalysis];
export const HANDLERS = {
  slips: SLIP_HANDLERS,
  structure: { ...TREE_HANDLERS, ...INDENT_HANDLERS },
  syntax: SYNTAX_HANDLERS,
};
