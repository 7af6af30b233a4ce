import { type InboxItem, isMailed } from '@fitness/core';
import { AppState } from 'react-native';
import { repeatsLocalAlert } from '@/lib/alerts/reminders';
import { callApi } from '@/lib/api/client';
import { onServerEvent } from '@/lib/realtime/events';
import type { Login } from '@/stores/login';
import { claimUnannounced } from './announced';
import { pushGateway } from './gateway';

/** Spares a notification its e-mail, if the app is in front. Should this fail, the e-mail does no harm. */
export function reportSeen(position: number): void {
  if (AppState.currentState !== 'active') return;
  callApi('markNotificationSeen', { body: { position } }).catch(() => undefined);
}

/** Nobody may be watching the screen, which is too great a risk when a partner waits for an answer. */
const isBannerEnough = ({ kind }: InboxItem): boolean =>
  kind !== 'skip-requested' && kind !== 'skip-reminder';

async function announce(userId: string, items: InboxItem[]): Promise<void> {
  for (const item of await claimUnannounced(userId, items)) {
    if (isMailed(item.kind) && isBannerEnough(item)) reportSeen(item.position);
    // In front, a medal is presented rather than announced.
    if (item.kind === 'medal' && AppState.currentState === 'active') continue;
    if (await repeatsLocalAlert(userId, item)) continue;
    await pushGateway.send(userId, item.title, item.body, item.path);
  }
}

/** Announces, oldest first, what is unread and new to this device. */
export async function pollInbox({ userId, token }: Login): Promise<void> {
  const { notifications } = await callApi('listNotifications', { query: {} }, { token });
  await announce(userId, notifications.filter(({ read }) => !read).reverse());
}

/** Announces what the socket brings. Returns a function that stops it. */
export function watchInbox({ userId }: Login): () => void {
  // If storage fails, the bell still counts it.
  return onServerEvent('notification:new', (item) => void announce(userId, [item]).catch(() => undefined));
}
