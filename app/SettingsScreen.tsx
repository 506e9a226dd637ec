import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { measures } from '@/design-tokens';
import { LANGUAGE_OPTIONS } from '@/components/project/options';
import { Header, layout, Screen } from '@/components/ui/Screen';
import { Segmented, type SegmentedProps } from '@/components/ui/Segmented';
import { Type } from '@/components/ui/Type';
import { themedStyles } from '@/hooks/use-palette';
import { useSettings, type Settings } from '@/store/settings-store';
import type { ScreenProps } from './routes';

const ON_OFF = [
  { label: 'On', value: true },
  { label: 'Off', value: false },
];
const THEMES = [
  { label: 'System', value: 'system' },
  { label: 'Dark', value: 'dark' },
  { label: 'Light', value: 'light' },
] as const;
const TAB_WIDTHS = ([2, 3, 4] as const).map((value) => ({ label: String(value), value }));
/** With less room than this for a row's words, its control goes below them. */
const MIN_WORDS_WIDTH = 120;

interface RowProps<Key extends keyof Settings> extends Pick<SegmentedProps<Settings[Key]>, 'label' | 'options'> {
  setting: Key;
  advice: string;
}

function SettingRow<Key extends keyof Settings>({ setting, advice, ...control }: RowProps<Key>): ReactElement {
  const value = useSettings((settings) => settings[setting]);
  const { fontScale } = useWindowDimensions();
  return (
    <View style={useStyles().row}>
      <View style={[layout.grow, { flexBasis: MIN_WORDS_WIDTH * fontScale }]}>
        <Type>{control.label}</Type>
        <Type kind="tiny" tone="muted">
          {advice}
        </Type>
      </View>
      <Segmented {...control} value={value} onChange={(next) => useSettings.setState({ [setting]: next })} />
    </View>
  );
}

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  return (
    <Screen>
      <Header title="Settings" back={{ label: 'Back', onPress: navigation.goBack }} />
      <ScrollView contentContainerStyle={layout.column}>
        <SettingRow setting="warningsOn" label="Warnings" advice="Errors always show." options={ON_OFF} />
        <SettingRow setting="theme" label="Theme" advice="Black or white ground." options={THEMES} />
        <SettingRow setting="tabWidth" label="Tab width" advice="Never changes the text." options={TAB_WIDTHS} />
        <SettingRow
          setting="defaultLanguage"
          label="Stub language"
          advice="For new globals."
          options={LANGUAGE_OPTIONS}
        />
        <SettingRow
          setting="colouringOn"
          label="Colouring"
          advice="Turn it off if the cursor and the text do not line up. Off also hides line numbers and underlines, but lint still runs."
          options={ON_OFF}
        />
      </ScrollView>
    </Screen>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { ...layout.row, ...layout.wrap, ...layout.padded, borderBottomWidth: measures.rule, borderColor: palette.rule },
}));
