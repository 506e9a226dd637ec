import type { Spot } from '@/lib/script';
import { shifted } from '@/lib/text/edits';
import { inFile } from '@/lib/project';
import { analysisOf } from '../analysis/section';
import { fileMisreadings } from '../analysis/file-misreadings';
import { reindent } from '../analysis/tree-fixes';
import { findingAt, type Fix } from './legacy';
import type { Rule } from './rule';

const countIn = ({ line }: Spot, character: string): number =>
  line.text.slice(0, line.start).split(character).length - 1;

/** One unit for the whole file gives the nesting that the writer sees, which the game may not. */
function convertToTabs(spots: readonly Spot[]): Fix {
  const widths = spots.map((spot) => countIn(spot, ' ')).filter((width) => width > 1);
  const unit =
    [4, 3, 2].find((size) => widths.every((width) => width % size === 0)) ??
    (widths.some((width) => width < 4) ? 2 : 4);
  const edits = spots.map((spot) =>
    shifted(reindent(spot.line, countIn(spot, '\t') + Math.floor(countIn(spot, ' ') / unit)), spot.offset),
  );
  return { kind: 'edit', title: 'Convert spaces to tabs', edits };
}

export const spaceIndent: Rule = {
  file(file, report) {
    const parts = file.parts.filter((part) => analysisOf(part.section).spaceIndented.length > 0);
    if (parts.length === 0) return;
    // The space left by a dropped "~" or "-" belongs to that problem.
    const explained = new Set([
      ...fileMisreadings(file)
        .filter(({ spot, guesses }) => guesses[0].edit.start < spot.line.start)
        .map(({ spot }) => spot.index),
      ...parts.flatMap(({ section, firstLine }) =>
        [...analysisOf(section).misread.values()]
          .filter(({ node, misreading }) => misreading.edit.start < node.line.start)
          .map(({ node }) => firstLine + node.index),
      ),
    ]);
    const spots = parts
      .flatMap((part) => analysisOf(part.section).spaceIndented.map((spot) => inFile(part, spot)))
      .filter((spot) => !explained.has(spot.index));
    const fixes = [convertToTabs(spots)];
    const message = 'This line is indented with spaces, which the game may count differently from tabs.';
    for (const spot of spots) {
      report(
        findingAt(
          spot,
          { start: 0, end: spot.line.start },
          { code: 'space_indent', severity: 'warning', message, fixes },
        ),
      );
    }
  },
};
