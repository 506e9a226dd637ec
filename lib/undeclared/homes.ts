import type { Names, Type } from '@/lib/game';
import { engineType, hasEngineMember, isGDScriptFunction } from '@/lib/godot/engine';
import { GDSCRIPT_KEYWORDS } from '@/lib/godot/names';
import { SCENE_GROUP } from '@/lib/model/records';
import { checkAutoloadName, checkMember } from '@/lib/game-state/name-rules';
import { isSurelySlip } from '@/lib/text/nearness';
import type { CodeContext, Named, TypedCall, TypedName } from '@/lib/typing';
import { guessUse, type NameUse } from './name-use';
import type { UnknownName } from './unknown-names';

/** One way to make a name known. With no `member`, the global alone is enough. */
export interface Home {
  autoloadName: string;
  member?: { name: string; use: NameUse };
  /** The name is written bare, and this file does not reach that global. */
  needsUsing?: boolean;
}

/** `emit("x")`, which the addon had before version 3. */
export function oldEmitOf(node: Named): string | undefined {
  const first = node.kind === 'call' && node.name.text === 'emit' ? node.args[0] : undefined;
  return first?.kind === 'literal' && typeof first.value === 'string' ? first.value : undefined;
}

/** A keyword or a function that GDScript has and dialogue lacks. */
export const isGDScriptOnly = ({ kind, name }: Named): boolean =>
  kind === 'call' ? isGDScriptFunction(name.text) || GDSCRIPT_KEYWORDS.has(name.text) : name.text === 'super';

export const isGlobal = (type: Type, names: Names): boolean => names.globals.get(type.name)?.member.type === type;

/** Whether the Game State form would take it. */
function isAccepted({ autoloadName, member }: Home, { declared, globals }: Names): boolean {
  const isNew = autoloadName !== SCENE_GROUP && !globals.has(autoloadName);
  if (isNew && checkAutoloadName(autoloadName, [...globals.keys()])) return false;
  const others = declared.find((global) => global.autoloadName === autoloadName)?.members ?? [];
  return !member || !checkMember({ kind: member.use.kind, name: member.name }, others, autoloadName);
}

function homesOfLeading(part: TypedName | TypedCall, { names, scope }: CodeContext): Home[] {
  const { node } = part;
  const name = node.name.text;
  // Declaring one of these would only hide that the game lacks it.
  if (oldEmitOf(node) !== undefined || isGDScriptOnly(node) || engineType(name)) return [];
  const use = guessUse(part);
  const member = { name, use };
  const globals = [...names.globals.keys()];
  const usings = scope.usings.filter(
    (each) => names.globals.has(each) || !globals.some((known) => isSurelySlip(each, known)),
  );
  const shortcuts = scope.reached.filter((each) => !usings.includes(each));
  const isOwner = use.kind === 'property' && use.next !== undefined;
  // Objects and actions mostly belong to the scene, and values to a global, which outlasts it.
  const reached = isOwner
    ? [SCENE_GROUP, ...usings, ...shortcuts]
    : [...usings, ...(use.kind === 'property' ? [...shortcuts, SCENE_GROUP] : [SCENE_GROUP, ...shortcuts])];
  const unreached = isOwner ? [] : globals.filter((each) => !reached.includes(each));
  const homes: Home[] = [
    ...reached.map((autoloadName) => ({ autoloadName, member })),
    ...unreached.map((autoloadName) => ({ autoloadName, member, needsUsing: true })),
  ];
  if (!isOwner) return homes;
  const next = use.next!.node.name.text;
  const global: Home = { autoloadName: name };
  if (!hasEngineMember('Node', next)) global.member = { name: next, use: guessUse(use.next!) };
  // In `Mood.CALM`, the first name is an enum's.
  const isEnum = usings.length > 0 && use.next!.kind === 'name' && /^[A-Z][A-Z\d_]+$/.test(next);
  return /^[A-Z]/.test(name) && !isEnum ? [global, ...homes] : [homes[0], global, ...homes.slice(1)];
}

/** Where an unknown name could be declared, likeliest first. */
export function homesOf({ kind, name, part }: UnknownName, context: CodeContext): Home[] {
  const { names } = context;
  let homes: Home[] = [];
  if (kind === 'leading') homes = homesOfLeading(part, context);
  else if (kind === 'using') homes = [{ autoloadName: name }];
  else if (kind === 'member' && isGlobal(part.owner.type, names))
    homes = [{ autoloadName: part.owner.type.name, member: { name, use: guessUse(part) } }];
  return homes.filter((home) => isAccepted(home, names));
}
