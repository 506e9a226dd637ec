import { useRef, type ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type View, type ViewStyle } from 'react-native';
import { measures } from '@/design-tokens';
import { themedStyles } from '@/hooks/use-palette';
import { acceptTap } from './double-tap';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  label: string;
  /** For a control that stays put and is meant to be tapped again and again. On any other, a double tap is one tap. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: labelled, large enough for a thumb, and visibly pressed. */
export function Tappable({
  label,
  repeats = false,
  style,
  disabled,
  role = 'button',
  onPress,
  ...rest
}: TappableProps): ReactElement {
  const styles = useStyles();
  const view = useRef<View>(null);
  const repeater = repeats ? view : undefined;
  return (
    <Pressable
      {...rest}
      ref={repeater}
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      onPress={(event) => acceptTap(event, repeater) && onPress?.(event)}
    />
  );
}

const useStyles = themedStyles(() => ({
  target: { minHeight: measures.touch, minWidth: measures.touch, justifyContent: 'center' },
  pressed: { opacity: 0.55 },
  disabled: { opacity: 0.4 },
}));
