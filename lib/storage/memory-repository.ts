import { Mutex } from 'async-mutex';
import type {
  Character,
  DialogueFile,
  IgnoredWarning,
  ImportedFile,
  LastImport,
  StoredProject,
  ProjectSummary,
  StateGlobal,
  StateMember,
  StoredGame,
} from '@/lib/model/records';
import type { ChildCollection, Collection, Repository, Tables } from './repository';

interface Data {
  projects: Map<string, StoredProject>;
  files: Map<string, DialogueFile>;
  characters: Map<string, Character>;
  globals: Map<string, StateGlobal>;
  members: Map<string, StateMember>;
  games: Map<string, StoredGame>;
  ignores: Map<string, IgnoredWarning>;
  lastImports: Map<string, LastImport>;
  importedFiles: Map<string, ImportedFile>;
}

const emptyData = (): Data => ({
  projects: new Map(),
  files: new Map(),
  characters: new Map(),
  globals: new Map(),
  members: new Map(),
  games: new Map(),
  ignores: new Map(),
  lastImports: new Map(),
  importedFiles: new Map(),
});

function dropOrphans(data: Data): void {
  const { projects, files, characters, globals, members, games, ignores, lastImports, importedFiles } = data;
  for (const rows of [files, characters, globals]) {
    for (const row of rows.values()) if (!projects.has(row.projectId)) rows.delete(row.id);
  }
  for (const member of members.values()) if (!globals.has(member.globalId)) members.delete(member.id);
  for (const rows of [games, lastImports]) for (const id of rows.keys()) if (!projects.has(id)) rows.delete(id);
  for (const file of importedFiles.values()) if (!lastImports.has(file.projectId)) importedFiles.delete(file.id);
  for (const ignore of ignores.values()) if (!files.has(ignore.fileId)) ignores.delete(ignore.id);
}

function collection<Row extends { id: string }>(
  data: Data,
  rows: Map<string, Row>,
  check?: (row: Row) => void,
): Collection<Row> {
  const put = (row: Row): void => {
    check?.(row);
    rows.set(row.id, { ...row });
  };
  const update = (id: string, changes: Partial<Row>): void => {
    const row = rows.get(id);
    if (row) put({ ...row, ...changes });
  };
  return {
    get: async (id) => rows.get(id),
    save: async (...records) => records.forEach(put),
    update: async (id, changes) => update(id, changes),
    updateEach: async (all) => all.forEach((changes, id) => update(id, changes)),
    async delete(id) {
      rows.delete(id);
      dropOrphans(data);
    },
  };
}

function children<Row extends { id: string; name?: string }>(
  data: Data,
  rows: Map<string, Row>,
  parents: Map<string, unknown>,
  parentOf: (row: Row) => string,
): ChildCollection<Row> {
  const childrenOf = (parentId: string): Row[] => [...rows.values()].filter((row) => parentOf(row) === parentId);
  const check = (row: Row): void => {
    if (!parents.has(parentOf(row))) throw new Error('The record has no parent.');
    const clashes = (other: Row): boolean => other.id !== row.id && other.name === row.name;
    if (row.name !== undefined && childrenOf(parentOf(row)).some(clashes)) throw new Error('The name is taken.');
  };
  return { ...collection(data, rows, check), list: async (parentId) => childrenOf(parentId) };
}

function tablesOf(data: Data): Tables {
  const ofProject = <Row extends { id: string; projectId: string }>(rows: Map<string, Row>): ChildCollection<Row> =>
    children(data, rows, data.projects, (row) => row.projectId);
  const files = ofProject(data.files);
  const summarise = async (project: StoredProject): Promise<ProjectSummary> => ({
    ...project,
    fileCount: (await files.list(project.id)).length,
  });
  return {
    projects: {
      ...collection(data, data.projects),
      list: () => Promise.all([...data.projects.values()].map(summarise)),
    },
    files: {
      ...files,
      listSummaries: async (id) => (await files.list(id)).map(({ content: _content, ...summary }) => summary),
    },
    characters: ofProject(data.characters),
    globals: ofProject(data.globals),
    members: children(data, data.members, data.globals, (member) => member.globalId),
    games: children(data, data.games, data.projects, (game) => game.id),
    ignores: {
      ...children(data, data.ignores, data.files, (ignore) => ignore.fileId),
      listInProject: async (id) =>
        [...data.ignores.values()].filter(({ fileId }) => data.files.get(fileId)?.projectId === id),
    },
    lastImports: children(data, data.lastImports, data.projects, ({ id }) => id),
    importedFiles: children(data, data.importedFiles, data.lastImports, ({ projectId }) => projectId),
  };
}

/** Stands in for SQLite in tests, and is held to the same contract. */
export function createMemoryRepository(): Repository {
  let data = emptyData();
  const queue = new Mutex();
  return {
    read: (work) => queue.runExclusive(() => work(tablesOf(data))),
    write: (work) =>
      queue.runExclusive(async () => {
        const draft = structuredClone(data);
        await work(tablesOf(draft));
        data = draft;
      }),
  };
}
