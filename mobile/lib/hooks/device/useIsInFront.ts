import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** True while this screen can be seen: the app is in front, and no other screen or tab is over it. */
export function useIsInFront(): boolean {
  const isActive = useSyncExternalStore(watchAppState, () => AppState.currentState === 'active');
  return useIsFocused() && isActive;
}
