import {
  cueNamed,
  isComputed,
  orderAt,
  placeOf,
  withReturnTo,
  type PlayPosition,
  type Returns,
  type PlayLine,
} from './flow';
import { isCall } from './flow-order';
import type { Project } from './project';

/**
 * - `menu-repeats`: version 3 shows the menu that a `=><` comes back to, and keeps the return.
 * - `menu-dropped`: version 4 uses up that return on a mutation, which shows no menu.
 * - `line-skipped`: a line that ends in `=> END` is taken for the end itself.
 * - `wrong-file`: the menu's responses are looked up in the file that is being left.
 * - `roll-skipped`: the first jump of a `%` group is followed with no roll.
 * - `jump-skipped`: a computed jump that ends a block is taken to lead below the block.
 * - `return-lost`: a `=><` is followed as if it were `=>`.
 */
export type Oversight =
  'menu-repeats' | 'menu-dropped' | 'line-skipped' | 'wrong-file' | 'roll-skipped' | 'jump-skipped' | 'return-lost';

export interface LookAhead {
  returns: Returns;
  /** A menu is found, which a speech is shown with. */
  hasMenu?: boolean;
  /** `at` is the line that is passed over. */
  trap?: { oversight: Oversight; at: PlayPosition; menu: PlayLine };
}

/** The longest run of cues and jumps that is followed, which also ends a circle of them. */
const MAX_HOPS = 100;

/** The line below a cue that opens its section is known without working out the section's order. */
function belowCue(cue: PlayLine): PlayPosition {
  const { nodes } = cue.part.section;
  return placeOf(cue, cue.node === nodes[0] ? (nodes[1] ?? null) : orderAt(cue).after(cue.node));
}

/** The look-ahead works out no jump. One that ends a block still points below that block. */
function pastJump(project: Project, from: PlayLine): PlayPosition | null {
  const { line, parent } = from.node;
  if (!isComputed(line.jump!)) return cueNamed(project, from.script, line.jump!.target);
  return parent && !orderAt(from).siblingAfter(from.node) ? placeOf(from, orderAt(from).after(parent)) : null;
}

/** The menu that cues and jumps of one file lead straight to, with the jumps on the way. */
export function menuFrom(project: Project, start: PlayPosition): { menu: PlayLine; jumps: PlayLine[] } | null {
  const jumps: PlayLine[] = [];
  let at: PlayPosition | null = start;
  for (let hops = 0; hops < MAX_HOPS && at?.node && at.script === start.script; hops++) {
    const { kind, jump }: PlayLine['node']['line'] = at.node.line;
    if (kind === 'response') return { menu: at, jumps };
    if (kind !== 'cue' && kind !== 'jump') break;
    if (jump) jumps.push(at);
    at = jump ? pastJump(project, at) : belowCue(at);
  }
  return null;
}

/** The line that a speech or mutation points to, if that is in its own file. */
function lineAfter(project: Project, from: PlayLine): PlayPosition | null {
  const jump = orderAt(from).jumpOf(from.node);
  if (!jump) return orderAt(from).leadsToGap(from.node) ? null : placeOf(from, orderAt(from).after(from.node));
  const cue = isComputed(jump) ? null : cueNamed(project, from.script, jump.target);
  if (cue?.script !== from.script) return null;
  return jump.returns ? cue : belowCue(cue);
}

export const isRolled = (jump: PlayLine): boolean =>
  jump.node.line.gate !== null || (orderAt(jump).groupOf(jump.node)?.length ?? 0) > 1;

function passedOver(found: ReturnType<typeof menuFrom>, kept: PlayPosition | null): LookAhead['trap'] {
  if (!found) return undefined;
  const { menu, jumps } = found;
  for (const at of jumps) {
    const jump = at.node.line.jump!;
    if (isComputed(jump)) return { oversight: 'jump-skipped', at, menu };
    if (isRolled(at)) return { oversight: 'roll-skipped', at, menu };
    if (jump.returns && at !== kept) return { oversight: 'return-lost', at, menu };
  }
  return undefined;
}

function lookPastEnd(project: Project, from: PlayLine, end: PlayPosition, returns: Returns): LookAhead {
  const back = returns[returns.length - 1];
  const found = menuFrom(project, back);
  const isForeign = back.script !== from.script;
  if (!found || (isForeign && found.menu !== back)) return { returns };
  const left = project.version === 4 ? returns.slice(0, -1) : returns;
  const trapped = (oversight: Oversight, stack = left): LookAhead => ({
    returns: stack,
    hasMenu: true,
    trap: { oversight, at: end, menu: found.menu },
  });
  if (isForeign) return trapped('wrong-file', returns);
  if (from.node.line.kind === 'mutation') return project.version === 4 ? trapped('menu-dropped') : { returns };
  if (end.node && (end.node.line.kind !== 'jump' || isRolled(end))) return trapped('line-skipped');
  if (project.version === 3) return trapped('menu-repeats');
  const trap = passedOver(found, null);
  return { returns: trap ? left : returns, hasMenu: true, trap };
}

/**
 * As it runs a speech or a mutation, the game looks ahead for a menu to show with it. That look follows cues, jumps and
 * one return by rules of its own, and so can change what is played.
 */
export function lookAhead(project: Project, from: PlayLine, open: Returns): LookAhead {
  const next = lineAfter(project, from);
  if (!next) return { returns: open };
  const jump = next.node?.line.jump;
  if (open.length > 0 && (!next.node || (jump?.target === 'END' && !jump.returns)))
    return lookPastEnd(project, from, next, open);
  const call = orderAt(from).jumpOf(from.node)?.returns ? from : next.node && isCall(next.node.line) ? next : null;
  const returns = call ? withReturnTo(call, open) : open;
  const found = from.node.line.kind === 'speech' ? menuFrom(project, next) : null;
  return { returns, hasMenu: found !== null, trap: passedOver(found, call) };
}
