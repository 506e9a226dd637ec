import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/shallow';
import { measures, space } from '@/design-tokens';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/Screen';
import { Tappable } from '@/components/ui/Tappable';
import { Type } from '@/components/ui/Type';
import { themedStyles } from '@/hooks/use-palette';
import { describeCounts } from '@/lib/problems';
import { useWorkspace } from '@/store/workspace-store';
import { ProblemCounts } from './ProblemCounts';

export function AllProblemsButton(): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const counts = useWorkspace(useShallow(({ analysis }) => analysis?.counts));
  const waiting = useWorkspace(({ status }) => (status === 'failed' ? 'not checked' : 'checking…'));
  return (
    <Tappable
      label={`All problems, ${counts ? describeCounts(counts) : waiting}`}
      style={styles.button}
      onPress={() => navigation.navigate('Problems')}
    >
      <Icon name="checklist" tone="accent" />
      <View style={styles.words}>
        <Type kind="label" tone="accent">
          All problems
        </Type>
        {counts ? (
          <ProblemCounts counts={counts} />
        ) : (
          <Type kind="small" tone="muted">
            {waiting}
          </Type>
        )}
      </View>
      <Icon name="chevron-right" />
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    ...layout.column,
    ...layout.row,
    gap: space.medium,
    paddingHorizontal: space.medium,
    paddingVertical: space.tight,
    backgroundColor: palette.raised,
    borderBottomWidth: measures.rule,
    borderColor: palette.rule,
  },
  words: { ...layout.fill, ...layout.wrap, rowGap: 0, alignItems: 'center', justifyContent: 'space-between' },
}));
