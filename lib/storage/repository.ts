import type {
  Character,
  DialogueFile,
  FileSummary,
  IgnoredWarning,
  ImportedFile,
  LastImport,
  StoredProject,
  ProjectSummary,
  StateGlobal,
  StateMember,
  StoredGame,
} from '@/lib/model/records';

export interface Collection<Row extends { id: string }> {
  get(id: string): Promise<Row | undefined>;
  /** Adds the records, or replaces those with the same id. */
  save(...records: Row[]): Promise<void>;
  /** Does nothing if the record has gone, so that a late write cannot bring it back. */
  update(id: string, changes: Partial<Row>): Promise<void>;
  /** `update` for many records, by their ids, in few statements. */
  updateEach(changes: ReadonlyMap<string, Partial<Row>>): Promise<void>;
  /** Also deletes all that belongs to the record. */
  delete(id: string): Promise<void>;
}

/** Lists come in the order in which their records were added. */
export interface ChildCollection<Row extends { id: string }> extends Collection<Row> {
  list(parentId: string): Promise<Row[]>;
}

export interface Tables {
  projects: Collection<StoredProject> & { list(): Promise<ProjectSummary[]> };
  files: ChildCollection<DialogueFile> & { listSummaries(projectId: string): Promise<FileSummary[]> };
  characters: ChildCollection<Character>;
  globals: ChildCollection<StateGlobal>;
  members: ChildCollection<StateMember>;
  games: Collection<StoredGame>;
  ignores: Collection<IgnoredWarning> & { listInProject(projectId: string): Promise<IgnoredWarning[]> };
  lastImports: Collection<LastImport>;
  importedFiles: ChildCollection<ImportedFile>;
}

/** Work runs one piece at a time, in the order in which it was asked for. */
export interface Repository {
  read<Result>(work: (tables: Tables) => Promise<Result>): Promise<Result>;
  /** All of the work's changes are kept, or none. */
  write(work: (tables: Tables) => Promise<unknown>): Promise<void>;
}
