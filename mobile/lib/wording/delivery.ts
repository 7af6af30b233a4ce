import {
  AWAY_AFTER_DAYS,
  type AlertSwitch,
  type AlertTopic,
  MAILED_TOPICS,
  MAILS_PER_DAY,
  type RouteResponse,
} from '@fitness/core';

/** What this device can do while the app is closed. */
export type DeviceReach = 'browser' | 'alerts-off' | 'no-polling' | 'polls';

/** All that decides how news gets to this user here. What is not known yet is not promised. */
export interface Reach {
  device: DeviceReach | undefined;
  mail: RouteResponse<'listMutedTopics'>['mail'] | undefined;
  muted: ReadonlySet<AlertSwitch>;
}

export const DEVICE_LIMITS: Record<DeviceReach, string> = {
  browser: 'A browser shows news only while this app is open.',
  'alerts-off':
    'Alerts are off for this app in the phone’s settings, so it shows news only while it is open.',
  'no-polling': 'This phone does not let the app look for news while it is closed.',
  polls:
    'While the app is closed, this phone looks for news every 15 minutes at best. A delayed alert can take hours.',
};

export const MAIL_LIMITS = {
  available: `At most ${MAILS_PER_DAY} e-mails a day, and ${MAILS_PER_DAY} more about skips. After ${AWAY_AFTER_DAYS} days away, only skip requests.`,
  'no-mail-server': 'This server sends no e-mail.',
  'no-address': 'Your account has no e-mail address, so it gets no e-mail.',
};

/** The phone schedules these itself, so they come on time. */
const SCHEDULED_TOPICS: AlertTopic[] = ['own-risk', 'reminders'];

function alertWay(topic: AlertTopic, { device }: Reach): string | false {
  if (SCHEDULED_TOPICS.includes(topic))
    return (device === 'polls' || device === 'no-polling') && 'phone alert';
  return device === 'polls' && 'delayed phone alert';
}

function mailWay(topic: AlertTopic, { mail, muted }: Reach): string | false {
  if (mail !== 'available' || muted.has('mail')) return false;
  if (topic === 'own-risk' || topic === 'partner-risk') return 'e-mail, twice a week at most';
  return (topic === 'reminders' ? !muted.has('reminder-mail') : MAILED_TOPICS.includes(topic)) && 'e-mail';
}

function waysWhileClosed(topic: AlertTopic, reach: Reach): string[] {
  return [alertWay(topic, reach), mailWay(topic, reach)].filter((way) => way !== false);
}

/** "In the app · delayed phone alert · e-mail" */
export function howItArrives(topic: AlertTopic, reach: Reach): string {
  if (reach.muted.has(topic)) return 'Off';
  const ways = waysWhileClosed(topic, reach);
  if (topic !== 'reminders') return ways.length > 0 ? ['In the app', ...ways].join(' · ') : 'In the app only';
  return ways.length > 0 ? `By ${ways.join(' and ')}` : 'Not on this device';
}

/** Follows the reminder's time. */
export function whenReminded(reach: Reach | undefined): string {
  if (!reach?.device) return 'on training days';
  if (reach.muted.has('reminders')) return 'on training days, but reminders are off in Settings';
  const ways = waysWhileClosed('reminders', reach);
  if (ways.length > 0) return `on training days, by ${ways.join(' and ')}`;
  return `on training days, ${reach.device === 'browser' ? 'in the phone app only' : 'if you allow alerts'}`;
}
