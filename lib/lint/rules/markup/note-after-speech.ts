import { isSpoken, type TreeNode } from '@/lib/script';
import { insertion, replacement, sliceOf } from '@/lib/text/edits';
import { lineFix } from '../../fixes';
import { spokenEnd } from '../../recover/brackets/mend';
import type { FindingStream, Rule } from '../../rule';
import { quote } from '../../wording';

/** After the end of a sentence or a tag. `room # 5`, `#1` and `#hashtag` are speech. */
const NOTE = /(?<=[.!?…)\]"”*~。！？] +)# +[^\s\d]/;

function* notesIn(nodes: readonly TreeNode[]): FindingStream<unknown> {
  for (const where of nodes) {
    const { line } = where;
    const start =
      isSpoken(line) && !line.jump && line.text.includes(' # ') ? (line.markup?.masked ?? line.text).search(NOTE) : -1;
    const isInCode = line.code.some(({ frame }) => frame && frame.end > start);
    yield start < 0 || isInCode ? undefined : { where, span: { start, end: spokenEnd(line) } };
  }
}

export const noteAfterSpeech: Rule = {
  check: 'note-after-speech',
  code: 'misread_syntax',
  on: { section: ({ section }) => section.text.includes(' # ') && notesIn(section.nodes) },
  describe({ where, span }) {
    const { text, start } = where.line;
    const note = insertion(0, `${text.slice(0, start)}${sliceOf(text, span)}\n`);
    const own = replacement({ start: text.slice(0, span.start).trimEnd().length, end: span.end }, '');
    return {
      message: `The game will show ${quote(sliceOf(text, span))} as a part of this line. A note needs a line of its own.`,
      // A line above would part a "%" or "|" line from its group.
      fixes: where.line.isRandom || where.line.isSimultaneous ? [] : [lineFix(where, 'Move the note above', note, own)],
    };
  },
};
