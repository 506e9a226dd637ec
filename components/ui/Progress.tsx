import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { space } from '@/design-tokens';
import { themedStyles, usePalette } from '@/hooks/use-palette';
import { layout } from './Screen';
import { Type } from './Type';

/** `share` runs from 0 to 1, and is left out while the amount of work is unknown. */
export function Progress({ label, share }: { label: string; share?: number }): ReactElement {
  const styles = useStyles();
  const { accent } = usePalette();
  const percent = share === undefined ? undefined : Math.round(share * 100);
  return (
    <View accessible role="progressbar" aria-label={label} aria-valuenow={percent} style={styles.progress}>
      <View style={layout.row}>
        {percent === undefined && <ActivityIndicator aria-hidden color={accent} />}
        <Type kind="quote" numberOfLines={2} style={layout.fill}>
          {label}
        </Type>
      </View>
      {percent !== undefined && (
        <View style={styles.track}>
          <View style={[styles.done, { width: `${percent}%` }]} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  progress: { gap: space.small },
  track: { backgroundColor: palette.rule },
  done: { height: space.tight, backgroundColor: palette.accent },
}));
