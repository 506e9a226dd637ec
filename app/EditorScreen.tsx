import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EditorToolbar } from '@/components/editor/EditorToolbar';
import { FindBar } from '@/components/editor/FindBar';
import { KeepsKeyboard } from '@/components/editor/KeepsKeyboard';
import { LargeFileNotice } from '@/components/editor/LargeFileNotice';
import { ScriptView } from '@/components/editor/ScriptView';
import { SnippetBar } from '@/components/editor/SnippetBar';
import { StatusStrip } from '@/components/editor/StatusStrip';
import { SuggestionBar } from '@/components/editor/SuggestionBar';
import { SuggestionSheet, type SuggestionList } from '@/components/editor/SuggestionSheet';
import { ProblemDrawer } from '@/components/problems/ProblemDrawer';
import { Header, layout, Screen } from '@/components/ui/Screen';
import { StorageNotice } from '@/components/ui/StorageNotice';
import { complain } from '@/components/ui/toasts';
import { useEditor } from '@/hooks/use-editor';
import { saveNow } from '@/store/autosave-store';
import type { Editor } from '@/store/editor-store';
import { useFileName } from '@/store/project-store';
import type { ScreenProps } from './routes';

type OpenSheet = { problems: { line?: number } } | SuggestionList | null;

function EditorPanes({
  editor,
  name,
  navigation,
}: { editor: Editor; name: string } & Pick<ScreenProps<'Editor'>, 'navigation'>): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const [isFinding, setFinding] = useState(false);
  const [sheet, setSheet] = useState<OpenSheet>(null);
  const closeSheet = useCallback(() => setSheet(null), []);

  const openProblems = (line?: number): void => {
    editor.showAllProblems();
    setSheet({ problems: { line } });
  };
  const closeFind = (): void => {
    setFinding(false);
    editor.moveTo(editor.state.selection, true);
  };
  const play = (): void => {
    editor.showAllProblems();
    void saveNow();
    Keyboard.dismiss();
    navigation.navigate('Play', { fileId: editor.fileId });
  };

  return (
    <>
      {/* The screen already keeps clear of the home bar, which the keyboard covers. */}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={layout.fill}>
        <Screen>
          {isFinding ? (
            <FindBar editor={editor} onClose={closeFind} />
          ) : (
            <EditorToolbar
              editor={editor}
              title={name}
              onBack={navigation.goBack}
              onFind={() => setFinding(true)}
              onPlay={play}
            />
          )}
          <StorageNotice />
          <LargeFileNotice editor={editor} />
          <ScriptView editor={editor} isFinding={isFinding} />
          <KeepsKeyboard>
            <StatusStrip
              editor={editor}
              isUnderDrawer={sheet !== null && 'problems' in sheet}
              onOpenProblems={openProblems}
            />
            <SuggestionBar editor={editor} onShowAll={setSheet} />
            <SnippetBar editor={editor} />
          </KeepsKeyboard>
        </Screen>
      </KeyboardAvoidingView>
      {sheet && 'problems' in sheet ? (
        <ProblemDrawer editor={editor} {...sheet.problems} onClose={closeSheet} />
      ) : (
        sheet && <SuggestionSheet {...sheet} onClose={closeSheet} />
      )}
    </>
  );
}

function OpenFile({ navigation, route: { params } }: ScreenProps<'Editor'>): ReactElement {
  const name = useFileName(params.fileId);
  const editor = useEditor(params.fileId, complain);
  useEffect(() => params.goTo && editor?.goTo(params.goTo), [editor, params.goTo]);
  if (editor) return <EditorPanes editor={editor} name={name} navigation={navigation} />;
  return (
    <Screen>
      <Header title={name} back={{ label: 'Back', onPress: navigation.goBack }} />
    </Screen>
  );
}

/** The route can be given another file, which starts afresh. */
export const EditorScreen = (props: ScreenProps<'Editor'>): ReactElement => (
  <OpenFile key={props.route.params.fileId} {...props} />
);
