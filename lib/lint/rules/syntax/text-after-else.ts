import type { Rule } from '../../rule';
import { quote } from '../../wording';
import { afterKeyword, asElifFixes } from './as-elif';

const HARMLESS = /^:?\s*(?:#.*)?$/;

export const textAfterElse: Rule<{ isInMatch: boolean }> = {
  check: 'text-after-else',
  code: 'misread_syntax',
  on: {
    else(where) {
      const { line, parent } = where;
      if (line.body === line.end || line.code.length > 0 || HARMLESS.test(afterKeyword(line))) return;
      return { where, span: line, isInMatch: parent?.line.kind === 'match' };
    },
  },
  describe: ({ where, isInMatch }) => ({
    message: `The game ignores ${quote(afterKeyword(where.line))} after "else".`,
    fixes: isInMatch ? [] : asElifFixes(where, 'Change to "elif"'),
  }),
};
