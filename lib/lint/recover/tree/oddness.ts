import { followsGap, needsBody, type Line, type TreeNode } from '@/lib/script';

/**
 * How much less likely each of these makes a scene that compiles, as a natural logarithm of the odds. They were fitted
 * to slips made in public games, and only rank the ways to mend a fault.
 */
const ODDITIES = {
  unreachedLine: 6,
  lineAfterJumpingAnswer: 4,
  indentedCue: 4,
  menuWithNoQuestion: 2,
  jumpInBranch: 2,
  gapBeforeBody: 2,
  wordsAfterMenu: 2.5,
  unlikeEndings: 2,
  loneResponse: 2,
  nothingAfterMenu: 2,
  continuedSpeech: 2,
  blockEndsWithNoGap: 1,
  nothingAfterBranch: 2,
  emptyResponse: 1,
};

const leaves = ({ kind, jump, isRandom }: Line): boolean =>
  jump !== null && !jump.returns && !isRandom && kind !== 'response';

/** True for the next answer of a menu, and the next branch of an `if` or a `match`. */
function isAlternative({ line: { kind, isRandom }, previous }: TreeNode): boolean {
  if (previous === null) return false;
  if (kind === 'response') return previous.line.kind === kind;
  return kind === 'elif' || kind === 'else' || kind === 'when' || (isRandom && previous.line.isRandom);
}

/** Of the statements that end just before `next`, or with the section. `last` is their last line. */
function oddnessOfEnds(last: TreeNode, next: TreeNode | undefined): number {
  let cost = 0;
  for (let ended: TreeNode | null = last; ended !== null && ended !== next?.parent; ended = ended.parent) {
    const { line } = ended;
    const isFollowed = next?.previous === ended;
    if (isAlternative(ended) && ended.above!.line.kind !== last.line.kind) cost += ODDITIES.unlikeEndings;
    if (line.kind === 'response') {
      if (!isFollowed) cost += ODDITIES.nothingAfterMenu;
      if (ended === last && line.jump === null) cost += ODDITIES.emptyResponse;
      if (!isAlternative(ended) && !(isFollowed && isAlternative(next))) cost += ODDITIES.loneResponse;
    } else if (needsBody(line)) {
      if (!isFollowed) cost += ODDITIES.nothingAfterBranch;
      if (last.parent === ended && last.line.kind === 'jump') cost += ODDITIES.jumpInBranch;
    }
  }
  return cost;
}

function oddnessOfPlace(node: TreeNode, above: TreeNode): number {
  const { kind } = node.line;
  const previous = node.previous?.line;
  if (kind === 'cue') return node.parent ? ODDITIES.indentedCue : 0;
  if (!previous && above.line.kind === 'speech') return ODDITIES.continuedSpeech;
  if (kind === 'jump' || isAlternative(node)) return 0;
  if (previous && leaves(previous)) return ODDITIES.unreachedLine;
  if (kind === 'response') return previous?.kind === 'speech' ? 0 : ODDITIES.menuWithNoQuestion;
  if (previous?.kind !== 'response') return 0;
  return above.line.jump ? ODDITIES.lineAfterJumpingAnswer : ODDITIES.wordsAfterMenu;
}

function oddnessOfGap(node: TreeNode, above: TreeNode): number {
  if (followsGap(node)) return node.parent === above ? ODDITIES.gapBeforeBody : 0;
  return node.depth < above.depth && !isAlternative(node) ? ODDITIES.blockEndsWithNoGap : 0;
}

/** Of the step from one statement to the next, or to the section's end. */
export const oddnessOf = (above: TreeNode, node: TreeNode | undefined): number =>
  oddnessOfEnds(above, node) + (node ? oddnessOfPlace(node, above) + oddnessOfGap(node, above) : 0);
