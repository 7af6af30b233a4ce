import { formGroup } from '../server/src/testing/groups';
import { pair } from '../server/src/testing/partners';
import { expect, test } from './support';
import { goOffline, untilStored } from './support/device';
import { button } from './support/screen';
import { FIRST_VISIT_KB, recordRequests, repeatsIn, transferredKb } from './support/traffic';
import { signUpWithRoutine } from './support/training';

/** Runs in the page. */
function fetchedFonts() {
  return performance
    .getEntriesByType('resource')
    .flatMap(({ name }) => /inter-([\w-]+)\./.exec(name)?.[1] ?? [])
    .sort();
}

/** Runs in the page. The kilobytes that the service worker keeps and the page had not fetched, uncompressed. */
async function precachedBesidesKb() {
  const cache = await caches.open((await caches.keys())[0]!);
  const isFetched = (url) => url.includes('/index.html') || performance.getEntriesByName(url).length > 0;
  const others = (await cache.keys()).filter(({ url }) => !isFetched(url));
  const files = await Promise.all(others.map(async (request) => (await cache.match(request))!.blob()));
  return new Blob(files).size / 1000;
}

test('a first visit keeps to its budget, and reopening asks for nothing twice', async ({
  server,
  openPhone,
}) => {
  const [maya, sam] = [await signUpWithRoutine(server), await signUpWithRoutine(server, 'Sam')];
  await pair(maya, sam);
  await formGroup(maya, sam);
  await Promise.all([maya.checkIn(), sam.checkIn()]);
  const phone = await openPhone({ person: maya, installed: true });

  await test.step('the first visit', async () => {
    await expect(button(phone, 'Today’s photo by Sam')).toBeVisible();
    expect(await transferredKb(phone)).toBeLessThan(FIRST_VISIT_KB);
    expect(await phone.evaluate(fetchedFonts)).toEqual(['latin-800-italic', 'latin-wght-normal']);
    expect(await phone.evaluate(precachedBesidesKb)).toBeLessThan(67);
  });

  await test.step('reopening shows what changed meanwhile, and fetches the fonts for a new name', async () => {
    await untilStored(phone, 'listGrants');
    await phone.goto('about:blank');
    await sam.call('updateMe', { body: { displayName: 'Саша نور' } });
    const requests = recordRequests(phone);
    await phone.goto('/');
    await expect(button(phone, 'Today’s photo by Саша نور')).toBeVisible();
    await expect.poll(() => phone.evaluate(fetchedFonts)).toContain('cyrillic-wght-normal');
    await expect.poll(() => requests.join()).toContain('/grants');
    await phone.waitForLoadState('networkidle');
    expect(repeatsIn(requests)).toEqual([]);
  });

  await test.step('offline, it opens in its own font', async () => {
    await (await phone.context().newCDPSession(phone)).send('Network.clearBrowserCache');
    await goOffline(phone);
    await phone.reload();
    await expect(button(phone, 'Check in')).toBeVisible();
    expect(await phone.evaluate(async () => (await document.fonts.load('16px Inter')).length)).toBe(1);
  });
});

test('the frame shows without the script, and the app without its fonts', async ({ server, openPhone }) => {
  const person = await signUpWithRoutine(server);
  const phone = await openPhone({
    person,
    colorScheme: 'dark',
    prepare: (page) => page.route('**/*.js', (route) => route.abort()),
  });
  await expect(phone.locator('#frame .bar').first()).toBeInViewport();
  await expect(phone.locator('body')).toHaveCSS('background-color', 'rgb(9, 9, 11)');

  await phone.unroute('**/*.js');
  await phone.route('**/*.woff2', () => undefined);
  await phone.reload({ waitUntil: 'commit' });
  await expect(button(phone, 'Check in')).toBeVisible();
});
