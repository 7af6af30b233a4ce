import { create } from 'zustand';

/** What signing in leaves on a device. */
export interface Login {
  token: string;
  userId: string;
}

interface LoginState {
  /** False until the stored login, its cache and its outbox have been read. */
  restored: boolean;
  login: Login | null;
}

export const useLogin = create<LoginState>(() => ({ restored: false, login: null }));

/** A late 401 for an older token must not sign out whoever is signed in now. */
export function forgetToken(token: string): void {
  if (useLogin.getState().login?.token === token) useLogin.setState({ login: null });
}

export function useMyId(): string | undefined {
  return useLogin(({ login }) => login?.userId);
}
