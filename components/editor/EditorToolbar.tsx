import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { IconButton } from '@/components/ui/Button';
import { Header } from '@/components/ui/Screen';
import { attempt } from '@/components/ui/toasts';
import type { Editor } from '@/store/editor-store';
import { KeepsKeyboard } from './KeepsKeyboard';
import { SavedMark } from './SavedMark';

interface Props {
  editor: Editor;
  title: string;
  onBack: () => void;
  onFind: () => void;
  onPlay: () => void;
}

export function UndoButton({ editor }: Pick<Props, 'editor'>): ReactElement {
  const canUndo = useStore(editor.store, (state) => state.canUndo);
  return (
    <IconButton label="Undo" icon="undo" disabled={!canUndo} repeats onPress={() => attempt(() => editor.undo())} />
  );
}

export function EditorToolbar({ editor, title, onBack, onFind, onPlay }: Props): ReactElement {
  const canRedo = useStore(editor.store, (state) => state.canRedo);
  return (
    <KeepsKeyboard>
      <Header title={title} subtitle={<SavedMark />} back={{ label: 'Back', onPress: onBack }}>
        <UndoButton editor={editor} />
        <IconButton label="Redo" icon="redo" disabled={!canRedo} repeats onPress={() => attempt(() => editor.redo())} />
        <IconButton label="Find" icon="search" onPress={onFind} />
        <IconButton label="Play" icon="play-arrow" tone="accent" onPress={onPlay} />
      </Header>
    </KeepsKeyboard>
  );
}
