import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import { layout } from './Screen';
import { Type } from './Type';

export function Progress({ label }: { label: string }): ReactElement {
  const { accent } = usePalette();
  return (
    <View accessible role="progressbar" aria-label={label} style={layout.row}>
      <ActivityIndicator aria-hidden color={accent} />
      <Type kind="quote" numberOfLines={2} style={layout.fill}>
        {label}
      </Type>
    </View>
  );
}
