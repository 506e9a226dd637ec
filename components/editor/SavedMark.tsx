import { useEffect, type ReactElement } from 'react';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { measures } from '@/design-tokens';
import { Type } from '@/components/ui/Type';
import { useAutosave } from '@/store/autosave-store';

const SHOWN_MS = 1500;
const FADE_MS = 300;

export function SavedMark(): ReactElement {
  const opacity = useSharedValue(0);
  useEffect(
    () =>
      useAutosave.subscribe((state, previous) => {
        if (state.saves === previous.saves) return;
        opacity.set(1);
        opacity.set(withDelay(SHOWN_MS, withTiming(0, { duration: FADE_MS }), ReduceMotion.Never));
      }),
    [opacity],
  );
  return (
    <Animated.View aria-hidden style={useAnimatedStyle(() => ({ opacity: opacity.get() }))}>
      <Type kind="tiny" tone="clean" maxFontSizeMultiplier={measures.barTextScale}>
        Saved
      </Type>
    </Animated.View>
  );
}
