import { groupBy } from '@/lib/collections';
import type { Part } from '@/lib/project';
import { isSpoken } from '@/lib/script';
import type { Check, Finding } from './analysis';
import { resemblance } from './analysis/names/nearness';
import { HANDLERS } from './handlers';
import { CODE_HANDLERS } from './handlers/code';
import { FLOW_HANDLERS } from './handlers/flow';
import { MARKUP_HANDLERS } from './handlers/markup';
import { NAME_HANDLERS } from './handlers/names';
import { SLIP_HANDLERS } from './handlers/slips';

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
  /** Spares an echo that has a cause of its own after all. */
  spares?: (cause: Finding, echo: Finding) => boolean;
}

const checksOf = (handlers: object): Check[] => Object.keys(handlers) as Check[];

const EVERY_CHECK = checksOf(HANDLERS);
const SLIPS = checksOf(SLIP_HANDLERS);
const MARKUP = checksOf(MARKUP_HANDLERS);
const INDENTS: readonly Check[] = ['space-indent', 'refused-indent'];
const FAULTY_CODE: readonly Check[] = ['refused-code', 'unreadable-code'];

const sameLine: Key = ({ line }) => line;

const speechAbove: Key = ({ finding, part }) =>
  'slip' in finding && finding.slip.fault === 'under-speech'
    ? part.firstLine + finding.slip.node.parent!.index
    : undefined;

const hasOddCharacter = (finding: Finding): boolean =>
  'code' in finding && finding.code?.expression.fault?.type === 'character';

function outlivesSlip(slip: Finding, echo: Finding): boolean {
  if (!('guesses' in slip)) return false;
  const { line } = slip.spot;
  const { meant, span } = slip.guesses[0];
  if (echo.check === 'space-indent') return span.start >= line.start;
  if (echo.check === 'unknown-cue') return meant.jump?.target === line.jump!.target;
  return echo.check === 'loose-bracket' && isSpoken(meant) && echo.span.start >= span.end;
}

function usingMeantBy(finding: Finding): string | undefined {
  const { kind, name } = 'guesses' in finding ? finding.guesses[0].meant : finding.spot.line;
  return kind === 'using' ? name : undefined;
}

const isSameOrSlip = (typed: string, meant: string): boolean => typed === meant || resemblance(typed, meant) !== null;

