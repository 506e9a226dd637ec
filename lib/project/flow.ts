import type { Jump, TreeNode } from '@/lib/script';
import { continuesGroup, orderOf, waysInOf, type Next, type Order } from './flow-order';
import type { Project } from './project';
import type { Part, Script } from './script';

/** A line that play can be at. */
export interface PlayLine {
  script: Script;
  part: Part;
  node: TreeNode;
}

/** A line, or with no node the end of a file. */
export type PlayPosition = PlayLine | { script: Script; part: Part; node: null };

/** Where each open `=><` comes back to, the latest last. */
export type Returns = readonly PlayPosition[];

export const orderAt = ({ part }: PlayPosition): Order => orderOf(part.section);

/** Counts from 1, and is 0 at the end of a file. */
export const lineNumberOf = ({ part, node }: PlayPosition): number => (node ? part.firstLine + node.index + 1 : 0);

export const keyOf = (place: PlayPosition): string => `${place.script.id}:${lineNumberOf(place)}`;

export const isSamePlace = (a: PlayPosition, b: PlayPosition): boolean => a.node === b.node && a.part === b.part;

/** The place of a line of `from`'s section. Off that section's end, play runs on into the next cue. */
export function placeOf({ script, part }: Omit<PlayPosition, 'node'>, next: Next): PlayPosition {
  const following: Part | undefined = next ? undefined : script.parts[part.position + 1];
  return following ? { script, part: following, node: following.section.nodes[0] } : { script, part, node: next };
}

export const topOf = (script: Script): PlayPosition =>
  placeOf({ script, part: script.parts[0] }, script.parts[0].section.nodes[0] ?? null);

/** Where the game starts when it is given no cue. */
export function firstCueOf(script: Script): PlayPosition {
  const [cue] = script.cues.values();
  return cue ? { script, part: cue.part, node: cue.node } : topOf(script);
}

/** The cue that a target names, in this file or an imported one. */
export function cueNamed(project: Project, from: Script, target: string): PlayLine | null {
  const destination = project.resolveJump(from, target);
  if (destination.kind !== 'cue') return null;
  return { script: destination.script, part: destination.cue.part, node: destination.cue.node };
}

export const returnPointOf = (call: PlayLine): PlayPosition => placeOf(call, orderAt(call).returnPoint(call.node));

/** The game's own number for a line. It puts an `=> END` below a file's last one. */
const idOf = ({ part, node }: PlayPosition): string =>
  String(part.firstLine + (node?.index ?? part.section.lines.length));

/**
 * The game does not stack the same return twice running. It compares only how their numbers begin, and so also loses a
 * return to line 12 under one to line 125.
 */
export function withReturnTo(call: PlayLine, returns: Returns): Returns {
  const back = returnPointOf(call);
  const top = returns.at(-1);
  return top?.script === back.script && idOf(top).startsWith(idOf(back)) ? returns : [...returns, back];
}

export const isComputed = ({ target }: Jump): boolean => target.startsWith('{{');

export type ComputedJumpTrap = 'restarts' | 'passes' | 'one-way';

/**
 * What the game makes of a computed jump that it gets wrong. It works one out only on a line that it arrives at, which
 * a response under speech and a later `%` line are not. It then `restarts` at the first cue, or at the end of a block
 * `passes` the jump by. On speech, a computed `=><` is `one-way`.
 */
export function computedJumpTrap(order: Order, node: TreeNode, isUnderSpeech: boolean): ComputedJumpTrap | null {
  const { line, parent } = node;
  if (line.jump === null || !isComputed(line.jump)) return null;
  const { returns } = line.jump;
  const isArrivedAt = !continuesGroup(node) && !(line.kind === 'response' && isUnderSpeech);
  if (isArrivedAt) return returns && line.kind !== 'jump' ? 'one-way' : null;
  const endsBlock = parent !== null && order.siblingAfter(node) === null;
  return endsBlock && (!returns || line.kind === 'jump') ? 'passes' : 'restarts';
}

/** Finds the lines that more than one way leads to, jumps from other files among them. */
export class Joins {
  constructor(private readonly project: Project) {}

  has({ script, part, node }: PlayPosition): boolean {
    let ways = waysInOf(part.section).get(node) ?? 0;
    if (node?.line.kind !== 'cue') return ways > 1;
    if (part.position > 0 && node.above === null)
      ways += waysInOf(script.parts[part.position - 1].section).get(null) ?? 0;
    const jumps = this.project.referencesInto(script).get(node.line.name) ?? [];
    return ways + jumps.filter(({ jump }) => waysInOf(jump.part.section).has(jump.node)).length > 1;
  }
}
