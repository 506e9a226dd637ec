import type { AddonVersion, Code, ExpressionFault, TreeNode } from '@/lib/script';
import type { Found, Report } from '../analysis';
import type { SectionAnalysis } from '../section';

/** Why code does not compile. It is most often a fault in the expression, and sometimes in the tag around it. */
export type Cause =
  | { type: 'stray-tag' }
  /** `end` is where the condition's tag was meant to end. */
  | { type: 'overrun'; end: number }
  | { type: 'other-version' }
  | { type: 'expression'; fault: ExpressionFault };

export type BracketFault = Extract<ExpressionFault, { token: unknown }>;

export type ExpressionFinding =
  | Found<'code-bracket', { code: Code; fault: BracketFault }>
  | Found<'refused-code', { code: Code; cause: Cause }>
  /** The compiler does not look at it, so it fails in the running game. */
  | Found<'unreadable-code', { code: Code; cause: Cause }>;

const BRACKET_FAULTS: readonly ExpressionFault['type'][] = ['nesting', 'unclosed', 'unopened', 'mismatched'];

/** Where a condition that the compiler runs on into later tags was meant to end, or null if it ends there. */
function meantGateEnd(code: Code): number | null {
  if (code.role !== 'condition' || !code.frame || 'name' in code.frame) return null;
  const { source, tokens } = code.expression;
  let depth = 0;
  const closer = tokens.find(({ type }) =>
    type === '[' || type === 'index' ? ++depth < 0 : type === ']' && --depth < 0,
  );
  return closer && source.includes('[', closer.end) ? code.start + closer.end : null;
}

function causeOf({ line }: TreeNode, code: Code, version: AddonVersion): Cause {
  if (code.role === 'stray') return { type: 'stray-tag' };
  const end = meantGateEnd(code);
  if (end !== null) return { type: 'overrun', end };
  if (version === 3 && code.role === 'condition' && code.frame && line.text.endsWith(' /]', code.frame.end))
    return { type: 'other-version' };
  return { type: 'expression', fault: code.expression.fault! };
}

function findingFor(where: TreeNode, code: Code, version: AddonVersion): ExpressionFinding {
  const cause = causeOf(where, code, version);
  const isOddCharacter = code.expression.fault!.type === 'character';
  const at = { where, code, refused: code.compiled && !where.ignored, isOddCharacter };
  const check = code.compiled ? 'refused-code' : 'unreadable-code';
  if (cause.type === 'overrun') return { check, ...at, cause, span: { start: code.frame!.start, end: cause.end } };
  if (cause.type !== 'expression' || cause.fault.type === 'empty')
    return { check, ...at, cause, span: code.frame ?? where.line };
  const { fault } = cause;
  const end = code.start + fault.token.end;
  return BRACKET_FAULTS.includes(fault.type)
    ? { check: 'code-bracket', ...at, fault, span: { start: end - 1, end } }
    : { check, ...at, cause, span: { start: code.start + fault.token.start, end } };
}

export function findFaultyCode({ faultyCode, version }: SectionAnalysis, report: Report<ExpressionFinding>): void {
  faultyCode.forEach(({ node, code }) => report(findingFor(node, code, version)));
}
