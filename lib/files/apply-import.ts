import { groupBy } from '@/lib/collections';
import { fileNameOf, pathOf, type DialogueFile } from '@/lib/model/records';
import type { AddonVersion } from '@/lib/script';
import { align, widenPaths, type AskAlignment } from './align';
import { goesByName } from './flat';
import { readAddonVersion, readGameIn, type GameReading } from './game-files';
import type { WorkingCopy } from './working-copy';
import type { Job } from './job';
import { nameKey } from './paths';
import type { ImportBatch } from './read-import';
import { nameOf, type Incoming } from './read-script';
import type { ImportOutcome, ReportLine } from './report';
import { mainRoot, type Source } from './source';
import { refusalLine, takeNames, update, updateByName, type AskConflicts } from './update';

export interface UpdateQuestions {
  alignment: AskAlignment;
  conflicts: AskConflicts;
}

/** A loose file whose name was taken, and the older files that it may be meant to replace. */
export interface Newer {
  file: DialogueFile;
  older: { id: string; path: string }[];
}

export interface ImportReport {
  lines: ReportLine<ImportOutcome>[];
  leftOut: Incoming[];
  newer: Newer[];
  reading: GameReading | null;
  addonVersion: AddonVersion | null;
}

function addLoose(copy: WorkingCopy, loose: readonly Incoming[], report: ImportReport): void {
  const stored = copy.files.filter(({ id }) => copy.textBefore(id) !== undefined);
  const byGameName = groupBy(stored, (file) => nameKey(pathOf(file)));
  const names = takeNames(copy, loose);
  for (const [index, script] of loose.entries()) {
    const { path, content, hash } = script;
    const isRenamed = names[index] !== nameOf(script);
    const older = (byGameName.get(nameKey(path)) ?? []).map((file) => ({ id: file.id, path: pathOf(file) }));
    const file = copy.add(names[index], content, { syncedHash: hash, isSecondVersion: isRenamed });
    report.lines.push(isRenamed ? { outcome: 'renamed', path, detail: fileNameOf(file) } : { outcome: 'added', path });
    if (older.length > 0) report.newer.push({ file, older });
  }
}

async function takeSource(
  copy: WorkingCopy,
  source: Source,
  job: Job,
  questions: UpdateQuestions,
  report: ImportReport,
): Promise<void> {
  if (goesByName(copy, source)) {
    report.lines.push(...(await updateByName(copy, source, job, questions.conflicts)));
    return;
  }
  const known = source.kind === 'folder' ? copy.project.folderAlignment : null;
  const alignment = known ? widenPaths(copy, source, known) : await align(copy, source, job, questions.alignment);
  if (source.kind === 'folder') copy.changeProject({ folderAlignment: alignment });
  const root = mainRoot(source, alignment.inSource);
  if (root !== null) report.reading = await readGameIn(source, root, job);
  report.addonVersion ??= await readAddonVersion(source, root ?? '');
  const { lines, leftOut } = await update(copy, source, alignment, job, questions.conflicts);
  report.lines.push(...lines);
  report.leftOut.push(...leftOut);
}

/** Takes what was read into a project, new or old. A folder among it is the project's linked folder. */
export async function applyImport(
  copy: WorkingCopy,
  batch: ImportBatch,
  job: Job,
  questions: UpdateQuestions,
): Promise<ImportReport> {
  const lines = batch.refused.map(refusalLine);
  const report: ImportReport = { lines, leftOut: [], newer: [], reading: null, addonVersion: null };
  for (const source of batch.sources) await takeSource(copy, source, job, questions, report);
  addLoose(copy, batch.loose, report);
  return report;
}
