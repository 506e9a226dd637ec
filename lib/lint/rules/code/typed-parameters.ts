import type { Type } from '@/lib/game';
import { converts, type Typed, type TypedCall } from '@/lib/typing';

/** The only typed lists that the addon can pass to a method. */
const PASSABLE_ELEMENTS: readonly string[] = ['Variant', 'String', 'int', 'float', 'Vector2', 'Vector3'];

export const isPassable = ({ elements }: Type): boolean => PASSABLE_ELEMENTS.includes(elements[0].name);

/** The type of its parameter, if it is passed to a method of the game's as a typed list or dictionary. */
export function typedCollectionFor({ param, parent, type }: Typed): Type | undefined {
  if (!param || param.type.elements.length === 0 || !converts(type, param.type)) return undefined;
  const { origin, kind } = (parent as TypedCall).callee!.member;
  return origin === 'engine' || kind === 'signal' ? undefined : param.type;
}
