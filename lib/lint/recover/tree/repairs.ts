import {
  opensBlock,
  readLine,
  type AddonVersion,
  type Line,
  type LineKind,
  type NumberedLine,
  type TreeNode,
} from '@/lib/script';
import { applyEdits, insertion, replacement } from '@/lib/text/edits';
import type { TreeFault } from './faults';

/** A statement as the writer most likely meant it. */
export interface Draft extends NumberedLine {
  depth: number;
}

/** A change to the drafts from `from` up to `to`. Only a shift covers more than one. */
export interface Repair {
  type: 'shift' | 'delete' | 'to-if' | 'to-response' | 'jump-last';
  from: number;
  to: number;
  shift: number;
  /** What the first of them becomes. */
  line?: Line;
  /** How unlikely the slip is that it undoes, in the units of `ODDITIES`. */
  cost: number;
}

/** A repair that was tried. Its cost now holds the oddness of the scene that it leaves. */
export interface TreeRepair extends Repair {
  first: NumberedLine;
  last: NumberedLine;
}

/** One cause of faults in the tree. */
export interface TreeSlip {
  fault: TreeFault;
  /** In the tree as mended up to here. */
  node: TreeNode;
  /** The compiler refuses the file because of it. */
  refused: boolean;
  /** Likeliest first. */
  repairs: readonly TreeRepair[];
}

/** The likeliest slip, one tab more on one line, costs nothing. */
const SLIP_COSTS = {
  lostTab: 1,
  bodyNotIndented: 1,
  moreTabs: 1.5,
  wholeBlock: 3.5,
  partOfBlock: 4,
  repeat: -3,
  lostHyphen: 1.5,
  elifForIf: 3.5,
  earlyJump: -0.5,
};

/** How many lines a run that was pasted a level off is looked for over, unless it is a whole block. */
const MAX_RUN = 6;
/** How far above a fault its parent, or the sibling before it, may be the cause. */
const REACH = 30;
const NEAR = [1, -1, 2, -2];

/** Just past the drafts that follow one and are at least so deep. */
export function endOfRun(drafts: readonly Draft[], from: number, minDepth: number): number {
  let to = from + 1;
  while (to < drafts.length && drafts[to].depth >= minDepth) to++;
  return to;
}

const PARTS_BODIES: readonly LineKind[] = ['elif', 'else', 'when', 'response', 'cue'];

/** Where a run of lines that starts at `from` could well end. */
function endsOfRuns(drafts: readonly Draft[], from: number): Set<number> {
  const { depth } = drafts[from];
  const ends = new Set([endOfRun(drafts, from, depth + 1)]);
  if (depth > (drafts[from - 1]?.depth ?? 0)) ends.add(endOfRun(drafts, from, depth));
  for (let to = from + 1; to <= Math.min(drafts.length, from + REACH); to++) {
    const next: Draft | undefined = drafts[to];
    const endsBody = !next || next.depth < depth || (next.depth === depth && PARTS_BODIES.includes(next.line.kind));
    if (to <= from + MAX_RUN || (endsBody && lacksIndent(drafts, from))) ends.add(to);
    if (to >= from + MAX_RUN && next?.depth < depth) break;
  }
  return ends;
}

/** True for a line that stands level with the header above it. */
const lacksIndent = (drafts: readonly Draft[], at: number): boolean =>
  drafts[at - 1]?.depth === drafts[at].depth && opensBlock(drafts[at - 1].line) && !drafts[at - 1].line.jump;

export function shiftsOf(drafts: readonly Draft[], from: number, to: number, amounts: readonly number[]): Repair[] {
  let least = drafts[from].depth;
  for (let at = from + 1; at < to; at++) least = Math.min(least, drafts[at].depth);
  const isWhole = least === drafts[from].depth && (drafts[to]?.depth ?? 0) <= least;
  return amounts
    .filter((shift) => least + shift >= 0)
    .map((shift) => {
      const whole = shift > 0 && lacksIndent(drafts, from) ? SLIP_COSTS.bodyNotIndented : SLIP_COSTS.wholeBlock;
      const extent = to === from + 1 ? 0 : isWhole ? whole : SLIP_COSTS.partOfBlock;
      const cost = extent + (shift > 0 ? SLIP_COSTS.lostTab : 0) + (Math.abs(shift) > 1 ? SLIP_COSTS.moreTabs : 0);
      return { type: 'shift', from, to, shift, cost };
    });
}

/** Every way in which a line, or a run of lines, at or around a node could be some levels off. */
function proposeShifts(drafts: readonly Draft[], { position, depth, above, previous, parent }: TreeNode): Repair[] {
  const excess = Math.max(1, depth - (above ? above.depth + 1 : 0));
  const shifts = [...endsOfRuns(drafts, position)].flatMap((to) =>
    shiftsOf(drafts, position, to, [-excess, -excess - 1, 1, 2]),
  );
  for (const to of position + 1 < drafts.length ? endsOfRuns(drafts, position + 1) : [])
    shifts.push(...shiftsOf(drafts, position + 1, to, NEAR));
  const starts = new Set([previous?.position ?? -1, parent?.position ?? -1]);
  for (let from = position - 1; from >= position - MAX_RUN; from--) starts.add(from);
  for (const from of starts) {
    if (from < 0 || from < position - REACH) continue;
    for (const to of new Set([from + 1, position, position + 1]))
      shifts.push(...shiftsOf(drafts, from, to, to === from + 1 ? NEAR : [1, -1]));
  }
  return shifts;
}

/** The likely slips behind a fault. Whether each one helps is for the caller to try. */
export function proposeRepairs(
  drafts: readonly Draft[],
  node: TreeNode,
  fault: TreeFault | null,
  version: AddonVersion,
): Repair[] {
  if (fault === 'one-line') return [];
  const { line, position, parent, above } = node;
  const repairs = proposeShifts(drafts, node);
  const propose = (type: Repair['type'], from: number, cost: number, changed?: Line): number =>
    repairs.push({ type, from, to: from + 1, shift: 0, line: changed, cost });
  const isRepeat = (at: number): boolean =>
    drafts[at]?.line.text === drafts[at - 1]?.line.text && drafts[at].index === drafts[at - 1].index + 1;
  const repeat = [position + 1, position].find(isRepeat);
  if (repeat) propose('delete', repeat, SLIP_COSTS.repeat);
  if (fault === 'orphan' && line.kind === 'elif' && line.code.length > 0) {
    const asIf = applyEdits(line.text, [replacement({ start: line.head, end: line.code[0].start }, 'if ')]);
    propose('to-if', position, SLIP_COSTS.elifForIf, readLine(asIf, version));
  }
  const header = fault === 'under-speech' ? parent : above;
  if (
    header?.line.kind === 'speech' &&
    header.position >= position - REACH &&
    header.line.speaker === '' &&
    header.line.body === header.line.start
  ) {
    const asResponse = readLine(applyEdits(header.line.text, [insertion(header.line.start, '- ')]), version);
    propose('to-response', header.position, SLIP_COSTS.lostHyphen, asResponse);
  }
  const isReply = fault === 'dropped' && parent!.line.kind === 'response';
  if (isReply && drafts[endOfRun(drafts, position, node.depth) - 1].line.jump === null)
    propose('jump-last', parent!.position, SLIP_COSTS.earlyJump, { ...parent!.line, jump: null });
  return repairs;
}
