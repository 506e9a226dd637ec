import { contentOf, gateEnding, isSpoken, isStatement, readLine, type AddonVersion, type Line } from '@/lib/script';
import { sliceOf, type Span } from '@/lib/text/edits';
import { caretAt, leadingTabs, lineAround, writeOver, type Change, type Selection } from './change';
import { indentAfter, shiftLines } from './indent';

/** The cursor and its line. */
interface Context {
  text: string;
  selection: Selection;
  version: AddonVersion;
  span: Span;
  line: Line;
  column: number;
}

type Key = (context: Context) => Change;

const tabs = (depth: number): string => '\t'.repeat(depth);
const SPEAKER_PLACEHOLDER = 'Speaker';

function contextAt(text: string, selection: Selection, version: AddonVersion): Context {
  const span = lineAround(text, selection.end);
  return {
    text,
    selection,
    version,
    span,
    line: readLine(sliceOf(text, span), version),
    column: selection.end - span.start,
  };
}

/** The cursor's statement, if any, and then each one that it stands under. */
function* enclosingLines({ text, span, version }: Context): Generator<Line> {
  let limit = Infinity;
  for (let at = span; limit > 0; at = lineAround(text, at.start - 1)) {
    const line = readLine(sliceOf(text, at), version);
    if (isStatement(line) && line.depth < limit) {
      limit = line.depth;
      yield line;
    }
    if (at.start === 0) return;
  }
}

/** The end of the lines below the cursor's that are deeper than `depth`. A new line above them would take them over. */
function endOfDeeperLines({ text, span, version }: Context, depth: number): number {
  let { end } = span;
  for (let at = span; at.end < text.length;) {
    at = lineAround(text, at.end + 1);
    const line = readLine(sliceOf(text, at), version);
    if (line.kind !== 'blank' && line.depth > depth) end = at.end;
    else if (isStatement(line)) break;
  }
  return end;
}

/** Takes an empty line, or opens a line above when the cursor is before the text, or else below. */
function startLine(context: Context, opening: string, depth?: number, closing = ''): Change {
  const { text, span, line, column, version } = context;
  const own = tabs(depth ?? leadingTabs(line.text));
  if (line.kind === 'blank') {
    const end = own.length < line.depth ? endOfDeeperLines(context, own.length) : span.end;
    const passed = end > span.end ? `${text.slice(span.end + 1, end)}\n` : '';
    return writeOver({ start: span.start, end }, passed + own + opening, closing);
  }
  if (column <= line.start) return writeOver(caretAt(span.start), own + opening, `${closing}\n`);
  const indent = depth === undefined ? indentAfter(line.text, version) : own;
  return writeOver(caretAt(endOfDeeperLines(context, indent.length)), `\n${indent}${opening}`, closing);
}

/** Like `startLine`, but goes in front of a line of speech when the cursor is at its start. */
function prefixLine(context: Context, prefix: string, depth?: number): Change {
  const { span, line, column } = context;
  const isPlainStart = line.kind === 'speech' && !line.isRandom && column <= line.start;
  return isPlainStart ? writeOver(caretAt(span.start + line.start), prefix) : startLine(context, prefix, depth);
}

/** True when the line holds only a marker, such as `- ` or `%2 `, and the cursor is after it. */
const awaitsText = ({ line, column }: Context): boolean =>
  column >= line.end && (line.kind === 'random' || /^[-|]$/.test(contentOf(line)));

const appendToMarker = ({ span, line }: Context, text: string): Change =>
  writeOver({ start: span.start + line.end, end: span.end }, ` ${text}`);

const leavesForGood = (line: Line): boolean => line.jump !== null && !line.jump.returns && !line.isRandom;

/** The response that a new one should stand beside: the one just above, or the one that a jump has just closed. */
function lastResponse(context: Context): Line | undefined {
  const { line, column } = context;
  const lines = enclosingLines(context);
  const nearest: Line | undefined = lines.next().value;
  if (!nearest) return undefined;
  const isBlank = line.kind === 'blank';
  if (nearest.kind === 'response') return !isBlank || line.depth > nearest.depth ? nearest : undefined;
  const isAfter = isBlank ? line.depth >= nearest.depth : column > line.start;
  return isAfter && leavesForGood(nearest) ? [...lines].find(({ kind }) => kind === 'response') : undefined;
}

const jump =
  (arrow: string): Key =>
  (context) => {
    const { line, column } = context;
    const takesInline = line.kind === 'random' || (line.kind === 'response' && !line.jump);
    return takesInline && column >= line.end ? appendToMarker(context, `${arrow} `) : startLine(context, `${arrow} `);
  };

