import { NO_ITEMS, withItem } from '@/lib/collections';
import type { Pausing } from '@/lib/pausing';
import { CHARACTERS_PER_PAUSE, type Section } from '@/lib/project';
import { isOverlong, readLine, type TreeNode } from '@/lib/script';
import { guessFrames, type TagMatches } from './frames/guess-frames';
import { looseBrackets } from './brackets/loose';
import { isMergeMarker } from './merge-markers';
import type { RecoveredSection } from './section';
import { doubtfulLine, hasDoubtfulSpeaker } from './slips/first-look';
import { guessLine } from './slips/guess-line';
import { weighByNeighbours } from './slips/neighbours';
import { treeFaultOf } from './tree/faults';
import { hasSpaceIndent, hasSpecialIndent, indentEnd, mendSpecialIndents } from './tree/indents';
import { mendTree } from './tree/mend';

export type { RecoveredSection } from './section';

const FIRST_SPECIAL_SPACE = '\u00a0';

/** Lists a line whose indent is not all tabs. True if the game takes that indent for text. */
function noteIndent(section: RecoveredSection, node: TreeNode, special: TreeNode[]): boolean {
  const isSpecial = hasSpecialIndent(node, special.at(-1));
  if (isSpecial) special.push(node);
  if (isSpecial || hasSpaceIndent(node.line)) section.spaceIndented = withItem(section.spaceIndented, node);
  return isSpecial;
}

/** Reads a section as it was meant: first each line by itself and its neighbours, and then the tree that they make. */
export function* recoverSection(read: Section, tagMatches: TagMatches = new Map()): Pausing<RecoveredSection> {
  const { text, version, lines, nodes, directives, cues, jumps, tagged, ids, speakers } = read;
  const section: RecoveredSection = {
    text,
    version,
    lines,
    nodes,
    directives,
    cues,
    jumps,
    tagged,
    ids,
    speakers,
    spaceIndented: directives.length > 0 ? directives.filter(({ line }) => hasSpaceIndent(line)) : NO_ITEMS,
    loose: NO_ITEMS,
    doubtful: NO_ITEMS,
    suspects: NO_ITEMS,
    misread: new Map(),
    treeSlips: NO_ITEMS,
    meant: nodes,
  };
  const special: TreeNode[] = [];
  let isTreeSound = true;
  for (let position = 0, pauseAt = CHARACTERS_PER_PAUSE; position < nodes.length; position++) {
    const node = nodes[position];
    const { line } = node;
    if (node.offset > pauseAt) {
      pauseAt = node.offset + CHARACTERS_PER_PAUSE;
      yield;
    }
    if (node.depth > 0 || !line.isPlain || line.isSimultaneous)
      isTreeSound &&= treeFaultOf(node, nodes[position + 1]) === null;
    const isSpoken = line.kind === 'speech' || line.kind === 'response';
    if (isSpoken && hasDoubtfulSpeaker(line)) section.doubtful = withItem(section.doubtful, doubtfulLine(node));
    const first = line.text[line.start];
    if (isSpoken && (first === '<' || first === '=' || first === '>' || first === '|') && isMergeMarker(line)) {
      section.misread.set(node.index, { meant: readLine('#', version), refused: false });
      continue;
    }
    const hasOddIndent = line.start > line.depth || (first >= FIRST_SPECIAL_SPACE && indentEnd(line) > line.start);
    const isSpecial = hasOddIndent && noteIndent(section, node, special);
    let guesses = isSpecial ? NO_ITEMS : guessLine(line, version);
    if (isSpoken && !line.isPlain && !isOverlong(line)) {
      const loose = looseBrackets(line);
      const frames = loose.length > 0 ? NO_ITEMS : guessFrames(line, version, tagMatches);
      if (loose.length > 0) section.loose = withItem(section.loose, [node, loose]);
      if (frames.length > 0) guesses = guesses.concat(frames);
    }
    if (guesses === NO_ITEMS) continue;
    weighByNeighbours(section, position, guesses);
    yield;
  }
  if (special.length > 0) yield* mendSpecialIndents(section, special);
  if (section.misread.size > 0 || !isTreeSound) yield* mendTree(section);
  return section;
}
