import { groupBy, oncePer } from '@/lib/collections';
import { inFile, type Script, type Section } from '@/lib/project';
import { treeOf, ungrouped, walkExpression, type Expression, type ExpressionNode } from '@/lib/script';
import { shiftedSpan, type Span } from '@/lib/text/edits';
import type { Found, Report } from '../analysis';
import { NO_COUNTS, type Counts } from '../census';
import { analysisOf, type CodeUse } from '../section';
import { isSurelySlip } from '@/lib/text/nearness';
import type { Misspellings } from './speakers';

export type MisspeltValue = Found<'misspelt-value', { member: string; name: string }>;

/** A value that a member is given, or a string that it is held against. */
interface StringUse {
  /** The member, a space, one of the marks below, and the string. */
  key: string;
  /** Its last name only, since `title` and `GameState.title` may be the same. */
  member: string;
  /** Within the expression, and inside the quotes. */
  span: Span;
}

const GIVEN = '=';
const TESTED = '?';
const WORKED_OUT = '*';
const MAY_HOLD_USE = /["']|[^=!<>+\-*/]= *[^-\d =]/;

const itemsOf = (node: ExpressionNode): readonly ExpressionNode[] => ('items' in node ? node.items : [node]);

function stringUse(holder: ExpressionNode, written: ExpressionNode, isGiven: boolean): StringUse[] {
  const value = ungrouped(written);
  if (holder.kind !== 'name') return [];
  const member = holder.name.text;
  if (value.kind !== 'literal') return isGiven ? [{ key: `${member} ${WORKED_OUT}`, member, span: value }] : [];
  if (typeof value.value !== 'string') return [];
  const span = { start: value.end - 1 - value.value.length, end: value.end - 1 };
  return [{ key: `${member} ${isGiven ? GIVEN : TESTED}${value.value}`, member, span }];
}

function usesInNode(node: ExpressionNode): StringUse[] {
  if (node.kind === 'assignment') return stringUse(node.left, node.operator.text === '=' ? node.right : node, true);
  if (node.kind !== 'comparison') return [];
  const { left, operator, right } = node;
  if (operator.text === 'in' && right.kind === 'array')
    return right.items.flatMap((item) => stringUse(left, item, false));
  return operator.text === '==' || operator.text === '!='
    ? stringUse(left, right, false).concat(stringUse(right, left, false))
    : [];
}

const usesInExpression = oncePer((expression: Expression): StringUse[] => {
  const uses: StringUse[] = [];
  if (MAY_HOLD_USE.test(expression.source))
    walkExpression(treeOf(expression), (node) => void uses.push(...usesInNode(node)));
  return uses;
});

const usesInCases = (subject: ExpressionNode, cases: ExpressionNode): StringUse[] =>
  itemsOf(cases).flatMap((item) => stringUse(subject, item, false));

function usesIn({ node: { line, parent }, code: { expression } }: CodeUse): StringUse[] {
  const subject = line.kind === 'when' && parent?.line.kind === 'match' && parent.line.code[0].expression;
  if (!subject || subject.fault || !MAY_HOLD_USE.test(expression.source)) return usesInExpression(expression);
  return usesInCases(treeOf(subject), treeOf(expression));
}

export function countStringUses(section: Section): Counts {
  const { soundCode } = analysisOf(section);
  let counts: Map<string, number> | undefined;
  for (let index = 0; index < soundCode.length; index++) {
    const uses = usesIn(soundCode[index]);
    for (let at = 0; at < uses.length; at++) (counts ??= new Map()).set(uses[at].key, 1);
  }
  return counts ?? NO_COUNTS;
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
      const meant = counts.has(member + GIVEN + text) ? undefined : given.find((value) => isSurelySlip(text, value));
      if (meant !== undefined) misspelt.set(member + TESTED + text, meant);
    }
  }
  return misspelt;
}

export function findMisspeltValues(script: Script, report: Report<MisspeltValue>, misspelt: Misspellings): void {
  for (const part of script.parts) {
    for (const use of analysisOf(part.section).soundCode) {
      for (const { key, member, span } of usesIn(use)) {
        const meant = misspelt.get(key);
        if (meant === undefined) continue;
        const inLine = shiftedSpan(span, use.code.start);
        report({ check: 'misspelt-value', where: inFile(part, use.node), span: inLine, member, name: meant });
      }
    }
  }
}
