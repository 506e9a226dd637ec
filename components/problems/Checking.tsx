import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { useWorkspace } from '@/store/workspace-store';

/** In place of a list of problems, until the first lint. */
export function Checking(): ReactElement {
  return useWorkspace(({ status }) => status === 'failed') ? (
    <EmptyState
      icon="error"
      tone="error"
      title="Not checked"
      advice="Some files could not be read. Open the project again."
    />
  ) : (
    <EmptyState icon="hourglass-empty" title="Checking" advice="The project's files are being read." />
  );
}
