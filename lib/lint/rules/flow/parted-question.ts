import { fileNode, type Project, type Section } from '@/lib/project';
import { orderAt, placeOf, type PlayLine } from '@/lib/project/flow';
import { menuFrom } from '@/lib/project/flow-look-ahead';
import { continuesGroup, orderOf } from '@/lib/project/flow-order';
import { contentOf, type Line, type TreeNode } from '@/lib/script';
import { shifted } from '@/lib/text/edits';
import { editFix, ranked } from '../../fixes';
import type { Finding, Rule, SectionContext } from '../../rule';
import { quote } from '../../wording';
import { lastUnder, linesFrom, movedAbove } from './model/edits';
import { MAX_LOOK_BACK, namesIn } from './model/tested';
import { isAssignment, makesCall } from './model/tokens';

/** The lines from `first` to `last` stand between `question` and its menu. The finding's section starts at `origin`. */
type Facts = { section: Section; origin: number; question: TreeNode; first: TreeNode; last: TreeNode };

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

function checkNear(first: TreeNode, { section }: SectionContext): Finding<Facts> | null {
  if (first.previous?.line.kind !== 'speech') return null;
  const { nodes } = section;
  let last = first;
  let where: TreeNode | undefined;
  let at = first.position;
  for (; at < nodes.length && nodes[at].depth >= first.depth && UNSHOWN.has(nodes[at].line.kind); at++) {
    if (at > first.position + MAX_LOOK_BACK) return null;
    if (nodes[at].depth === first.depth) last = nodes[at];
    if (nodes[at].line.kind === 'mutation') where ??= nodes[at];
  }
  if (!where || at === nodes.length || nodes[at].depth > first.depth) return null;
  const endsBlock = nodes[at].depth < first.depth;
  // What ends a response is its outcome, and no question for the next menu.
  if (endsBlock ? first.parent?.line.kind === 'response' : nodes[at].line.kind !== 'response') return null;
  // After a statement, a call may stage the scene for the menu on purpose.
  if (!followsQuestion(first) && (endsBlock || !nodes.slice(first.position, at).every(onlyAssigns))) return null;
  const next = endsBlock ? orderOf(section).after(last) : nodes[at];
  const question = next?.line.kind === 'response' && !continuesGroup(next) && questionAbove(section, first);
  return question ? { section, origin: 0, where, span: where.line, question, first, last } : null;
}

/** The first of the mutations that end at `last`, if they follow speech with a question mark. */
function firstAfterQuestion(last: TreeNode): TreeNode | null {
  let first = last;
  while (first.previous?.line.kind === 'mutation') first = first.previous;
  return first.previous?.line.kind === 'speech' && followsQuestion(first) ? first : null;
}

/** A menu in another cue often stands alone, so only speech with a question mark counts as its question. */
function checkFar(project: Project, at: PlayLine): Finding<Facts> | undefined {
  const { part, node: last } = at;
  const { section, offset: origin } = part;
  const first = firstAfterQuestion(last)!;
  const question = questionAbove(section, first);
  if (!question || !menuFrom(project, placeOf(at, orderAt(at).after(last)))) return undefined;
  return { where: fileNode(part, first), span: first.line, section, origin, question, first, last };
}

const namesUsed = (lines: readonly Line[]): string[] =>
  lines.flatMap(({ code }) => code.flatMap(({ expression }) => namesIn(expression)));

export const partedQuestion: Rule<Facts> = {
  check: 'parted-question',
  code: 'broken_flow',
  on: { mutation: checkNear, if: checkNear, match: checkNear },
  leads: {
    mutation(node, { section }) {
      const next: TreeNode | undefined = section.nodes[node.position + 1];
      const leavesCue = !next || (next.previous === node && next.line.kind === 'jump' && !next.line.isRandom);
      return leavesCue && firstAfterQuestion(node) !== null;
    },
  },
  *onFile({ project }, { leads }) {
    for (const lead of leads) yield checkFar(project, lead);
  },
  describe({ section, origin, where, question, first, last }) {
    const end = lastUnder(section, last);
    const spoken = namesUsed(section.lines.slice(question.index, first.index));
    const changesQuestion = namesUsed(section.lines.slice(first.index, end.index + 1)).some((name) =>
      spoken.includes(name),
    );
    const edits = movedAbove(section, linesFrom(section, first, last), question).map((edit) => shifted(edit, origin));
    const title = `Move ${first === end ? 'this line' : 'these lines'} above the speech`;
    const keyword = quote(contentOf(where.line).split(' ', 1)[0]);
    const fix = { ...editFix(title, edits), remedy: 'move above the question' };
    // An indented menu of one may be an answer of the menu above, with a tab too many.
    const next: TreeNode | undefined = section.nodes[end.position + 1];
    const mayBeTabOff = next?.parent?.line.kind === 'response' && orderOf(section).statementOf(next).length === 1;
    return {
      message: `The game clears the speech above to run this ${keyword} line, and shows the menu on an empty balloon.`,
      fixes: changesQuestion ? [] : ranked([fix], !mayBeTabOff),
    };
  },
};
