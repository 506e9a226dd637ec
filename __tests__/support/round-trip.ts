import { pathOf } from '@/lib/model/records';
import { linkFolder } from '@/store/folder-actions';
import { importIntoProject } from '@/store/import-actions';
import { useProject } from '@/store/project-store';
import { saveFilesToFolder } from '@/store/save-actions';
import { services } from '@/store/services';
import { allTexts, setText } from '@/store/workspace-store';
import { writer } from './services';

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
