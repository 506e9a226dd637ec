import { useCallback, useMemo, type ReactElement } from 'react';
import { PlayDisabled } from '@/components/play/Blocked';
import type { OpenLine } from '@/components/play/open-line';
import { Playthrough } from '@/components/play/Playthrough';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Header, Screen } from '@/components/ui/Screen';
import { StorageNotice } from '@/components/ui/StorageNotice';
import { PlaySession } from '@/store/play-store';
import { useFileName } from '@/store/project-store';
import { useWorkspace, type Analysis } from '@/store/workspace-store';
import type { ScreenProps } from './routes';

function FaultNotice({ fileId, isImported }: { fileId: string; isImported: boolean }): ReactElement {
  const name = useFileName(fileId);
  return (
    <Notice severity="warning">{`${isImported ? `The imported file "${name}"` : 'This file'} has errors. Play may differ once they are mended.`}</Notice>
  );
}

function Play({ analysis, fileId, onOpen }: { analysis: Analysis; fileId: string; onOpen: OpenLine }): ReactElement {
  const session = useMemo(() => new PlaySession(analysis, fileId), [analysis, fileId]);
  const { project, blocked, firstFaulty } = session.stage;
  const problems = blocked.get(fileId);
  if (problems) return <PlayDisabled script={project.script(fileId)!} problems={problems} onOpen={onOpen} />;
  return (
    <>
      {firstFaulty && <FaultNotice fileId={firstFaulty} isImported={firstFaulty !== fileId} />}
      <Playthrough session={session} onOpen={onOpen} />
    </>
  );
}

export function PlayScreen({ navigation, route }: ScreenProps<'Play'>): ReactElement {
  const { fileId } = route.params;
  const name = useFileName(fileId);
  const analysis = useWorkspace((workspace) => workspace.analysis);
  const open: OpenLine = useCallback(
    ({ fileId: id, line, column = 1 }) => navigation.popTo('Editor', { fileId: id, goTo: { line, column } }),
    [navigation],
  );
  return (
    <Screen>
      <Header title={`Play: ${name}`} back={{ label: 'Close Play', onPress: navigation.goBack }} />
      <StorageNotice />
      {analysis?.project.script(fileId) ? (
        <Play analysis={analysis} fileId={fileId} onOpen={open} />
      ) : (
        <EmptyState icon="hourglass-empty" title="Checking" advice="The project's files are being read." />
      )}
    </Screen>
  );
}
