import { groupBy } from '@/lib/collections';
import {
  fileNameOf,
  pathOf,
  type FieldChanges,
  type IgnoredWarning,
  type ImportedFile,
  type LastImport,
  type StoredProject,
} from '@/lib/model/records';
import type { Job } from './job';
import { sameName } from './paths';
import type { ReportLine, UndoOutcome } from './report';
import type { FileChanges, WorkingCopy } from './working-copy';

export interface ImportRecord {
  lastImport: LastImport;
  files: ImportedFile[];
}

/** What an undo will do. */
export interface UndoQuestion {
  /** When the import was made. */
  at: number;
  lines: readonly Line[];
  isGameChanged: boolean;
  /** The folder that will be linked, if that changes. */
  link: Pick<StoredProject, 'folderName'> | null;
}

type Line = ReportLine<UndoOutcome>;

const isSame = (a: unknown, b: unknown): boolean => a === b || JSON.stringify(a) === JSON.stringify(b);

const keysOf = <Row extends object>(row: Row): (keyof Row)[] => Object.keys(row) as (keyof Row)[];

const pick = <Row>(row: Partial<Row>, keys: readonly (keyof Row)[]): Partial<Row> =>
  Object.fromEntries(keys.map((key) => [key, row[key]])) as Partial<Row>;

function fieldChanges<Row extends object>(row: Row, changes: Partial<Row>): FieldChanges<Row> {
  const keys = keysOf(changes).filter((key) => !isSame(row[key], changes[key]));
  return { before: pick(row, keys), after: pick(changes, keys) };
}

/** The earlier values of the fields that still are as the import left them. */
const reverted = <Row extends object>(row: Row, { before, after }: FieldChanges<Row>): Partial<Row> =>
  pick(
    before,
    keysOf(after).filter((key) => isSame(row[key], after[key])),
  );

/** An update that found nothing new leaves the one before it to be undone. */
function isWorthUndoing(copy: WorkingCopy): boolean {
  const changesFile = (changes: FileChanges): boolean => 'content' in changes || 'sourcePath' in changes;
  return (
    copy.added.length > 0 ||
    [...copy.fileChanges.values()].some(changesFile) ||
    copy.game?.learnt !== copy.originalGame?.learnt ||
    copy.project.folderName !== copy.original.folderName
  );
}

/** What undoes the changes in a working copy. Null when there is nothing to undo. */
export async function recordImport(
  copy: WorkingCopy,
  ignores: readonly IgnoredWarning[],
  job: Job,
): Promise<ImportRecord | null> {
  if (!isWorthUndoing(copy)) return null;
  const ignoresOf = groupBy(ignores, ({ fileId }) => fileId);
  const files: ImportedFile[] = [];
  for (const { id, projectId, name, content } of [
    ...copy.added,
    ...[...copy.fileChanges.keys()].map((id) => copy.file(id)),
  ]) {
    await job.step('Keeping a way back');
    const { content: given, ...changes } = copy.fileChanges.get(id) ?? { content };
    const before = copy.wasStored(id) ? copy.fileBefore(id) : null;
    const replacedText = before && given !== undefined ? before.content : null;
    files.push({
      ...{ id, projectId, name, replacedText },
      fields: before && fieldChanges(before, changes),
      textHash: given === undefined ? null : await job.fingerprint(given),
      ignores: (replacedText !== null && ignoresOf.get(id)) || [],
    });
  }
  const { original, originalGame, projectChanges, isRebased } = copy;
  const game = { gameReadAt: originalGame?.readAt ?? null, gameLearnt: originalGame?.learnt ?? null };
  return {
    lastImport: { id: original.id, project: fieldChanges(original, projectChanges), isRebased, ...game },
    files,
  };
}

async function undoFile(copy: WorkingCopy, imported: ImportedFile, job: Job): Promise<Line[]> {
  const { id, fields, textHash, replacedText } = imported;
  const file = copy.file(id);
  const isEdited = textHash !== null && textHash !== (await job.fingerprint(file.content));
  if (!fields) {
    if (isEdited || file.name !== imported.name) return [{ outcome: 'kept', path: pathOf(file) }];
    copy.remove(id);
    return [{ outcome: 'removed', path: pathOf(file) }];
  }
  const { name, ...rest } = reverted(file, fields);
  copy.change(id, {
    ...rest,
    name: name === undefined || sameName(name, file.name) ? file.name : copy.names.take(name),
  });
  const path = pathOf(copy.file(id));
  if (replacedText === null || replacedText === file.content)
    return path === pathOf(file) ? [] : [{ outcome: 'restored', path }];
  copy.change(id, { content: replacedText });
  if (!isEdited) return [{ outcome: 'restored', path }];
  const later = copy.addSecondVersion(file.name, 'later', file.content, file.cursor);
  return [{ outcome: 'keptBoth', path, detail: fileNameOf(later) }];
}

const LINK_FIELDS: readonly (keyof StoredProject)[] = ['folderUri', 'folderName', 'folderLastSaved'];

function undoProject(copy: WorkingCopy, { id, project, isRebased, gameReadAt, gameLearnt }: LastImport): void {
  const { before, after } = project;
  // A folder's address may change between launches, so its name tells whether another has been linked since.
  const isRelinked = (after.folderName ?? copy.project.folderName) !== copy.project.folderName;
  const earlier = {
    ...reverted(copy.project, project),
    ...pick(
      before,
      LINK_FIELDS.filter((key) => key in before),
    ),
  };
  if (isRelinked) for (const key of [...LINK_FIELDS, 'folderAlignment'] as const) delete earlier[key];
  // What has been noted since holds for other paths or another folder, and is worked out again.
  if (isRebased) copy.changeProject({ leftBehind: before.leftBehind ?? [] });
  if (isRebased || ('folderUri' in earlier && 'folderAlignment' in after))
    copy.changeProject({ folderAlignment: null });
  copy.changeProject({ ...earlier, lastImportAt: null });
  copy.game = gameLearnt === null ? null : { id, readAt: gameReadAt!, learnt: gameLearnt };
}

/** Takes an import back. What the writer has typed since is kept beside the text that comes back. */
export async function undoImport(copy: WorkingCopy, { lastImport, files }: ImportRecord, job: Job): Promise<Line[]> {
  const present = new Set(copy.files.map(({ id }) => id));
  const lines: Line[] = [];
  for (const file of files.filter(({ id }) => present.has(id))) {
    await job.step('Comparing files');
    lines.push(...(await undoFile(copy, file, job)));
  }
  const texts = new Set(copy.files.map(({ content }) => content));
  for (const { id, name, replacedText } of files) {
    if (present.has(id) || replacedText === null || texts.has(replacedText)) continue;
    lines.push({ outcome: 'restored', path: fileNameOf(copy.addSecondVersion(name, 'old', replacedText)) });
  }
  const unmoved = copy.placed.filter(({ id }) => !('sourcePath' in (copy.fileChanges.get(id) ?? {})));
  if (lastImport.isRebased) for (const { id } of unmoved) copy.unplace(id);
  else copy.vacateSharedPlaces(unmoved);
  undoProject(copy, lastImport);
  return lines;
}
