import { oncePer } from '@/lib/collections';
import { isRealTag, isSentence, type Line, type Tag, type TreeNode } from '@/lib/script';
import { checkEach, type Found, type Report } from '../analysis';
import { isContinuation } from '../repair/tree-faults';
import type { SectionAnalysis } from '../section';

export type SpeechFinding =
  | Found<'ignored-gate', { tag: Tag }>
  /** `standsAlone` is true for speech that could be put under an `if`. */
  | Found<'misplaced-gate', { tag: Tag; standsAlone: boolean }>
  | Found<'sentence-speaker'>
  | Found<'continued-jump', { speechDepth: number }>;

/** An `[if …]` on a response or at the start of a `%` line, which this addon version does not read as its condition. */
export function ignoredGate(line: Line): Tag | undefined {
  if ((line.kind !== 'response' && !line.isRandom) || line.gate || line.text.includes('[/if]')) return undefined;
  return line.markup?.tags.find(
    (tag) => tag.name === 'if' && isRealTag(line, tag) && (line.kind === 'response' || tag.start === line.body),
  );
}

function checkGate(where: TreeNode, report: Report<SpeechFinding>, section: SectionAnalysis): void {
  const { line } = where;
  if (!line.markup!.hasConditionTag) return;
  const ignored = ignoredGate(line);
  if (ignored) return report({ check: 'ignored-gate', where, span: ignored, tag: ignored });
  const tag = line.markup!.tags.find(({ name, end }) => name === 'if' && line.text[end - 2] === '/');
  if (!tag || (section.version === 3 && line.kind === 'speech')) return;
  const standsAlone = line.kind === 'speech' && !line.isRandom && !line.isSimultaneous && !isContinuation(where);
  report({ check: 'misplaced-gate', where, span: tag, tag, standsAlone });
}

/** The continued lines of the mended tree. */
const continuedIn = oncePer(
  ({ meant }: SectionAnalysis) => new Set(meant.filter(isContinuation).map(({ index }) => index)),
);

function checkContinuedJump(where: TreeNode, report: Report<SpeechFinding>, section: SectionAnalysis): void {
  const { line, parent } = where;
  if (line.kind !== 'speech' || !isContinuation(where) || !continuedIn(section).has(where.index)) return;
  report({
    check: 'continued-jump',
    where,
    span: { start: line.jump!.arrow, end: line.end },
    speechDepth: parent!.depth,
  });
}

function checkSpeaker(where: TreeNode, report: Report<SpeechFinding>): void {
  const { line } = where;
  if (isSentence(line.speaker) && !isContinuation(where))
    report({ check: 'sentence-speaker', where, span: { start: line.body, end: line.speechStart - 1 } });
}

/** Parts of spoken lines that the game passes over, or takes for something else. */
export function findSpeechFaults(section: SectionAnalysis, report: Report<SpeechFinding>): void {
  checkEach(section.tagged, checkGate, report, section);
  checkEach(section.unusual, checkSpeaker, report, section);
  if (section.version === 4) checkEach(section.jumps, checkContinuedJump, report, section);
}
