import { contentOf, isIdentifier, type TreeNode } from '@/lib/script';
import type { Span } from '@/lib/text/edits';
import type { Found, Report } from '../analysis';
import type { SectionAnalysis } from '../section';
import type { BadCueName } from './cue-names';

export type RefusedFinding =
  | BadCueName
  | Found<'lone-id', { above: TreeNode | null }>
  | Found<'bad-using'>
  | Found<'unclosed-jump-value'>
  | Found<'simultaneous-jump'>
  | Found<'unread-gate'>;

const at = (node: TreeNode, span: Span) => ({ spot: node, span, refused: !node.ignored });

function isLoneId(node: TreeNode, next: TreeNode | undefined): boolean {
  const { line } = node;
  const id = line.markup?.id;
  return !!id && line.kind === 'speech' && id.start === line.head && id.end === line.end && next?.parent !== node;
}

/** What the compiler refuses in a single line, its expressions aside. */
export function findRefusedLines(section: SectionAnalysis, report: Report<RefusedFinding>): void {
  if (section.ids.length > 0) {
    section.nodes.forEach((node, position, nodes) => {
      if (isLoneId(node, nodes[position + 1])) report({ check: 'lone-id', ...at(node, node.line), above: node.above });
    });
  }
  section.directives.forEach((spot) => {
    if (spot.line.kind === 'using' && !isIdentifier(spot.line.name))
      report({ check: 'bad-using', spot, span: spot.line, refused: true });
  });
  section.jumps.forEach((node) => {
    const jump = node.line.jump!;
    if (jump.target.startsWith('{{') && !jump.target.includes('}}'))
      report({ check: 'unclosed-jump-value', ...at(node, jump) });
  });
  section.unusual.forEach((node) => {
    const { line } = node;
    if (line.isSimultaneous && contentOf(line).includes(' =>'))
      report({ check: 'simultaneous-jump', ...at(node, line.jump ?? line) });
    if (line.kind === 'response' && line.hasUnreadGate) report({ check: 'unread-gate', ...at(node, line) });
  });
}
