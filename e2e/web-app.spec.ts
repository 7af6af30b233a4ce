import sharp from 'sharp';
import { expect, test } from './support';
import { checkInByPhone, checkInsOf } from './support/check-in';
import { goOffline, goOnline, goTo } from './support/device';
import { button, tab, takeInviteLink, tap } from './support/screen';
import { signUpWithRoutine } from './support/training';

test('the script is all that the page waits for, and only the service worker is rechecked', async ({
  server,
}) => {
  const page = await (await fetch(server.url)).text();
  const [script] = /\/_expo\/[^"]+\.js/.exec(page) ?? [];
  const headersOf = async (path) =>
    (await fetch(server.url + path, { method: 'HEAD', headers: { 'accept-encoding': 'br' } })).headers;

  expect(page).not.toContain('rel="stylesheet"');
  expect(await (await fetch(server.url + script)).text()).toMatch(/^\/\/# allFunctionsCalledOnLoad\n/);
  expect((await headersOf(script)).get('content-encoding')).toBe('br');
  expect((await headersOf(script)).get('cache-control')).toContain('immutable');
  expect((await headersOf('/service-worker.js')).get('cache-control')).toBe('no-cache');
});

/** Runs in the page. The headless shell has no share sheet, so this one notes what it gets and is then closed. */
function recordBrowserRequests() {
  const asked: unknown[] = [];
  Object.assign(window, { asked });
  navigator.canShare = () => true;
  navigator.share = async ({ url, files } = {}) => {
    asked.push(url ?? (await files![0]!.slice(1, 4).text()));
    throw new DOMException('Share canceled', 'AbortError');
  };
  if (navigator.storage) navigator.storage.persist = async () => asked.push('persist') > 0;
}

/** Runs in the page, and stores the queued photo as version 0.1.0 did. */
function storePhotoAsFile() {
  return new Promise((resolve) => {
    const opening = indexedDB.open('keyval-store');
    opening.onsuccess = () => {
      const reading = opening.result.transaction('keyval', 'readwrite').objectStore('keyval').openCursor();
      reading.onsuccess = () => {
        const photo = reading.result!;
        photo.update(new File([photo.value.bytes], 'photo.jpg', { type: 'image/jpeg' })).onsuccess = () =>
          resolve(null);
      };
    };
  });
}

test('the web app can be installed, and offers only what a browser can do', async ({ openPhone, server }) => {
  const person = await signUpWithRoutine(server);
  const phone = await openPhone({
    person,
    context: { viewport: { width: 360, height: 640 } },
    prepare: (page) => page.addInitScript(recordBrowserRequests),
  });
  const hint = phone.getByText('Keep this app on your Home Screen');

  await test.step('the page links to its manifest and icons, and colours the bar like itself', async () => {
    const hrefOf = (rel: string) => phone.locator(`link[rel=${rel}]`).getAttribute('href');
    const manifest = await (await fetch(server.url + (await hrefOf('manifest')))).json();
    expect(manifest).toMatchObject({
      display: 'standalone',
      start_url: '/',
      icons: [{ sizes: '192x192' }, { sizes: '512x512' }],
    });
    for (const { src, sizes } of [
      ...manifest.icons,
      { src: await hrefOf('apple-touch-icon'), sizes: '180x180' },
    ]) {
      const { width, height } = await sharp(await (await fetch(server.url + src)).arrayBuffer()).metadata();
      expect(`${width}x${height}`).toBe(sizes);
    }
    for (const colorScheme of ['dark', 'light'] as const) {
      await phone.emulateMedia({ colorScheme });
      const hex = await phone
        .locator(`meta[name=theme-color][media*=${colorScheme}]`)
        .getAttribute('content');
      await expect(phone.locator('body')).toHaveCSS(
        'background-color',
        `rgb(${Buffer.from(hex!.slice(1), 'hex').join(', ')})`,
      );
    }
  });

  await test.step('the hint leaves Check in on the first screen, and stays dismissed', async () => {
    await expect(hint).toBeVisible();
    await expect(button(phone, 'Check in')).toBeInViewport({ ratio: 1 });
    await tap(phone, 'Got it');
    await phone.reload();
    await expect(button(phone, 'Check in')).toBeVisible();
    await expect(hint).toBeHidden();
  });

  await test.step('a photo that 0.1.0 queued as a File is sent', async () => {
    await goOffline(phone);
    await checkInByPhone(phone);
    await phone.evaluate(storePhotoAsFile);
    await tap(phone, 'Done');
    await goOnline(phone);
    await expect.poll(() => checkInsOf(person)).toMatchObject([{ verdict: 'counted' }]);
  });

  await test.step('it asks for lasting storage, and shares through the browser’s sheet', async () => {
    await tab(phone, 'Partners').click();
    await tap(phone, /^Invite link/, 'Share link', 'Share QR code');
    const link = await takeInviteLink(phone);
    await expect.poll(() => phone.evaluate('asked')).toEqual(['persist', link, 'PNG']);
    await expect(phone.getByText(/Link copied|would not copy/)).toHaveCount(0);
  });

  await test.step('it offers no contact search, and promises no reminder', async () => {
    await expect(button(phone, /^Join group/)).toBeVisible();
    await expect(button(phone, /^Find contacts/)).toHaveCount(0);
    await goTo(phone, '/settings/routine');
    await expect(phone.getByText('in the phone app only')).toBeVisible();
    await goTo(phone, '/settings/notifications');
    await expect(phone.getByText('This server sends no e-mail')).toBeVisible();
    await expect(phone.getByText('Not on this device')).toBeVisible();
  });
});
