import type { InboxItem } from '@fitness/core';
import { repeatsLocalAlert } from '@/lib/alerts/reminders';
import { callApi } from '@/lib/api/client';
import { onServerEvent } from '@/lib/realtime/events';
import type { Login } from '@/stores/login';
import { claimUnannounced } from './announced';
import { pushGateway } from './gateway';

async function announce(userId: string, items: InboxItem[]): Promise<void> {
  for (const item of await claimUnannounced(userId, items)) {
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
