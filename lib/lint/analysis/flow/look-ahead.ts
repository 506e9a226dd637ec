import { oncePer } from '@/lib/collections';
import { place, type Project, type Script, type Section } from '@/lib/project';
import { cueNamed, keyOf, orderAt, placeOf, returnPointOf, type Place, type Stop } from '@/lib/project/flow';
import { isRolled, lookAhead, menuFrom, type Oversight } from '@/lib/project/flow-look-ahead';
import { continuesGroup, orderOf } from '@/lib/project/flow-order';
import type { TreeNode } from '@/lib/script';
import type { Found, Report } from '../analysis';

/** The spot is the jump that goes wrong, and `at` the line that the game passes over. */
export type LookAheadFinding = Found<'menu-after-jump', { oversight: Oversight; at: Place }>;

/** Longer walks are cut short, which keeps the work linear. */
const MAX_WALK = 1000;

/** The lines that play can reach from a place before it returns, without those of the cues that it calls. */
function walkFrom(project: Project, start: Place, readable: ReadonlySet<Script>): Place[] {
  const reached = new Map([[keyOf(start), start]]);
  for (const at of reached.values()) {
    if (!at.node || reached.size > MAX_WALK) continue;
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

const isEnd = ({ node }: Place): boolean => !node || node.line.jump?.target === 'END';

const isBareEnd = (at: Place): boolean => isEnd(at) && (!at.node || at.node.line.kind === 'jump');

const isShown = (at: Place): at is Stop => at.node?.line.kind === 'speech' || at.node?.line.kind === 'mutation';

/** What goes wrong when a `=><` comes straight back to a menu. */
function trapOnReturn(project: Project, call: Stop, walk: (start: Place) => Place[]): Facts | null {
  const back = returnPointOf(call);
  const cue = menuFrom(project, back) && cueNamed(project, call.script, call.node.line.jump!.target);
  for (const from of cue ? walk(cue).filter(isShown) : []) {
    const { trap } = lookAhead(project, from, [back]);
    if (!trap || trap.oversight === 'roll-skipped' || trap.oversight === 'return-lost') continue;
    // A return that is kept does no harm if play never ends the cue.
    if (trap.oversight !== 'menu-repeats' || walk(trap.menu).some(isEnd)) return trap;
  }
  return null;
}

type Facts = Pick<LookAheadFinding, 'oversight' | 'at'>;

/** The jumps that the look-ahead can get wrong. */
const riskyJumpsOf = oncePer((section: Section) =>
  section.jumps.filter((node) => node.line.jump!.returns || (node.line.isRandom && !continuesGroup(node))),
);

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
  script: Script,
  readable: ReadonlySet<Script>,
  report: Report<LookAheadFinding>,
): void {
  const walks = new Map<string, Place[]>();
  const walk = (start: Place): Place[] => {
    if (!walks.has(keyOf(start))) walks.set(keyOf(start), walkFrom(project, start, readable));
    return walks.get(keyOf(start))!;
  };
  const reportAt = ({ part, node }: Stop, { oversight, at }: Facts): void =>
    report({ check: 'menu-after-jump', spot: place(part, node), span: node.line, oversight, at });

  /** Jumps straight to a menu, which go wrong if speech leads straight to them. */
  const exposed = new Map<string, Stop>();
  for (const part of script.parts) {
    if (part.section.jumps.length === 0) continue;
    for (const node of riskyJumpsOf(part.section)) {
      const jump = { script, part, node };
      const trap = node.line.jump!.returns ? trapOnReturn(project, jump, walk) : null;
      const matters = isRolled(jump) || (node.previous?.line.kind === 'cue' && !isBareEnd(returnPointOf(jump)));
      if (trap) reportAt(jump, trap);
      else if (matters && menuFrom(project, jump)) exposed.set(keyOf(jump), jump);
    }
  }
  for (const part of exposed.size > 0 ? script.parts : []) {
    for (const node of speechBeforeJumpsOf(part.section)) {
      const { trap } = lookAhead(project, { script, part, node }, []);
      const jump = trap && exposed.get(keyOf(trap.at));
      if (jump && exposed.delete(keyOf(jump))) reportAt(jump, trap);
    }
  }
}
