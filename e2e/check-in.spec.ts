import { DAY_MS, HOUR_MS, MINUTE_MS, PHOTO_KEPT_MS } from '@fitness/core';
import type { Page } from '@playwright/test';
import type { Person } from '../server/src/testing';
import { GYM, expect, moveTo, northOfGym, test as base } from './support';
import { button, checkInByPhone, takePhoto } from './support/check-in';
import { signUpWithRoutine } from './support/training';

const test = base.extend<{ person: Person }>({
  person: async ({ server }, provide) => provide(await signUpWithRoutine(server)),
});

async function checkInsOf(person: Person) {
  return (await person.call('listCheckIns', { query: { from: '2027-01-01', to: '2027-01-31' } })).checkIns;
}

function storedPhotoCount(phone: Page) {
  return phone.evaluate(
    () =>
      new Promise<number>((resolve) => {
        const opening = indexedDB.open('keyval-store');
        opening.onupgradeneeded = () => opening.result.createObjectStore('keyval');
        opening.onsuccess = () => {
          const counting = opening.result.transaction('keyval').objectStore('keyval').count();
          counting.onsuccess = () => resolve(counting.result);
        };
      }),
  );
}

test('acceptance 2: a check-in inside a saved place is verified and shows 1/3', async ({
  openPhone,
  person,
  server,
}) => {
  const origins = new Set<string>();
  const phone = await openPhone({
    person,
    location: northOfGym(40),
    prepare: (page) =>
      void page.context().on('request', (request) => origins.add(new URL(request.url()).origin)),
  });
  await button(phone, 'Check in').click();
  await expect(phone.getByText('GPS ready ±10 m')).toBeVisible();
  await button(phone, 'Take photo').click();
  await expect(phone.getByRole('radio', { name: /Iron Works.*40 m away/ })).toBeChecked();
  await expect(phone.getByText('Will count for Monday 4 January')).toBeVisible();
  await button(phone, 'Submit').click();

  await expect(phone.getByText('Checked in at Iron Works')).toBeVisible();
  await expect(phone.getByTestId('result-progress')).toContainText('1/3');
  await expect(phone.getByTestId('confetti')).toBeAttached();
  await expect
    .poll(() => checkInsOf(person))
    .toMatchObject([{ verdict: 'counted', placeName: 'Iron Works', date: '2027-01-04', fromBrowser: true }]);
  await button(phone, 'Done').click();
  await expect(phone.getByTestId('week-score')).toHaveText('1/3');
  await expect.poll(() => storedPhotoCount(phone)).toBe(0);
  // Data addresses have the origin "null".
  expect([...origins].filter((origin) => origin !== 'null')).toEqual([server.url]);
});

test('acceptance 3: a check-in 1 km away is unverified and the count stays', async ({
  openPhone,
  person,
}) => {
  const phone = await openPhone({ person, location: northOfGym(1000) });
  await takePhoto(phone);
  await expect(phone.getByText(/shared but not counted. If you train here/)).toBeVisible();
  await expect(phone.getByText('1.0 km away, outside its 150 m radius')).toBeVisible();
  await expect(phone.getByRole('radio', { name: /Iron Works/ })).toHaveCount(0);
  await button(phone, 'Submit').click();

  await expect(phone.getByText('Unverified', { exact: true })).toBeVisible();
  await expect
    .poll(() => checkInsOf(person))
    .toMatchObject([{ verdict: 'outside-places', placeName: 'Unknown place' }]);
  await expect(phone.getByTestId('confetti')).toHaveCount(0);
  await button(phone, 'Done').click();
  await expect(phone.getByTestId('week-score')).toHaveText('0/3');

  // Saving the place from the review keeps the photo, and makes it count.
  await takePhoto(phone);
  await button(phone, 'Save this place').click();
  await phone.getByLabel('Place name').fill('Hotel gym');
  await button(phone, 'Use my current location').click();
  await expect(phone.getByText(/^Pinned at/)).toBeVisible();
  await button(phone, 'Save').click();
  await expect(phone.getByText(/^Will count for/)).toBeVisible();
  await button(phone, 'Submit').click();
  await expect
    .poll(() => checkInsOf(person))
    .toContainEqual(expect.objectContaining({ verdict: 'counted', placeName: 'Hotel gym' }));
});

