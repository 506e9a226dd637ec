import { create } from 'zustand';
import type { Character, FileSummary, GlobalWithMembers, StoredProject, StoredGame } from '@/lib/model/records';
import type { Tables } from '@/lib/storage/repository';
import { services } from './services';

/** The open project, without its files' text. */
export interface OpenProject {
  project: StoredProject | null;
  files: FileSummary[];
  characters: Character[];
  globals: GlobalWithMembers[];
  game: StoredGame | null;
  /** Goes up when a project is opened and when a step is stored, which is when lint must look again. Notes leave it. */
  revision: number;
}

type Records = Omit<OpenProject, 'revision'>;

const CLOSED: Records = { project: null, files: [], characters: [], globals: [], game: null };

export const useProject = create<OpenProject>(() => ({ ...CLOSED, revision: 0 }));

export function currentProject(): StoredProject {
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

async function readProject(tables: Tables, id: string): Promise<Omit<Records, 'game'>> {
  const project = await tables.projects.get(id);
  if (!project) return CLOSED;
  return {
    project,
    files: sortedByName(await tables.files.listSummaries(id)),
    characters: sortedByName(await tables.characters.list(id)),
    globals: await readGlobals(tables, id),
  };
}

const readWithGame = async (tables: Tables, id: string): Promise<Records> => ({
  ...(await readProject(tables, id)),
  game: (await tables.games.get(id)) ?? null,
});

const show = (records: Partial<Records>): void =>
  useProject.setState(({ revision }) => ({ ...records, revision: revision + 1 }));

export async function openProject(id: string): Promise<void> {
  show(await services.repository.read((tables) => readWithGame(tables, id)));
}

/** A file that is as it is shown stays the same object, so that its row is not drawn again. */
function keepingShown(files: readonly FileSummary[]): FileSummary[] {
  const shown = new Map(useProject.getState().files.map((file) => [JSON.stringify(file), file]));
  return files.map((file) => shown.get(JSON.stringify(file)) ?? file);
}

/** Shows what storage now holds, unless another project has been opened since. A game's JSON can run to megabytes. */
export async function rereadProject(id: string, hasNewGame: boolean): Promise<void> {
  const stored = await services.repository.read((tables) => (hasNewGame ? readWithGame : readProject)(tables, id));
  if (useProject.getState().project?.id === id) show({ ...stored, files: keepingShown(stored.files) });
}

/** Shows changes to files that are being stored some other way. */
export function patchFiles(changes: ReadonlyMap<string, Partial<FileSummary>>): void {
  if (changes.size === 0) return;
  useProject.setState(({ files }) => ({
    files: files.map((file) => (changes.has(file.id) ? { ...file, ...changes.get(file.id) } : file)),
  }));
}
