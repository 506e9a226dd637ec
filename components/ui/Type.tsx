import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { typeScale } from '@/design-tokens';
import { usePalette } from '@/hooks/use-palette';
import { breakable } from './breakable';

export type Tone = 'text' | 'muted' | 'accent' | 'onAccent' | 'error' | 'warning' | 'clean';

interface Props extends TextProps {
  kind?: keyof typeof typeScale;
  tone?: Tone;
}

export function Type({ kind = 'body', tone = 'text', style, children, ...rest }: Props): ReactElement {
  const palette = usePalette();
  // Text that can be copied stays exactly as it is.
  const wraps = typeof children === 'string' && rest.numberOfLines !== 1 && !rest.selectable;
  return (
    <Text {...rest} style={[typeScale[kind], { color: palette[tone] }, style]}>
      {wraps ? breakable(children) : children}
    </Text>
  );
}
