import type { Script } from '@/lib/project';
import type { Rule } from '../../rule';
import { importFix, isUid, resPathOf } from './imports';

/** Only what follows release 4.0.3 takes one, and its `plugin.cfg` does not tell it from that release. */
export const uidImport: Rule<{ imported: Script }> = {
  check: 'uid-import',
  code: 'unknown_jump',
  *onFile({ project, script, version }) {
    for (const where of script.imports) {
      const imported = isUid(where.line.importPath) && project.scriptAt(where.line.importPath);
      yield imported ? { where, span: where.line, refused: version === 3, imported } : undefined;
    }
  },
  describe: ({ where, imported }) => ({
    message: 'Up to version 4.0.3, the addon refuses an import by "uid". A path works in every version.',
    fixes: [{ ...importFix(where, resPathOf(imported)), remedy: 'import by path' }],
  }),
};
