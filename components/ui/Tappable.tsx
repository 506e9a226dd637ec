import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { measures } from '@/design-tokens';
import { themedStyles } from '@/hooks/use-palette';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: labelled, large enough for a thumb, and visibly pressed. */
export function Tappable({ label, style, disabled, role = 'button', ...rest }: TappableProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      {...rest}
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const useStyles = themedStyles(() => ({
  target: { minHeight: measures.touch, minWidth: measures.touch, justifyContent: 'center' },
  pressed: { opacity: 0.55 },
  disabled: { opacity: 0.4 },
}));
