import { createHash, randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { MemoryGateway } from '@/lib/files/memory-gateway';
import { defaultResolution } from '@/lib/files/settle';
import { createMemoryRepository } from '@/lib/storage/memory-repository';
import { importAsProject, importIntoProject } from '@/store/import-actions';
import { openProject, useProject } from '@/store/project-store';
import { services } from '@/store/services';
import { analysed } from '@/store/workspace-store';

export async function installServices(repository = createMemoryRepository(), gateway = new MemoryGateway()) {
  const fingerprint = async (text) => createHash('sha256').update(text).digest('hex');
  Object.assign(services, { repository, gateway, newId: randomUUID, fingerprint });
  await AsyncStorage.clear();
  return gateway;
}

const unexpected = (name) => (question) => {
  throw new Error(`The writer was asked about ${name}: ${JSON.stringify(question)}`);
};

/** A writer who takes each dialog's defaults, and fails on a question that has none. */
export const writer = (answers = {}) => ({
  tell: () => undefined,
  finish: () => undefined,
  version: async () => 4,
  otherFolder: unexpected('another folder'),
  alignment: unexpected('how the source lies'),
  whichGame: unexpected('which game'),
  otherGame: unexpected('another game'),
  doubts: async (doubts) => doubts.map(({ kind, isAlike }) => (isAlike && kind !== 'loose' ? 0 : null)),
  conflicts: async (conflicts) => conflicts.map(({ kind }) => defaultResolution(kind)),
  undo: async () => true,
  secondVersions: async (names) => names.map(() => false),
  zipStart: async () => '',
  places: async ({ files }) => files.map(({ folder }) => folder),
  writes: async (writes) => writes.filter(({ finds }) => finds === 'ours' || finds === 'empty'),
  ...answers,
});

/** Sets what the file picker gives next. */
export function pick(files) {
  services.gateway.picks = Object.entries(files).map(([name, data]) => ({ name, bytes: Buffer.from(data) }));
}

/** Gives the import's report. */
export async function openAsProject(kind, answers) {
  const { projectId, report } = await importAsProject(kind, writer(answers));
  if (projectId) {
    await openProject(projectId);
    await analysed();
  }
  return report;
}

export function importAndOpen(files, version = 4) {
  pick(files);
  return openAsProject('files', { version: async () => version });
}

export function importMore(files, answers) {
  pick(files);
  return importIntoProject('files', writer(answers));
}

export const fileNamed = (name) => useProject.getState().files.find((file) => file.name === name);

export const storedText = async (name) =>
  (await services.repository.read((tables) => tables.files.get(fileNamed(name).id))).content;
