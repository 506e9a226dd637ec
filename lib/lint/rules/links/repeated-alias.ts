import type { NumberedLine } from '@/lib/script';
import type { Rule } from '../../rule';
import { quote } from '../../wording';
import { repeatsOf } from './imports';

export const repeatedAlias: Rule<{ first: NumberedLine }> = {
  check: 'repeated-alias',
  code: 'invalid_syntax',
  onFile: ({ script }) => script.imports.length > 1 && repeatsOf(script, 'name'),
  describe: ({ where, first }) => ({
    message: `The name ${quote(where.line.name)} is already used by the import on line ${first.index + 1}.`,
    fixes: [],
  }),
};
