import { create } from 'zustand';

interface ConnectionState {
  /** The phone has a network, as far as its system knows. */
  hasNetwork: boolean;
  /** The last request got an answer. */
  serverAnswers: boolean;
}

export const useConnection = create<ConnectionState>(() => ({ hasNetwork: true, serverAnswers: true }));

export function isOnline({ hasNetwork, serverAnswers }: ConnectionState = useConnection.getState()): boolean {
  return hasNetwork && serverAnswers;
}
