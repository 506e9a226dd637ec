import type { ImportFinding } from '../../analysis/links/imports';
import { deleteIfRepeat } from '../../fixes';
import type { Handlers } from '../handler';
import { quote } from '../../wording';

export const IMPORT_HANDLERS: Handlers<ImportFinding> = {
  'missing-import': {
    code: 'unknown_jump',
    subject: ({ where }) => where.line.importPath,
    describe: ({ where }) => ({
      message: `${quote(where.line.importPath.split('/').pop()!)} is not in this project, so jumps into it are not checked.`,
      fixes: [],
    }),
  },
  'self-import': {
    code: 'invalid_syntax',
    describe: () => ({ message: 'A file cannot import itself.', fixes: [] }),
  },
  'repeated-import': {
    code: 'invalid_syntax',
    describe: ({ where, first }) => ({
      message: `This file is already imported, on line ${first.index + 1}.`,
      fixes: deleteIfRepeat(where, first),
    }),
  },
  'repeated-alias': {
    code: 'invalid_syntax',
    describe: ({ where, first }) => ({
      message: `The name ${quote(where.line.name)} is already used by the import on line ${first.index + 1}.`,
      fixes: [],
    }),
  },
};
