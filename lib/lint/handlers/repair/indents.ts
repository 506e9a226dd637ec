import { oncePer } from '@/lib/collections';
import type { Script } from '@/lib/project';
import type { NumberedLine } from '@/lib/script';
import type { IndentFinding } from '../../analysis/repair';
import { indentEnd, nestingsOf, withTabs } from '../../analysis/repair/indents';
import { analysisOf, type SectionAnalysis } from '../../analysis/section';
import { editFix } from '../../fixes';
import type { DraftFix, Handler, Handlers } from '../handler';

const convertedIn = oncePer(({ parts }: Script) => {
  const nestings = nestingsOf(parts.flatMap(({ section }) => analysisOf(section).spaceIndented));
  return oncePer((section: SectionAnalysis) => withTabs(section, nestings));
});

const conversionOf = oncePer((script: Script): DraftFix => {
  const edits = script.parts.flatMap((part) => {
    const section = analysisOf(part.section);
    if (section.spaceIndented.length === 0) return [];
    const converted = convertedIn(script)(section).lines;
    return section.spaceIndented.map(({ line, index, offset }) => {
      const start = part.offset + offset;
      return { fileId: script.id, start, end: start + indentEnd(line), text: '\t'.repeat(converted.get(index)!.depth) };
    });
  });
  return editFix('Convert spaces to tabs', edits);
});

/** The conversion, where a line's fault comes only of how the game counts spaces. */
export function curingConversion(section: SectionAnalysis, { index }: NumberedLine, script: Script): DraftFix[] {
  const isCured = section.spaceIndented.length > 0 && !convertedIn(script)(section).faulty.has(index);
  return isCured ? [conversionOf(script)] : [];
}

const describe: Handler<IndentFinding>['describe'] = ({ where, span }, { script }) => ({
  message:
    span.end > where.line.start
      ? 'This line is indented with special spaces, which the game takes for text.'
      : 'This line is indented with spaces, which the game may count differently from tabs.',
  fixes: [conversionOf(script)],
});

export const INDENT_HANDLERS: Handlers<IndentFinding> = {
  'space-indent': { code: 'space_indent', describe },
  'refused-indent': { code: 'misread_syntax', describe },
};
