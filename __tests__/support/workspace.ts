import { openProject, currentProject } from '@/store/project-store';
import { analysed, setText, useWorkspace } from '@/store/workspace-store';
import { fileNamed } from './services';

export const textIn = (name) => useWorkspace.getState().texts.get(fileNamed(name).id);

export const reportIn = (name) => useWorkspace.getState().analysis.reports.get(fileNamed(name).id);

/** Each text is typed and linted before the next. */
export async function retype(name, ...texts) {
  for (const text of texts) {
    setText(fileNamed(name).id, text);
    await analysed();
  }
}

/** Forgets all that is not in storage, as a new launch does. */
export async function reopen() {
  const { id } = currentProject();
  await openProject('none');
  await openProject(id);
  await analysed();
}
