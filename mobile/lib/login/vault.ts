import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import type { Login } from '@/stores/login';

const TOKEN_KEY = 'token';
const UNREVOKED_KEY = 'unrevoked';
// Kept apart from the token because iOS's keychain outlives a reinstall, which should start signed out.
const USER_ID_KEY = 'userId';
// The background task runs while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export async function readLogin(): Promise<Login | null> {
  const userId = await AsyncStorage.getItem(USER_ID_KEY);
  const token = userId && (await SecureStore.getItemAsync(TOKEN_KEY, OPTIONS));
  return userId && token ? { token, userId } : null;
}

export async function writeLogin({ token, userId }: Login): Promise<void> {
  // Stopping halfway must not pair this token with another account's outbox.
  await AsyncStorage.removeItem(USER_ID_KEY);
  await SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS);
  await AsyncStorage.setItem(USER_ID_KEY, userId);
}

export async function eraseLogin(): Promise<void> {
  await AsyncStorage.removeItem(USER_ID_KEY);
  await SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS);
}

export async function readUnrevoked(): Promise<string[]> {
  return (await SecureStore.getItemAsync(UNREVOKED_KEY, OPTIONS))?.split(' ') ?? [];
}

export function writeUnrevoked(tokens: string[]): Promise<void> {
  return tokens.length > 0
    ? SecureStore.setItemAsync(UNREVOKED_KEY, tokens.join(' '), OPTIONS)
    : SecureStore.deleteItemAsync(UNREVOKED_KEY, OPTIONS);
}
