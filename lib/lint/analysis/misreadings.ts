import { contentOf, isCueName, isIdentifier, readLine, type AddonVersion, type Line } from '@/lib/script';
import { applyEdits, insertion, replacement, type Span, type TextEdit } from '@/lib/text/edits';
import { quote } from '../rules/legacy';
import { keywordSlips } from './keyword-slips';

/** What else must hold before a guess is reported. */
export type Evidence =
  | 'none'
  | 'body'
  | 'no-body'
  | 'after-branch'
  | 'in-match'
  | 'in-group'
  | 'in-menu'
  | 'after-menu'
  | 'rare-dash'
  | 'cue-exists'
  | 'cue-wanted'
  | 'speaker-exists'
  | 'name-exists';

/** A guess that the game reads a line as one thing where the writer meant another. */
export interface Misreading {
  span: Span;
  message: string;
  title: string;
  edit: TextEdit;
  evidence: Evidence;
  /** The name that the evidence is about. */
  name?: string;
  /** Set when the line was meant as a cue. */
  cue?: string;
  /** The line as meant, when that changes the tree. */
  meant?: string;
  /** Set when the writer meant words and the game reads code. */
  isProse?: boolean;
  /** Set when the line is surely an expression with a slip in its keyword. */
  isCode?: boolean;
}

