import { words } from '@/lib/text/words';
import table from './engine-table.json';

/** A class or a value type of Godot's. */
export interface EngineType {
  isValue: boolean;
  /** Empty for `Object` and for value types. */
  parent: string;
  /** Its own, in the form that `notation.ts` reads. */
  members: string;
  /** The table leaves its members out, since dialogue has little use for them. */
  isOpen: boolean;
}

const VALUES: Record<string, string> = table.values;
const CLASSES: Record<string, string> = table.classes;

export const ENGINE_SINGLETONS: readonly string[] = words(table.singletons);

export function engineType(name: string): EngineType | undefined {
  const isValue = Object.hasOwn(VALUES, name);
  if (!isValue && !Object.hasOwn(CLASSES, name)) return undefined;
  const row = isValue ? VALUES[name] : CLASSES[name];
  const gap = row.indexOf(' ');
  return { isValue, parent: gap < 0 ? row : row.slice(0, gap), members: row, isOpen: row.endsWith('*') };
}

export const engineClassNames = (): string[] => Object.keys(CLASSES);

/** The class, its parent, and so on up to `Object`. Empty for a name that Godot does not know. */
export function engineAncestry(name: string): string[] {
  const type = engineType(name);
  return type ? [name, ...engineAncestry(type.parent)] : [];
}
