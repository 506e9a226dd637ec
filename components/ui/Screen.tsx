import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { measures, space } from '@/design-tokens';
import { themedStyles } from '@/hooks/use-palette';
import { IconButton } from './Button';
import { Type } from './Type';

export function Screen({ children }: { children: ReactNode }): ReactElement {
  return <SafeAreaView style={useStyles().screen}>{children}</SafeAreaView>;
}

interface HeaderProps {
  title: string;
  subtitle?: ReactNode;
  back?: { label: string; onPress: () => void };
  /** The actions on the right. */
  children?: ReactNode;
}

export function Header({ title, subtitle, back, children }: HeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      {back && <IconButton icon="arrow-back" {...back} />}
      <View style={[styles.titles, !back && styles.startInset, !children && styles.endInset]}>
        <Type kind="title" role="heading" numberOfLines={1} maxFontSizeMultiplier={measures.barTextScale}>
          {title}
        </Type>
        {subtitle && <View style={styles.subtitle}>{subtitle}</View>}
      </View>
      {children}
    </View>
  );
}

/** A row of buttons along the bottom, where a thumb reaches. */
export function ActionBar({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.actionBar}>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

export const layout = {
  /** Without `minWidth`, a browser lets a long word push a text past its row. */
  fill: { flex: 1, minWidth: 0 },
  grow: { flexGrow: 1 },
  /** Keeps lists and forms readable on a wide screen. */
  column: { width: '100%', maxWidth: measures.content, alignSelf: 'center' },
  padded: { padding: space.medium, gap: space.small },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.small },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: space.small },
} as const;

const useStyles = themedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.ground },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: measures.touch + measures.rule,
    borderBottomWidth: measures.rule,
    borderColor: palette.rule,
  },
  titles: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  subtitle: { position: 'absolute', bottom: 0 },
  startInset: { paddingLeft: space.medium },
  endInset: { paddingRight: space.medium },
  actionBar: { borderTopWidth: measures.rule, borderColor: palette.rule },
  actions: { ...layout.column, ...layout.wrap, padding: space.small },
}));
