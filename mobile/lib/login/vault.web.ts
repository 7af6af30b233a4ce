import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Login } from '@/stores/login';

// A browser has no keychain.
const KEY = 'session';
const UNREVOKED_KEY = 'unrevoked';

export async function readLogin(): Promise<Login | null> {
  return JSON.parse((await AsyncStorage.getItem(KEY)) ?? 'null') as Login | null;
}

export function writeLogin(login: Login): Promise<void> {
  return AsyncStorage.setItem(KEY, JSON.stringify(login));
}

export function eraseLogin(): Promise<void> {
  return AsyncStorage.removeItem(KEY);
}

export async function readUnrevoked(): Promise<string[]> {
  return (await AsyncStorage.getItem(UNREVOKED_KEY))?.split(' ') ?? [];
}

export function writeUnrevoked(tokens: string[]): Promise<void> {
  return tokens.length > 0
    ? AsyncStorage.setItem(UNREVOKED_KEY, tokens.join(' '))
    : AsyncStorage.removeItem(UNREVOKED_KEY);
}
