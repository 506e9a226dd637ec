import { isCollection } from '@/lib/typing';
import { hindranceTo, isFrozen } from './assignments';
import { codeRule } from './source';

const CHANGES_COLLECTION = /^(?:erase|insert|resize|set|get_or_add|pop_\w+)$/;

export const readOnly = codeRule({
  check: 'read-only',
  code: 'wrong_type',
  onCode: {
    assignment(part, context) {
      if (hindranceTo(part, context) !== 'constant') return false;
      const [named] = part.parts;
      const target = named.owner && isCollection(named.owner.type) ? named.owner : named;
      return { span: target.written, target };
    },
    call: ({ owner, callee }) =>
      owner &&
      callee &&
      isFrozen(owner) &&
      isCollection(owner.type) &&
      (callee.member.type.base === 'void' || CHANGES_COLLECTION.test(callee.member.name)) && {
        span: owner.written,
        target: owner,
      },
  },
  describe({ target }, source) {
    const { kind } = target.member!;
    return {
      message: `${source.quoted(target.node)} is ${kind === 'method' || kind === 'signal' ? `a ${kind}` : 'a fixed value'}, so the game cannot change it.`,
    };
  },
});
