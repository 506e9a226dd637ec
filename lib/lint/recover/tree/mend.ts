import { isPauseDue, type Pausing } from '@/lib/pausing';
import { isStatement, placeNode, type TreeNode } from '@/lib/script';
import type { RecoveredSection } from '../section';
import { compilerRefuses, treeFaultOf } from './faults';
import { proposeRepairs, type Draft, type Repair, type TreeSlip } from './repairs';
import { rankRepairs } from './trials';

/** The line indexes at which the compiler refuses a tree. */
function* refusalsIn(nodes: readonly TreeNode[]): Pausing<Set<number>> {
  const refused = new Set<number>();
  for (let position = 0; position < nodes.length; position++) {
    const [node, next] = [nodes[position], nodes[position + 1]];
    const fault = treeFaultOf(node, next);
    if (fault && (compilerRefuses(fault) || (fault === 'orphan' && next?.parent !== node))) refused.add(node.index);
    if (isPauseDue(position)) yield;
  }
  return refused;
}

/** The statements with their misread lines as meant. Each of those is blamed for the refusals that vanish below it. */
function* draftsOf({ nodes, misread }: RecoveredSection, refused: ReadonlySet<number>): Pausing<TreeNode[]> {
  const drafts: TreeNode[] = [];
  for (const { line: written, index, offset, position } of nodes) {
    const line = misread.get(index)?.meant ?? written;
    if (isStatement(line)) drafts.push(placeNode(drafts.at(-1) ?? null, line, line.depth, index, offset));
    if (isPauseDue(position)) yield;
  }
  let latest = misread.values().next().value;
  if (!latest) return drafts;
  const left = yield* refusalsIn(drafts);
  for (const { index, position } of nodes) {
    latest = misread.get(index) ?? latest;
    if (refused.has(index) && !left.has(index)) latest.refused = true;
    if (isPauseDue(position)) yield;
  }
  return drafts;
}

function applyRepair(drafts: Draft[], { type, from, to, shift, line }: Repair): void {
  if (type === 'delete') return void drafts.splice(from, 1);
  for (let position = from; position < to; position++) drafts[position].depth += shift;
  if (line) drafts[from] = { ...drafts[from], line };
}

/**
 * Walks a tree that has faults. At each one it tries the likely slips, and goes on from the best repair, so that a slip
 * is reported once however many lines it upsets.
 */
export function* mendTree(section: RecoveredSection): Pausing {
  const { nodes, misread, version } = section;
  const refused = yield* refusalsIn(nodes);
  const drafts: Draft[] = yield* draftsOf(section, refused);
  const slips: TreeSlip[] = [];
  const reported = new Set<number>();
  const placed: TreeNode[] = [];
  for (let position = 0; position <= drafts.length; position++) {
    if (isPauseDue(position)) yield;
    const node = position > 0 ? placed[position - 1] : null;
    const draft: Draft | undefined = drafts[position];
    const next = draft && (placed[position] = placeNode(node, draft.line, draft.depth, draft.index, draft.offset));
    const fault = node && treeFaultOf(node, next);
    if (!fault || reported.has(node.index)) continue;
    reported.add(node.index);
    const proposed = proposeRepairs(drafts, node, fault, version);
    const { repairs, cleared } = rankRepairs({ drafts, placed }, node, fault, proposed);
    slips.push({ fault, node, repairs, refused: [node.index, ...cleared].some((index) => refused.has(index)) });
    yield;
    if (repairs.length === 0) continue;
    applyRepair(drafts, repairs[0]);
    position = Math.min(node.position, repairs[0].from) - 1;
  }
  const causes = [...slips, ...misread.values()];
  if (refused.size > 0 && !causes.some((cause) => cause.refused)) causes[0].refused = true;
  section.treeSlips = slips;
  section.meant = placed.slice(0, drafts.length);
}
