import { VARIANT, type Type } from '@/lib/game';
import type { Span } from '@/lib/text/edits';
import { canEqual, converts, elementOf, entryOf, isApplied, isCollection, type Typed } from '@/lib/typing';
import { givenIn, hindranceTo } from './assignments';
import { literalFix } from './conversions';
import { codeRule } from './source';
import { inWords } from './type-words';
import { isPassable, typedCollectionFor } from './typed-parameters';

interface Misfit {
  span: Span;
  value: Typed;
  wanted: Type;
  collection: Typed;
}

const misfit = (value: Typed, wanted: Type, collection: Typed, span: Span = value.written): Misfit | false =>
  !converts(value.type, wanted) && { span, value, wanted, collection };

const misfits = (all: readonly (Misfit | false)[]): Misfit[] => all.filter((each) => each !== false);

export const unlikeElement = codeRule<Misfit>({
  check: 'unlike-element',
  code: 'wrong_type',
  onCode: {
    comparison({ operator, parts }, { names }) {
      if (operator !== 'in' || parts[0].written.kind === 'comparison') return false;
      const [value, list] = parts;
      const span = value.kind === 'missing' ? list.written : value.written;
      if (list.kind !== 'array') return misfit(value, elementOf(list.type, names), list, span);
      const isLacking = list.parts.length > 0 && !list.parts.some(({ type }) => canEqual(value.type, type));
      return isLacking && { span, value, wanted: list.parts[0].type, collection: list };
    },
    index: ({ node, owner, parts }, { names }) =>
      owner.type.base === 'Dictionary' && isApplied(node) && misfit(parts[0], elementOf(owner.type, names), owner),
    assignment(part, context) {
      const { owner, type } = part.parts[0];
      return (
        owner &&
        isCollection(owner.type) &&
        !hindranceTo(part, context) &&
        misfit(part.parts[1], type, owner, givenIn(part).written)
      );
    },
    call({ owner, callee, parts }, { names }) {
      if (!callee || !owner || owner.type.elements.length === 0) return false;
      // The engine's table says `Variant` where a typed collection wants its own type of key or element.
      const wantedFor = (role?: string): Type =>
        role === 'key'
          ? elementOf(owner.type, names)
          : role === 'value' || role === 'what'
            ? entryOf(owner.type, names)
            : VARIANT;
      return misfits(parts.map((arg, at) => misfit(arg, wantedFor(callee.member.params[at]?.name), owner)));
    },
    array(list) {
      const wanted = typedCollectionFor(list);
      return (
        wanted?.base === 'Array' &&
        isPassable(wanted) &&
        misfits(list.parts.map((item) => misfit(item, wanted.elements[0], list)))
      );
    },
  },
  describe: ({ value, wanted, collection }, source) => ({
    message: `${source.quoted(collection.written)} is for ${inWords(wanted)}, so the game never finds or stores ${inWords(value.type)} in it.`,
    fixes: literalFix(value, wanted, source),
  }),
});
