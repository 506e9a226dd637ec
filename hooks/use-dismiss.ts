import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Takes Android's back button while the caller is showing. The latest caller gets it. */
export function useDismiss(onDismiss: () => void): void {
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [onDismiss]);
}
