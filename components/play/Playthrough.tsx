import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ActionBar, layout } from '@/components/ui/Screen';
import { Type } from '@/components/ui/Type';
import { baseName } from '@/lib/files/paths';
import { entrancesOf } from '@/lib/play';
import type { PlaySession } from '@/store/play-store';
import type { OpenLine } from './open-line';
import { PathPanel } from './PathPanel';
import { PromptCard } from './PromptCard';
import { Transcript } from './Transcript';

function CuePicker({ session }: { session: PlaySession }): ReactElement {
  const { project, names } = session.analysis;
  const script = project.script(session.fileId)!;
  const entrances = useMemo(() => entrancesOf(script, names.game), [script, names]);
  return (
    <FlatList
      data={entrances}
      initialNumToRender={16}
      contentContainerStyle={[layout.column, layout.padded]}
      ListHeaderComponent={
        <Type kind="label" tone="accent" role="heading">
          Start from
        </Type>
      }
      renderItem={({ item: { cue, startedBy } }) => (
        <Button
          label={cue ?? 'Top of the file'}
          detail={startedBy && `Started by ${baseName(startedBy)}`}
          icon="play-arrow"
          isScript
          onPress={() => session.start(cue)}
        />
      )}
    />
  );
}

export function Playthrough({ session, onOpen }: { session: PlaySession; onOpen: OpenLine }): ReactElement {
  const { history, unread, isCutShort } = useStore(session.store);
  const [showsPath, setShowsPath] = useState(false);
  const state = history.at(-1);
  const notice = isCutShort && (
    <Notice severity="warning">
      {state
        ? 'Your answers were replayed as far as they still fit the script.'
        : 'The cue that you played from is gone. Pick another.'}
    </Notice>
  );
  if (!state)
    return (
      <>
        {notice}
        <CuePicker session={session} />
      </>
    );
  return (
    <>
      {notice}
      <View style={layout.fill}>
        <Transcript fileId={session.fileId} entries={state.transcript} unread={unread} onOpen={onOpen}>
          <PromptCard key={state.moves.length} session={session} prompt={state.prompt} onOpen={onOpen} />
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
