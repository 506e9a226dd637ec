import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { createDeviceGateway } from '@/lib/files/device-gateway';
import { messageOf } from '@/lib/model/user-error';
import { claimDatabase } from '@/lib/storage/claim-database';
import { openExpoConnection } from '@/lib/storage/expo-connection';
import { openSqliteRepository } from '@/lib/storage/sqlite-repository';
import { recoverDrafts, type UnusedDraft } from './draft-recovery';
import { refreshLibrary } from './library-store';
import { services, type Services } from './services';
import { useSettings } from './settings-store';

type Startup =
  | { phase: 'opening' | 'waiting' }
  /** `unusedDrafts` is null if no draft could be looked for. */
  | { phase: 'ready'; unusedDrafts: readonly UnusedDraft[] | null }
  | { phase: 'failed'; message: string };

export const useStartup = create<Startup>(() => ({ phase: 'opening' }));

export async function startUp(): Promise<void> {
  try {
    await claimDatabase(() => useStartup.setState({ phase: 'waiting' }));
    const [repository] = await Promise.all([
      openExpoConnection().then(openSqliteRepository),
      useSettings.persist.rehydrate(),
    ]);
    const device: Services = {
      repository,
      gateway: createDeviceGateway(),
      newId: randomUUID,
      fingerprint: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
    };
    Object.assign(services, device);
    const unusedDrafts = await recoverDrafts();
    await refreshLibrary();
    useStartup.setState({ phase: 'ready', unusedDrafts });
  } catch (error) {
    const message = messageOf(
      error,
      'The storage on this device did not open. Nothing was changed. Free some space and try again.',
    );
    useStartup.setState({ phase: 'failed', message });
  }
}
