import { useEffect, useEffectEvent } from 'react';

const showing: (() => void)[] = [];

/** Takes the Escape key while the caller is showing. The latest caller gets it. */
export function useDismiss(onDismiss: () => void): void {
  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    const own = (): void => dismiss();
    const onKey = ({ key }: KeyboardEvent): void => {
      if (key === 'Escape' && showing.at(-1) === own) own();
    };
    showing.push(own);
    document.addEventListener('keyup', onKey);
    return () => {
      showing.splice(showing.indexOf(own), 1);
      document.removeEventListener('keyup', onKey);
    };
  }, []);
}
