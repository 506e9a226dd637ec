import { groupBy } from '@/lib/collections';
import type { Names } from '@/lib/game';
import { SCENE_GROUP } from '@/lib/model/records';
import { fileNameKey } from '@/lib/model/validation';
import type { Pausing } from '@/lib/pausing';
import type { Project } from '@/lib/project';
import { isSurelySlip, NameIndex } from '@/lib/text/nearness';
import { proseWordsOf, wordsOf } from './prose-words';
import { isCall, type Candidate } from './uses';

/** Candidates that are probably one name, the most used first. */
export interface LookAlikes {
  spellings: Candidate[];
  /** The spelling that the evidence leaves no doubt of. */
  right: Candidate | undefined;
  /** The declared name that they are all likely slips for. */
  declared: string | undefined;
}

/** A slip is seldom made this often, even with copied lines. */
const OWN_NAME_USES = 5;
/** A spelling with this many times the uses of any other is the right one. */
const CLEAR_LEAD = 3;

const isBare = ({ home, uses }: Candidate): boolean => home === null || uses.some((use) => use.isBare);
const isMethod = ({ home, uses }: Candidate): boolean => home !== null && uses.some(isCall);

/** Whether one could have been typed where the other was meant. */
function couldStandFor(a: Candidate, b: Candidate): boolean {
  if (isMethod(a) !== isMethod(b)) return false;
  return a.home === null || b.home === null ? isBare(a) && isBare(b) : a.home === b.home || isBare(a) || isBare(b);
}

class Judge {
  constructor(private readonly prose: ReadonlySet<string>) {}

  /** The words that set a name apart from the other are ones that the scripts' prose has too. */
  isSpeltAsInProse(name: string, other: string): boolean {
    const shared = wordsOf(other);
    const own = wordsOf(name).filter((word) => !shared.includes(word));
    return own.length > 0 && own.every((word) => this.prose.has(word));
  }

  areTwoWords(a: string, b: string): boolean {
    return this.isSpeltAsInProse(a, b) && this.isSpeltAsInProse(b, a);
  }

  areOneName(a: Candidate, b: Candidate): boolean {
    // Their stubs would be one file, so they can never both be declared.
    if (a.home === null && b.home === null && fileNameKey(a.name) === fileNameKey(b.name)) return true;
    if (!couldStandFor(a, b) || !(isSurelySlip(a.name, b.name) || isSurelySlip(b.name, a.name))) return false;
    return Math.min(a.uses.length, b.uses.length) < OWN_NAME_USES && !this.areTwoWords(a.name, b.name);
  }

  rightOf(spellings: readonly Candidate[]): Candidate | undefined {
    const [first, second] = spellings;
    if (!second) return first;
    const inProse = spellings.filter((each) =>
      spellings.every((other) => other.name === each.name || this.isSpeltAsInProse(each.name, other.name)),
    );
    const isFarAhead = first.uses.length >= second.uses.length * CLEAR_LEAD;
    // Where the counts and the prose disagree, the writer decides.
    if (inProse.length === 1)
      return inProse[0] === first || first.uses.length === inProse[0].uses.length ? inProse[0] : undefined;
    return isFarAhead ? first : undefined;
  }
}

/** Gives the declared name that a candidate is a likely slip for, as the scripts would write it. */
function* declaredFinder(names: Names, judge: Judge): Pausing<(candidate: Candidate) => string | undefined> {
  const scope = names.scope([]);
  const known = scope.list().flatMap(({ name, origin }) => (origin === 'engine' ? [] : [name]));
  const index = yield* NameIndex.of(known);
  return (candidate) => {
    const { name, home } = candidate;
    const owner = home === null ? undefined : names.globals.get(home)?.member.type;
    const fits = (other: string): boolean =>
      isBare(candidate) || owner?.member(other) !== undefined || scope.find(other).source === 'scene';
    const meant = index
      .slipsFor(name)
      .map((near) => near.name)
      .find((other) => isSurelySlip(name, other) && fits(other) && !judge.areTwoWords(name, other));
    return meant && owner?.member(meant) ? `${home}.${meant}` : meant;
  };
}

/** `GameState.glod` and a bare `gold` are one member, and so both the global's. */
function inOneHome(spellings: Candidate[]): Candidate[] {
  const homes = spellings.map(({ home }) => home);
  const global = homes.includes(null) ? undefined : homes.find((home) => home !== SCENE_GROUP);
  return spellings.map((each) => (global && each.home === SCENE_GROUP ? { ...each, home: global } : each));
}

/** Most candidates come out alone. They must come in with the most used first. */
export function* groupLookAlikes(
  candidates: readonly Candidate[],
  project: Project,
  names: Names,
): Pausing<LookAlikes[]> {
  if (candidates.length === 0) return [];
  const judge = new Judge(yield* proseWordsOf(project));
  const declaredFor = yield* declaredFinder(names, judge);
  const byName = groupBy(candidates, ({ name }) => name);
  const index = yield* NameIndex.of([...byName.keys()]);
  const groups = new Map<Candidate, Candidate[]>();
  for (const candidate of candidates) {
    const near = index
      .slipsFor(candidate.name)
      .flatMap(({ name }) => (name === candidate.name ? [] : byName.get(name)!));
    const earlier = near.find((other) => groups.has(other) && judge.areOneName(candidate, other));
    const group = earlier ? groups.get(earlier)! : [];
    group.push(candidate);
    groups.set(candidate, group);
    yield;
  }
  const found: LookAlikes[] = [];
  for (const group of new Set(groups.values())) {
    const spellings = inOneHome(group);
    const right = judge.rightOf(spellings);
    const declared = (right ? [right] : spellings).map(declaredFor).find(Boolean);
    found.push({ spellings, right: declared ? undefined : right, declared });
    yield;
  }
  return found;
}
