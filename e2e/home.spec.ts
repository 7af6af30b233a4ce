import { addDays, addWeeks } from '@fitness/core';
import type { Page } from '@playwright/test';
import { expect, northOfGym, test } from './support';
import { FIRST_MONDAY, goToDay, signUpWithRoutine, trainOn } from './support/training';

const fullWeek = (monday: string) => [0, 2, 4].map((offset) => addDays(monday, offset));
const streakButton = (phone: Page) => phone.getByRole('button', { name: /^Streak:/ });
const weekCard = (phone: Page, name: string) => phone.getByRole('article', { name, exact: true });

test('a new routine shows 0/3, no streak and the seven days', async ({ server, openPhone }) => {
  const phone = await openPhone({ person: await signUpWithRoutine(server) });

  await expect(phone.getByText('0/3')).toBeVisible();
  await expect(streakButton(phone)).toHaveAccessibleName('Streak: 0 weeks. Best: 0 weeks.');
  await expect(phone.getByText('Warm-up week: 3 sessions will start your streak.')).toBeVisible();
  await expect(phone.getByRole('img', { name: 'Monday 4 January, today, upcoming' })).toBeVisible();
  await expect(phone.getByRole('img', { name: /January.*, rest$/ })).toHaveCount(4);
});

test('the streak grows week by week, and a missed week ends it', async ({ server, openPhone }) => {
  const person = await signUpWithRoutine(server);
  const phone = await openPhone({ person });

  for (const [index, weeks] of ['1 week', '2 weeks', '3 weeks'].entries()) {
    await trainOn(server, person, fullWeek(addWeeks(FIRST_MONDAY, index)));
    await phone.reload();
    await expect(streakButton(phone)).toHaveAccessibleName(`Streak: ${weeks}. Best: ${weeks}.`);
    await expect(phone.getByText('3/3')).toBeVisible();
  }

  await trainOn(server, person, ['2027-01-25']);
  goToDay(server, '2027-01-31');
  await phone.reload();
  await expect(phone.getByText(/Too few days are left/)).toBeVisible();
  await expect(streakButton(phone)).toHaveAccessibleName('Streak: 3 weeks. Best: 3 weeks.');

  goToDay(server, '2027-02-01');
  await phone.reload();
  await expect(streakButton(phone)).toHaveAccessibleName('Streak: 0 weeks. Best: 3 weeks.');

  await streakButton(phone).click();
  await expect(weekCard(phone, 'This week')).toContainText('It needs 3 sessions to count.');
  await expect(weekCard(phone, '25 – 31 Jan')).toContainText('It ended 2 sessions short');
  await weekCard(phone, '18 – 24 Jan').scrollIntoViewIfNeeded();
  await expect(weekCard(phone, '4 – 10 Jan')).toContainText('You reached the target');
});

test('the history pages back to the first week', async ({ server, openPhone }) => {
  const person = await signUpWithRoutine(server);
  await trainOn(server, person, fullWeek(FIRST_MONDAY));
  goToDay(server, addWeeks(FIRST_MONDAY, 30));
  const phone = await openPhone({ person, path: '/streak' });

  await weekCard(phone, 'This week').hover();
  await expect(async () => {
    await phone.mouse.wheel(0, 2000);
    await expect(weekCard(phone, '4 – 10 Jan')).toContainText('3/3', { timeout: 500 });
  }).toPass();
});

test('today’s check-ins show, each with its verdict', async ({ server, openPhone }) => {
  const person = await signUpWithRoutine(server);
  await person.checkIn();
  await person.checkIn({ ...northOfGym(900), placeName: 'Mauerpark' });
  const phone = await openPhone({ person });

  await expect(phone.getByText('1/3')).toBeVisible();
  await expect(phone.getByText('Today is done: 2 more sessions to go, next on Wednesday.')).toBeVisible();
  await expect(phone.getByRole('article').filter({ hasText: 'Iron Works' })).toContainText('Counted');
  await expect(phone.getByRole('article').filter({ hasText: 'Mauerpark' })).toContainText(
    /Not verified.*Unregistered place.*Outside every saved place/,
  );
});

test('a paused routine resumes from Home', async ({ server, openPhone }) => {
  const person = await signUpWithRoutine(server);
  await person.saveRoutine({ paused: true });
  const phone = await openPhone({ person });

  await expect(phone.getByText('Your routine is paused, so your streak stays as it is.')).toBeVisible();
  await phone.getByRole('button', { name: 'Resume routine' }).click();

  await expect(phone.getByText(/3 sessions will start your streak/)).toBeVisible();
  await expect.poll(async () => (await person.call('getRoutine', {})).routine?.paused).toBe(false);
});

test('an unknown link leads back to Home', async ({ server, openPhone }) => {
  const phone = await openPhone({ person: await signUpWithRoutine(server), path: '/no-such-page' });

  await phone.getByRole('button', { name: 'Open the app' }).click();
  await expect(phone.getByText('0/3')).toBeVisible();
});
