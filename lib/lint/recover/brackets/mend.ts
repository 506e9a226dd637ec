import { CUT, gateEnding, KNOWN_TAGS, readLine, type AddonVersion, type Line } from '@/lib/script';
import { applyEdits, insertion, replacement, type TextEdit } from '@/lib/text/edits';
import { COSTS } from '@/lib/text/nearness';
import type { Trial } from '../code/partners';
import { guessBrokenFrames } from '../frames/guess-frames';
import { leftoverCost } from '../slips/leftover';
import { cutCost, misfitAt, misfitOf, type Habits } from './contents';
import { closerFor, looseBrackets, type LooseBracket } from './loose';

const REACH = 200;
/** Of two ends that are as likely, the later takes in more. */
const TIE = 1e-6;
const MAX_TRIED = 8;
/** Longer lines get no fix, since each trial reads the whole line. */
const MAX_LINE = 2000;

/** Where a line's words end: before its jump, and before any tags, id or condition that close it. */
export function spokenEnd(line: Line): number {
  const text = line.markup?.masked ?? line.text;
  let end = line.speechEnd;
  while (end > line.speechStart && (text[end - 1] === CUT || text[end - 1] === ' ')) end--;
  return end;
}

const trial = (cost: number, ...edits: TextEdit[]): Trial => ({ cost, edits });

const cheapest = (trials: Trial[]): Trial[] => trials.sort((a, b) => a.cost - b.cost).slice(0, MAX_TRIED);

/** A word is cut only near the bracket, where a tag's name may run into it. */
const isWorthTrying = (text: string, at: number, distance: number): boolean =>
  distance < 24 || !/^[a-z]{2}$/.test(text.slice(at - 1, at + 1));

