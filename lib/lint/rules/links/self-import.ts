import type { Rule } from '../../rule';
import { resPathOf } from './imports';

export const selfImport: Rule = {
  check: 'self-import',
  code: 'invalid_syntax',
  onFile: ({ script }) =>
    script.imports
      .filter(({ line }) => line.importPath === resPathOf(script))
      .map((where) => ({ where, span: where.line, refused: true })),
  describe: () => ({ message: 'A file cannot import itself.', fixes: [] }),
};
