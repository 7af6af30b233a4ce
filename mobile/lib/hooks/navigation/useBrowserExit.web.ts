import { useEffect } from 'react';

/** Holds up the browser's own ways out, which the navigator cannot. Back needs the Navigation API. */
export function useBrowserExit(guarded: boolean, onBack: () => void): void {
  useEffect(() => {
    if (!guarded) return;
    const listening = new AbortController();
    const { signal } = listening;
    function holdBack(event: Event & { navigationType?: string }): void {
      if (event.navigationType !== 'traverse' || !event.cancelable) return;
      event.preventDefault();
      onBack();
    }
    (window as { navigation?: EventTarget }).navigation?.addEventListener('navigate', holdBack, { signal });
    window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
    return () => listening.abort();
  }, [guarded, onBack]);
}
