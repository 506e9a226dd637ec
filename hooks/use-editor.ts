import { useCallback, useEffect, useState } from 'react';
import type { FileSummary } from '@/lib/model/records';
import { noteCursor, noteFileOpened } from '@/store/bookkeeping';
import { Editor } from '@/store/editor-store';
import { useProject } from '@/store/project-store';
import { textOf } from '@/store/workspace-store';
import { useLeavingApp } from './use-leaving-app';

const CURSOR_REST_MS = 2000;

const summaryOf = (fileId: string): FileSummary | undefined =>
  useProject.getState().files.find(({ id }) => id === fileId);

/** Stores the cursor's place when it rests, and on leaving the file or the app. */
function useStoredCursor(editor: Editor | null): void {
  const store = useCallback(() => {
    const file = editor && summaryOf(editor.fileId);
    if (file && file.cursor !== editor.state.selection.end) noteCursor(file.id, editor.state.selection.end);
  }, [editor]);
  useLeavingApp(store);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = editor?.store.subscribe(() => {
      clearTimeout(timer);
      timer = setTimeout(store, CURSOR_REST_MS);
    });
    return () => {
      unsubscribe?.();
      clearTimeout(timer);
      store();
    };
  }, [editor, store]);
}

/** Null until the file's text is read. Leaving the screen saves it. */
export function useEditor(fileId: string, complain: (message: string) => void): Editor | null {
  const [editor, setEditor] = useState<Editor | null>(null);
  useEffect(() => {
    textOf(fileId).then(
      (text) => {
        setEditor(new Editor(summaryOf(fileId)!, text, complain));
        noteFileOpened(fileId);
      },
      () => complain('This file could not be read. Go back and try again.'),
    );
  }, [fileId, complain]);
  useEffect(() => editor?.connect(), [editor]);
  useStoredCursor(editor);
  return editor;
}
