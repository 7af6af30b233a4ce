import { type Page, expect } from '@playwright/test';

export const CLIPBOARD = ['clipboard-read', 'clipboard-write'];

export const goOffline = (phone: Page): Promise<void> => phone.context().setOffline(true);
export const goOnline = (phone: Page): Promise<void> => phone.context().setOffline(false);
export const clipboardOf = (phone: Page): Promise<string> =>
  phone.evaluate(() => navigator.clipboard.readText());

/** Every key and value that the app keeps, photos aside. */
export const storedOn = (phone: Page): Promise<string> =>
  phone.evaluate(() => Object.entries(localStorage).join());

export async function untilStored(phone: Page, text: string): Promise<void> {
  await expect.poll(() => storedOn(phone)).toContain(text);
}

export function queuedWriteCount(phone: Page): Promise<number> {
  return phone.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith('outbox:')).length);
}

/** Denies every other permission. */
export async function allowOnly(phone: Page, permissions: string[]): Promise<void> {
  await phone.context().clearPermissions();
  await phone.context().grantPermissions(permissions);
}

/** As the browser's forward button would, so that the app is not loaded again. */
export function goTo(phone: Page, path: string): Promise<void> {
  return phone.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

/** As when the user turns to another app, or comes back. */
export function setVisibility(phone: Page, value: DocumentVisibilityState): Promise<void> {
  return phone.evaluate((state) => {
    Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);
}

/** The app then fetches what it shows and learns the server's time, for much less than a reload costs. */
export async function bringToFront(phone: Page): Promise<void> {
  // The app sends no new request while an older one is under way.
  await expect(async () => {
    const [request] = await Promise.all([
      phone.waitForRequest('**/api/v1/home', { timeout: 1000 }),
      phone.evaluate(() => document.dispatchEvent(new Event('visibilitychange'))),
    ]);
    await request.response();
  }).toPass({ timeout: 15_000 });
}
