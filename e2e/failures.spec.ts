import { HOUR_MS, SECOND_MS } from '@fitness/core';
import { expect, test } from './support';
import { checkInByPhone, checkInsOf, leaveResult, takePhoto } from './support/check-in';
import { goOffline, goOnline, queuedWriteCount, untilStored } from './support/device';
import { button, dismissToasts, loadedWidth, streakButton, tab, tap, weekScore } from './support/screen';
import { signUpWithRoutine } from './support/training';

test('the installed app works without a connection or a server', async ({ server, openPhone }) => {
  server.clock.set('2027-01-04T23:30:00Z');
  const person = await signUpWithRoutine(server);
  const phone = await openPhone({ person, installed: true });
  await expect(weekScore(phone)).toHaveText('0/3');
  for (const route of ['getHome', 'getMe', 'listPlaces']) await untilStored(phone, route);

  await test.step('offline, a double tap on Submit queues one check-in', async () => {
    await goOffline(phone);
    await takePhoto(phone);
    await expect(button(phone, 'Submit')).toBeEnabled();
    await button(phone, 'Submit').evaluate((submit: HTMLElement) => [submit.click(), submit.click()]);
    await expect(phone.getByText('Saved on this device')).toBeVisible();
    await expect(phone.getByRole('heading', { name: 'Waiting to send' })).toBeVisible();
    await leaveResult(phone);
    expect(await queuedWriteCount(phone)).toBe(1);
  });

  await test.step('acceptance 11: it survives a restart, shows once and counts for its capture day', async () => {
    server.clock.advance(2 * HOUR_MS);
    await phone.clock.setSystemTime(Date.now() + 2 * HOUR_MS);
    await phone.reload();
    await expect(weekScore(phone)).toHaveText('1/3');
    await tab(phone, 'Calendar').click();
    await phone.getByRole('radio', { name: 'Monday 4 January, done' }).click();
    const card = phone.getByRole('article');
    await expect(card).toContainText('Waiting to send');
    await expect(phone.getByText('This day counts once your check-in is sent.')).toBeVisible();
    await expect.poll(() => loadedWidth(card.locator('img'))).toBeGreaterThan(0);
    expect(await checkInsOf(person)).toEqual([]);

    await goOnline(phone);
    await expect(card).not.toContainText('Waiting to send');
    await expect(phone.getByText('This day counted toward its week.')).toBeVisible();
    await expect(card).toHaveCount(1);
    await expect
      .poll(() => checkInsOf(person))
      .toMatchObject([{ verdict: 'counted', date: '2027-01-04', sentLate: true }]);
  });

  await test.step('with the server down the app opens from its cache, at any address', async () => {
    await server.halt();
    const failedFiles: string[] = [];
    phone.on('requestfailed', (request) => {
      if (!['fetch', 'xhr'].includes(request.resourceType())) failedFiles.push(request.url());
    });
    expect((await phone.goto('/calendar'))?.fromServiceWorker()).toBe(true);
    await tab(phone, 'Home').click();
    await expect(streakButton(phone)).toBeVisible();
    await expect(phone.getByText('No answer from the server')).toBeVisible();
    expect(failedFiles).toEqual([]);
  });

  await test.step('a check-in made meanwhile arrives when the server is back', async () => {
    await checkInByPhone(phone);
    await leaveResult(phone);
    await tap(phone, /Check-in not sent yet, 5 h 5\d min left/);
    await expect(phone.getByRole('dialog').getByText('cannot be reached')).toBeVisible();

    await server.restart();
    await phone.clock.fastForward(5 * SECOND_MS);
    await expect(phone.getByRole('dialog')).toBeHidden();
    await expect(phone.getByText('No answer from the server')).toBeHidden();
    expect(await checkInsOf(person)).toHaveLength(2);
    await expect.poll(() => queuedWriteCount(phone)).toBe(0);
  });

  await test.step("the service worker leaves the server's own addresses alone", async () => {
    for (const path of ['/api/v1/auth/methods', '/socket.io/?EIO=4', '/.well-known/assetlinks.json']) {
      expect((await phone.goto(path))?.fromServiceWorker(), path).toBe(false);
    }
  });
});

