import { readExpression, type TreeNode } from '@/lib/script';
import { replacement } from '@/lib/text/edits';
import type { SectionAnalysis } from '../../analysis/section';
import { lineFix, quote } from '../legacy';
import type { Warn } from './warn';

/** An `elif` or `else` with text that the game does not take as its condition. */
function checkLaterBranch(node: TreeNode, warn: Warn): void {
  const { line } = node;
  const rest = line.text.slice(line.body, line.end);
  const condition = rest.trim().replace(/^if(?=\W)/, '');
  const isCondition = !readExpression(condition.replace(/:$/, ''), true).fault;
  const asElif = replacement({ start: line.head, end: line.end - condition.trimStart().length }, 'elif ');
  if (line.kind === 'elif') {
    const message = `The game finds no condition after this "elif", so it is always true.`;
    warn(node, line, message, ...(isCondition ? [lineFix(node, 'Add the space', asElif)] : []));
  } else if (!/^\s*:?\s*(?:#.*)?$/.test(rest.slice(0, 200))) {
    const fixes = isCondition && node.parent?.line.kind !== 'match' ? [lineFix(node, 'Change to "elif"', asElif)] : [];
    if (/^:?\.$/.test(rest))
      fixes.push(lineFix(node, 'Remove the full stop', { start: line.end - 1, end: line.end, text: '' }));
    warn(node, line, `The game ignores ${quote(rest.trim())} after "else".`, ...fixes);
  }
}

export function checkDirectives(section: SectionAnalysis, warn: Warn): void {
  section.unusual.forEach((node) => {
    const { line } = node;
    if ((line.kind === 'elif' || line.kind === 'else') && line.code.length === 0) checkLaterBranch(node, warn);
    if (line.head > line.start && !line.isRandom) {
      const split = replacement({ start: line.head - 1, end: line.head }, `\n${'\t'.repeat(line.depth + 1)}`);
      const fixes = line.kind === 'mutation' ? [lineFix(node, 'Make it a "%" block', split)] : [];
      warn(
        node,
        { start: line.start, end: line.head - 1 },
        'The game ignores "%" before this kind of line, so it is not random.',
        ...fixes,
      );
    }
  });
  section.directives.forEach((spot) => {
    const { line } = spot;
    if (line.kind !== 'import' || line.importPath) return;
    const straight = [...line.text.matchAll(/[“”]/g)].map(({ index }) => ({ start: index, end: index + 1, text: '"' }));
    const fixes = straight.length > 0 ? [lineFix(spot, 'Straighten the quotes', ...straight)] : [];
    if (line.start > 0) fixes.push(lineFix(spot, 'Unindent this line', { start: 0, end: line.start, text: '' }));
    warn(spot, line, 'The game skips this line. An import is unindented: import "res://a.dialogue" as name', ...fixes);
  });
}
