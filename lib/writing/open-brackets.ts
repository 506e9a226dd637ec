import { gateEnding, isSpoken, KNOWN_TAGS, readLine, type AddonVersion } from '@/lib/script';

/** A bracket, quote or tag that the start of a line leaves open. */
export interface OpenBracket {
  at: number;
  closer: string;
  holdsCode: boolean;
  /** The commas that stand directly in it so far. */
  commas: number;
}

const SIGN = /\\.|\[\/\w*\]|[()[\]{}（）［］｛｝"',]/g;
const CLOSERS: Record<string, string> = { '(': ')', '[': ']', '{': '}' };
const CODE_TAG = /^\[(?:if|do!?|set|\$>>?) /;

/** The tag that ends the one which starts `text`, where it needs one. */
function closingTag(text: string): string | undefined {
  const name = /^\[(\w*)/.exec(text)?.[1] ?? '';
  return name === 'if' || KNOWN_TAGS.get(name)?.closes ? `[/${name}]` : undefined;
}

/** Outermost first. The reader cannot tell this, since it takes an unclosed bracket for plain text, as the addon does. */
export function openBrackets(lineSoFar: string, version: AddonVersion): OpenBracket[] {
  const line = readLine(`${lineSoFar}x`, version);
  const takesGate = line.kind === 'response' || line.isRandom;
  const open: OpenBracket[] = [];
  const add = (at: number, closer: string, holdsCode: boolean): number =>
    open.push({ at, closer, holdsCode, commas: 0 });

  for (const { 0: written, index: at } of lineSoFar.matchAll(SIGN)) {
    // A full-width bracket pairs with its ASCII partner.
    const sign = written.normalize('NFKC');
    const inner = open.at(-1);
    const isInCode = inner?.holdsCode ?? !isSpoken(line);
    const isInString = inner?.closer === '"' || inner?.closer === "'";
    if (inner?.closer === sign || (sign === ']' && inner?.closer === gateEnding(version))) {
      open.pop();
      const isGate = takesGate && lineSoFar.startsWith('[if ', inner.at);
      const tag = sign === ']' && !isGate && !open.at(-1)?.holdsCode && isSpoken(line);
      const closer = tag && closingTag(lineSoFar.slice(inner.at));
      if (closer) add(inner.at, closer, false);
    } else if (isInString) {
      continue;
    } else if (sign === ',') {
      if (inner) inner.commas++;
    } else if (sign === '"' || sign === "'") {
      if (isInCode) add(at, sign, false);
    } else if (sign in CLOSERS) {
      const rest = lineSoFar.slice(at);
      const closer = takesGate && rest.startsWith('[if ') ? gateEnding(version) : CLOSERS[sign];
      add(at, closer, isInCode || CODE_TAG.test(rest) || rest.startsWith('{{'));
    }
  }
  return open;
}
