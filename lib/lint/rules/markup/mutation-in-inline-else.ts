import { soundConditionalsIn, treeOf, ungrouped, type Code, type Conditional } from '@/lib/script';
import { replacement, sliceOf } from '@/lib/text/edits';
import { lineFix } from '../../fixes';
import type { Rule } from '../../rule';

function negated({ expression }: Code): string {
  const tree = treeOf(expression);
  if (tree.kind === 'not') return sliceOf(expression.source, ungrouped(tree.operand));
  const source = sliceOf(expression.source, tree);
  return 'left' in tree ? `not (${source})` : `not ${source}`;
}

export const mutationInInlineElse: Rule<{ conditional: Conditional }> = {
  check: 'mutation-in-inline-else',
  code: 'misread_syntax',
  on: {
    withConditionTag: (where) =>
      where.line.code.length > 1 &&
      soundConditionalsIn(where.line).flatMap((conditional) => {
        const { otherwise, close } = conditional;
        const isInElse = ({ role, start }: Code): boolean =>
          role === 'mutation' && start > otherwise!.start && start < close.start;
        const mutation = otherwise && where.line.code.find(isInElse);
        return mutation ? { where, span: mutation.frame!, conditional } : [];
      }),
  },
  describe: ({ where, conditional: { code, otherwise } }) => ({
    message: 'The game runs this when the [if] holds, and never for its [else].',
    fixes: [lineFix(where, 'Make [else] an [if] of its own', replacement(otherwise!, `[/if][if ${negated(code)}]`))],
  }),
};
