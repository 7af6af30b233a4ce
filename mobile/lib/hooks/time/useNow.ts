import { SECOND_MS } from '@fitness/core';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { serverNowMs, useClock } from '@/stores/clock';

/** The server's time, in milliseconds, read again at each tick. */
export function useNow(tickMs = 15 * SECOND_MS): number {
  const [nowMs, setNowMs] = useState(serverNowMs);
  useEffect(() => {
    const tick = (): void => setNowMs(serverNowMs());
    const timer = setInterval(tick, tickMs);
    const foreground = AppState.addEventListener('change', tick);
    const unsubscribe = useClock.subscribe(tick);
    return () => {
      clearInterval(timer);
      foreground.remove();
      unsubscribe();
    };
  }, [tickMs]);
  return nowMs;
}
