import { isPauseDue } from '@/lib/pausing';
import type { Section } from '@/lib/project';
import { continuesStatement, isCall, orderOf, waysInOf } from '@/lib/project/flow-order';
import { END_TARGETS, type TreeNode } from '@/lib/script';
import { insertion } from '@/lib/text/edits';
import { asGuess, editFix, lineFix } from '../../fixes';
import type { RecoveredSection } from '../../recover';
import type { DraftFix, FindingStream, Rule } from '../../rule';
import { quote } from '../../wording';
import { indentFixes } from '../structure/tree-fixes';
import { jumpMovedBelow, lastUnder, linesFrom, movedBelow } from './model/edits';

/** `first` and `last` are the ends of a run of lines that play never reaches. `where` skips the jumps that open it. */
type Facts = { section: RecoveredSection; first: TreeNode; last: TreeNode };

const isPlainJump = ({ line }: TreeNode): boolean => line.kind === 'jump' && !line.jump!.returns;

/** Play takes such a line along with another, or the compiler drops it. */
const isCarried = ({ line, parent, ignored }: TreeNode): boolean =>
  ignored || line.isSimultaneous || (parent !== null && (parent.line.kind === 'speech' || parent.line.jump !== null));

/** A quick look at the line below a jump: false if some branch of the statement above it surely goes on. */
function mayCutOff(below: TreeNode): boolean {
  if (below.previous === null || continuesStatement(below)) return below.line.isSimultaneous;
  let member = below.previous;
  if (member.line.kind === 'match' && member !== below.above) {
    member = below.above!;
    while (member.parent !== below.previous) member = member.parent!;
  }
  const { kind } = member.line;
  if (kind === 'if' || kind === 'elif' || kind === 'when') return false;
  for (; continuesStatement(member); member = member.previous!) if (member.above!.line.jump === null) return false;
  return true;
}

function* deadRunsIn(section: RecoveredSection): FindingStream<Facts> {
  const reached = waysInOf(section);
  const { nodes } = section;
  for (let at = 0; at < nodes.length; at++) {
    if (isPauseDue(at)) yield;
    const first = nodes[at];
    if (reached.has(first) || isCarried(first)) continue;
    let where = isPlainJump(first) ? null : first;
    while (at + 1 < nodes.length && !reached.has(nodes[at + 1])) {
      if (!isPlainJump(nodes[++at])) where ??= nodes[at];
      if (isPauseDue(at)) yield;
    }
    // A group that opens with `% =><` may have no way out, which is its own finding.
    const isBelowRolls = first.previous?.line.isRandom && isCall(orderOf(section).statementOf(first.previous)[0].line);
    if (where && !isBelowRolls) yield { section, where, span: where.line, first, last: nodes[at] };
  }
}

function mayHaveDeadLines({ jumps, nodes, text }: Section): boolean {
  for (let at = 0; at < jumps.length; at++) {
    const below = jumps[at].position + 1;
    if (below < nodes.length && !jumps[at].line.jump!.returns && mayCutOff(nodes[below])) return true;
  }
  return text.includes('while ') && /while +true/.test(text);
}

function reasonFor({ first }: Facts): string {
  const { line } = first.previous ?? first.above!;
  if (line.kind === 'while') return 'The loop above never ends.';
  if (line.jump && line.kind !== 'response' && !line.isRandom)
    return `${quote(line.text.slice(line.jump.arrow, line.jump.end))} above leaves first.`;
  if (line.kind === 'response') return 'Every response above jumps away.';
  return `Every ${line.isRandom ? '"%" line' : 'branch'} above jumps away.`;
}

/** The lines go before the jump, as far as their own first jump. */
function moveFix({ section, first, last }: Facts, jump: TreeNode): DraftFix[] {
  const order = orderOf(section);
  let end: TreeNode | undefined;
  for (let at: TreeNode | null = first; at && at.index <= last.index && !isPlainJump(at); at = order.siblingAfter(at))
    end = at;
  if (!end) return [];
  const title = 'Move the jump below these lines';
  if (jump.line.kind === 'jump') return [editFix(title, movedBelow(section, linesFrom(section, jump), end))];
  return [editFix(title, jumpMovedBelow(jump, lastUnder(section, end), jump.depth))];
}

function jumpFixes(facts: Facts, jump: TreeNode): DraftFix[] {
  const { line } = jump;
  if (!line.jump || line.kind === 'response' || line.isRandom) return [];
  const comeBack = lineFix(jump, 'Come back here, with "=><"', insertion(line.jump.arrow + '=>'.length, '<'));
  return [...moveFix(facts, jump), ...(END_TARGETS.includes(line.jump.target) ? [] : [comeBack])];
}

export const neverPlayed: Rule<Facts> = {
  check: 'never-played',
  code: 'broken_flow',
  on: { section: ({ section }) => mayHaveDeadLines(section) && deadRunsIn(section) },
  describe(finding) {
    const { section, where, first, last } = finding;
    const { previous } = first;
    return {
      message: `The game never plays ${where.index === last.index ? 'this line' : 'these lines'}. ${reasonFor(finding)}`,
      fixes: [...indentFixes(section, first), ...(previous ? jumpFixes(finding, previous).map(asGuess) : [])],
    };
  },
};
