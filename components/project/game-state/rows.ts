import { predatesStarts, type Autoload, type Member, type Names } from '@/lib/game';
import { SCENE_GROUP, type GlobalWithMembers, type StateMember } from '@/lib/model/records';
import { scriptMembersOf } from '@/lib/game-state/script-members';

/** One row of the Game State tab. `group` is a global's name, or `SCENE_GROUP`. */
export type Row = { key: string } & (
  | { kind: 'global'; global: GlobalWithMembers; isMissingFromGame: boolean }
  | { kind: 'scene'; count: number; scripts: number | undefined; isOpen: boolean }
  | { kind: 'game'; isOutdated: boolean }
  | { kind: 'autoload'; autoload: Autoload; count: number; added: number; isOpen: boolean }
  | { kind: 'buttons'; group: string; stubId: string | undefined }
  | { kind: 'member'; group: string; member: StateMember; isInScript: boolean }
  | { kind: 'read'; member: Member }
);

const memberRows = (group: string, members: readonly StateMember[], read: readonly Member[] = []): Row[] =>
  members.map((member) => ({
    kind: 'member',
    key: member.id,
    group,
    member,
    isInScript: read.some(({ name }) => name === member.name),
  }));

const buttonsRow = (group: string, stubId?: string): Row => ({ kind: 'buttons', key: `add ${group}`, group, stubId });

function autoloadRows(autoload: Autoload, own: GlobalWithMembers | undefined, names: Names, isOpen: boolean): Row[] {
  const { name } = autoload;
  const read = scriptMembersOf(name, names);
  const members = memberRows(name, own?.members ?? [], read);
  const added = members.filter((row) => row.kind === 'member' && !row.isInScript).length;
  const head: Row = { kind: 'autoload', key: `autoload ${name}`, autoload, count: read.length, added, isOpen };
  if (!isOpen) return [head];
  return [
    head,
    buttonsRow(name, added > 0 ? own!.id : undefined),
    ...members,
    ...read.map((member): Row => ({ kind: 'read', key: `${name}.${member.name}`, member })),
  ];
}

/** The writer's own globals, which are always open, then the Scene group and the game's autoloads, which fold. */
export function stateRows(
  globals: readonly GlobalWithMembers[],
  names: Names | undefined,
  open: ReadonlySet<string>,
): Row[] {
  const autoloads = names?.game?.autoloads ?? [];
  const recordOf = (name: string): GlobalWithMembers | undefined => globals.find((each) => each.autoloadName === name);
  const own = globals.filter(
    ({ autoloadName }) => autoloadName !== SCENE_GROUP && !autoloads.some(({ name }) => name === autoloadName),
  );
  const scene = recordOf(SCENE_GROUP)?.members ?? [];
  const scripts = names?.game?.classes.filter(({ isInScene }) => isInScene).length;
  return [
    ...own.flatMap((global): Row[] => [
      { kind: 'global', key: global.id, global, isMissingFromGame: names?.game !== undefined },
      buttonsRow(global.autoloadName, global.id),
      ...memberRows(global.autoloadName, global.members),
    ]),
    { kind: 'scene', key: 'scene', count: scene.length, scripts, isOpen: open.has(SCENE_GROUP) },
    ...(open.has(SCENE_GROUP) ? [buttonsRow(SCENE_GROUP), ...memberRows(SCENE_GROUP, scene)] : []),
    ...(names?.game ? [{ kind: 'game', key: 'game', isOutdated: predatesStarts(names.game) } as const] : []),
    ...autoloads.flatMap((each) => autoloadRows(each, recordOf(each.name), names!, open.has(each.name))),
  ];
}
