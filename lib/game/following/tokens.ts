import { NAME } from '../reading/declarations';

const quoted = (quote: string): string => String.raw`${quote}(?:[^${quote}\\\n]|\\.)*${quote}`;
const SHARED = String.raw`${quoted("'")}|${NAME}|\d[\w.]*|[-+*/%:=!<>?]=|[=-]>|&&|\|\||\?[?.]|\S`;

const GDSCRIPT = new RegExp(String.raw`#.*|\\\r?\n|\n[ \t]*|\$[\w/%]+|${quoted('"')}|${SHARED}`, 'g');
const TYPE_ARGUMENTS = String.raw`(?<=\w)<[\w.,<>? [\]]{1,80}>`;
const CSHARP = new RegExp(String.raw`\/\/.*|#.*|\/\*[^]*?\*\/|${TYPE_ARGUMENTS}|\$?${quoted('"')}|${SHARED}`, 'g');

export const isOpener = (token: string): boolean => token === '(' || token === '[' || token === '{';
export const isCloser = (token: string): boolean => token === ')' || token === ']' || token === '}';
export const isLineStart = (token: string): boolean => token[0] === '\n';
export const isText = (token: string): boolean => /^\$?["']./.test(token);
export const isWord = (token: string): boolean => /^[A-Za-z_\u0080-\uffff]/.test(token);

/** Comments, type arguments, and the marks of `&"name"`, `^"path"` and `@"text"`. */
const PASSED_OVER = /^(?:#|\\|\/[/*]|<\w|[&^@]$)/;

/** In GDScript, each line that begins a statement gives a token too: a line break and its indent. */
export function tokensOf(text: string, isCSharp: boolean): string[] {
  const tokens: string[] = [];
  let depth = 0;
  for (const token of text.match(isCSharp ? CSHARP : GDSCRIPT) ?? []) {
    if (isLineStart(token)) {
      if (depth > 0) continue;
      if (isLineStart(tokens[tokens.length - 1] ?? '')) tokens.pop();
    } else if (isOpener(token)) depth++;
    else if (isCloser(token)) depth--;
    else if (PASSED_OVER.test(token)) continue;
    tokens.push(token);
  }
  return tokens;
}
