import { appPaths } from '@fitness/core';
import type { Locator, Page } from '@playwright/test';
import type { Person } from '../server/src/testing';
import { formGroup } from '../server/src/testing/groups';
import { bookHoliday } from '../server/src/testing/holidays';
import { pair } from '../server/src/testing/partners';
import { expect, test } from './support';
import { button } from './support/check-in';
import { goToDay, signUpWithRoutine } from './support/training';

const day = (phone: Page, date: number): Locator =>
  phone.getByRole('checkbox', { name: new RegExp(` ${date} January`) });
const row = (phone: Page, dates: string): Locator => phone.getByRole('button', { name: dates });

async function booked(person: Person): Promise<string[]> {
  return (await person.call('listHolidays')).holidays.map(({ start, end }) => `${start} ${end}`);
}

test('acceptance 8: an overlapping holiday is refused, and a single day saves', async ({
  server,
  openPhone,
}) => {
  const maya = await signUpWithRoutine(server);
  await bookHoliday(maya, '2027-01-10', '2027-01-12');
  const phone = await openPhone({ person: maya, width: 360 });
  await button(phone, 'Settings').click();
  await button(phone, 'Holidays').click();
  await button(phone, 'Book a holiday').click();

  await expect(day(phone, 3)).toBeDisabled();
  await button(phone, 'Book').click();
  await expect(phone.getByRole('alert')).toHaveText('Pick at least one day.');
  await day(phone, 12).click();
  await day(phone, 14).click();
  await button(phone, 'Book').click();
  await expect(day(phone, 13)).toBeChecked();
  await expect(phone.getByRole('alert')).toHaveText(
    'That overlaps your holiday of Sun 10 Jan to Tue 12 Jan.',
  );

  await day(phone, 15).click();
  await expect(phone.getByText('11 – 17 Jan: your target goes from 1 to 0.')).toBeVisible();
  await button(phone, 'Book').click();
  await expect(row(phone, 'Fri 15 Jan')).toContainText('1 day');
  await expect.poll(() => booked(maya)).toEqual(['2027-01-15 2027-01-15', '2027-01-10 2027-01-12']);
});

test('a holiday booked offline lifts the risk at once, then shows as covered to others', async ({
  server,
  openPhone,
}) => {
  const maya = await signUpWithRoutine(server);
  const ben = await server.signIn({ displayName: 'Ben' });
  await ben.saveRoutine();
  await pair(maya, ben);
  const group = await formGroup(maya, ben);
  goToDay(server, '2027-01-05');
  const partners = await openPhone({ person: ben, path: appPaths.partners });
  const table = await openPhone({ person: ben, path: appPaths.leaderboard(group.chatId, '2027-W01') });
  const phone = await openPhone({ person: maya });
  await expect(partners.getByText('0/3 this week').first()).toBeVisible();
  await expect(table.getByTestId('table')).toContainText('Maya Okafor');

  await button(phone, 'Book a holiday').click();
  await day(phone, 5).click();
  await day(phone, 6).click();
  await phone.context().setOffline(true);
  await button(phone, 'Book').click();
  await expect(phone.getByTestId('week-score')).toHaveText('0/1');
  await expect(button(phone, 'Book a holiday')).toBeHidden();
  expect(await booked(maya)).toEqual([]);

  await phone.context().setOffline(false);
  await expect(partners.getByText('Covered: on holiday')).toBeVisible();
  await expect(table.getByRole('button', { name: /^No rank, Maya Okafor/ })).toContainText('Covered');
});

test('a holiday that has begun shows what deleting costs, and can end today instead', async ({
  server,
  openPhone,
}) => {
  const maya = await signUpWithRoutine(server);
  await bookHoliday(maya, '2027-01-04', '2027-01-20');
  goToDay(server, '2027-01-13');
  const phone = await openPhone({ person: maya, path: '/calendar' });
  await row(phone, 'Holidays').click();

  await row(phone, 'Mon 4 Jan to Wed 20 Jan').click();
  await expect(phone.getByText('your streak goes from 2 to 0 weeks')).toBeVisible();
  await button(phone, 'End it today').click();
  await expect(phone.getByRole('dialog')).toBeHidden();
  await expect.poll(() => booked(maya)).toEqual(['2027-01-04 2027-01-13']);

  await row(phone, 'Mon 4 Jan to Wed 13 Jan').click();
  await button(phone, 'Delete holiday').click();
  await expect(phone.getByText('No holidays booked')).toBeVisible();
  await expect.poll(async () => (await maya.call('getHome')).streak.current).toBe(0);
});
