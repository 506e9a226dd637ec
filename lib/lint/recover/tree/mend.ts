import { isStatement, placeNode, type AddonVersion, type TreeNode } from '@/lib/script';
import type { Pausing } from '@/lib/pausing';
import type { Misread, RecoveredSection } from '../section';
import { compilerRefuses, isIndentFault, treeFaultOf, type TreeFault } from './faults';
import { proposeRepairs, type Draft, type FaultSite, type TreeRepair, type TreeSlip } from './repairs';

/** How many statements around a fault a repair is tried on. */
const REACH = 30;
const MAX_REPAIRS = 3;

/** The faults, by position, that a window of the drafts would have with a repair applied. */
function tryRepair(
  drafts: readonly Draft[],
  placed: readonly (TreeNode | null)[],
  window: { from: number; to: number },
  repair: TreeRepair | null,
): Map<number, TreeFault> {
  const faults = new Map<number, TreeFault>();
  let above = window.from > 0 ? placed[window.from - 1] : null;
  let abovePosition = window.from - 1;
  const judgeAbove = (next: TreeNode | undefined): void => {
    const fault = above && treeFaultOf(above, next);
    if (fault) faults.set(abovePosition, fault);
  };
  for (let position = window.from; position < window.to; position++) {
    const draft = drafts[position];
    const isRepaired = repair !== null && position >= repair.from && position < repair.to;
    const line = isRepaired && repair.line !== undefined ? repair.line : draft.line;
    if (!line) continue;
    const depth = draft.depth + (isRepaired ? repair.shift : 0);
    const node = placeNode(above, line, depth, draft.written.index, draft.written.offset);
    judgeAbove(node);
    above = node;
    abovePosition = position;
  }
  if (window.to === drafts.length) judgeAbove(undefined);
  return faults;
}

function applyRepair(drafts: Draft[], repair: TreeRepair): void {
  for (let position = repair.from; position < repair.to; position++) drafts[position].depth += repair.shift;
  if (repair.line !== undefined) drafts[repair.from].line = repair.line;
}

/** The best repairs for a fault, and the positions whose faults the first of them clears. */
function chooseRepairs(
  drafts: readonly Draft[],
  placed: readonly (TreeNode | null)[],
  site: FaultSite,
  version: AddonVersion,
): { repairs: TreeRepair[]; cleared: number[] } {
  const window = {
    from: Math.min(site.position, ...site.relatives),
    to: Math.min(drafts.length, site.position + REACH),
  };
  const before = tryRepair(drafts, placed, window, null);
  const trials = proposeRepairs(drafts, site, version)
    .map((repair) => ({ repair, left: tryRepair(drafts, placed, window, repair) }))
    .filter(({ repair, left }) => {
      const own = left.get(site.position);
      if (!isIndentFault(site.fault) || repair.from !== site.position) {
        return !own && [...left.keys()].every((position) => before.has(position));
      }
      // Moving a block into place may uncover faults in it, which are then reported in their turn.
      return !own || !isIndentFault(own);
    });
  const fewest = Math.min(...trials.map(({ left }) => left.size));
  const best = trials.filter(({ left }) => left.size === fewest).slice(0, MAX_REPAIRS);
  return {
    repairs: best.map(({ repair }) => repair),
    cleared: best.length > 0 ? [...before.keys()].filter((position) => !best[0].left.has(position)) : [],
  };
}

/** Applies the misreadings, and blames each for the compile errors that vanish between it and the next. */
function draftMisreadings(drafts: Draft[], misread: ReadonlyMap<number, Misread>, refused: ReadonlySet<number>): void {
  for (const draft of drafts) {
    const meant = misread.get(draft.written.index)?.meant;
    if (meant) Object.assign(draft, { line: isStatement(meant) ? meant : null, depth: meant.depth });
  }
  const left = tryRepair(drafts, [], { from: 0, to: drafts.length }, null);
  let latest = misread.values().next().value!;
  drafts.forEach((draft, position) => {
    latest = misread.get(draft.written.index) ?? latest;
    const fault = left.get(position);
    if (refused.has(position) && !(fault && compilerRefuses(fault))) latest.refused = true;
  });
}

/**
 * Walks a tree that has faults. At each one it tries the likely slips, keeps the repair that leaves the fewest
 * faults and goes on from the mended tree, so that a slip is reported once however many lines it upsets.
 */
export function* mendTree(section: RecoveredSection): Pausing {
  const { nodes: written, misread, version } = section;
  const refused = new Set<number>();
  const positionOf = new Map<number, number>();
  const drafts = written.map((node, position): Draft => {
    const fault = treeFaultOf(node, written[position + 1]);
    const isBare = fault === 'orphan' && written[position + 1]?.parent !== node;
    if (fault && (isBare || compilerRefuses(fault))) refused.add(position);
    positionOf.set(node.index, position);
    return { written: node, line: node.line, depth: node.depth };
  });
  if (misread.size > 0) draftMisreadings(drafts, misread, refused);

  const slips: TreeSlip[] = [];
  const reported = new Set<number>();
  // A deleted repeat holds the node above it, so that each position can be continued from.
  const placed: (TreeNode | null)[] = [];
  for (let position = 0; position <= drafts.length; position++) {
    const node = position > 0 ? placed[position - 1] : null;
    const draft: Draft | undefined = drafts[position];
    const next = draft?.line
      ? placeNode(node, draft.line, draft.depth, draft.written.index, draft.written.offset)
      : null;
    placed[position] = next ?? node;
    const fault = node && (next || !draft) && treeFaultOf(node, next ?? undefined);
    if (!node || !fault || reported.has(node.index)) continue;
    reported.add(node.index);

    const at = positionOf.get(node.index)!;
    const relatives = [node.above, node.previous, node.parent]
      .map((relative) => (relative ? positionOf.get(relative.index)! : -Infinity))
      .filter((relative) => relative >= at - REACH);
    const { repairs, cleared } = chooseRepairs(drafts, placed, { fault, node, position: at, relatives }, version);
    slips.push({ fault, node, repairs, refused: [at, ...cleared].some((each) => refused.has(each)) });
    yield;
    if (repairs.length === 0) continue;
    applyRepair(drafts, repairs[0]);
    position = Math.min(at, repairs[0].from) - 1;
  }

  const causes = [...slips, ...misread.values()];
  if (refused.size > 0 && !causes.some((cause) => cause.refused)) causes[0].refused = true;
  section.treeSlips = slips;
  section.meant = [...new Set(placed)].filter((node) => node !== null);
}
