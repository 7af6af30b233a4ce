import { makePhoto } from '../server/src/testing';
import { expect, test } from './support';
import { allowOnly, bringToFront, goOffline, goOnline } from './support/device';
import { button, dismissToasts, openSetting, tap, weekScore } from './support/screen';
import { enterAddress } from './support/sign-up';
import { goToDay, signUpWithRoutine, trainOn } from './support/training';

test('a change of routine says what it will do to the week', async ({ openPhone, server }) => {
  const person = await signUpWithRoutine(server);
  await trainOn(server, person, ['2027-01-04', '2027-01-06', '2027-01-08']);
  goToDay(server, '2027-01-11');
  const phone = await openPhone({ person });
  const preview = phone.getByRole('status', { name: 'Preview' });
  const pause = phone.getByRole('switch', { name: 'Pause routine' });

  await test.step('a higher target starts this week and a lower one next Monday', async () => {
    await openSetting(phone, 'Routine');
    await tap(phone, 'Decrease sessions per week');
    await expect(preview).toContainText('Your target of 2 starts on Mon 18 Jan.');
    await expect(preview).toContainText('0/3');
    await tap(phone, 'Increase sessions per week', 'Increase sessions per week');
    await expect(preview).toContainText('Your target of 4 starts this week.');
    await expect(phone.getByText('You picked 3 days for 4 sessions.')).toBeVisible();
    await tap(phone, 'Save');
    await expect(button(phone, 'Save')).toBeHidden();
    await expect(weekScore(phone)).toHaveText('0/4');
    expect((await person.call('getHome', {})).week.target).toBe(4);
  });

  await test.step('a pause on Wednesday holds the streak, and can be lifted', async () => {
    goToDay(server, '2027-01-13');
    await bringToFront(phone);
    for (const [note, outcome, ...confirmation] of [
      ['your streak is held', 'paused'],
      ['Your routine resumes today.', 'open', 'Save anyway'],
    ]) {
      await openSetting(phone, 'Routine');
      await pause.click();
      await expect(preview).toContainText(note);
      await tap(phone, 'Save', ...confirmation);
      await expect(button(phone, 'Save')).toBeHidden();
      expect(await person.call('getHome', {})).toMatchObject({ week: { outcome }, streak: { current: 1 } });
    }
  });

  await test.step('a pause on Sunday is too late, and leaving without saving asks first', async () => {
    goToDay(server, '2027-01-17');
    await bringToFront(phone);
    await openSetting(phone, 'Routine');
    await pause.click();
    await expect(preview).toContainText('too late for a pause');
    await tap(phone, 'Back', 'Keep editing');
    await expect(pause).toBeChecked();
    await tap(phone, 'Back', 'Discard');
    await expect(button(phone, 'Save')).toBeHidden();
    expect((await person.call('getRoutine', {})).routine.paused).toBe(false);
  });
});

