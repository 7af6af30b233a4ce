import { expect, test } from './support';
import { button } from './support/check-in';

const preview = (phone) => phone.getByRole('status', { name: 'Preview' });

async function openRow(phone, title) {
  await button(phone, 'Settings').click();
  await phone
    .getByRole('dialog')
    .getByRole('button', { name: new RegExp(`^${title}`) })
    .click();
}

async function member(server, profile = {}) {
  const person = await server.signIn({ displayName: 'Ada', ...profile });
  await person.saveRoutine();
  return person;
}

/** Trains three times in the first week, for a streak of 1. */
async function withStreak(server, now) {
  const person = await member(server);
  for (const date of ['04', '06', '08']) {
    server.clock.set(`2027-01-${date}T12:00Z`);
    await person.checkIn();
  }
  server.clock.set(now);
  return person;
}

test('a higher target starts this week and a lower one next Monday', async ({ openPhone, server }) => {
  const person = await withStreak(server, '2027-01-11T12:00Z');
  const phone = await openPhone({ person });
  await openRow(phone, 'Routine');
  await button(phone, 'Decrease sessions per week').click();
  await expect(preview(phone)).toContainText('Your target of 2 starts on Mon 18 Jan.');
  await expect(preview(phone)).toContainText('0/3');
  await button(phone, 'Increase sessions per week').click();
  await button(phone, 'Increase sessions per week').click();
  await expect(preview(phone)).toContainText('Your target of 4 starts this week.');
  await expect(phone.getByText('You picked 3 days for 4 sessions.')).toBeVisible();
  await button(phone, 'Save').click();
  await expect(button(phone, 'Save')).toBeHidden();
  await expect(phone.getByTestId('week-score')).toHaveText('0/4');
  expect((await person.call('getHome', {})).week.target).toBe(4);
});

test('a pause on Wednesday holds the streak, and can be lifted', async ({ openPhone, server }) => {
  const person = await withStreak(server, '2027-01-13T12:00Z');
  const phone = await openPhone({ person });
  for (const [note, outcome] of [
    ['your streak is held', 'paused'],
    ['Your routine resumes today.', 'open'],
  ]) {
    await openRow(phone, 'Routine');
    await phone.getByRole('switch', { name: 'Pause routine' }).click();
    await expect(preview(phone)).toContainText(note);
    await button(phone, 'Save').click();
    await expect(button(phone, 'Save')).toBeHidden();
    expect(await person.call('getHome', {})).toMatchObject({ week: { outcome }, streak: { current: 1 } });
  }
});

test('a pause on Sunday is too late, and leaving without saving asks first', async ({
  openPhone,
  server,
}) => {
  const person = await withStreak(server, '2027-01-17T12:00Z');
  const phone = await openPhone({ person });
  await openRow(phone, 'Routine');
  await phone.getByRole('switch', { name: 'Pause routine' }).click();
  await expect(preview(phone)).toContainText('too late for a pause');
  await button(phone, 'Back').click();
  await button(phone, 'Keep editing').click();
  await expect(phone.getByRole('switch', { name: 'Pause routine' })).toBeChecked();
  await button(phone, 'Back').click();
  await button(phone, 'Discard').click();
  await expect(button(phone, 'Save')).toBeHidden();
  expect((await person.call('getRoutine', {})).routine.paused).toBe(false);
});

test("the browser's back button also asks before losing a change", async ({ openPhone, server }) => {
  const phone = await openPhone({ person: await member(server) });
  await openRow(phone, 'Name');
  await phone.getByLabel('Display name').click();
  await phone.keyboard.type('x');
  await phone.evaluate(() => history.back());
  await button(phone, 'Discard').click();
  await expect(phone).toHaveURL('/');
  await expect(button(phone, 'Save')).toBeHidden();
});

test('a place is added, resized and deleted', async ({ openPhone, server }) => {
  const person = await member(server);
  const phone = await openPhone({ person });
  await openRow(phone, 'Places');
  await button(phone, 'Add a place').click();
  await phone.getByLabel('Place name').fill('Iron Works');
  await button(phone, 'Use my current location').click();
  await expect(phone.getByText('Pinned at')).toBeVisible();
  await button(phone, 'Save').click();
  await phone.getByRole('button', { name: 'Iron Works Within 150 m' }).click();
  await button(phone, 'Increase radius').click();
  await button(phone, 'Save').click();
  await phone.getByRole('button', { name: 'Iron Works Within 175 m' }).click();
  expect((await person.call('listPlaces', {})).places).toMatchObject([{ radiusM: 175 }]);
  await button(phone, 'Delete place').click();
  await expect(phone.getByText('It is your last place.')).toBeVisible();
  await button(phone, 'Delete').click();
  await expect(phone.getByText('No places yet')).toBeVisible();
  expect((await person.call('listPlaces', {})).places).toEqual([]);
});

test('a place explains denied location access and keeps its name', async ({ openPhone, server }) => {
  const phone = await openPhone({
    person: await member(server),
    path: '/settings/places/new',
    permissions: [],
  });
  await phone.getByLabel('Place name').fill('Iron Works');
  await button(phone, 'Use my current location').click();
  await expect(phone.getByText('Location access is needed')).toBeVisible();
  await expect(phone.getByLabel('Place name')).toHaveValue('Iron Works');
});

test('a zone is found by its city, and a declined offer stays away', async ({ openPhone, server }) => {
  const person = await member(server);
  const phone = await openPhone({ person });
  await openRow(phone, 'Time zone');
  await phone.getByLabel('Search time zones').fill('new york');
  await phone.getByRole('button', { name: 'America/New_York' }).click();
  await button(phone, 'Keep New York').click();
  expect((await person.call('getMe', {})).timezone).toBe('America/New_York');
  await phone.reload();
  await expect(phone.getByTestId('week-score')).toBeVisible();
  await expect(phone.getByText('Your phone is on')).toBeHidden();
});

test("Home offers the phone's zone, but not another name for the same one", async ({ openPhone, server }) => {
  const person = await member(server, { timezone: 'Asia/Kolkata' });
  const atHome = await openPhone({ person, timezone: 'Asia/Calcutta' });
  await expect(atHome.getByTestId('week-score')).toBeVisible();
  await expect(atHome.getByText('Your phone is on')).toBeHidden();

  const abroad = await openPhone({ person, timezone: 'Europe/Berlin' });
  await button(abroad, 'Switch').click();
  await expect(abroad.getByText('Your phone is on')).toBeHidden();
  expect((await person.call('getMe', {})).timezone).toBe('Europe/Berlin');
});

test('signing out warns of an unsent change, which is sent after the next sign-in', async ({
  openPhone,
  server,
}) => {
  const person = await member(server);
  const phone = await openPhone({ person });
  await openRow(phone, 'Name');
  await phone.getByLabel('Display name').fill('Ada Lovelace');
  await phone.context().setOffline(true);
  await button(phone, 'Save').click();
  await expect(phone.getByText('Name saved on this phone.')).toBeVisible();
  await openRow(phone, 'Sign out');
  await expect(phone.getByText('1 change has not been sent yet')).toBeVisible();
  await button(phone, 'Sign out anyway').click();
  await phone.getByLabel('E-mail address').fill(person.email);
  await phone.context().setOffline(false);
  await button(phone, 'Continue').click();
  await expect(phone.getByTestId('week-score')).toBeVisible();
  await expect(phone.getByRole('dialog')).toBeHidden();
  await expect.poll(() => person.call('getMe', {})).toMatchObject({ displayName: 'Ada Lovelace' });
});
