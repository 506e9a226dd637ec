import { useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { measures, space } from '@/design-tokens';
import { Checking } from '@/components/problems/Checking';
import { UndoBar } from '@/components/problems/UndoBar';
import { Button } from '@/components/ui/Button';
import { CheckRow } from '@/components/ui/CheckRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { ActionBar, Header, layout, Screen } from '@/components/ui/Screen';
import { attempt } from '@/components/ui/toasts';
import { useFileNames } from '@/hooks/use-file-names';
import { themedStyles } from '@/hooks/use-palette';
import { useUndeclared } from '@/hooks/use-undeclared';
import type { UndeclaredName } from '@/lib/lint/undeclared';
import { groupTitle } from '@/lib/model/records';
import { signatureOf } from '@/lib/game-state/signature';
import { countOf } from '@/lib/text/words';
import { declaring } from '@/store/state-actions';
import { StepHistory } from '@/store/step-history';
import type { ScreenProps } from './routes';

function detailOf({ declaration, uses }: UndeclaredName, fileNames: ReadonlyMap<string, string>): string {
  const { autoloadName, member } = declaration;
  const files = countOf(new Set(uses.map(({ fileId }) => fileId)).size, 'file');
  const first = `${fileNames.get(uses[0].fileId)}:${uses[0].line}`;
  return [
    member ? `${member.kind} of ${groupTitle(autoloadName)}` : 'global',
    uses.length === 1 ? `1 use, at ${first}` : `${countOf(uses.length, 'use')} in ${files}, from ${first}`,
  ].join('\n');
}

const titleOf = ({ label, declaration: { member } }: UndeclaredName): string =>
  member ? signatureOf({ ...member, name: label }) : label;

export function FoundScreen({ navigation }: ScreenProps<'Found'>): ReactElement {
  const styles = useStyles();
  const found = useUndeclared();
  const fileNames = useFileNames();
  const [history] = useState(() => new StepHistory());
  const [choices, setChoices] = useState<ReadonlyMap<string, boolean>>(new Map());
  /** The list that was last declared from. It stays in view until the scripts have been gone through again. */
  const [spent, setSpent] = useState<typeof found>(null);
  const isTicked = ({ label, likelyMeant }: UndeclaredName): boolean => choices.get(label) ?? !likelyMeant;
  const ticked = found?.filter(isTicked) ?? [];
  const label = ticked.length > 0 ? `Declare ${countOf(ticked.length, 'name')}` : 'Tick a name to declare';

  const declare = async (): Promise<void> => {
    setSpent(found);
    await history.perform(declaring(ticked.map(({ declaration }) => declaration)), label).catch((error: unknown) => {
      setSpent(null);
      throw error;
    });
  };
  const renderItem = ({ item }: { item: UndeclaredName }): ReactElement => (
    <View style={styles.row}>
      <CheckRow
        label={titleOf(item)}
        detail={detailOf(item, fileNames)}
        warning={item.likelyMeant ? `Likely a slip for ${item.likelyMeant}` : undefined}
        isScript
        isChecked={isTicked(item)}
        onChange={(isChecked) => setChoices(new Map(choices).set(item.label, isChecked))}
      />
    </View>
  );

  return (
    <Screen>
      <Header title="Found in your scripts" back={{ label: 'Back', onPress: navigation.goBack }} />
      {!found && <Checking />}
      {found?.length === 0 && (
        <EmptyState
          icon="check"
          tone="clean"
          title="Nothing to declare"
          advice="Names that your scripts use and the Game State lacks show here."
        />
      )}
      {found && found.length > 0 && (
        <FlatList
          data={found}
          keyExtractor={(name) => name.label}
          windowSize={7}
          renderItem={renderItem}
          contentContainerStyle={layout.column}
        />
      )}
      <UndoBar history={history} />
      {found && found.length > 0 && (
        <ActionBar>
          <Button
            label={spent === found ? 'Declaring…' : label}
            look="primary"
            style={layout.grow}
            disabled={ticked.length === 0 || spent === found}
            onPress={() => attempt(declare)}
          />
        </ActionBar>
      )}
    </Screen>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { paddingHorizontal: space.medium, borderBottomWidth: measures.rule, borderColor: palette.rule },
}));
