import palettes from '../mobile/lib/theme/palettes.json' with { type: 'json' };
import { expect, test } from './support';
import { signUpWithRoutine } from './support/training';

test('the web app reopens at any address while the server is down', async ({ server, openPhone }) => {
  const phone = await openPhone({ installed: true });
  await server.halt();
  await phone.context().setOffline(true);
  const failedFiles: string[] = [];
  phone.on('requestfailed', (request) => {
    if (!['fetch', 'xhr'].includes(request.resourceType())) failedFiles.push(request.url());
  });

  const response = await phone.goto('/calendar');

  expect(response?.fromServiceWorker()).toBe(true);
  await expect(phone.locator('#root')).toContainText(/\w/);
  expect(failedFiles).toEqual([]);
});

test("the service worker leaves the server's own addresses alone", async ({ openPhone }) => {
  const phone = await openPhone({ installed: true });

  for (const path of ['/api/v1/auth/methods', '/socket.io/?EIO=4', '/.well-known/assetlinks.json']) {
    expect((await phone.goto(path))?.fromServiceWorker(), path).toBe(false);
  }
});

test('the script is sent compressed and cached for good, and the service worker is always rechecked', async ({
  server,
}) => {
  const page = await (await fetch(server.url)).text();
  const [script] = /\/_expo\/[^"]+\.js/.exec(page) ?? [];
  const headersOf = async (path) =>
    (await fetch(server.url + path, { method: 'HEAD', headers: { 'accept-encoding': 'br' } })).headers;

  expect((await headersOf(script)).get('content-encoding')).toBe('br');
  expect((await headersOf(script)).get('cache-control')).toContain('immutable');
  expect((await headersOf('/service-worker.js')).get('cache-control')).toBe('no-cache');
});

test('icons follow a change of colour scheme that comes just as a screen is drawn', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({ person: await signUpWithRoutine(server) });
  const bell = phone.getByRole('button', { name: /^Inbox/ });
  await expect(bell.locator('svg')).toHaveAttribute('stroke', palettes.light.foreground);

  // Opens the inbox after the change, but before the browser has announced it.
  await bell.evaluate((element: HTMLElement) => {
    const timer = setInterval(() => {
      if (!matchMedia('(prefers-color-scheme: dark)').matches) return;
      clearInterval(timer);
      element.click();
    });
  });
  await phone.emulateMedia({ colorScheme: 'dark' });

  await phone.getByRole('button', { name: 'Back' }).click();
  await expect(bell.locator('svg')).toHaveAttribute('stroke', palettes.dark.foreground);
});
