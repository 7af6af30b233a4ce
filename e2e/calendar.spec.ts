import type { Locator, Page } from '@playwright/test';
import { expect, test } from './support';
import { button, takePhoto } from './support/check-in';
import { goToDay, signUpWithRoutine, trainOn } from './support/training';

const day = (phone: Page, name: string) => phone.getByRole('radio', { name, exact: true });
const days = (phone: Page) => phone.getByRole('radiogroup', { name: 'Days' }).getByRole('radio');
const loadedWidth = (image: Locator) => image.evaluate((element: HTMLImageElement) => element.naturalWidth);

test('a month shows each day’s state, and a tapped day its check-in', async ({ server, openPhone }) => {
  const person = await signUpWithRoutine(server);
  await trainOn(server, person, ['2027-01-04', '2027-01-07', '2027-01-08', '2027-01-11']);
  goToDay(server, '2027-01-27');
  const phone = await openPhone({ person, path: '/calendar' });

  await expect(days(phone)).toHaveCount(31);
  await expect(day(phone, 'Wednesday 27 January, today, upcoming')).toBeChecked();
  await expect(day(phone, 'Tuesday 5 January, rest')).toBeVisible();
  await expect(phone.getByRole('list', { name: 'Legend' }).getByRole('listitem')).toHaveCount(7);

  await day(phone, 'Wednesday 6 January, missed').click();
  await expect(phone.getByText(/but the week still counted/)).toBeVisible();
  await day(phone, 'Wednesday 13 January, missed').click();
  await expect(phone.getByText('A training day with no counted check-in.')).toBeVisible();

  await day(phone, 'Thursday 7 January, done').click();
  const card = phone.getByRole('article');
  await expect(card).toContainText(/Iron Works.*18:30.*Counted/);
  await expect.poll(() => loadedWidth(card.locator('img'))).toBeGreaterThan(0);

  await button(phone, 'Open the photo taken at 18:30').click();
  const fullPhoto = phone.getByRole('img', { name: 'Photo at Iron Works' });
  await expect.poll(() => loadedWidth(fullPhoto)).toBeGreaterThan(0);
  await button(phone, 'Close').click();
  await expect(fullPhoto).toBeHidden();
});

test('weeks step back to the routine’s start, and Today returns', async ({ server, openPhone }) => {
  const person = await signUpWithRoutine(server);
  goToDay(server, '2027-01-13');
  const phone = await openPhone({ person });
  await phone.getByRole('tab', { name: 'Calendar' }).click();

  await phone.getByRole('radio', { name: 'Week', exact: true }).click();
  await expect(days(phone)).toHaveCount(7);
  await button(phone, 'Previous week').click();
  await expect(days(phone).first()).toHaveAccessibleName('Monday 4 January, missed');
  await expect(phone.getByRole('button', { name: 'Previous week' })).toBeDisabled();

  await phone.getByRole('radio', { name: 'Month', exact: true }).click();
  await button(phone, 'Next month').click();
  await expect(days(phone)).toHaveCount(28);
  await button(phone, 'Today').click();
  await expect(day(phone, 'Wednesday 13 January, today, upcoming')).toBeChecked();
});

test('recent weeks show offline, and earlier ones arrive with the connection', async ({
  server,
  openPhone,
}) => {
  const person = await signUpWithRoutine(server);
  await trainOn(server, person, ['2027-01-04', '2027-01-25']);
  const phone = await openPhone({ person });
  await expect(phone.getByText('1/3')).toBeVisible();

  await phone.context().setOffline(true);
  await phone.getByRole('tab', { name: 'Calendar' }).click();
  await expect(day(phone, 'Monday 25 January, today, done')).toBeVisible();
  await expect(phone.getByText('Earlier days are not loaded')).toBeVisible();

  await phone.context().setOffline(false);
  await expect(day(phone, 'Monday 4 January, done')).toBeVisible();
});

test('a queued check-in shows with its photo, and once only after it is sent', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({ person: await signUpWithRoutine(server) });
  await takePhoto(phone);
  await phone.context().setOffline(true);
  await button(phone, 'Submit').click();
  await button(phone, 'Done').click();
  await phone.getByRole('tab', { name: 'Calendar' }).click();

  const card = phone.getByRole('article');
  await expect(day(phone, 'Monday 4 January, today, done')).toBeVisible();
  await expect(card).toContainText('Waiting to send');
  await expect.poll(() => loadedWidth(card.locator('img'))).toBeGreaterThan(0);

  await phone.context().setOffline(false);
  await expect(card).not.toContainText('Waiting to send');
  await expect(card).toHaveCount(1);
});
