import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { measures, space } from '@/design-tokens';
import { themedStyles } from '@/hooks/use-palette';
import { Icon } from './Icon';
import { layout } from './Screen';
import { Tappable } from './Tappable';
import { Type } from './Type';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={useStyles().section}>
      <Type kind="label" tone="accent" role="heading">
        {title}
      </Type>
      {children}
    </View>
  );
}

/** `label … value`, with a long value on a row of its own. */
export function ValueRow({
  label,
  value,
  onPress,
}: {
  label: string;
  value: string;
  onPress?: () => void;
}): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      <Type kind="small" tone="muted">
        {label}
      </Type>
      <View style={styles.end}>
        <Type kind="small" tone={onPress ? 'accent' : 'text'} style={styles.value}>
          {value}
        </Type>
        {onPress && <Icon name="unfold-more" tone="accent" isSmall />}
      </View>
    </>
  );
  return onPress ? (
    <Tappable label={`${label}: ${value}`} style={styles.row} onPress={onPress}>
      {content}
    </Tappable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const useStyles = themedStyles((palette) => ({
  section: { ...layout.padded, borderBottomWidth: measures.rule, borderColor: palette.rule },
  end: { ...layout.row, flexGrow: 1, maxWidth: '100%', justifyContent: 'flex-end' },
  value: { flexShrink: 1, minWidth: 0, textAlign: 'right' },
  row: {
    ...layout.wrap,
    rowGap: 0,
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-start',
    paddingVertical: space.tight,
  },
}));
