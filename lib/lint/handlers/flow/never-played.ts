import { orderOf } from '@/lib/project/flow-order';
import { END_TARGETS, type TreeNode } from '@/lib/script';
import { insertion } from '@/lib/text/edits';
import { isPlainJump, type DeadLinesFinding } from '../../analysis/flow/dead-lines';
import { editFix, lineFix } from '../../fixes';
import type { DraftFix, Handler } from '../handler';
import { quote } from '../../wording';
import { linesFrom, movedBelow, reindented, removal } from './edits';

function reasonFor({ first }: DeadLinesFinding): string {
  const { line } = first.previous ?? first.above!;
  if (line.kind === 'while') return 'The loop above never ends.';
  if (line.jump && line.kind !== 'response' && !line.isRandom)
    return `${quote(line.text.slice(line.jump.arrow, line.jump.end))} above leaves first.`;
  if (line.kind === 'response') return 'Every response above jumps away.';
  return `Every ${line.isRandom ? '"%" line' : 'branch'} above jumps away.`;
}

/** A response below a jump was meant for the menu around it, or the jump for the response above. */
function menuFixes({ section, first }: DeadLinesFinding, jump: TreeNode): DraftFix[] {
  if (first.line.kind !== 'response') return [];
  if (jump.line.kind === 'jump' && jump.previous?.line.kind === 'response' && !jump.previous.line.jump)
    return [editFix('Indent the jump under its response', reindented(section, jump, jump, 1))];
  if (first.parent?.line.kind !== 'response') return [];
  const last = orderOf(section).childrenOf(first.parent).at(-1)!;
  return [editFix('Move it out to the menu above', reindented(section, first, last, -1))];
}

function jumpFixes({ section, first, last }: DeadLinesFinding, jump: TreeNode): DraftFix[] {
  const { line } = jump;
  if (!line.jump || line.kind === 'response' || line.isRandom) return [];
  const fixes: DraftFix[] = [];
  if (line.kind === 'jump') {
    const run = section.nodes.filter(
      ({ parent, index }) => parent === first.parent && index >= first.index && index <= last.index,
    );
    const end = run[run.length - 1];
    const own = linesFrom(section, jump);
    if (!run.some(isPlainJump)) fixes.push(editFix('Move the jump below these lines', movedBelow(section, own, end)));
    else if (jump.above) fixes.push(editFix('Remove the jump above', [removal(own)]));
  }
  if (!END_TARGETS.includes(line.jump.target))
    fixes.push(lineFix(jump, 'Come back here, with "=><"', insertion(line.jump.arrow + '=>'.length, '<')));
  return fixes;
}

export const neverPlayed: Handler<DeadLinesFinding> = {
  code: 'broken_flow',
  describe(finding) {
    const { where, first, last } = finding;
    const { previous } = first;
    return {
      message: `The game never plays ${where.index === last.index ? 'this line' : 'these lines'}. ${reasonFor(finding)}`,
      fixes: previous ? [...menuFixes(finding, previous), ...jumpFixes(finding, previous)] : [],
    };
  },
};
