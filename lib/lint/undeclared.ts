import { addTo, keyed } from '@/lib/collections';
import { Names } from '@/lib/game';
import { SCENE_GROUP } from '@/lib/model/records';
import { createPacer } from '@/lib/pacer';
import type { Project } from '@/lib/project';
import { guessMember } from './analysis/names/guess-member';
import { homesOf, type Home } from './analysis/names/homes';
import { nameFindingsIn } from './analysis/names/in-file';
import { isSurelySlip } from '@/lib/text/nearness';
import type { Declaration } from './problem';

/** A name that the scripts use and nothing declares. */
export interface UndeclaredName {
  /** As the scripts write it: `GameState.gold`, or `gordon`. No two are the same. */
  label: string;
  declaration: Declaration;
  /** Lines count from 1. */
  uses: { fileId: string; line: number }[];
  /** The known or commoner name that it is probably a slip for. */
  likelyMeant?: string;
}

interface Use {
  fileId: string;
  line: number;
  home: Home;
}

/** A slip is seldom made more than twice, unless the line was copied. */
const isRareBeside = (uses: number, others: number): boolean => others >= uses * (uses <= 2 ? 2 : 5);

const labelOf = (name: string, { autoloadName, member }: Home, isLeading: boolean): string =>
  member && (!isLeading || autoloadName === name) ? `${autoloadName}.${member.name}` : name;

async function gatherUses(project: Project, names: Names, pace: () => Promise<void>): Promise<Map<string, Use[]>> {
  const uses = new Map<string, Use[]>();
  for (const script of project.scripts) {
    const context = { version: project.version, names, scope: names.scope(script.usings) };
    for (const { finding, line } of nameFindingsIn(script, context)) {
      const isLeading = finding.check === 'unknown-name';
      const home = homesOf(finding, context).find(({ needsUsing }) => !needsUsing);
      if (home) addTo(uses, labelOf(finding.name, home, isLeading), { fileId: script.id, line: line + 1, home });
      await pace();
    }
    await pace();
  }
  return uses;
}

function declarationOf(label: string, uses: readonly Use[], globals: ReadonlySet<string>, names: Names): Declaration {
  const { autoloadName, member } = uses[0].home;
  if (globals.has(label) || !member) return { autoloadName: label };
  // Files with different `using` lines all reach the scene.
  const isAgreed = uses.every(({ home }) => home.autoloadName === autoloadName);
  const seen = uses.flatMap(({ home }) => home.member?.use ?? []);
  return { autoloadName: isAgreed ? autoloadName : SCENE_GROUP, member: guessMember(member.name, seen, names) };
}

/** Gives, for a label, the known or commoner one that it is a likely slip for. */
function slipFinder(uses: ReadonlyMap<string, readonly Use[]>, names: Names): (label: string) => string | undefined {
  // By what stands before a name's dot, which for a leading name is nothing.
  const siblingsOf = keyed((owner: string): Map<string, number> => {
    const known = owner === '' ? names.scope([]).list() : (names.globals.get(owner)?.member.type.members() ?? []);
    const telling = known.filter(({ origin }) => origin !== 'engine');
    return new Map(telling.map(({ name }) => [name, Infinity]));
  });
  const count = (owner: string, name: string, more: number): unknown =>
    siblingsOf(owner).set(name, (siblingsOf(owner).get(name) ?? 0) + more);
  for (const [label, { length }] of uses) {
    const [first, member] = label.split('.');
    count('', first, length);
    if (member) count(first, member, length);
  }
  const commoner = (owner: string, name: string): string | undefined => {
    const own = siblingsOf(owner).get(name)!;
    if (own === Infinity) return undefined;
    for (const [other, times] of siblingsOf(owner))
      if (isRareBeside(own, times) && isSurelySlip(name, other)) return other;
    return undefined;
  };
  return (label) => {
    const [first, member] = label.split('.');
    const leading = commoner('', first);
    const meant = member && !leading ? commoner(first, member) : undefined;
    return (leading ?? meant) && [leading ?? first, ...(member ? [meant ?? member] : [])].join('.');
  };
}

/** Every undeclared name, the most used first. Declaring them all leaves none, and needs no change to any text. */
export async function findUndeclared(project: Project, known: Names): Promise<UndeclaredName[]> {
  // With nothing declared, lint would let every name pass.
  const names = known.isEmpty ? new Names([{ autoloadName: SCENE_GROUP, members: [] }]) : known;
  const pace = createPacer();
  const byLabel = await gatherUses(project, names, pace);
  const globals = new Set([...byLabel.values()].flatMap((uses) => uses.map(({ home }) => home.autoloadName)));
  const meantBy = slipFinder(byLabel, names);
  const found: UndeclaredName[] = [];
  for (const [label, uses] of byLabel) {
    const declaration = declarationOf(label, uses, globals, names);
    const places = uses.map(({ fileId, line }) => ({ fileId, line }));
    found.push({ label, declaration, uses: places, likelyMeant: meantBy(label) });
    await pace();
  }
  return found.sort((a, b) => b.uses.length - a.uses.length);
}
