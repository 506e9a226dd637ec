import type { AddonVersion } from '@/lib/script';

export type StubLanguage = 'gdscript' | 'csharp';
export type MemberKind = 'property' | 'method' | 'signal';

/** How a zip or a folder lies to the project's paths: these two folders are the same one. '' is the top. */
export interface Alignment {
  inProject: string;
  inSource: string;
}

/** A place that a file of the project has left: it was deleted or renamed here, or moved at the desk. */
export interface LeftBehind {
  path: string;
  hash: string;
  /** The file's name here, and its `seenTexts`. Release 1.1 stored neither. */
  name?: string;
  seenTexts?: string[];
}

/** Times are milliseconds since 1970. */
export interface StoredProject {
  id: string;
  name: string;
  addonVersion: AddonVersion;
  folderUri: string | null;
  folderName: string | null;
  folderLastSaved: number | null;
  /** Null until it has been worked out for the linked folder. */
  folderAlignment: Alignment | null;
  /** Its files' paths are known to start at the game's root. */
  isRooted: boolean;
  leftBehind: LeftBehind[];
  /** As its `project.godot` gives it. */
  gameName: string | null;
  /** Of the stubs that have been written to a folder. */
  stubHashes: string[];
  /** When its `LastImport` was made. Null while there is nothing to undo. */
  lastImportAt: number | null;
  lastOpenedFileId: string | null;
  createdAt: number;
  updatedAt: number;
}

export interface ProjectSummary extends StoredProject {
  fileCount: number;
}

/** A file without its text, which is all that a list needs. */
export interface FileSummary {
  id: string;
  projectId: string;
  /** Without the extension. */
  name: string;
  /** Its one place in the game, which keeps the game's name for it. Null while that is not known. */
  sourcePath: string | null;
  /** The name that a file with no place came with, where another file had it. With its extension. */
  realName: string | null;
  /** From its `.import` file, which Godot moves with it. */
  uid: string | null;
  /** Of the text last read from or written to the linked folder. Without such a text, of the one last imported. */
  syncedHash: string | null;
  /** Of a text that has since been shared, so that the game may hold it instead. */
  sharedHash: string | null;
  /** Of the text that last came in, by any way. Null once the writer's own has been written over it. */
  takenHash: string | null;
  /** The earlier texts that have come in or gone out as this file, each as the start of its hash. */
  seenTexts: string[];
  /** Another version of one of the project's files, which the game has no use for unless the writer says so. */
  isSecondVersion: boolean;
  lineCount: number;
  errorCount: number;
  warningCount: number;
  /** Where the Editor was left, as an offset into the text. */
  cursor: number;
  updatedAt: number;
}

export interface DialogueFile extends FileSummary {
  content: string;
}

export interface Character {
  id: string;
  projectId: string;
  name: string;
  colorHex: string;
  note: string;
}

/** The `autoloadName` of the group that holds the names which the running scene supplies. It has no stub. */
export const SCENE_GROUP = '';

export const groupTitle = (autoloadName: string): string => (autoloadName === SCENE_GROUP ? 'Scene' : autoloadName);

export interface StateGlobal {
  id: string;
  projectId: string;
  autoloadName: string;
  language: StubLanguage;
  /** Listed in the game's State Autoload Shortcuts, so that its members need no `using`. */
  shortcut: boolean;
}

export interface Param {
  name: string;
  type: string;
  /** Makes the parameter optional. */
  defaultValue?: string;
}

export interface StateMember {
  id: string;
  globalId: string;
  kind: MemberKind;
  name: string;
  type: string;
  params: Param[];
  defaultValue: string | null;
  doc: string;
}

export interface GlobalWithMembers extends StateGlobal {
  members: StateMember[];
}

/** What was learnt from a game's own files. Its id is its project's. */
export interface StoredGame {
  id: string;
  readAt: number;
  /** A `Game`, as JSON. */
  learnt: string;
}

/** A warning that the writer has set aside, for as long as its line stays as it is. */
export interface IgnoredWarning {
  id: string;
  fileId: string;
  /** The stable name of the check. */
  check: string;
  /** What the warning points at, which tells two on one line apart. */
  subject: string;
  lineText: string;
  /** Counted from 1, in the stored text. */
  line: number;
}

/** The fields that an import changed, as it found them and as it left them. */
export interface FieldChanges<Row> {
  before: Partial<Row>;
  after: Partial<Row>;
}

/** What undoes a project's last import or update, with its `ImportedFile`s. Its id is its project's. */
export interface LastImport {
  id: string;
  project: FieldChanges<StoredProject>;
  /** It made the project's paths start at another folder. */
  isRebased: boolean;
  /** The stored game that it found. Null where there was none. */
  gameReadAt: number | null;
  gameLearnt: string | null;
}

/** A file that the last import added or changed. Its id is the file's, which may have been deleted since. */
export interface ImportedFile {
  id: string;
  projectId: string;
  /** As the import left it. */
  name: string;
  /** Null for one that it added. */
  fields: FieldChanges<FileSummary> | null;
  /** Of the text that it gave the file. Null where it gave none. */
  textHash: string | null;
  /** Those of the replaced text. */
  ignores: IgnoredWarning[];
  replacedText: string | null;
}

export const DIALOGUE_EXTENSION = '.dialogue';

export const fileNameOf = (file: { name: string }): string => file.name + DIALOGUE_EXTENSION;

/** The path that `import` lines are matched against. */
export const pathOf = (file: FileSummary): string => file.sourcePath ?? fileNameOf(file);

/** What the game calls it, with the extension. */
export const gameNameOf = (file: FileSummary): string =>
  file.sourcePath?.slice(file.sourcePath.lastIndexOf('/') + 1) ?? file.realName ?? fileNameOf(file);

export function countLines(text: string): number {
  let count = 1;
  for (let at = text.indexOf('\n'); at >= 0; at = text.indexOf('\n', at + 1)) count++;
  return count;
}

export function newProject(id: string, name: string, addonVersion: AddonVersion): StoredProject {
  const now = Date.now();
  const unlinked = { folderUri: null, folderName: null, folderLastSaved: null, folderAlignment: null };
  const noGame = { isRooted: false, leftBehind: [], gameName: null, stubHashes: [], lastImportAt: null };
  return { id, name, addonVersion, ...unlinked, ...noGame, lastOpenedFileId: null, createdAt: now, updatedAt: now };
}

export function newFile(id: string, projectId: string, name: string, content: string): DialogueFile {
  const counts = { lineCount: countLines(content), errorCount: 0, warningCount: 0, cursor: 0 };
  const unplaced = { sourcePath: null, realName: null, uid: null, isSecondVersion: false };
  const unseen = { syncedHash: null, sharedHash: null, takenHash: null, seenTexts: [] };
  return { id, projectId, name, content, ...unplaced, ...unseen, ...counts, updatedAt: Date.now() };
}
