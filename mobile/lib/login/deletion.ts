import AsyncStorage from '@react-native-async-storage/async-storage';
import { callApi } from '@/lib/api/client';
import { discardPhoto, photosKeptBefore } from '@/lib/outbox/photo-files';
import { removeWrite } from '@/lib/outbox/storage';
import { useLogin } from '@/stores/login';
import { useOutbox } from '@/stores/outbox';
import { useZoneOffer } from '@/stores/zone-offer';
import { endLogin } from './lifecycle';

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

/** Deletes the account on the server, and only then what signing out would leave on this device. */
export async function deleteAccount(): Promise<void> {
  // Read first: the server closes the socket before it answers, which may already end the login.
  const { login } = useLogin.getState();
  const { writes } = useOutbox.getState();
  if (!login) throw new Error('Deleting needs a signed-in account');
  await callApi('deleteMe', {});

  await endLogin();
  useZoneOffer.setState(useZoneOffer.getInitialState());
  // Removing each write also stops an attempt that is under way from storing it again.
  await Promise.allSettled([...writes.map(removeWrite), eraseStored(login.userId)]);
}
