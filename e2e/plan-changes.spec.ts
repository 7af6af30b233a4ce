import { HOUR_MS, appPaths } from '@fitness/core';
import { bookHoliday } from '../server/src/testing/holidays';
import { pair } from '../server/src/testing/partners';
import { expect, test } from './support';
import { checkInByPhone, leaveResult } from './support/check-in';
import { bringToFront, goOffline, goOnline, goTo } from './support/device';
import { button, dismissToasts, openSetting, streakButton, tap, weekScore } from './support/screen';
import { goToDay, signUpWithRoutine, signUpWithoutPlace, trainOn } from './support/training';

test('no single tap costs a streak', async ({ server, openPhone }) => {
  const maya = await signUpWithRoutine(server);
  await trainOn(server, maya, ['2027-01-04', '2027-01-06', '2027-01-08']);
  goToDay(server, '2027-01-15');
  const phone = await openPhone({ person: maya });
  const question = phone.getByRole('dialog', { name: / now\?$/ });
  const isPaused = async () => (await maya.call('getRoutine')).routine?.paused;

  await test.step('a pause made offline shows its deadline', async () => {
    await expect(phone.getByText('Three sessions by Sunday keep your streak.')).toBeVisible();
    await goOffline(phone);
    await tap(phone, 'Pause');
    await expect(phone.getByRole('dialog')).toContainText('must reach the server by 06:00 on Saturday');
    await tap(phone, 'Pause routine');
    await expect(button(phone, /Routine change waiting to send, 11 h/)).toBeVisible();
    await goOnline(phone);
    await expect.poll(isPaused).toBe(true);
  });

  await test.step('resuming on Sunday asks first, and then one session holds the streak', async () => {
    goToDay(server, '2027-01-17');
    await bringToFront(phone);
    await expect(phone.getByRole('img', { name: 'Sunday 17 January, today, paused' })).toBeVisible();
    await dismissToasts(phone);
    await tap(phone, 'Resume routine');
    await expect(question).toContainText(/One session today holds your streak.\s+Wait until Monday/);
    await tap(phone, 'Not now', 'Resume routine', 'Resume anyway');
    await expect(phone.getByTestId('week-status')).toContainText('One session today holds your streak.');
    await expect.poll(isPaused).toBe(false);
  });

  await test.step('a zone where Sunday is over says what it costs', async () => {
    await dismissToasts(phone);
    await openSetting(phone, 'Time zone');
    await phone.getByLabel('Search time zones').fill('tokyo');
    await tap(phone, /Asia\/Tokyo/);
    await expect(question).toContainText('Your streak would go from 1 to 0 weeks.');
    await tap(phone, 'Not now', 'Back');
    expect((await maya.call('getMe')).timezone).toBe('UTC');
  });

  await test.step('a session under a forgotten pause says so, and offers to resume', async () => {
    await maya.saveRoutine({ paused: true });
    goToDay(server, '2027-01-19');
    await bookHoliday(maya, '2027-01-20', '2027-01-24');
    await bringToFront(phone);
    await expect(weekScore(phone)).toHaveText('Covered');
    await checkInByPhone(phone);
    await expect(phone.getByRole('heading', { name: 'Session counted!' })).toBeVisible();
    await expect(phone.getByTestId('result-progress')).toContainText('Covered');
    await expect(phone.getByText(/add nothing to your streak/).filter({ visible: true })).toBeVisible();
    await tap(phone, 'Resume routine');
    await expect(phone.getByRole('heading', { name: 'Week complete!' })).toBeVisible();
    await leaveResult(phone);
    await expect(streakButton(phone)).toHaveAccessibleName(/^Streak: 2 weeks/);
  });

  await test.step('deleting a holiday later this week asks first', async () => {
    await dismissToasts(phone);
    await openSetting(phone, 'Holidays');
    await tap(phone, /^Wed 20 Jan/, 'Delete holiday');
    await expect(question).toContainText('Your streak would go from 2 to 1 week.');
    await tap(phone, 'Not now', 'Close');
  });

  await test.step('a booking that is refused later says so in Holidays', async () => {
    await tap(phone, 'Book a holiday');
    await phone.getByRole('checkbox', { name: / 19 January/ }).click();
    await goOffline(phone);
    await tap(phone, 'Book');
    await expect(button(phone, 'Discard')).toBeVisible();
    server.clock.advance(24 * HOUR_MS);
    await goOnline(phone);
    await expect(phone.getByRole('alert').filter({ hasText: 'cannot start in the past' })).toBeVisible();
    await dismissToasts(phone);
    await tap(phone, /^Dismiss/);
  });

  await test.step('a skip request that is refused later says so in its chat', async () => {
    await pair(maya, await signUpWithoutPlace(server, 'Ben'));
    await goTo(phone, appPaths.chat((await maya.call('listPartners')).partners[0].chatId));
    await tap(phone, 'Ask for a skip');
    await phone.getByRole('radio', { name: /^Monday 25/ }).click();
    await goOffline(phone);
    await tap(phone, 'Send request');
    await bookHoliday(maya, '2027-01-25', '2027-01-25');
    await goOnline(phone);
    await tap(phone, /Skip request not accepted/);
    await expect(phone.getByText('A holiday already covers that day.')).toBeVisible();
  });
});
