import { contentOf, opensBlock, type NumberedLine, type TreeNode } from '@/lib/script';
import { checkEach, type Found, type Report } from '../analysis';
import type { SectionAnalysis } from '../section';
import { skippedImport, type SkippedImport } from './imports';

export type IgnoredFinding =
  | Found<'elif-without-condition'>
  | Found<'text-after-else', { isInMatch: boolean }>
  | Found<'ignored-random'>
  | Found<'spoken-block-end'>
  | SkippedImport
  /** `position` is the `if`'s, in the section's mended tree. */
  | Found<'split-menu', { section: SectionAnalysis; position: number }>;

const HARMLESS_AFTER_ELSE = /^\s*:?\s*(?:#.*)?$/;

/** Other languages close a block with a word such as `endif`. */
const isBlockEnd = ({ line, previous }: TreeNode): boolean =>
  line.kind === 'speech' &&
  previous !== null &&
  previous.line.kind !== 'response' &&
  opensBlock(previous.line) &&
  /^end ?(?:if|while|match)$/i.test(contentOf(line));

const isIf = ({ line }: TreeNode): boolean => line.kind === 'if';

function findSplitMenus(section: SectionAnalysis, report: Report<IgnoredFinding>): void {
  const { meant, nodes, unusual } = section;
  if (meant === nodes && (unusual.length === 0 || !unusual.some(isIf))) return;
  for (let position = 1; position < meant.length; position++) {
    const first = meant[position];
    if (first.line.kind !== 'response') continue;
    const header = first.above!;
    if (first.parent !== header || header.line.kind !== 'if' || header.previous?.line.kind !== 'response') continue;
    report({ check: 'split-menu', where: header, span: section.lines[header.index], section, position: position - 1 });
  }
}

function checkUnusual(where: TreeNode, report: Report<IgnoredFinding>): void {
  const { line } = where;
  if (line.code.length === 0 && line.kind === 'elif') report({ check: 'elif-without-condition', where, span: line });
  if (
    line.code.length === 0 &&
    line.kind === 'else' &&
    !HARMLESS_AFTER_ELSE.test(line.text.slice(line.body, line.body + 200))
  )
    report({ check: 'text-after-else', where, span: line, isInMatch: where.parent?.line.kind === 'match' });
  if (isBlockEnd(where)) report({ check: 'spoken-block-end', where, span: line });
  if (line.head > line.start && !line.isRandom)
    report({ check: 'ignored-random', where, span: { start: line.start, end: line.head - 1 } });
}

function checkImport(where: NumberedLine, report: Report<IgnoredFinding>): void {
  if (where.line.kind === 'import' && !where.line.importPath) report(skippedImport(where));
}

/** Syntax that compiles, and that the game then passes over. */
export function findIgnoredSyntax(section: SectionAnalysis, report: Report<IgnoredFinding>): void {
  checkEach(section.unusual, checkUnusual, report, section);
  checkEach(section.directives, checkImport, report, section);
  findSplitMenus(section, report);
}
