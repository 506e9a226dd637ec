import { oncePer } from '@/lib/collections';
import type { Section } from '@/lib/project';
import { isCueName, isSpoken, type Code, type Line, type Spot, type TreeNode } from '@/lib/script';
import { guessMisreadings, type Evidence, type Misreading } from './misreadings';
import { looseBrackets, type LooseBracket } from './prose-brackets';
import { recoverStructure, type BlockMisreading, type TreeSlip } from './structure';
import { isContinuation, treeFaultOf } from './tree-faults';

/** A line with guesses that only the whole file can settle. */
export interface Suspect {
  node: TreeNode;
  guesses: readonly Misreading[];
}

export interface CodeUse {
  node: TreeNode;
  code: Code;
}

/** All that the rules need of one section. The short lists spare each rule a walk over every line. */
export interface SectionAnalysis extends Section {
  /** Cues whose name the compiler refuses. */
  badCues: TreeNode[];
  soundCode: CodeUse[];
  faultyCode: CodeUse[];
  /** Lines with a `%` prefix or a `|`, `else` and `elif` lines, and lines with a long speaker. */
  unusual: TreeNode[];
  spaceIndented: Spot[];
  loose: Map<TreeNode, readonly LooseBracket[]>;
  suspects: Suspect[];
  /** By line index. */
  misread: Map<number, BlockMisreading>;
  slips: readonly TreeSlip[];
  /** The tree with its slips mended. */
  meant: readonly TreeNode[];
}

const LONG_SPEAKER = 15;

function isEvident(evidence: Evidence, node: TreeNode, next: TreeNode | undefined, section: SectionAnalysis): boolean {
  const hasBody = next?.parent === node;
  const isMeantAs = (other: TreeNode | null, pattern: RegExp): boolean =>
    other !== null && pattern.test((section.misread.get(other.index)?.misreading.meant ?? other.line.text).trimStart());
  const isContinued = isContinuation(node) && !section.misread.has(node.parent!.index);
  const inMatch = isMeantAs(node.parent, /^match /);
  const afterMenu =
    isMeantAs(node.previous, /^- /) || (hasBody && (next.line.kind !== 'speech' || next.line.speaker !== ''));
  switch (evidence) {
    case 'none':
      return true;
    case 'body':
      return hasBody;
    case 'no-body':
      return !hasBody;
    case 'in-match':
      return inMatch;
    case 'after-branch':
      return hasBody && (inMatch || isMeantAs(node.previous, /^(?:if|elif|else if) /));
    case 'in-group':
      return node.previous?.line.isRandom === true || (next?.previous === node && next.line.isRandom);
    case 'after-menu':
      return afterMenu;
    case 'in-menu':
      return !isContinued && (afterMenu || hasBody || (next?.previous === node && next.line.kind === 'response'));
    default:
      return false;
  }
}

function weighGuesses(
  section: SectionAnalysis,
  node: TreeNode,
  next: TreeNode | undefined,
  guesses: readonly Misreading[],
): void {
  const misreading = guesses.find(
    (guess) => guess.meant !== undefined && isEvident(guess.evidence, node, next, section),
  );
  if (misreading) {
    const refused = !node.ignored && node.line.code.some((code) => misreading.isProse && code.expression.fault);
    section.misread.set(node.index, { node, misreading, refused });
    return;
  }
  const open = guesses.filter(
    (guess) => guess.meant === undefined && !(guess.evidence === 'rare-dash' && isContinuation(node)),
  );
  if (open.length > 0) section.suspects.push({ node, guesses: open });
}

const hasSpaceIndent = (line: Line): boolean => line.text.lastIndexOf(' ', line.start - 1) >= 0 && line.start > 0;

const isUnusual = (line: Line): boolean =>
  line.head > line.start ||
  line.isSimultaneous ||
  line.hasUnreadGate ||
  line.speaker.length >= LONG_SPEAKER ||
  line.kind === 'elif' ||
  (line.kind === 'else' && line.body < line.end);

function listSyntax(section: SectionAnalysis, node: TreeNode, guesses: readonly Misreading[]): void {
  const { line } = node;
  for (let index = 0; index < line.code.length; index++) {
    const code = line.code[index];
    if (code.expression.fault !== null) section.faultyCode.push({ node, code });
    else if (code.role !== 'stray') section.soundCode.push({ node, code });
  }
  if (!isSpoken(line)) return;
  const loose = looseBrackets(line);
  // A line that was meant as code has its brackets checked as code, once it is mended.
  if (loose.length === 0 || section.misread.has(node.index) || guesses.some((guess) => guess.isCode)) return;
  section.loose.set(node, loose);
}

function analyseSection(read: Section): SectionAnalysis {
  const { text, version, lines, nodes, directives, cues, jumps, tagged, ids } = read;
  const section: SectionAnalysis = {
    text,
    version,
    lines,
    nodes,
    directives,
    cues,
    jumps,
    tagged,
    ids,
    badCues: [],
    soundCode: [],
    faultyCode: [],
    unusual: [],
    spaceIndented: directives.length > 0 ? directives.filter((spot) => hasSpaceIndent(spot.line)) : [],
    loose: new Map(),
    suspects: [],
    misread: new Map(),
    slips: [],
    meant: nodes,
  };
  let hasFault = false;
  for (let position = 0; position < nodes.length; position++) {
    const node = nodes[position];
    const next: TreeNode | undefined = nodes[position + 1];
    const { line } = node;
    if (!hasFault && treeFaultOf(node, next) !== null) hasFault = true;
    if (line.start > line.depth && hasSpaceIndent(line)) section.spaceIndented.push(node);
    if (line.kind === 'cue') {
      if (!isCueName(line.name)) section.badCues.push(node);
      continue;
    }
    const guesses = guessMisreadings(line, version);
    if (guesses.length > 0) {
      weighGuesses(section, node, next, guesses);
      if (section.misread.get(node.index)?.misreading.isProse) continue;
    }
    if (isUnusual(line)) section.unusual.push(node);
    if (!line.isPlain) listSyntax(section, node, guesses);
  }
  if (hasFault || section.misread.size > 0) Object.assign(section, recoverStructure(nodes, section.misread, version));
  return section;
}

export const analysisOf = oncePer(analyseSection);
