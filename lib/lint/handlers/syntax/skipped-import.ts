import { across } from '@/lib/project';
import { isIdentifier } from '@/lib/script';
import { editBetween, replacement, shifted } from '@/lib/text/edits';
import { freeName } from '@/lib/text/words';
import { mendedCueNames } from '../../analysis/syntax/cue-names';
import type { SkippedImport } from '../../analysis/syntax/imports';
import { editFix, lineFix } from '../../fixes';
import type { DraftFix, Handler, HandlerContext } from '../handler';
import { mendTitle } from '../repair/titles';
import { quote } from '../../wording';

/** Names the import after its file, and has the jumps through it follow. */
function renameFix({ where, meantAlias = '', path }: SkippedImport, { script }: HandlerContext): DraftFix {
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

export const skippedImport: Handler<SkippedImport> = {
  code: 'misread_syntax',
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