test('acceptance 4: with location denied it explains, and creates nothing', async ({ openPhone, person }) => {
  const phone = await openPhone({ person, permissions: ['camera'] });
  await button(phone, 'Check in').click();
  await expect(phone.getByText('Location access is needed')).toBeVisible();
  await expect(phone.getByText(/site settings.*allow Location/)).toBeVisible();
  await expect(button(phone, 'Take photo')).toHaveCount(0);
  expect(await checkInsOf(person)).toEqual([]);

  await phone.context().grantPermissions(['camera', 'geolocation']);
  await button(phone, 'Try again').click();
  await expect(phone.getByText('GPS ready')).toBeVisible();
});

test.describe('late in the evening', () => {
  test.use({ startsAt: '2027-01-04T23:30:00Z' });

  test('acceptance 11: an offline check-in survives a restart and counts for its capture day', async ({
    openPhone,
    person,
    server,
  }) => {
    const phone = await openPhone({ person, installed: true });
    await expect(phone.getByTestId('week-score')).toHaveText('0/3');
    await phone.waitForFunction(() => Object.values(localStorage).join().includes('Iron Works'));
    await phone.context().setOffline(true);
    await checkInByPhone(phone);
    await expect(phone.getByText('Saved on this device')).toBeVisible();
    await expect(phone.getByRole('heading', { name: 'Waiting to send' })).toBeVisible();
    await button(phone, 'Done').click();

    server.clock.advance(2 * HOUR_MS);
    await phone.clock.setSystemTime(Date.now() + 2 * HOUR_MS);
    await phone.reload();
    await expect(phone.getByTestId('week-score')).toHaveText('1/3');
    expect(await checkInsOf(person)).toEqual([]);

    await phone.context().setOffline(false);
    await expect
      .poll(() => checkInsOf(person))
      .toMatchObject([{ verdict: 'counted', date: '2027-01-04', sentLate: true }]);
  });
});

test('a retake or leaving discards the photo, and a double tap checks in once', async ({
  openPhone,
  person,
}) => {
  const phone = await openPhone({ person });
  await takePhoto(phone);
  await expect.poll(() => storedPhotoCount(phone)).toBe(1);
  await button(phone, 'Retake').click();
  await expect.poll(() => storedPhotoCount(phone)).toBe(0);
  await button(phone, 'Use front camera').click();
  await button(phone, 'Take photo').click();
  await expect.poll(() => storedPhotoCount(phone)).toBe(1);
  await button(phone, 'Close').click();
  await expect.poll(() => storedPhotoCount(phone)).toBe(0);

  await phone.context().setOffline(true);
  await takePhoto(phone);
  await expect(button(phone, 'Submit')).toBeEnabled();
  await button(phone, 'Submit').evaluate((submit: HTMLElement) => [submit.click(), submit.click()]);
  await button(phone, 'Done').click();
  expect(
    await phone.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith('outbox:'))),
  ).toHaveLength(1);
  await phone.context().setOffline(false);
  await expect.poll(() => checkInsOf(person)).toHaveLength(1);
});

test('a second check-in of a day is not counted, at whichever place is picked', async ({
  openPhone,
  person,
}) => {
  await person.savePlace({ name: 'Pool', ...northOfGym(100) });
  await person.checkIn();
  const phone = await openPhone({ person });
  await takePhoto(phone);
  await expect(phone.getByText('Will not count for Monday 4 January')).toBeVisible();
  await phone.getByRole('radio', { name: /Pool/ }).click();
  await button(phone, 'Submit').click();
  await expect(phone.getByTestId('result-progress')).toContainText('1/3');
  await expect
    .poll(() => checkInsOf(person))
    .toMatchObject([{ verdict: 'counted' }, { verdict: 'already-counted', placeName: 'Pool' }]);
});

test('a wrong phone clock changes nothing', async ({ openPhone, person, server }) => {
  const phone = await openPhone({
    person,
    prepare: (page) => page.clock.setSystemTime('2031-06-01T03:00:00Z'),
  });
  await checkInByPhone(phone);
  await expect.poll(() => checkInsOf(person)).toMatchObject([{ verdict: 'counted', date: '2027-01-04' }]);
  const [checkIn] = await checkInsOf(person);
  expect(Math.abs(server.clock.nowMs() - Date.parse(checkIn!.capturedAt))).toBeLessThan(MINUTE_MS);
});

