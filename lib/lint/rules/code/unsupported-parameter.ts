import type { Typed } from '@/lib/typing';
import { quote } from '../../wording';
import { codeRule } from './source';
import { isPassable, typedCollectionFor } from './typed-parameters';

function isRefused(arg: Typed): boolean {
  const wanted = typedCollectionFor(arg);
  return wanted?.base === 'Array' && !isPassable(wanted);
}

export const unsupportedParameter = codeRule({
  check: 'unsupported-parameter',
  code: 'wrong_type',
  onCode: {
    call({ callee, parts }) {
      const arg = parts.find(isRefused);
      return arg && { span: arg.written, name: callee!.member.name, wanted: arg.param!.type };
    },
  },
  describe: ({ name, wanted }) => ({
    message: `Dialogue cannot pass ${quote(wanted.name)}, so the game fails to call ${quote(name)}.`,
  }),
});
