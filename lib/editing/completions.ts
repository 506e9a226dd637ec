import type { DeclaredGlobal, DeclaredMember } from '@/lib/lint';
import { END_TARGETS, identifierEnd, isDot, readLine, type AddonVersion, type Code, type Line } from '@/lib/script';
import type { Span } from '@/lib/text/edits';
import { lineAround, writeOver, type Change, type Selection } from './change';
import type { Outline } from './outline';

export interface Completion {
  label: string;
  detail: string;
  change: Change;
}

export interface Vocabulary {
  outline: Outline;
  globals: readonly DeclaredGlobal[];
  version: AddonVersion;
}

/** Stands for the letter about to be typed, so that the reader sees a whole line. */
const PROBE = 'x';
/** What a half-typed line may still lack. */
const ENDINGS = ['', '}}', ' /]', ']', '] /]', ']]'];
const MAX_LINE_LENGTH = 2000;

const startsWith = (name: string, typed: string): boolean => name.toLowerCase().startsWith(typed.toLowerCase());

function cueCompletions(typed: string, range: Span, { outline }: Vocabulary): Completion[] {
  const names = [...outline.cues, ...END_TARGETS];
  const matching = names.filter(
    (name) => startsWith(name, typed) || startsWith(name.slice(name.indexOf('/') + 1), typed),
  );
  if (matching.length === 1 && matching[0] === typed) return [];
  return matching.map((name) => ({ label: name, detail: '', change: writeOver(range, name) }));
}

function memberCompletion(
  owner: string,
  member: DeclaredMember,
  qualifier: string,
  range: Span,
  isCalled: boolean,
): Completion {
  const name = qualifier + member.name;
  const detail = `${owner} · ${member.kind === 'property' ? member.type || 'property' : member.kind}`;
  const hasParams = (member.params?.length ?? 0) > 0;
  const callee = member.kind === 'signal' ? `${name}.emit` : name;
  const call = hasParams ? writeOver(range, `${callee}(`, ')') : writeOver(range, `${callee}()`);
  return { label: member.name, detail, change: member.kind === 'property' || isCalled ? writeOver(range, name) : call };
}

function nameCompletions(
  code: Code,
  column: number,
  lineStart: number,
  text: string,
  { globals, outline }: Vocabulary,
): Completion[] {
  const { tokens } = code.expression;
  const at = tokens.findIndex((token) => code.start + token.start <= column && code.start + token.end > column);
  const isInString = tokens.slice(0, at).some((token) => token.type === 'unknown' && /["'“]/.test(token.text));
  if (at < 0 || tokens[at].type !== 'name' || isInString) return [];
  const start = lineStart + code.start + tokens[at].start;
  const typed = text.slice(start, lineStart + column);
  const range = { start, end: Math.max(lineStart + column, identifierEnd(text, start)) };
  const before = tokens[at - 1]?.type;
  const isAfterValue = ['name', 'number', 'string', ')', ']', '}'].includes(before);
  if (isAfterValue || (typed === '' && /^\s*['"]/.test(text.slice(range.end, range.end + 2)))) return [];

  const isAfterDot = isDot(tokens[at - 1]);
  const owner = isAfterDot && tokens[at - 3]?.type !== 'dot' ? tokens[at - 2]?.text : undefined;
  const isCalled = /[(.]/.test(text[range.end] ?? '');
  const members = globals
    .filter(({ autoloadName }) => !isAfterDot || autoloadName === owner)
    .flatMap(({ autoloadName, members: declared }) => {
      const qualifier = isAfterDot || outline.usings.includes(autoloadName) ? '' : `${autoloadName}.`;
      const matching = declared.filter((member) => startsWith(member.name, typed));
      return matching.map((member) => memberCompletion(autoloadName, member, qualifier, range, isCalled));
    });
  const owners = globals
    .filter(({ autoloadName }) => !isAfterDot && startsWith(autoloadName, typed))
    .map(({ autoloadName }) => ({
      label: autoloadName,
      detail: 'global',
      change: writeOver(range, text[range.end] === '.' ? autoloadName : `${autoloadName}.`),
    }));
  return [...members, ...owners].filter(({ change }) => change.edit.text !== text.slice(range.start, range.end));
}

const codeAt = (line: Line, column: number): Code | undefined =>
  line.code.find((code) => code.role !== 'stray' && code.start <= column && column < code.end);

/** What could be written at the cursor, by the reader's own idea of where expressions and jump targets stand. */
export function completionsAt(text: string, selection: Selection, vocabulary: Vocabulary): Completion[] {
  const span = lineAround(text, selection.end);
  const column = selection.end - span.start;
  if (selection.start !== selection.end || column > MAX_LINE_LENGTH) return [];
  const lineSoFar = text.slice(span.start, selection.end) + PROBE;
  // An ending only matters to an open bracket, and this runs at every key.
  const endings = /[[{]/.test(lineSoFar) ? ENDINGS : [''];
  const readings = endings.map((ending) => readLine(lineSoFar + ending, vocabulary.version));
  const code = readings.map((line) => codeAt(line, column)).find((found) => found !== undefined);
  if (code) return nameCompletions(code, column, span.start, text, vocabulary);

  const { jump } = readings[0];
  if (!jump) return [];
  const start = span.start + jump.start;
  const end = selection.end + /^[^\s[]*/.exec(text.slice(selection.end, span.end))![0].length;
  return cueCompletions(text.slice(start, selection.end), { start, end }, vocabulary);
}
