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

/** Cuts at each `separator` that is outside all brackets and quotes. */
export function splitOutside(source: string, separator: string): string[] {
  const parts: string[] = [];
  let [depth, from] = [0, 0];
  for (const { type, text, start } of tokensOf(source)) {
    if (type !== 'symbol') continue;
    depth += Number('([{'.includes(text)) - Number(')]}'.includes(text));
    if (depth !== 0 || text !== separator) continue;
    parts.push(source.slice(from, start));
    from = start + 1;
  }
  return [...parts, source.slice(from)];
}
