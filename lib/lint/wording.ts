const MAX_QUOTE = 28;

export const KEEP_AS_TEXT = 'Keep as text';

/** Script text inside a message, cut short enough for a phone. */
export const quote = (text: string): string =>
  `"${text.length > MAX_QUOTE ? `${text.slice(0, MAX_QUOTE - 1).replace(/[\ud800-\udbff]$/, '')}…` : text}"`;

export const didYouMean = (near: readonly string[]): string =>
  near.length > 0 ? ` Did you mean ${quote(near[0])}?` : '';

export const fileNameIn = (path: string): string => path.slice(path.lastIndexOf('/') + 1);
