import { NO_ITEMS, oncePer, remember, withItem } from '@/lib/collections';
import type { Section } from '@/lib/project';
import { isCueName, isSpoken, type Code, type Line, type NumberedLine, type TreeNode } from '@/lib/script';
import { guessFrames, guessLine, mayStartOtherwise, type Guess } from '@/lib/slips';
import { hasSpaceIndent, hasSpecialIndent, mendSpecialIndents } from './repair/indents';
import { looseBrackets, type LooseBracket } from './repair/prose-brackets';
import { recoverStructure, type Misread, type TreeSlip } from './repair/structure';
import { hasTreeFault } from './repair/tree-faults';
import { weighByNeighbours, type Suspect } from './slips/neighbours';

export interface CodeUse {
  node: TreeNode;
  code: Code;
}

/** All that the checks need of one section. The short lists spare each check a walk over every line. */
export interface SectionAnalysis extends Section {
  /** Cues whose name the compiler refuses. */
  badCues: readonly TreeNode[];
  soundCode: readonly CodeUse[];
  faultyCode: readonly CodeUse[];
  /** Lines with a `%` prefix or a `|`, odd `else` and `elif` lines, an `if` after a response, very short speech, and lines with a long speaker. */
  unusual: readonly TreeNode[];
  /** Spoken lines with no speaker, or with one that could hold a slipped colon. */
  unvoiced: readonly TreeNode[];
  spaceIndented: readonly NumberedLine[];
  loose: readonly [TreeNode, readonly LooseBracket[]][];
  /** Lines that may be slips. The whole file settles them. */
  suspects: readonly Suspect[];
  /** The lines that the section alone shows to be meant otherwise, by line index. */
  misread: Map<number, Misread>;
  slips: readonly TreeSlip[];
  /** The tree with its slips mended. */
  meant: readonly TreeNode[];
}

const LONG_SPEAKER = 15;
const NO_BREAK_SPACE = '\u00a0';

const isUnusual = ({ line, previous }: TreeNode): boolean =>
  line.head > line.start ||
  line.isSimultaneous ||
  line.hasUnreadGate ||
  line.speaker.length >= LONG_SPEAKER ||
  (line.kind === 'elif' && line.code.length === 0) ||
  (line.kind === 'else' && line.body < line.end) ||
  (line.end - line.start <= 'end while'.length && line.kind === 'speech') ||
  (line.kind === 'if' && previous?.line.kind === 'response');

const isUnvoiced = (line: Line): boolean =>
  line.speaker === '' ? isSpoken(line) : line.speaker.includes(' ') || ':;'.includes(line.text[line.speechStart - 3]);

/** Files a line under the lists that it belongs to, and gives what it may have been meant as. */
function listLine(section: SectionAnalysis, node: TreeNode, hasBody: boolean, special: TreeNode[]): readonly Guess[] {
  const { line } = node;
  const isSpecial =
    line.kind === 'speech' && line.text[line.start] >= NO_BREAK_SPACE && hasSpecialIndent(node, special.at(-1));
  if (isSpecial) special.push(node);
  if (isSpecial || (line.start > line.depth && hasSpaceIndent(line)))
    section.spaceIndented = withItem(section.spaceIndented, node);
  if (line.kind === 'cue' && !isCueName(line.name)) section.badCues = withItem(section.badCues, node);
  if (isUnusual(node)) section.unusual = withItem(section.unusual, node);
  if (isUnvoiced(line)) section.unvoiced = withItem(section.unvoiced, node);
  const guesses = isSpecial ? NO_ITEMS : guessLine(line, section.version, hasBody);
  return line.isPlain ? guesses : listSyntax(section, node, guesses);
}

/** Lists a line's code and loose brackets, and adds to `guesses` what its tags may have been meant as. */
function listSyntax(section: SectionAnalysis, node: TreeNode, guesses: readonly Guess[]): readonly Guess[] {
  const { line } = node;
  for (let index = 0; index < line.code.length; index++) {
    const code = line.code[index];
    if (code.expression.fault !== null) section.faultyCode = withItem(section.faultyCode, { node, code });
    else if (code.role !== 'stray') section.soundCode = withItem(section.soundCode, { node, code });
  }
  if (!isSpoken(line)) return guesses;
  const loose = looseBrackets(line);
  if (loose.length > 0) {
    section.loose = withItem(section.loose, [node, loose]);
    return guesses;
  }
  const frames = guessFrames(line, section.version);
  return frames.length > 0 ? guesses.concat(frames) : guesses;
}

/** The speakers whose name alone is no slip, each with whether its lines are unvoiced. */
const ordinarySpeakers = new Map<string, boolean>();

function noteSpeaker(line: Line): void {
  const { speaker, text, body } = line;
  if (speaker.length >= LONG_SPEAKER || !text.startsWith(`${speaker}: `, body)) return;
  remember(ordinarySpeakers, speaker, isUnvoiced(line));
}

/** A line that is not spoken, and in which only its code is left to check. */
const isRoutine = (node: TreeNode, { start, depth, code }: Line): boolean =>
  start === depth &&
  (code.length === 0 || (code.length === 1 && code[0].expression.fault === null)) &&
  !isUnusual(node) &&
  !mayStartOtherwise(node.line);

/** Most lines are routine, or speech by a few speakers, and skip the closer look. */
function listNode(section: SectionAnalysis, position: number, special: TreeNode[]): void {
  const { nodes } = section;
  const node = nodes[position];
  const { line } = node;
  const { kind, speaker, body } = line;
  const isBare = speaker !== '' && body === line.depth;
  const ordinary = isBare && line.speechStart === body + speaker.length + 2 ? ordinarySpeakers.get(speaker) : undefined;
  if (ordinary !== undefined) {
    if (ordinary) section.unvoiced = withItem(section.unvoiced, node);
    if (line.isPlain) return;
  } else if (kind !== 'speech' && kind !== 'response' && isRoutine(node, line)) {
    if (line.code.length > 0) section.soundCode = withItem(section.soundCode, { node, code: line.code[0] });
    return;
  }
  const hasBody = position + 1 < nodes.length && nodes[position + 1].depth > node.depth;
  const guesses =
    ordinary === undefined
      ? listLine(section, node, hasBody, special)
      : listSyntax(section, node, guessLine(line, section.version, hasBody));
  if (guesses.length > 0) weighByNeighbours(section, position, guesses);
  else if (isBare && line.isPlain && !mayStartOtherwise(line)) noteSpeaker(line);
}

function analyseSection(read: Section): SectionAnalysis {
  const { text, version, lines, nodes, directives, cues, jumps, marked, tagged, ids } = read;
  const section: SectionAnalysis = {
    text,
    version,
    lines,
    nodes,
    directives,
    cues,
    jumps,
    marked,
    tagged,
    ids,
    badCues: NO_ITEMS,
    soundCode: NO_ITEMS,
    faultyCode: NO_ITEMS,
    unusual: NO_ITEMS,
    unvoiced: NO_ITEMS,
    spaceIndented: directives.length > 0 ? directives.filter((where) => hasSpaceIndent(where.line)) : NO_ITEMS,
    loose: NO_ITEMS,
    suspects: NO_ITEMS,
    misread: new Map(),
    slips: NO_ITEMS,
    meant: nodes,
  };
  const special: TreeNode[] = [];
  for (let position = 0; position < nodes.length; position++) listNode(section, position, special);
  if (special.length > 0) mendSpecialIndents(section, special);
  if (section.misread.size > 0 || hasTreeFault(nodes))
    Object.assign(section, recoverStructure(nodes, section.misread, version));
  return section;
}

export const analysisOf = oncePer(analyseSection);
