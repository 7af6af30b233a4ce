import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Login } from '@/stores/login';

// A browser has no keychain.
const KEY = 'session';

export async function readLogin(): Promise<Login | null> {
  return JSON.parse((await AsyncStorage.getItem(KEY)) ?? 'null') as Login | null;
}

export function writeLogin(login: Login): Promise<void> {
  return AsyncStorage.setItem(KEY, JSON.stringify(login));
}

export function eraseLogin(): Promise<void> {
  return AsyncStorage.removeItem(KEY);
}
