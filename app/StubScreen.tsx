import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { space } from '@/design-tokens';
import { runFolderSave, runShare } from '@/components/project/export-flow';
import { LANGUAGE_OPTIONS } from '@/components/project/options';
import { Button } from '@/components/ui/Button';
import { copyText } from '@/components/ui/copy-text';
import { ActionBar, Header, layout, Screen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { Type } from '@/components/ui/Type';
import type { StubLanguage } from '@/lib/model/records';
import { generateStub } from '@/lib/stub';
import { saveStubToFolder, shareStub } from '@/store/export-actions';
import { useProject } from '@/store/project-store';
import type { ScreenProps } from './routes';

function CodePreview({ text }: { text: string }): ReactElement {
  return (
    <ScrollView
      testID="stub"
      contentContainerStyle={[layout.column, { paddingVertical: space.small, paddingRight: space.small }]}
    >
      {text
        .trimEnd()
        .split('\n')
        .map((line, index) => (
          <View key={index} style={[layout.row, { alignItems: 'flex-start' }]}>
            <Type
              kind="quote"
              tone="muted"
              aria-hidden
              style={{ minWidth: space.huge + space.tight, textAlign: 'right' }}
            >
              {index + 1}
            </Type>
            <Type kind="quote" tone={/^\s*(?:#|\/\/)/.test(line) ? 'muted' : 'text'} selectable style={layout.fill}>
              {line}
            </Type>
          </View>
        ))}
    </ScrollView>
  );
}

export function StubScreen({ navigation, route }: ScreenProps<'Stub'>): ReactElement | null {
  const stored = useProject(({ globals }) => globals.find(({ id }) => id === route.params.globalId));
  const [language, setLanguage] = useState<StubLanguage>();
  if (!stored) return null;
  const global = { ...stored, language: language ?? stored.language };
  const { name, text } = generateStub(global);
  return (
    <Screen>
      <Header title={name} back={{ label: 'Back', onPress: navigation.goBack }} />
      <View style={[layout.column, layout.padded]}>
        <Segmented label="Language" options={LANGUAGE_OPTIONS} value={global.language} onChange={setLanguage} />
      </View>
      <CodePreview text={text} />
      <ActionBar>
        <Button label="Copy" style={layout.grow} onPress={() => copyText(text)} />
        <Button label="Share" style={layout.grow} onPress={() => runShare(() => shareStub(global))} />
        <Button
          label="Save to folder"
          look="primary"
          style={layout.grow}
          onPress={() => runFolderSave((confirm) => saveStubToFolder(global, confirm))}
        />
      </ActionBar>
    </Screen>
  );
}
