import { isSpeakerName, readLine, type AddonVersion } from '@/lib/script';

/** What is wrong with a field, or undefined when nothing is. */
export type Complaint = string | undefined;

export const MAX_PROJECT_NAME = 60;
export const MAX_FILE_NAME = 64;
const MAX_CHARACTER_NAME = 40;

/** Names with the same key are one file on Windows and macOS. */
export const fileNameKey = (name: string): string => name.normalize('NFC').toLowerCase();

function checkLength(name: string, limit: number): Complaint {
  if (name === '') return 'Enter a name.';
  return [...name].length > limit ? `Use at most ${limit} characters.` : undefined;
}

export const checkProjectName = (name: string): Complaint => checkLength(name, MAX_PROJECT_NAME);

export function checkFileName(name: string, others: readonly string[]): Complaint {
  const [stray] = /[^A-Za-z0-9_-]/u.exec(name.normalize('NFC')) ?? [];
  if (stray && /\p{L}/u.test(stray)) return `A name typed here takes the letters A to Z only, and not "${stray}".`;
  if (/[^A-Za-z0-9_-]/.test(name)) return 'Use only letters, digits, "_" and "-".';
  if (others.some((other) => fileNameKey(other) === fileNameKey(name))) return 'A file already has this name.';
  return checkLength(name, MAX_FILE_NAME);
}

/** Whether the name's chip writes an ordinary line of that speaker's. */
function readsAsSpeaker(name: string, version: AddonVersion): boolean {
  const line = readLine(`${name}: Hello`, version);
  const isSound = line.code.every(({ role, expression }) => role === 'value' && !expression.fault);
  return line.kind === 'speech' && isSound && line.speaker === name && isSpeakerName(name);
}

export function checkCharacterName(name: string, others: readonly string[], version: AddonVersion): Complaint {
  if (name.includes(':')) return 'A name cannot hold a colon.';
  if (others.includes(name)) return 'A character already has this name.';
  return (
    checkLength(name, MAX_CHARACTER_NAME) ??
    (readsAsSpeaker(name, version) ? undefined : `The game would not take "${name}" for the speaker of a line.`)
  );
}
