import {
  CUT,
  gateEnding,
  readExpression,
  readLine,
  type AddonVersion,
  type Line,
  type NumberedLine,
} from '@/lib/script';
import { guessBrokenFrames, readValue, syntaxIn } from '@/lib/slips';
import { applyEdits, insertion, replacement, type TextEdit } from '@/lib/text/edits';
import { closerFor, looseBrackets, type LooseBracket } from '../../analysis/repair/prose-brackets';
import { ignoredGateOf } from '../../rules/syntax/ignored-gate';
import { lineFix } from '../../fixes';
import type { DraftFix } from '../handler';
import { quote } from '../../wording';
import { distinctFixes, insertionTitle } from './titles';

type Attempt = [title: string, ...edits: TextEdit[]];

const MAX_SEARCHED = 200;
const MAX_LINE = 2000;
const CODE_OPENER = /^(?:\{\{|\[(?:if|do!?|set|\$>>?) ) */;

/** Where a line's words end: before its jump, and before any tags, id or condition that close it. */
export function spokenEnd(line: Line): number {
  const text = line.markup?.masked ?? line.text;
  let end = line.speechEnd;
  while (end > line.speechStart && (text[end - 1] === CUT || text[end - 1] === ' ')) end--;
  return end;
}

const add = (line: Line, at: number, text: string): Attempt => {
  const edit = insertion(at, text);
  return [insertionTitle(line.text, edit), edit];
};

const change = (line: Line, at: number, text: string): Attempt => [
  `Change ${quote(line.text[at])} to ${quote(text)}`,
  replacement({ start: at, end: at + 1 }, text),
];

/** Where code that starts at `from` can end, likeliest first. */
function codeEnds(line: Line, from: number, isValue: boolean): number[] {
  const source = line.text.slice(from, Math.min(from + MAX_SEARCHED, Math.max(from, spokenEnd(line))));
  const { tokens } = readExpression(source, false);
  const ends = tokens.map(({ end }) => end).filter((end) => readValue(source.slice(0, end)));
  // Speech goes on after a value, and "{{name and friends came" does not mean to join the two.
  const inSpeech = tokens.find(({ text }) => /^(?:and|or|in|-)$/.test(text))?.start ?? Infinity;
  const isLikely = (end: number): boolean => !isValue || end <= inSpeech || end === source.length;
  return [...ends.filter(isLikely).reverse(), ...ends.filter((end) => !isLikely(end))].map((end) => from + end);
}

function* closingAttempts(line: Line, at: number, alike: number, version: AddonVersion): Generator<Attempt> {
  const { text } = line;
  const single = closerFor(text[at]);
  const isDouble = text[at + 1] === text[at];
  const closer = isDouble ? single + single : single;
  const half = text.indexOf(single, at);
  if (isDouble && half >= 0) yield add(line, half, single);
  const opener = CODE_OPENER.exec(text.slice(at, at + MAX_SEARCHED))?.[0];
  if (opener) {
    const isGate =
      opener.startsWith('[if') && (line.kind === 'response' || line.isRandom) && !text.includes('[/if]', at);
    const ending = isGate ? gateEnding(version) : opener.startsWith('{{ ') ? ` ${closer}` : closer;
    for (const end of codeEnds(line, at + opener.length, isDouble))
      yield text.startsWith(' /', end) ? add(line, end + ' /'.length, single) : add(line, end, ending);
  } else if (text[at] === '[' && !isDouble) {
    const word = /^[^\s[]*?(?=[.,!?]*(?:[\s[]|$))/.exec(text.slice(at + 1, at + MAX_SEARCHED));
    if (word?.[0]) yield add(line, at + 1 + word[0].length, single);
  }
  if (isDouble && half < 0 && text[at] === '(') yield add(line, Math.max(at + 1, spokenEnd(line)), closer);
  yield add(line, Math.max(at + 1, spokenEnd(line)), single.repeat(alike));
  yield add(line, line.end, closer);
}

function* openingAttempts(line: Line, { at, opener }: LooseBracket, version: AddonVersion): Generator<Attempt> {
  const { text } = line;
  const isDouble = text[at + 1] === text[at];
  const lone = text.lastIndexOf(opener, at);
  if (text[at - 1] === text[at] && lone >= 0 && text[lone - 1] !== opener) yield add(line, lone, opener);
  const whole = isDouble ? opener + opener : opener;
  const from = Math.max(line.body, at - MAX_SEARCHED);
  const words = [...text.slice(from, at).matchAll(/(?<![\w"#/$])[\w#/$]/g)].map(({ index }) => from + index).reverse();
  for (const start of opener === '(' ? [] : words) {
    if (syntaxIn(readLine(applyEdits(text, [insertion(start, whole)]), version)) > syntaxIn(line))
      yield add(line, start, whole);
  }
  yield [`Remove the ${quote(text[at])}`, replacement({ start: at, end: at + 1 }, '')];
  yield add(line, line.speechStart, whole);
}

function* attemptsFor(
  line: Line,
  bracket: LooseBracket,
  loose: readonly LooseBracket[],
  version: AddonVersion,
): Generator<Attempt> {
  const { type, at, opener } = bracket;
  // The loose bracket is all the evidence that a slipped tag needs, so only the cost of each is left to weigh.
  const guesses = guessBrokenFrames(line, version).filter(
    ({ likeness }) => likeness === 'folded' || likeness === 'edited',
  );
  for (const { span, edits, meant } of guesses.sort((a, b) => a.cost - b.cost)) {
    yield [
      `Change to ${quote(meant.text.slice(span.start, span.end + meant.text.length - line.text.length))}`,
      ...edits,
    ];
  }
  const isDouble = line.text[at + 1] === line.text[at];
  const removeExtra: Attempt = [
    `Remove the extra ${quote(line.text[at])}`,
    replacement({ start: at, end: at + 1 }, ''),
  ];
  // With no "|" in it, this was no variation.
  if (isDouble && /^\[\[[^|\]]*\]/.test(line.text.slice(at))) yield removeExtra;
  const alike = loose.filter((other) => other.type === type && other.opener === opener);
  const other = loose.find((each) => each.at > at && each.type === 'unopened');
  if (opener !== '(' && alike.length === 2 && alike[1].at > at + 1)
    yield type === 'unopened' ? change(line, at, opener) : change(line, alike[1].at, closerFor(opener));
  if (type === 'unclosed' && other) {
    const either = [change(line, other.at, closerFor(opener)), change(line, at, other.opener)];
    yield* opener === '(' ? either.reverse() : either;
  }
  yield* type === 'unclosed'
    ? closingAttempts(line, at, alike.length, version)
    : openingAttempts(line, bracket, version);
  if (isDouble) yield removeExtra;
  yield ['Show it as text', insertion(at, '\\')];
}

const faultsIn = (line: Line): number =>
  line.code.filter(({ expression }) => expression.fault).length + Number(line.hasUnreadGate || !!ignoredGateOf(line));

/** The changes that pair a bracket in speech, and that leave no new fault in its line. */
export function looseBracketFixes(
  where: NumberedLine,
  bracket: LooseBracket,
  loose: readonly LooseBracket[],
  version: AddonVersion,
): DraftFix[] {
  const { line } = where;
  const fixes = new Map<string, { fix: DraftFix; faults: number }>();
  for (const [title, ...edits] of line.text.length > MAX_LINE ? [] : attemptsFor(line, bracket, loose, version)) {
    const mended = readLine(applyEdits(line.text, edits), version);
    const left = looseBrackets(mended);
    const isGone = left.every(({ type, opener }) => type !== bracket.type || opener !== bracket.opener);
    const helps = isGone && left.length < loose.length && faultsIn(mended) <= faultsIn(line);
    if (helps && !fixes.has(mended.text))
      fixes.set(mended.text, { fix: lineFix(where, title, ...edits), faults: left.length + faultsIn(mended) });
  }
  return distinctFixes([...fixes.values()].sort((a, b) => a.faults - b.faults).map(({ fix }) => fix));
}
