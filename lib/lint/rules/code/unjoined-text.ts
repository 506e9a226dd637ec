import { replacement } from '@/lib/text/edits';
import { codeRule } from './source';

export const unjoinedText = codeRule({
  check: 'unjoined-text',
  code: 'misread_syntax',
  onCode: {
    call: ({ member, node }) =>
      node.args.length > 1 &&
      member?.origin === 'addon' &&
      member.name === 'str' && { span: { start: node.args[1].start, end: node.end - 1 }, node },
  },
  describe({ node }, source) {
    const joined = node.args
      .map((arg) => (arg.kind === 'literal' && arg.type === 'String' ? source.text(arg) : `str(${source.text(arg)})`))
      .join(' + ');
    const isTight = /^ *[.?%]/.test(source.whole.slice(node.end)) || /% *$/.test(source.whole.slice(0, node.start));
    return {
      message: 'In dialogue "str" takes one value, so the game ignores the rest.',
      fixes: source.fix('Join them with "+"', [replacement(node, isTight ? `(${joined})` : joined)]),
    };
  },
});
