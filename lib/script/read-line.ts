import { NO_ITEMS } from '@/lib/collections';
import { identifierEnd } from './identifiers';
import { readExpression, type Expression } from './expression';
import {
  addCode,
  gateEnding,
  MAX_LINE_LENGTH,
  mayNotAssign,
  skipSpace,
  type AddonVersion,
  type Line,
  type LineKind,
} from './line';
import { readJump, readSpeech } from './speech';

const INDENT_UNITS = ['\\t', '    ', '  '];
const RANDOM_WEIGHT = /%[\d.]*/y;
const KEYWORD = /(?:import|using|~|if|while|match|when|do!?|set|\$>>?|=><?|-|\|) |#|elif|else/y;
const CONDITION_KEYWORD = /(?:if|while|match|when) /g;
const IMPORT = /^import "([^"]+)" as /;

const KINDS: Record<string, LineKind> = {
  'import ': 'import',
  'using ': 'using',
  '#': 'comment',
  '~ ': 'cue',
  'if ': 'if',
  elif: 'elif',
  else: 'else',
  'while ': 'while',
  'match ': 'match',
  'when ': 'when',
  'do ': 'mutation',
  'do! ': 'mutation',
  'set ': 'mutation',
  '$> ': 'mutation',
  '$>> ': 'mutation',
  '=> ': 'jump',
  '=>< ': 'jump',
  '- ': 'response',
  '| ': 'speech',
};

/** Each line picks its own unit, so two, three, four and six spaces are all one level. */
function readOtherIndent(line: Line): void {
  const unit = INDENT_UNITS.find((candidate) => line.text.startsWith(candidate));
  while (unit && line.text.startsWith(unit, line.start)) {
    line.depth++;
    line.start += unit.length;
  }
}

/** Moves `head` past `% `, `%2 ` or `% [if x /] `. */
function readRandomPrefix(line: Line, version: AddonVersion): void {
  const { text, end } = line;
  RANDOM_WEIGHT.lastIndex = line.start;
  RANDOM_WEIGHT.test(text);
  let prefixEnd = RANDOM_WEIGHT.lastIndex;
  if (prefixEnd < end && text[prefixEnd] !== ' ') return;
  if (text.startsWith(' [if ', prefixEnd)) {
    const ending = gateEnding(version);
    const start = prefixEnd + ' [if '.length;
    const close = `${text.slice(0, end)} `.indexOf(`${ending} `, start + 1);
    if (close >= 0) {
      // Version 3 ends the prefix at the first bracket but the condition at the last.
      const last = version === 3 ? text.lastIndexOf(ending) : close;
      line.gate = addCode(line, 'condition', start, last, { start: prefixEnd + 1, end: last + ending.length });
      line.gate.compiled = false;
      prefixEnd = close + ending.length;
    }
  }
  line.head = skipSpace(text, prefixEnd, end);
}

function readImport(line: Line): void {
  const match = line.start === 0 ? IMPORT.exec(line.text) : null;
  if (!match) return;
  const alias = line.text.slice(match[0].length, identifierEnd(line.text, match[0].length));
  if ([...alias].length < 2) return;
  line.importPath = match[1];
  line.name = alias;
}

/** `elif` and `else` need no space, and have a condition only if "if " appears somewhere in the line. */
function readLaterBranch(line: Line): void {
  const text = line.text.slice(0, line.end);
  if (!text.includes('if ', line.head)) return;
  CONDITION_KEYWORD.lastIndex = line.head;
  CONDITION_KEYWORD.test(text);
  addCode(line, 'condition', CONDITION_KEYWORD.lastIndex, line.end, null);
  if (/^else ?if $/.test(text.slice(line.head, CONDITION_KEYWORD.lastIndex))) {
    line.kind = 'elif';
    line.body = CONDITION_KEYWORD.lastIndex;
  }
}

function readBody(line: Line, version: AddonVersion): void {
  switch (line.kind) {
    case 'speech':
    case 'response':
      return readSpeech(line, version);
    case 'jump':
      return readJump(line, line.text, line.head);
    case 'cue':
    case 'using':
      line.name = line.text.slice(skipSpace(line.text, line.body, line.end), line.end);
      return;
    case 'mutation':
      return void addCode(line, 'mutation', line.body, line.end, null);
    case 'if':
    case 'while':
      return void addCode(line, 'condition', line.body, line.end, null);
    case 'match':
    case 'when':
      return void addCode(line, 'subject', line.body, line.end, null);
    case 'elif':
    case 'else':
      return readLaterBranch(line);
    case 'import':
      return readImport(line);
  }
}

function readParts(text: string, version: AddonVersion): Line {
  let end = text.length;
  while (end > 0 && text[end - 1] <= ' ') end--;
  let depth = 0;
  while (text[depth] === '\t') depth++;
  const line: Line = {
    text,
    kind: 'speech',
    depth,
    start: depth,
    end,
    head: depth,
    body: depth,
    name: '',
    importPath: '',
    speaker: '',
    speechStart: end,
    speechEnd: end,
    isPlain: false,
    isRandom: false,
    isSimultaneous: false,
    gate: null,
    hasUnreadGate: false,
    jump: null,
    markup: null,
    code: NO_ITEMS,
  };
  let first = text[depth];
  if (first <= ' ' || first === '\\') {
    if (depth === 0) readOtherIndent(line);
    line.start = line.head = skipSpace(text, line.start, text.length);
    first = text[line.start];
  }
  if (line.start >= end) {
    line.kind = 'blank';
    line.end = line.body = line.speechStart = line.speechEnd = line.start;
    return line;
  }

  // No keyword starts with a capital or with a letter outside ASCII, and most lines do.
  if (first > '~' || (first >= 'A' && first <= 'Z')) {
    line.body = line.head;
    readSpeech(line, version);
    return line;
  }
  if (first === '%') readRandomPrefix(line, version);
  const { head } = line;
  line.body = head;
  KEYWORD.lastIndex = head;
  if (KEYWORD.test(text) && KEYWORD.lastIndex <= end) {
    line.body = KEYWORD.lastIndex;
    const keyword = text.slice(head, line.body);
    line.kind = KINDS[keyword];
    line.isSimultaneous = keyword === '| ';
  } else if (head === end) {
    line.kind = 'random';
  }
  if (head > line.start) line.isRandom = line.kind === 'speech' || line.kind === 'jump' || line.kind === 'random';
  readBody(line, version);
  return line;
}

/** The rest of the line stays text. */
function readOverlong(text: string, version: AddonVersion): Line {
  const line = readParts(text.slice(0, MAX_LINE_LENGTH), version);
  const markup = line.markup && { ...line.markup, masked: line.markup.masked + text.slice(MAX_LINE_LENGTH) };
  return { ...line, text, markup, end: text.length, speechEnd: line.jump ? line.speechEnd : text.length };
}

/** Scripts repeat their expressions, so the lines that are read together share them, by source. */
export interface SharedExpressions {
  conditions: Map<string, Expression>;
  others: Map<string, Expression>;
}

/** Reads any text, however half-typed, as the addon would. */
export function readLine(text: string, version: AddonVersion, shared?: SharedExpressions): Line {
  const line = text.length > MAX_LINE_LENGTH ? readOverlong(text, version) : readParts(text, version);
  for (let index = 0; index < line.code.length; index++) {
    const code = line.code[index];
    const source = text.slice(code.start, code.end);
    const isCondition = mayNotAssign(code);
    const known = isCondition ? shared?.conditions : shared?.others;
    code.expression = known?.get(source) ?? readExpression(source, isCondition);
    known?.set(source, code.expression);
  }
  return line;
}
