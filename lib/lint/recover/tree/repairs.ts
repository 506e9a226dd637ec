import { isSpoken, readLine, type AddonVersion, type Line, type TreeNode } from '@/lib/script';
import { applyEdits, replacement } from '@/lib/text/edits';
import { isIndentFault, type TreeFault } from './faults';

/** A statement as the writer most likely meant it. `line` is null for an accidental repeat, or what was meant as no statement. */
export interface Draft {
  written: TreeNode;
  line: Line | null;
  depth: number;
}

/** A change to the drafts from `from` up to `to`. */
export interface TreeRepair {
  type: 'shift' | 'delete' | 'to-if';
  from: number;
  to: number;
  shift: number;
  line?: Line | null;
}

/** One cause of faults in the tree. */
export interface TreeSlip {
  fault: TreeFault;
  /** In the tree as mended up to here. */
  node: TreeNode;
  /** The compiler refuses the file because of it. */
  refused: boolean;
  /** The repairs that leave the fewest faults, likeliest first. */
  repairs: TreeRepair[];
}

export interface FaultSite {
  fault: TreeFault;
  node: TreeNode;
  position: number;
  /** Positions of the earlier lines that could be the cause: the one above, the sibling before, the parent. */
  relatives: number[];
}

const shift = (from: number, to: number, by: number): TreeRepair => ({ type: 'shift', from, to, shift: by });

function endOfRun(drafts: readonly Draft[], from: number, minDepth: number): number {
  let to = from + 1;
  while (to < drafts.length && drafts[to].depth >= minDepth) to++;
  return to;
}

function* ownShifts(drafts: readonly Draft[], site: FaultSite): Generator<TreeRepair> {
  const { fault, node, position } = site;
  const alone = position + 1;
  const withBody = endOfRun(drafts, position, node.depth + 1);
  if (isIndentFault(fault)) {
    const withBlock = endOfRun(drafts, position, node.depth);
    const least = Math.max(1, node.depth - (node.above ? node.above.depth + 1 : 0));
    // Speech follows speech, and a response a response, far more often than it stands under one.
    const isLikelySibling = fault === 'too-deep' && isSpoken(node.line) && node.above?.line.kind === node.line.kind;
    const further = isLikelySibling ? [1, 0, 2] : [0, 1, 2];
    for (const to of [withBlock, alone, withBody]) for (const by of further) yield shift(position, to, -least - by);
    return;
  }
  if (alone < drafts.length && fault === 'early-jump') {
    yield shift(alone, endOfRun(drafts, alone, drafts[alone].depth), -1);
    yield shift(alone, alone + 1, -2);
  }
  if (alone < drafts.length && (fault === 'no-body' || fault === 'empty-loop')) {
    const by = node.depth + 1 - drafts[alone].depth;
    yield shift(alone, alone + 1, by);
    yield shift(alone, endOfRun(drafts, alone, drafts[alone].depth + 1), by);
  }
  for (const to of [alone, withBody]) for (const by of [-1, 1, -2]) yield shift(position, to, by);
}

/** The likely slips behind a fault, likeliest first. Whether each one helps is for the caller to try. */
export function proposeRepairs(drafts: readonly Draft[], site: FaultSite, version: AddonVersion): TreeRepair[] {
  const { fault, node, position } = site;
  const { line } = node;
  if (fault === 'one-line') return [];
  const repairs: TreeRepair[] = [];
  const repeat = [position + 1, position].find(
    (at) => at > 0 && drafts[at]?.written.line.text === drafts[at - 1].written.line.text,
  );
  if (repeat && !isIndentFault(fault)) repairs.push({ ...shift(repeat, repeat + 1, 0), type: 'delete', line: null });
  repairs.push(...ownShifts(drafts, site));
  for (const relative of site.relatives) for (const by of [1, -1, -2]) repairs.push(shift(relative, relative + 1, by));
  if (fault === 'orphan' && line.kind === 'elif' && line.code.length > 0) {
    const asIf = applyEdits(line.text, [replacement({ start: line.head, end: line.code[0].start }, 'if ')]);
    repairs.push({ ...shift(position, position + 1, 0), type: 'to-if', line: readLine(asIf, version) });
  }

  const seen = new Set<string>();
  return repairs.filter((repair) => {
    const key = `${repair.from} ${repair.to} ${repair.shift}`;
    return drafts[repair.from].depth + repair.shift >= 0 && !seen.has(key) && seen.add(key);
  });
}