const isWordEnd = (text: string, at: number): boolean => /^[^\s(]\W/.test(text.slice(at - 1, at + 1));

/** An aside most often runs to the end of the speech, or of the tag that it stands in. */
const asideCost = (isAtEdge: boolean, beside: string): number =>
  isAtEdge ? 0 : /[.!?…] /.test(beside) ? COSTS.spacing : COSTS.doubled;

/** `open` counts the brackets of its kind that are never closed. */
function closings(line: Line, at: number, open: number, version: AddonVersion, habits: Habits): Trial[] {
  const { text } = line;
  const single = closerFor(text[at]);
  const isGate =
    text.startsWith('[if ', at) && (line.kind === 'response' || line.isRandom) && !text.includes('[/if]', at);
  const whole = isGate ? gateEnding(version) : text[at + 1] === text[at] ? single + single : single;
  const closers = new Set([whole, single, single.repeat(open), ...(text.startsWith('{{ ', at) ? [' }}'] : [])]);
  const isCode = /^(?:\{|\[(?:if|do!?|set|\$>>?) )/.test(text.slice(at, at + 6));
  const outer = [...text.slice(at).matchAll(/\[\/(\w+)\]/g)].find(
    ({ 1: name, index }) => !text.slice(at, at + index).includes(`[${name}`),
  );
  const last = single === ')' && outer ? at + outer.index : Math.max(at + 1, spokenEnd(line));
  const trials: Trial[] = [];
  for (let end = at + 2; end <= line.end; end++) {
    const isAtEdge = end === last;
    if (!isAtEdge && (end > at + REACH || !isWorthTrying(text, end, end - at))) continue;
    for (const closer of closers) {
      const misfit = misfitOf(text.slice(at, end) + closer, habits);
      if (misfit === Infinity || (misfit >= COSTS.whole && !isAtEdge && !isWordEnd(text, end))) continue;
      const isGlued = single === '}' && /\w/.test(text[end] ?? '');
      const place =
        misfit >= COSTS.whole ? asideCost(isAtEdge, text.slice(end - 1, end + 1)) : leftoverCost(text, end, 1);
      const extra = (closer === ' }}' ? COSTS.rarer + COSTS.spacing : 0) + (isGlued ? COSTS.doubled : 0);
      trials.push(
        trial(
          COSTS.dropped + misfit + cutCost(text, end, 1, isCode) + place + extra - end * TIE,
          insertion(end, closer),
        ),
      );
    }
  }
  return cheapest(trials);
}

function openings(line: Line, { at, opener }: LooseBracket, habits: Habits): Trial[] {
  const { text } = line;
  const end = at + (text[at + 1] === text[at] && opener !== '(' ? 2 : 1);
  const trials: Trial[] = [];
  for (let start = opener === '(' && at >= line.speechStart ? line.speechStart : line.body; start < at; start++) {
    const isAtEdge = start === line.speechStart || (start > line.speechStart && text[start - 1] === ']');
    if (!isAtEdge && (start < at - REACH || !isWorthTrying(text, start, at - start))) continue;
    for (const added of opener === '(' ? [opener] : [opener, opener + opener]) {
      const misfit = misfitOf(added + text.slice(start, end), habits);
      if (misfit === Infinity || (misfit >= COSTS.whole && !isAtEdge && /\w/.test(text[start - 1]))) continue;
      const isProse = misfit >= COSTS.whole || added === '[[';
      const place = isProse ? asideCost(isAtEdge, text.slice(start - 2, start)) : 0;
      trials.push(
        trial(COSTS.dropped + misfit + cutCost(text, start, -1, opener === '{') + place, insertion(start, added)),
      );
    }
  }
  return cheapest(trials);
}

/** The bracket is one too many, or one of two was typed for another. */
function keyTrials(
  { text }: Line,
  { type, at, opener }: LooseBracket,
  loose: readonly LooseBracket[],
  habits: Habits,
): Trial[] {
  const key = (index: number, to: string): TextEdit => replacement({ start: index, end: index + 1 }, to);
  const change = (cost: number, index: number, to: string): Trial =>
    trial(cost + misfitAt(applyEdits(text, [key(index, to)]), index, habits), key(index, to));
  const twin = [at, at - 1].find((index) => text[index] === text[index + 1]);
  // A bracket that was meant stands against the words that it holds.
  const isWellPlaced = (type === 'unclosed' ? /^\W.\S$/ : /^\S.\W?$/).test(` ${text}`.slice(at, at + 3));
  const removal = trial(COSTS.stray + (isWellPlaced ? COSTS.whole : COSTS.doubled), key(at, ''));
  const trials = [twin === undefined ? removal : change(COSTS.doubled, twin, '')];
  const next = loose.find((each) => each.at > at + 1);
  if (next?.type === 'unopened')
    trials.push(change(COSTS.nearKey + (opener === '(' ? 0 : COSTS.spacing), at, next.opener));
  if (next && type === 'unclosed' && (opener !== '(' || text[next.at - 1] !== ' '))
    trials.push(change(COSTS.nearKey + (opener === '(' ? COSTS.spacing : 0), next.at, closerFor(opener)));
  return opener === '[' ? [...trials, trial(COSTS.unheardOf, insertion(at, '\\'))] : trials;
}

/** Closers with no opener, and less so the other way round, since a style may run to the end of the speech. */
function unpairedCost({ markup }: Line): number {
  const names = (markup?.tags ?? []).map(({ name }) => name);
  const surplus = (name: string): number =>
    names.filter((each) => each === name).length - names.filter((each) => each === `/${name}`).length;
  return [...new Set(names.map((name) => name.replace('/', '')))].reduce((sum, name) => {
    const open = surplus(name);
    return sum + (open < 0 ? COSTS.whole : open > 0 && KNOWN_TAGS.get(name)?.closes ? COSTS.rarer : 0);
  }, 0);
}

/** The changes that pair a bracket in speech and add no fault, by the cost of the change and of the line that it leaves. */
export function mendBracket(
  line: Line,
  bracket: LooseBracket,
  version: AddonVersion,
  habits: Habits,
  faultsIn: (line: Line) => number,
): Trial[] {
  if (line.text.length > MAX_LINE) return [];
  const loose = looseBrackets(line);
  const isAlike = ({ type, opener }: LooseBracket): boolean => type === bracket.type && opener === bracket.opener;
  const trials = [
    // The loose bracket is all the evidence that a slipped tag needs.
    ...guessBrokenFrames(line, version).filter(({ likeness }) => likeness === 'folded' || likeness === 'edited'),
    ...(bracket.type === 'unclosed'
      ? closings(line, bracket.at, loose.filter(isAlike).length, version, habits)
      : openings(line, bracket, habits)),
    ...keyTrials(line, bracket, loose, habits),
  ];
  const byResult = new Map<string, Trial>();
  for (const { cost, edits } of trials.sort((a, b) => a.cost - b.cost)) {
    const text = applyEdits(line.text, edits);
    if (byResult.has(text)) continue;
    const mended = readLine(text, version);
    const left = looseBrackets(mended);
    if (left.some(isAlike) || left.length >= loose.length || faultsIn(mended) > faultsIn(line)) continue;
    byResult.set(
      text,
      trial(cost + (left.length + faultsIn(mended)) * COSTS.unheardOf + unpairedCost(mended), ...edits),
    );
  }
  return [...byResult.values()].sort((a, b) => a.cost - b.cost);
}
