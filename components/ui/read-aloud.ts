import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Only a browser reads out `role="alert"` by itself. On iOS it waits its turn, or the tapped button's name cuts it off. */
export const readAloud = (text: string): void =>
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });

export function useReadAloud(text: string | undefined): void {
  useEffect(() => {
    if (text) readAloud(text);
  }, [text]);
}
