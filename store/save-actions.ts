import type { WorkingCopy } from '@/lib/files/working-copy';
import { createJob, type Job } from '@/lib/files/job';
import type { LinkedFolder } from '@/lib/files/linked-folder';
import { toProject, toSource } from '@/lib/files/paths';
import { nameOf } from '@/lib/files/read-script';
import { countOutcome, type ReportLine, type SaveOutcome } from '@/lib/files/report';
import { save } from '@/lib/files/save';
import { planSave, type Outgoing } from '@/lib/files/save-plan';
import { currentHashes, seenMarks } from '@/lib/files/seen-texts';
import {
  DIALOGUE_EXTENSION,
  fileNameOf,
  gameNameOf,
  type Alignment,
  type GlobalWithMembers,
} from '@/lib/model/records';
import { fileNameKey } from '@/lib/model/validation';
import { UserError } from '@/lib/model/user-error';
import { generateStub } from '@/lib/stub';
import { alignFolder, openFolder } from './folder-actions';
import { copyOpenProject, storeWorkingCopy } from './working-copy';
import { useProject } from './project-store';
import type { Prompts } from './prompts';
import { services } from './services';

export interface SaveReport {
  folderName: string;
  /** Paths are those in the folder, but for files that are outside it or have no place. */
  lines: ReportLine<SaveOutcome>[];
}

interface Opened {
  copy: WorkingCopy;
  folder: LinkedFolder;
  alignment: Alignment;
  job: Job;
  /** The paths that a failed write has left incomplete. */
  damaged: string[];
}

/** The link is stored at once, so that it outlasts a save that is then cancelled. */
async function openForSaving(prompts: Prompts): Promise<Opened> {
  const job = createJob(services, prompts);
  const copy = await copyOpenProject();
  const folder = await openFolder(copy, job, prompts);
  const alignment = await alignFolder(copy, folder, job, prompts);
  const { folderUri, folderAlignment } = copy.original;
  if (folderUri !== folder.link.uri || folderAlignment !== alignment) await storeWorkingCopy(copy);
  return { copy, folder, alignment, job, damaged: [] };
}

async function finish({ copy, folder, job, damaged }: Opened, lines: SaveReport['lines']): Promise<SaveReport> {
  job.progress.finish('Finishing');
  if (countOutcome(lines, 'written') > 0) copy.changeProject({ folderLastSaved: Date.now() });
  await storeWorkingCopy(copy).catch((cause: unknown) => {
    const harm = damaged.length > 0 ? ` ${damaged.join(', ')} may be incomplete there.` : '';
    const message = `The save ran, but the app could not store a record of it.${harm} Free some space and save again.`;
    throw new UserError(message, { cause });
  });
  return { folderName: folder.link.name, lines };
}

export async function saveFilesToFolder(fileIds: readonly string[], prompts: Prompts): Promise<SaveReport> {
  const opened = await openForSaving(prompts);
  const { copy, folder, alignment, job } = opened;
  const outgoing: Outgoing[] = [];
  const outside: SaveReport['lines'] = [];
  for (const file of fileIds.map((id) => copy.file(id))) {
    const { id, content: text, sourcePath, syncedHash, isSecondVersion } = file;
    const names = { name: gameNameOf(file), label: fileNameOf(file) };
    const history = { wasThere: syncedHash !== null, knownHashes: currentHashes(file), seenTexts: seenMarks(file) };
    const path = sourcePath === null ? null : toSource(alignment, sourcePath);
    if (sourcePath !== null && path === null) outside.push({ outcome: 'outside', path: sourcePath });
    else outgoing.push({ id, text, path, isSecondVersion, ...names, ...history });
  }
  const ownedPaths = copy.placed.flatMap(({ sourcePath }) => toSource(alignment, sourcePath) ?? []);
  const leftHashes = new Map(
    copy.project.leftBehind.map(({ path, hash }) => [fileNameKey(toSource(alignment, path) ?? ''), hash]),
  );
  const scope = { folder, top: alignment.inSource, ownedPaths, leftHashes, extension: DIALOGUE_EXTENSION };
  const lines = await save(folder, await planSave(scope, outgoing, job, prompts.places), job, prompts.writes, {
    synced({ file, path, finds }, hash) {
      copy.place(file.id, toProject(alignment, path)!);
      copy.noteText(file.id, hash, finds === 'same' ? 'read' : 'written');
    },
    damaged({ file, path, oldText }) {
      opened.damaged.push(path);
      // So that no update takes the remains for a change made at the desk.
      copy.change(file.id, { syncedHash: null, takenHash: null, seenTexts: [...file.seenTexts] });
      return oldText === null ? null : fileNameOf(copy.addSecondVersion(nameOf({ path }), 'old', oldText));
    },
  });
  return finish(opened, [...lines, ...outside]);
}

export async function saveStubToFolder(global: GlobalWithMembers, prompts: Prompts): Promise<SaveReport> {
  const isGameRead = useProject.getState().game !== null;
  const opened = await openForSaving(prompts);
  const { copy, folder, alignment, job } = opened;
  const { name, text } = generateStub(global);
  const stub = {
    id: global.id,
    name,
    label: name,
    text,
    path: null,
    wasThere: false,
    knownHashes: copy.project.stubHashes,
    seenTexts: [],
    isSecondVersion: false,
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
  const lines = await save(folder, plan, job, prompts.writes, {
    synced: (_write, hash) => copy.changeProject({ stubHashes: [...new Set([...copy.project.stubHashes, hash])] }),
    // What it was to replace was an earlier stub, or a script that the writer chose to lose.
    damaged({ path }) {
      opened.damaged.push(path);
      return null;
    },
  });
  return finish(opened, lines);
}
