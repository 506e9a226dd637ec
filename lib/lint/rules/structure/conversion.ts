import { oncePer } from '@/lib/collections';
import type { NumberedLine } from '@/lib/script';
import { editFix } from '../../fixes';
import type { RecoveredSection } from '../../recover';
import { indentEnd, nestingsOf, withTabs } from '../../recover/tree/indents';
import type { DraftFix, FileContext } from '../../rule';

const convertedIn = oncePer(({ sections }: FileContext) => {
  const nestings = nestingsOf(sections.flatMap(({ spaceIndented }) => spaceIndented));
  return oncePer((section: RecoveredSection) => withTabs(section, nestings));
});

/** Gives every space-indented line of a file its tabs. */
export const conversionOf = oncePer((context: FileContext): DraftFix => {
  const { id: fileId, parts } = context.script;
  const edits = context.sections.flatMap((section, position) =>
    section.spaceIndented.map(({ line, index, offset }) => {
      const start = parts[position].offset + offset;
      const { depth } = convertedIn(context)(section).lines.get(index)!;
      return { fileId, start, end: start + indentEnd(line), text: '\t'.repeat(depth) };
    }),
  );
  return editFix('Convert spaces to tabs', edits);
});

/** True where a line's fault comes only of how the game counts spaces. */
export const isCuredByTabs = (section: RecoveredSection, { index }: NumberedLine, context: FileContext): boolean =>
  section.spaceIndented.length > 0 && !convertedIn(context)(section).faulty.has(index);