/** Applied in this order, each to what the earlier ones left. */
const RULES: readonly Rule[] = [
  // Until a line is read as it was meant, what else seems wrong in it comes of the wrong reading.
  { causes: SLIPS, echoes: EVERY_CHECK.filter((check) => !SLIPS.includes(check)), key: sameLine, spares: outlivesSlip },
  // What is indented under a slip that only the whole file could settle.
  { causes: ['misread-start'], echoes: ['over-indent'], key: sameLine, echoKey: speechAbove },
  // After a special space the whole line is text to the game.
  {
    causes: INDENTS,
    echoes: [...FAULTY_CODE, 'ignored-gate', 'misplaced-gate', 'unpaired-condition-tag', 'sentence-speaker'],
    key: sameLine,
    spares: ({ span, spot }) => span.end <= spot.line.start,
  },
  // A colon inside code or between paired tags cuts the line where no speaker was meant to end.
  {
    causes: ['colon-in-code', 'tag-split-by-colon'],
    echoes: ['sentence-speaker', 'misspelt-speaker', 'tag-in-speaker', 'loose-bracket'],
    key: sameLine,
  },
  // A loose bracket shifts where the line's tags end.
  {
    causes: ['loose-bracket'],
    echoes: [
      ...FAULTY_CODE,
      'code-bracket',
      'unpaired-condition-tag',
      'unclosed-jump-value',
      'unread-gate',
      'ignored-gate',
    ],
    key: sameLine,
    spares: (cause, echo) =>
      FAULTY_CODE.includes(echo.check) && 'loose' in cause && cause.loose.every(({ opener }) => opener === '('),
  },
  {
    causes: [...FAULTY_CODE, 'code-bracket', 'ignored-gate', 'misplaced-gate'],
    echoes: ['unpaired-condition-tag', 'unread-gate'],
    key: sameLine,
  },
  { causes: FAULTY_CODE, echoes: ['ignored-gate', 'misplaced-gate'], key: sameLine },
  {
    causes: [...INDENTS, 'loose-bracket', 'code-bracket', 'unread-gate'],
    echoes: [...MARKUP, 'misspelt-speaker'],
    key: sameLine,
  },
  { causes: ['extra-inline-branch'], echoes: ['unpaired-condition-tag'], key: sameLine },
  { causes: ['ignored-gate', 'misplaced-gate', 'sentence-speaker'], echoes: ['tag-in-speaker'], key: sameLine },
  { causes: ['tag-in-speaker'], echoes: ['misspelt-speaker'], key: sameLine },
  // What else seems wrong in `(gold => 5)` or `gold +== 1` comes of the slipped operator.
  { causes: ['missing-value'], echoes: checksOf(CODE_HANDLERS), key: sameLine },
  // One character that the game cannot read stands for the others in its line, which the same fix mends.
  {
    causes: FAULTY_CODE,
    echoes: FAULTY_CODE,
    key: ({ finding, line }) => (hasOddCharacter(finding) ? line : undefined),
  },
  // The speech in `if rich: Mira: Hello` is no part of the condition.
  {
    causes: ['one-line-block'],
    echoes: [...FAULTY_CODE, 'code-bracket', 'text-after-else', ...checksOf(CODE_HANDLERS), ...checksOf(NAME_HANDLERS)],
    key: sameLine,
  },
  // A jump to a cue, or through an import, whose own line has a slip is left to that line's problem.
  {
    causes: EVERY_CHECK,
    echoes: ['unknown-cue'],
    key: ({ finding }) => finding.meantCue,
    echoKey: ({ finding }) => finding.spot.line.jump?.target,
  },
  {
    causes: [...SLIPS, 'skipped-import'],
    echoes: ['unknown-cue'],
    key: ({ finding }) => ('meantAlias' in finding ? finding.meantAlias : undefined),
    echoKey: ({ finding }) => finding.spot.line.jump?.target.split('/', 1)[0],
  },
  // A `using` line that is only mistyped is not missing too.
  {
    causes: [...SLIPS, 'bad-using', 'unknown-using'],
    echoes: ['missing-using'],
    key: ({ finding }) => (usingMeantBy(finding) ? 'using' : undefined),
    echoKey: () => 'using',
    spares: (cause, echo) =>
      'autoloads' in echo && !echo.autoloads.some((name) => isSameOrSlip(usingMeantBy(cause)!, name)),
  },
  { causes: ['split-roll'], echoes: ['never-played'], key: sameLine },
  // Where a section does not compile, or is misread, where its lines lead is a guess.
  {
    causes: EVERY_CHECK,
    echoes: checksOf(FLOW_HANDLERS),
    key: ({ finding, part }) =>
      finding.refused || finding.check === 'misread-start' || finding.check === 'orphan-branch' ? part : undefined,
    echoKey: ({ part }) => part,
  },
];

/** One of these stands for all of its kind in a file. */
const ONCE_A_FILE: readonly Check[] = ['missing-using'];

/**
 * Decides, for the whole linter, which finding hides which, so that one cause gives one problem. A cause takes on the
 * refusal of what it hides. Keeps the order.
 */
export function withoutEchoes(found: readonly Located[]): readonly Located[] {
  if (found.length < 2) return found;
  const byCheck = groupBy(found, ({ finding }) => finding.check);
  const hidden = new Set<Located>(ONCE_A_FILE.flatMap((check) => byCheck.get(check)?.slice(1) ?? []));
  const among = (checks: readonly Check[]): Located[] =>
    [...byCheck].flatMap(([check, all]) => (checks.includes(check) ? all.filter((each) => !hidden.has(each)) : []));
  for (const { causes, echoes, key, echoKey = key, spares } of RULES) {
    if (![causes, echoes].every((checks) => checks.some((check) => byCheck.has(check)))) continue;
    const byKey = groupBy(among(causes), key);
    byKey.delete(undefined);
    for (const echo of byKey.size > 0 ? among(echoes) : []) {
      const cause = byKey.get(echoKey(echo))?.find(({ finding }) => !spares?.(finding, echo.finding));
      if (!cause || cause === echo) continue;
      hidden.add(echo);
      if (echo.finding.refused && !cause.finding.refused) cause.finding = { ...cause.finding, refused: true };
    }
  }
  return hidden.size > 0 ? found.filter((located) => !hidden.has(located)) : found;
}
