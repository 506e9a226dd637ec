import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { measures, SCRIPT_ADVANCE, space, typeScale } from '@/design-tokens';
import { Tappable } from '@/components/ui/Tappable';
import { Type, type Tone } from '@/components/ui/Type';
import { themedStyles } from '@/hooks/use-palette';

interface Props {
  label: string;
  hint?: string;
  tone?: Tone;
  leading?: ReactNode;
  /** A second line, under the label. */
  detail?: string;
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: measures.barTextScale };
const SIDE = { margin: space.hair, padding: space.tight };

/** The least room that a key with only a label takes. */
export function barKeyWidth(label: string, fontScale: number): number {
  const advance = typeScale.quote.fontSize * SCRIPT_ADVANCE * Math.min(fontScale, measures.barTextScale);
  return Math.max(measures.touch, label.length * advance + 2 * (SIDE.margin + measures.rule + SIDE.padding));
}

/** A key above the keyboard. Its outline is smaller than its touch target, so that rows of keys can sit close. */
export function BarKey({
  label,
  hint,
  tone = 'accent',
  leading,
  detail,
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
        <View>
          <Type kind="quote" tone={tone} {...ONE_LINE}>
            {label}
          </Type>
          {detail ? (
            <Type kind="tiny" tone="muted" {...ONE_LINE}>
              {detail}
            </Type>
          ) : null}
        </View>
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  target: { height: measures.touch, paddingHorizontal: SIDE.margin, paddingVertical: space.tight },
  key: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.tight,
    paddingHorizontal: SIDE.padding,
    borderWidth: measures.rule,
    borderColor: palette.rule,
    borderRadius: measures.radius,
  },
  accented: { borderColor: palette.outline, backgroundColor: palette.accentWash },
}));
