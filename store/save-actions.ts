import type { Holdings } from '@/lib/files/holdings';
import { createJob, type Job } from '@/lib/files/job';
import type { LinkedFolder } from '@/lib/files/linked-folder';
import { baseName, toProject, toSource } from '@/lib/files/paths';
import { nameOf } from '@/lib/files/read-script';
import { countOutcome, type ReportLine, type SaveOutcome } from '@/lib/files/report';
import { save } from '@/lib/files/save';
import { planSave, type Outgoing } from '@/lib/files/save-plan';
import {
  DIALOGUE_EXTENSION,
  fileNameOf,
  knownHashes,
  pathOf,
  type Alignment,
  type GlobalWithMembers,
} from '@/lib/model/records';
import { UserError } from '@/lib/model/user-error';
import type { Tables } from '@/lib/storage/repository';
import { generateStub } from '@/lib/stub';
import { alignFolder, openFolder } from './folder-actions';
import { holdProject, storeHoldings } from './holdings';
import { useProject } from './project-store';
import type { Prompts } from './prompts';
import { services } from './services';

export interface SaveReport {
  folderName: string;
  /** Paths are those in the folder, but for files that are outside it or have no place. */
  lines: ReportLine<SaveOutcome>[];
}

interface Opened {
  holdings: Holdings;
  folder: LinkedFolder;
  alignment: Alignment;
  job: Job;
  /** The paths that a failed write has left incomplete. */
  damaged: string[];
}

/** The link is stored at once, so that it outlasts a save that is then cancelled. */
async function openForSaving(prompts: Prompts): Promise<Opened> {
  const job = createJob(services, prompts);
  const holdings = await holdProject();
  const folder = await openFolder(holdings, job, prompts);
  const alignment = await alignFolder(holdings, folder, job, prompts);
  const { folderUri, folderAlignment } = holdings.original;
  if (folderUri !== folder.link.uri || folderAlignment !== alignment) await storeHoldings(holdings);
  return { holdings, folder, alignment, job, damaged: [] };
}

async function finish(
  { holdings, folder, job, damaged }: Opened,
  lines: SaveReport['lines'],
  more?: (tables: Tables) => Promise<unknown>,
): Promise<SaveReport> {
  job.progress.finish('Finishing');
  if (countOutcome(lines, 'written') > 0) holdings.changeProject({ folderLastSaved: Date.now() });
  await storeHoldings(holdings, more).catch((cause: unknown) => {
    const harm = damaged.length > 0 ? ` ${damaged.join(', ')} may be incomplete there.` : '';
    const message = `The save ran, but the app could not store a record of it.${harm} Free some space and save again.`;
    throw new UserError(message, { cause });
  });
  return { folderName: folder.link.name, lines };
}

export async function saveFilesToFolder(fileIds: readonly string[], prompts: Prompts): Promise<SaveReport> {
  const opened = await openForSaving(prompts);
  const { holdings, folder, alignment, job } = opened;
  const outgoing: Outgoing[] = [];
  const outside: SaveReport['lines'] = [];
  for (const file of fileIds.map((id) => holdings.file(id))) {
    const { id, content: text, sourcePath, syncedHash, isSpare } = file;
    const name = baseName(pathOf(file));
    const path = sourcePath === null ? null : toSource(alignment, sourcePath);
    if (sourcePath !== null && path === null) outside.push({ outcome: 'outside', path: sourcePath });
    else
      outgoing.push({ id, name, text, path, wasThere: syncedHash !== null, knownHashes: knownHashes(file), isSpare });
  }
  const ownedPaths = holdings.placed.flatMap(({ sourcePath }) => toSource(alignment, sourcePath) ?? []);
  const scope = { folder, top: alignment.inSource, ownedPaths, extension: DIALOGUE_EXTENSION };
  const lines = await save(folder, await planSave(scope, outgoing, job, prompts.places), job, prompts.writes, {
    synced: ({ file, path }, hash) => holdings.settleAt(file.id, toProject(alignment, path)!, hash),
    damaged({ file, path }, oldText) {
      opened.damaged.push(path);
      // So that no update takes the remains for a change made at the desk.
      holdings.change(file.id, { syncedHash: null });
      return oldText === null ? null : fileNameOf(holdings.addSpare(nameOf({ path }), 'old', oldText));
    },
  });
  return finish(opened, [...lines, ...outside]);
}

export async function saveStubToFolder(global: GlobalWithMembers, prompts: Prompts): Promise<SaveReport> {
  const isGameRead = useProject.getState().game !== null;
  const opened = await openForSaving(prompts);
  const { folder, alignment, job } = opened;
  const { name, text } = generateStub(global);
  const stub = {
    id: global.id,
    name,
    text,
    path: null,
    wasThere: false,
    knownHashes: global.syncedHash ? [global.syncedHash] : [],
    isSpare: false,
  };
  const scope = { folder, top: alignment.inSource, ownedPaths: [], extension: name.slice(name.lastIndexOf('.')) };
  // Its place is remembered by the file of its name, whose path the question before replacing it shows.
  const askPlace: Prompts['places'] = async (question) =>
    question.files[0].namesakes.length === 1 ? question.files[0].namesakes : prompts.places(question);
  const plan = await planSave(scope, [stub], job, askPlace);

  const gameScript = isGameRead && plan.writes.find(({ finds }) => finds === 'foreign');
  if (gameScript) {
    const detail = "That is one of the game's own scripts, which a stub never replaces. Copy what it lacks instead.";
    return finish(opened, [{ outcome: 'skipped', path: gameScript.path, detail }]);
  }
  let { syncedHash } = global;
  const lines = await save(folder, plan, job, prompts.writes, {
    synced: (_write, hash) => void (syncedHash = hash),
    // What it was to replace was an earlier stub, or a script that the writer chose to lose.
    damaged({ path }) {
      opened.damaged.push(path);
      return null;
    },
  });
  return finish(opened, lines, (tables) => tables.globals.update(global.id, { syncedHash }));
}
