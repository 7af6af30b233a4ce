import { DAY_MS, MINUTE_MS, PHOTO_KEPT_MS, SECOND_MS } from '@fitness/core';
import { pair } from '../server/src/testing/partners';
import { GYM, expect, moveTo, northOfGym, test } from './support';
import {
  checkInsOf,
  latestPhotoBrightness,
  leaveResult,
  shootAtOnce,
  storedPhotoCount,
  takePhoto,
} from './support/check-in';
import { allowOnly, bringToFront, goOffline, goOnline, queuedWriteCount } from './support/device';
import { button, tap, weekScore } from './support/screen';
import { goToDay, signUpWithRoutine, signUpWithoutPlace } from './support/training';

test('a check-in needs the camera and a location, and counts by where it was taken', async ({
  openPhone,
  server,
}) => {
  const person = await signUpWithRoutine(server);
  const origins = new Set<string>();
  const phone = await openPhone({
    person,
    path: '/check-in',
    permissions: ['geolocation'],
    context: { reducedMotion: 'no-preference' },
    prepare: (page) =>
      void page.context().on('request', (request) => origins.add(new URL(request.url()).origin)),
  });
  const latest = async () => (await checkInsOf(person)).at(-1);

  await test.step('a denied camera explains itself', async () => {
    await expect(phone.getByText('Camera access is needed')).toBeVisible();
    await allowOnly(phone, ['camera', 'geolocation']);
    await tap(phone, 'Try again');
    await expect(button(phone, 'Take photo')).toBeEnabled();
  });

  await test.step('a retake or leaving discards the photo', async () => {
    await tap(phone, 'Take photo');
    await expect.poll(() => storedPhotoCount(phone)).toBe(1);
    await tap(phone, 'Retake');
    await expect.poll(() => storedPhotoCount(phone)).toBe(0);
    await tap(phone, 'Use front camera', 'Take photo');
    await expect.poll(() => storedPhotoCount(phone)).toBe(1);
    await tap(phone, 'Close');
    await expect.poll(() => storedPhotoCount(phone)).toBe(0);
  });

  await test.step('acceptance 4: with location denied it explains, and creates nothing', async () => {
    await allowOnly(phone, ['camera']);
    await tap(phone, 'Check in');
    await expect(phone.getByText('Location access is needed')).toBeVisible();
    await expect(phone.getByText(/site settings.*allow Location/)).toBeVisible();
    await expect(button(phone, 'Take photo')).toHaveCount(0);
    expect(await checkInsOf(person)).toEqual([]);

    await moveTo(phone, northOfGym(1000));
    await allowOnly(phone, ['camera', 'geolocation']);
    await tap(phone, 'Try again');
    await expect(phone.getByText('GPS ready ±10 m')).toBeVisible();
  });

  await test.step('acceptance 3: a check-in 1 km away is unverified and the count stays', async () => {
    await tap(phone, 'Take photo');
    await expect(phone.getByText(/shared but not counted. If you train here/)).toBeVisible();
    await expect(phone.getByText('1.0 km away, outside its 150 m radius')).toBeVisible();
    await expect(phone.getByRole('radio', { name: /Iron Works/ })).toHaveCount(0);
    await tap(phone, 'Submit');

    await expect(phone.getByText('Unverified', { exact: true })).toBeVisible();
    await expect.poll(latest).toMatchObject({ verdict: 'outside-places', placeName: 'Unknown place' });
    await expect(phone.getByTestId('confetti')).toHaveCount(0);
    await leaveResult(phone);
    await expect(weekScore(phone)).toHaveText('0/3');
  });

  await test.step('acceptance 2: a check-in inside a saved place is verified and shows 1/3', async () => {
    await moveTo(phone, northOfGym(40));
    await phone.evaluate(shootAtOnce);
    await tap(phone, 'Check in');
    await expect(phone.getByRole('radio', { name: /Iron Works.*40 m away/ })).toBeChecked();
    await expect(phone.getByText('Will count for Monday 4 January')).toBeVisible();
    await tap(phone, 'Submit');

    await expect(phone.getByText('Checked in at Iron Works')).toBeVisible();
    await expect(phone.getByTestId('result-progress')).toContainText('1/3');
    await expect(phone.getByTestId('confetti')).toBeAttached();
    await expect
      .poll(latest)
      .toMatchObject({ verdict: 'counted', placeName: 'Iron Works', date: '2027-01-04', fromBrowser: true });
    await leaveResult(phone);
    await expect(weekScore(phone)).toHaveText('1/3');
    await expect.poll(() => storedPhotoCount(phone)).toBe(0);
  });

  await test.step('that photo, taken the instant the shutter allowed, is not black', async () => {
    expect(await latestPhotoBrightness(person)).toBeGreaterThan(10);
  });

  await test.step('a second check-in of a day is not counted, at whichever place is picked', async () => {
    await person.savePlace({ name: 'Pool', ...northOfGym(100) });
    await bringToFront(phone);
    await takePhoto(phone);
    await expect(phone.getByText('Will not count for Monday 4 January')).toBeVisible();
    await phone.getByRole('radio', { name: /Pool/ }).click();
    await tap(phone, 'Submit');
    await expect(phone.getByTestId('result-progress')).toContainText('1/3');
    await expect.poll(latest).toMatchObject({ verdict: 'already-counted', placeName: 'Pool' });
    await leaveResult(phone);
  });

  await test.step('saving the place from the review keeps the photo, and makes it count', async () => {
    goToDay(server, '2027-01-05');
    await bringToFront(phone);
    await moveTo(phone, northOfGym(1000));
    await takePhoto(phone);
    await tap(phone, 'Save this place');
    await phone.getByLabel('Place name').fill('Hotel gym');
    await tap(phone, 'Save place');
    await expect(phone.getByText('Will count for Tuesday 5 January')).toBeVisible();
  });

  await test.step('a check-in that cannot be stored says so, and can be submitted again', async () => {
    await expect.poll(() => queuedWriteCount(phone)).toBe(0);
    await phone.evaluate(() => {
      const { setItem } = Storage.prototype;
      Storage.prototype.setItem = function (key, value) {
        if (!key.startsWith('outbox:')) return setItem.call(this, key, value);
        Storage.prototype.setItem = setItem;
        throw new DOMException('Full', 'QuotaExceededError');
      };
    });
    await tap(phone, 'Submit');
    await expect(phone.getByText('The check-in could not be saved')).toBeVisible();
    await tap(phone, 'Submit');
    await expect(phone.getByText('Session counted!')).toBeVisible();
    await expect.poll(latest).toMatchObject({ verdict: 'counted', placeName: 'Hotel gym' });
  });

  await test.step('each was sent once, and no other host was contacted', async () => {
    expect(await checkInsOf(person)).toHaveLength(4);
    // Data addresses have the origin "null".
    expect([...origins].filter((origin) => origin !== 'null')).toEqual([server.url]);
  });
});

