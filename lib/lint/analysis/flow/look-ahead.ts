import { oncePer } from '@/lib/collections';
import { fileNode, type Project, type Script, type Section } from '@/lib/project';
import {
  cueNamed,
  isComputed,
  keyOf,
  orderAt,
  placeOf,
  returnPointOf,
  type PlayPosition,
  type PlayLine,
} from '@/lib/project/flow';
import { isRolled, lookAhead, menuFrom, type Oversight } from '@/lib/project/flow-look-ahead';
import { continuesGroup, orderOf } from '@/lib/project/flow-order';
import { isStatement, type Line, type TreeNode } from '@/lib/script';
import type { Found, Report } from '../analysis';

/** `where` is the jump that goes wrong, and `at` the line that the game passes over. */
export type LookAheadFinding = Found<'menu-after-jump', { oversight: Oversight; at: PlayPosition }>;

/** A file's walks are cut short once they have passed this many lines, which bounds the work. */
const MAX_WALKED = 5000;

/** These are blamed on the jump that is passed, and not on the `=><` that leads to it. */
const PASSED_JUMPS: readonly Oversight[] = ['roll-skipped', 'jump-skipped', 'return-lost'];

/** The look-ahead stops at these. */
const WALLS = new Set<Line['kind']>(['speech', 'mutation', 'if', 'match', 'while']);

/** The lines that play can reach from a place before it returns, without those of the cues that it calls. */
function walkFrom(project: Project, start: PlayPosition, readable: ReadonlySet<Script>, limit: number): PlayPosition[] {
  const reached = new Map([[keyOf(start), start]]);
  for (const at of reached.values()) {
    if (!at.node || reached.size > limit) continue;
    const order = orderAt(at);
    const jump = order.jumpOf(at.node);
    const cue = jump && !jump.returns ? cueNamed(project, at.script, jump.target) : null;
    for (const next of order
      .waysOn(at.node)
      .map((node) => placeOf(at, node))
      .concat(cue ?? []))
      if (readable.has(next.script)) reached.set(keyOf(next), next);
  }
  return [...reached.values()];
}

const isEnd = ({ node }: PlayPosition): boolean => !node || node.line.jump?.target === 'END';

const isBareEnd = (at: PlayPosition): boolean => isEnd(at) && (!at.node || at.node.line.kind === 'jump');

const isShown = (at: PlayPosition): at is PlayLine =>
  at.node?.line.kind === 'speech' || at.node?.line.kind === 'mutation';

/** What goes wrong when a `=><` comes straight back to a menu. */
function trapOnReturn(project: Project, call: PlayLine, walk: (start: PlayPosition) => PlayPosition[]): Facts | null {
  const back = returnPointOf(call);
  const cue = menuFrom(project, back) && cueNamed(project, call.script, call.node.line.jump!.target);
  for (const from of cue ? walk(cue).filter(isShown) : []) {
    const { trap } = lookAhead(project, from, [back]);
    if (!trap || PASSED_JUMPS.includes(trap.oversight)) continue;
    // A return that is kept does no harm if play never ends the cue.
    if (trap.oversight !== 'menu-repeats' || walk(trap.menu).some(isEnd)) return trap;
  }
  return null;
}

type Facts = Pick<LookAheadFinding, 'oversight' | 'at'>;

function isWallBelow(lines: readonly Line[], node: TreeNode): boolean {
  let at = node.index + 1;
  while (at < lines.length && !isStatement(lines[at])) at++;
  const below: Line | undefined = lines[at];
  if (!below || below.depth > node.depth || below.isSimultaneous || below.isRandom) return false;
  return WALLS.has(below.kind) || (below.kind === 'jump' && below.jump!.target === 'END');
}

/** The jumps that the look-ahead can get wrong. */
export function riskyJumpsIn({ jumps, lines }: Section): TreeNode[] {
  const risky: TreeNode[] = [];
  for (let at = 0; at < jumps.length; at++) {
    const node = jumps[at];
    const { line } = node;
    const opensGroup = line.isRandom && !continuesGroup(node);
    if (!line.jump!.returns && !opensGroup && !isComputed(line.jump!)) continue;
    if (line.isRandom || node.previous?.line.kind === 'cue' || !isWallBelow(lines, node)) risky.push(node);
  }
  return risky;
}

/** The speech that a cue or a jump comes straight after. */
const speechBeforeJumpsOf = oncePer((section: Section): TreeNode[] =>
  section.nodes.filter((node) => {
    if (node.line.kind !== 'speech' || node.line.isSimultaneous || node.parent?.line.kind === 'speech') return false;
    const kind = orderOf(section).after(node)?.line.kind ?? 'cue';
    return node.line.jump !== null || kind === 'cue' || kind === 'jump';
  }),
);

export function findLookAheadTraps(
  project: Project,
  jumps: readonly PlayLine[],
  readable: ReadonlySet<Script>,
  report: Report<LookAheadFinding>,
): void {
  const walks = new Map<string, PlayPosition[]>();
  let walked = 0;
  const walk = (start: PlayPosition): PlayPosition[] => {
    const reached = walks.get(keyOf(start)) ?? walkFrom(project, start, readable, MAX_WALKED - walked);
    walks.set(keyOf(start), reached);
    return (walked += reached.length) > MAX_WALKED ? [] : reached;
  };
  const reportAt = ({ part, node }: PlayLine, { oversight, at }: Facts): void =>
    report({ check: 'menu-after-jump', where: fileNode(part, node), span: node.line, oversight, at });

  /** Jumps straight to a menu, which go wrong if speech leads straight to them. */
  const exposed = new Map<string, PlayLine>();
  for (const jump of jumps) {
    const { line, previous } = jump.node;
    const trap = line.jump!.returns ? trapOnReturn(project, jump, walk) : null;
    if (trap) reportAt(jump, trap);
    else if (
      menuFrom(project, jump) &&
      (isRolled(jump) || isComputed(line.jump!) || (previous?.line.kind === 'cue' && !isBareEnd(returnPointOf(jump))))
    )
      exposed.set(keyOf(jump), jump);
  }
  if (exposed.size === 0) return;
  const { script } = jumps[0];
  for (const part of script.parts) {
    for (const node of speechBeforeJumpsOf(part.section)) {
      const { trap } = lookAhead(project, { script, part, node }, []);
      const jump = trap && exposed.get(keyOf(trap.at));
      if (jump && exposed.delete(keyOf(jump))) reportAt(jump, trap);
    }
  }
}
