import type { Section } from '@/lib/project';
import { orderOf } from '@/lib/project/flow-order';
import { contentOf, type TreeNode } from '@/lib/script';
import { replacement } from '@/lib/text/edits';
import { asGuess, editFix } from '../../fixes';
import type { DraftFix, Findings, Rule, SectionContext } from '../../rule';
import { quote } from '../../wording';
import { branchAt, followsTest } from './model/branches';
import { caseClaims, conditionClaim, type Claim } from './model/claims';
import { linesFrom, movedAbove, removal } from './model/edits';
import { implies, Knowledge } from './model/knowledge';
import { claimOf, MAX_LOOK_BACK, type Tested } from './model/tested';

type Facts = { section: Section; where: TreeNode };

/** After `== true` and `== false`, an `else` is still there for a value that is null. */
const isFallback = ({ line, previous }: TreeNode): boolean =>
  line.kind === 'else' &&
  (previous?.line.code[0]?.expression.tokens.some(({ text }) => text === 'true' || text === 'false') ?? false);

function check(where: TreeNode, { section }: SectionContext): Findings<Facts> {
  const covered = followsTest(where) && branchAt(section, where).covered;
  return covered && !(covered === 'exhausted' && isFallback(where)) && { section, where, span: where.line };
}

const claimAt = ({ line: { kind, code } }: TreeNode): Claim =>
  kind === 'when' ? caseClaims(code[0].expression)[0].claim : conditionClaim(code[0].expression);

/** The earlier test that rules a claim out by itself. */
function coverOf(claim: Claim, before: Tested | null): Tested | undefined {
  for (let at = before, count = 0; at && count < MAX_LOOK_BACK; at = at.before, count++)
    if (Knowledge.NONE.given(claimOf(at), at.holds).given(claim, true).isImpossible) return at;
  return undefined;
}

function testFirstFix(section: Section, branch: TreeNode, wider: TreeNode): DraftFix {
  const title = 'Test this branch first';
  const lines = linesFrom(section, branch);
  if (wider.line.kind !== 'if') return editFix(title, movedAbove(section, lines, wider));
  const indent = wider.line.text.slice(0, wider.line.head);
  const moved = `${indent}if ${section.text.slice(branch.offset + branch.line.body, lines.end).trimStart()}`;
  const opening = { start: wider.offset, end: wider.offset + wider.line.head };
  return editFix(title, [replacement(opening, `${moved}\n${indent}el`), removal(lines)]);
}

export const coveredBranch: Rule<Facts> = {
  check: 'covered-branch',
  code: 'broken_flow',
  on: { if: check, elif: check, else: check, when: check },
  describe({ section, where }) {
    const never = 'The game never takes this branch.';
    const { before, covered } = branchAt(section, where);
    const cover = covered === 'ruled-out' && coverOf(claimAt(where), before);
    if (!cover) return { message: `${never} The tests above it leave no case over.`, fixes: [] };
    const earlier = `${never} ${quote(contentOf(cover.node.line))} above`;
    const order = orderOf(section);
    if (order.statementOf(cover.node) !== order.statementOf(where))
      return { message: `${earlier} has ruled it out.`, fixes: [] };
    if (implies(claimOf(cover), claimAt(where))) return { message: `${earlier} is the same test.`, fixes: [] };
    return { message: `${earlier} already covers it.`, fixes: [asGuess(testFirstFix(section, where, cover.node))] };
  },
};
