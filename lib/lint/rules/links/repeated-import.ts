import type { NumberedLine } from '@/lib/script';
import { deleteIfRepeat } from '../../fixes';
import type { Rule } from '../../rule';
import { repeatsOf } from './imports';

export const repeatedImport: Rule<{ first: NumberedLine }> = {
  check: 'repeated-import',
  code: 'invalid_syntax',
  onFile: ({ script }) => script.imports.length > 1 && repeatsOf(script, 'importPath'),
  describe: ({ where, first }) => ({
    message: `This file is already imported, on line ${first.index + 1}.`,
    fixes: deleteIfRepeat(where, first),
  }),
};
