import { fileNode, type Project, type Script, type Section } from '@/lib/project';
import {
  cueNamed,
  keyOf,
  lineNumberOf,
  orderAt,
  placeOf,
  withReturnTo,
  type PlayPosition,
  type Returns,
  type PlayLine,
} from '@/lib/project/flow';
import { orderOf, type Next } from '@/lib/project/flow-order';
import { contentOf, isDot, type Line, type TreeNode } from '@/lib/script';
import type { Finding, FindingStream, Rule, SectionContext } from '../../rule';
import { conditionClaim } from './model/claims';
import { Knowledge } from './model/knowledge';
import { isAssignment, makesCall, tokensOf } from './model/tokens';

/** `isTested` when the loop has conditions, none of which it can change. */
type Facts = { isTested: boolean };

interface Step {
  at: PlayLine;
  returns: Returns;
  /** The ways that are yet to be tried, each with the answer that its line's test gave. */
  ways: Way[];
  taken?: Way;
}

interface Way {
  to: PlayPosition;
  returns: Returns;
  holds?: boolean;
}

/** Longer loops are let be, which keeps the work linear. */
const MAX_LOOP = 200;
const UNAWAITED = /^(?:do!|\$>>) /;

/** True for a line that shows nothing and cannot wait. A call or a signal might, and a `%` line might go elsewhere. */
function isSilent({ line }: TreeNode): boolean {
  switch (line.kind) {
    case 'cue':
    case 'jump':
    case 'else':
      return !line.isRandom;
    case 'mutation':
      return isAssignment(line) || UNAWAITED.test(contentOf(line));
    case 'if':
    case 'elif':
    case 'while':
      return !makesCall(line);
    default:
      return false;
  }
}

/** Whether silent lines lead from a cue out of its section, or from a cue or `while` back to itself. */
function goesOnSilently(section: Section, start: TreeNode): boolean {
  const reached = new Set<Next>(orderOf(section).waysOn(start));
  for (const node of reached) {
    if (node === start || (node === null && start.line.kind === 'cue')) return true;
    if (reached.size > MAX_LOOP) return false;
    if (node === null || !isSilent(node)) continue;
    if (node.line.jump && node.line.jump.target !== 'END' && start.line.kind === 'cue') return true;
    for (const next of orderOf(section).waysOn(node)) reached.add(next);
  }
  return false;
}

/** Every silent loop passes such a cue or `while`. */
function mayStartLoop(node: TreeNode, { section }: SectionContext): boolean {
  const next: TreeNode | undefined = section.nodes[node.position + 1];
  return (!next || isSilent(next)) && isSilent(node) && goesOnSilently(section, node);
}

function waysFrom(project: Project, at: PlayLine, returns: Returns): Way[] {
  const { jump, kind } = at.node.line;
  if (!jump) {
    const ways = orderAt(at).waysOn(at.node);
    const isTest = kind !== 'mutation' && ways.length > 1;
    return ways.map((next, index) => ({ to: placeOf(at, next), returns, holds: isTest ? index === 0 : undefined }));
  }
  if (jump.target === 'END') return [{ to: { ...at, node: null }, returns }];
  const cue = cueNamed(project, at.script, jump.target);
  return cue ? [{ to: cue, returns: jump.returns ? withReturnTo(at, returns) : returns }] : [];
}

/** The names that an assignment writes through, without the global that holds them. */
function namesWritten(line: Line): string[] {
  const tokens = tokensOf(line);
  const target = tokens.slice(
    isDot(tokens[1]) ? 2 : 0,
    tokens.findIndex(({ type }) => type === 'assignment'),
  );
  return target.filter(({ type }) => type === 'name' || type === 'index').map(({ text }) => text);
}

/** Once round, a loop goes on for ever if its tests can all come out that way and nothing in it changes them. */
function isEndless(tests: readonly Step[], loop: readonly Step[]): boolean {
  if (tests.length === 0) return true;
  const mutations = loop.map(({ at }) => at.node.line).filter(({ kind }) => kind === 'mutation');
  const written = new Set(mutations.flatMap(namesWritten));
  if (mutations.some(makesCall) || tests.some(({ at }) => tokensOf(at.node.line).some(({ text }) => written.has(text))))
    return false;
  const claims = tests.map(({ at }) => conditionClaim(at.node.line.code[0].expression));
  if (claims.some(({ kind }) => kind === 'unknown')) return false;
  return !tests.reduce((known, { taken }, at) => known.given(claims[at], taken!.holds!), Knowledge.NONE).isImpossible;
}

/** The line that closes a loop: its last jump in this file, or else its `while`. */
function closerOf(script: Script, loop: readonly Step[]): PlayLine | undefined {
  const own = loop.map(({ at }) => at).filter((at) => at.script === script);
  const jumps = own.filter(({ node }) => node.line.jump && node.line.jump.target !== 'END');
  return (
    jumps.sort((a, b) => lineNumberOf(b) - lineNumberOf(a))[0] ?? own.find(({ node }) => node.line.kind === 'while')
  );
}

/** A depth-first search over silent lines, which looks at each once for every return that is open there. */
function* findSilentLoops(project: Project, script: Script, starts: readonly PlayLine[]): FindingStream<Facts> {
  const readable = project.reachOf(script);
  /** The depth of each line on the path, and -1 once it has been left. */
  const depths = new Map<string, number>();
  const path: Step[] = [];
  const keyFor = (at: PlayPosition, returns: Returns): string => `${keyOf(at)} ${returns.slice(-1).map(keyOf)}`;
  const closers = new Set<string>();

  function judge(loop: readonly Step[]): Finding<Facts> | undefined {
    const tests = loop.filter(({ taken }) => taken!.holds !== undefined);
    const closer = closerOf(script, loop);
    if (!closer || closers.has(keyOf(closer)) || !isEndless(tests, loop)) return undefined;
    closers.add(keyOf(closer));
    return { where: fileNode(closer.part, closer.node), span: closer.node.line, isTested: tests.length > 0 };
  }

  function enter({ to, returns }: Way): Finding<Facts> | undefined {
    if (!to.node)
      return returns.length > 0 ? enter({ to: returns[returns.length - 1], returns: returns.slice(0, -1) }) : undefined;
    if (!isSilent(to.node) || !readable.has(to.script)) return undefined;
    const key = keyFor(to, returns);
    const depth = depths.get(key);
    if (depth === undefined) depths.set(key, path.push({ at: to, returns, ways: waysFrom(project, to, returns) }) - 1);
    else if (depth >= 0 && path.length - depth <= MAX_LOOP) return judge(path.slice(depth));
    return undefined;
  }

  for (const start of starts) {
    yield enter({ to: start, returns: [] });
    for (let step = path.at(-1); step; step = path.at(-1)) {
      step.taken = step.ways.pop();
      if (!step.taken) depths.set(keyFor(step.at, path.pop()!.returns), -1);
      yield step.taken && enter(step.taken);
    }
  }
}

export const silentLoop: Rule<Facts> = {
  check: 'silent-loop',
  code: 'broken_flow',
  leads: { cue: mayStartLoop, while: mayStartLoop },
  onFile: ({ project, script }, { leads }) => findSilentLoops(project, script, leads),
  describe: ({ isTested }) => ({
    message: isTested
      ? 'This loop shows nothing and never changes what it tests, so once in it the game crashes.'
      : 'This loop shows nothing and has no way out, so the game goes round until it crashes.',
    fixes: [],
  }),
};
