import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Session } from '@/stores/session';

// A browser has no keychain.
const KEY = 'session';

export async function readSession(): Promise<Session | null> {
  return JSON.parse((await AsyncStorage.getItem(KEY)) ?? 'null') as Session | null;
}

export function writeSession(session: Session): Promise<void> {
  return AsyncStorage.setItem(KEY, JSON.stringify(session));
}

export function eraseSession(): Promise<void> {
  return AsyncStorage.removeItem(KEY);
}
