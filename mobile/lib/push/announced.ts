import type { InboxItem } from '@fitness/core';
import AsyncStorage from '@react-native-async-storage/async-storage';

/** Several pages of the inbox, of which only the first is ever announced. */
const MAX_REMEMBERED = 300;

let lastClaim: Promise<unknown> = Promise.resolve();

/**
 * Returns the items that this device has not announced, and records them.
 * Claims take turns, so of the socket and the poll only one gets an item.
 */
export function claimUnannounced(userId: string, items: InboxItem[]): Promise<InboxItem[]> {
  const key = `announced:${userId}`;
  const claim = lastClaim.then(async () => {
    // Each position, not only the highest: notifications may commit out of order.
    const known = JSON.parse((await AsyncStorage.getItem(key)) ?? '[]') as number[];
    const fresh = items.filter(({ position }) => !known.includes(position));
    const newestFirst = [...known, ...fresh.map(({ position }) => position)].sort((a, b) => b - a);
    await AsyncStorage.setItem(key, JSON.stringify(newestFirst.slice(0, MAX_REMEMBERED)));
    return fresh;
  });
  lastClaim = claim.catch(() => undefined);
  return claim;
}
