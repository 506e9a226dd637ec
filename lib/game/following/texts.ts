import type { Pausing } from '@/lib/pausing';
import { HOLE, type Expression } from './syntax';
import { gather, NONE, textOf, under, type Context, type Values } from './values';
import type { Follower } from './world';

/** Longer than any path. A text that is joined to itself doubles at each step. */
const MAX_LENGTH = 500;

/** Two lists give the items of both. */
export function* sum(follower: Follower, left: Expression, right: Expression, context: Context): Pausing<Values> {
  const [lefts, rights] = [yield* follower.valuesOf(left, context), yield* follower.valuesOf(right, context)];
  const all = [...lefts, ...rights];
  if (all.some(({ thing }) => thing.kind === 'collection')) return all;
  return yield* joined(lefts, rights, context, (start, end) => start + end);
}

export function* format(
  follower: Follower,
  template: Expression,
  filling: Expression,
  context: Context,
): Pausing<Values> {
  let texts = yield* follower.valuesOf(template, context);
  for (const { value } of filling.kind === 'collection' ? filling.entries : [{ value: filling }]) {
    const fill = (text: string, part: string): string => text.replace(/%[\d.]*[a-z]/, () => part);
    texts = yield* joined(texts, yield* follower.valuesOf(value, context), context, fill);
  }
  return yield* joined(texts, NONE, context, (text) => text.replace(/%[\d.]*[a-z]/g, HOLE));
}

function joined(
  lefts: Values,
  rights: Values,
  { from }: Context,
  join: (a: string, b: string) => string,
): Pausing<Values> {
  return gather(lefts, (left) =>
    under(left, rights).map((right) => {
      const text = join(textOf(left.thing), textOf(right.thing));
      return { ...right, thing: { kind: 'text' as const, text: text.length > MAX_LENGTH ? HOLE : text, from } };
    }),
  );
}
