import type { Position } from './program';
import type { Speech } from './speech';

export interface Condition {
  /** The same for one condition in one file, on every visit. */
  key: string;
  text: string;
}

/** Lines count from 1. */
export interface Option {
  line: number;
  label: string;
  /** The condition on a response or `%` line, with its answer once it has one. */
  gate?: Condition & { holds: boolean | undefined };
}

/** What play is waiting for. */
export type Prompt =
  | { type: 'condition'; condition: Condition; isInline: boolean }
  | { type: 'mutation'; text: string }
  | { type: 'response' | 'random'; options: Option[] }
  /** Line 0 stands for none of the `when` lines. */
  | { type: 'match'; subject: string; options: Option[] }
  | { type: 'target'; expression: string; targets: string[] }
  | { type: 'ended' }
  | { type: 'loop' }
  | { type: 'stuck'; reason: string };

export type Answer =
  | { type: 'truth'; key: string; holds: boolean }
  | { type: 'continue' }
  | { type: 'pick'; line: number }
  | { type: 'target'; target: string };

export type Happening =
  | ({ type: 'say'; isSimultaneous: boolean } & Speech)
  | { type: 'mutation'; text: string }
  | { type: 'condition'; text: string; holds: boolean }
  | { type: 'response' | 'random' | 'match'; text: string };

export type Entry = Happening & { fileId: string; line: number };

/** `line` is 0 at the end of a file. */
export interface Visit {
  fileId: string;
  line: number;
  text: string;
  isJoin: boolean;
}

/** A moment in a play-through. It is never changed, so going back is keeping the one before. */
export interface PlayState {
  at: Position;
  /** The line at hand has been picked from its menu or `%` group. */
  isPicked: boolean;
  /** Where each open `=><` comes back to. */
  returns: readonly Position[];
  /** The answers given so far for the line at hand. */
  truths: ReadonlyMap<string, boolean>;
  transcript: readonly Entry[];
  path: readonly Visit[];
  prompt: Prompt;
}
