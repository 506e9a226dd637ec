import {
  childrenOf,
  escapeColonEdits,
  readLine,
  treeOf,
  ungrouped,
  type Code,
  type ExpressionNode,
} from '@/lib/script';
import { applyEdits, insertion, replacement, shifted, sliceOf } from '@/lib/text/edits';
import type { BrokenCode } from '../../analysis/markup/inline-code';
import { lineFix } from '../../fixes';
import type { Handlers } from '../handler';
import { quote } from '../../wording';

/** The same code with `a[key]` as a call, and `x in [a, b]` as comparisons. */
function withoutBrackets(node: ExpressionNode, source: string, isWhole = false): string {
  const rewritten = (child: ExpressionNode): string => withoutBrackets(child, source);
  // `get` does not count from the end of a list.
  if (node.kind === 'index' && source[node.key.start] !== '-')
    return `${rewritten(node.target)}.get(${rewritten(node.key)})`;
  if (
    node.kind === 'comparison' &&
    node.operator.text === 'in' &&
    node.right.kind === 'array' &&
    node.left.kind === 'name'
  ) {
    const tests = node.right.items.map((item) => `${rewritten(node.left)} == ${rewritten(item)}`).join(' or ');
    if (tests !== '') return isWhole ? tests : `(${tests})`;
  }
  const edits = childrenOf(node).map((child) =>
    shifted(replacement(child, withoutBrackets(child, source, node.kind === 'group')), -node.start),
  );
  return applyEdits(sliceOf(source, node), edits);
}

function negated({ expression }: Code): string {
  const tree = treeOf(expression);
  if (tree.kind === 'not') return sliceOf(expression.source, ungrouped(tree.operand));
  const source = sliceOf(expression.source, tree);
  return 'left' in tree ? `not (${source})` : `not ${source}`;
}

export const INLINE_CODE_HANDLERS: Handlers<BrokenCode> = {
  'bracket-in-inline-if': {
    code: 'misread_syntax',
    describe({ where, code }) {
      const mended = withoutBrackets(treeOf(code.expression), code.expression.source, true);
      return {
        message: 'The game ends an inline [if] at its first "]", so this condition fails.',
        fixes: mended.includes(']') ? [] : [lineFix(where, 'Write it without "[ ]"', replacement(code, mended))],
      };
    },
  },
  'mutation-in-inline-else': {
    code: 'misread_syntax',
    describe: ({ where, conditional: { code, otherwise } }) => ({
      message: 'The game runs this when the [if] holds, and never for its [else].',
      fixes: [lineFix(where, 'Make [else] an [if] of its own', replacement(otherwise!, `[/if][if ${negated(code)}]`))],
    }),
  },
  'extra-inline-branch': {
    code: 'misread_syntax',
    describe: ({ tag }) => ({
      message:
        tag.name === 'if'
          ? 'The game cannot put one inline [if] inside another, and shows this one as text.'
          : 'An inline [if] has one plain [else] at most. The game will not choose this branch.',
      fixes: [],
    }),
  },
  'tag-in-speaker': {
    code: 'misread_syntax',
    describe({ where, tags }) {
      const { line } = where;
      const written = tags.map((tag) => sliceOf(line.text, tag));
      const isClosedInSpeaker = line.speaker.includes('[/');
      const afterSpeaker = lineFix(
        where,
        'Move it after the speaker',
        ...tags.map((tag) => replacement(tag, '')),
        insertion(line.speechStart, written.join('')),
      );
      return {
        message: `The game takes all before the colon for the speaker, and shows ${quote(written[0])} in the name.`,
        fixes: [
          ...(isClosedInSpeaker ? [] : [afterSpeaker]),
          lineFix(where, 'Escape the colon', ...escapeColonEdits(line)),
        ],
      };
    },
  },
  'colon-in-code': {
    code: 'misread_syntax',
    describe({ where, span }, { version }) {
      const { line } = where;
      // Between a key and its value, the space can simply go.
      const spaces = [...sliceOf(line.text, span).matchAll(/"[^"]*"|'[^']*'|: +/g)]
        .filter(({ 0: found }) => found[0] === ':')
        .map(({ 0: found, index }) => shifted({ start: index, end: index + found.length, text: ':' }, span.start));
      const isEnough =
        line.text[span.start + 1] !== '[' && readLine(applyEdits(line.text, spaces), version).speechStart === line.body;
      return {
        message: 'The game takes all before the colon in this code for the name of a speaker.',
        fixes: [
          isEnough
            ? lineFix(where, 'Remove the space after ":"', ...spaces)
            : lineFix(where, 'Escape the colon', ...escapeColonEdits(line)),
        ],
      };
    },
  },
};
