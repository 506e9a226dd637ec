import { useCallback, useMemo, useState, type ComponentType, type ReactElement } from 'react';
import { View, type FlatListProps } from 'react-native';
import { measures, space } from '@/design-tokens';
import { EmptyState } from '@/components/ui/EmptyState';
import { LinkButton } from '@/components/ui/LinkButton';
import { layout } from '@/components/ui/Screen';
import { Type } from '@/components/ui/Type';
import { themedStyles } from '@/hooks/use-palette';
import { toggled } from '@/lib/collections';
import type { LintProblem } from '@/lib/lint';
import {
  countHidden,
  describeCounts,
  isAllClear,
  rowsOf,
  verdictOn,
  type FileReport,
  type ProblemGroup,
  type ProblemRow,
} from '@/lib/problems';
import { ProblemListRow, type ListContext } from './ProblemListRow';

interface Props extends ListContext {
  report: FileReport;
  gather: (problems: readonly LintProblem[]) => ProblemGroup[];
  /** A sheet needs a list of its own kind. */
  List: ComponentType<
    Pick<FlatListProps<ProblemRow>, 'data' | 'renderItem' | 'initialNumToRender' | 'windowSize' | 'ListHeaderComponent'>
  >;
}

/** A report's problems with their fixes, or its ignored warnings, or what can be said when there are none. */
export function ProblemList({ report, gather, List, ...shared }: Props): ReactElement {
  const styles = useStyles();
  const [showsIgnored, setShowsIgnored] = useState(false);
  const [unfolded, setUnfolded] = useState<ReadonlySet<string>>(new Set());
  const { counts } = report;
  if (showsIgnored && counts.ignored === 0) setShowsIgnored(false);
  const listed = showsIgnored ? report.ignored : report.problems;
  const groups = useMemo(() => gather(listed), [gather, listed]);
  const rows = useMemo(() => rowsOf(groups, unfolded), [groups, unfolded]);
  const toggle = useCallback(({ key }: ProblemGroup) => setUnfolded((keys) => toggled(keys, key)), []);

  const summary = (countHidden(counts) > 0 || (shared.fileNames && !isAllClear(counts))) && (
    <View style={styles.summary}>
      <Type kind="small" tone="muted" style={styles.totals}>
        {describeCounts(counts)}
      </Type>
      {counts.ignored > 0 && (
        <LinkButton
          label={showsIgnored ? 'Hide ignored' : 'Show ignored'}
          icon={showsIgnored ? 'visibility-off' : 'visibility'}
          onPress={() => setShowsIgnored(!showsIgnored)}
        />
      )}
    </View>
  );
  if (rows.length === 0) {
    const isClear = isAllClear(counts);
    return (
      <>
        {summary}
        <EmptyState
          icon={isClear ? 'check' : 'visibility-off'}
          tone={isClear ? 'clean' : 'muted'}
          {...verdictOn(counts, shared.analysis.names)}
        />
      </>
    );
  }
  return (
    <List
      data={rows}
      renderItem={({ item: { problem, group } }) => (
        <ProblemListRow
          {...shared}
          problem={problem}
          group={group}
          isIgnored={showsIgnored}
          isUnfolded={group !== undefined && unfolded.has(group.key)}
          onToggle={toggle}
        />
      )}
      initialNumToRender={8}
      windowSize={7}
      ListHeaderComponent={summary || null}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  summary: {
    ...layout.column,
    ...layout.wrap,
    rowGap: 0,
    alignItems: 'center',
    alignContent: 'center',
    minHeight: measures.touch + measures.rule,
    paddingHorizontal: space.medium,
    borderBottomWidth: measures.rule,
    borderColor: palette.rule,
  },
  totals: { flexGrow: 1, flexShrink: 1, paddingVertical: space.tight },
}));
