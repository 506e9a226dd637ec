import type { Type } from '@/lib/game';
import { isEnumValue, isKnown, isList, isNumber, isText, NULL } from '@/lib/typing';

/** A type in a writer's words, to follow "is" or "takes". */
export function inWords(type: Type): string {
  if (type === NULL) return 'null';
  if (!isKnown(type)) return 'a value';
  if (isNumber(type) && !isEnumValue(type)) return 'a number';
  if (isText(type)) return 'text';
  if (isList(type)) return 'a list';
  if (type.base === 'bool') return 'true or false';
  if (type.base === 'Dictionary') return 'a dictionary';
  if (isEnumValue(type)) return `a value of ${type.name}`;
  if (type.base === 'Object') return 'an object';
  return `${/^[AEIOU]/.test(type.name) ? 'an' : 'a'} ${type.name}`;
}
