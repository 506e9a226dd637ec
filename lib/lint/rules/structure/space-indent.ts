import type { ProblemCode } from '../../problem';
import type { RecoveredSection } from '../../recover';
import { indentEnd } from '../../recover/tree/indents';
import type { Finding, Rule } from '../../rule';
import { conversionOf } from './conversion';

function* findingsIn(section: RecoveredSection, isRefused: boolean): Iterable<Finding | undefined> {
  for (const where of section.spaceIndented) {
    const span = { start: 0, end: indentEnd(where.line) };
    const misread = span.end > where.line.start ? section.misread.get(where.index) : undefined;
    const refused = misread?.refused === true;
    yield refused === isRefused ? { where, span, refused, meant: misread?.meant } : undefined;
  }
}

const indentRule = (check: string, code: ProblemCode, isRefused: boolean): Rule => ({
  check,
  code,
  on: { faultySection: ({ section }) => section.spaceIndented.length > 0 && findingsIn(section, isRefused) },
  leaves: ({ span, where }) => span.end <= where.line.start,
  describe: ({ where, span }, context) => ({
    message:
      span.end > where.line.start
        ? 'This line is indented with special spaces, which the game takes for text.'
        : 'This line is indented with spaces, which the game may count differently from tabs.',
    fixes: [conversionOf(context)],
  }),
});

export const spaceIndent = indentRule('space-indent', 'space_indent', false);

/** Special spaces that the compiler does not count, so that it refuses the lines around them. */
export const refusedIndent = indentRule('refused-indent', 'misread_syntax', true);
