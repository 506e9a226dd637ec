import { create } from 'zustand';
import type { Character, FileSummary, GlobalWithMembers, Project, StoredGame } from '@/lib/model/records';
import type { Tables } from '@/lib/storage/repository';
import { services } from './services';

/** The open project, without its files' text. */
export interface OpenProject {
  project: Project | null;
  files: FileSummary[];
  characters: Character[];
  globals: GlobalWithMembers[];
  game: StoredGame | null;
}

const CLOSED: OpenProject = { project: null, files: [], characters: [], globals: [], game: null };

export const useProject = create<OpenProject>(() => CLOSED);

export function currentProject(): Project {
  const { project } = useProject.getState();
  if (!project) throw new Error('No project is open.');
  return project;
}

export const useFileName = (fileId: string): string =>
  useProject(({ files }) => files.find(({ id }) => id === fileId)?.name ?? '');

const byName = new Intl.Collator(undefined, { numeric: true });
const sortedByName = <Item extends { name: string }>(items: Item[]): Item[] =>
  items.sort((a, b) => byName.compare(a.name, b.name));

export async function readGlobals(tables: Tables, projectId: string): Promise<GlobalWithMembers[]> {
  const globals: GlobalWithMembers[] = [];
  for (const global of await tables.globals.list(projectId))
    globals.push({ ...global, members: await tables.members.list(global.id) });
  return globals;
}

async function readProject(tables: Tables, id: string): Promise<OpenProject> {
  const project = await tables.projects.get(id);
  if (!project) return CLOSED;
  return {
    project,
    files: sortedByName(await tables.files.listSummaries(id)),
    characters: sortedByName(await tables.characters.list(id)),
    globals: await readGlobals(tables, id),
    game: (await tables.games.get(id)) ?? null,
  };
}

export async function openProject(id: string): Promise<void> {
  useProject.setState(await services.repository.read((tables) => readProject(tables, id)));
}

/** Shows what storage now holds, unless another project has been opened since. */
export async function rereadProject(id: string): Promise<void> {
  const stored = await services.repository.read((tables) => readProject(tables, id));
  if (useProject.getState().project?.id === id) useProject.setState(stored);
}

/** Stores a change to the open project and shows it. Bookkeeping, which is no edit, leaves the last-edited time alone. */
export async function changeProject(
  work: (tables: Tables, project: Project) => Promise<unknown>,
  kind: 'edit' | 'bookkeeping' = 'edit',
): Promise<void> {
  const project = currentProject();
  await services.repository.write(async (tables) => {
    await work(tables, project);
    if (kind === 'edit') await tables.projects.update(project.id, { updatedAt: Date.now() });
  });
  await rereadProject(project.id);
}

/** Shows changes to files that are being stored some other way. */
export function patchFiles(changes: ReadonlyMap<string, Partial<FileSummary>>): void {
  useProject.setState(({ files }) => ({
    files: files.map((file) => (changes.has(file.id) ? { ...file, ...changes.get(file.id) } : file)),
  }));
}
