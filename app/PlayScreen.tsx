import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { Playthrough } from '@/components/play/Playthrough';
import { ProblemItem } from '@/components/problems/ProblemItem';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Header, layout, Screen } from '@/components/ui/Screen';
import { Type } from '@/components/ui/Type';
import type { LintProblem } from '@/lib/lint';
import { problemsBlockingPlay } from '@/lib/play';
import { useFileName } from '@/store/project-store';
import { useScripts } from '@/store/script-store';
import type { ScreenProps } from './routes';

interface BlockedProps {
  problems: readonly LintProblem[];
  text: string;
  onGoTo: (problem: LintProblem) => void;
}

function Blocked({ problems, text, onGoTo }: BlockedProps): ReactElement {
  const lines = text.split('\n');
  const header = (
    <View style={[layout.column, layout.padded]}>
      <Type kind="title">Play is disabled</Type>
      <Type kind="quote" tone="muted">
        With a broken jump, bracket or branch, the order of play cannot be known. Tap a problem to go to it.
      </Type>
    </View>
  );
  return (
    <FlatList
      data={problems}
      ListHeaderComponent={header}
      renderItem={({ item }) => (
        <ProblemItem problem={item} lineText={lines[item.line - 1]} onPress={() => onGoTo(item)} />
      )}
    />
  );
}

export function PlayScreen({ navigation, route }: ScreenProps<'Play'>): ReactElement {
  const { fileId } = route.params;
  const name = useFileName(fileId);
  const problems = useScripts((scripts) => scripts.problems.get(fileId));
  const text = useScripts((scripts) => scripts.linted.get(fileId) ?? '');
  const blocking = problemsBlockingPlay(problems ?? []);
  return (
    <Screen>
      <Header title={`Play: ${name}`} back={{ label: 'Close Play', onPress: navigation.goBack }} />
      {!problems && <EmptyState icon="hourglass-empty" title="Checking" advice="The project's files are being read." />}
      {blocking.length > 0 && (
        <Blocked
          problems={blocking}
          text={text}
          onGoTo={({ line, column }) => navigation.popTo('Editor', { fileId, goTo: { line, column } })}
        />
      )}
      {problems && blocking.length === 0 && (
        <>
          {problems.some(({ severity }) => severity === 'error') && (
            <Notice severity="warning">
              This file has errors, so the game would refuse it. Play may differ once they are mended.
            </Notice>
          )}
          <Playthrough fileId={fileId} />
        </>
      )}
    </Screen>
  );
}
