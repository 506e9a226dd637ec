import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { measures, space } from '@/design-tokens';
import { Tappable } from '@/components/ui/Tappable';
import { Type, type Tone } from '@/components/ui/Type';
import { themedStyles } from '@/hooks/use-palette';

interface Props {
  label: string;
  hint?: string;
  tone?: Tone;
  leading?: ReactNode;
  trailing?: ReactNode;
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** A key above the keyboard. Its outline is smaller than its touch target, so that rows of keys can sit close. */
export function BarKey({
  label,
  hint,
  tone = 'accent',
  leading,
  trailing,
  repeats,
  style,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  const press = (): void => {
    // A device with no haptics rejects, which changes nothing.
    impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
    onPress();
  };
  return (
    <Tappable label={label} accessibilityHint={hint} repeats={repeats} style={[styles.target, style]} onPress={press}>
      <View style={[styles.key, tone === 'accent' && styles.accented]}>
        {leading}
        <Type kind="quote" tone={tone} numberOfLines={1} maxFontSizeMultiplier={measures.barTextScale}>
          {label}
        </Type>
        {trailing}
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  target: { paddingHorizontal: space.hair, paddingVertical: space.tight },
  key: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.tight,
    paddingHorizontal: space.tight + space.hair,
    borderWidth: measures.rule,
    borderColor: palette.rule,
    borderRadius: measures.radius,
  },
  accented: { borderColor: palette.outline, backgroundColor: palette.accentWash },
}));
