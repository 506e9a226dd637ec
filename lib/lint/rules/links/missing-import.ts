import { nearNames } from '@/lib/text/nearness';
import { asGuess } from '../../fixes';
import type { Rule } from '../../rule';
import { fileNameIn, quote } from '../../wording';
import { importFix, isUid, resPathOf, stemOf } from './imports';

export const missingImport: Rule = {
  check: 'missing-import',
  code: 'unknown_jump',
  *onFile({ project, script }) {
    for (const where of script.imports)
      yield project.scriptAt(where.line.importPath) ? undefined : { where, span: where.line };
  },
  subject: ({ where }) => where.line.importPath,
  describe({ where }, { project, script }) {
    const { importPath } = where.line;
    if (isUid(importPath)) {
      const message =
        'No file here has this "uid", so jumps into it are not checked. Up to 4.0.3, the addon needs a path.';
      return { message, fixes: [] };
    }
    const others = project.scripts.filter((other) => other !== script && !other.isSecondVersion).map(resPathOf);
    const near = nearNames(stemOf(importPath), others.map(stemOf))[0]?.name;
    return {
      message: `${quote(fileNameIn(importPath))} is not in this project, so jumps into it are not checked.`,
      fixes: others.filter((path) => stemOf(path) === near).map((path) => asGuess(importFix(where, path))),
    };
  },
};
