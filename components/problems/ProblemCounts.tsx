import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { measures, space } from '@/design-tokens';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Type, type Tone } from '@/components/ui/Type';
import { countHidden, isAllClear, type ProblemTally } from '@/lib/problems';

function Count({ icon, tone, count }: { icon: IconName; tone: Tone; count: number }): ReactElement | null {
  if (count === 0) return null;
  return (
    <View style={styles.count}>
      <Icon name={icon} tone={tone} isSmall />
      <Type kind="small" tone={tone} maxFontSizeMultiplier={measures.barTextScale}>
        {count}
      </Type>
    </View>
  );
}

/** Each kind has its own shape as well as its own colour. Hidden warnings rule out the tick. */
export function ProblemCounts({ counts }: { counts: ProblemTally }): ReactElement {
  return (
    <View style={styles.counts}>
      {isAllClear(counts) && <Icon name="check" tone="clean" isSmall />}
      <Count icon="error" tone="error" count={counts.error} />
      <Count icon="warning" tone="warning" count={counts.warning} />
      <Count icon="visibility-off" tone="muted" count={countHidden(counts)} />
    </View>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', alignItems: 'center', gap: space.small },
  count: { flexDirection: 'row', alignItems: 'center', gap: space.hair },
});
