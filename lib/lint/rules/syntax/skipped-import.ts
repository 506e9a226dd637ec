import { across } from '@/lib/project';
import { contentOf, isIdentifier } from '@/lib/script';
import { editBetween, replacement, shifted } from '@/lib/text/edits';
import { freeName } from '@/lib/text/words';
import { plainText } from '@/lib/text/nearness';
import { editFix, lineFix } from '../../fixes';
import { mendTitle } from '../../titles';
import type { DraftFix, FileContext, Finding, Rule } from '../../rule';
import { quote } from '../../wording';
import { mendedCueNames } from './bad-cue-name';

/** Both are given when the line plainly holds them. */
interface SkippedImport {
  path: string;
  meantAlias: string | undefined;
}

/** A path with an ending or a scheme, in any quotes or none, then one short word at most, and a name. */
const LOOSE_IMPORT = /^import\W*?(\w+:\/\/.*?\.dialogue|uid:\/\/\w+)\W*(?:\S{1,3}\s+|a ?s\W*)?(\S+?)\.?$/iu;

/** Names the import after its file, and has the jumps through it follow. */
function renameFix({ where, meantAlias = '', path }: Finding<SkippedImport>, { script }: FileContext): DraftFix {
  const [stem = ''] = mendedCueNames(path.slice(path.lastIndexOf('/') + 1).replace(/\.dialogue$/, ''));
  const wanted = stem.length > 1 && isIdentifier(stem) ? stem : `${meantAlias}_file`;
  const alias = freeName(wanted, (name) => script.imports.some(({ line }) => line.name === name));
  const jumps = across(script, ({ jumps }) =>
    jumps.filter(({ line }) => line.jump!.target.startsWith(`${meantAlias}/`)),
  );
  const follow = jumps.map(({ line, offset }) => {
    const start = offset + line.jump!.start;
    return { fileId: script.id, start, end: start + meantAlias.length, text: alias };
  });
  const own = replacement({ start: 0, end: where.line.end }, `import "${path}" as ${alias}`);
  return editFix(`Name it ${quote(alias)}`, [shifted(own, where.offset), ...follow]);
}

export const skippedImport: Rule<SkippedImport> = {
  check: 'skipped-import',
  code: 'misread_syntax',
  on: {
    import(where) {
      if (where.line.importPath) return;
      const [, path = '', written = ''] = LOOSE_IMPORT.exec(contentOf(where.line).slice(0, 500)) ?? [];
      const meantAlias = [written, plainText(written)].find(isIdentifier);
      return { where, span: where.line, path, meantAlias, meant: { kind: 'import', name: meantAlias ?? '' } };
    },
  },
  describe(finding, context) {
    const { where, path, meantAlias } = finding;
    const { text, start, end } = where.line;
    const form = 'The game skips this line. An import is written: import "res://a.dialogue" as name';
    if (meantAlias === undefined) return { message: form, fixes: [] };
    if ([...meantAlias].length < 2) {
      const message = `The game skips this import, because its name ${quote(meantAlias)} needs two characters or more.`;
      return { message, fixes: [renameFix(finding, context)] };
    }
    const mended = `import "${path}" as ${meantAlias}`;
    const edit = editBetween(text.slice(0, end), mended);
    return text.slice(start, end) === mended
      ? {
          message: 'The game skips this import, because it is indented.',
          fixes: [lineFix(where, 'Unindent this line', edit)],
        }
      : { message: form, fixes: [lineFix(where, mendTitle(text.slice(start, end), mended), edit)] };
  },
};
