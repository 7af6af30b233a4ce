import type { AppPath } from '@fitness/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface PendingInvite {
  /** Of an invite link or a group's join link. */
  path: AppPath | null;
  /** They pressed Accept, so they need not be asked again. */
  accepted: boolean;
}

/** A link opened before its reader had an account and a routine. */
export const usePendingInvite = create(
  persist((): PendingInvite => ({ path: null, accepted: false }), {
    name: 'pending-invite',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function keepInvite(path: AppPath): void {
  if (usePendingInvite.getState().path !== path) usePendingInvite.setState({ path, accepted: false });
}

export function forgetInvite(path: AppPath): void {
  if (usePendingInvite.getState().path === path) usePendingInvite.setState({ path: null, accepted: false });
}
