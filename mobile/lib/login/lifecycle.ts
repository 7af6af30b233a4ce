import type { SignedIn } from '@fitness/core';
import { Image } from 'expo-image';
import { cancelAllAlerts } from '@/lib/alerts/schedule';
import { callApi } from '@/lib/api/client';
import { loadOutbox } from '@/lib/outbox/storage';
import { cacheKeys, queryClient } from '@/lib/query/client';
import { openStoredCache } from '@/lib/query/stored-cache';
import { eraseChatDrafts } from '@/stores/chat-drafts';
import { useClock } from '@/stores/clock';
import { type Login, useLogin } from '@/stores/login';
import { useOutbox } from '@/stores/outbox';
import { discardArchive } from './archive';
import { eraseLogin, readLogin, writeLogin } from './vault';

let restoring: Promise<void> | undefined;
let closing: Promise<void> | undefined;

/** The stored outbox stays, for when this account signs in again. */
async function closeAccount(eraseCache: () => Promise<void>): Promise<void> {
  useOutbox.setState({ writes: [] });
  eraseChatDrafts();
  await Promise.allSettled([
    eraseCache(),
    eraseLogin(),
    cancelAllAlerts(),
    discardArchive(),
    Image.clearMemoryCache(),
    Image.clearDiskCache(),
  ]);
}

async function openAccount(login: Login): Promise<void> {
  await loadOutbox(login.userId);
  const eraseCache = await openStoredCache(login.userId);
  useLogin.setState({ login });

  // Signing out and a 401 both end here.
  const unsubscribe = useLogin.subscribe((state) => {
    if (state.login === login) return;
    unsubscribe();
    closing = closeAccount(eraseCache);
  });
}

/** Opens the stored account once. A failed read erases nothing, and the next call tries again. */
export function restoreLogin(): Promise<void> {
  restoring ??= (async () => {
    try {
      await useClock.persist.rehydrate();
      const stored = await readLogin();
      if (stored && !useLogin.getState().login) await openAccount(stored);
    } catch {
      restoring = undefined;
    }
    useLogin.setState({ restored: true });
  })();
  return restoring;
}

/** Resolves once the account's cache, token and alerts are gone from this device. */
export async function endLogin(): Promise<void> {
  useLogin.setState({ login: null });
  await closing;
}

export async function beginLogin({ token, user }: SignedIn): Promise<void> {
  const login = { token, userId: user.id };
  // The last account must be gone first, or closing it would erase what this one stores.
  await restoring;
  await endLogin();
  await writeLogin(login);
  queryClient.setQueryData(cacheKeys.one('getMe', {}), user);
  await openAccount(login);
}

/** Signs out at once, offline too. The server revokes the token if it can be reached. */
export function signOut(): void {
  callApi('signOut', {}).catch(() => undefined);
  useLogin.setState({ login: null });
}
