import type { SignedIn } from '@fitness/core';
import { Image } from 'expo-image';
import { cancelAllAlerts } from '@/lib/alerts/schedule';
import { callApi } from '@/lib/api/client';
import { loadOutbox } from '@/lib/outbox/storage';
import { cacheKeys, queryClient } from '@/lib/query/client';
import { openStoredCache } from '@/lib/query/stored-cache';
import { eraseChatDrafts } from '@/stores/chat-drafts';
import { useClock } from '@/stores/clock';
import { useOutbox } from '@/stores/outbox';
import { type Session, useSession } from '@/stores/session';
import { discardArchive } from './archive';
import { eraseSession, readSession, writeSession } from './vault';

let restoring: Promise<void> | undefined;
let closing: Promise<void> | undefined;

/** The stored outbox stays, for when this account signs in again. */
async function closeAccount(eraseCache: () => Promise<void>): Promise<void> {
  useOutbox.setState({ writes: [] });
  eraseChatDrafts();
  await Promise.allSettled([
    eraseCache(),
    eraseSession(),
    cancelAllAlerts(),
    discardArchive(),
    Image.clearMemoryCache(),
    Image.clearDiskCache(),
  ]);
}

async function openAccount(session: Session): Promise<void> {
  await loadOutbox(session.userId);
  const eraseCache = await openStoredCache(session.userId);
  useSession.setState({ session });

  // Signing out and a 401 both end here.
  const unsubscribe = useSession.subscribe((state) => {
    if (state.session === session) return;
    unsubscribe();
    closing = closeAccount(eraseCache);
  });
}

/** Opens the stored account once. A failed read erases nothing, and the next call tries again. */
export function restoreSession(): Promise<void> {
  restoring ??= (async () => {
    try {
      await useClock.persist.rehydrate();
      const stored = await readSession();
      if (stored && !useSession.getState().session) await openAccount(stored);
    } catch {
      restoring = undefined;
    }
    useSession.setState({ restored: true });
  })();
  return restoring;
}

/** Resolves once the account's cache, token and alerts are gone from this device. */
export async function endSession(): Promise<void> {
  useSession.setState({ session: null });
  await closing;
}

export async function beginSession({ token, user }: SignedIn): Promise<void> {
  const session = { token, userId: user.id };
  // The last account must be gone first, or closing it would erase what this one stores.
  await restoring;
  await endSession();
  await writeSession(session);
  queryClient.setQueryData(cacheKeys.one('getMe', {}), user);
  await openAccount(session);
}

/** Signs out at once, offline too. The server revokes the token if it can be reached. */
export function signOut(): void {
  callApi('signOut', {}).catch(() => undefined);
  useSession.setState({ session: null });
}
