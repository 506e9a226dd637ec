/** GDScript's own tokens, as far as values need them. Dialogue's differ: they have no escapes and fewer numbers. */
export interface Token {
  type: 'text' | 'number' | 'name' | 'symbol';
  text: string;
  start: number;
}

/** Phone keyboards curl their quotes, so those delimit text too. */
const QUOTED =
  /"""(?:\\[^]|[^\\])*?"""|"(?:\\[^]|[^\\"])*"|'(?:\\[^]|[^\\'])*'|[“„](?:\\[^]|[^\\”])*”|‘(?:\\[^]|[^\\’])*’/;
const NUMBER = /0x[\da-f_]+|0b[01_]+|(?:\d[\d_]*\.?[\d_]*|\.\d[\d_]*)(?:e[+-]?\d[\d_]*)?/;
const TOKEN = new RegExp(`([&^r]?(?:${QUOTED.source}))|(${NUMBER.source})|([\\p{L}_][\\p{L}\\p{Nd}_]*)|\\S`, 'giu');

export const tokensOf = (source: string): Token[] =>
  [...source.matchAll(TOKEN)].map(({ 0: text, 1: quoted, 2: number, 3: name, index: start }) => ({
    type: quoted ? 'text' : number ? 'number' : name ? 'name' : 'symbol',
    text,
    start,
  }));

/** Cuts at each `separator` that is outside all brackets and quotes. A bracket with no partner, as in `:)`, holds nothing. */
export function splitOutside(source: string, separator: string): string[] {
  const cuts: number[] = [];
  const open: { closer: string; cutsBefore: number }[] = [];
  for (const { type, text, start } of tokensOf(source)) {
    if (type !== 'symbol') continue;
    if (text === separator) cuts.push(start);
    else if ('([{'.includes(text)) open.push({ closer: ')]}'['([{'.indexOf(text)], cutsBefore: cuts.length });
    else if (text === open.at(-1)?.closer) cuts.length = open.pop()!.cutsBefore;
  }
  return [-1, ...cuts].map((cut, at) => source.slice(cut + 1, cuts[at]));
}
