import { BUILT_IN_NAMES, CSHARP_KEYWORDS, GDSCRIPT_KEYWORDS } from '@/lib/godot/names';
import { RESERVED_BY_NODE } from '@/lib/godot/reserved';
import { isEngineType } from '@/lib/godot/types';
import { isIdentifier } from '@/lib/script';
import type { Param } from './records';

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
  if (/[^A-Za-z0-9_-]/.test(name)) return 'Use only letters, digits, "_" and "-".';
  if (others.some((other) => fileNameKey(other) === fileNameKey(name))) return 'A file already has this name.';
  return checkLength(name, MAX_FILE_NAME);
}

export function checkCharacterName(name: string, others: readonly string[]): Complaint {
  if (name.includes(':')) return 'A name cannot hold a colon.';
  if (others.includes(name)) return 'A character already has this name.';
  return checkLength(name, MAX_CHARACTER_NAME);
}

/** Valid in dialogue, in GDScript and in C#. */
function checkIdentifier(name: string): Complaint {
  if (name === '') return 'Enter a name.';
  if (!isIdentifier(name) || /[^\p{L}\p{Nd}_]/u.test(name))
    return 'Use letters, digits and "_", and do not start with a digit.';
  if (GDSCRIPT_KEYWORDS.has(name)) return `"${name}" is a keyword.`;
  return isEngineType(name) ? `"${name}" is one of Godot's own types.` : undefined;
}

export function checkAutoloadName(name: string, others: readonly string[], members: readonly string[] = []): Complaint {
  if (CSHARP_KEYWORDS.has(name)) return `"${name}" is a keyword.`;
  if (BUILT_IN_NAMES.has(name) || name === 'Godot') return `"${name}" is already a name in Godot.`;
  if (RESERVED_BY_NODE.has(name)) return `Every Node already has "${name}".`;
  if (others.some((other) => fileNameKey(other) === fileNameKey(name))) return 'A global already has this name.';
  return members.includes(name) ? 'One of its members has this name.' : checkIdentifier(name);
}

export function checkMemberName(name: string, others: readonly string[], autoloadName: string): Complaint {
  if (RESERVED_BY_NODE.has(name)) return `Every Node already has "${name}". Choose another name.`;
  if (name === autoloadName) return 'A member cannot share the name of its global.';
  return others.includes(name) ? 'This global already has a member with this name.' : checkIdentifier(name);
}

/** Reads `item: String, count: int`. A comma inside `Dictionary[String, int]` does not part parameters. */
export function parseParams(text: string): Param[] {
  return (text.match(/(?:\[[^\]]*\]|[^,])+/g) ?? [])
    .filter((part) => part.trim() !== '')
    .map((part) => {
      const [name, ...type] = part.split(':');
      return { name: name.trim(), type: type.join(':').trim() };
    });
}

export const formatParams = (params: readonly Param[]): string =>
  params.map(({ name, type }) => (type ? `${name}: ${type}` : name)).join(', ');

export const checkType = (type: string): Complaint =>
  type === '' || /^[\p{L}_][\p{L}\p{Nd}_.]*(?:\[[\p{L}\p{Nd}_., ]+\])?$/u.test(type)
    ? undefined
    : 'Write a type such as int, String or Array[String].';

export function checkParams(text: string): Complaint {
  const params = parseParams(text);
  for (const [index, { name, type }] of params.entries()) {
    const complaint = checkIdentifier(name) ?? checkType(type);
    if (complaint) return `Parameter ${index + 1}: ${complaint}`;
    if (params.findIndex((other) => other.name === name) < index) return `Two parameters are named "${name}".`;
  }
  return undefined;
}
