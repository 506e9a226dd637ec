import type { TreeNode } from '@/lib/script';
import { isApplied, withAllParts, type Typed, type TypedIndex } from '@/lib/typing';
import { asGuess, switchVersionFix } from '../../fixes';
import { bracketsOf, indexCallFix } from './index-calls';
import { codeRule } from './source';

const isChained = (part: Typed): part is TypedIndex =>
  part.kind === 'index' && part.node.target.kind === 'index' && isApplied(part.node);

const rootOf = (part: Typed): Typed => (part.parent ? rootOf(part.parent) : part);

/** Version 4's compiler breaks on `a["x"]["y"]`, which version 3 reads. An expression gets one finding for all. */
export const chainedIndex = codeRule({
  check: 'chained-index',
  code: 'invalid_syntax',
  onCode: {
    index: (part, { version }, earlier) =>
      version === 4 &&
      isChained(part) &&
      !earlier.some(({ check }) => check === 'chained-index') && { span: bracketsOf(part.node), part },
  },
  // It breaks even a `%` line's condition, whose other faults the compiler lets pass.
  inLine(finding) {
    const { where, code } = finding;
    return { ...finding, refused: (code.compiled || code === where.line.gate) && !(where as TreeNode).ignored };
  },
  describe: ({ part }, source) => ({
    message: 'Version 4 cannot read two "[ ]" in a row. Reach the inner value with ".get()" or ".set()".',
    fixes: [
      ...indexCallFix([...new Set(withAllParts(rootOf(part)))].filter(isChained), source),
      asGuess(switchVersionFix(4)),
    ],
  }),
});
