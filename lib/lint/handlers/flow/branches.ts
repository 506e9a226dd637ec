import type { Section } from '@/lib/project';
import { orderOf } from '@/lib/project/flow-order';
import { contentOf, type TreeNode } from '@/lib/script';
import { replacement, sliceOf } from '@/lib/text/edits';
import type { BranchFinding } from '../../analysis/flow/branches';
import { editFix, lineFix } from '../../fixes';
import type { DraftFix, Handlers } from '../handler';
import { quote } from '../../wording';
import { linesFrom, movedAbove, movedBelow, removal } from './edits';

function testFirstFix(section: Section, branch: TreeNode, wider: TreeNode): DraftFix {
  const title = 'Test this branch first';
  const lines = linesFrom(section, branch);
  if (wider.line.kind !== 'if') return editFix(title, movedAbove(section, lines, wider));
  const indent = wider.line.text.slice(0, wider.line.head);
  const moved = `${indent}if ${section.text.slice(branch.offset + branch.line.body, lines.end).trimStart()}`;
  const opening = { start: wider.offset, end: wider.offset + wider.line.head };
  return editFix(title, [replacement(opening, `${moved}\n${indent}el`), removal(lines)]);
}

export const BRANCH_HANDLERS: Handlers<BranchFinding> = {
  'covered-branch': {
    code: 'broken_flow',
    describe({ section, where, cover }) {
      const never = 'The game never takes this branch.';
      if (!cover) return { message: `${never} The tests above it leave no case over.`, fixes: [] };
      const earlier = quote(contentOf(cover.node.line));
      const reasons = {
        same: `${earlier} above is the same test.`,
        wider: `${earlier} above already covers it.`,
        passed: `${earlier} above has ruled it out.`,
      };
      return {
        message: `${never} ${reasons[cover.how]}`,
        fixes: cover.how === 'wider' ? [testFirstFix(section, where, cover.node)] : [],
      };
    },
  },
  'covered-value': {
    code: 'broken_flow',
    describe({ where, span, removal: spare }) {
      const value = quote(sliceOf(where.line.text, span));
      return {
        message: `The game never takes this case for ${value}, which is already covered before it.`,
        fixes: [lineFix(where, `Remove ${value} here`, replacement(spare, ''))],
      };
    },
  },
  'early-else': {
    code: 'broken_flow',
    describe: ({ section, where }) => ({
      message: 'The game fails at the end of this "else", because a "when" comes below it.',
      fixes: [
        editFix(
          'Move the "else" to the end',
          movedBelow(section, linesFrom(section, where), orderOf(section).statementOf(where).at(-1)!),
        ),
      ],
    }),
  },
};
