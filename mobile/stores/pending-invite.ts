import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface PendingInvite {
  /** Of an invite link or a group's join link. */
  path: string | null;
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

export function keepInvite(path: string): void {
  if (usePendingInvite.getState().path !== path) usePendingInvite.setState({ path, accepted: false });
}

export function forgetInvite(path: string): void {
  if (usePendingInvite.getState().path === path) usePendingInvite.setState({ path: null, accepted: false });
}
