import { addTo, groupBy } from '@/lib/collections';
import type { Names } from '@/lib/game';
import { SCENE_GROUP } from '@/lib/model/records';
import type { Pausing } from '@/lib/pausing';
import type { Project } from '@/lib/project';
import { isSurelySlip } from '@/lib/text/nearness';
import { contextOf } from '@/lib/typing';
import { homesOf, unknownNamesIn, type Home } from '@/lib/undeclared';

/** One use of an undeclared name, with the likeliest home that its own line suggests. Lines count from 1. */
export interface Use extends Home {
  fileId: string;
  line: number;
  /** A member written with no global before it. */
  isBare: boolean;
  /** The globals whose members its file can write bare. */
  reached: readonly string[];
}

/** A global or a member, with its uses however they are written. A global's include those of its members. */
export interface Candidate {
  name: string;
  /** The member's group. Null for a global. */
  home: string | null;
  uses: Use[];
}

export const isCall = ({ member }: Use): boolean => member?.use.kind === 'method';

export function* usesIn(project: Project, names: Names): Pausing<Use[]> {
  const uses: Use[] = [];
  for (const script of project.scripts) {
    const context = contextOf(script, project, names);
    const reached = [...context.scope.usings, ...context.scope.reached];
    for (const unknown of unknownNamesIn(script, context)) {
      const home = unknown && homesOf(unknown, context).find(({ needsUsing }) => !needsUsing);
      const isBare = unknown?.kind === 'leading' && home?.autoloadName !== unknown.name;
      if (home) uses.push({ ...home, fileId: script.id, line: unknown.line + 1, isBare, reached });
      yield;
    }
    yield;
  }
  return uses;
}

const globalsOf = (uses: readonly Use[]): string[] =>
  [...groupBy(uses, ({ autoloadName }) => autoloadName)]
    .sort((a, b) => b[1].length - a[1].length)
    .flatMap(([name]) => (name === SCENE_GROUP ? [] : [name]));

/** Where the bare uses of one name belong. The scene is the last resort, since a name there hides a missing `using`. */
function homeOfBare(bare: readonly Use[], dotted: readonly Use[]): (use: Use) => string {
  const isCalled = bare.some(isCall);
  const named = globalsOf(dotted.filter((use) => isCall(use) === isCalled));
  if (named.length > 0) return ({ reached }) => named.find((global) => reached.includes(global)) ?? named[0];
  const [global = SCENE_GROUP, ...others] = globalsOf(bare);
  // An action or an object that is also used without the `using` line is likelier the scene's. A value outlasts it.
  const isValue = bare.every(({ member }) => member!.use.kind === 'property' && !member!.use.next);
  const isAgreed =
    others.every((other) => isSurelySlip(other, global)) &&
    (isValue || bare.every(({ autoloadName }) => autoloadName !== SCENE_GROUP));
  return () => (isAgreed ? global : SCENE_GROUP);
}

/** One for each thing that could be declared, the most used first. */
export function* candidatesOf(all: readonly Use[], names: Names): Pausing<Candidate[]> {
  const globals = groupBy(all, ({ autoloadName }) => autoloadName);
  for (const known of [SCENE_GROUP, ...names.globals.keys()]) globals.delete(known);
  const byName = new Map<string, Use[]>();
  for (const use of all) {
    const name = use.member?.name;
    if (name === undefined) continue;
    if (use.isBare && globals.has(name)) addTo(globals, name, { ...use, autoloadName: name, member: undefined });
    else addTo(byName, name, use);
  }
  const candidates = [...globals].map(([name, uses]): Candidate => ({ name, home: null, uses }));
  for (const [name, uses] of byName) {
    const [bare, dotted] = [uses.filter(({ isBare }) => isBare), uses.filter(({ isBare }) => !isBare)];
    const homeOf = homeOfBare(bare, dotted);
    for (const [home, own] of groupBy(uses, (use) => (use.isBare ? homeOf(use) : use.autoloadName)))
      candidates.push({ name, home, uses: own });
    yield;
  }
  return candidates.sort((a, b) => b.uses.length - a.uses.length);
}
