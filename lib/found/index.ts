import { Names } from '@/lib/game';
import type { Declaration } from '@/lib/lint';
import { guessMember } from '@/lib/undeclared';
import { SCENE_GROUP } from '@/lib/model/records';
import type { Pausing } from '@/lib/pausing';
import type { Project } from '@/lib/project';
import { groupLookAlikes, type LookAlikes } from './look-alikes';
import { candidatesOf, usesIn, type Candidate } from './uses';

export interface Spelling {
  /** `GameState.gold`, `GameState`, or a member of the scene's by its name alone. No two are the same. */
  label: string;
  declaration: Declaration;
  /** Lines count from 1. */
  uses: readonly { fileId: string; line: number }[];
  /** How many files write it bare and do not reach its global. */
  filesLackingUsing: number;
}

/** A global or a member that the scripts use and nothing declares. */
export interface FoundName {
  key: string;
  /** More than one when the scripts seem to spell it in several ways. At most one is declared. */
  spellings: Spelling[];
  /** Undefined when the writer has to decide. */
  suggested: Spelling | undefined;
  /** The declared name that it is probably a slip for. */
  likelyMeant: string | undefined;
}

/** The label that the writer chose for each name's key, or null for none. */
export type Choices = ReadonlyMap<string, string | null>;

export interface ChosenName extends FoundName {
  chosen: Spelling | undefined;
}

function spellingOf({ name, home, uses }: Candidate, alike: readonly Candidate[], names: Names): Spelling {
  if (home === null) return { label: name, declaration: { autoloadName: name }, uses, filesLackingUsing: 0 };
  const seen = alike.flatMap((each) => (each.home === null ? [] : each.uses.map(({ member }) => member!.use)));
  const lacking = uses.filter(({ isBare, reached }) => isBare && home !== SCENE_GROUP && !reached.includes(home));
  return {
    label: home === SCENE_GROUP ? name : `${home}.${name}`,
    declaration: { autoloadName: home, member: guessMember(name, seen, names) },
    uses,
    filesLackingUsing: new Set(lacking.map(({ fileId }) => fileId)).size,
  };
}

/** A global that is in no doubt comes with its members, and so needs a row only if it has none. */
const needsRow = ({ spellings, right }: LookAlikes, homes: ReadonlySet<string | null>): boolean =>
  !right || spellings.length > 1 || right.home !== null || !homes.has(right.name);

/** Every undeclared name, the most used first. */
export function* findUndeclared(project: Project, known: Names): Pausing<FoundName[]> {
  // With nothing declared, lint would let every name pass.
  const names = known.isEmpty ? new Names([{ autoloadName: SCENE_GROUP, members: [] }]) : known;
  const candidates = yield* candidatesOf(yield* usesIn(project, names), names);
  const homes = new Set(candidates.map(({ home }) => home));
  const found: FoundName[] = [];
  for (const group of yield* groupLookAlikes(candidates, project, names)) {
    if (!needsRow(group, homes)) continue;
    const spellings = group.spellings.map((each) => spellingOf(each, group.spellings, names));
    found.push({
      key: spellings.map(({ label }) => label).join(' '),
      spellings,
      suggested: group.right && spellings[group.spellings.indexOf(group.right)],
      likelyMeant: group.declared,
    });
    yield;
  }
  return found;
}

/** The names to show, each with the spelling to declare. The members of a global that was not chosen are left out. */
export function withChoices(found: readonly FoundName[], choices: Choices): ChosenName[] {
  const rows = found.map((name) => {
    const label = choices.has(name.key) ? choices.get(name.key) : name.suggested?.label;
    return { ...name, chosen: name.spellings.find((spelling) => spelling.label === label) };
  });
  const passedOver = new Set(
    rows.flatMap(({ spellings, chosen }) =>
      spellings.flatMap((each) => (each === chosen || each.declaration.member ? [] : [each.label])),
    ),
  );
  const isOffered = ({ declaration: { autoloadName, member } }: Spelling): boolean =>
    !member || !passedOver.has(autoloadName);
  return rows
    .map(({ spellings, chosen, ...name }) => ({
      ...name,
      spellings: spellings.filter(isOffered),
      chosen: chosen && isOffered(chosen) ? chosen : undefined,
    }))
    .filter(({ spellings }) => spellings.length > 0);
}
