import { dialoguePaths } from '@/lib/game';
import type { Script } from '@/lib/project';
import { readings } from '../../fixes';
import type { Rule } from '../../rule';
import { importFix, isUid, resPathOf, stemOf } from './imports';

/** Until the game is read, a file's place in it is not known, and an import only has to end like its path. */
export const misplacedImport: Rule<{ imported: Script }> = {
  check: 'misplaced-import',
  code: 'unknown_jump',
  *onFile({ project, script, names }) {
    for (const where of script.imports) {
      const { importPath } = where.line;
      const imported = project.scriptAt(importPath);
      if (!imported || isUid(importPath) || !dialoguePaths(names.game).has(imported.path)) continue;
      const isRight = importPath.normalize() === resPathOf(imported).normalize();
      yield isRight ? undefined : { where, span: where.line, refused: true, imported };
    }
  },
  subject: ({ where }) => where.line.importPath,
  describe({ where, imported }, { project }) {
    const path = resPathOf(imported);
    const namesakes = project.scripts.map(resPathOf).filter((each) => stemOf(each) === stemOf(path));
    return {
      message: `The game has no file at this path. It has "${path}".`,
      fixes: readings([...new Set([path, ...namesakes])].map((each) => importFix(where, each))),
    };
  },
};
