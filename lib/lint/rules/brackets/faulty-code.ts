import type { AddonVersion, Code, ExpressionFault, TreeNode } from '@/lib/script';
import type { Span } from '@/lib/text/edits';
import type { Finding, Visitors } from '../../rule';

/** Why code does not compile. It is most often a fault in the expression, and sometimes in the tag around it. */
export type Cause =
  | { type: 'stray-tag' }
  /** `end` is where the condition's tag was meant to end. */
  | { type: 'overrun'; end: number }
  | { type: 'other-version' }
  | { type: 'expression' | 'bracket'; fault: ExpressionFault };

export type FaultyCode = { code: Code; cause: Cause };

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
  const fault = code.expression.fault!;
  return { type: BRACKET_FAULTS.includes(fault.type) ? 'bracket' : 'expression', fault };
}

function spanOf({ line }: TreeNode, code: Code, cause: Cause): Span {
  if (cause.type === 'overrun') return { start: code.frame!.start, end: cause.end };
  if (!('fault' in cause) || cause.fault.type === 'empty') return code.frame ?? line;
  const { start, end } = cause.fault.token;
  return { start: code.start + (cause.type === 'bracket' ? end - 1 : start), end: code.start + end };
}

/** Finds the code that does not compile, and that `isOwn` picks. */
export const faultyCode = (isOwn: (faulty: FaultyCode) => boolean): Visitors<FaultyCode> => ({
  withFaultyCode: (where, { version }) =>
    where.line.code.flatMap((code): Finding<FaultyCode>[] => {
      const { fault } = code.expression;
      const cause = fault && causeOf(where, code, version);
      if (!cause || !isOwn({ code, cause })) return [];
      const refused = code.compiled && !where.ignored;
      return [
        { where, span: spanOf(where, code, cause), code, cause, refused, isOddCharacter: fault.type === 'character' },
      ];
    }),
});
