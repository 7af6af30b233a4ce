import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Runs whenever the user comes back to the app, as from the system's settings. */
export function useOnForeground(action: () => void): void {
  const run = useEffectEvent(action);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') run();
    });
    return () => subscription.remove();
  }, []);
}
