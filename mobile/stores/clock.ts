import { SECOND_MS } from '@fitness/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** How far the server's clock was ahead of the phone's when it last answered. */
export const useClock = create(
  persist(() => ({ skewMs: 0 }), {
    name: 'clock',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

/** The app's only "now". A wrong phone clock does not change it. */
export function serverNowMs(): number {
  return Date.now() + useClock.getState().skewMs;
}

export function noteServerTime(serverMs: number): void {
  if (Math.abs(serverMs - serverNowMs()) > SECOND_MS) useClock.setState({ skewMs: serverMs - Date.now() });
}
