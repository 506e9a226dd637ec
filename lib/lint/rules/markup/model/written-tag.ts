import { KNOWN_TAGS, type KnownTag, type TreeNode } from '@/lib/script';
import { plainText } from '@/lib/text/nearness';
import type { Span } from '@/lib/text/edits';

/** The text of a `[…]`, taken apart leniently, so that a tag with a slip in its form still shows what it was for. */
export interface WrittenTag {
  text: string;
  isCloser: boolean;
  name: string;
  /** What follows the name, without the sign or the brackets round a value. */
  value: string;
  /** The value is set off as a tag's is, and not by a space alone. */
  isAssigned: boolean;
  known: KnownTag | undefined;
}

/** A tag at its place. `meant` is the tag that it is, or is a slip for. */
export interface TagUse {
  node: TreeNode;
  span: Span;
  written: WrittenTag;
  meant: string | undefined;
}

const PARTS = /^\[ *([/\\]?) *(\w+)( *[=:(]+ *|(?= |\d|\/?\]))(.*?) *(\/?)\]$/;
const MAX_LENGTH = 200;

function takeApart(text: string): WrittenTag | null {
  const parts = PARTS.exec(plainText(text));
  if (!parts) return null;
  const [, slash, name, sign, rest, lateSlash] = parts;
  const value = sign.includes('(') ? rest.replace(/\)$/, '') : rest.trim();
  const isCloser = slash !== '' || (lateSlash !== '' && value === '');
  return { text, isCloser, name, value, isAssigned: sign !== '', known: KNOWN_TAGS.get(name) };
}

/** `name` is as the compiler reads it. Null for what cannot be a tag, such as `[#label]` or `[[one|other]]`. */
export function readTag(text: string, name: string): WrittenTag | null {
  if (text.length > MAX_LENGTH) return null;
  const isCloser = name[0] === '/';
  const known = text.length === name.length + 2 ? KNOWN_TAGS.get(isCloser ? name.slice(1) : name) : undefined;
  return known ? { text, isCloser, name: known.name, value: '', isAssigned: false, known } : takeApart(text);
}

/** The value as the game gets it. */
export const writtenValue = ({ text }: WrittenTag): string => text.slice(text.indexOf('=') + 1, -1).trim();

const takesValue = ({ takes }: KnownTag): boolean => takes !== 'nothing' && takes !== 'options';

/** The tag in the form that the game reads, under the name that was meant. */
export function tidied({ isCloser, value, isAssigned }: WrittenTag, name: string): string {
  const known = KNOWN_TAGS.get(name);
  if (isCloser || value === '') return `[${isCloser ? '/' : ''}${name}]`;
  return `[${name}${isAssigned || (known && takesValue(known)) ? '=' : ' '}${value}]`;
}

/** Whether the game acts on a known tag as it is written. */
export function isWellFormed({ text, isCloser, name, value }: WrittenTag, known: KnownTag): boolean {
  if (isCloser) return text === `[/${name}]`;
  if (!text.startsWith(`[${name}`)) return false;
  const rest = text.slice(name.length + 1, -1);
  if (known.takes === 'nothing') return rest === '';
  if (known.takes === 'options') return rest === '' || rest[0] === ' ' || rest[0] === '=';
  // A bare `[wait]` waits for a key, and a bare `[next]` goes on at once.
  if (value === '') return known.isAddons && !known.closes;
  return known.isAddons ? /^ *=[^\s=]/.test(rest) : rest[0] === '=';
}
