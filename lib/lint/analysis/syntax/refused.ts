import { contentOf, isIdentifier, type NumberedLine, type TreeNode } from '@/lib/script';
import type { Span } from '@/lib/text/edits';
import { checkEach, type Found, type Report } from '../analysis';
import type { SectionAnalysis } from '../section';
import type { BadCueName } from './cue-names';

export type RefusedFinding =
  | BadCueName
  | Found<'lone-id', { above: TreeNode | null }>
  | Found<'bad-using'>
  | Found<'unclosed-jump-value'>
  | Found<'simultaneous-jump'>
  | Found<'unread-gate'>;

const at = (node: TreeNode, span: Span): { where: TreeNode; span: Span; refused: boolean } => ({
  where: node,
  span,
  refused: !node.ignored,
});

function isLoneId(node: TreeNode, next: TreeNode | undefined): boolean {
  const { line } = node;
  const id = line.markup?.id;
  return !!id && line.kind === 'speech' && id.start === line.head && id.end === line.end && next?.parent !== node;
}

function findLoneIds({ nodes }: SectionAnalysis, report: Report<RefusedFinding>): void {
  nodes.forEach((node, position) => {
    if (isLoneId(node, nodes[position + 1])) report({ check: 'lone-id', ...at(node, node.line), above: node.above });
  });
}

function checkUsing(where: NumberedLine, report: Report<RefusedFinding>): void {
  if (where.line.kind === 'using' && !isIdentifier(where.line.name))
    report({ check: 'bad-using', where, span: where.line, refused: true });
}

function checkJump(node: TreeNode, report: Report<RefusedFinding>): void {
  const jump = node.line.jump!;
  if (jump.target[0] === '{' && jump.target[1] === '{' && !jump.target.includes('}}'))
    report({ check: 'unclosed-jump-value', ...at(node, jump) });
}

function checkUnusual(node: TreeNode, report: Report<RefusedFinding>): void {
  const { line } = node;
  if (line.isSimultaneous && contentOf(line).includes(' =>'))
    report({ check: 'simultaneous-jump', ...at(node, line.jump ?? line) });
  if (line.kind === 'response' && line.hasUnreadGate) report({ check: 'unread-gate', ...at(node, line) });
}

/** What the compiler refuses in a single line, its expressions aside. */
export function findRefusedLines(section: SectionAnalysis, report: Report<RefusedFinding>): void {
  if (section.ids.length > 0) findLoneIds(section, report);
  checkEach(section.directives, checkUsing, report, section);
  checkEach(section.jumps, checkJump, report, section);
  checkEach(section.unusual, checkUnusual, report, section);
}