test('a server that is slow or refuses is never mistaken for success', async ({ server, openPhone }) => {
  const person = await signUpWithRoutine(server);
  let homeRequests = 0;
  let isSocketOpen = false;
  const phone = await openPhone({
    person,
    async prepare(page) {
      await page.clock.install();
      await page.route('**/api/v1/home', (route) => (++homeRequests === 1 ? undefined : route.continue()));
      // "40" is how Socket.IO accepts a connection.
      page.on('websocket', (socket) =>
        socket.on('framereceived', ({ payload }) => (isSocketOpen ||= String(payload).startsWith('40'))),
      );
    },
  });

  await test.step('a slow server shows that it is loading, and is asked once more', async () => {
    await expect(phone.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    // A socket that opened later would fetch everything again.
    await expect.poll(() => isSocketOpen && homeRequests).toBe(1);
    await phone.clock.fastForward(10 * SECOND_MS);
    await expect(streakButton(phone)).toBeVisible();
    expect(homeRequests).toBe(2);
  });

  await test.step('a check-in refused after six hours says so until it is dismissed', async () => {
    const refusal = button(phone, /Check-in not accepted/);
    await untilStored(phone, 'listPlaces');
    await goOffline(phone);
    await expect(phone.getByText('Offline. Changes will be sent later.')).toBeVisible();
    await checkInByPhone(phone);
    await leaveResult(phone);
    await expect(button(phone, /Check-in waiting to send, \d h/)).toBeVisible();

    await expect(weekScore(phone)).toHaveText('1/3');

    server.clock.advance(6.1 * HOUR_MS);
    await phone.clock.fastForward(6.1 * HOUR_MS);
    await expect(weekScore(phone)).toHaveText('0/3');
    await expect(phone.getByText('Check in again to count today.')).toBeVisible();
    await goOnline(phone);
    await expect(refusal).toBeVisible();
    await phone.reload();
    await refusal.click();
    await expect(phone.getByText('more than six hours old')).toBeVisible();
    await tap(phone, /^Dismiss/);
    await expect(refusal).toBeHidden();
    expect(await checkInsOf(person)).toEqual([]);
  });

  await test.step("the result gives the server's verdict when the place was moved meanwhile", async () => {
    await takePhoto(phone);
    await expect(phone.getByText('Will count for')).toBeVisible();
    const [{ id, ...place }] = (await person.call('listPlaces')).places;
    await phone.route('**/api/v1/checkins', async (route) => {
      await person.call('updatePlace', { params: { id }, body: { ...place, lat: 0 } });
      await route.continue();
    });
    await tap(phone, 'Submit');
    await expect(phone.getByRole('heading', { name: 'Saved, not counted' })).toBeVisible();
    await expect(phone.getByTestId('result-progress')).toContainText('0/3');
    await leaveResult(phone);
    await dismissToasts(phone);
    await tap(phone, /Check-in ended differently/, /^Dismiss/);
  });

  await test.step('a photo that hangs shows as sending, with its deadline, and then in the bar', async () => {
    await phone.route('**/api/v1/checkins/photo', () => undefined);
    await takePhoto(phone);
    await expect(button(phone, 'Submit')).toBeEnabled();
    const submittedAtMs = Date.now();
    await tap(phone, 'Submit');
    await expect(phone.getByText(/it must reach the server by 22:\d\d/)).toBeVisible();
    await phone.getByText('Check-in waiting to send').waitFor({ state: 'attached' });
    await expect(phone.getByRole('heading', { name: 'Sending…' })).toBeVisible();
    expect(Date.now() - submittedAtMs).toBeGreaterThan(2 * SECOND_MS);
  });

  await test.step('a 401 leads to Welcome', async () => {
    await person.call('signOut');
    await phone.goto('/');
    await expect(phone.getByLabel('E-mail address')).toBeVisible();
  });
});
