import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Calls back when the app goes to the background, after which it may be ended without notice. */
export function useLeavingApp(onLeaving: () => void): void {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => state !== 'active' && onLeaving());
    return () => subscription.remove();
  }, [onLeaving]);
}
