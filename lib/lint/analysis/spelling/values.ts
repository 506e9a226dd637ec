import { groupBy, oncePer } from '@/lib/collections';
import { inFile, type Script, type Section } from '@/lib/project';
import { treeOf, ungrouped, walkExpression, type Code, type ExpressionNode, type TreeNode } from '@/lib/script';
import type { Span } from '@/lib/text/edits';
import type { Found, Report } from '../analysis';
import type { Counts } from '../census';
import { analysisOf } from '../section';
import { isSlipFor, type Misspellings } from './likeness';

export type MisspeltValue = Found<'misspelt-value', { member: string; meant: string }>;

/** A string that a member is given or is held against. A value that is worked out has no `text`. */
interface StringUse {
  node: TreeNode;
  isGiven: boolean;
  /** Its last name only, since `title` and `GameState.title` may be the same. */
  member: string;
  text: string | undefined;
  /** Within the line, and inside the quotes. */
  span: Span;
}

const GIVEN = '=';
const TESTED = '?';
const WORKED_OUT = '*';
const MAY_HOLD_USE = /["']|[^=!<>+\-*/]= *[^-\d =]/;
const NONE: Counts = new Map();

const keyOf = ({ isGiven, member, text }: StringUse): string =>
  text === undefined ? `${member} ${WORKED_OUT}` : `${member} ${isGiven ? GIVEN : TESTED}${text}`;

const itemsOf = (node: ExpressionNode): readonly ExpressionNode[] => ('items' in node ? node.items : [node]);

function addUses(node: TreeNode, code: Code, uses: StringUse[]): void {
  const add = (holder: ExpressionNode, written: ExpressionNode, isGiven: boolean): void => {
    const value = ungrouped(written);
    if (holder.kind !== 'name') return;
    const text = value.kind === 'literal' && typeof value.value === 'string' ? value.value : undefined;
    if (text === undefined && (!isGiven || value.kind === 'literal')) return;
    const end = code.start + value.end - 1;
    uses.push({ node, isGiven, member: holder.name.text, text, span: { start: end - (text?.length ?? 0), end } });
  };
  const tree = treeOf(code.expression);
  const subject = node.line.kind === 'when' && node.parent?.line.kind === 'match' && node.parent.line.code[0];
  if (subject) for (const item of itemsOf(tree)) add(treeOf(subject.expression), item, false);
  walkExpression(tree, (part) => {
    if (part.kind === 'assignment') add(part.left, part.operator.text === '=' ? part.right : part, true);
    if (part.kind !== 'comparison') return;
    const { left, operator, right } = part;
    if (operator.text === 'in' && right.kind === 'array') for (const item of right.items) add(left, item, false);
    if (operator.text !== '==' && operator.text !== '!=') return;
    add(left, right, false);
    add(right, left, false);
  });
}

const usesIn = oncePer((section: Section): StringUse[] => {
  const uses: StringUse[] = [];
  analysisOf(section).soundCode.forEach(({ node, code }) => {
    if (MAY_HOLD_USE.test(code.expression.source)) addUses(node, code, uses);
  });
  return uses;
});

export function countStringUses(section: Section): Counts {
  const uses = usesIn(section);
  return uses.length > 0 ? new Map(uses.map((use) => [keyOf(use), 1])) : NONE;
}

/** The tests for a string that their member is never given, where it is given one very like it. */
export function misspeltValues(counts: Counts): Misspellings {
  const misspelt = new Map<string, string>();
  for (const [member, keys] of groupBy(counts.keys(), (key) => key.slice(0, key.indexOf(' ') + 1))) {
    if (counts.has(member + WORKED_OUT)) continue;
    const marked = (mark: string): string[] =>
      keys.filter((key) => key[member.length] === mark).map((key) => key.slice(member.length + 1));
    const given = marked(GIVEN).sort();
    for (const text of marked(TESTED)) {
      const meant = counts.has(member + GIVEN + text) ? undefined : given.find((value) => isSlipFor(text, value));
      if (meant !== undefined) misspelt.set(member + TESTED + text, meant);
    }
  }
  return misspelt;
}

export function findMisspeltValues(script: Script, report: Report<MisspeltValue>, misspelt: Misspellings): void {
  for (const part of script.parts) {
    for (const use of usesIn(part.section)) {
      const meant = misspelt.get(keyOf(use));
      if (meant !== undefined)
        report({ check: 'misspelt-value', spot: inFile(part, use.node), span: use.span, member: use.member, meant });
    }
  }
}
