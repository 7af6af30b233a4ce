import { appPaths } from '@fitness/core';
import { formGroup } from '../server/src/testing/groups';
import { bookHoliday } from '../server/src/testing/holidays';
import { pair } from '../server/src/testing/partners';
import { expect, test } from './support';
import { bringToFront, goOffline, goOnline, goTo } from './support/device';
import { button, dismissToasts, openSetting, tab, tap, weekScore } from './support/screen';
import { goToDay, signUpWithRoutine, signUpWithoutPlace } from './support/training';

test('holidays are booked, seen by others, cut short and deleted', async ({ server, openPhone }) => {
  const maya = await signUpWithRoutine(server);
  const ben = await signUpWithoutPlace(server, 'Ben');
  const chatId = await pair(maya, ben);
  await formGroup(maya, ben);
  goToDay(server, '2027-01-05');
  const phone = await openPhone({ person: maya, width: 360 });
  const day = (date: number) => phone.getByRole('checkbox', { name: new RegExp(` ${date} January`) });
  const booked = async () =>
    (await maya.call('listHolidays')).holidays.map(({ start, end }) => `${start} ${end}`);

  await test.step('one booked offline lifts the risk at once, then shows as covered to others', async () => {
    const his = await openPhone({ person: ben, path: appPaths.partners });
    await expect(his.getByText('0/3 this week').first()).toBeVisible();
    await his.getByText('Dawn Patrol').click();
    await tab(his, 'Leaderboard').click();
    await expect(his.getByTestId('table')).toContainText('Maya Okafor');

    await tap(phone, 'I’m away');
    await day(5).click();
    await day(6).click();
    await goOffline(phone);
    await tap(phone, 'Book');
    await expect(weekScore(phone)).toHaveText('0/1');
    await expect(button(phone, 'I’m away')).toBeHidden();
    expect(await booked()).toEqual([]);

    await goOnline(phone);
    await expect(button(his, /^No rank, Maya Okafor/)).toContainText('Covered');
    await tap(his, 'Back');
    await expect(his.getByText('Covered: on holiday')).toBeVisible();
    await his.close();
  });

  await test.step('acceptance 8: an overlapping holiday is refused, and a single day saves', async () => {
    await bookHoliday(maya, '2027-01-10', '2027-01-12');
    await bringToFront(phone);
    await openSetting(phone, 'Holidays');
    await tap(phone, 'Book a holiday');
    await expect(day(4)).toBeDisabled();
    await tap(phone, 'Book');
    await expect(phone.getByRole('alert')).toHaveText('Pick at least one day.');
    await day(12).click();
    await day(14).click();
    await tap(phone, 'Book');
    await expect(day(13)).toBeChecked();
    await expect(phone.getByRole('alert')).toHaveText(
      'That overlaps your holiday of Sun 10 Jan to Tue 12 Jan.',
    );

    await day(15).click();
    await expect(phone.getByText('11 – 17 Jan: your target goes from 1 to 0.')).toBeVisible();
    await tap(phone, 'Book');
    await expect(button(phone, /^Fri 15 Jan/)).toContainText('1 day');
    await expect
      .poll(booked)
      .toEqual(['2027-01-15 2027-01-15', '2027-01-10 2027-01-12', '2027-01-05 2027-01-06']);
    await tap(phone, 'Back');
  });

  await test.step('the pair’s chat has a line for one that begins, and the streak says what it rests on', async () => {
    await bookHoliday(maya, '2027-01-18', '2027-02-03');
    goToDay(server, '2027-01-27');
    await server.runJobs();
    await bringToFront(phone);
    await goTo(phone, appPaths.chat(chatId));
    await expect(phone.getByText(/^Maya Okafor is on holiday\s·/)).toBeVisible();
    await goTo(phone, '/streak');
    await expect(phone.getByText('4 weeks: 4 on holiday')).toBeVisible();
  });

  await test.step('one that has begun shows what deleting costs, and can end today instead', async () => {
    await goTo(phone, '/calendar');
    await dismissToasts(phone);
    await tap(phone, /^Holidays/, /^Mon 18 Jan to Wed 3 Feb/, 'Delete holiday');
    await expect(phone.getByText('Your streak would go from 4 to 0 weeks')).toBeVisible();
    await tap(phone, 'Not now', 'End it today');
    await expect(phone.getByRole('dialog')).toBeHidden();
    await expect.poll(booked).toContain('2027-01-18 2027-01-27');

    await dismissToasts(phone);
    await tap(phone, /^Mon 18 Jan to Wed 27 Jan/, 'Delete holiday', 'Delete it anyway');
    await expect.poll(async () => (await maya.call('getHome')).streak.current).toBe(0);
  });

  await test.step('deleting the rest empties the list', async () => {
    for (const dates of [/^Fri 15 Jan/, /^Sun 10 Jan/, /^Tue 5 Jan/]) {
      await expect(phone.getByRole('dialog')).toBeHidden();
      await dismissToasts(phone);
      await tap(phone, dates, 'Delete holiday');
    }
    await expect(phone.getByText('No holidays booked')).toBeVisible();
  });
});
