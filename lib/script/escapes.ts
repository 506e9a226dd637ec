import { insertion, type TextEdit } from '@/lib/text/edits';
import type { Line } from './line';

const ESCAPED_START = /^\\(?=using|if|elif|else|while|match|when|do|set|-|~|=>|%)/;

/** Written speech, or a speaker, as the player sees it. */
export const unescaped = (written: string): string =>
  written
    .replace(ESCAPED_START, '')
    .replace(/\\([:[\]])/g, '$1')
    .replaceAll('\\n', '\n');

/** Makes the game speak a line that starts like syntax. */
export const escapeEdit = (line: Line): TextEdit => insertion(line.head, '\\');

/** Makes narration of a line that the game would give a speaker. */
export const escapeColonEdits = ({ text, body, speechEnd }: Line): TextEdit[] =>
  [...text.slice(body, speechEnd).matchAll(/(?<!\\): /g)].map(({ index }) => insertion(body + index, '\\'));
