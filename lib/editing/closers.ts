import { readLine, type AddonVersion } from '@/lib/script';
import { sliceOf } from '@/lib/text/edits';
import { lineAround, writeOver, type Change } from './change';

/** The pairs that keys and completions add, the longest closer first. */
const PAIRS = [
  ['[if ', '[/if]'],
  ['[', ' /]'],
  ['[', ']'],
  ['{', '}'],
  ['(', ')'],
];

const countIn = (text: string, part: string): number => text.split(part).length - 1;

/** Where a bracket's partner could be. No key adds a parenthesis to prose, where one may well be a smiley. */
function reachOf(lineText: string, column: number, closer: string, version: AddonVersion): string | undefined {
  if (closer !== ')') return lineText;
  const code = readLine(lineText, version).code.find(({ start, end }) => start <= column && column < end);
  return code && sliceOf(lineText, code);
}

/** A typed closer passes the same one after the cursor, unless a bracket is still open for it to close. */
export function stepOverCloser(text: string, cursor: number, key: string, version: AddonVersion): Change | undefined {
  const pair = PAIRS.find(([, close]) => key === close[close.length - 1] && text.startsWith(close, cursor));
  if (!pair) return undefined;
  const [open, close] = pair;
  const line = lineAround(text, cursor);
  const reach = reachOf(sliceOf(text, line), cursor - line.start, close, version);
  const before = text.slice(line.start, cursor);
  // A condition's " /" may be left out or half typed, but a closing tag must be typed in full.
  const begun = close === ' /]' ? / ?\/?$/.exec(before)![0] : close.slice(0, -1);
  if (reach === undefined || !before.endsWith(begun)) return undefined;
  const isSpare = countIn(reach, open) <= countIn(reach, close.replace(' /', ''));
  return isSpare ? writeOver({ start: cursor - begun.length, end: cursor + close.length }, close) : undefined;
}
