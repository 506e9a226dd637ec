import { Type, VARIANT, type Names } from '@/lib/game';

/* What Godot can do with each pair of types. A type that is not known goes with everything. */

export const NULL = new Type('null', 'null', () => []);

export const isKnown = ({ base }: Type): boolean => base !== 'Variant';
export const isNumber = ({ base }: Type): boolean => base === 'int' || base === 'float';
export const isText = ({ base }: Type): boolean => base === 'String' || base === 'StringName';
export const isList = ({ base }: Type): boolean => base.endsWith('Array');
export const isCollection = (type: Type): boolean => isList(type) || type.base === 'Dictionary';
export const mayBeFlag = ({ base }: Type): boolean => base === 'bool' || base === 'Variant';
export const isEnumValue = ({ base, name }: Type): boolean => base === 'int' && name !== 'int';

const isVector = ({ base }: Type): boolean => base.startsWith('Vector');
const isScalable = (type: Type): boolean => isVector(type) || type.base === 'Color' || type.base === 'Quaternion';
const isTransform = ({ base }: Type): boolean => /^(?:Transform|Basis|Projection|Quaternion)/.test(base);
const hasNoArithmetic = ({ base }: Type): boolean => base === 'bool' || base === 'Dictionary' || base === 'Object';
const areOtherEnums = (a: Type, b: Type): boolean => isEnumValue(a) && isEnumValue(b) && a.name !== b.name;

/** Godot converts freely between the types of one family when it passes or stores a value. */
function familyOf(type: Type): string {
  if (isNumber(type) || type.base === 'bool') return 'number';
  if (isText(type) || type.base === 'NodePath') return 'text';
  if (isList(type)) return 'list';
  return isVector(type) || type.base === 'Rect2i' ? type.base.replace(/i$/, '') : type.base;
}

export function converts(from: Type, to: Type): boolean {
  if (from.base === to.base) return !areOtherEnums(from, to);
  if (!isKnown(from) || !isKnown(to) || familyOf(from) === familyOf(to)) return true;
  if (to.base === 'Color') return from.base === 'String' || from.base === 'int';
  if (to.base === 'RID') return from.base === 'Object';
  return (to.base === 'Object' && from === NULL) || (isTransform(from) && isTransform(to));
}

/** Whether `==` can be worked out, and could ever hold. The addon sees to `null` itself. */
export function canEqual(a: Type, b: Type): boolean {
  if (a.base === b.base) return !areOtherEnums(a, b);
  if (!isKnown(a) || !isKnown(b) || a === NULL || b === NULL) return true;
  return (isNumber(a) && isNumber(b)) || (isText(a) && isText(b));
}

function canOrder(a: Type, b: Type): boolean {
  if (!isKnown(a) || !isKnown(b) || (isNumber(a) && isNumber(b))) return true;
  return a.base === b.base && (isText(a) || isVector(a) || a.base === 'bool' || a.base === 'Array');
}

function canHold(whole: Type, part: Type): boolean {
  if (!isKnown(whole) || isCollection(whole)) return true;
  return (isText(whole) || whole.base === 'Object') && (isText(part) || !isKnown(part));
}

export function canCompare(operator: string, a: Type, b: Type): boolean {
  if (operator === '==' || operator === '!=') return canEqual(a, b);
  return operator === 'in' ? canHold(b, a) : canOrder(a, b);
}

/** The name of the type that `+ - * / %` gives, or null where Godot has no such operation. */
export function resultOf(operator: string, a: Type, b: Type): string | null {
  if (operator === '%' && isText(a)) return 'String';
  if (!isKnown(a) || !isKnown(b))
    return hasNoArithmetic(a) || (operator !== '%' && hasNoArithmetic(b)) ? null : 'Variant';
  if (a.base === 'int' && b.base === 'int') return 'int';
  if (operator === '%') return /^Vector.i$/.test(a.base) && (b.base === a.base || b.base === 'int') ? a.base : null;
  if (isNumber(a) && isNumber(b)) return 'float';
  if (operator === '+' && isText(a) && isText(b)) return 'String';
  if (a.base === b.base && (isScalable(a) || (operator === '+' && isList(a)))) return a.base;
  if (operator === '+' || operator === '-') return null;
  const scaled = isNumber(b) ? a : operator === '*' && isNumber(a) ? b : null;
  if (scaled && isScalable(scaled)) return scaled.base;
  return isTransform(a) || isTransform(b) ? 'Variant' : null;
}

/** A list's element type, or a dictionary's key type. */
export function elementOf({ base, elements }: Type, names: Names): Type {
  if (elements.length > 0) return elements[0];
  const packed = base[0] === 'P' && /^Packed(\w+)Array$/.exec(base)?.[1];
  return packed ? names.type(packed.replace(/^(?:Byte|Int\d+)$/, 'int').replace(/^Float\d+$/, 'float')) : VARIANT;
}

/** What an index gives. */
export const entryOf = (type: Type, names: Names): Type =>
  type.base === 'Dictionary' ? (type.elements[1] ?? VARIANT) : elementOf(type, names);

/** The addon indexes a dictionary or a list, but no packed list of vectors. */
export const isIndexable = (type: Type): boolean => isCollection(type) && !type.base.startsWith('PackedVector');
