import { DAY_MS } from '@fitness/core';
import AsyncStorage from '@react-native-async-storage/async-storage';

// The system forgets an alert once it has fired, so the app notes when each scheduled one is due.
const KEY = 'alert-due-times';
const REMEMBERED_MS = 30 * DAY_MS;

type DueTimes = Record<string, number>;

export async function readDueTimes(): Promise<DueTimes> {
  return JSON.parse((await AsyncStorage.getItem(KEY)) ?? '{}') as DueTimes;
}

export function storeDueTimes(dueTimes: DueTimes, nowMs: number): Promise<void> {
  const recent = Object.entries(dueTimes).filter(([, atMs]) => atMs > nowMs - REMEMBERED_MS);
  return AsyncStorage.setItem(KEY, JSON.stringify(Object.fromEntries(recent)));
}

export function eraseDueTimes(): Promise<void> {
  return AsyncStorage.removeItem(KEY);
}
