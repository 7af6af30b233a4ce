import { MINUTE_MS } from '@fitness/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { callApi } from '@/lib/api/client';
import { isRefusal, isSignedOut } from '@/lib/api/errors';
import { serverNowMs } from '@/stores/clock';
import { type Login, useLogin } from '@/stores/login';
import { deletionKeyOf } from './erasure';
import { endLogin } from './lifecycle';

/** The server may still be at work on a deletion that the app has stopped waiting for. */
const LONGEST_DELETION_MS = MINUTE_MS;

async function sendDeletion({ userId, token }: Login): Promise<void> {
  // Shows that the token was good, so that a 401 from here on means that the account is gone.
  await callApi('getMe', {}, { token });
  await AsyncStorage.setItem(deletionKeyOf(userId), String(serverNowMs()));
  try {
    await callApi('deleteMe', {}, { token });
  } catch (error) {
    const isGone = await callApi('getMe', {}, { token }).then(() => false, isSignedOut);
    if (isGone) return;
    if (isRefusal(error)) await AsyncStorage.removeItem(deletionKeyOf(userId));
    throw error;
  }
}

/** The device's copy goes when the login ends: now or, if the answer is lost, at the next 401. */
export async function deleteAccount(): Promise<void> {
  const { login } = useLogin.getState();
  if (!login) throw new Error('Deleting needs a signed-in account');
  await sendDeletion(login);
  await endLogin();
}

/** Once the account has outlived a deletion, a later sign-out must keep its unsent writes. It never throws. */
export async function forgetFailedDeletion({ userId, token }: Login): Promise<void> {
  try {
    const sentAtMs = await AsyncStorage.getItem(deletionKeyOf(userId));
    if (!sentAtMs || serverNowMs() - Number(sentAtMs) < LONGEST_DELETION_MS) return;
    await callApi('getMe', {}, { token });
    await AsyncStorage.removeItem(deletionKeyOf(userId));
  } catch {
    // The next catch-up asks again.
  }
}
