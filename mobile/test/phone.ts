import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { CheckIn } from '@fitness/core';
import { Device } from './device';
import { Network } from './network';
import type { RealServer } from './server';

export const GYM = { lat: 52.52, lng: 13.405 };
export const PHOTO = readFileSync(join(__dirname, '../assets/favicon.png'));
const WAIT_MS = 20_000;

// These hold none of the app's state and are slow to load, so every launch gets the same copy.
for (const name of ['@fitness/core', 'zod']) {
  const loaded = jest.requireActual(name);
  jest.doMock(name, () => loaded);
}

/** Repeats an assertion until it holds. */
export async function eventually(assertion: () => unknown, waitMs = WAIT_MS) {
  const deadlineMs = Date.now() + waitMs;
  for (;;) {
    try {
      return void (await assertion());
    } catch (error) {
      if (Date.now() > deadlineMs) throw error;
      await new Promise((resolve) => setTimeout(resolve, 20));
    }
  }
}

/** A closed app's save never finishes, and the next one polls for its turn, which must not keep Jest running. */
function releaseQueryTimers() {
  require('@tanstack/react-query').timeoutManager.setTimeoutProvider({
    setTimeout: (run: () => void, ms: number) => setTimeout(run, ms).unref(),
    setInterval,
    clearTimeout,
    clearInterval,
  });
}

/** React Native loads it on each use, which Jest forbids once a closed app's last request outlives its test file. */
function loadAppStateNow() {
  const native = require('react-native');
  Object.defineProperty(native, 'AppState', { value: native.AppState });
}

function loadApp() {
  return {
    ...(require('@/lib/alerts/schedule') as typeof import('@/lib/alerts/schedule')),
    ...(require('@/lib/api/client') as typeof import('@/lib/api/client')),
    ...(require('@/lib/outbox/photo-files') as typeof import('@/lib/outbox/photo-files')),
    ...(require('@/lib/outbox/queue') as typeof import('@/lib/outbox/queue')),
    ...(require('@/lib/outbox/sender') as typeof import('@/lib/outbox/sender')),
    ...(require('@/lib/query/client') as typeof import('@/lib/query/client')),
    ...(require('@/lib/login/lifecycle') as typeof import('@/lib/login/lifecycle')),
    ...(require('@/lib/sync') as typeof import('@/lib/sync')),
    ...(require('@/stores/clock') as typeof import('@/stores/clock')),
    ...(require('@/stores/connection') as typeof import('@/stores/connection')),
    ...(require('@/stores/outbox') as typeof import('@/stores/outbox')),
    ...(require('@/stores/login') as typeof import('@/stores/login')),
  };
}

/** The app without its screens, on a stand-in device, talking to the real server. */
export class Phone {
  readonly device = new Device();
  readonly network = new Network();
  /** The modules of the running app. Each launch loads them anew. */
  app!: ReturnType<typeof loadApp>;
  private online = true;
  private networkListener?: (state: { isConnected: boolean }) => void;
  private stopSyncing?: () => void;

  constructor(private readonly server: Pick<RealServer, 'url'>) {}

  get writes() {
    return this.app.useOutbox.getState().writes;
  }

  get login() {
    return this.app.useLogin.getState().login;
  }

  /** Loads the code and opens no screen, as the system does for a background task. */
  launchInBackground() {
    this.quit();
    jest.resetModules();
    jest.doMock('@/lib/api/address', () => ({ SERVER_URL: this.server.url }));
    jest.doMock('@react-native-community/netinfo', () => ({
      configure() {},
      addEventListener: (listener: Phone['networkListener']) => {
        this.networkListener = listener;
        listener?.({ isConnected: this.online });
        return () => (this.networkListener = undefined);
      },
    }));
    this.device.mockNativeModules();
    this.network.install();
    releaseQueryTimers();
    loadAppStateNow();
    this.app = loadApp();
    require('@/lib/sync/background');
  }

  async launch() {
    this.launchInBackground();
    this.stopSyncing = this.app.startSyncing();
    await this.app.restoreLogin();
  }

  quit() {
    this.stopSyncing?.();
    this.stopSyncing = undefined;
    // A closed app sends nothing more.
    this.app?.useConnection.setState({ hasNetwork: false });
  }

  setOnline(online: boolean) {
    this.online = online;
    this.network.dropsRequest = () => !online;
    this.networkListener?.({ isConnected: online });
  }

  async signIn(email = `${randomUUID()}@example.com`) {
    await this.app.beginLogin(await this.app.callApi('signInAsDemo', { body: { email } }));
    const body = { trainingDays: [1, 3, 5], sessionsPerWeek: 3, reminderTime: '18:00' };
    await this.app.callApi('saveRoutine', { body });
    return email;
  }

  /** Queues a check-in at `GYM` that the app expects to count. */
  async checkIn(capturedAtMs = this.app.serverNowMs()) {
    const id = randomUUID();
    const capturedAt = new Date(capturedAtMs).toISOString();
    const [date, localTime] = capturedAt.slice(0, 16).split('T');
    const { skewMs } = this.app.useClock.getState();
    const expected = { id, capturedAt, date, localTime, verdict: 'counted' } as CheckIn;
    this.device.files.set('file:///cache/shot.jpg', PHOTO);
    await this.app.keepPhoto(id, 'file:///cache/shot.jpg');
    await this.app.enqueue('createCheckIn', {
      body: { id, ...GYM, accuracyM: 10, capturedAt },
      expected,
      skewMs,
    });
    return id;
  }

  async checkInsOnServer() {
    const dayFromNow = (days: number) => new Date(Date.now() + days * 86_400_000).toISOString().slice(0, 10);
    const query = { from: dayFromNow(-2), to: dayFromNow(2) };
    return (await this.app.callApi('listCheckIns', { query })).checkIns;
  }
}
