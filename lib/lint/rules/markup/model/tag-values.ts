import type { Scope } from '@/lib/game';
import { colourNames, HEX_COLOUR } from '@/lib/godot/engine';
import { lazily } from '@/lib/collections';
import { readExpression, treeOf, type AddonVersion, type KnownTag } from '@/lib/script';

const FILLED_IN_LATER = /\{\{|\[\[/;

/** Godot pays no heed to case or to these marks in a colour's name. */
export const colourKey = (name: string): string => name.replace(/[-_ '."]/g, '').toLowerCase();

export const colourKeys = lazily((): ReadonlySet<string> => new Set(colourNames().map(colourKey)));

export const isColour = (value: string): boolean =>
  HEX_COLOUR.test(value.replace(/["']/g, '')) || colourKeys().has(colourKey(value));

/** The addon runs the text up to the first space as the argument of `wait()`. */
function isWait(value: string, scope: Scope, version: AddonVersion): boolean {
  // Early releases of version 3 read the value as a plain number.
  if (/^\d+(?:\.\d+)?(?: |$)/.test(value) || (version === 3 && /^\.\d+$/.test(value))) return true;
  const expression = readExpression(value.split(' ')[0], false);
  if (expression.fault || /^[-.]/.test(value)) return false;
  const tree = treeOf(expression);
  if (tree.kind === 'name' && !tree.receiver) return scope.find(tree.name.text).source !== 'unknown';
  return tree.kind !== 'sequence';
}

/** Whether the game can use what follows a tag's `=`. */
export function isSoundValue(
  { name, takes, isAddons }: KnownTag,
  value: string,
  scope: Scope,
  version: AddonVersion,
): boolean {
  if (takes === 'colour') return isColour(value) || FILLED_IN_LATER.test(value);
  if (takes !== 'number' || FILLED_IN_LATER.test(value)) return true;
  if (name === 'wait') return isWait(value, scope, version);
  if (name === 'next' && value === 'auto') return true;
  // For a size it picks the digits out of whatever stands round them.
  if (!isAddons) return /^[^.]*\d/.test(value);
  // Godot reads a number as far as it goes, and takes 0 where there is none.
  const number = /^\d+,\d/.test(value) ? NaN : parseFloat(value);
  return number > 0 || (number === 0 && name !== 'speed');
}
