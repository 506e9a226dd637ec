import { withItem } from '@/lib/collections';
import type { Span } from '@/lib/text/edits';
import type { Expression } from './expression';

export type AddonVersion = 3 | 4;

export type LineKind =
  | 'blank'
  | 'comment'
  | 'import'
  | 'using'
  | 'cue'
  | 'if'
  | 'elif'
  | 'else'
  | 'while'
  | 'match'
  | 'when'
  | 'mutation'
  | 'jump'
  | 'response'
  | 'random'
  | 'speech';

/** A `stray` is an ordinary tag, such as `[door opens]`, that the compiler parses as code and the game never runs. */
export type CodeRole = 'condition' | 'subject' | 'mutation' | 'value' | 'stray';

/** An expression in a line. */
export interface Code extends Span {
  role: CodeRole;
  expression: Expression;
  /** False where the compiler does not look, so that a fault only shows in the running game. */
  compiled: boolean;
  /** The `[…]` or `{{…}}` around it. */
  frame: Span | null;
}

/** `start` and `end` hold the target. */
export interface Jump extends Span {
  target: string;
  arrow: number;
  returns: boolean;
}

/** A top-level `[…]` in speech. Its name is its leading lower-case letters and `/!$>`. */
export interface Tag extends Span {
  name: string;
}

export interface Markup {
  tags: readonly Tag[];
  /** One of `tags` is an `[if]`, an `[else]` or an `[/if]`. */
  hasConditionTag: boolean;
  /** `[#…]` */
  labels: readonly Span[];
  /** `[ID:key]` */
  id: (Span & { key: string }) | null;
  /** The line with what the compiler takes out (labels, id, condition) overwritten by `CUT`. */
  masked: string;
}

/** One line as the addon reads it. It knows nothing of its neighbours or its number, so it can be reused. */
export interface Line {
  text: string;
  kind: LineKind;
  /** The indent level. */
  depth: number;
  /** The text without surrounding white space. */
  start: number;
  end: number;
  /** Where the keyword starts, after any `%` prefix. */
  head: number;
  /** Where the text after the keyword starts. */
  body: number;
  /** A cue's name, a `using` line's autoload or an import's alias. */
  name: string;
  importPath: string;
  /** Empty for narration. */
  speaker: string;
  /** What is said, without the speaker and the jump. */
  speechStart: number;
  speechEnd: number;
  /** Spoken text with no bracket, arrow or backslash in it. */
  isPlain: boolean;
  isRandom: boolean;
  isSimultaneous: boolean;
  /** The condition on a response or `%` line. */
  gate: Code | null;
  /** The response looks to the compiler as if it had a condition, and then has none. */
  hasUnreadGate: boolean;
  jump: Jump | null;
  markup: Markup | null;
  code: readonly Code[];
}

/** Only this much of a line is read, so that no line can hold the screen. */
export const MAX_LINE_LENGTH = 5000;

export const isOverlong = ({ text }: Line): boolean => text.length > MAX_LINE_LENGTH;

export const MUTATION_KEYWORDS: readonly string[] = ['do', 'do!', 'set', '$>', '$>>'];

/** Stands for removed text, keeping offsets true. Stored text never holds it. */
export const CUT = '\0';

export const withoutCuts = (text: string): string => text.replaceAll(CUT, '');

export const contentOf = (line: Line): string => line.text.slice(line.head, line.end);

/** Where a cue's or a `using` line's name stands. */
export const nameSpan = ({ name, end }: Line): Span => ({ start: end - name.length, end });

export const isSpoken = (line: Line): boolean => line.kind === 'speech' || line.kind === 'response';

/** True for the lines that the compiler refuses without a body. */
export const needsBody = ({ kind }: Line): boolean =>
  kind === 'if' || kind === 'elif' || kind === 'else' || kind === 'match' || kind === 'when';

export const opensBlock = (line: Line): boolean =>
  needsBody(line) || line.kind === 'response' || line.kind === 'while' || line.kind === 'random';

/** False for lines that take no place in the tree. */
export const isStatement = ({ kind }: Line): boolean =>
  kind !== 'blank' && kind !== 'comment' && kind !== 'using' && kind !== 'import';

/** How a response's or `%` line's condition ends. */
export const gateEnding = (version: AddonVersion): string => (version === 4 ? ' /]' : ']');

/** Inside speech the compiler parses an `[if]` as a mutation, and so lets it assign. */
export const mayNotAssign = ({ role, frame }: Code): boolean =>
  role === 'subject' || (role === 'condition' && !(frame && 'name' in frame));

const UNREAD: Expression = { source: '', tokens: [], fault: { type: 'empty' } };

/** `readLine` reads its expression last. */
export function addCode(line: Line, role: CodeRole, start: number, end: number, frame: Span | null): Code {
  const code: Code = { start, end, role, expression: UNREAD, compiled: true, frame };
  if (end > start && line.text[end - 1] === ':' && mayNotAssign(code)) code.end--;
  line.code = withItem(line.code, code);
  return code;
}

/** Godot trims control characters and the space, but no other Unicode white space. */
export function skipSpace(text: string, from: number, limit: number): number {
  while (from < limit && text.charCodeAt(from) <= 32) from++;
  return from;
}

export function skipSpaceBack(text: string, from: number, limit: number): number {
  while (from > limit && text.charCodeAt(from - 1) <= 32) from--;
  return from;
}
