import { escapeEdit, KEEP_AS_TEXT } from '../../analysis/misreadings';
import type { SectionAnalysis } from '../../analysis/section';
import type { TreeFault } from '../../analysis/tree-faults';
import { slipFixes } from '../../analysis/tree-fixes';
import { findingAt, lineFix, refusalSeverity } from '../legacy';
import type { Report } from '../rule';

const MESSAGES: Partial<Record<TreeFault, (keyword: string) => string>> = {
  'no-body': (keyword) => `This "${keyword}" needs at least one indented line under it.`,
  'empty-loop': () => 'This "while" has no indented lines to repeat.',
  'not-a-case': () => 'Only "when" and "else" can stand directly inside a "match".',
  'second-else': () => 'A "match" can have only one "else".',
  'no-origin': () => 'A "|" line must come directly after the speech that it joins.',
  'early-jump': () => 'Speech that continues on the next line cannot jump here.',
};

export function checkBlocks(section: SectionAnalysis, report: Report): void {
  for (const slip of section.slips) {
    const { node } = slip;
    const message = MESSAGES[slip.fault]?.(node.line.kind);
    // A line that is itself misread has been reported, and is only guessed to need a body.
    if (!message || (section.misread.has(node.index) && !slip.refused)) continue;
    const line = section.lines[node.index];
    const fixes = slipFixes(section, slip);
    if (slip.fault === 'no-body' && /^\w+ [a-z]+$/.test(line.text.trim()))
      fixes.push(lineFix(node, KEEP_AS_TEXT, escapeEdit(line)));
    report(findingAt(node, line, { code: 'invalid_syntax', severity: refusalSeverity(slip.refused), message, fixes }));
  }
  for (const { node, misreading, refused } of section.misread.values()) {
    if (!misreading.isProse || !refused) continue;
    const fixes = [lineFix(node, misreading.title, misreading.edit)];
    report(
      findingAt(node, misreading.span, {
        code: 'invalid_syntax',
        severity: 'error',
        message: misreading.message,
        fixes,
      }),
    );
  }
}
