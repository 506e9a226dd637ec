import type { Declaration, GameClass } from '../game';

/** No script has classes this deep inside each other. */
export const MAX_NESTING = 20;
const MAX_DOC = 200;

/** A name in either language, as a pattern. Anything beyond ASCII is taken for a letter. */
export const NAME = String.raw`[A-Za-z_\u0080-\uffff][\w\u0080-\uffff]*`;

const LEADING_NAME = new RegExp(`^${NAME}`);

/** The names of an enum's `A, B = 2`. */
export const enumValues = (items: readonly string[]): string[] =>
  items.flatMap((item) => LEADING_NAME.exec(item)?.[0] ?? []);

export function addMember(owner: GameClass, member: Declaration, doc: string): void {
  if (doc !== '') member.doc = doc.trim().slice(0, MAX_DOC);
  if (member.kind === 'method' && (member.name === '_get' || member.name === '_Get')) owner.isOpen = true;
  owner.members.push(member);
}

export const innerId = (outer: string, name: string): string => `${outer}::${name}`;

/** A `res://` path, or one relative to the file at `from`, as a path from the game's root. A `uid://` stays as it is. */
export function rootedPath(written: string, from: string): string {
  if (written.startsWith('uid://')) return written;
  const parts = written.startsWith('res://') ? [] : from.split('/').slice(0, -1);
  for (const part of written.replace(/^res:\/\//, '').split('/')) {
    if (part === '..') parts.pop();
    else if (part !== '.' && part !== '') parts.push(part);
  }
  return parts.join('/');
}
