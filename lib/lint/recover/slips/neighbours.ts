import { withItem } from '@/lib/collections';
import { contentOf, END_TARGETS, followsGap, type Line, type TreeNode } from '@/lib/script';
import type { RecoveredSection } from '../section';
import { marginOf, standing } from './evidence';
import { isFileEvidence, type Guess, type NeighbourEvidence, type Suspect } from './guess';

/** How many statements are searched for a line's next sibling. */
const REACH = 60;

function nextSibling(nodes: readonly TreeNode[], position: number): TreeNode | undefined {
  const { depth } = nodes[position];
  let at = position + 1;
  while (at < position + REACH && nodes[at]?.depth > depth) at++;
  return nodes[at]?.previous === nodes[position] ? nodes[at] : undefined;
}

const couldContinueSpeech = (line: Line): boolean =>
  line.kind === 'speech' && line.speaker === '' && !line.isRandom && !line.isSimultaneous;

function evidenceAround(section: RecoveredSection, position: number): Record<NeighbourEvidence, boolean> {
  const { nodes, lines, misread } = section;
  const node = nodes[position];
  const meant = (other: TreeNode | null): Line | undefined =>
    other ? (misread.get(other.index)?.meant ?? other.line) : undefined;
  const [previous, parent] = [meant(node.previous), meant(node.parent)];
  const sibling = nextSibling(nodes, position);
  const next = sibling?.line;
  const body: TreeNode[] = [];
  for (let at = position + 1; at < position + REACH && nodes[at]?.depth > node.depth; at++) body.push(nodes[at]);
  return {
    body: body.length > 0,
    'firm-body':
      body[0]?.depth === node.depth + 1 &&
      body.some((child) => child.parent !== node || !couldContinueSpeech(child.line)),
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
  const shown: Suspect['shown'] = evidenceAround(section, position);
  const open = guesses.filter((guess) => marginOf(guess, (each) => shown[each] ?? isFileEvidence(each)) >= 0);
  if (open.length === 0) return;
  section.suspects = withItem(section.suspects, { node, guesses: open, shown });
  const best = standing(open, (evidence) => shown[evidence] === true)[0]?.guess;
  if (best) section.misread.set(node.index, { meant: best.meant, refused: false });
}
