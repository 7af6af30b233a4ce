import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface PendingInvite {
  token: string | null;
  /** They pressed Accept, so they need not be asked again. */
  accepted: boolean;
}

/** An invite opened before its reader had an account and a routine. */
export const usePendingInvite = create(
  persist((): PendingInvite => ({ token: null, accepted: false }), {
    name: 'pending-invite',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function keepInvite(token: string): void {
  if (usePendingInvite.getState().token !== token) usePendingInvite.setState({ token, accepted: false });
}

export function forgetInvite(token: string): void {
  if (usePendingInvite.getState().token === token)
    usePendingInvite.setState({ token: null, accepted: false });
}
