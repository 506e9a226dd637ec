import { gateEnding, type AddonVersion, type TreeNode } from '@/lib/script';
import { insertion, sliceOf, type TextEdit } from '@/lib/text/edits';
import { editFix } from '../../fixes';
import { meantPosition, type RecoveredSection } from '../../recover/section';
import type { DraftFix, Rule } from '../../rule';
import { shiftEdits } from '../flow/model/edits';

/** Drops the `if` and puts its condition on each of its responses. */
function foldIntoResponses(section: RecoveredSection, position: number, version: AddonVersion): DraftFix[] {
  const header = section.meant[position];
  const { code, text } = section.lines[header.index];
  if (code.length !== 1 || code[0].expression.fault || code[0].expression.tokens.at(-1)!.type === 'comment') return [];
  const gate = ` [if ${sliceOf(text, code[0]).trim()}${gateEnding(version)}`;
  const edits: TextEdit[] = [{ start: header.offset, end: header.offset + text.length + 1, text: '' }];
  let node: TreeNode | undefined;
  for (let at = position + 1; (node = section.meant[at])?.depth > header.depth; at++) {
    const line = section.lines[node.index];
    edits.push(...shiftEdits(section, node, node, -1));
    if (node.parent !== header) continue;
    if (line.kind !== 'response' || line.gate) return [];
    edits.push(insertion(node.offset + line.speechEnd, gate));
  }
  const hasOtherBranch = node?.previous === header && (node.line.kind === 'elif' || node.line.kind === 'else');
  return hasOtherBranch ? [] : [editFix('Move the condition onto the response', edits)];
}

/** `position` is the `if`'s, in the mended tree. */
export const splitMenu: Rule<{ section: RecoveredSection; position: number }> = {
  check: 'split-menu',
  code: 'misread_syntax',
  on: {
    if(where, { section }, written) {
      const position = section.meant === section.nodes ? written : meantPosition(section, where);
      const header = section.meant[position];
      if (header?.previous?.line.kind !== 'response' || header.index !== where.index) return;
      const first = section.meant[position + 1];
      return (
        first?.parent === header && first.line.kind === 'response' && { where, span: where.line, section, position }
      );
    },
  },
  describe: ({ section, position }, { version }) => ({
    message: 'An "if" ends the menu above it, so the game will offer these responses separately.',
    fixes: foldIntoResponses(section, position, version),
  }),
};
