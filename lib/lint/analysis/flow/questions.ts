import { fileNode, type Project, type Section } from '@/lib/project';
import { orderAt, placeOf, type PlayLine } from '@/lib/project/flow';
import { menuFrom } from '@/lib/project/flow-look-ahead';
import { continuesGroup, orderOf } from '@/lib/project/flow-order';
import type { Line, TreeNode } from '@/lib/script';
import type { Found, Report } from '../analysis';
import { isAssignment, makesCall } from './tokens';

/** The lines from `first` to `last` stand between `question` and its menu. The finding's section starts at `origin`. */
export type QuestionFinding = Found<
  'parted-question',
  { section: Section; origin: number; question: TreeNode; first: TreeNode; last: TreeNode }
>;

const UNSHOWN = new Set<Line['kind']>(['mutation', 'if', 'elif', 'else', 'match', 'when']);
const QUESTION_MARK = /[?？؟]/;

/** Takes the line that follows speech. */
function followsQuestion({ above }: TreeNode): boolean {
  const { text, speechStart, speechEnd } = above!.line;
  return QUESTION_MARK.test(text.slice(speechStart, speechEnd));
}

const onlyAssigns = ({ line }: TreeNode): boolean =>
  line.kind !== 'mutation' || (isAssignment(line) && !makesCall(line));

/** The speech that opens the statement above a line, unless it jumps away. */
function questionAbove(section: Section, first: TreeNode): TreeNode | null {
  const order = orderOf(section);
  const [question] = order.statementOf(first.previous!);
  return order.jumpOf(question) ? null : question;
}

/** Takes the position of a mutation, an `if` or a `match` that follows speech. */
export function checkQuestion(section: Section, position: number, report: Report<QuestionFinding>): void {
  const { nodes } = section;
  const first = nodes[position];
  let last = first;
  let where: TreeNode | undefined;
  let at = position;
  for (; at < nodes.length && nodes[at].depth >= first.depth && UNSHOWN.has(nodes[at].line.kind); at++) {
    if (nodes[at].depth === first.depth) last = nodes[at];
    if (nodes[at].line.kind === 'mutation') where ??= nodes[at];
  }
  if (!where || at === nodes.length || nodes[at].depth > first.depth) return;
  const endsBlock = nodes[at].depth < first.depth;
  // What ends a response is its outcome, and no question for the next menu.
  if (endsBlock ? first.parent?.line.kind === 'response' : nodes[at].line.kind !== 'response') return;
  // After a statement, a call may stage the scene for the menu on purpose.
  if (!followsQuestion(first) && (endsBlock || !nodes.slice(position, at).every(onlyAssigns))) return;
  const next = endsBlock ? orderOf(section).after(last) : nodes[at];
  const question = next?.line.kind === 'response' && !continuesGroup(next) && questionAbove(section, first);
  if (question)
    report({ check: 'parted-question', section, origin: 0, where, span: where.line, question, first, last });
}

/** The first of the mutations that end at `last`, if they follow speech with a question mark. */
function firstAfterQuestion(last: TreeNode | null): TreeNode | null {
  if (last?.line.kind !== 'mutation') return null;
  let first = last;
  while (first.previous?.line.kind === 'mutation') first = first.previous;
  return first.previous?.line.kind === 'speech' && followsQuestion(first) ? first : null;
}

/** The mutations that end a question's cue, or that a jump follows. */
export function partingsIn({ jumps, nodes }: Section): TreeNode[] {
  const partings: TreeNode[] = [];
  for (let at = 0; at < jumps.length; at++) {
    const { line, previous } = jumps[at];
    if (line.kind === 'jump' && firstAfterQuestion(previous) && !line.isRandom) partings.push(previous!);
  }
  if (nodes.length > 0 && firstAfterQuestion(nodes[nodes.length - 1])) partings.push(nodes[nodes.length - 1]);
  return partings;
}

/** A menu in another cue often stands alone, so only speech with a question mark counts as its question. */
export function checkFarQuestion(project: Project, last: PlayLine, report: Report<QuestionFinding>): void {
  const { part, node } = last;
  const first = firstAfterQuestion(node)!;
  const question = questionAbove(part.section, first);
  if (!question || !menuFrom(project, placeOf(last, orderAt(last).after(node)))) return;
  const facts = { section: part.section, origin: part.offset, question, first, last: node };
  report({ check: 'parted-question', where: fileNode(part, first), span: first.line, ...facts });
}
