import type { AddonVersion } from '@/lib/script';
import { align, widenPaths, type AskAlignment } from './align';
import { goesByName } from './flat';
import { readAddonVersion, readGameIn, type GameReading } from './game-files';
import type { Job } from './job';
import { isWithin } from './paths';
import type { ImportBatch } from './read-import';
import { confirmGame, type AskOtherGame } from './same-game';
import type { Source } from './source';
import {
  refusalLine,
  update,
  updateByName,
  updateLoose,
  type AlignedSource,
  type FileQuestions,
  type Updated,
} from './update';
import type { WorkingCopy } from './working-copy';

export interface UpdateQuestions extends FileQuestions {
  alignment: AskAlignment;
  otherGame: AskOtherGame;
}

export interface ImportReport extends Updated {
  reading: GameReading | null;
  addonVersion: AddonVersion | null;
}

/** Works out how a source lies and whose it is. A folder is the linked one, and how it lies is remembered. */
export async function alignSource(
  copy: WorkingCopy,
  source: Source,
  job: Job,
  ask: UpdateQuestions,
): Promise<AlignedSource> {
  const known = source.kind === 'folder' ? copy.project.folderAlignment : null;
  // The folder in which the project's files lay may have been renamed.
  const holds = known && (known.inSource === '' || source.paths.some((path) => isWithin(known.inSource, path)));
  const alignment = holds ? widenPaths(copy, source, known) : await align(copy, source, job, ask.alignment);
  if (source.kind === 'folder') copy.changeProject({ folderAlignment: alignment });
  return { source, alignment, isOtherGame: await confirmGame(copy, source, alignment, job, ask.otherGame) };
}

async function applySource(
  copy: WorkingCopy,
  source: Source,
  job: Job,
  ask: UpdateQuestions,
  report: ImportReport,
): Promise<void> {
  if (goesByName(copy, source)) {
    report.lines.push(...(await updateByName(copy, source, job, ask)));
    return;
  }
  const aligned = await alignSource(copy, source, job, ask);
  if (source.root !== null) {
    report.reading = await readGameIn(source, source.root, job);
    if ('game' in report.reading)
      copy.game = { id: copy.original.id, readAt: Date.now(), learnt: JSON.stringify(report.reading.game) };
  }
  report.addonVersion ??= await readAddonVersion(source, job);
  const { lines, leftOut } = await update(copy, aligned, job, ask);
  report.lines.push(...lines);
  report.leftOut.push(...leftOut);
}

/** Takes what was read into a project, new or old. */
export async function applyImport(
  copy: WorkingCopy,
  batch: ImportBatch,
  job: Job,
  ask: UpdateQuestions,
): Promise<ImportReport> {
  const report: ImportReport = {
    lines: batch.refused.map(refusalLine),
    leftOut: [],
    reading: null,
    addonVersion: null,
  };
  for (const source of batch.sources) await applySource(copy, source, job, ask, report);
  report.lines.push(...(await updateLoose(copy, batch.loose, job, ask)));
  return report;
}
