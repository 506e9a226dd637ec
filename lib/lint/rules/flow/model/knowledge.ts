import { denial, type Bound, type Claim } from './claims';

/** Bounds that hold together, the latest first. */
interface World {
  bound: Bound;
  rest: World | null;
}

/** Past these limits, what else is known is let go. That can only miss a finding, and keeps the work linear. */
const MAX_WORLDS = 32;
const MAX_BOUNDS = 100;

function allows({ relation, value }: Bound, candidate: Bound['value']): boolean {
  if (relation === '==' || relation === '!=') return (candidate === value) === (relation === '==');
  if (typeof candidate === 'string') return true;
  const limit = value as number;
  if (relation === '<' || relation === '<=') return candidate < limit || (relation === '<=' && candidate === limit);
  return candidate > limit || (relation === '>=' && candidate === limit);
}

/** Whether some value keeps within all the bounds that a world puts on its latest subject. */
function isPossible(world: World): boolean {
  const bounds: Bound[] = [];
  let low = -Infinity;
  let high = Infinity;
  let pinned: Bound['value'] | undefined;
  for (let at: World | null = world, count = 0; at && count < MAX_BOUNDS; at = at.rest, count++) {
    const { subject, relation, value } = at.bound;
    if (subject !== world.bound.subject) continue;
    bounds.push(at.bound);
    if (relation === '==') pinned = value;
    else if (relation[0] === '>') low = Math.max(low, value as number);
    else if (relation[0] === '<') high = Math.min(high, value as number);
  }
  if (pinned === undefined && low !== high) return low < high;
  return bounds.every((bound) => allows(bound, pinned ?? low));
}

function narrowed(worlds: readonly (World | null)[], claim: Claim): readonly (World | null)[] {
  switch (claim.kind) {
    case 'unknown':
      return worlds;
    case 'bound':
      return worlds.map((rest) => ({ bound: claim, rest })).filter(isPossible);
    case 'all':
      return claim.parts.reduce(narrowed, worlds);
    case 'any': {
      const either = claim.parts.flatMap((part) => narrowed(worlds, part));
      return either.length > MAX_WORLDS ? worlds : either;
    }
  }
}

/** What can be true of the game's state after some tests. It never changes, so scripts share what they have in common. */
export class Knowledge {
  static readonly NONE = new Knowledge([null]);

  private outcomes: WeakMap<Claim, [fails: Knowledge, holds: Knowledge]> | undefined;

  private constructor(private readonly worlds: readonly (World | null)[]) {}

  get isImpossible(): boolean {
    return this.worlds.length === 0;
  }

  given(claim: Claim, holds: boolean): Knowledge {
    if (claim.kind === 'unknown') return this;
    this.outcomes ??= new WeakMap();
    let both = this.outcomes.get(claim);
    if (!both) {
      both = [new Knowledge(narrowed(this.worlds, denial(claim))), new Knowledge(narrowed(this.worlds, claim))];
      this.outcomes.set(claim, both);
    }
    return both[holds ? 1 : 0];
  }
}

/** True when `narrow` cannot hold unless `wide` does. */
export const implies = (narrow: Claim, wide: Claim): boolean =>
  Knowledge.NONE.given(narrow, true).given(wide, false).isImpossible;

/** A condition that settles itself, such as `met or not met`, is a way to switch lines on or off. */
export const isSettled = (claim: Claim): boolean =>
  claim.kind !== 'bound' &&
  (Knowledge.NONE.given(claim, true).isImpossible || Knowledge.NONE.given(claim, false).isImpossible);
