import { useEffect } from 'react';

/** A page that was already hidden closes with `pagehide` alone. */
export function useLeavingApp(onLeaving: () => void): void {
  useEffect(() => {
    const listening = new AbortController();
    document.addEventListener('visibilitychange', onLeaving, listening);
    window.addEventListener('pagehide', onLeaving, listening);
    return () => listening.abort();
  }, [onLeaving]);
}
