import type { Browser, BrowserContextOptions, Page } from '@playwright/test';
import { GYM, type Person } from '../../server/src/testing';

const GOOD_ACCURACY_M = 10;
const HEIGHT = 844;

export interface Fix {
  lat: number;
  lng: number;
  accuracyM?: number;
}

export interface PhoneOptions {
  /** Who is signed in. Nobody, when left out. */
  person?: Person;
  path?: string;
  /** At `GYM` unless changed. Null gives no fix at all. */
  location?: Fix | null;
  /** Camera and geolocation unless changed. Whatever is left out is denied. */
  permissions?: string[];
  timezone?: string;
  colorScheme?: 'light' | 'dark';
  width?: number;
  /** Lets the service worker install and waits for it, so that the app can be reloaded offline. */
  installed?: boolean;
  /** Any other Playwright option, such as `reducedMotion`. */
  context?: BrowserContextOptions;
  /** Runs before the app loads, to add routes, listeners or scripts. */
  prepare?(page: Page): Promise<unknown> | void;
}

/** Gives the phone a new GPS fix. Null takes the signal away. */
export function moveTo(phone: Page, fix: Fix | null): Promise<void> {
  return phone
    .context()
    .setGeolocation(
      fix && { latitude: fix.lat, longitude: fix.lng, accuracy: fix.accuracyM ?? GOOD_ACCURACY_M },
    );
}

/** Runs in the page. Chromium's fake camera opens whatever the permission says. */
function obeyCameraPermission(): void {
  const { mediaDevices, permissions } = navigator;
  // The blank page that a tab starts on has no camera.
  if (!mediaDevices) return;
  const openCamera = mediaDevices.getUserMedia.bind(mediaDevices);
  mediaDevices.getUserMedia = async (constraints) => {
    const { state } = await permissions.query({ name: 'camera' });
    if (state !== 'granted') throw new DOMException('Permission denied', 'NotAllowedError');
    return openCamera(constraints);
  };
}

/** Opens the web app in a browser profile of its own, shaped like a phone. */
export async function launchPhone(browser: Browser, serverUrl: string, options: PhoneOptions): Promise<Page> {
  const { person, path = '/', location = GYM, installed } = options;
  const context = await browser.newContext({
    baseURL: serverUrl,
    viewport: { width: options.width ?? 390, height: HEIGHT },
    isMobile: true,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: options.timezone ?? 'UTC',
    colorScheme: options.colorScheme ?? 'light',
    permissions: options.permissions ?? ['camera', 'geolocation'],
    serviceWorkers: installed ? 'allow' : 'block',
    ...options.context,
  });
  await context.addInitScript(obeyCameraPermission);
  // The headless shell does not report every change there. Without it NetInfo hears `online`, as in Safari.
  await context.addInitScript('delete Navigator.prototype.connection');
  const phone = await context.newPage();
  await moveTo(phone, location);
  // For the first load only. Playwright's `storageState` would open a second page to do this.
  const signingIn =
    person &&
    (await phone.addInitScript(
      (login) => localStorage.setItem('session', login),
      JSON.stringify({ token: person.token, userId: person.id }),
    ));
  await options.prepare?.(phone);
  await phone.goto(path);
  await signingIn?.dispose();
  if (installed) await phone.waitForFunction(() => navigator.serviceWorker.controller !== null);
  return phone;
}
