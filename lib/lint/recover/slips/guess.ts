import type { Line, TreeNode } from '@/lib/script';
import type { Span, TextEdit } from '@/lib/text/edits';
import type { Likeness } from './spellings';

/** What a line, or a part of it, was meant to be. `prose` is words that the game takes for code. */
export type Syntax =
  | 'cue'
  | 'jump'
  | 'response'
  | 'random'
  | 'simultaneous'
  | 'comment'
  | 'if'
  | 'elif'
  | 'else'
  | 'while'
  | 'match'
  | 'when'
  | 'mutation'
  | 'using'
  | 'import'
  | 'speaker'
  | 'inline-jump'
  | 'inline-condition'
  | 'inline-branch'
  | 'inline-mutation'
  | 'value'
  | 'variation'
  | 'label'
  | 'line-id'
  | 'prose';

/** What the line shows by itself. */
export type Clue =
  | 'code' // It is written as no sentence is.
  | 'action' // It assigns or calls.
  | 'lower-case'
  | 'capital'
  | 'stray-space' // A dropped marker left its space behind.
  | 'spoken' // A speaker, a jump or a condition follows the marker.
  | 'broken' // Its code has a slip of its own.
  | 'paired' // The mended tag pairs with another.
  | 'other-syntax'; // As written it is already syntax, of another kind.

/** What the lines around it show. */
export type NeighbourEvidence =
  | 'body'
  | 'firm-body' // What is indented under it could not continue speech.
  | 'after-branch'
  | 'before-branch'
  | 'in-match'
  | 'above-cases'
  | 'in-menu'
  | 'in-group'
  | 'after-speech'
  | 'after-gap'
  | 'unreached' // Nothing runs on into it.
  | 'closing-word' // It is a bare END, and the last line of its block.
  | 'above-cues'
  | 'beside-comment'
  | 'continues-speech'
  | 'tab-off'; // All these hold only if the line is also a tab off.

/** What the rest of the file shows. The first five are about the guess's `name`. */
const FILE_EVIDENCE = [
  'known-name',
  'known-cue',
  'wanted-cue', // A jump leads to it, and no cue has it.
  'known-speaker',
  'known-label',
  'other-ids',
  'common-word', // The file has its `firstWord` in lower case too, so that is no name.
  'rare', // Too few lines are written so for it to be the writer's style.
] as const;

export type FileEvidenceName = (typeof FILE_EVIDENCE)[number];

export type Evidence = Clue | NeighbourEvidence | FileEvidenceName;

export const isFileEvidence = (evidence: Evidence): evidence is FileEvidenceName =>
  (FILE_EVIDENCE as readonly Evidence[]).includes(evidence);

/** A line that the writer may have meant, where the game reads another. */
export interface Guess {
  syntax: Syntax;
  /** The syntax as it should be written, such as `set ` or `=> `. */
  marker: string;
  likeness: Likeness;
  /** What stands in the marker's place, or the whole of a tag. */
  span: Span;
  /** They mend the slip. Where the line stops short, they only make it harmless. */
  edits: TextEdit[];
  /** The line as meant. */
  meant: Line;
  cost: number;
  clues: Clue[];
  /** The cue, speaker, label or variable that the meant line names. */
  name: string;
  /** A capitalised word after a speaker, which may be a name or the start of their speech. */
  firstWord?: string;
}

/** A guess that stands. The higher its rank, the likelier it is. */
export interface Weighed {
  guess: Guess;
  rank: number;
}

/** A line with guesses that its neighbours leave open, or bear out. */
export interface Suspect {
  node: TreeNode;
  guesses: readonly Guess[];
  shown: Partial<Record<Evidence, boolean>>;
}

/** True for a tag or a value inside speech. */
export const isFrame = ({ marker }: Guess): boolean => marker[0] === '[' || marker[0] === '{';

/** The clues that hold. */
export const cluesOf = (tests: Partial<Record<Clue, boolean>>): Clue[] =>
  (Object.keys(tests) as Clue[]).filter((clue) => tests[clue]);

export const isUnfinished = ({ likeness }: Guess): boolean => likeness === 'begun' || likeness === 'unfinished';