test('with no fix in 20 s the photo is kept for another try', async ({ openPhone, person }) => {
  const phone = await openPhone({
    person,
    location: { ...GYM, accuracyM: 400 },
    prepare: (page) => page.clock.install(),
  });
  await button(phone, 'Check in').click();
  await expect(phone.getByText('Improving GPS ±400 m')).toBeVisible();
  await button(phone, 'Take photo').click();
  await expect(phone.getByText('Confirming your location…')).toBeVisible();
  await phone.clock.fastForward(20_000);
  await expect(phone.getByText('No GPS fix yet')).toBeVisible();
  await expect(phone.getByText('Your photo is kept for 10 more minutes.')).toBeVisible();
  await expect(button(phone, 'Submit')).toBeDisabled();

  await moveTo(phone, GYM);
  await button(phone, 'Try again').click();
  await button(phone, 'Submit').click();
  await expect.poll(() => checkInsOf(person)).toMatchObject([{ verdict: 'counted' }]);
});

test('a photo that gets no fix in 10 minutes is dropped', async ({ openPhone, person, server }) => {
  const phone = await openPhone({ person, location: null, prepare: (page) => page.clock.install() });
  await takePhoto(phone);
  await expect.poll(() => storedPhotoCount(phone)).toBe(1);
  // Any answer from the server would otherwise set the app's clock back.
  server.clock.advance(PHOTO_KEPT_MS);
  await phone.clock.fastForward(PHOTO_KEPT_MS);
  await expect(button(phone, 'Take photo')).toBeVisible();
  await expect.poll(() => storedPhotoCount(phone)).toBe(0);
  expect(await checkInsOf(person)).toEqual([]);
});

test('someone who lingers at the camera gets a new fix', async ({ openPhone, person }) => {
  const phone = await openPhone({ person, prepare: (page) => page.clock.install() });
  await button(phone, 'Check in').click();
  await expect(phone.getByText('GPS ready')).toBeVisible();
  await phone.clock.fastForward(MINUTE_MS);
  await button(phone, 'Take photo').click();
  await expect(phone.getByText('Will count for Monday 4 January')).toBeVisible();
});

test('a denied camera explains itself', async ({ openPhone, person }) => {
  const phone = await openPhone({ person, permissions: ['geolocation'], path: '/check-in' });
  await expect(phone.getByText('Camera access is needed')).toBeVisible();
  await phone.context().grantPermissions(['camera', 'geolocation']);
  await button(phone, 'Try again').click();
  await expect(button(phone, 'Take photo')).toBeEnabled();
});

test('a check-in that cannot be stored says so, and can be submitted again', async ({
  openPhone,
  person,
}) => {
  const phone = await openPhone({ person, context: { reducedMotion: 'reduce' } });
  await takePhoto(phone);
  await phone.evaluate(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = function (key, value) {
      if (!key.startsWith('outbox:')) return setItem.call(this, key, value);
      Storage.prototype.setItem = setItem;
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await button(phone, 'Submit').click();
  await expect(phone.getByText('The check-in could not be saved')).toBeVisible();
  await button(phone, 'Submit').click();
  await expect(phone.getByText('Session counted!')).toBeVisible();
  await expect.poll(() => checkInsOf(person)).toMatchObject([{ verdict: 'counted' }]);
  await expect(phone.getByTestId('confetti')).toHaveCount(0);
});

test('a photo left by closing the app is cleared at a later check-in', async ({ openPhone, person }) => {
  const phone = await openPhone({ person });
  await takePhoto(phone);
  await expect.poll(() => storedPhotoCount(phone)).toBe(1);
  await phone.clock.setSystemTime(Date.now() + 2 * DAY_MS);
  await phone.goto('/');
  await checkInByPhone(phone);
  await expect.poll(() => checkInsOf(person)).toHaveLength(1);
  await expect.poll(() => storedPhotoCount(phone)).toBe(0);
});