test('the zone, the places and the name are edited', async ({ openPhone, server }) => {
  const person = await server.signIn({ displayName: 'Ada', timezone: 'Asia/Kolkata' });
  await person.saveRoutine();
  const phone = await openPhone({ person, timezone: 'Asia/Calcutta', permissions: [] });
  const zoneOffer = phone.getByText('Your phone is on');

  await test.step("the browser's back button asks before losing a change", async () => {
    await openSetting(phone, 'Name');
    await phone.getByLabel('Display name').click();
    await phone.keyboard.type('x');
    await phone.evaluate(() => history.back());
    await tap(phone, 'Discard');
    await expect(phone).toHaveURL('/');
    await expect(button(phone, 'Save')).toBeHidden();
  });

  await test.step('a profile photo outlasts a failed save, shows in the header, and is removed', async () => {
    const inHeader = button(phone, 'Settings').locator('img');
    async function choose(buffer) {
      const [chooser] = await Promise.all([phone.waitForEvent('filechooser'), tap(phone, 'Choose a photo')]);
      await chooser.setFiles({ name: 'me.jpg', mimeType: 'image/jpeg', buffer });
    }
    await openSetting(phone, 'Profile photo');
    await choose(Buffer.from('not a photo'));
    await expect(phone.getByText('could not be opened as a photo')).toBeVisible();
    await choose(await makePhoto());
    await expect(button(phone, 'Remove photo')).toBeVisible();
    await phone.route('**/me/photo', (route) => route.abort());
    await tap(phone, 'Save');
    await expect(phone.getByText('Check your connection')).toBeVisible();
    await phone.unroute('**/me/photo');
    await tap(phone, 'Save');
    await expect(inHeader).toHaveJSProperty('naturalHeight', 48);
    await tap(phone, 'Settings', 'Change your photo', 'Remove photo', 'Save');
    await expect(button(phone, 'Settings')).toBeVisible();
    await expect(inHeader).toHaveCount(0);
    await dismissToasts(phone);
  });

  await test.step("Home offers the phone's zone, but not another name for the same one", async () => {
    await expect(weekScore(phone)).toBeVisible();
    await expect(zoneOffer).toBeHidden();
    await person.call('updateMe', { body: { timezone: 'Europe/Berlin' } });
    await bringToFront(phone);
    await tap(phone, 'Keep Berlin');
    await expect(zoneOffer).toBeHidden();
    await person.call('updateMe', { body: { timezone: 'Europe/Lisbon' } });
    await bringToFront(phone);
    await tap(phone, 'Switch');
    await expect(zoneOffer).toBeHidden();
    await expect.poll(async () => (await person.call('getMe', {})).timezone).toMatch(/Calcutta|Kolkata/);
  });

  await test.step('a zone is found by its city, and Home does not question that choice', async () => {
    await openSetting(phone, 'Time zone');
    await phone.getByLabel('Search time zones').fill('new york');
    await tap(phone, /America\/New_York/);
    await expect.poll(async () => (await person.call('getMe', {})).timezone).toBe('America/New_York');
    await expect(phone).toHaveURL('/');
    await phone.reload();
    await expect(weekScore(phone)).toBeVisible();
    await expect(zoneOffer).toBeHidden();
  });

  await test.step('a new place explains denied location access and keeps its name', async () => {
    await openSetting(phone, 'Places');
    await tap(phone, 'Add a place');
    await phone.getByLabel('Place name').fill('Iron Works');
    await tap(phone, 'Use my current location');
    await expect(phone.getByText('Location access is needed')).toBeVisible();
    await expect(phone.getByLabel('Place name')).toHaveValue('Iron Works');
  });

  await test.step('it is added, resized and deleted', async () => {
    await allowOnly(phone, ['geolocation']);
    await tap(phone, 'Use my current location');
    await expect(phone.getByText('Pinned at')).toBeVisible();
    // The second tap falls where "Add a place" comes back.
    await button(phone, 'Save').dblclick({ delay: 80 });
    await tap(phone, 'Iron Works Within 150 m', 'Increase radius', 'Save', 'Iron Works Within 175 m');
    expect((await person.call('listPlaces', {})).places).toMatchObject([{ radiusM: 175 }]);
    await tap(phone, 'Delete place');
    await expect(phone.getByText('It is your last place.')).toBeVisible();
    await tap(phone, 'Delete');
    await expect(phone.getByText('No places yet')).toBeVisible();
    expect((await person.call('listPlaces', {})).places).toEqual([]);
    await tap(phone, 'Back');
  });

  await test.step('signing out warns of an unsent change, which is sent after the next sign-in', async () => {
    await openSetting(phone, 'Name');
    await phone.getByLabel('Display name').fill('Ada Lovelace');
    await goOffline(phone);
    await tap(phone, 'Save');
    await expect(phone.getByText('Name saved on this phone.')).toBeVisible();
    await tap(phone, 'Settings', 'Sign out');
    await expect(phone.getByText('1 change has not been sent yet')).toBeVisible();
    await tap(phone, 'Sign out anyway');
    await expect(phone.getByLabel('E-mail address')).toBeVisible();
    await goOnline(phone);
    await enterAddress(phone, person.email);
    await expect(weekScore(phone)).toBeVisible();
    await expect(phone.getByRole('dialog')).toBeHidden();
    await expect.poll(() => person.call('getMe', {})).toMatchObject({ displayName: 'Ada Lovelace' });
  });
});
