import { gateEnding, type AddonVersion, type TreeNode } from '@/lib/script';
import { insertion, shifted, sliceOf, type TextEdit } from '@/lib/text/edits';
import type { SectionAnalysis } from '../../analysis/section';
import { reindent } from '../../analysis/tree-fixes';
import type { Fix } from '../legacy';
import type { Warn } from './warn';

/** Drops the `if` and puts its condition on each of its responses. */
function foldIntoResponses(section: SectionAnalysis, position: number, version: AddonVersion): Fix[] {
  const header = section.meant[position];
  const { code, text } = section.lines[header.index];
  if (code.length !== 1 || code[0].expression.fault || code[0].expression.tokens.at(-1)!.type === 'comment') return [];
  const gate = ` [if ${sliceOf(text, code[0]).trim()}${gateEnding(version)}`;
  const edits: TextEdit[] = [{ start: header.offset, end: header.offset + text.length + 1, text: '' }];
  let node: TreeNode | undefined;
  for (let at = position + 1; (node = section.meant[at])?.depth > header.depth; at++) {
    const line = section.lines[node.index];
    edits.push(shifted(reindent(line, line.depth - 1), node.offset));
    if (node.parent !== header) continue;
    if (line.kind !== 'response' || line.gate) return [];
    edits.push(insertion(node.offset + line.speechEnd, gate));
  }
  const hasOtherBranch = node?.previous === header && (node.line.kind === 'elif' || node.line.kind === 'else');
  return hasOtherBranch ? [] : [{ kind: 'edit', title: 'Move the condition onto the response', edits }];
}

export function checkMenus(section: SectionAnalysis, warn: Warn, version: AddonVersion): void {
  const { meant } = section;
  for (let position = 1; position < meant.length; position++) {
    const first = meant[position];
    if (first.line.kind !== 'response') continue;
    const header = first.above!;
    if (first.parent !== header || header.line.kind !== 'if' || header.previous?.line.kind !== 'response') continue;
    const message = 'An "if" ends the menu above it, so the game will offer these responses separately.';
    warn(header, section.lines[header.index], message, ...foldIntoResponses(section, position - 1, version));
  }
}
