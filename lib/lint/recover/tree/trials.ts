import { keyed } from '@/lib/collections';
import { placeNode, type TreeNode } from '@/lib/script';
import { isIndentFault, treeFaultOf, type TreeFault } from './faults';
import { oddnessOf } from './oddness';
import { shiftsOf, type Draft, type Repair, type TreeRepair } from './repairs';

/** The statements of a section as mended so far. `placed` is their tree, at least as far as the fault in hand. */
export interface Scene {
  drafts: readonly Draft[];
  placed: readonly TreeNode[];
}

interface Trial {
  cost: number;
  /** Line indexes. */
  faulty: number[];
}

/** A fault that is left needs a second slip to explain it. */
const FAULT_COST = 10;
/** A repair that costs this much more than another is no longer worth offering. */
const MAX_LAG = 9;
/** The first repair is sure when it costs this much less than the next. */
const CLEAR_LEAD = 3;
const MAX_REPAIRS = 3;
/** How many statements below a repair it is judged by, and how many below the fault at least and at most. */
const [AFTER, LEAST_AHEAD, MOST_AHEAD] = [2, 6, 100];

/** Places the drafts from `from` up to `to`, with a repair applied. Gives up at a fault that `allows` does not. */
function tryOut(
  { drafts, placed }: Scene,
  from: number,
  to: number,
  repair?: Repair,
  allows?: (index: number, fault: TreeFault) => boolean,
): Trial | null {
  const trial: Trial = { cost: 0, faulty: [] };
  let above = from > 0 ? placed[from - 1] : null;
  for (let position = from; position <= Math.min(to, drafts.length); position++) {
    const change = repair && position >= repair.from && position < repair.to ? repair : undefined;
    if (change?.type === 'delete') continue;
    const draft: Draft | undefined = drafts[position];
    const node =
      draft &&
      placeNode(above, change?.line ?? draft.line, draft.depth + (change?.shift ?? 0), draft.index, draft.offset);
    const fault = above && treeFaultOf(above, node);
    if (fault && allows?.(above!.index, fault) === false) return null;
    if (fault) trial.faulty.push(above!.index);
    if (above) trial.cost += oddnessOf(above, node);
    above = node;
  }
  trial.cost += trial.faulty.length * FAULT_COST;
  return trial;
}

export interface Ranking {
  /** Their costs count from that of the scene as it stands, so one below 0 improves it. */
  repairs: TreeRepair[];
  /** The line indexes whose faults the first of them clears. */
  cleared: number[];
}

/** Tries each repair on the lines around a node, and keeps those that leave the soundest, least changed scene. */
export function rankRepairs(
  scene: Scene,
  node: TreeNode,
  fault: TreeFault | null,
  proposed: readonly Repair[],
): Ranking {
  const { drafts } = scene;
  const { position } = node;
  const isTooDeep = fault !== null && isIndentFault(fault);
  // All are judged by the same lines, and what follows the longest run shows where that belongs.
  const to = Math.min(
    Math.max(position + LEAST_AHEAD, ...proposed.map((repair) => repair.to)) + AFTER,
    position + MOST_AHEAD,
  );
  const unchangedFrom = keyed((from: number) => tryOut(scene, from, to)!);
  const known = unchangedFrom(Math.min(position, ...proposed.map(({ from }) => from))).faulty;
  const kept: (TreeRepair & { cleared: number[] })[] = [];
  for (const repair of proposed) {
    const [first, last] = [drafts[repair.from], drafts[repair.to - 1]];
    // Moving a block into place may uncover faults in it, which are then reported in their turn.
    const mayUncover = isTooDeep && repair.from === position && repair.shift < 0;
    const allows = (index: number, left: TreeFault): boolean =>
      index === node.index
        ? mayUncover && !isIndentFault(left)
        : known.includes(index) || (mayUncover && index > first.index && index <= last.index);
    const from = Math.min(repair.from, position);
    const after = tryOut(scene, from, to, repair, allows);
    if (!after) continue;
    const before = unchangedFrom(from);
    const cleared = before.faulty.filter((index) => !after.faulty.includes(index));
    kept.push({ ...repair, cost: repair.cost + after.cost - before.cost, first, last, cleared });
  }
  kept.sort((a, b) => a.cost - b.cost);
  const repairs = kept.filter(({ cost }) => cost <= kept[0].cost + MAX_LAG).slice(0, MAX_REPAIRS);
  return { repairs, cleared: repairs[0]?.cleared ?? [] };
}

export const leadsClearly = ([first, second]: readonly Repair[]): boolean =>
  second === undefined || second.cost - first.cost >= CLEAR_LEAD;

/** The tab more or fewer that would make a likelier scene of a line that has no fault, if any would. */
export function likelierShift(meant: readonly TreeNode[], node: TreeNode): TreeRepair | undefined {
  const alone = shiftsOf(meant, node.position, node.position + 1, [1, -1]);
  return rankRepairs({ drafts: meant, placed: meant }, node, null, alone).repairs.find(({ cost }) => cost < 0);
}
