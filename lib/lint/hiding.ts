import type { FileFinding } from './rule';
import { RULES, rulesOf, type Area } from './rules';

type Key = (found: FileFinding) => unknown;

/** An echo is left out when a cause has the same key. A finding with no key takes no part. */
export interface Hiding {
  causes: readonly string[];
  echoes: readonly string[];
  key: Key;
  echoKey?: Key;
}

const checksOf = (area: Area): string[] => rulesOf(area).map(({ check }) => check);

const EVERY_CHECK = RULES.map(({ check }) => check);
const SLIPS = checksOf('slips');
const INDENTS = ['space-indent', 'refused-indent'];
const INLINE_BRANCHES = ['bracket-in-inline-if', 'extra-inline-branch', 'mutation-in-inline-else'];
const FAULTY_CODE = ['refused-code', 'unreadable-code'];

const sameLine: Key = ({ line }) => line;

const meantAs =
  (kind: 'cue' | 'import'): Key =>
  ({ finding: { meant } }) =>
    meant?.kind === kind && meant.name !== '' ? meant.name : undefined;

/** Which finding hides which, for the whole linter. Each row is applied to what the earlier ones left. */
export const HIDING: readonly Hiding[] = [
  // Only the start of such a line is read.
  { causes: ['long-line'], echoes: EVERY_CHECK, key: sameLine },
  { causes: ['id-after-speaker'], echoes: ['misread-speaker'], key: sameLine },
  // Until a line is read as it was meant, what else seems wrong in it comes of the wrong reading.
  { causes: SLIPS, echoes: EVERY_CHECK.filter((check) => !SLIPS.includes(check)), key: sameLine },
  // What is indented under a slip that only the whole file could settle.
  {
    causes: ['misread-start'],
    echoes: ['over-indent'],
    key: sameLine,
    echoKey: ({ finding: { under, where }, line }) => under && line - where.index + under.index,
  },
  // After a special space the whole line is text to the game.
  {
    causes: INDENTS,
    echoes: [...FAULTY_CODE, 'ignored-gate', 'misplaced-gate', 'unpaired-condition-tag', 'sentence-speaker'],
    key: sameLine,
  },
  // A colon inside code or between paired tags cuts the line where no speaker was meant to end.
  {
    causes: ['colon-in-code', 'tag-split-by-colon'],
    echoes: ['sentence-speaker', 'misspelt-speaker', 'tag-in-speaker', 'loose-bracket', ...INLINE_BRANCHES],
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
  },
  {
    causes: [...FAULTY_CODE, 'code-bracket', 'ignored-gate', 'misplaced-gate'],
    echoes: ['unpaired-condition-tag', 'unread-gate'],
    key: sameLine,
  },
  { causes: FAULTY_CODE, echoes: ['ignored-gate', 'misplaced-gate'], key: sameLine },
  {
    causes: [...INDENTS, 'loose-bracket', 'code-bracket', 'unread-gate'],
    echoes: [...checksOf('markup'), 'misspelt-speaker'],
    key: sameLine,
  },
  { causes: ['extra-inline-branch'], echoes: ['unpaired-condition-tag'], key: sameLine },
  { causes: ['ignored-gate', 'misplaced-gate', 'sentence-speaker'], echoes: ['tag-in-speaker'], key: sameLine },
  { causes: ['tag-in-speaker'], echoes: ['misspelt-speaker', ...INLINE_BRANCHES], key: sameLine },
  // What else seems wrong in `(gold => 5)` or `gold +== 1` comes of the slipped operator.
  { causes: ['missing-value'], echoes: checksOf('code'), key: sameLine },
  // One character that the game cannot read stands for the others in its line, which the same fix mends.
  {
    causes: FAULTY_CODE,
    echoes: FAULTY_CODE,
    key: ({ finding: { isOddCharacter }, line }) => (isOddCharacter ? line : undefined),
  },
  // The speech in `if rich: Mira: Hello` is no part of the condition.
  {
    causes: ['one-line-block'],
    echoes: [...FAULTY_CODE, 'code-bracket', 'text-after-else', ...checksOf('code'), ...checksOf('names')],
    key: sameLine,
  },
  // A jump to a cue, or through an import, whose own line has a slip is left to that line's problem.
  {
    causes: EVERY_CHECK,
    echoes: ['unknown-cue'],
    key: meantAs('cue'),
    echoKey: ({ finding }) => finding.where.line.jump?.target,
  },
  {
    causes: EVERY_CHECK,
    echoes: ['started-cue'],
    key: meantAs('cue'),
    echoKey: ({ rule, finding }) => rule.subject!(finding),
  },
  {
    causes: [...SLIPS, 'skipped-import'],
    echoes: ['unknown-cue'],
    key: meantAs('import'),
    echoKey: ({ finding }) => finding.where.line.jump?.target.split('/', 1)[0],
  },
  // A `using` line that is only mistyped is not missing too.
  {
    causes: [...SLIPS, 'bad-using', 'unknown-using'],
    echoes: ['missing-using', 'imported-using'],
    key: ({ finding }) => ((finding.meant ?? finding.where.line).kind === 'using' ? 'using' : undefined),
    echoKey: () => 'using',
  },
  // Its fix may add the same line.
  { causes: ['missing-using'], echoes: ['imported-using'], key: () => 'using' },
  {
    causes: ['misspelt-value', 'unknown-member'],
    echoes: ['misspelt-key'],
    key: ({ line, finding }) => `${line} ${finding.span.start}`,
  },
  { causes: ['split-roll'], echoes: ['never-played'], key: sameLine },
  // Where a section does not compile, or is misread, where its lines lead is a guess.
  {
    causes: EVERY_CHECK,
    echoes: checksOf('flow'),
    key: ({ rule: { check }, finding, part }) =>
      finding.refused || check === 'misread-start' || check === 'orphan-branch' ? part : undefined,
    echoKey: ({ part }) => part,
  },
];

/** One of these stands for all of its kind in a file. */
export const ONCE_A_FILE: readonly string[] = ['missing-using'];
