import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { PlayDisabled } from '@/components/play/Blocked';
import type { OpenLine } from '@/components/play/open-line';
import { Playthrough } from '@/components/play/Playthrough';
import { Checking } from '@/components/problems/Checking';
import { Notice } from '@/components/ui/Notice';
import { Header, Screen } from '@/components/ui/Screen';
import { StorageNotice } from '@/components/ui/StorageNotice';
import { bookmarkFor, keepBookmark, PlaySession, type Bookmark, type EditorVisit } from '@/store/play-store';
import { useFileName } from '@/store/project-store';
import { useWorkspace, type Analysis } from '@/store/workspace-store';
import type { ScreenProps } from './routes';

function FaultNotice({ fileId, isImported }: { fileId: string; isImported: boolean }): ReactElement {
  const name = useFileName(fileId);
  return (
    <Notice severity="warning">{`${isImported ? `The imported file "${name}"` : 'This file'} has errors. Play may differ once they are mended.`}</Notice>
  );
}

interface Props extends Pick<ScreenProps<'Play'>, 'navigation'> {
  analysis: Analysis;
  fileId: string;
  visit: EditorVisit;
  bookmark: Bookmark | null;
}

function Play({ analysis, fileId, visit, bookmark, navigation }: Props): ReactElement {
  const [session, setSession] = useState(() => new PlaySession(analysis, fileId, bookmark));
  if (session.analysis !== analysis) setSession(new PlaySession(analysis, fileId, session.bookmark()));
  // Closing Play ends a play-through, unless an error kept it from being taken up.
  useEffect(() => keepBookmark(visit, session.isDisabled ? session.bookmark() : null), [session, visit]);
  const open: OpenLine = useCallback(
    (opened) => {
      const { fileId: id, line, column = 1 } = opened;
      keepBookmark({ ...visit, fileId: id }, session.bookmark(opened));
      navigation.popTo('Editor', { fileId: id, goTo: { line, column } });
    },
    [navigation, session, visit],
  );
  const { project, blocked, firstFaulty } = session.stage;
  const problems = blocked.get(fileId);
  if (problems) return <PlayDisabled script={project.script(fileId)!} problems={problems} onOpen={open} />;
  return (
    <>
      {firstFaulty && <FaultNotice fileId={firstFaulty} isImported={firstFaulty !== fileId} />}
      <Playthrough session={session} onOpen={open} />
    </>
  );
}

export function PlayScreen({ navigation, route }: ScreenProps<'Play'>): ReactElement {
  const [visit] = useState((): EditorVisit => {
    const editor = navigation.getState().routes.findLast(({ name }) => name === 'Editor');
    return { routeKey: editor?.key, fileId: route.params.fileId };
  });
  const [bookmark] = useState(() => bookmarkFor(visit));
  const fileId = bookmark?.beginning.script.id ?? visit.fileId;
  const name = useFileName(fileId);
  const analysis = useWorkspace((workspace) => workspace.analysis);
  return (
    <Screen>
      <Header title={`Play: ${name}`} back={{ label: 'Close Play', onPress: navigation.goBack }} />
      <StorageNotice />
      {analysis?.project.script(fileId) ? (
        <Play {...{ analysis, fileId, visit, bookmark, navigation }} />
      ) : (
        <Checking />
      )}
    </Screen>
  );
}
