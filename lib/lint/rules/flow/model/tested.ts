import { oncePer } from '@/lib/collections';
import { isDot, type Expression, type TreeNode } from '@/lib/script';
import { conditionClaim, type Claim } from './claims';
import { isSettled, Knowledge } from './knowledge';

/** How many tests are compared one by one with the next. */
export const MAX_LOOK_BACK = 100;

/** The last name of each path. Conditions with none in common say nothing about each other. */
export const namesIn = oncePer(({ tokens }: Expression): string[] => {
  const names: string[] = [];
  for (let at = 0; at < tokens.length; at++) {
    const { type, text } = tokens[at];
    if (type === 'call' || type === 'index' || (type === 'name' && !isDot(tokens[at + 1]))) names.push(text);
  }
  return names;
});

/** The latest of the tests that play has just made, with its outcome. What they show is worked out only on demand. */
export interface Tested {
  before: Tested | null;
  node: TreeNode;
  holds: boolean;
  /** Two of the tests may be about one thing. */
  isTied: boolean;
  /** Given for each value of a `when`. */
  claim: Claim | null;
  knowledge: Knowledge | null;
}

export const claimOf = ({ claim, node }: Tested): Claim => claim ?? conditionClaim(node.line.code[0].expression);

export function knowledgeOf(tested: Tested | null): Knowledge {
  if (tested === null) return Knowledge.NONE;
  if (tested.knowledge !== null) return tested.knowledge;
  const claim = claimOf(tested);
  const before = knowledgeOf(tested.before);
  return (tested.knowledge = isSettled(claim) ? before : before.given(claim, tested.holds));
}

/** Whether these tests, together with one more, may have two that are about one thing. */
export function isTiedWith(tested: Tested, condition: Expression): boolean {
  if (tested.isTied) return true;
  const names = namesIn(condition);
  let at: Tested | null = tested;
  for (let count = 0; at !== null && count < MAX_LOOK_BACK; at = at.before, count++) {
    const earlier = namesIn(at.node.line.code[0].expression);
    for (let index = 0; index < earlier.length; index++) if (names.includes(earlier[index])) return true;
  }
  return at !== null;
}
