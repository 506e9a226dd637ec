export const countOf = (count: number, noun: string): string =>
  `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;

/** `name`, or the first of `name_2`, `name_3`… that is free. */
export function freeName(name: string, isTaken: (candidate: string) => boolean, firstNumber = 2): string {
  let candidate = name;
  for (let number = firstNumber; isTaken(candidate); number++) candidate = `${name}_${number}`;
  return candidate;
}

/** The first, second or a later name that `freeName` would give, were each taken in turn. */
export function nthFreeName(name: string, isTaken: (candidate: string) => boolean, rank: number): string {
  let passed = 0;
  return freeName(name, (candidate) => isTaken(candidate) || ++passed < rank);
}

/** A list written as one string, with spaces between its items. */
export const words = (text: string): string[] => text.split(' ');

/** `property · Coins in the purse`, without the parts that are empty. */
export const joinDetails = (...parts: (string | false)[]): string => parts.filter(Boolean).join(' · ');

/** A word of any alphabet. Whole blocks stand for the letters, since `\p{L}` is slow to compile. */
export const ANY_WORD = /[A-Za-z_\u00c0-\u1fff\u3040-\ud7ff][\w\u00c0-\u1fff\u3040-\ud7ff]*/;
