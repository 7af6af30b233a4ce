import { readFileSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { MINUTE_MS } from '@fitness/core';
import type { Login } from '@/stores/login';
import type { Device } from '../device';
import type { Phone } from '../phone';

const SAMPLES_DIR = join(__dirname, '../../../samples');
export const PHONE_BEHIND_MS = 3 * MINUTE_MS;
export const HOME_SCREEN = '(account)/(training)/(tabs)/index';

/** Oldest first. */
export const FORMATS = readdirSync(SAMPLES_DIR).sort((a, b) => a.localeCompare(b, 'en', { numeric: true }));

const realNowMs = Date.now;
const read = (format: string, name: string) =>
  JSON.parse(readFileSync(join(SAMPLES_DIR, format, name), 'utf8'));
const mapValues = <From, To>(entries: Iterable<[string, From]>, change: (value: From) => To) =>
  [...entries].map(([key, value]) => [key, change(value)] as const);

export function manifestOf(format: string): {
  nowMs: number;
  answers: { route: string; answer: unknown }[];
  sessions: Record<'ada' | 'ben' | 'cat', Login>;
} {
  return read(format, 'server/manifest.json');
}

/** Sets the phone's clock a little behind the time of the sample, and lets it run. */
export function turnClockTo(format: string) {
  const offsetMs = manifestOf(format).nowMs - PHONE_BEHIND_MS - realNowMs();
  jest.spyOn(Date, 'now').mockImplementation(() => realNowMs() + offsetMs);
}

/** Launches the app, and signs in as Ada of the server's sample. */
export async function launchAsAda(phone: Phone, format: string) {
  turnClockTo(format);
  await phone.launch();
  const { token } = manifestOf(format).sessions.ada;
  await phone.app.beginLogin({ token, user: await phone.app.callApi('getMe', {}, { token }) });
}

/** Stored JSON is spelled out, so that it can be read and compared. */
export function packDevice({ storage, keychain, files }: Device, format: string) {
  const sample = {
    storage: Object.fromEntries(
      mapValues(storage, (text) => (/^[[{]/.test(text) ? JSON.parse(text) : text)).sort(),
    ),
    keychain: Object.fromEntries(keychain),
    files: Object.fromEntries(mapValues(files, (bytes) => Buffer.from(bytes).toString('base64'))),
  };
  writeFileSync(join(SAMPLES_DIR, format, 'phone.json'), `${JSON.stringify(sample, null, 1)}\n`);
}

export function unpackDevice(device: Device, format: string) {
  const { storage, keychain, files } = read(format, 'phone.json');
  const textOf = (value: unknown) => (typeof value === 'string' ? value : JSON.stringify(value));
  device.storage = new Map(mapValues(Object.entries(storage), textOf));
  device.keychain = new Map(Object.entries(keychain));
  device.files = new Map(mapValues(Object.entries<string>(files), (text) => Buffer.from(text, 'base64')));
}

/** What the sample's user left unfinished. */
export const UNFINISHED = {
  draft: 'Half a thought',
  landingPath: '/inbox',
  sentCode: { email: 'ada@example.com', sentBy: 'email' },
  invitePath: '/join/K7M2QX',
  declinedZone: '5c2e9b1a-3d47-4f08-b6a2-91e0c4d8f7a3 UTC Europe/Lisbon',
  seenStory: '3f0c7c1e-5b0a-4d53-9a53-0f6f3f1f7a11',
  onboarding: {
    position: { stepId: 'routine', skipped: [] },
    name: { displayName: 'Ada' },
    schedule: { trainingDays: [2, 4], sessionsPerWeek: 2 },
    reminder: { reminderTime: '07:30' },
    place: {
      id: '8d1f4a52-7c3e-4b6a-9e21-5a0c2d7b9f30',
      name: 'Iron W',
      radiusM: 150,
      pin: { lat: 52.52, lng: 13.405 },
    },
    timezone: 'UTC',
    targetFollowsDays: true,
  },
};
