// First, because configuring NetInfo drops its listeners, and Bugsnag adds some.
import '@/lib/api/network';
import type { Client, Event } from '@bugsnag/expo';
import Constants from 'expo-constants';
import { useLogin } from '@/stores/login';
import { type Delivery, deliveryTo } from './delivery';
import { scrub } from './scrub';

const HOSTED_NOTIFY_URL = 'https://notify.bugsnag.com';

let client: Client | undefined;

function prepare(event: Event): void {
  event.setUser(useLogin.getState().login?.userId);
  for (const error of event.errors) {
    error.errorMessage = scrub(error.errorMessage);
    // A message's own lines can be mistaken for frames.
    error.stacktrace = error.stacktrace.filter(({ lineNumber }) => lineNumber !== undefined);
  }
}

/** Does nothing in a build without a key. */
export function startCrashReports(): void {
  const settings: { apiKey?: string; notifyUrl?: string } = Constants.expoConfig?.extra?.bugsnag ?? {};
  const { apiKey, notifyUrl = HOSTED_NOTIFY_URL } = settings;
  if (!apiKey) return;

  // eslint-disable-next-line @typescript-eslint/no-require-imports -- a build without a key never loads it
  const { default: Bugsnag } = require('@bugsnag/expo') as typeof import('@bugsnag/expo');
  try {
    client = Bugsnag.start({
      apiKey,
      endpoints: { notify: notifyUrl, sessions: notifyUrl },
      autoTrackSessions: false,
      // Breadcrumbs would hold request URLs, console output and the network's details.
      enabledBreadcrumbTypes: [],
      maxBreadcrumbs: 0,
      logger: null,
      onError: prepare,
    });
  } catch {
    // It reads the keychain, which is closed until the phone's first unlock. The app runs without reports.
    return;
  }
  // Bugsnag's platform packages plug in this way. It is untyped, so the version is pinned.
  (client as Client & { _setDelivery(create: () => Delivery): void })._setDelivery(() =>
    deliveryTo(notifyUrl),
  );
}

/** For an error that React caught, which never reaches the global handler. */
export function reportCrash(error: Error): void {
  client?.notify(error, (event) => {
    event.severity = 'error';
    event.unhandled = true;
  });
}
