import type { LocalAlert } from '@fitness/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { takingTurns } from '@/lib/turns';
import { serverNowMs, useClock } from '@/stores/clock';
import { useLogin } from '@/stores/login';
import { eraseDueTimes, readDueTimes, storeDueTimes } from './due-times';

const CHANNEL_ID = 'reminders';
const ASKED_KEY = 'asked-for-alerts';
const wantedByGroup = new Map<string, readonly LocalAlert[]>();
/** After a force-stop Android still lists alerts whose alarms are gone, so only these are trusted. */
const scheduledSinceLaunch = new Set<string>();
const inTurn = takingTurns();

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent alert.
    shouldPlaySound: Platform.OS === 'android',
    shouldSetBadge: false,
  }),
});

/** One change at a time, since each reads the system's list first. It never throws. */
function changeAlerts(change: () => Promise<void>): Promise<void> {
  return inTurn(change).catch(() => undefined);
}

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders and news',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function requestFor(group: string, { id, atMs, title, body, path }: LocalAlert) {
  const date = atMs - useClock.getState().skewMs;
  return {
    identifier: `${group}:${id}`,
    // The system reports a trigger in another shape than it was given, so alerts are compared by this.
    content: { title, body, data: { path, fingerprint: JSON.stringify([date, title, body, path]) } },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
  } satisfies Notifications.NotificationRequestInput;
}

function isPast(atMs: number | undefined): boolean {
  return atMs !== undefined && atMs <= serverNowMs();
}

async function applyGroup(group: string): Promise<void> {
  const wanted = wantedByGroup.get(group);
  if (!wanted) return;
  const scheduled = (await Notifications.getAllScheduledNotificationsAsync()).filter(({ identifier }) =>
    identifier.startsWith(`${group}:`),
  );

  const dueTimes = await readDueTimes();
  const missing = new Map(wanted.map((alert) => [`${group}:${alert.id}`, alert]));
  for (const { identifier, content } of scheduled) {
    const alert = missing.get(identifier);
    const isCurrent =
      alert && requestFor(group, alert).content.data.fingerprint === content.data?.fingerprint;
    if (!isCurrent) {
      await Notifications.cancelScheduledNotificationAsync(identifier);
      delete dueTimes[identifier];
    } else if (scheduledSinceLaunch.has(identifier)) {
      missing.delete(identifier);
    }
  }

  const upcoming = [...missing].filter(
    ([identifier, { atMs }]) => !isPast(atMs) && !isPast(dueTimes[identifier]),
  );
  if (upcoming.length > 0 && (await Notifications.getPermissionsAsync()).granted) {
    await createChannel();
    for (const [identifier, alert] of upcoming) {
      await Notifications.scheduleNotificationAsync(requestFor(group, alert));
      scheduledSinceLaunch.add(identifier);
      dueTimes[identifier] = alert.atMs;
    }
  }
  await storeDueTimes(dueTimes, serverNowMs());
}

/** When the group's alerts whose ids start this way fired, or will. Empty while alerts are not allowed. */
export async function dueTimesOf(group: string, idPrefix: string): Promise<number[]> {
  if (!(await Notifications.getPermissionsAsync()).granted) return [];
  return Object.entries(await readDueTimes())
    .filter(([identifier]) => identifier.startsWith(`${group}:${idPrefix}`))
    .map(([, atMs]) => atMs);
}

/** Makes the group's scheduled alerts equal these, leaving other groups alone. Each id fires once at most. */
export async function setAlerts(group: string, wanted: readonly LocalAlert[]): Promise<void> {
  if (!useLogin.getState().login) return;
  wantedByGroup.set(group, wanted);
  await changeAlerts(() => applyGroup(group));
}

/** Shows an alert now, if alerts are allowed. */
export function raiseAlert(
  { title, body, path }: Omit<LocalAlert, 'id' | 'atMs'>,
  identifier?: string,
): Promise<void> {
  return changeAlerts(async () => {
    if (!(await Notifications.getPermissionsAsync()).granted) return;
    await createChannel();
    const trigger = Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null;
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: { title, body, data: { path } },
      trigger,
    });
  });
}

/** For when the permission or the phone's clock may have changed. */
export async function reapplyAlerts(): Promise<void> {
  await Promise.all([...wantedByGroup.keys()].map((group) => changeAlerts(() => applyGroup(group))));
}

export function cancelAllAlerts(): Promise<void> {
  wantedByGroup.clear();
  return changeAlerts(async () => {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
    await eraseDueTimes();
  });
}

/** Shows the system's question, once for each install. Call it when an alert has just become useful. */
export async function askForAlerts(): Promise<void> {
  // Not in turn: the question may stay open for long, and signing out must not wait for it.
  try {
    if (await AsyncStorage.getItem(ASKED_KEY)) return;
    await AsyncStorage.setItem(ASKED_KEY, '1');
    // Android asks only for an app that has a channel.
    await createChannel();
    await Notifications.requestPermissionsAsync();
  } catch {
    return;
  }
  await reapplyAlerts();
}
