import type { ReactElement } from 'react';
import { View } from 'react-native';
import { space } from '@/design-tokens';
import { themedStyles } from '@/hooks/use-palette';
import type { Severity } from '@/lib/lint';
import { Icon } from './Icon';
import { useReadAloud } from './read-aloud';
import { layout } from './Screen';
import { Type } from './Type';

export function Notice({ severity, children }: { severity: Severity; children: string }): ReactElement {
  const styles = useStyles();
  useReadAloud(children);
  return (
    <View role="alert" style={[styles.notice, styles[severity]]}>
      <Icon name={severity} tone={severity} isSmall />
      <Type kind="tiny" tone={severity} style={layout.fill}>
        {children}
      </Type>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  notice: { ...layout.row, paddingHorizontal: space.medium, paddingVertical: space.tight },
  error: { backgroundColor: palette.errorWash },
  warning: { backgroundColor: palette.warningWash },
}));
