import { useIsFocused } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { deleteAction, ListRow } from '@/components/ui/ListRow';
import { ActionBar, layout } from '@/components/ui/Screen';
import { Swatch } from '@/components/ui/Swatch';
import type { Character } from '@/lib/model/records';
import { linesOf } from '@/lib/project';
import { countSpeakers } from '@/lib/script';
import { countOf } from '@/lib/text/words';
import { openDialog } from '@/store/dialog-store';
import { deleteCharacter } from '@/store/state-actions';
import { useProject } from '@/store/project-store';
import { useWorkspace } from '@/store/workspace-store';
import { CharacterForm } from './CharacterForm';

const openForm = (character?: Character): Promise<unknown> =>
  openDialog((close) => <CharacterForm character={character} onClose={close} />);

/** Null until the linter has read the files. It is only counted while the tab shows. */
function useSpeakerCounts(): Map<string, number> | null {
  const isFocused = useIsFocused();
  const project = useWorkspace(({ analysis }) => (isFocused && analysis ? analysis.project : null));
  return useMemo(
    () =>
      project &&
      project.scripts.reduce((counts, script) => countSpeakers(linesOf(script), counts), new Map<string, number>()),
    [project],
  );
}

export function CastTab(): ReactElement {
  const characters = useProject((state) => state.characters);
  const counts = useSpeakerCounts();
  const renderItem = ({ item }: { item: Character }): ReactElement => (
    <ListRow
      title={item.name}
      detail={[counts ? countOf(counts.get(item.name) ?? 0, 'line') : 'Counting…', item.note]
        .filter(Boolean)
        .join(' · ')}
      leading={<Swatch colour={item.colorHex} />}
      onPress={() => openForm(item)}
      actions={[
        { label: 'Edit', icon: 'edit', run: () => openForm(item) },
        deleteAction(item.name, 'No text in your files changes.', () => deleteCharacter(item.id)),
      ]}
    />
  );
  return (
    <View style={layout.fill}>
      {characters.length === 0 ? (
        <EmptyState
          icon="people-outline"
          title="No characters yet"
          advice="Each character becomes a chip above the keyboard."
        />
      ) : (
        <FlatList data={characters} extraData={counts} renderItem={renderItem} contentContainerStyle={layout.column} />
      )}
      <ActionBar>
        <Button label="Add character" icon="add" look="primary" style={layout.grow} onPress={() => openForm()} />
      </ActionBar>
    </View>
  );
}
