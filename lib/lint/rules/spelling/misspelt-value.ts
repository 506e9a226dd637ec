import { addTo, oncePer } from '@/lib/collections';
import { isPauseDue, type Pausing } from '@/lib/pausing';
import { partsOf, treeOf, ungrouped, walkExpression, type Expression, type ExpressionNode } from '@/lib/script';
import { NameIndex } from '@/lib/text/nearness';
import type { Counts } from '../../rule';
import { spellingsInCode } from './in-code';
import { spellingRule, verdictOn, type Spelling } from './spelling-rule';

// A key is a member's last name, since `title` and `GameState.title` may be the same, a space, one of these, and a string.
const GIVEN = '=';
const TESTED = '?';
const WORKED_OUT = '*';

const MAY_HOLD_USE = /["']|[^=!<>+\-*/]= *[^-\d =]/;

function stringUse(holder: ExpressionNode, written: ExpressionNode, mark: string): Spelling[] {
  const value = ungrouped(written);
  if (holder.kind !== 'name') return [];
  const member = holder.name.text;
  if (value.kind !== 'literal') return mark === GIVEN ? [{ key: `${member} ${WORKED_OUT}`, span: value }] : [];
  if (typeof value.value !== 'string') return [];
  return [
    { key: `${member} ${mark}${value.value}`, span: { start: value.end - 1 - value.value.length, end: value.end - 1 } },
  ];
}

function usesInNode(node: ExpressionNode): Spelling[] {
  if (node.kind === 'assignment') return stringUse(node.left, node.operator.text === '=' ? node.right : node, GIVEN);
  if (node.kind !== 'comparison') return [];
  const { left, operator, right } = node;
  if (operator.text === 'in' && right.kind === 'array')
    return right.items.flatMap((item) => stringUse(left, item, TESTED));
  return operator.text === '==' || operator.text === '!='
    ? stringUse(left, right, TESTED).concat(stringUse(right, left, TESTED))
    : [];
}

const usesIn = oncePer((expression: Expression): Spelling[] => {
  const uses: Spelling[] = [];
  if (MAY_HOLD_USE.test(expression.source))
    walkExpression(treeOf(expression), (node) => void uses.push(...usesInNode(node)));
  return uses;
});

const { keys, spellingsIn } = spellingsInCode((expression, { line, parent }) => {
  const subject = line.kind === 'when' && parent?.line.kind === 'match' && parent.line.code[0].expression;
  if (!subject || subject.fault || !MAY_HOLD_USE.test(expression.source)) return usesIn(expression);
  return partsOf(treeOf(expression)).flatMap((item) => stringUse(treeOf(subject), item, TESTED));
});

const memberIn = (key: string): string => key.slice(0, key.indexOf(' '));

/** The tests for a string that their member is never given, where it is given one very like it. */
function* judge(totals: Counts): Pausing<Map<string, string>> {
  const [given, unmet] = [new Map<string, string[]>(), new Map<string, string[]>()];
  let seen = 0;
  for (const key of totals.keys()) {
    const member = memberIn(key);
    const [mark, text] = [key[member.length + 1], key.slice(member.length + 2)];
    if (mark === GIVEN) addTo(given, member, text);
    else if (!totals.has(`${member} ${WORKED_OUT}`) && !totals.has(`${member} ${GIVEN}${text}`))
      addTo(unmet, member, text);
    if (isPauseDue(seen++)) yield;
  }
  const verdicts = new Map<string, string>();
  for (const [member, texts] of unmet) {
    const index = yield* NameIndex.of(given.get(member) ?? []);
    for (const text of texts) {
      const verdict = verdictOn(text, index.slipsFor(text));
      if (verdict !== '') verdicts.set(`${member} ${TESTED}${text}`, verdict);
      yield;
    }
  }
  return verdicts;
}

export const misspeltValue = spellingRule({
  check: 'misspelt-value',
  survey: { keys, judge },
  spellingsIn,
  outcome: (text, key) => `No script sets ${memberIn(key)} to ${text}, so this never matches.`,
});
