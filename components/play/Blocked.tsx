import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { ProblemItem } from '@/components/problems/ProblemItem';
import { layout } from '@/components/ui/Screen';
import { Type } from '@/components/ui/Type';
import type { LintProblem } from '@/lib/lint';
import { reasonForBlock } from '@/lib/play';
import { lineAt, type Script } from '@/lib/project';
import { useFileName } from '@/store/project-store';
import type { OpenLine } from './open-line';

interface Props {
  script: Script;
  problems: readonly LintProblem[];
  onOpen: OpenLine;
}

function Heading({ title, script, problems }: { title: string } & Omit<Props, 'onOpen'>): ReactElement {
  return (
    <View style={[layout.column, layout.padded]}>
      <Type kind="title" role="heading">
        {title}
      </Type>
      <Type kind="quote" tone="muted">{`${reasonForBlock(script, problems)} Tap a problem to go to it.`}</Type>
    </View>
  );
}

function Cause({ script, problem, onOpen }: { problem: LintProblem } & Omit<Props, 'problems'>): ReactElement {
  return <ProblemItem problem={problem} lineText={lineAt(script, problem.line).text} onPress={() => onOpen(problem)} />;
}

/** Stands in for Play when the file itself cannot be played. */
export function PlayDisabled({ script, problems, onOpen }: Props): ReactElement {
  return (
    <FlatList
      data={problems}
      ListHeaderComponent={<Heading title="Play is disabled" script={script} problems={problems} />}
      renderItem={({ item }) => <Cause script={script} problem={item} onOpen={onOpen} />}
    />
  );
}

/** Ends the transcript at a jump into a file that cannot be played. */
export function BlockedImport({ script, problems, onOpen }: Props): ReactElement {
  return (
    <>
      <Heading title={`Cannot play into "${useFileName(script.id)}"`} script={script} problems={problems} />
      <Cause script={script} problem={problems[0]} onOpen={onOpen} />
    </>
  );
}
