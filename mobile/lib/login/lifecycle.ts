import type { SignedIn } from '@fitness/core';
import { cancelAllAlerts } from '@/lib/alerts/schedule';
import { loadOutbox } from '@/lib/outbox/storage';
import { clearPhotoCaches } from '@/lib/photos/caches';
import { cacheKeys, queryClient } from '@/lib/query/client';
import { openStoredCache } from '@/lib/query/stored-cache';
import { eraseChatDrafts } from '@/stores/chat-drafts';
import { useClock } from '@/stores/clock';
import { useLanding } from '@/stores/landing';
import { type Login, useLogin } from '@/stores/login';
import { useOutbox } from '@/stores/outbox';
import { usePendingInvite } from '@/stores/pending-invite';
import { useSeenStories } from '@/stores/seen-stories';
import { resetSignInSteps } from '@/stores/sign-in-steps';
import { useToasts } from '@/stores/toasts';
import { useZoneOffer } from '@/stores/zone-offer';
import { discardArchive } from './archive';
import { eraseIfDeleted } from './erasure';
import { revoke } from './revocation';
import { eraseLogin, readLogin, writeLogin } from './vault';

let restoring: Promise<void> | undefined;
let closing: Promise<void> | undefined;

/** Leaves nothing to act for, or show to, the next account. The stored outbox waits for this one to return. */
async function closeAccount(userId: string, eraseCache: () => Promise<void>): Promise<void> {
  const { writes } = useOutbox.getState();
  useOutbox.setState({ writes: [] });
  useToasts.setState({ toasts: [] });
  usePendingInvite.setState({ path: null, accepted: false });
  useLanding.setState({ path: null });
  useZoneOffer.setState({ declined: '' });
  useSeenStories.setState({ checkInIds: [] });
  eraseChatDrafts();
  await Promise.allSettled([
    eraseCache(),
    eraseIfDeleted(userId, writes),
    eraseLogin(),
    cancelAllAlerts(),
    discardArchive(),
    clearPhotoCaches(),
  ]);
}

async function openAccount(login: Login): Promise<void> {
  await loadOutbox(login.userId);
  const eraseCache = await openStoredCache(login.userId);
  useLogin.setState({ login, revoked: undefined });

  // Signing out and a 401 both end here.
  const unsubscribe = useLogin.subscribe((state) => {
    if (state.login === login) return;
    unsubscribe();
    closing = closeAccount(login.userId, eraseCache);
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
  resetSignInSteps();
}

/** Signs out at once, offline too. The server revokes the token as soon as it can be reached. */
export function signOut(): void {
  const { login } = useLogin.getState();
  if (login) void revoke(login.token);
  useLogin.setState({ login: null });
}
