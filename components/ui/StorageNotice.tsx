import type { ReactElement } from 'react';
import { useAutosave } from '@/store/autosave-store';
import { useWorkspace } from '@/store/workspace-store';
import { Notice } from './Notice';

export function StorageNotice(): ReactElement | null {
  const isSaveFailing = useAutosave((autosave) => autosave.isFailing);
  const isUnread = useWorkspace((workspace) => workspace.status === 'failed');
  if (isSaveFailing)
    return (
      <Notice severity="error">
        Not saved: the storage refused it. Your text is kept, and saving is being tried again.
      </Notice>
    );
  return isUnread ? (
    <Notice severity="error">Some files could not be read, so lint is paused. Open the project again.</Notice>
  ) : null;
}
