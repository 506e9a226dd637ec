import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { Checking } from '@/components/problems/Checking';
import { UndoBar } from '@/components/problems/UndoBar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ActionBar, layout } from '@/components/ui/Screen';
import { useStepHistory } from '@/hooks/use-step-history';
import { toggled } from '@/lib/collections';
import type { GlobalWithMembers } from '@/lib/model/records';
import { openDialog } from '@/store/dialog-store';
import { useProject } from '@/store/project-store';
import { useWorkspace } from '@/store/workspace-store';
import { FoundButton } from './game-state/FoundButton';
import { GlobalForm } from './game-state/GlobalForm';
import { MemberForm } from './game-state/MemberForm';
import { stateRows } from './game-state/rows';
import { StateRow, type RowActions } from './game-state/StateRow';

export function GameStateTab(): ReactElement {
  const globals = useProject((state) => state.globals);
  const hasGame = useProject(({ game }) => game !== null);
  const names = useWorkspace(({ analysis }) => analysis?.names);
  const history = useStepHistory();
  const [open, setOpen] = useState<ReadonlySet<string>>(new Set());
  const rows = useMemo(() => stateRows(globals, names, open), [globals, names, open]);

  const editGlobal = (global?: GlobalWithMembers): Promise<unknown> =>
    openDialog((close) => <GlobalForm global={global} history={history} onClose={close} />);
  const actions: RowActions = {
    editGlobal,
    editMember: (group, member) =>
      openDialog((close) => <MemberForm autoloadName={group} member={member} history={history} onClose={close} />),
    toggle: (group) => setOpen((groups) => toggled(groups, group)),
  };
  const isEmpty = !hasGame && globals.length === 0;

  return (
    <View style={layout.fill}>
      {hasGame && !names ? (
        <Checking />
      ) : (
        <FlatList
          data={rows}
          initialNumToRender={16}
          windowSize={7}
          contentContainerStyle={[layout.column, layout.grow]}
          renderItem={({ item }) => <StateRow row={item} actions={actions} />}
          ListHeaderComponent={FoundButton}
          ListFooterComponentStyle={layout.grow}
          ListFooterComponent={
            isEmpty ? (
              <EmptyState
                icon="data-object"
                title="No globals yet"
                advice="Import the game's folder to read its autoloads, or declare them here. You get completions, warnings for misspelt names, and a stub."
              />
            ) : null
          }
        />
      )}
      <UndoBar history={history} />
      <ActionBar>
        <Button label="Add global" icon="add" look="primary" style={layout.grow} onPress={() => editGlobal()} />
      </ActionBar>
    </View>
  );
}
