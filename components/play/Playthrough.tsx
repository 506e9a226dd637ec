import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { ActionBar, layout } from '@/components/ui/Screen';
import { Type } from '@/components/ui/Type';
import { startsOf } from '@/lib/play';
import type { PlaySession } from '@/store/play-store';
import type { OpenLine } from './open-line';
import { PathPanel } from './PathPanel';
import { PromptCard } from './PromptCard';
import { Transcript } from './Transcript';

function CuePicker({ session }: { session: PlaySession }): ReactElement {
  const cues = useMemo(() => startsOf(session.stage, session.fileId), [session]);
  return (
    <FlatList
      data={cues}
      initialNumToRender={16}
      contentContainerStyle={[layout.column, layout.padded]}
      ListHeaderComponent={
        <Type kind="label" tone="accent" role="heading">
          Start from
        </Type>
      }
      renderItem={({ item }) => (
        <Button label={item ?? 'Top of the file'} icon="play-arrow" isScript onPress={() => session.start(item)} />
      )}
    />
  );
}

export function Playthrough({ session, onOpen }: { session: PlaySession; onOpen: OpenLine }): ReactElement {
  const { history, unread } = useStore(session.store);
  const [showsPath, setShowsPath] = useState(false);
  const state = history.at(-1);
  if (!state) return <CuePicker session={session} />;
  return (
    <>
      <View style={layout.fill}>
        <Transcript fileId={session.fileId} entries={state.transcript} unread={unread} onOpen={onOpen}>
          <PromptCard key={history.length} session={session} prompt={state.prompt} onOpen={onOpen} />
        </Transcript>
        {showsPath && <PathPanel session={session} path={state.path} />}
      </View>
      <ActionBar>
        <Button label="Back" icon="undo" repeats style={layout.grow} onPress={() => session.back()} />
        <Button label="Restart" icon="replay" style={layout.grow} onPress={() => session.restart()} />
        <Button
          label="Path"
          icon="call-merge"
          look={showsPath ? 'primary' : 'plain'}
          aria-expanded={showsPath}
          style={layout.grow}
          onPress={() => setShowsPath(!showsPath)}
        />
      </ActionBar>
    </>
  );
}
