import type { Declaration } from '@/lib/lint';
import {
  newFile,
  type Character,
  type FileSummary,
  type Project,
  type StateGlobal,
  type StateMember,
} from '@/lib/model/records';
import { UserError } from '@/lib/model/user-error';
import { checkAutoloadName, checkMemberName, fileNameKey } from '@/lib/model/validation';
import type { AddonVersion } from '@/lib/script';
import type { Tables } from '@/lib/storage/repository';
import { freeName } from '@/lib/text/words';
import { discardUnsaved } from './autosave-store';
import { changeProject, currentProject, patchFiles, readGlobals, useProject } from './project-store';
import { services } from './services';
import { useSettings } from './settings-store';
import { textOf } from './workspace-store';

/** A record from a form, which has an id only when it is being edited. */
type Draft<Row, Given extends keyof Row> = Omit<Row, 'id' | Given> & { id?: string };

export const setAddonVersion = (addonVersion: AddonVersion): Promise<void> =>
  changeProject((tables, { id }) => tables.projects.update(id, { addonVersion }));

export async function noteFileOpened(lastOpenedFileId: string): Promise<void> {
  const project = { ...currentProject(), lastOpenedFileId };
  useProject.setState({ project });
  await services.repository.write((tables) => tables.projects.update(project.id, { lastOpenedFileId }));
}

/** Only a convenience, so a failure to store it is not reported. */
export function saveCursor(fileId: string, cursor: number): void {
  patchFiles(new Map([[fileId, { cursor }]]));
  services.repository.write((tables) => tables.files.update(fileId, { cursor })).catch(() => undefined);
}

export const createFile = (name: string, content = ''): Promise<void> =>
  changeProject((tables, project) => tables.files.save(newFile(services.newId(), project.id, name, content)));

/** Under a new name it is a new file to the game, so it no longer goes back to its old path. */
export async function renameFile(file: FileSummary, name: string): Promise<void> {
  if (name !== file.name)
    await changeProject((tables) => tables.files.update(file.id, { name, sourcePath: null, syncedHash: null }));
}

export async function duplicateFile(file: FileSummary): Promise<void> {
  const taken = new Set(useProject.getState().files.map(({ name }) => fileNameKey(name)));
  await createFile(
    freeName(file.name, (name) => taken.has(fileNameKey(name))),
    await textOf(file.id),
  );
}

export async function deleteFile(id: string): Promise<void> {
  await changeProject((tables) => tables.files.delete(id));
  discardUnsaved(id);
}

export const saveCharacter = ({ id = services.newId(), ...character }: Draft<Character, 'projectId'>): Promise<void> =>
  changeProject((tables, project) => tables.characters.save({ ...character, id, projectId: project.id }));

export const deleteCharacter = (id: string): Promise<void> => changeProject((tables) => tables.characters.delete(id));

export const saveGlobal = ({
  id,
  ...global
}: Draft<StateGlobal, 'projectId' | 'shortcut' | 'syncedHash'>): Promise<void> =>
  changeProject((tables, project) =>
    id
      ? tables.globals.update(id, global)
      : tables.globals.save({
          ...global,
          id: services.newId(),
          projectId: project.id,
          shortcut: false,
          syncedHash: null,
        }),
  );

export const deleteGlobal = (id: string): Promise<void> => changeProject((tables) => tables.globals.delete(id));

export const saveMember = ({ id = services.newId(), ...member }: Draft<StateMember, never>): Promise<void> =>
  changeProject((tables) => tables.members.save({ ...member, id }));

export const deleteMember = (id: string): Promise<void> => changeProject((tables) => tables.members.delete(id));

/** The Declare fix, held to the same rules as the Game State forms. */
export async function writeDeclarations(
  tables: Tables,
  project: Project,
  declarations: readonly Declaration[],
): Promise<void> {
  for (const { autoloadName, member } of declarations) {
    const globals = await readGlobals(tables, project.id);
    const existing = globals.find((global) => global.autoloadName === autoloadName);
    const complaint =
      (existing || autoloadName === ''
        ? undefined
        : checkAutoloadName(
            autoloadName,
            globals.map((global) => global.autoloadName),
          )) ??
      (member && checkMemberName(member.name, existing?.members.map(({ name }) => name) ?? [], autoloadName));
    if (complaint) throw new UserError(complaint);
    const globalId = existing?.id ?? services.newId();
    const language = useSettings.getState().defaultLanguage;
    if (!existing)
      await tables.globals.save({
        id: globalId,
        projectId: project.id,
        autoloadName,
        language,
        shortcut: false,
        syncedHash: null,
      });
    if (member)
      await tables.members.save({
        ...member,
        id: services.newId(),
        globalId,
        params: (member.params ?? []).map(({ name, type }) => ({ name, type })),
        defaultValue: null,
        doc: '',
      });
  }
}

export const declare = (declaration: Declaration): Promise<void> =>
  changeProject((tables, project) => writeDeclarations(tables, project, [declaration]));
