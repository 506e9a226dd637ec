import type { LintProblem } from '@/lib/lint';
import type { Project, Script } from '@/lib/project';
import type { Joins, PlayPosition, Returns } from '@/lib/project/flow';
import type { Speech } from './speech';

/** What a play-through runs on. */
export interface Stage {
  project: Project;
  joins: Joins;
  /** The errors of each file that cannot be played. */
  blocked: ReadonlyMap<string, readonly LintProblem[]>;
  /** The nearest file that the game would refuse: the one played, or one that its imports lead to. */
  firstFaulty: string | undefined;
}

/** Answers that hold wherever a condition has this wording. */
export type Remembered = ReadonlyMap<string, boolean>;

export interface Condition {
  /** The same for one condition on one line, on every visit. */
  key: string;
  text: string;
  /** The same for the same condition anywhere, however it is spaced. */
  wording: string;
  line: number;
  /** Which of its line's conditions it is. */
  nth: number;
}

/** `holds` is undefined until there is an answer. */
export type Asked = Condition & { holds: boolean | undefined };

/** Lines count from 1. */
export interface Option {
  line: number;
  /** With its line number, if another option reads the same. */
  label: string;
  /** The condition on a response or `%` line, with its answer once it has one. */
  gate?: Asked;
}

/** What play is waiting for. */
export type Prompt =
  | { type: 'condition'; condition: Condition; isInline: boolean }
  | { type: 'mutation'; text: string }
  | { type: 'response' | 'random'; options: Option[]; note?: string }
  /** Line 0 stands for none of the `when` lines. */
  | { type: 'match'; subject: string; options: Option[] }
  | { type: 'target'; expression: string; returns: boolean; targets: string[] }
  | { type: 'ended' }
  | { type: 'loop'; isSilent: boolean }
  | { type: 'stuck'; reason: string }
  | { type: 'blocked'; script: Script; problems: readonly LintProblem[] };

export type Answer =
  | { type: 'truth'; key: string; holds: boolean }
  | { type: 'continue' }
  | { type: 'pick'; line: number }
  | { type: 'target'; target: string };

/** A `note` says where the game does something that the script does not suggest. */
export type Happening =
  | ({ type: 'say'; isSimultaneous: boolean } & Speech)
  | { type: 'response'; text: string; tags: string[] }
  | { type: 'condition'; text: string; holds: boolean }
  | { type: 'cue'; text: string; isReturn: boolean }
  | { type: 'mutation' | 'random' | 'match' | 'note'; text: string };

export type Entry = Happening & { fileId: string; line: number };

/** `line` is 0 at the end of a file. */
export interface Visit {
  fileId: string;
  line: number;
  text: string;
  isJoin: boolean;
}

/** The steps since the writer last chose something. Continue is not a choice. */
export interface Stretch {
  steps: number;
  /** Each place passed, together with the returns that were open there. */
  passed: ReadonlySet<string>;
}

/** A moment in a play-through. It is never changed, so going back is keeping the one before. */
export interface PlayState {
  at: PlayPosition;
  /** The line at hand has been picked from its menu or `%` group. */
  isPicked: boolean;
  /** The next menu, or the one at hand, is shown together with the speech before it. */
  isUnderSpeech: boolean;
  returns: Returns;
  /** The conditions that have been asked for the line at hand, by key. */
  asked: ReadonlyMap<string, Asked>;
  stretch: Stretch;
  transcript: readonly Entry[];
  path: readonly Visit[];
  prompt: Prompt;
}
