import { withItem } from '@/lib/collections';
import { contentOf, END_TARGETS, followsGap, placeNode, type Line, type TreeNode } from '@/lib/script';
import type { RecoveredSection } from '../section';
import { marginOf, standing } from './evidence';
import { isFileEvidence, type Guess, type NeighbourEvidence, type Suspect } from './guess';

/** How many statements are searched for a line's next sibling. */
const REACH = 60;

type Shown = Record<Exclude<NeighbourEvidence, 'tab-off'>, boolean>;

const couldContinueSpeech = (line: Line): boolean =>
  line.kind === 'speech' && line.speaker === '' && !line.isRandom && !line.isSimultaneous;

/** `node` may be the line at another depth than it was written at. */
function evidenceAround(section: RecoveredSection, node: TreeNode, position: number): Shown {
  const { nodes, lines, misread } = section;
  const meant = (other: TreeNode | null): Line | undefined =>
    other ? (misread.get(other.index)?.meant ?? other.line) : undefined;
  const [previous, parent] = [meant(node.previous), meant(node.parent)];
  const body: TreeNode[] = [];
  while (body.length < REACH && nodes[position + 1 + body.length]?.depth > node.depth)
    body.push(nodes[position + 1 + body.length]);
  const after: TreeNode | undefined = nodes[position + 1 + body.length];
  const sibling = after?.depth === node.depth ? after : undefined;
  const next = sibling?.line;
  return {
    body: body.length > 0,
    'firm-body':
      body[0]?.depth === node.depth + 1 &&
      body.some((child) => child.depth > node.depth + 1 || !couldContinueSpeech(child.line)),
    'after-branch': previous?.kind === 'if' || previous?.kind === 'elif',
    'before-branch': next?.kind === 'elif' || next?.kind === 'else',
    'in-match': parent?.kind === 'match',
    'above-cases': body[0]?.line.kind === 'when',
    'in-menu': previous?.kind === 'response' || next?.kind === 'response',
    'in-group':
      (previous?.isRandom === true && !followsGap(node)) || (next?.isRandom === true && !followsGap(sibling!)),
    'after-speech': previous?.kind === 'speech' && !followsGap(node),
    'after-gap': node.depth === 0 && (node.above === null || followsGap(node)),
    unreached:
      node.depth === 0 && (!previous || (previous.kind === 'jump' && !previous.isRandom && !previous.jump!.returns)),
    'closing-word': !sibling && END_TARGETS.includes(contentOf(node.line)),
    'above-cues': !(section.cues[0]?.index < node.index),
    'beside-comment': lines[node.index - 1]?.kind === 'comment' || lines[node.index + 1]?.kind === 'comment',
    'continues-speech': parent?.kind === 'speech',
  };
}

/** Keeps the guesses that the file could still bear out. The best of those that need no more is taken for the tree. */
export function weighByNeighbours(section: RecoveredSection, position: number, guesses: readonly Guess[]): void {
  const node = section.nodes[position];
  const { above, line, depth, index, offset } = node;
  // A marker that is all there may be on a line that is a tab off as well, which takes more evidence.
  const depths = guesses.some(({ likeness }) => likeness === 'folded') ? [depth, depth - 1, depth + 1] : [depth];
  for (const tried of depths.filter((each) => each === depth || (each >= 0 && each <= (above?.depth ?? -1) + 1))) {
    const isMoved = tried !== depth;
    const placed = isMoved ? placeNode(above, line, tried, index, offset) : node;
    const shown: Suspect['shown'] = { ...evidenceAround(section, placed, position), 'tab-off': isMoved };
    const open = guesses.filter(
      (guess) =>
        (!isMoved || guess.likeness === 'folded') &&
        marginOf(guess, (each) => shown[each] ?? isFileEvidence(each)) >= 0,
    );
    if (open.length === 0) continue;
    section.suspects = withItem(section.suspects, { node, guesses: open, shown });
    const best = standing(open, (evidence) => shown[evidence] === true)[0]?.guess;
    if (best) return void section.misread.set(index, { meant: best.meant, refused: false });
  }
}
