import AsyncStorage from '@react-native-async-storage/async-storage';
import { type QueuedWrite, useOutbox } from '@/stores/outbox';

// One key for each write, so that a second browser tab cannot overwrite what the first has queued.
const prefixOf = (userId: string): string => `outbox:${userId}:`;
const keyOf = ({ userId, id }: QueuedWrite): string => prefixOf(userId) + id;

// An attempt that was under way must not store a write again once the user has discarded it.
const removedIds = new Set<string>();

export const wasRemoved = ({ id }: QueuedWrite): boolean => removedIds.has(id);

function change(update: (writes: QueuedWrite[]) => QueuedWrite[]): void {
  useOutbox.setState(({ writes }) => ({ writes: update(writes) }));
}

export async function loadOutbox(userId: string): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefixOf(userId)));
  const stored = (await AsyncStorage.multiGet(keys)).flatMap(([, json]) =>
    json ? [JSON.parse(json) as QueuedWrite] : [],
  );
  change(() => stored.sort((first, second) => first.position - second.position));
}

/** Shown at once, and taken back if it cannot be stored. */
export async function addWrite(write: QueuedWrite): Promise<void> {
  removedIds.delete(write.id);
  change((writes) => [...writes, write]);
  try {
    await AsyncStorage.setItem(keyOf(write), JSON.stringify(write));
  } catch (error) {
    change((writes) => writes.filter(({ id }) => id !== write.id));
    throw error;
  }
}

/** On a full disk the earlier copy stays stored. That is safe, since the server takes a repeated write once. */
export async function replaceWrite(write: QueuedWrite): Promise<void> {
  if (wasRemoved(write)) return;
  change((writes) => writes.map((each) => (each.id === write.id ? write : each)));
  await AsyncStorage.setItem(keyOf(write), JSON.stringify(write)).catch(() => undefined);
}

export async function removeWrite(write: QueuedWrite): Promise<void> {
  removedIds.add(write.id);
  change((writes) => writes.filter(({ id }) => id !== write.id));
  await AsyncStorage.removeItem(keyOf(write));
}
