import { useEffect, useState } from 'react';
import { attempt, complain } from '@/components/ui/toasts';
import { Editor } from '@/store/editor-store';
import { noteFileOpened } from '@/store/project-actions';
import { textOf } from '@/store/script-store';

/** Null until the file's text is read. Leaving the screen saves it. */
export function useEditor(fileId: string, name: string): Editor | null {
  const [editor, setEditor] = useState<Editor | null>(null);
  useEffect(() => {
    attempt(async () => {
      setEditor(new Editor(fileId, name, await textOf(fileId), complain));
      // This only picks the Export tab's first file, which is not worth an alarm.
      await noteFileOpened(fileId).catch(() => undefined);
    }, 'This file could not be read. Go back and try again.');
  }, [fileId, name]);
  useEffect(() => editor?.connect(), [editor]);
  return editor;
}
