import { oncePer } from '@/lib/collections';
import type { Script } from '@/lib/project';
import type { IndentFinding } from '../../analysis/repair';
import { indentEnd, nestingsOf, withTabs } from '../../analysis/repair/indents';
import { analysisOf } from '../../analysis/section';
import { editFix } from '../fixes';
import type { DraftFix, Handler, Handlers } from '../handler';

const conversionOf = oncePer((script: Script): DraftFix => {
  const nestings = nestingsOf(script.parts.flatMap(({ section }) => analysisOf(section).spaceIndented));
  const edits = script.parts.flatMap((part) => {
    const section = analysisOf(part.section);
    if (section.spaceIndented.length === 0) return [];
    const converted = withTabs(section, nestings);
    return section.spaceIndented.map(({ line, index, offset }) => {
      const start = part.offset + offset;
      return { fileId: script.id, start, end: start + indentEnd(line), text: '\t'.repeat(converted.get(index)!.depth) };
    });
  });
  return editFix('Convert spaces to tabs', edits);
});

const describe: Handler<IndentFinding>['describe'] = ({ spot, span }, { script }) => ({
  message:
    span.end > spot.line.start
      ? 'This line is indented with special spaces, which the game takes for text.'
      : 'This line is indented with spaces, which the game may count differently from tabs.',
  fixes: [conversionOf(script)],
});

export const INDENT_HANDLERS: Handlers<IndentFinding> = {
  'space-indent': { code: 'space_indent', describe },
  'refused-indent': { code: 'misread_syntax', describe },
};
