import type { Fingerprint } from '@/lib/files/folder-save';
import type { FileGateway } from '@/lib/files/gateway';
import type { Repository } from '@/lib/storage/repository';

export interface Services {
  repository: Repository;
  gateway: FileGateway;
  newId(): string;
  fingerprint: Fingerprint;
}

/** Filled in before the first screen is drawn: by the app with the device's own, by tests with stand-ins. */
export const services = {} as Services;
