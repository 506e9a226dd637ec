import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { measures, space } from '@/design-tokens';
import { Icon } from '@/components/ui/Icon';
import { Type } from '@/components/ui/Type';
import type { SeverityCounts } from '@/lib/lint';
import { countOf } from '@/lib/text/words';

const SEVERITIES = ['error', 'warning'] as const;

export const describeCounts = (counts: SeverityCounts): string =>
  SEVERITIES.filter((severity) => counts[severity] > 0)
    .map((severity) => countOf(counts[severity], severity))
    .join(', ') || 'no problems';

/** Each severity has its own shape as well as its own colour. */
export function ProblemCounts({ counts }: { counts: SeverityCounts }): ReactElement {
  const present = SEVERITIES.filter((severity) => counts[severity] > 0);
  return (
    <View style={styles.counts}>
      {present.length === 0 && <Icon name="check" tone="clean" isSmall />}
      {present.map((severity) => (
        <View key={severity} style={styles.count}>
          <Icon name={severity} tone={severity} isSmall />
          <Type kind="small" tone={severity} maxFontSizeMultiplier={measures.barTextScale}>
            {counts[severity]}
          </Type>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', alignItems: 'center', gap: space.small },
  count: { flexDirection: 'row', alignItems: 'center', gap: space.hair },
});
