import { isKnown, isNumber, isText, type Typed } from '@/lib/typing';
import { literalFix } from './conversions';
import { codeRule } from './source';

/** `wait` takes seconds, or the input actions to wait for. With anything else it never ends. */
function canEnd({ type, node }: Typed): boolean {
  if (isText(type)) return node.kind !== 'literal' || !/^[\d.]+$/.test(String(node.value));
  return !isKnown(type) || isNumber(type) || type.base === 'Array';
}

export const endlessWait = codeRule({
  check: 'endless-wait',
  code: 'wrong_type',
  onCode: {
    call: ({ member, parts }) =>
      member?.origin === 'addon' &&
      /^wait$/i.test(member.name) &&
      parts.length > 0 &&
      !canEnd(parts[0]) && { span: parts[0].written, value: parts[0] },
  },
  describe: ({ value }, source) => ({
    message: `The game takes ${source.quoted(value.node)} for a button to wait for, and waits for ever. Seconds are written wait(2).`,
    fixes: literalFix(value, source.context.names.type('float'), source),
  }),
});
