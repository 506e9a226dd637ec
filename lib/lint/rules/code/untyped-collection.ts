import type { Type } from '@/lib/game';
import type { BinaryNode } from '@/lib/script';
import type { Span } from '@/lib/text/edits';
import { converts, isCollection, isKnown, isList, type Typed } from '@/lib/typing';
import { quote } from '../../wording';
import { givenIn, setsProperty } from './assignments';
import { asMethodCall, codeRule } from './source';
import { typedCollectionFor } from './typed-parameters';

/** What dialogue writes out is never a typed collection, and nor is a sum that holds it. */
const isWrittenOut = ({ kind, parts }: Typed): boolean =>
  kind === 'arithmetic' ? parts.some(isWrittenOut) : kind === 'array' || kind === 'dictionary';

/** A collection that is declared with no types may still have them, so it gets the benefit of the doubt. */
function lacksTypes(value: Typed, wanted: Type): boolean {
  const { base, elements } = value.type;
  const differs = (element: Type, at: number): boolean =>
    isKnown(element) && element.base !== (wanted.elements[at] ?? element).base;
  return isCollection(value.type) && (base !== wanted.base || elements.some(differs) || isWrittenOut(value));
}

export const untypedCollection = codeRule<{ span: Span; wanted: Type; assignment?: BinaryNode }>({
  check: 'untyped-collection',
  code: 'wrong_type',
  onCode: {
    assignment(part, context) {
      if (part.parts[0].type.elements.length === 0) return false;
      const [{ type: wanted, member }, stored] = part.parts;
      const isStored = isKnown(stored.type) && converts(stored.type, wanted) && setsProperty(part, context);
      const isRefused =
        isStored && member!.origin !== 'engine' && wanted.elements.some(isKnown) && lacksTypes(givenIn(part), wanted);
      return isRefused && { span: givenIn(part).written, wanted, assignment: part.node };
    },
    dictionary(part) {
      const wanted = typedCollectionFor(part);
      return wanted && { span: part.written, wanted };
    },
  },
  describe({ wanted, assignment }, source) {
    const method = assignment?.operator.text === '=' ? 'assign' : 'append_array';
    return {
      message: `The game refuses this ${isList(wanted) ? 'list' : 'dictionary'}, because it takes only one declared as ${quote(wanted.name)}.`,
      fixes: assignment && source.fix(`Use ".${method}()"`, asMethodCall(assignment, method)),
    };
  },
});
