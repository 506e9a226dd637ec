/** Each plain character, and what keyboards type in its place that Unicode does not count as a form of it. */
const LOOK_ALIKES: Record<string, string> = {
  '-': '‐‑‒–—―−ー➖',
  '~': '〜〰∼˜⁓',
  '"': '“”„‟«»″',
  "'": '‘’‚′`´',
  '[': '【〔「',
  ']': '】〕」',
  '#': '♯',
  '>': '》〉›',
  '<': '《〈‹',
  '.': '。',
  ',': '、',
  ':': '∶꞉ː',
  '|': '¦│',
  '!': '¡',
  '*': '×',
  '/': '÷∕',
  '==': '≡',
  '!=': '≠',
  '<=': '≤',
  '>=': '≥',
  a: 'аαæ',
  c: 'с',
  d: 'ԁđð',
  e: 'еε',
  h: 'һħ',
  i: 'іιı',
  l: 'ł',
  m: 'м',
  o: 'оοøœ',
  p: 'рρ',
  s: 'ѕß',
  t: 'тτþ',
};

const PLAIN_FORMS = new Map(
  Object.entries(LOOK_ALIKES).flatMap(([plain, forms]) => [...forms].map((form): [string, string] => [form, plain])),
);
const UNSEEN = /[\p{M}\p{Cf}]/gu;

/** A character without its accent, width or flourish, in the same case. Empty for one that cannot be seen. */
export function plainForm(character: string): string {
  if (character <= '~') return character <= ' ' ? ' ' : character === '`' ? "'" : character;
  let plain = PLAIN_FORMS.get(character);
  if (plain === undefined) {
    const lower = character.toLowerCase();
    plain = PLAIN_FORMS.get(lower)?.toUpperCase() ?? character.normalize('NFKD').replace(UNSEEN, '');
    PLAIN_FORMS.set(character, (plain = PLAIN_FORMS.get(plain) ?? plain));
  }
  return plain;
}

export const plainText = (text: string): string => text.replace(/[^ -_a-~]/g, plainForm);

/** Code with its full-width characters made plain. Strings are kept, and so is the length. */
export const narrowed = (code: string): string =>
  code.replace(/"[^"]*"|[！-～\u3000]/g, (found) => (found.length > 1 ? found : plainForm(found)));

/** What is left of a text once case, accents, width, spaces and invisible characters no longer count. */
export const fold = (text: string): string => plainText(text).toLowerCase().replaceAll(' ', '');

/** What is left of a folded name once held keys and pieces typed twice no longer count either. */
export const withoutRepeats = (name: string): string => name.replace(/(.{1,40}?)\1+/g, '$1');

/** Punctuation and the signs of a keyboard's symbol layers, but no emoji. */
export const isSymbol = (character: string): boolean =>
  character <= '~' ? /[^\w\s]|_/.test(character) : /[\p{P}\p{Sm}\p{Sc}\p{Sk}°]/u.test(character);