test('a check-in copes with poor GPS on a phone whose clock is wrong', async ({ openPhone, server }) => {
  const person = await signUpWithoutPlace(server, 'Maya');
  await pair(person, await server.signIn());
  const wrongTimeMs = Date.parse('2031-06-01T03:00:00Z');
  const phone = await openPhone({
    person,
    location: null,
    prepare: (page) => page.clock.install({ time: wrongTimeMs }),
  });
  const letPass = (durationMs: number) => {
    // Any answer from the server would otherwise set the app's clock back.
    server.clock.advance(durationMs);
    return phone.clock.fastForward(durationMs);
  };

  await test.step('a photo that gets no fix in 10 minutes is dropped', async () => {
    await takePhoto(phone);
    await expect.poll(() => storedPhotoCount(phone)).toBe(1);
    await letPass(PHOTO_KEPT_MS);
    await expect(button(phone, 'Take photo')).toBeVisible();
    await expect.poll(() => storedPhotoCount(phone)).toBe(0);
    expect(await checkInsOf(person)).toEqual([]);
    await tap(phone, 'Close');
  });

  await test.step('someone who lingers at the camera gets a new fix', async () => {
    await moveTo(phone, GYM);
    await tap(phone, 'Check in');
    await expect(phone.getByText('GPS ready')).toBeVisible();
    await letPass(MINUTE_MS);
    await tap(phone, 'Take photo');
    await expect(phone.getByText('Will count for Monday 4 January')).toBeVisible();
  });

  await test.step('closing the app at the review leaves a photo behind', async () => {
    await expect.poll(() => storedPhotoCount(phone)).toBe(1);
    await phone.clock.setSystemTime(wrongTimeMs + 2 * DAY_MS);
    await phone.goto('/');
  });

  await test.step('with no fix in 20 s the photo is kept for another try, and a skip is offered', async () => {
    await moveTo(phone, { ...GYM, accuracyM: 400 });
    await tap(phone, 'Check in');
    await expect(phone.getByText('Improving GPS ±400 m')).toBeVisible();
    await tap(phone, 'Take photo');
    await expect(phone.getByText('Confirming your location…')).toBeVisible();
    await letPass(20 * SECOND_MS);
    await expect(phone.getByText('No GPS fix yet')).toBeVisible();
    await expect(phone.getByText('Your photo is kept for 10 more minutes.')).toBeVisible();
    await expect(button(phone, 'Submit')).toBeDisabled();
    await tap(phone, 'Ask to skip today');
    await expect(phone.getByRole('radio', { name: /Today|4 Jan/ })).toBeChecked();
    await tap(phone, 'Back');
    await moveTo(phone, GYM);
    await tap(phone, 'Try again');
  });

  await test.step('the first place is named on the review, offline, from the fix in hand', async () => {
    await expect(phone.getByRole('radio', { name: /Unknown place/ })).toBeChecked();
    await moveTo(phone, northOfGym(1000));
    await goOffline(phone);
    await tap(phone, 'Save this place');
    await tap(phone, 'Save place');
    await expect(phone.getByText('A name cannot be empty.')).toBeVisible();
    await phone.getByLabel('Place name').fill('Iron Works');
    // The second tap falls where Submit comes back.
    await button(phone, 'Save place').dblclick();
    await expect(phone.getByRole('radio', { name: /Iron Works/ })).toBeChecked();
    await tap(phone, 'Submit');
    await goOnline(phone);
    await expect
      .poll(() => checkInsOf(person))
      .toMatchObject([{ placeName: 'Iron Works', atSavedPlace: true }]);
  });

  await test.step("it counts at the server's time, and the photo left behind is cleared", async () => {
    await expect.poll(() => checkInsOf(person)).toMatchObject([{ verdict: 'counted', date: '2027-01-04' }]);
    const [checkIn] = await checkInsOf(person);
    expect(Math.abs(server.clock.nowMs() - Date.parse(checkIn!.capturedAt))).toBeLessThan(MINUTE_MS);
    await expect.poll(() => storedPhotoCount(phone)).toBe(0);
  });
});
