import type { AddonVersion } from '@/lib/script';
import { Step } from './step';

export const setAddonVersion = (addonVersion: AddonVersion): Promise<void> =>
  new Step({ write: (tables, { id }) => tables.projects.update(id, { addonVersion }) }).apply();