const NONE: readonly Misreading[] = [];
const UNFINISHED = /^(?:=><?|~|-|do!?|set|\$>>?|if|while|match|when)$/;
const BEGUN = /^(?:=|\$|d|se?)$/;
const GLUED_MARKER = /^(?:%[\d.]*(?=[^\s\d.%])|\|(?=[^\s|]))/;
const CUE = /^[~～〜∼˜]\s*([^\s~]+)$/;
const LEADING_ARROW = /^(=>|＝＞|->|–>|—>|==>|= >|→|⇒|=(?=<)|[=>](?=<? ))(<?)\s*(\S+)$/;
const TRAILING_ARROW = /(?: (?:=>|->|= >|→|[=>](?=<? ))|=>)(<?) ?([^\s=<>]{1,64})$/;
const DASH = /^([-–—−‐])\s*(?=[^\s\->])/;
const SPEAKER_WITHOUT_SPACE = /^([^:：[{]{1,40})(?::[\u00a0\u3000]?|：)(?=[^\s/])/;
const CODE_MARK = /[_=()[\]{}<>"]/;
const PLAIN_SENTENCE = /^[^-–—−‐~～〜∼˜=＝>→⇒$%:：]*[.?!…。]$/;
/** Three words, the first with a capital, start no kind of code unless the second is an operator. */
const SENTENCE_START = /^\t*[A-Z][a-z]*,? (?!(?:and|or|in|not|if) )[A-Za-z]+ (?!(?:and|or|in) )[A-Za-z][^=>→:：]*$/;
const ODD_SPEAKER = /^[-–—−‐%|\u00a0\u3000]|[=(]/;
const ODD_INDENT = /^[\u00a0\u3000]+/;

const spokenAloud = (line: Line): string => `The game will speak ${quote(contentOf(line))} aloud.`;

export const escapeEdit = (line: Line): TextEdit => insertion(line.head, '\\');
export const KEEP_AS_TEXT = 'Keep as text';

function guess(line: Line, advice: string, title: string, edit: TextEdit, rest: Partial<Misreading> = {}): Misreading {
  return { span: line, message: `${spokenAloud(line)} ${advice}`, title, edit, evidence: 'none', ...rest };
}

/** Where a dropped marker would have stood: its space is left behind. */
function strayLeadingSpace(line: Line): number | null {
  const at = line.start - 1;
  return line.head === line.start && line.text[at] === ' ' && line.text[at - 1] !== ' ' ? at : null;
}

/** A keyword needs something after it to take its place in the tree. */
const completed = (text: string): string => (text.endsWith(' ') ? `${text}x` : text);

function unfinished(line: Line, content: string): Misreading {
  const meant = completed(`${line.text.slice(0, line.end)} `);
  // No escape exists for "$>", or for part of a keyword.
  const [title, edit] =
    content[0] === '$' || BEGUN.test(content)
      ? ['Comment it out', insertion(line.head, '# ')]
      : [KEEP_AS_TEXT, escapeEdit(line)];
  return guess(line, 'This line looks unfinished.', title, edit, { meant });
}

function cueGuess(line: Line, content: string): Misreading | null {
  const name = CUE.exec(content)?.[1];
  if (name && isCueName(name)) {
    const edit = replacement({ start: line.head, end: line.end - name.length }, '~ ');
    return guess(line, 'A cue starts with "~" and a space.', 'Make it a cue', edit, { cue: name });
  }
  if (!isIdentifier(content)) return null;
  const space = strayLeadingSpace(line);
  const edit = space === null ? insertion(line.head, '~ ') : insertion(space, '~');
  const evidence = space !== null && /^[a-z]|_/.test(content) ? 'none' : 'cue-wanted';
  return guess(line, 'A cue starts with "~".', 'Make it a cue', edit, { evidence, name: content, cue: content });
}

function leadingArrowGuess(line: Line, content: string): Misreading | null {
  const match = LEADING_ARROW.exec(content);
  if (!match) return null;
  const [, arrow, returns, name] = match;
  const isSure = arrow === '=>' || (arrow.length > 1 && (name === 'END!' || isCueName(name)));
  const edit = replacement({ start: line.head, end: line.end - name.length }, `=>${returns} `);
  const rest: Partial<Misreading> = { evidence: isSure ? 'none' : 'cue-exists', name };
  return arrow === '=>'
    ? guess(line, 'A jump needs a space after the arrow.', 'Add the space', edit, rest)
    : guess(line, 'A jump is written "=>".', `Change to "=>${returns}"`, edit, rest);
}

function trailingArrowGuess(line: Line): Misreading | null {
  const from = Math.max(0, line.body - 1, line.end - 80);
  const tail = line.text.slice(from, line.end);
  const lastWord = / =><?$/.exec(tail);
  if (lastWord) {
    const span = { start: from + lastWord.index + 1, end: line.end };
    const message = 'This jump has no cue after it, so the game will show the arrow as text.';
    return { span, message, title: 'Jump to END', edit: insertion(line.end, ' END'), evidence: 'none' };
  }
  const match = TRAILING_ARROW.exec(tail);
  if (!match || from + match.index < line.body) return null;
  const [whole, returns, name] = match;
  const span = { start: from + match.index, end: line.end };
  return {
    span,
    message: `The game will show ${quote(whole.trim())} as text. A jump is "=>" with a space on each side.`,
    title: 'Make it a jump',
    edit: replacement(span, ` =>${returns} ${name}`),
    evidence: whole.startsWith(' =>') && isCueName(name) ? 'none' : 'cue-exists',
    name,
  };
}

function* responseGuesses(line: Line, content: string): Generator<Misreading> {
  const dash = DASH.exec(content);
  const space = strayLeadingSpace(line);
  const asResponse = (advice: string, title: string, edit: TextEdit, evidence: Evidence): Misreading =>
    guess(line, advice, title, edit, { evidence, meant: applyEdits(line.text, [edit]) });
  if (dash && !content.endsWith(dash[1])) {
    const edit = replacement({ start: line.head, end: line.head + dash[0].length }, '- ');
    const advice = 'A response starts with "-" and a space.';
    const title = dash[0] === '-' ? 'Add the space' : 'Change to "- "';
    yield asResponse(advice, title, edit, line.jump ? 'none' : 'in-menu');
    if (/^-[^\d\s[a-z.]/.test(content)) yield guess(line, advice, title, edit, { evidence: 'rare-dash' });
  } else if (space !== null && line.speaker === '') {
    const evidence = line.jump ? 'none' : 'after-menu';
    yield asResponse('A response starts with "-".', 'Make it a response', insertion(space, '-'), evidence);
  }
}

/** A `%` or `|` with no space after it. */
function gluedMarkerGuess(line: Line, content: string): Misreading | null {
  const marker = line.isRandom ? undefined : GLUED_MARKER.exec(content)?.[0];
  if (!marker) return null;
  const rest = content.slice(marker.length);
  const isSure = /^(?:=>|\[if )/.test(rest) || (line.speaker !== '' && /^[\p{Lu}\p{Lo}{]/u.test(rest));
  if (!isSure && marker === '|') return null;
  const edit = insertion(line.head + marker.length, ' ');
  return guess(line, `${quote(marker)} needs a space after it.`, 'Add the space', edit, {
    evidence: isSure ? 'none' : 'in-group',
    meant: applyEdits(line.text, [edit]),
  });
}

function speakerGuess(line: Line, content: string): Misreading | null {
  const match = SPEAKER_WITHOUT_SPACE.exec(content);
  if (!match) return null;
  const name = match[1];
  const span = { start: line.head + name.length, end: line.head + match[0].length };
  return {
    span: { start: line.head, end: span.end },
    message: `The game will read this as narration. A speaker such as ${quote(name)} needs ":" and a space.`,
    title: 'Add the space',
    edit: replacement(span, ': '),
    evidence: 'speaker-exists',
    name,
  };
}

/** Phone keyboards for other scripts type spaces that Godot does not trim. */
function oddIndentGuess(line: Line, content: string, version: AddonVersion): Misreading | null {
  const spaces = ODD_INDENT.exec(content)?.[0];
  if (!spaces || ['speech', 'blank'].includes(readLine(content.slice(spaces.length), version).kind)) return null;
  const edit = replacement({ start: line.head, end: line.head + spaces.length }, '');
  const rest = { meant: applyEdits(line.text, [edit]) };
  return guess(line, 'It starts with a special space.', 'Remove the space', edit, rest);
}

function speechGuesses(line: Line, version: AddonVersion): readonly Misreading[] {
  const content = contentOf(line);
  if (content[0] === '\\' || line.isSimultaneous) return NONE;
  if (UNFINISHED.test(content) || BEGUN.test(content)) return [unfinished(line, content)];
  const keywords = keywordSlips(content).map(({ advice, title, edit, evidence, name, opensBlock }) => {
    const inLine = { ...edit, start: edit.start + line.head, end: edit.end + line.head };
    const meant = opensBlock ? completed(applyEdits(line.text.slice(0, line.end), [inLine])) : undefined;
    return guess(line, advice, title, inLine, { evidence, name, meant, isCode: evidence === 'none' });
  });
  return [
    oddIndentGuess(line, content, version),
    gluedMarkerGuess(line, content),
    leadingArrowGuess(line, content),
    ...keywords,
    ...responseGuesses(line, content),
    cueGuess(line, content),
    line.speaker === '' ? speakerGuess(line, content) : null,
    line.jump ? null : trailingArrowGuess(line),
  ].filter((each) => each !== null);
}

/** A sentence that starts like a keyword: `do you hear that`, `elsewhere, a bell rings`. */
function proseGuess(line: Line): Misreading | null {
  const content = contentOf(line);
  const keyword = line.text.slice(line.head, line.body).trim();
  const isLongerWord = line.kind === 'else' && /^else[a-z]/.test(content);
  const isBroken = line.code.length > 0 ? line.code[0].expression.fault : /^elif[a-z]/.test(content);
  if (!(isLongerWord || isBroken) || CODE_MARK.test(content) || keyword[0] === '$') return null;
  if (!/^\p{L}/u.test(line.text.slice(line.body, line.body + 2).trimStart())) return null;
  return {
    span: line,
    message: `The game reads this as code, because it starts with ${quote(keyword)}.`,
    title: KEEP_AS_TEXT,
    edit: escapeEdit(line),
    evidence: isLongerWord ? 'none' : 'no-body',
    meant: applyEdits(line.text, [escapeEdit(line)]),
    isProse: true,
  };
}

/** The ways in which a line may have been meant otherwise than the game reads it, likeliest first. */
export function guessMisreadings(line: Line, version: AddonVersion): readonly Misreading[] {
  if (line.kind === 'jump') return NONE;
  if (line.kind === 'speech') {
    const isOrdinary =
      line.speaker === ''
        ? line.start === line.depth && (PLAIN_SENTENCE.test(line.text) || SENTENCE_START.test(line.text))
        : !ODD_SPEAKER.test(line.speaker);
    if (!isOrdinary) return speechGuesses(line, version);
  } else if (line.kind !== 'response') {
    const mayBeProse =
      line.code.length > 0 ? line.code[0].expression.fault : line.kind === 'else' || line.kind === 'elif';
    const prose = mayBeProse && !line.gate && proseGuess(line);
    return prose ? [prose] : NONE;
  }
  const mayHoldArrow =
    !line.jump &&
    (line.kind === 'response'
      ? /[=>→]/.test(line.text)
      : !line.isPlain && (line.text.includes('>') || line.text.includes('→')));
  const arrow = mayHoldArrow && trailingArrowGuess(line);
  return arrow ? [arrow] : NONE;
}
