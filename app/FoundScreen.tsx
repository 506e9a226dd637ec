import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { Checking } from '@/components/problems/Checking';
import { UndoBar } from '@/components/problems/UndoBar';
import { FoundRow } from '@/components/project/game-state/FoundRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ActionBar, Header, layout, Screen } from '@/components/ui/Screen';
import { attempt } from '@/components/ui/toasts';
import { useFileNames } from '@/hooks/use-file-names';
import { useStepHistory } from '@/hooks/use-step-history';
import { useUndeclared } from '@/hooks/use-undeclared';
import { withChoices, type Choices } from '@/lib/found';
import { countOf } from '@/lib/text/words';
import { declaring } from '@/store/state-actions';
import type { ScreenProps } from './routes';

export function FoundScreen({ navigation }: ScreenProps<'Found'>): ReactElement {
  const found = useUndeclared();
  const fileNames = useFileNames();
  const history = useStepHistory();
  const [choices, setChoices] = useState<Choices>(new Map());
  /** The list that was last declared from. It stays in view until the scripts have been gone through again. */
  const [spent, setSpent] = useState<typeof found>(null);
  const rows = withChoices(found ?? [], choices);
  const ticked = rows.flatMap(({ chosen }) => chosen ?? []);
  const label = ticked.length > 0 ? `Declare ${countOf(ticked.length, 'name')}` : 'Tick a name to declare';

  const declare = async (): Promise<void> => {
    setSpent(found);
    await history.perform(declaring(ticked.map(({ declaration }) => declaration)), label).catch((error: unknown) => {
      setSpent(null);
      throw error;
    });
  };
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
          data={rows}
          windowSize={7}
          renderItem={({ item }) => (
            <FoundRow
              name={item}
              fileNames={fileNames}
              onChoose={(chosen) => setChoices(new Map(choices).set(item.key, chosen))}
            />
          )}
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
