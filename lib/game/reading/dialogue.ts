import type { Pausing } from '@/lib/pausing';
import { forEachMatch } from './stretches';

/** What a dialogue file, as the game has it, says of how dialogue is started. */
export interface DialogueFile {
  path: string;
  cues: Set<string>;
  /** The names that its code assigns to, each with the dialogue file that it is given, if any. */
  assignments: { name: string; file?: string }[];
  /** The quoted texts of each line of code that names a dialogue file. */
  linesWithFiles: string[][];
}

const CUE_OR_CODE = /^[ \t]*(?:~ +(\S+)|(?:set|do!?|\$>>?) (.*))/gm;
const ASSIGNED = /^[^=("']*?(\w+) *[-+]?=[^=]/;
const NAMED_FILE = /["']([^"']*\.dialogue)["']/;
const MAX_CODE = 500;

export function* readDialogue(path: string, text: string): Pausing<DialogueFile> {
  const file: DialogueFile = { path, cues: new Set(), assignments: [], linesWithFiles: [] };
  yield* forEachMatch(text, CUE_OR_CODE, ({ 1: cue, 2: code }) => {
    if (cue) file.cues.add(cue);
    if (cue || code.length > MAX_CODE) return;
    const assigned = code.includes('=') && ASSIGNED.exec(code);
    if (assigned) file.assignments.push({ name: assigned[1], file: NAMED_FILE.exec(code)?.[1] });
    if (code.includes('.dialogue')) file.linesWithFiles.push(code.split(/["']/));
  });
  return file;
}
