import { NO_ITEMS, withItem } from '@/lib/collections';
import type { Span } from '@/lib/text/edits';
import {
  addCode,
  CUT,
  gateEnding,
  MUTATION_KEYWORDS,
  skipSpace,
  skipSpaceBack,
  withoutCuts,
  type AddonVersion,
  type CodeRole,
  type Line,
  type Markup,
  type Tag,
} from './line';

/** The arrows to the right that keyboards offer, for a character class. The game takes none of them for a jump. */
export const DRAWN_ARROWS = '→⇒⇢⇨⇾➔-➾⟶⟹⮕';
const MAY_HOLD_SYNTAX = new RegExp(`[()[\\]{}>\\\\（）［］｛｝=＝＞》≥【】${DRAWN_ARROWS}]`);
// The compiler reads a tag's name straight through further opening brackets, so `[[done|over]]` is named "done".
const TAG_NAME = /[a-z/!$>[ß-öø-ÿа-я]*/y;
const NAMED_LIKE_CODE = /^(?:do|set|if|\$>)/;
const INLINE_ARROW = / \0*=>/;
const ARROW = /=><?\0* /g;

const TAG_ROLES = new Map<string, CodeRole>([
  ['if', 'condition'],
  ...MUTATION_KEYWORDS.map((name): [string, CodeRole] => [name, 'mutation']),
]);

function mask(text: string, spans: readonly Span[]): string {
  let result = '';
  let copied = 0;
  for (let index = 0; index < spans.length; index++) {
    const { start, end } = spans[index];
    result += text.slice(copied, start) + CUT.repeat(end - start);
    copied = end;
  }
  return result + text.slice(copied);
}

function spansBetween(text: string, open: string, close: string, from: number, limit: number): readonly Span[] {
  let start = text.indexOf(open, from);
  if (start < 0) return NO_ITEMS;
  let spans: readonly Span[] = NO_ITEMS;
  while (start >= 0) {
    let end = text.indexOf(close, start + open.length) + close.length;
    if (end < close.length || end > limit) break;
    // A dictionary's own closing braces may stand hard against a value's.
    while (close === '}}' && text[end] === '}') end++;
    spans = withItem(spans, { start, end });
    start = text.indexOf(open, end);
  }
  return spans;
}

function tagAt(text: string, start: number, end: number): Tag {
  TAG_NAME.lastIndex = start + 1;
  TAG_NAME.test(text);
  const name = text.slice(start + 1, TAG_NAME.lastIndex);
  return { start, end, name: name.includes('[') ? name.replaceAll('[', '') : name };
}

function readTags(text: string, from: number): readonly Tag[] {
  let tags: readonly Tag[] = NO_ITEMS;
  let depth = 0;
  let start = 0;
  let open = text.indexOf('[', from);
  for (let close = text.indexOf(']', from); close >= 0; close = text.indexOf(']', close + 1)) {
    for (; open >= 0 && open < close; open = text.indexOf('[', open + 1)) if (depth++ === 0) start = open;
    if (--depth === 0) tags = withItem(tags, tagAt(text, start, close + 1));
  }
  return tags;
}

function readTagCode(line: Line, tag: Tag, version: AddonVersion): void {
  const { text } = line;
  const isReal = text[tag.start + 1] !== '[' && text[tag.start - 1] !== '\\';
  const role = (isReal && TAG_ROLES.get(tag.name)) || 'stray';
  if (role === 'stray' && line.kind === 'response') return;
  const start = skipSpace(text, tag.start + 1 + tag.name.length, tag.end - 1);
  let end = skipSpaceBack(text, tag.end - 1, start);
  if (version === 4 && end > start && text[end - 1] === '/') end--;
  addCode(line, role, start, end, tag).compiled = line.kind === 'speech';
}

/** A response's condition runs from its first `[if ` to the line's last possible ending. */
function readResponseGate(line: Line, masked: string, version: AddonVersion): Span | null {
  const ending = gateEnding(version);
  const isGated = version === 4 ? masked.includes(ending, line.body) : masked.includes(' [if ', line.body);
  const start = isGated ? masked.indexOf('[if ', line.body) : -1;
  if (start < 0) return null;
  const last = masked.lastIndexOf(ending);
  line.hasUnreadGate = last < start + 4;
  if (line.hasUnreadGate) return null;
  const frame = { start, end: last + ending.length };
  line.gate = addCode(line, 'condition', start + 4, last, frame);
  return frame;
}

function readMarkup(line: Line, version: AddonVersion): Markup {
  let masked = line.text;
  let id: Markup['id'] = null;
  const idSpan: Span | undefined = spansBetween(masked, '[ID:', ']', line.body, line.end)[0];
  if (idSpan && idSpan.end - idSpan.start > '[ID:]'.length) {
    id = { ...idSpan, key: masked.slice(idSpan.start + '[ID:'.length, idSpan.end - 1) };
    const takesSpace = line.kind === 'speech' && id.start > line.body && masked[id.start - 1] === ' ';
    masked = mask(masked, [{ start: id.start - Number(takesSpace), end: id.end }]);
  }
  const gate = line.kind === 'response' ? readResponseGate(line, masked, version) : null;
  if (gate) masked = mask(masked, [gate]);

  const tags = readTags(masked, line.body);
  let hasConditionTag = false;
  for (let index = 0; index < tags.length; index++) {
    const { name } = tags[index];
    if (name === 'if' || name === 'else' || name === '/if') hasConditionTag = true;
    if (name.length > 1 && NAMED_LIKE_CODE.test(name)) readTagCode(line, tags[index], version);
  }
  const labels = spansBetween(masked, '[#', ']', line.body, line.end);
  return { tags, hasConditionTag, labels, id, masked: labels.length > 0 ? mask(masked, labels) : masked };
}

function readValues(line: Line, text: string, from: number, limit: number, compiled = true): void {
  const frames = spansBetween(text, '{{', '}}', from, limit);
  for (let index = 0; index < frames.length; index++) {
    const frame = frames[index];
    addCode(line, 'value', frame.start + 2, frame.end - 2, frame).compiled = compiled;
  }
}

/** Reads the jump whose arrow is at `arrow`. All the rest of the line is its target. */
export function readJump(line: Line, masked: string, arrow: number): void {
  const returns = masked[arrow + 2] === '<';
  const start = skipSpace(masked, arrow + (returns ? 3 : 2), line.end);
  const end = skipSpaceBack(masked, line.end, start);
  const written = masked.slice(start, end);
  line.jump = { start, end, target: masked === line.text ? written : withoutCuts(written), arrow, returns };
  if (written.startsWith('{{')) readValues(line, masked, start, end);
}

function readInlineJump(line: Line, masked: string): void {
  const from = line.gate && line.kind === 'response' ? skipSpace(masked, line.body, line.end) : line.body;
  const spoken = masked.slice(from, line.end);
  if (!INLINE_ARROW.test(spoken)) return;
  ARROW.lastIndex = 0;
  const arrow = ARROW.exec(spoken);
  if (!arrow) return;
  readJump(line, masked, from + arrow.index);
  line.speechEnd = skipSpaceBack(masked, from + arrow.index, line.body);
}

/** Godot keeps a special space before the colon, which makes another speaker of the name. */
const speakerIn = (written: string): string =>
  written[written.length - 1] > ' ' ? written.trimStart() : written.trim();

function readSpeaker(line: Line, masked: string): number {
  for (let colon = masked.indexOf(':', line.body); colon >= 0; colon = masked.indexOf(':', colon + 1)) {
    let space = colon + 1;
    while (masked[space] === CUT) space++;
    if (space >= line.speechEnd) break;
    if (masked[space] !== ' ' || masked[colon - 1] === '\\') continue;
    const written = masked.slice(line.body, colon);
    line.speaker = speakerIn(masked === line.text ? written : withoutCuts(written));
    line.speechStart = space + 1;
    return colon;
  }
  return line.body;
}

/** Reads what follows the keyword of a speech or response line. */
export function readSpeech(line: Line, version: AddonVersion): void {
  const { text, body } = line;
  line.speechStart = body;
  if (!MAY_HOLD_SYNTAX.test(text)) {
    line.isPlain = true;
    const colon = text.indexOf(': ', body);
    if (colon < 0 || colon + 1 >= line.end) return;
    line.speaker = speakerIn(text.slice(body, colon));
    line.speechStart = colon + 2;
    return;
  }

  if (text.includes('[', body)) line.markup = readMarkup(line, version);
  const masked = line.markup?.masked ?? text;
  if (masked.includes('=>', body)) readInlineJump(line, masked);
  const speakerEnd = readSpeaker(line, masked);
  if (!text.includes('{{', body)) return;
  readValues(line, masked, body, speakerEnd);
  readValues(line, masked, line.speechStart, line.speechEnd);
  for (const label of line.markup?.labels ?? NO_ITEMS)
    readValues(line, text.slice(0, label.end), label.start, label.end, false);
}
