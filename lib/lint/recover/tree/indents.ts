import {
  buildTree,
  isStatement,
  opensBlock,
  readLine,
  type Line,
  type NumberedLine,
  type TreeNode,
} from '@/lib/script';
import type { Pausing } from '@/lib/pausing';
import { plainForm } from '@/lib/text/nearness';
import type { RecoveredSection } from '../section';
import { compilerRefuses, treeFaultOf } from './faults';

/** Turns a line's indent into a number of tabs. */
type Nesting = (line: Line) => number;

const WIDE_SPACE = /[\u2001\u2003\u3000]/g;
const USUAL_UNITS = [4, 3, 2];
const REFUSAL_WEIGHT = 10;

/** Just past all the white space that starts a line. The game stops at the first space that is not ASCII. */
export function indentEnd({ text, start, end }: Line): number {
  const isUnseen = (at: number): boolean => text[at + 1] === '\t' && plainForm(text[at]) === '';
  while (start < end && (text[start].trim() === '' || isUnseen(start))) start++;
  return start;
}

export const hasSpaceIndent = (line: Line): boolean =>
  line.start > 0 && line.text.lastIndexOf(' ', line.start - 1) >= 0;

/** Spaces that look like an indent, and are text to the game. `last` is the latest line found to have them. */
export function hasSpecialIndent({ line, above }: TreeNode, last: TreeNode | undefined): boolean {
  const end = indentEnd(line);
  if (line.kind !== 'speech' || end === line.start || end === line.end) return false;
  // Chinese and Japanese prose opens a paragraph with ideographic spaces.
  const { kind, speaker, isRandom } = readLine(line.text.slice(end), 4);
  const isParagraph = line.text[line.start] === '\u3000' && kind === 'speech' && speaker === '' && !isRandom;
  return !isParagraph || (above !== null && (above === last || opensBlock(above.line)));
}

const tabsIn = (line: Line): number => line.text.slice(0, indentEnd(line)).split(/\t|\\t/).length - 1;

const widthOf = (line: Line): number =>
  line.text
    .slice(0, indentEnd(line))
    .replace(/\t|\\t|\p{Cf}/gu, '')
    .replace(WIDE_SPACE, '  ').length;

/** One unit for all of the lines gives the nesting that the writer sees. The game's own reading comes last. */
export function nestingsOf(lines: readonly NumberedLine[]): Nesting[] {
  const widths = [...new Set(lines.map(({ line }) => widthOf(line)))].filter((width) => width > 1);
  const narrowest = widths.reduce((least, width) => Math.min(least, width), Infinity);
  const even = USUAL_UNITS.filter((unit) => widths.every((width) => width % unit === 0));
  const units = new Set([...even, narrowest < 4 ? 2 : 4, narrowest, 8, ...USUAL_UNITS, 1]);
  return [
    ...[...units].map((unit) => (line: Line) => tabsIn(line) + Math.floor(widthOf(line) / unit)),
    (line) => line.depth,
  ];
}

/** A section's space-indented lines with tabs, and the lines that are then out of place. Both go by line index. */
interface Conversion {
  lines: Map<number, Line>;
  faulty: Set<number>;
}

/** Converts in the first nesting that leaves the fewest faults. */
export function withTabs(section: RecoveredSection, nestings: readonly Nesting[]): Conversion {
  let best = { cost: Infinity, lines: new Map<number, Line>(), faulty: new Set<number>() };
  for (const nesting of nestings) {
    const converted = new Map(
      section.spaceIndented.map(({ line, index }) => {
        const tabs = '\t'.repeat(isStatement(line) ? nesting(line) : 0);
        return [index, readLine(tabs + line.text.slice(indentEnd(line)), section.version)];
      }),
    );
    const { nodes } = buildTree(section.lines.map((line, index) => converted.get(index) ?? line));
    const faulty = new Set<number>();
    const cost = nodes.reduce((sum, node, position) => {
      const fault = treeFaultOf(node, nodes[position + 1]);
      if (fault === null) return sum;
      faulty.add(node.index);
      return sum + (compilerRefuses(fault) || fault === 'orphan' ? REFUSAL_WEIGHT : 1);
    }, 0);
    if (cost < best.cost) best = { cost, lines: converted, faulty };
    if (cost === 0) break;
  }
  return best;
}

/** Takes special spaces for the indent that they look like, so that the lines around them are not blamed. */
export function* mendSpecialIndents(section: RecoveredSection, nodes: readonly TreeNode[]): Pausing {
  const converted = withTabs(section, nestingsOf(section.spaceIndented)).lines;
  for (const { index } of nodes) section.misread.set(index, { meant: converted.get(index)!, refused: false });
}
