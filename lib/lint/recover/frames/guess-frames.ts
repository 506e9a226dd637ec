import { NO_ITEMS } from '@/lib/collections';
import { conditionalsIn, KNOWN_TAGS, readLine, type AddonVersion, type Line, type Tag } from '@/lib/script';
import { applyEdits, shifted, sliceOf } from '@/lib/text/edits';
import { leftoverCost } from '../slips/leftover';
import { FRAMES, GATE_CLOSE } from './kinds';
import { matchesAt, MAX_INSIDE, type Match } from './matches';
import type { Guess } from '../slips/guess';

const MAX_OPENERS = 20;
const MAX_SEARCHED = 2000;
const OPENER = /[[({（［｛【「]/g;
/** Where a bracket is loose, its partner may have become any character, or none. */
const LOST_OPENER =
  /[[({（［｛【「]|[^](?=.?(?:[[{#]|(?:if|do|set|ID)\b|\$>|else|\/if))|\b(?=if |do |set |ID:|else\])|#/g;
const ODD_BRACKET = /[{［］｛｝【】]/;
const FOREIGN_BRACKET = /[［］｛｝【】]/;
const SECOND_KEYS = FRAMES.map(({ open }) => open[1]).join('');

/** How many of its `[if]`, `[else]` and `[/if]` tags the game pairs. */
const pairedTags = (line: Line): number =>
  conditionalsIn(line).pairs.reduce((count, { otherwise }) => count + (otherwise ? 3 : 2), 0);

const faultsIn = ({ code }: Line): number => code.filter(({ expression }) => expression.fault).length;

/** How much of a line the game acts on. Mending a slip always adds to it. */
function syntaxIn(line: Line): number {
  const { code, markup, text, gate } = line;
  const inCode = code.reduce((sum, { role, expression }) => sum + (role === 'stray' ? 0 : expression.fault ? 1 : 2), 0);
  const variations = text.match(/\[\[[^[\]|]*\|[^[\]]*\]\]/g)?.length ?? 0;
  return inCode + pairedTags(line) + variations + (markup?.labels.length ?? 0) + Number(!!markup?.id) + Number(!!gate);
}

function guessOf(line: Line, start: number, offset: number, match: Match, version: AddonVersion): Guess[] {
  const { likeness, frame, fit } = match;
  const { syntax, open, close } = frame;
  const span = { start, end: offset + match.end };
  if (syntax === 'inline-branch') {
    const closesOther = line.text[start + 1] === '/' && line.text.includes(`[${line.text.slice(start + 2, span.end)}`);
    if (closesOther || !line.text.includes('[if ')) return [];
  }
  if (close === GATE_CLOSE && version === 3) return [];
  const edits = match.edits.map((edit) => shifted(edit, offset));
  const meant = readLine(applyEdits(line.text, edits), version);
  if (syntaxIn(meant) <= syntaxIn(line)) return [];
  const isPaired =
    pairedTags(meant) > (faultsIn(meant) < faultsIn(line) ? 0 : pairedTags(line)) ||
    ((close === GATE_CLOSE || likeness === 'folded') && meant.gate !== null);
  if (syntax === 'inline-condition' && !isPaired && !meant.gate && likeness !== 'folded') return [];
  const clues = [...(fit.clues ?? []), ...(isPaired ? (['paired'] as const) : [])];
  const cost = fit.cost! + (edits[0].start === start ? leftoverCost(line.text, start, -1) : 0);
  return [{ syntax, marker: open, likeness, span, edits, meant, cost, clues, name: fit.name ?? '' }];
}

const guessesAt = (line: Line, at: number, version: AddonVersion): Guess[] =>
  matchesAt(line.text.slice(0, line.end), at).flatMap((match) => guessOf(line, at, 0, match, version));

function searchLine(line: Line, openers: RegExp, version: AddonVersion): Guess[] {
  const sound = line.code.filter(({ frame, role, expression }) => frame && role !== 'stray' && !expression.fault);
  const starts: number[] = [];
  for (const { index: at } of line.text.slice(0, MAX_SEARCHED).matchAll(openers)) {
    const isFree = at >= line.body && line.text[at] !== ' ' && line.text[at - 1] !== '\\';
    if (isFree && !sound.some(({ frame }) => frame!.start <= at && at < frame!.end)) starts.push(at);
    if (starts.length === MAX_OPENERS) break;
  }
  return starts.flatMap((at) => guessesAt(line, at, version));
}

/** True for a lone brace, or a "{{" that opens no value. */
function hasStrayBrace({ text, body, code }: Line): boolean {
  for (let at = text.indexOf('{', body); at >= 0 && at < MAX_SEARCHED; at = text.indexOf('{', at + 2)) {
    if (text[at + 1] !== '{' || !code.some(({ frame }) => frame !== null && frame.start <= at && at < frame.end))
      return true;
  }
  return false;
}

/** Scripts repeat their tags, so the sections that are read together share what each text may have been meant as. */
export type TagMatches = Map<string, readonly Match[]>;

/** True for a tag that the game reads as it is. A short name, as in `[i f` and `[/i]`, may be a piece of a keyword. */
function isExact({ text, code }: Line, tag: Tag): boolean {
  const { name, start, end } = tag;
  if (text[start + 1] === '[') return text[end - 2] === ']' && text.lastIndexOf('|', end) > start;
  if (name === '') return text[start + 1] === '#' || text.startsWith('[ID:', start);
  if (name === 'else' || name === '/if') return end - start === name.length + 2;
  if (KNOWN_TAGS.has(name[0] === '/' ? name.slice(1) : name))
    return name.length > 3 || (end - start === name.length + 2 && name !== '/i');
  for (let index = 0; index < code.length; index++) {
    const { frame, role, expression } = code[index];
    if (frame === tag) return role !== 'stray' && !expression.fault && text[start + name.length + 1] === ' ';
  }
  return false;
}

/** As in `i[f` and `#[`. */
const isSwapped = (text: string, at: number): boolean =>
  SECOND_KEYS.includes(text[at - 1]) &&
  FRAMES.some(({ open }) => text.startsWith(`${open[1]}[${open.slice(2)}`, at - 1));

function guessTag(line: Line, tag: Tag, version: AddonVersion, known: TagMatches): Guess[] {
  const swapped = isSwapped(line.text, tag.start) ? guessesAt(line, tag.start - 1, version) : [];
  const written = sliceOf(line.text, tag);
  const matches = known.get(written) ?? matchesAt(written, 0);
  known.set(written, matches);
  return swapped.concat(matches.flatMap((match) => guessOf(line, tag.start, tag.start, match, version)));
}

/** The tags and values that parts of a spoken line, whose brackets pair, may have been meant as. */
export function guessFrames(line: Line, version: AddonVersion, known: TagMatches): readonly Guess[] {
  const { text } = line;
  if (ODD_BRACKET.test(text) && (hasStrayBrace(line) || FOREIGN_BRACKET.test(text)))
    return searchLine(line, OPENER, version);
  const tags = line.markup?.tags ?? NO_ITEMS;
  let guesses: readonly Guess[] = NO_ITEMS;
  // Each guess reads the whole line again.
  for (let index = 0, tried = 0; index < tags.length && tried < MAX_OPENERS; index++) {
    const tag = tags[index];
    if (text[tag.start - 1] === '\\' || isExact(line, tag) || tag.end - tag.start > MAX_INSIDE) continue;
    tried++;
    guesses = guesses.concat(guessTag(line, tag, version, known));
  }
  return guesses;
}

/** The same for a line with a loose bracket. */
export const guessBrokenFrames = (line: Line, version: AddonVersion): Guess[] => searchLine(line, LOST_OPENER, version);
