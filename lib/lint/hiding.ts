import { groupBy } from '@/lib/collections';
import type { Part } from '@/lib/project';
import type { Check, Finding } from './analysis';
import { HANDLERS } from './handlers';
import { FLOW_HANDLERS } from './handlers/flow';

/** A finding at its place in a file. */
export interface Located {
  finding: Finding;
  /** Counted from 0 in the file. */
  line: number;
  part: Part;
  /** Where in the file the finding's own offsets start. */
  origin: number;
}

type Key = (located: Located) => unknown;

/** An echo is left out when a cause has the same key. A finding with no key takes no part. */
interface Rule {
  causes: readonly Check[];
  echoes: readonly Check[];
  key: Key;
  echoKey?: Key;
}

const checksOf = (handlers: object): Check[] => Object.keys(handlers) as Check[];

const EVERY_CHECK: readonly Check[] = [...checksOf(HANDLERS), 'worded'];

/** Applied in this order, each to what the earlier ones left. */
const RULES: readonly Rule[] = [
  // A jump to a cue whose own line has a slip is left to that line's problem.
  {
    causes: EVERY_CHECK,
    echoes: ['unknown-cue'],
    key: ({ finding }) => finding.meantCue,
    echoKey: ({ finding }) => finding.spot.line.jump?.target,
  },
  // Where a section does not compile, where its lines lead is a guess.
  {
    causes: EVERY_CHECK,
    echoes: checksOf(FLOW_HANDLERS),
    key: ({ finding, part }) => (finding.refused ? part : undefined),
    echoKey: ({ part }) => part,
  },
];

/** One of these stands for all of its kind in a file. */
const ONCE_A_FILE: readonly Check[] = [];

/** Decides, for the whole linter, which finding hides which, so that one cause gives one problem. Keeps the order. */
export function withoutEchoes(found: readonly Located[]): readonly Located[] {
  if (found.length < 2) return found;
  const byCheck = groupBy(found, ({ finding }) => finding.check);
  const hidden = new Set<Located>(ONCE_A_FILE.flatMap((check) => byCheck.get(check)?.slice(1) ?? []));
  const among = (checks: readonly Check[]): Located[] =>
    [...byCheck].flatMap(([check, located]) => (checks.includes(check) ? located : []));
  for (const { causes, echoes, key, echoKey = key } of RULES) {
    const suspects = among(echoes);
    if (suspects.length === 0) continue;
    const keys = new Set(among(causes).map((cause) => (hidden.has(cause) ? undefined : key(cause))));
    keys.delete(undefined);
    if (keys.size > 0) for (const suspect of suspects) if (keys.has(echoKey(suspect))) hidden.add(suspect);
  }
  return hidden.size > 0 ? found.filter((located) => !hidden.has(located)) : found;
}
