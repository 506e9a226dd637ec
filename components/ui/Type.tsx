import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { typeScale } from '@/design-tokens';
import { usePalette } from '@/hooks/use-palette';

export type Tone = 'text' | 'muted' | 'accent' | 'onAccent' | 'error' | 'warning' | 'clean';

interface Props extends TextProps {
  kind?: keyof typeof typeScale;
  tone?: Tone;
}

export function Type({ kind = 'body', tone = 'text', style, ...rest }: Props): ReactElement {
  const palette = usePalette();
  return <Text {...rest} style={[typeScale[kind], { color: palette[tone] }, style]} />;
}
