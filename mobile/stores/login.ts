import { create } from 'zustand';
import { unsentKindsOf, useOutbox } from './outbox';
import type { WriteKind } from './write-requests';

/** What signing in leaves on a device. */
export interface Login {
  token: string;
  userId: string;
}

interface LoginState {
  /** False until the stored login, its cache and its outbox have been read. */
  restored: boolean;
  login: Login | null;
  /** Set when the server ended the last login, with the kinds of write that it left waiting. */
  revoked?: { unsent: WriteKind[] };
}

export const useLogin = create<LoginState>(() => ({ restored: false, login: null }));

/** A late 401 for an older token must not sign out whoever is signed in now. */
export function forgetToken(token: string): void {
  if (useLogin.getState().login?.token !== token) return;
  useLogin.setState({ login: null, revoked: { unsent: unsentKindsOf(useOutbox.getState().writes) } });
}

export function useMyId(): string | undefined {
  return useLogin(({ login }) => login?.userId);
}
