import type { InboxItem } from '@fitness/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { takingTurns } from '@/lib/turns';

/** Several pages of the inbox, of which only the first is ever announced. */
const MAX_REMEMBERED = 300;

/** Claims take turns, so of the socket and the poll only one gets an item. */
const inTurn = takingTurns();

/** Returns the items that this device has not announced, and records them. */
export function claimUnannounced(userId: string, items: InboxItem[]): Promise<InboxItem[]> {
  const key = `announced:${userId}`;
  return inTurn(async () => {
    // Each position, not only the highest: notifications may commit out of order.
    const known = JSON.parse((await AsyncStorage.getItem(key)) ?? '[]') as number[];
    const fresh = items.filter(({ position }) => !known.includes(position));
    const newestFirst = [...known, ...fresh.map(({ position }) => position)].sort((a, b) => b - a);
    await AsyncStorage.setItem(key, JSON.stringify(newestFirst.slice(0, MAX_REMEMBERED)));
    return fresh;
  });
}

/**
 * Records the inbox's medals as presented up to `position`, and returns how far they had been.
 * What a device finds on its first look is old news.
 */
export function claimMedals(userId: string, position: number): Promise<number> {
  const key = `announced-medals:${userId}`;
  return inTurn(async () => {
    const before = Number((await AsyncStorage.getItem(key)) ?? position);
    await AsyncStorage.setItem(key, String(Math.max(before, position)));
    return before;
  });
}

const chatsKeyOf = (userId: string): string => `announced-chats:${userId}`;

/** For each chat, the `seq` up to which this device has announced it. */
export async function readAnnouncedChats(userId: string): Promise<Record<string, number>> {
  return JSON.parse((await AsyncStorage.getItem(chatsKeyOf(userId))) ?? '{}') as Record<string, number>;
}

/** Records a chat as announced up to `seq`, and returns how far it had been. */
export function claimChat(userId: string, chatId: string, seq: number): Promise<number> {
  return inTurn(async () => {
    const known = await readAnnouncedChats(userId);
    const before = known[chatId] ?? 0;
    if (seq > before)
      await AsyncStorage.setItem(chatsKeyOf(userId), JSON.stringify({ ...known, [chatId]: seq }));
    return before;
  });
}
