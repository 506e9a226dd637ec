import { useIsFocused } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { UndoBar } from '@/components/problems/UndoBar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { deleteAction, ListRow } from '@/components/ui/ListRow';
import { ListHeading, PlainRow } from '@/components/ui/rows';
import { ActionBar, layout } from '@/components/ui/Screen';
import { Swatch } from '@/components/ui/Swatch';
import { attempt } from '@/components/ui/toasts';
import { useAnalysisInView } from '@/hooks/use-analysis-in-view';
import { useStepHistory } from '@/hooks/use-step-history';
import { speakersIn, speakersToOffer } from '@/lib/lint/cast';
import type { Character } from '@/lib/model/records';
import { countOf, joinDetails } from '@/lib/text/words';
import { openDialog } from '@/store/dialog-store';
import { useProject } from '@/store/project-store';
import { casting, deleteCharacter } from '@/store/state-actions';
import { useWorkspace } from '@/store/workspace-store';
import { CharacterForm } from './CharacterForm';

/** A character, or the name of a speaker who is not in the Cast. */
type Entry = Character | string;

export function CastTab(): ReactElement {
  const characters = useProject((state) => state.characters);
  const analysis = useAnalysisInView();
  const isFocused = useIsFocused();
  // A rename is shown as soon as it is stored, and lint may take a while longer.
  const isBehind = useWorkspace(({ texts }) => isFocused && texts !== analysis?.texts);
  const project = isBehind ? undefined : analysis?.project;
  const history = useStepHistory();
  const lines = useMemo(() => project && speakersIn(project), [project]);
  const offered = useMemo(() => {
    const cast = characters.map(({ name }) => name);
    return project && lines ? speakersToOffer(project, lines, cast) : [];
  }, [project, lines, characters]);

  const linesOf = (name: string): string => (lines ? countOf(lines.get(name) ?? 0, 'line') : 'Counting…');
  const edit = (character?: Character): Promise<unknown> =>
    openDialog((close) => <CharacterForm character={character} history={history} onClose={close} />);
  const add = (names: readonly string[]): void =>
    attempt(() =>
      history.perform(casting(names), `Add ${names.length === 1 ? names[0] : countOf(names.length, 'speaker')}`),
    );

  const renderItem = ({ item }: { item: Entry }): ReactElement =>
    typeof item === 'string' ? (
      <>
        {item === offered[0] && (
          <ListHeading title="Found in your scripts" detail={`${countOf(offered.length, 'speaker')} not in the Cast`}>
            <Button label="Add all" onPress={() => add(offered)} />
          </ListHeading>
        )}
        <PlainRow
          label={`Add ${item}, ${linesOf(item)}`}
          title={item}
          detail={linesOf(item)}
          leading={<Icon name="person-outline" isSmall />}
          sign="add"
          onPress={() => add([item])}
        />
      </>
    ) : (
      <ListRow
        title={item.name}
        detail={joinDetails(linesOf(item.name), item.note)}
        leading={<Swatch colour={item.colorHex} />}
        onPress={() => edit(item)}
        actions={[
          { label: 'Edit', icon: 'edit', run: () => edit(item) },
          deleteAction(item.name, 'No text in your files changes.', () => deleteCharacter(item.id)),
        ]}
      />
    );

  return (
    <View style={layout.fill}>
      {characters.length + offered.length === 0 ? (
        <EmptyState
          icon="people-outline"
          title="No characters yet"
          advice="Each character becomes a chip above the keyboard."
        />
      ) : (
        <FlatList<Entry>
          data={[...characters, ...offered]}
          keyExtractor={(entry) => (typeof entry === 'string' ? `speaker ${entry}` : entry.id)}
          windowSize={7}
          renderItem={renderItem}
          contentContainerStyle={layout.column}
        />
      )}
      <UndoBar history={history} />
      <ActionBar>
        <Button label="Add character" icon="add" look="primary" style={layout.grow} onPress={() => edit()} />
      </ActionBar>
    </View>
  );
}
