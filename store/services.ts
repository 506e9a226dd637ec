import type { FileGateway } from '@/lib/files/gateway';
import type { Tools } from '@/lib/files/job';
import type { Repository } from '@/lib/storage/repository';

export interface Services extends Tools {
  repository: Repository;
  gateway: FileGateway;
}

/** Filled in before the first screen is drawn: by the app with the device's own, by tests with stand-ins. */
export const services = {} as Services;
