import { pathOf } from '@/lib/model/records';
import { saveNow } from '@/store/autosave-store';
import { linkFolder } from '@/store/folder-actions';
import { importIntoProject } from '@/store/import-actions';
import { useProject } from '@/store/project-store';
import { saveFilesToFolder } from '@/store/save-actions';
import { services } from '@/store/services';
import { undoLastImport } from '@/store/undo-import-actions';
import { allTexts, setText } from '@/store/workspace-store';
import { openAsProject, writer } from './services';

export const under = (folder, files) =>
  Object.fromEntries(Object.entries(files).map(([path, data]) => [`${folder}/${path}`, data]));

export function fillDisk(files) {
  for (const [path, data] of Object.entries(files)) services.gateway.disk.set(path, Buffer.from(data));
}

export const disk = () =>
  Object.fromEntries([...services.gateway.disk].map(([path, bytes]) => [path, Buffer.from(bytes).toString()]));

/** Sets what the folder picker gives next. */
export function pickFolder(uri) {
  services.gateway.link = { uri, name: uri.split('/').pop() };
}

export function link(uri, answers) {
  pickFolder(uri);
  return linkFolder(writer(answers));
}

export const fileAt = (path) => useProject.getState().files.find((file) => pathOf(file) === path);

export const type = (path, text) => setText(fileAt(path).id, text);

/** The project's texts, by their paths. */
export async function held() {
  const texts = await allTexts();
  return Object.fromEntries(useProject.getState().files.map((file) => [pathOf(file), texts.get(file.id)]));
}

/** A report's lines as text, in order. */
export const told = ({ lines }) =>
  lines.map(({ outcome, path, detail }) => `${outcome} ${path}${detail ? `: ${detail}` : ''}`).sort();

export const updateFromFolder = (answers) => importIntoProject('linked', writer(answers));

export const saveAll = (answers) =>
  saveFilesToFolder(
    useProject.getState().files.map(({ id }) => id),
    writer(answers),
  );

export const story = (texts) =>
  Object.fromEntries(Object.entries(texts).map(([name, text]) => [`story/${name}.dialogue`, text]));

export const atDesk = (texts) => fillDisk(under('game', story(texts)));

export function openGame(texts, others = {}) {
  fillDisk(under('game', { 'project.godot': '', ...others }));
  atDesk(texts);
  return openAsProject('folder');
}

/** Runs an import with the default answers, and gives what was asked about single files. */
export async function questionsIn(job) {
  const asked = [];
  const { conflicts, doubts } = writer();
  await job({
    conflicts: (all) => (asked.push(...all.map(({ kind, path }) => `${kind} ${path}`)), conflicts(all)),
    doubts(all) {
      for (const { kind, subject, candidates } of all)
        asked.push(`${kind} ${subject.path}: ${candidates.map(({ path }) => path).join(', ')}`);
      return doubts(all);
    },
  });
  return asked;
}

/** A scene of several lines, none of which another speaker's has. */
export const sceneOf = (who) =>
  `~ start\n${['Good evening', 'The road is long', 'Mind the step', 'Farewell'].map((words) => `${who}: ${words}, traveller.\n`).join('')}=> END`;

export const undoImport = (answers) => undoLastImport(writer(answers));

/** All that an import can change, as it is stored, but for times, cursors and counts of problems. */
export async function storedState() {
  await saveNow();
  const { id } = useProject.getState().project;
  const unkept = { updatedAt: 0, lastImportAt: 0, cursor: 0, errorCount: 0, warningCount: 0 };
  return services.repository.read(async (tables) => ({
    project: { ...(await tables.projects.get(id)), ...unkept },
    files: (await tables.files.list(id)).map((file) => ({ ...file, ...unkept })),
    game: await tables.games.get(id),
    ignores: await tables.ignores.listInProject(id),
  }));
}
