import { useEffect, useState, type ReactElement } from 'react';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { measures } from '@/design-tokens';
import { Type } from '@/components/ui/Type';
import { useAutosave } from '@/store/autosave-store';

const SHOWN_MS = 1500;
const FADE_MS = 300;

/** A transition, since an animation run from JavaScript would keep every frame busy while the writer types on. */
export function SavedMark(): ReactElement {
  const saves = useAutosave((autosave) => autosave.saves);
  const [faded, setFaded] = useState(saves);
  const isStill = useReducedMotion();
  const isShown = saves !== faded;
  useEffect(() => {
    const timer = setTimeout(() => setFaded(saves), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [saves]);
  return (
    <Animated.View
      aria-hidden={!isShown}
      style={{
        opacity: Number(isShown),
        transitionProperty: 'opacity',
        transitionDuration: isShown || isStill ? 0 : FADE_MS,
      }}
    >
      <Type kind="tiny" tone="clean" maxFontSizeMultiplier={measures.barTextScale}>
        Saved
      </Type>
    </Animated.View>
  );
}
