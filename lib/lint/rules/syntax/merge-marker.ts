import { inFile } from '@/lib/project';
import type { NumberedLine } from '@/lib/script';
import type { TextEdit } from '@/lib/text/edits';
import { editFix, ranked } from '../../fixes';
import { isMergeMarker } from '../../recover/merge-markers';
import type { Finding, Rule } from '../../rule';

/** The markers of one conflict, in order: `<<<<<<<`, perhaps `|||||||`, `=======` and `>>>>>>>`. Any may be gone. */
type Conflict = { markers: NumberedLine[] };

const signOf = ({ line }: NumberedLine): string => line.text[0];

/** Removes the lines from one marker through another. */
const cut = (first: NumberedLine, last: NumberedLine, length: number): TextEdit => ({
  start: first.offset,
  end: Math.min(length, last.offset + last.line.text.length + 1),
  text: '',
});

export const mergeMarker: Rule<Conflict> = {
  check: 'merge-marker',
  code: 'misread_syntax',
  leads: { narration: ({ line }) => line.text[0] === line.text[6] && isMergeMarker(line) },
  *onFile({ sections }, { leads }) {
    const conflicts: Finding<Conflict>[] = [];
    for (const { part, node } of leads) {
      const where = inFile(part, node);
      const last = conflicts.at(-1)?.markers.at(-1);
      if (!last || signOf(last) === '>' || signOf(where) === '<')
        conflicts.push({ where, span: where.line, markers: [] });
      const conflict = conflicts.at(-1)!;
      conflict.markers.push(where);
      conflict.refused ||= sections[part.position].misread.get(node.index)?.refused;
      yield;
    }
    // By itself, a row of "=" may be a rule that the writer drew.
    yield* conflicts.filter(({ markers, refused }) => refused || markers.some((each) => signOf(each) !== '='));
  },
  describe({ markers }, { script: { content } }) {
    const remove = (first: NumberedLine, last = first): TextEdit => cut(first, last, content.length);
    const fixes = [
      editFix(
        'Remove the markers, and keep every line',
        markers.map((each) => remove(each)),
      ),
    ];
    if (/^<\|?=>$/.test(markers.map(signOf).join(''))) {
      const [open, afterFirst] = markers;
      const [beforeSecond, close] = markers.slice(-2);
      fixes.push(
        editFix('Keep the first version', [remove(open), remove(afterFirst, close)]),
        editFix('Keep the second version', [remove(open, beforeSecond), remove(close)]),
      );
    }
    return {
      message:
        'A merge left its markers here, around two versions of some lines. The game will speak the markers aloud.',
      fixes: ranked(fixes, false),
    };
  },
};
