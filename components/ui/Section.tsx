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

/** `label … value` */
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
      <Type kind="small" tone={onPress ? 'accent' : 'text'} numberOfLines={2} style={styles.value}>
        {value}
      </Type>
      {onPress && <Icon name="unfold-more" tone="accent" isSmall />}
    </>
  );
  return onPress ? (
    <Tappable label={`${label}: ${value}`} style={layout.row} onPress={onPress}>
      {content}
    </Tappable>
  ) : (
    <View style={[layout.row, styles.still]}>{content}</View>
  );
}

const useStyles = themedStyles((palette) => ({
  section: { ...layout.padded, borderBottomWidth: measures.rule, borderColor: palette.rule },
  value: { flex: 1, textAlign: 'right' },
  still: { paddingVertical: space.tight },
}));
