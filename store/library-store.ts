import { create } from 'zustand';
import { newProject, type ProjectSummary } from '@/lib/model/records';
import type { AddonVersion } from '@/lib/script';
import type { Tables } from '@/lib/storage/repository';
import { discardUnsavedIn } from './autosave-store';
import { services } from './services';

export const useLibrary = create<{ projects: ProjectSummary[] }>(() => ({ projects: [] }));

export async function refreshLibrary(): Promise<void> {
  const projects = await services.repository.read((tables) => tables.projects.list());
  useLibrary.setState({ projects: projects.sort((a, b) => b.updatedAt - a.updatedAt) });
}

export async function changeLibrary(work: (tables: Tables) => Promise<unknown>): Promise<void> {
  await services.repository.write(work);
  await refreshLibrary();
}

/** Gives the new project's id. */
export async function createProject(name: string, addonVersion: AddonVersion): Promise<string> {
  const project = newProject(services.newId(), name, addonVersion);
  await changeLibrary((tables) => tables.projects.save(project));
  return project.id;
}

export const editProject = (id: string, name: string, addonVersion: AddonVersion): Promise<void> =>
  changeLibrary((tables) => tables.projects.update(id, { name, addonVersion, updatedAt: Date.now() }));

export async function deleteProject(id: string): Promise<void> {
  await changeLibrary((tables) => tables.projects.delete(id));
  discardUnsavedIn(id);
}
