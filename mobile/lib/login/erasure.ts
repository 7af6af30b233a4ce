import AsyncStorage from '@react-native-async-storage/async-storage';
import { discardPhoto, photosKeptBefore } from '@/lib/outbox/photo-files';
import { removeWrite } from '@/lib/outbox/storage';
import { useLogin } from '@/stores/login';
import type { QueuedWrite } from '@/stores/outbox';

/** Holds when a deletion was sent, until it is known to have failed. */
export const deletionKeyOf = (userId: string): string => `deletion-sent:${userId}`;

/** Whatever is stored for one account has its id in the key. Another account's queued photos stay. */
async function eraseStored(userId: string): Promise<void> {
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const mine = stored.filter(([key]) => key.includes(userId));
  await Promise.all(mine.map(([key]) => AsyncStorage.removeItem(key)));

  const others = stored.filter((entry) => !mine.includes(entry));
  const unclaimedIds = (await photosKeptBefore(Infinity)).filter(
    (id) => !others.some(([, json]) => json?.includes(id)),
  );
  await Promise.all(unclaimedIds.map(discardPhoto));
}

/** Erases what a sign-out would leave, if the login ended after its account's deletion was sent. */
export async function eraseIfDeleted(userId: string, writes: QueuedWrite[]): Promise<void> {
  if (!(await AsyncStorage.getItem(deletionKeyOf(userId)))) return;
  useLogin.setState({ revoked: undefined });
  // Removing each write also stops an attempt that is under way from storing it again.
  await Promise.allSettled([...writes.map(removeWrite), eraseStored(userId)]);
}
