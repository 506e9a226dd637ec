import { createHash, randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { MemoryGateway } from '@/lib/files/memory-gateway';
import { createMemoryRepository } from '@/lib/storage/memory-repository';
import { importAsProject, pickAndRead } from '@/store/import-actions';
import { openProject, useProject } from '@/store/project-store';
import { scriptsLoaded } from '@/store/script-store';
import { services } from '@/store/services';

export async function installServices(repository = createMemoryRepository()) {
  const gateway = new MemoryGateway();
  const fingerprint = async (text) => createHash('sha256').update(text).digest('hex');
  Object.assign(services, { repository, gateway, newId: randomUUID, fingerprint });
  await AsyncStorage.clear();
  return gateway;
}

export function pick(files) {
  services.gateway.picks = Object.entries(files).map(([name, data]) => ({ name, bytes: Buffer.from(data) }));
  return pickAndRead(() => undefined);
}

export async function importAndOpen(files, version = 4) {
  const { projectId } = await importAsProject(await pick(files), version);
  await openProject(projectId);
  await scriptsLoaded();
}

export const fileNamed = (name) => useProject.getState().files.find((file) => file.name === name);

export const storedText = async (name) =>
  (await services.repository.read((tables) => tables.files.get(fileNamed(name).id))).content;
