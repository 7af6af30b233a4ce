import { create } from 'zustand';

export interface Session {
  token: string;
  userId: string;
}

interface SessionState {
  /** False until the stored session, its cache and its outbox have been read. */
  restored: boolean;
  session: Session | null;
}

export const useSession = create<SessionState>(() => ({ restored: false, session: null }));

/** A late 401 for an older token must not sign out whoever is signed in now. */
export function forgetToken(token: string): void {
  if (useSession.getState().session?.token === token) useSession.setState({ session: null });
}
