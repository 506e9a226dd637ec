import { isKnown, type Typed } from '@/lib/typing';
import { codeRule } from './source';

/** A signal may be stored, or passed where anything will do, in order to wait for it. */
const needsValue = ({ parent, param }: Typed): boolean =>
  parent?.kind === 'call'
    ? param !== undefined && isKnown(param.type)
    : parent?.kind !== 'assignment' && parent?.kind !== 'arithmetic';

export const awaitedSignal = codeRule({
  check: 'awaited-signal',
  code: 'wrong_type',
  onCode: {
    unusable: (part) =>
      part.kind === 'name' &&
      part.member?.kind === 'signal' &&
      part.member.params.length === 0 &&
      needsValue(part) && { span: part.written, node: part.node },
  },
  describe: ({ node }, source) => ({
    message: `${source.quoted(node)} is a signal, so the game stops here until it is sent, and then gets no value.`,
  }),
});
