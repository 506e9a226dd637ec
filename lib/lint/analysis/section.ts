import { oncePer } from '@/lib/collections';
import type { Section } from '@/lib/project';
import { isCueName, isSpoken, type Code, type Line, type Spot, type TreeNode } from '@/lib/script';
import { guessFrames, guessLine, mayStartOtherwise, type Guess } from '@/lib/slips';
import { hasSpaceIndent, hasSpecialIndent, mendSpecialIndents } from './repair/indents';
import { looseBrackets, type LooseBracket } from './repair/prose-brackets';
import { recoverStructure, type Misread, type TreeSlip } from './repair/structure';
import { treeFaultOf } from './repair/tree-faults';
import { weighByNeighbours, type Suspect } from './slips/neighbours';

export interface CodeUse {
  node: TreeNode;
  code: Code;
}

/** All that the checks need of one section. The short lists spare each check a walk over every line. */
export interface SectionAnalysis extends Section {
  /** Cues whose name the compiler refuses. */
  badCues: TreeNode[];
  soundCode: CodeUse[];
  faultyCode: CodeUse[];
  /** Lines with a `%` prefix or a `|`, `else` and `elif` lines, an `if` after a response, very short speech, and lines with a long speaker. */
  unusual: TreeNode[];
  /** Spoken lines with no speaker, or with one that could hold a slipped colon. */
  unvoiced: TreeNode[];
  spaceIndented: Spot[];
  loose: Map<TreeNode, readonly LooseBracket[]>;
  /** Lines that may be slips. The whole file settles them. */
  suspects: Suspect[];
  /** The lines that the section alone shows to be meant otherwise, by line index. */
  misread: Map<number, Misread>;
  slips: readonly TreeSlip[];
  /** The tree with its slips mended. */
  meant: readonly TreeNode[];
}

const NONE: readonly never[] = [];
const MAX_REMEMBERED = 500;
const LONG_SPEAKER = 15;
const NO_BREAK_SPACE = '\u00a0';

const isUnusual = ({ line, previous }: TreeNode): boolean =>
  line.head > line.start ||
  line.isSimultaneous ||
  line.hasUnreadGate ||
  line.speaker.length >= LONG_SPEAKER ||
  line.kind === 'elif' ||
  (line.kind === 'else' && line.body < line.end) ||
  (line.end - line.start <= 'end while'.length && line.kind === 'speech') ||
  (line.kind === 'if' && previous?.line.kind === 'response');

const isUnvoiced = (line: Line): boolean =>
  line.speaker === '' ? isSpoken(line) : line.speaker.includes(' ') || ':;'.includes(line.text[line.speechStart - 3]);

/** Files a line under the lists that it belongs to, and gives what it may have been meant as. */
function listLine(section: SectionAnalysis, node: TreeNode, hasBody: boolean, special: TreeNode[]): readonly Guess[] {
  const { line } = node;
  const isSpecial = line.text[line.start] >= NO_BREAK_SPACE && hasSpecialIndent(node, special.at(-1));
  if (isSpecial) special.push(node);
  if (isSpecial || (line.start > line.depth && hasSpaceIndent(line))) section.spaceIndented.push(node);
  if (line.kind === 'cue' && !isCueName(line.name)) section.badCues.push(node);
  if (isUnusual(node)) section.unusual.push(node);
  if (isUnvoiced(line)) section.unvoiced.push(node);
  const guesses = isSpecial ? NONE : guessLine(line, section.version, hasBody);
  return line.isPlain ? guesses : listSyntax(section, node, guesses);
}

/** Lists a line's code and loose brackets, and adds to `guesses` what its tags may have been meant as. */
function listSyntax(section: SectionAnalysis, node: TreeNode, guesses: readonly Guess[]): readonly Guess[] {
  const { line } = node;
  for (let index = 0; index < line.code.length; index++) {
    const code = line.code[index];
    if (code.expression.fault !== null) section.faultyCode.push({ node, code });
    else if (code.role !== 'stray') section.soundCode.push({ node, code });
  }
  if (!isSpoken(line)) return guesses;
  const loose = looseBrackets(line);
  if (loose.length > 0) {
    section.loose.set(node, loose);
    return guesses;
  }
  const frames = guessFrames(line, section.version);
  return frames.length > 0 ? guesses.concat(frames) : guesses;
}

/** The speakers whose name alone gives no check anything to look at. */
const ordinarySpeakers = new Set<string>();

function noteSpeaker(line: Line): void {
  const { speaker, text, body } = line;
  if (speaker.length >= LONG_SPEAKER || isUnvoiced(line) || !text.startsWith(`${speaker}: `, body)) return;
  if (ordinarySpeakers.size >= MAX_REMEMBERED) ordinarySpeakers.clear();
  ordinarySpeakers.add(speaker);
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
    badCues: [],
    soundCode: [],
    faultyCode: [],
    unusual: [],
    unvoiced: [],
    spaceIndented: directives.length > 0 ? directives.filter((spot) => hasSpaceIndent(spot.line)) : [],
    loose: new Map(),
    suspects: [],
    misread: new Map(),
    slips: [],
    meant: nodes,
  };
  let hasFault = false;
  const special: TreeNode[] = [];
  for (let position = 0; position < nodes.length; position++) {
    const node = nodes[position];
    const { line } = node;
    if (!hasFault && treeFaultOf(node, nodes[position + 1]) !== null) hasFault = true;
    // Most of a script is plain speech by a few speakers, and belongs to no list.
    const isBare = line.isPlain && line.body === line.depth;
    if (isBare && ordinarySpeakers.has(line.speaker) && line.speechStart === line.body + line.speaker.length + 2)
      continue;
    const guesses = listLine(section, node, nodes[position + 1]?.depth > node.depth, special);
    if (guesses.length > 0) weighByNeighbours(section, position, guesses);
    else if (isBare && line.speaker !== '' && !mayStartOtherwise(line)) noteSpeaker(line);
  }
  if (special.length > 0) mendSpecialIndents(section, special);
  if (hasFault || section.misread.size > 0) Object.assign(section, recoverStructure(nodes, section.misread, version));
  return section;
}

export const analysisOf = oncePer(analyseSection);
