import { useMemo, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { space } from '@/design-tokens';
import { runFolderSave, runShare } from '@/components/project/export-flow';
import { LANGUAGE_OPTIONS } from '@/components/project/options';
import { Button } from '@/components/ui/Button';
import { copyText } from '@/components/ui/copy-text';
import { Notice } from '@/components/ui/Notice';
import { ActionBar, Header, layout, Screen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { attempt } from '@/components/ui/toasts';
import { Type } from '@/components/ui/Type';
import type { StubLanguage } from '@/lib/model/records';
import { scriptMembersOf } from '@/lib/game-state/script-members';
import { generateMembers, generateStub } from '@/lib/stub';
import { shareStub } from '@/store/export-actions';
import { useProject } from '@/store/project-store';
import { saveStubToFolder } from '@/store/save-actions';
import { gameAutoload, scriptLanguage, setStubLanguage } from '@/store/state-actions';
import { useWorkspace } from '@/store/workspace-store';
import type { ScreenProps } from './routes';

const renderLine = ({ item: line, index }: { item: string; index: number }): ReactElement => (
  <View style={[layout.row, { alignItems: 'flex-start' }]}>
    <Type kind="quote" tone="muted" aria-hidden style={{ minWidth: space.huge + space.tight, textAlign: 'right' }}>
      {index + 1}
    </Type>
    <Type kind="quote" tone={/^\s*(?:#|\/\/)/.test(line) ? 'muted' : 'text'} selectable style={layout.fill}>
      {line}
    </Type>
  </View>
);

export function StubScreen({ navigation, route }: ScreenProps<'Stub'>): ReactElement | null {
  const stored = useProject(({ globals }) => globals.find(({ id }) => id === route.params.globalId));
  const names = useWorkspace(({ analysis }) => analysis?.names);
  const preview = useMemo(() => {
    if (!stored) return null;
    const { autoloadName } = stored;
    const autoload = gameAutoload(autoloadName);
    const script = autoload && (autoload.scriptPath ?? `the script of ${autoloadName}`);
    const written = new Set(scriptMembersOf(autoloadName, names).map(({ name }) => name));
    const members = stored.members.filter(({ name }) => !written.has(name));
    const fixed = scriptLanguage(autoloadName);
    const global = { ...stored, members, language: fixed ?? stored.language };
    return {
      global,
      script,
      isFixed: fixed !== undefined,
      ...(script ? { name: autoloadName, text: generateMembers(global) } : generateStub(global)),
    };
  }, [stored, names]);
  if (!preview) return null;
  const { global, script, isFixed, name, text } = preview;
  const setLanguage = (language: StubLanguage): void => attempt(() => setStubLanguage(global.id, language));
  return (
    <Screen>
      <Header title={name} back={{ label: 'Back', onPress: navigation.goBack }} />
      {script && <Notice severity="warning">{`A stub never replaces ${script}. Copy these members into it.`}</Notice>}
      {!isFixed && (
        <View style={[layout.column, layout.padded]}>
          <Segmented label="Language" options={LANGUAGE_OPTIONS} value={global.language} onChange={setLanguage} />
        </View>
      )}
      <FlatList
        testID="stub"
        data={text.trimEnd().split('\n')}
        initialNumToRender={50}
        renderItem={renderLine}
        contentContainerStyle={[layout.column, { paddingVertical: space.small, paddingRight: space.small }]}
      />
      <ActionBar>
        <Button label="Copy" look={script ? 'primary' : 'plain'} style={layout.grow} onPress={() => copyText(text)} />
        {!script && (
          <>
            <Button label="Share" style={layout.grow} onPress={() => runShare(() => shareStub(global))} />
            <Button
              label="Save to folder"
              look="primary"
              style={layout.grow}
              onPress={() => runFolderSave((prompts) => saveStubToFolder(global, prompts))}
            />
          </>
        )}
      </ActionBar>
    </Screen>
  );
}
