import { ask } from '@/components/ui/questions';
import { complain } from '@/components/ui/toasts';
import { fileNameOf } from '@/lib/model/records';
import { discardUnsaved } from '@/store/autosave-store';
import { useLibrary } from '@/store/library-store';
import { useStartup } from '@/store/startup-store';

/** Tells the writer, after launch, of typing from an earlier run that could not be brought back. */
export async function askAboutUnusedDrafts(): Promise<void> {
  const startup = useStartup.getState();
  if (startup.phase !== 'ready') return;
  if (!startup.unusedDrafts)
    return complain('Unsaved typing from last time could not be looked for. Your files are as they were last saved.');
  for (const { file, copy } of startup.unusedDrafts) {
    const project = useLibrary.getState().projects.find(({ id }) => id === file.projectId)?.name;
    if (copy) {
      await ask(
        'A draft was kept as a new file',
        `${fileNameOf(file)} in ${project} has been saved since this draft was typed, so it stays as it is. ` +
          `The draft is ${fileNameOf(copy)}. Take what you need from it, and delete it.`,
        [{ label: 'OK', value: true, look: 'primary' }],
      );
      continue;
    }
    const shouldDiscard = await ask(
      'A draft could not be brought back',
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
