import { countLeading } from '@/lib/collections';
import type { Section } from '@/lib/project';
import type { Line, NumberedLine, TreeNode } from '@/lib/script';
import type { LooseBracket } from './brackets/loose';
import type { DoubtfulLine } from './slips/first-look';
import type { Suspect } from './slips/guess';
import type { TreeSlip } from './tree/repairs';

/** A line that the game reads otherwise than it was meant. */
export interface Misread {
  meant: Line;
  /** The compiler refuses the lines around it because of that. */
  refused: boolean;
}

/** A section as it was written, and as it was meant. */
export interface RecoveredSection extends Section {
  spaceIndented: readonly NumberedLine[];
  loose: readonly [TreeNode, readonly LooseBracket[]][];
  /** Lines whose speaker only the whole file can judge. */
  doubtful: readonly DoubtfulLine[];
  /** Lines that may be slips. The whole file settles them. */
  suspects: readonly Suspect[];
  /** The lines that the section alone shows to be meant otherwise, by line index. */
  misread: Map<number, Misread>;
  treeSlips: readonly TreeSlip[];
  /** The tree with its slips mended. */
  meant: readonly TreeNode[];
}

/** Where a line stands in the mended tree. A line that was meant as no statement gets the place of the next. */
export const meantPosition = ({ meant }: RecoveredSection, { index }: NumberedLine): number =>
  countLeading(meant, (node) => node.index < index);
