import type { Game } from '@/lib/game';
import { isBuiltInName } from '@/lib/game/built-ins';
import { CSHARP_KEYWORDS, GDSCRIPT_KEYWORDS } from '@/lib/godot/names';
import { clashInCsharp, isKeywordSignal, isReservedInCsharp, reservedByNode } from '@/lib/godot/reserved';
import { isEngineType } from '@/lib/godot/types';
import { SCENE_GROUP, type StateMember } from '@/lib/model/records';
import { fileNameKey, type Complaint } from '@/lib/model/validation';
import { isIdentifier, tokenise } from '@/lib/script';

const NOT_AN_IDENTIFIER = 'Use letters, digits and "_", and do not start with a digit.';

function checkDialogueName(name: string): Complaint {
  if (name === '') return 'Enter a name.';
  const foreign = name
    .normalize('NFC')
    .match(/\p{L}/gu)
    ?.find((letter) => !isIdentifier(letter));
  if (foreign) return `The addon cannot read "${foreign}" in a name. It takes A to Z, Cyrillic, Han and kana.`;
  if (!isIdentifier(name)) return NOT_AN_IDENTIFIER;
  return tokenise(`${name} `)[0].type === 'name' ? undefined : `"${name}" is a keyword.`;
}

/** Valid in GDScript and in C#, which is enough for a parameter. */
export function checkCodeName(name: string): Complaint {
  if (name === '') return 'Enter a name.';
  if (!/^[\p{L}_][\p{L}\p{Nd}_]*$/u.test(name)) return NOT_AN_IDENTIFIER;
  if (GDSCRIPT_KEYWORDS.has(name)) return `"${name}" is a keyword.`;
  return isEngineType(name) ? `"${name}" is one of Godot's own types.` : undefined;
}

const checkIdentifier = (name: string): Complaint => checkDialogueName(name) ?? checkCodeName(name);

function checkAgainstNode(name: string): Complaint {
  if (reservedByNode().has(name)) return `Every Node already has "${name}". Choose another name.`;
  return isReservedInCsharp(name) ? `In C#, every Node already has "${name}". Choose another name.` : undefined;
}

export type NamedMember = Pick<StateMember, 'kind' | 'name'>;

/** A C# class cannot hold a member of its own name, be it one that a signal brings. */
const takesClassName = (member: NamedMember, autoloadName: string): boolean =>
  member.name === autoloadName || clashInCsharp(member, { kind: 'class', name: autoloadName });

/** Godot refuses an autoload with a class's name. A C# autoload is its own class, though. */
const isClassName = (name: string, { classes, autoloads }: Game): boolean =>
  classes.some((each) => each.name === name && !each.id.includes('::')) &&
  !autoloads.some((each) => each.name === name);

export function checkAutoloadName(
  name: string,
  others: readonly string[],
  members: readonly NamedMember[] = [],
  game?: Game,
): Complaint {
  if (name === '') return 'Enter a name.';
  if (CSHARP_KEYWORDS.has(name)) return `"${name}" is a keyword.`;
  if (isBuiltInName(name) || name === 'Godot') return `"${name}" is already a name in Godot.`;
  if (others.some((other) => fileNameKey(other) === fileNameKey(name))) return 'A global already has this name.';
  if (game && isClassName(name, game)) return `The game already has a class named "${name}".`;
  if (members.some((member) => takesClassName(member, name))) return 'One of its members has this name.';
  return checkAgainstNode(name) ?? checkIdentifier(name);
}

/** The Scene group has no stub, so any name that dialogue can write will do there. */
export function checkMember(member: NamedMember, others: readonly NamedMember[], autoloadName: string): Complaint {
  const { name } = member;
  if (others.some((other) => other.name === name)) return 'There is already a member with this name.';
  if (autoloadName === SCENE_GROUP) return checkDialogueName(name);
  if (takesClassName(member, autoloadName)) return 'A member cannot share the name of its global.';
  if (isKeywordSignal(member)) return `In C#, a signal cannot be named "${name}", which is a keyword.`;
  const clash = others.find((other) => clashInCsharp(member, other));
  if (clash) return `In C#, this name clashes with the ${clash.kind} "${clash.name}". Choose another name.`;
  return checkAgainstNode(name) ?? checkIdentifier(name);
}
