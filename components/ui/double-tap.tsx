import { useLayoutEffect, useState, type ReactElement, type RefObject } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { create } from 'zustand';
import { measures } from '@/design-tokens';

/** Both platforms take a second touch for a double tap up to 300 ms after the first ends, and it lasts a moment too. */
export const DOUBLE_TAP_MS = 380;

interface Tap {
  x: number;
  y: number;
  time: number;
  /** Its control, if that is meant to be tapped again and again. */
  repeater?: RefObject<View | null>;
}

const useLastTap = create<{ tap: Tap | null }>(() => ({ tap: null }));

function isDoubleTap(first: Tap, second: Tap): boolean {
  const distance = Math.max(Math.abs(second.x - first.x), Math.abs(second.y - first.y));
  return distance < measures.tapDrift && second.time - first.time < DOUBLE_TAP_MS;
}

/**
 * Whether to act on a press: not when it is the second half of a double tap, which was aimed at what stood there before.
 * It goes by when the finger touched, since a busy phone hands both taps over late, before the shield is drawn.
 */
export function acceptTap(event: GestureResponderEvent | undefined, repeater?: Tap['repeater']): boolean {
  // A keyboard or a screen reader presses a control, not a place.
  if (!event?.nativeEvent.pageX && !event?.nativeEvent.pageY) return true;
  const { pageX: x, pageY: y, timestamp: time = event.timeStamp } = event.nativeEvent;
  const [last, tap] = [useLastTap.getState().tap, { x, y, time, repeater }];
  if (last && isDoubleTap(last, tap) && !(last.repeater && repeater)) return false;
  useLastTap.setState({ tap });
  return true;
}

function canRepeat({ x, y, repeater }: Tap): boolean {
  const box = repeater?.current?.getBoundingClientRect();
  return box !== undefined && x >= box.left && x <= box.right && y >= box.top && y <= box.bottom;
}

/** In a browser, a press on the shield would take the focus from the input and close the keyboard. */
const KEEP_FOCUS: object = { onMouseDown: (event: Event) => event.preventDefault() };

/** Covers the place of a tap for a moment, so that a second one reaches no field, script or backdrop either. */
export function TapShield(): ReactElement | null {
  const tap = useLastTap((last) => last.tap);
  const [covered, setCovered] = useState<Tap | null>(null);
  useLayoutEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect -- It measures what the tap has just laid out.
    setCovered(tap && !canRepeat(tap) ? tap : null);
    const timer = setTimeout(() => setCovered(null), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [tap]);
  if (!covered) return null;
  const reach = measures.tapDrift;
  return (
    <View
      {...KEEP_FOCUS}
      aria-hidden
      testID="tap-shield"
      onStartShouldSetResponder={() => true}
      style={{ position: 'absolute', left: covered.x - reach, top: covered.y - reach, padding: reach }}
    />
  );
}
