import { isPauseDue, type Pausing } from '@/lib/pausing';
import type { Declaration, GameClass } from '../game';

/** Where a member's text starts. It runs on to the next head. A C# constructor's has no member. */
export interface MemberHead {
  owner: GameClass;
  member?: Declaration;
  start: number;
}

export interface ReadScript {
  /** Its own class first. */
  classes: GameClass[];
  heads: MemberHead[];
  /** The text that the heads are measured in. */
  text: string;
  isCSharp: boolean;
}

/** No script has classes this deep inside each other. */
export const MAX_NESTING = 20;
const MAX_DOC = 200;

/** A name in either language, as a pattern. Anything beyond ASCII is taken for a letter. */
export const NAME = String.raw`[A-Za-z_\u0080-\uffff][\w\u0080-\uffff]*`;

const LEADING_NAME = new RegExp(String.raw`^(?:\[[^\]]*\]\s*)?(${NAME})`);

/** The names of an enum's `A, B = 2`, less any C# attribute. */
export function* enumValues(items: readonly string[]): Pausing<string[]> {
  const names: string[] = [];
  for (let at = 0; at < items.length; at++) {
    const name = LEADING_NAME.exec(items[at])?.[1];
    if (name) names.push(name);
    if (isPauseDue(at)) yield;
  }
  return names;
}

export function addMember(owner: GameClass, member: Declaration, doc: string): void {
  if (doc !== '') member.doc = doc.trim().slice(0, MAX_DOC);
  if (member.kind === 'method' && (member.name === '_get' || member.name === '_Get')) owner.isOpen = true;
  owner.members.push(member);
}

export const innerId = (outer: string, name: string): string => `${outer}::${name}`;

/** The id of the script that a class lies in, or is. */
export const scriptOf = (id: string): string => id.replace(/(\.(?:gd|cs))::.*/, '$1');
