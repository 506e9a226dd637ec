import type { Pausing } from '@/lib/pausing';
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
import type { Line, TreeNode } from '@/lib/script';
import { editFix } from '../../fixes';
import type { DraftFix, FindingStream, Finding, Rule, SectionContext } from '../../rule';
import { jumpOnOwnLine } from './model/edits';

/** `where` is the jump that goes wrong, and `at` the line that the game passes over. */
type Facts = { oversight: Oversight; at: PlayPosition };

/** A file's walks are cut short once they have passed this many lines, which bounds the work. */
const MAX_WALKED = 5000;

/** These are blamed on the jump that is passed, and not on the `=><` that leads to it. */
const PASSED_JUMPS: readonly Oversight[] = ['roll-skipped', 'jump-skipped', 'return-lost'];

/** The look-ahead stops at these. */
const WALLS = new Set<Line['kind']>(['speech', 'mutation', 'if', 'match', 'while']);

/** The lines that play can reach from a place before it returns, without those of the cues that it calls. */
function* walkFrom(
  project: Project,
  start: PlayPosition,
  readable: ReadonlySet<Script>,
  limit: number,
): Pausing<PlayPosition[]> {
  const reached = new Map([[keyOf(start), start]]);
  for (const at of reached.values()) {
    if (!at.node || reached.size > limit) continue;
    yield;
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

type Walk = (start: PlayPosition) => Pausing<PlayPosition[]>;

/** What goes wrong when a `=><` comes straight back to a menu. */
function* trapOnReturn(project: Project, call: PlayLine, walk: Walk): Pausing<Facts | null> {
  const back = returnPointOf(call);
  const cue = menuFrom(project, back) && cueNamed(project, call.script, call.node.line.jump!.target);
  for (const from of cue ? (yield* walk(cue)).filter(isShown) : []) {
    yield;
    const { trap } = lookAhead(project, from, [back]);
    if (!trap || PASSED_JUMPS.includes(trap.oversight)) continue;
    // A return that is kept does no harm if play never ends the cue.
    if (trap.oversight !== 'menu-repeats' || (yield* walk(trap.menu)).some(isEnd)) return trap;
  }
  return null;
}

function isWall(below: TreeNode | undefined, depth: number): boolean {
  if (!below || below.depth > depth || below.line.isSimultaneous || below.line.isRandom) return false;
  return WALLS.has(below.line.kind) || (below.line.kind === 'jump' && below.line.jump!.target === 'END');
}

/** A jump that the look-ahead can get wrong. */
function isRisky(node: TreeNode, { section }: SectionContext): boolean {
  const { isRandom, jump } = node.line;
  if (!jump!.returns && !(isRandom && !continuesGroup(node)) && !isComputed(jump!)) return false;
  return isRandom || node.previous?.line.kind === 'cue' || !isWall(section.nodes[node.position + 1], node.depth);
}

/** Speech that a cue or a jump comes straight after. */
function leadsToJump(section: Section, node: TreeNode): boolean {
  if (node.line.kind !== 'speech' || node.line.isSimultaneous || node.parent?.line.kind === 'speech') return false;
  const kind = orderOf(section).after(node)?.line.kind ?? 'cue';
  return node.line.jump !== null || kind === 'cue' || kind === 'jump';
}

const findingAt = ({ part, node }: PlayLine, { oversight, at }: Facts): Finding<Facts> => ({
  where: fileNode(part, node),
  span: node.line,
  oversight,
  at,
});

function* findTraps(project: Project, script: Script, jumps: readonly PlayLine[]): FindingStream<Facts> {
  const readable = project.reachOf(script);
  const walks = new Map<string, PlayPosition[]>();
  let walked = 0;
  function* walk(start: PlayPosition): Pausing<PlayPosition[]> {
    const reached = walks.get(keyOf(start)) ?? (yield* walkFrom(project, start, readable, MAX_WALKED - walked));
    walks.set(keyOf(start), reached);
    return (walked += reached.length) > MAX_WALKED ? [] : reached;
  }

  /** Jumps straight to a menu, which go wrong if speech leads straight to them. */
  const exposed = new Map<string, PlayLine>();
  for (const jump of jumps) {
    const { line, previous } = jump.node;
    const trap = line.jump!.returns ? yield* trapOnReturn(project, jump, walk) : null;
    yield trap ? findingAt(jump, trap) : undefined;
    if (trap || !menuFrom(project, jump)) continue;
    if (isRolled(jump) || isComputed(line.jump!) || (previous?.line.kind === 'cue' && !isBareEnd(returnPointOf(jump))))
      exposed.set(keyOf(jump), jump);
  }
  for (const part of exposed.size > 0 ? script.parts : []) {
    for (const node of part.section.nodes) {
      const trap = leadsToJump(part.section, node) ? lookAhead(project, { script, part, node }, []).trap : undefined;
      const jump = trap && exposed.get(keyOf(trap.at));
      yield jump && exposed.delete(keyOf(jump)) ? findingAt(jump, trap) : undefined;
    }
  }
}

const MESSAGES: Record<Oversight, string> = {
  'menu-repeats':
    'Version 3 keeps coming back to a menu that directly follows a "=><". Put a line of speech between them.',
  'menu-dropped': 'The game never shows the menu below, because the cue that is called here ends with "do" or "set".',
  'line-skipped': 'The game skips the called cue\'s line that ends in "=> END", and shows the menu below at once.',
  'wrong-file':
    'The game fails when a "=><" comes straight back to a menu from another file. Put a line of speech between them.',
  'roll-skipped': 'After speech the game always takes this first "%" jump, because it leads straight to a menu.',
  'jump-skipped':
    'After speech the game passes this jump by, and shows the menu below its block. Put a line of speech above that menu.',
  'return-lost':
    'When speech leads to this cue, the game goes straight to the menu that is called here, and never comes back.',
};

/** The look-ahead does not enter a `%` block, and takes a lone `=> END` for what it is. */
function fixesFor({ oversight, at }: Facts): DraftFix[] {
  if (oversight !== 'roll-skipped' && oversight !== 'line-skipped') return [];
  const { script, part, node } = at as PlayLine;
  if (orderAt(at).simultaneousWith(node).length > 0) return [];
  const edits = jumpOnOwnLine(fileNode(part, node)).map((edit) => ({ ...edit, fileId: script.id }));
  return [editFix('Put the jump on its own line', edits)];
}

export const menuAfterJump: Rule<Facts> = {
  check: 'menu-after-jump',
  code: 'broken_flow',
  leads: { withJump: isRisky },
  onFile: ({ project, script }, { leads }) => findTraps(project, script, leads),
  describe: (finding) => ({ message: MESSAGES[finding.oversight], fixes: fixesFor(finding) }),
};
