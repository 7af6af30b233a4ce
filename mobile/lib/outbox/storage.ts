import AsyncStorage from '@react-native-async-storage/async-storage';
import { type QueuedWrite, useOutbox } from '@/stores/outbox';
import { showToast } from '@/stores/toasts';
import { WRITE_POLICIES } from './kinds';

/** Raise it when a stored request's shape changes, and convert the earlier formats in `parse`. */
const WRITE_FORMAT = 1;

// One key for each write, so that a second browser tab cannot overwrite what the first has queued.
const prefixOf = (userId: string): string => `outbox:${userId}:`;
const keyOf = ({ userId, id }: QueuedWrite): string => prefixOf(userId) + id;

// An attempt that was under way must not store a write again once the user has discarded it.
const removedIds = new Set<string>();

export const wasRemoved = ({ id }: QueuedWrite): boolean => removedIds.has(id);

function change(update: (writes: QueuedWrite[]) => QueuedWrite[]): void {
  useOutbox.setState(({ writes }) => ({ writes: update(writes) }));
}

function store(write: QueuedWrite): Promise<void> {
  return AsyncStorage.setItem(keyOf(write), JSON.stringify({ format: WRITE_FORMAT, ...write }));
}

/** Nothing for a write that is damaged, or that a later release queued. */
function parse(json: string): QueuedWrite[] {
  try {
    const { format, ...write } = JSON.parse(json) as QueuedWrite & { format: number };
    return format === WRITE_FORMAT && write.kind in WRITE_POLICIES ? [write] : [];
  } catch {
    return [];
  }
}

/** What this release cannot read stays stored, for one that can. */
export async function loadOutbox(userId: string): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefixOf(userId)));
  const stored = (await AsyncStorage.multiGet(keys)).flatMap(([, json]) => json ?? []);
  const writes = stored.flatMap(parse);
  change(() => writes.sort((first, second) => first.position - second.position));
  if (writes.length < stored.length)
    showToast({ tone: 'warning', message: 'This version cannot send some saved changes. Update the app.' });
}

/** Shown at once, and taken back if it cannot be stored. */
export async function addWrite(write: QueuedWrite): Promise<void> {
  removedIds.delete(write.id);
  change((writes) => [...writes, write]);
  try {
    await store(write);
  } catch (error) {
    change((writes) => writes.filter(({ id }) => id !== write.id));
    throw error;
  }
}

/** On a full disk the earlier copy stays stored. That is safe, since the server takes a repeated write once. */
export async function replaceWrite(write: QueuedWrite): Promise<void> {
  if (wasRemoved(write)) return;
  change((writes) => writes.map((each) => (each.id === write.id ? write : each)));
  await store(write).catch(() => undefined);
}

export async function removeWrite(write: QueuedWrite): Promise<void> {
  removedIds.add(write.id);
  change((writes) => writes.filter(({ id }) => id !== write.id));
  await AsyncStorage.removeItem(keyOf(write));
}
