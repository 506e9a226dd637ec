import type { TreeFault } from '../../recover/tree/faults';
import type { Rule } from '../../rule';
import { treeFixes } from './tree-fixes';
import { onTreeSlips, type TreeFacts } from './tree-slips';

const MESSAGES: Partial<Record<TreeFault, (keyword: string) => string>> = {
  'no-body': (keyword) => `This "${keyword}" needs at least one indented line under it.`,
  'empty-loop': () => 'This "while" has no indented lines to repeat.',
  'not-a-case': () => 'Only "when" and "else" can stand directly inside a "match".',
  'second-else': () => 'A "match" can have only one "else".',
  'no-origin': () => 'A "|" line must come directly after the speech that it joins.',
  'early-jump': () => 'Speech that continues on the next line cannot jump here.',
};

export const brokenBlock: Rule<TreeFacts> = {
  check: 'broken-block',
  code: 'invalid_syntax',
  on: onTreeSlips(Object.keys(MESSAGES) as TreeFault[]),
  describe: (facts, context) => ({
    message: MESSAGES[facts.slip.fault]!(facts.slip.node.line.kind),
    fixes: treeFixes(facts, context),
  }),
};
