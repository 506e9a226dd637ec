import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Notice } from '@/components/ui/Notice';
import type { Editor } from '@/store/editor-store';

const LARGE_FILE_LINES = 5000;

export function LargeFileNotice({ editor }: { editor: Editor }): ReactElement | null {
  const isLarge = useStore(editor.store, (state) => state.document.lineCount > LARGE_FILE_LINES);
  return isLarge ? <Notice severity="warning">Large file: over 5,000 lines. Lint still runs.</Notice> : null;
}
