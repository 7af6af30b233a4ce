import { addDays, addWeeks } from '@fitness/core';
import palettes from '../mobile/lib/theme/palettes.json' with { type: 'json' };
import { expect, northOfGym, test } from './support';
import { bringToFront } from './support/device';
import { inboxButton, streakButton, tap, weekScore } from './support/screen';
import { FIRST_MONDAY, goToDay, signUpWithRoutine, trainOn } from './support/training';

test('Home follows a routine from its first day to a lost streak', async ({ server, openPhone }) => {
  const person = await signUpWithRoutine(server);
  const phone = await openPhone({ person, path: '/no-such-page' });
  const weekCard = (name: string) => phone.getByRole('article', { name, exact: true });

  await test.step('an unknown link leads to Home, with 0/3, no streak and the seven days', async () => {
    await tap(phone, 'Open the app');
    await expect(weekScore(phone)).toHaveText('0/3');
    await expect(streakButton(phone)).toHaveAccessibleName('Streak: 0 weeks. Best: 0 weeks.');
    await expect(phone.getByText('Warm-up week: 3 sessions will start your streak.')).toBeVisible();
    await expect(phone.getByRole('img', { name: 'Monday 4 January, today, upcoming' })).toBeVisible();
    await expect(phone.getByRole('img', { name: /January.*, rest$/ })).toHaveCount(4);
  });

  await test.step('icons follow a change of colour scheme that comes just as a screen is drawn', async () => {
    const bell = inboxButton(phone);
    await expect(bell.locator('svg')).toHaveAttribute('stroke', palettes.light.foreground);
    // Opens the inbox after the change, but before the browser has announced it.
    await bell.evaluate((element: HTMLElement) => {
      const timer = setInterval(() => {
        if (!matchMedia('(prefers-color-scheme: dark)').matches) return;
        clearInterval(timer);
        element.click();
      });
    });
    await phone.emulateMedia({ colorScheme: 'dark' });
    await tap(phone, 'Back');
    await expect(bell.locator('svg')).toHaveAttribute('stroke', palettes.dark.foreground);
  });

  await test.step('today’s check-ins show, each with its verdict', async () => {
    await person.checkIn();
    await person.checkIn({ ...northOfGym(900), placeName: 'Mauerpark' });
    await bringToFront(phone);
    await expect(weekScore(phone)).toHaveText('1/3');
    await expect(phone.getByText('Today is done: 2 more sessions to go, next on Wednesday.')).toBeVisible();
    await expect(phone.getByRole('article').filter({ hasText: 'Iron Works' })).toContainText('Counted');
    await expect(phone.getByRole('article').filter({ hasText: 'Mauerpark' })).toContainText(
      /Not verified.*Unregistered place.*Outside every saved place/,
    );
  });

  await test.step('the streak grows week by week', async () => {
    for (const [index, weeks] of ['1 week', '2 weeks', '3 weeks'].entries()) {
      const monday = addWeeks(FIRST_MONDAY, index);
      await trainOn(server, person, [monday, addDays(monday, 2), addDays(monday, 4)]);
      await bringToFront(phone);
      await expect(streakButton(phone)).toHaveAccessibleName(`Streak: ${weeks}. Best: ${weeks}.`);
      await expect(weekScore(phone)).toHaveText('3/3');
    }
  });

  await test.step('a missed week ends it, once the week is over', async () => {
    await trainOn(server, person, ['2027-01-25']);
    goToDay(server, '2027-01-31');
    await bringToFront(phone);
    await expect(phone.getByText('This week is out of reach')).toBeVisible();
    await expect(phone.getByRole('button', { name: /^(Pause|Book a holiday)$/ })).toHaveCount(0);
    await expect(streakButton(phone)).toHaveAccessibleName('Streak: 3 weeks. Best: 3 weeks.');

    goToDay(server, '2027-02-01');
    await phone.reload();
    await expect(streakButton(phone)).toHaveAccessibleName('Streak: 0 weeks. Best: 3 weeks.');
  });

  await test.step('the history explains each week', async () => {
    await streakButton(phone).click();
    await expect(weekCard('This week')).toContainText('It needs 3 sessions to count.');
    await expect(weekCard('25 – 31 Jan')).toContainText('It ended 2 sessions short');
    await weekCard('18 – 24 Jan').scrollIntoViewIfNeeded();
    await expect(weekCard('4 – 10 Jan')).toContainText('You reached the target');
    await tap(phone, 'Back');
  });

  await test.step('months later it pages back to the first week', async () => {
    // A login that is left unused for months ends.
    for (const weeks of [10, 20, 30]) {
      goToDay(server, addWeeks(FIRST_MONDAY, weeks));
      await person.call('getMe');
    }
    await bringToFront(phone);
    await streakButton(phone).click();
    await weekCard('19 – 25 Jul').hover();
    await expect(async () => {
      await phone.mouse.wheel(0, 4000);
      await expect(weekCard('4 – 10 Jan')).toContainText('3/3', { timeout: 300 });
    }).toPass({ intervals: [0] });
  });
});
