import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { LinkButton } from '@/components/ui/LinkButton';
import { layout } from '@/components/ui/Screen';
import { attempt } from '@/components/ui/toasts';
import type { LintProblem } from '@/lib/lint';
import { lineTextOf, type ProblemGroup, type ProblemRow } from '@/lib/problems';
import { countOf } from '@/lib/text/words';
import { stopIgnoring } from '@/store/ignore-actions';
import type { Analysis } from '@/store/workspace-store';
import { ProblemActions, type FixHandlers } from './ProblemActions';
import { ProblemItem } from './ProblemItem';

/** What all the rows of a list share. */
export interface ListContext extends FixHandlers {
  analysis: Analysis;
  /** By file id, in a list of several files. */
  fileNames?: ReadonlyMap<string, string>;
  onOpen: (problem: LintProblem) => void;
}

interface RowProps extends ListContext, Omit<ProblemRow, 'key'> {
  isIgnored: boolean;
  isUnfolded: boolean;
  onToggle: (group: ProblemGroup) => void;
}

function unfoldLabel({ problems }: ProblemGroup): string {
  const rest = problems.slice(1);
  const files = new Set(rest.map(({ fileId }) => fileId));
  const more =
    problems[0].subject === ''
      ? `${rest.length.toLocaleString('en-US')} more like it`
      : countOf(rest.length, 'more use');
  return `Show ${more}${files.size > 1 ? ` in ${countOf(files.size, 'file')}` : ''}`;
}

export const ProblemListRow = memo(function ProblemListRow(props: RowProps): ReactElement {
  const { problem, group, analysis, fileNames, isIgnored, isUnfolded, onOpen, onToggle, ...handlers } = props;
  const toggle = group && (
    <LinkButton
      label={isUnfolded ? 'Show only the first' : unfoldLabel(group)}
      icon={isUnfolded ? 'expand-less' : 'expand-more'}
      onPress={() => onToggle(group)}
    />
  );
  return (
    <ProblemItem
      problem={problem}
      lineText={lineTextOf(analysis.project, problem)}
      fileName={fileNames?.get(problem.fileId)}
      onPress={() => onOpen(problem)}
    >
      {isIgnored ? (
        <View style={layout.wrap}>
          <LinkButton label="Stop ignoring" icon="visibility" onPress={() => attempt(() => stopIgnoring(problem))} />
          {toggle}
        </View>
      ) : (
        <ProblemActions {...handlers} problem={problem} analysis={analysis}>
          {toggle}
        </ProblemActions>
      )}
    </ProblemItem>
  );
});
