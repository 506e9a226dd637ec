import { CAST_COLOURS } from '@/design-tokens';
import type { Autoload, Game } from '@/lib/game';
import type { Declaration } from '@/lib/lint';
import {
  SCENE_GROUP,
  type Character,
  type StoredProject,
  type StateGlobal,
  type StateMember,
  type StubLanguage,
} from '@/lib/model/records';
import { UserError } from '@/lib/model/user-error';
import { checkAutoloadName, checkMember, type NamedMember } from '@/lib/game-state/name-rules';
import type { Complaint } from '@/lib/model/validation';
import type { Tables } from '@/lib/storage/repository';
import { readGlobals } from './project-store';
import { services } from './services';
import { useSettings } from './settings-store';
import { Step, type Write } from './step';
import { useWorkspace } from './workspace-store';

/** A record from a form, which has an id only when it is being edited. */
type Draft<Row, Given extends keyof Row> = Omit<Row, 'id' | Given> & { id?: string };

export const knownGame = (): Game | undefined => useWorkspace.getState().analysis?.names.game;

export const gameAutoload = (autoloadName: string): Autoload | undefined =>
  knownGame()?.autoloads.find(({ name }) => name === autoloadName);

/** The Scene group has no script, and an autoload of the game's has one already. */
export const hasOwnStub = ({ autoloadName }: StateGlobal): boolean =>
  autoloadName !== SCENE_GROUP && !gameAutoload(autoloadName);

/** That of the game's own script for this autoload, if one was read. */
export function scriptLanguage(autoloadName: string): StubLanguage | undefined {
  const script = gameAutoload(autoloadName)?.scriptPath;
  if (!script) return undefined;
  return script.endsWith('.cs') ? 'csharp' : 'gdscript';
}

function newGlobal(projectId: string, autoloadName: string): StateGlobal {
  const language = scriptLanguage(autoloadName) ?? useSettings.getState().defaultLanguage;
  return { id: services.newId(), projectId, autoloadName, language, shortcut: false };
}

export const writeCharacter =
  ({ id = services.newId(), ...character }: Draft<Character, 'projectId'>): Write =>
  (tables, project) =>
    tables.characters.save({ ...character, id, projectId: project.id });

const COLOURS = Object.values(CAST_COLOURS);

/** The colour that a character gets when this many are there before it. */
export const nextColour = (castSize: number): string => COLOURS[castSize % COLOURS.length];

/** Adds those of the speakers who are not in the Cast. */
export const casting = (speakers: readonly string[]): Step =>
  new Step({
    async write(tables, project) {
      const cast = new Set((await tables.characters.list(project.id)).map(({ name }) => name));
      const added = speakers
        .filter((name) => !cast.has(name))
        .map((name, at) => ({ id: services.newId(), name, colorHex: nextColour(cast.size + at), note: '' }));
      await tables.characters.save(...added.map((character) => ({ ...character, projectId: project.id })));
    },
  });

export const writeGlobal =
  ({ id, ...global }: Draft<StateGlobal, 'projectId'>): Write =>
  (tables, project) =>
    id
      ? tables.globals.update(id, global)
      : tables.globals.save({ ...newGlobal(project.id, global.autoloadName), ...global });

/** The Scene group and the game's own autoloads get their record with their first member. */
export const writeMember =
  (autoloadName: string, { id = services.newId(), ...member }: Draft<StateMember, 'globalId'>): Write =>
  async (tables, project) => {
    let global = (await tables.globals.list(project.id)).find((each) => each.autoloadName === autoloadName);
    if (!global) await tables.globals.save((global = newGlobal(project.id, autoloadName)));
    await tables.members.save({ ...member, id, globalId: global.id });
  };

export const setStubLanguage = (id: string, language: StubLanguage): Promise<void> =>
  new Step({ write: (tables) => tables.globals.update(id, { language }) }).apply();

export const deleteCharacter = (id: string): Promise<void> =>
  new Step({ write: (tables) => tables.characters.delete(id) }).apply();

export const deleteGlobal = (id: string): Promise<void> =>
  new Step({ write: (tables) => tables.globals.delete(id) }).apply();

/** A record that came with its first member goes with its last, since the writer has no other way to delete it. */
export const deleteMember = (id: string): Promise<void> =>
  new Step({
    write: async (tables, project) => {
      const owner = (await readGlobals(tables, project.id)).find(({ members }) =>
        members.some((each) => each.id === id),
      );
      if (owner?.members.length === 1 && !hasOwnStub(owner)) await tables.globals.delete(owner.id);
      else await tables.members.delete(id);
    },
  }).apply();

/** Holds a declaration to the rules of the Game State forms. */
function refuseUnsound(
  { autoloadName, member }: Declaration,
  globals: readonly { autoloadName: string; members: readonly NamedMember[] }[],
): void {
  const refuse = (name: string, complaint: Complaint): void => {
    if (complaint) throw new UserError(`${name} cannot be declared. ${complaint}`);
  };
  const global = globals.find((each) => each.autoloadName === autoloadName);
  const isKnown = global !== undefined || autoloadName === SCENE_GROUP || gameAutoload(autoloadName) !== undefined;
  const others = globals.map((each) => each.autoloadName);
  if (!isKnown) refuse(autoloadName, checkAutoloadName(autoloadName, others, [], knownGame()));
  if (member) refuse(member.name, checkMember(member, global?.members ?? [], autoloadName));
}

/** What is already declared is left as it is. */
export async function writeDeclarations(
  tables: Tables,
  project: StoredProject,
  declarations: readonly Declaration[],
): Promise<void> {
  const globals = await readGlobals(tables, project.id);
  const rows: StateMember[] = [];
  for (const { autoloadName, member } of declarations) {
    let global = globals.find((each) => each.autoloadName === autoloadName);
    if (global?.members.some(({ name }) => name === member?.name)) continue;
    refuseUnsound({ autoloadName, member }, globals);
    if (!global) {
      const created = newGlobal(project.id, autoloadName);
      await tables.globals.save(created);
      globals.push((global = { ...created, members: [] }));
    }
    if (!member) continue;
    const { kind, name, type, doc = '' } = member;
    const params = (member.params ?? []).map(({ defaultValue, ...param }) =>
      defaultValue === undefined ? param : { ...param, defaultValue: defaultValue ?? '' },
    );
    const row = { id: services.newId(), globalId: global.id, kind, name, type, params, defaultValue: null, doc };
    rows.push(row);
    global.members.push(row);
  }
  await tables.members.save(...rows);
}

export const declaring = (declarations: readonly Declaration[]): Step =>
  new Step({ write: (tables, project) => writeDeclarations(tables, project, declarations) });