const laterBranch =
  (keyword: 'elif' | 'else'): Key =>
  (context) => {
    const { line } = context;
    const deepest = line.kind === 'blank' ? line.depth : Infinity;
    const follows = (other: Line): boolean =>
      other.kind === 'if' || other.kind === 'elif' || (other.kind === 'when' && keyword === 'else');
    const open = [...enclosingLines(context)].filter(follows);
    const depth =
      (open.find((other) => other.depth <= deepest) ?? open[open.length - 1])?.depth ?? leadingTabs(line.text);
    return startLine(context, keyword === 'elif' ? 'elif ' : `else\n${tabs(depth + 1)}`, depth);
  };

function wrapSelection({ text, selection }: Context, open: string, close: string): Change {
  const selected = sliceOf(text, selection);
  return selected.includes('\n')
    ? writeOver(caretAt(selection.end), open, close)
    : writeOver(selection, open + selected, close);
}

function condition(context: Context): Change {
  const { text, selection, span, line, version } = context;
  const ending = gateEnding(version);
  if (line.gate) return writeOver(caretAt(span.start + line.gate.end), '');
  if (line.isRandom) {
    const weightEnd = line.start + /^%[\d.]*/.exec(line.text.slice(line.start))![0].length;
    return writeOver(caretAt(span.start + weightEnd), ' [if ', line.text[weightEnd] === ' ' ? ending : `${ending} `);
  }
  if (line.kind === 'response' || contentOf(line) === '-')
    return writeOver(caretAt(span.start + line.speechEnd), ' [if ', ending);
  if (line.kind !== 'speech' && line.kind !== 'blank') return startLine(context, '[if ', undefined, '][/if]');
  const selected = sliceOf(text, selection);
  return selected.includes('\n')
    ? writeOver(caretAt(selection.end), '[if ', '][/if]')
    : writeOver(selection, '[if ', `]${selected}[/if]`);
}

function sayAs(context: Context, name: string): Change {
  const { span, line, column } = context;
  const label = `${name}: `;
  if (awaitsText(context)) return appendToMarker(context, label);
  const isBeforeNarration = isSpoken(line) && line.speaker === '' && column <= line.body;
  return isBeforeNarration ? writeOver(caretAt(span.start + line.body), label) : startLine(context, label);
}

/** Finishes a name that has been typed, or else starts a line with a name to type over. */
function speaker(context: Context): Change {
  const { text, selection, line, column } = context;
  if (text.startsWith(': ', selection.end)) return writeOver({ start: selection.end, end: selection.end + 2 }, ': ');
  const isBareName =
    line.kind === 'speech' &&
    column === line.text.length &&
    /^[\p{L}\p{N}_]+(?: [\p{L}\p{N}_]+)?$/u.test(line.text.slice(line.body));
  if (isBareName) return writeOver(caretAt(selection.end), ': ');
  const { edit, selection: after } = sayAs(context, SPEAKER_PLACEHOLDER);
  const end = after.end - ': '.length;
  return { edit, selection: { start: end - SPEAKER_PLACEHOLDER.length, end } };
}

const KEYS = {
  '~ cue': (context) => startLine(context, '~ ', 0),
  'Speaker:': speaker,
  '- response': (context) => prefixLine(context, '- ', lastResponse(context)?.depth),
  '=>': jump('=>'),
  '=><': jump('=><'),
  if: (context) => startLine(context, 'if '),
  elif: laterBranch('elif'),
  else: laterBranch('else'),
  '[if ]': condition,
  do: (context) => startLine(context, 'do '),
  set: (context) => startLine(context, 'set '),
  '[#tag]': (context) => wrapSelection(context, '[#', ']'),
  '%': (context) => prefixLine(context, '% '),
  '{{ }}': (context) => wrapSelection(context, '{{', '}}'),
  Tab: ({ text, selection }) => shiftLines(text, selection, 'in'),
  '⇤': ({ text, selection }) => shiftLines(text, selection, 'out'),
} satisfies Record<string, Key>;

export type SnippetKey = keyof typeof KEYS;

export const SNIPPET_KEYS = Object.keys(KEYS) as SnippetKey[];

export const pressSnippet = (key: SnippetKey, text: string, selection: Selection, version: AddonVersion): Change =>
  KEYS[key](contextAt(text, selection, version));

/** A chip takes the place of a speaker who has said nothing, or whose name is selected, as `Speaker:` leaves it. */
export function insertSpeaker(name: string, text: string, selection: Selection, version: AddonVersion): Change {
  const context = contextAt(text, selection, version);
  const { span, line } = context;
  const start = span.start + line.body;
  const isSelected = selection.start === start && selection.end > start && text.startsWith(': ', selection.end);
  // With nothing after it, the reader takes a name for narration.
  const isSilent = line.speaker === '' && !line.markup && line.text.endsWith(': ') && selection.end > start;
  if (!isSpoken(line) || !(isSelected || isSilent)) return sayAs(context, name);
  return writeOver({ start, end: isSelected ? selection.end + ': '.length : span.end }, `${name}: `);
}
