import { MAX_NAME_LENGTH } from '@/lib/text/nearness';

const MAX_QUOTE = 28;

export const KEEP_AS_TEXT = 'Keep as text';

/** Script text inside a message, cut short for a phone. A name stays whole, since two may differ only at their ends. */
export function quote(text: string): string {
  const room = /\s/.test(text) ? MAX_QUOTE : MAX_NAME_LENGTH;
  return `"${text.length > room ? `${text.slice(0, room - 1).replace(/[\ud800-\udbff]$/, '')}…` : text}"`;
}

export const didYouMean = (near: readonly string[]): string =>
  near.length > 0 ? ` Did you mean ${quote(near[0])}?` : '';

export const fileNameIn = (path: string): string => path.slice(path.lastIndexOf('/') + 1);
