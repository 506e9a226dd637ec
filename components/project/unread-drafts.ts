import { ask } from '@/components/ui/questions';
import { complain } from '@/components/ui/toasts';
import { fileNameOf } from '@/lib/model/records';
import { discardUnsaved } from '@/store/autosave-store';
import { useLibrary } from '@/store/library-store';
import { useStartup } from '@/store/startup-store';

/** Tells the writer, after launch, of typing from an earlier run that could not be brought back. */
export async function askAboutUnreadDrafts(): Promise<void> {
  const startup = useStartup.getState();
  if (startup.phase !== 'ready') return;
  if (!startup.unreadDrafts)
    return complain('Unsaved typing from last time could not be looked for. Your files are as they were last saved.');
  for (const file of startup.unreadDrafts) {
    const project = useLibrary.getState().projects.find(({ id }) => id === file.projectId)?.name;
    const shouldDiscard = await ask(
      'A draft could not be read',
      `${fileNameOf(file)} in ${project} is as it was last saved, and may lack your last typing. ` +
        'The draft is kept, and is tried at every launch until you edit that file or discard it.',
      [
        { label: 'Discard draft', value: true, look: 'danger' },
        { label: 'Keep it', value: false, look: 'primary' },
      ],
    );
    if (shouldDiscard) discardUnsaved(file.id);
  }
}
