import { countOf } from '@/lib/text/words';
import { isKnown, isList, type Typed, type TypedAs } from '@/lib/typing';
import { codeRule } from './source';

const PLACEHOLDER = /%[-+\d.]*[^]?/g;

/** The placeholders of `"%s has %d" % [name, gold]` and the values for them, where both can be told. */
export function formatOf({
  operator,
  parts,
}: TypedAs<'arithmetic'>): { places: string[]; values: readonly Typed[] } | null {
  if (operator !== '%') return null;
  const [{ node }, right] = parts;
  if (node.kind !== 'literal' || typeof node.value !== 'string' || node.value.includes('*')) return null;
  const values = right.kind === 'array' ? right.parts : isKnown(right.type) && !isList(right.type) ? [right] : null;
  return (
    values && {
      places: (node.value.match(PLACEHOLDER) ?? []).filter((place) => place !== '%%' && place !== '%'),
      values,
    }
  );
}

export const wrongFormat = codeRule({
  check: 'wrong-format',
  code: 'wrong_type',
  onCode: {
    arithmetic(part) {
      const format = formatOf(part);
      return format && format.places.length !== format.values.length && { span: part.parts[0].written, ...format };
    },
  },
  describe: ({ places, values }) => ({
    message: `This text has places for ${countOf(places.length, 'value')} and is given ${values.length}, so the game fails to fill it in.`,
  }),
});
