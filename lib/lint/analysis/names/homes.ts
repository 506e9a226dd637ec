import type { Names, Type } from '@/lib/game';
import { engineType, hasEngineMember, isGDScriptFunction } from '@/lib/godot/engine';
import { SCENE_GROUP } from '@/lib/model/records';
import { checkAutoloadName, checkMember } from '@/lib/game-state/name-rules';
import type { NameFinding } from '.';
import type { SectionContext } from '../analysis';
import type { Named } from '../code/findings';
import { guessUse, type NameUse } from '../code/name-use';
import { isSurelySlip } from '@/lib/text/nearness';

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

export const isGDScriptCall = (node: Named): boolean => node.kind === 'call' && isGDScriptFunction(node.name.text);

export const isGlobal = (type: Type, names: Names): boolean => names.globals.get(type.name)?.member.type === type;

/** Whether the Game State form would take it. */
function isAccepted({ autoloadName, member }: Home, { declared, globals }: Names): boolean {
  const isNew = autoloadName !== SCENE_GROUP && !globals.has(autoloadName);
  if (isNew && checkAutoloadName(autoloadName, [...globals.keys()])) return false;
  const others = declared.find((global) => global.autoloadName === autoloadName)?.members ?? [];
  return !member || !checkMember({ kind: member.use.kind, name: member.name }, others, autoloadName);
}

function homesOfLeading(finding: NameFinding & { check: 'unknown-name' }, context: SectionContext): Home[] {
  const { names, scope } = context;
  const { name, node, code } = finding;
  // Declaring one of these would only hide that the game lacks it.
  if (oldEmitOf(node) !== undefined || isGDScriptCall(node) || engineType(name)) return [];
  const use = guessUse(code, node, context);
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
  const next = use.next!.name.text;
  const global: Home = { autoloadName: name };
  if (!hasEngineMember('Node', next)) global.member = { name: next, use: guessUse(code, use.next!, context) };
  // In `Mood.CALM`, the first name is an enum's.
  const isEnum = usings.length > 0 && use.next!.kind === 'name' && /^[A-Z][A-Z\d_]+$/.test(next);
  return /^[A-Z]/.test(name) && !isEnum ? [global, ...homes] : [homes[0], global, ...homes.slice(1)];
}

/** Where the name of a finding could be declared, likeliest first. */
export function homesOf(finding: NameFinding, context: SectionContext): Home[] {
  const { names } = context;
  const { name } = finding;
  let homes: Home[] = [];
  if (finding.check === 'unknown-name') homes = homesOfLeading(finding, context);
  else if (finding.check === 'unknown-using') homes = [{ autoloadName: name }];
  else if (finding.check === 'unknown-member' && isGlobal(finding.owner, names))
    homes = [
      { autoloadName: finding.owner.name, member: { name, use: guessUse(finding.code, finding.node, context) } },
    ];
  return homes.filter((home) => isAccepted(home, names));
}
