import { DAY_MS, addDays, addWeeks, appPaths } from '@fitness/core';
import type { Page } from '@playwright/test';
import palettes from '../mobile/lib/theme/palettes.json' with { type: 'json' };
import { formGroup } from '../server/src/testing/groups';
import { messagesIn } from '../server/src/testing/messages';
import { askToSkip, pair } from '../server/src/testing/partners';
import { expect, northOfGym, test } from './support';
import { checkInByPhone, leaveResult } from './support/check-in';
import { bringToFront, goOffline, goOnline, setVisibility } from './support/device';
import { moveTo } from './support/phone';
import {
  button,
  dismissToasts,
  inboxButton,
  loadedWidth,
  streakButton,
  tab,
  tap,
  weekScore,
} from './support/screen';
import { FIRST_MONDAY, goToDay, signUpWithRoutine, trainOn } from './support/training';

const status = (phone: Page) => phone.getByTestId('week-status');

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

  await test.step('today’s check-ins show once each, and one that did not count says why', async () => {
    await person.checkIn();
    await person.checkIn({ ...northOfGym(900), placeName: 'Mauerpark' });
    await bringToFront(phone);
    await expect(weekScore(phone)).toHaveText('1/3');
    await expect(status(phone)).toHaveText(/^Today is done\s*2 more sessions to go, next on Wednesday.$/);
    await expect(button(phone, 'Today’s photo')).toBeVisible();
    await expect(phone.getByRole('article')).toHaveCount(1);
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
    await expect(phone.getByRole('button', { name: /^(Pause|I’m away)$/ })).toHaveCount(0);
    await expect(streakButton(phone)).toHaveAccessibleName('Streak: 3 weeks. Best: 3 weeks.');

    goToDay(server, '2027-02-01');
    await phone.reload();
    await expect(streakButton(phone)).toHaveAccessibleName('Streak: 0 weeks. Best: 3 weeks. A fresh start.');
    await expect(status(phone)).toContainText('Your 3-week streak ended. It happens.');
  });

  await test.step('the history explains each week', async () => {
    await streakButton(phone).click();
    await expect(weekCard('This week')).toContainText('It needs 3 sessions to count.');
    await expect(weekCard('25 – 31 Jan')).toContainText('It ended 2 sessions short');
    await weekCard('18 – 24 Jan').scrollIntoViewIfNeeded();
    await expect(weekCard('4 – 10 Jan')).toContainText('You reached the target');
    await tap(phone, 'Back');
  });

  await test.step('it calls a week counted only once its last check-in is sent', async () => {
    await trainOn(server, person, ['2027-02-01', '2027-02-03']);
    goToDay(server, '2027-02-05');
    await bringToFront(phone);
    await expect(phone.getByRole('img', { name: /^Friday 5 February, today/ })).toBeVisible();
    await expect(weekScore(phone)).toHaveText('2/3');
    await goOffline(phone);
    await moveTo(phone, northOfGym(20));
    await checkInByPhone(phone);
    await leaveResult(phone);
    await streakButton(phone).click();
    await expect(weekCard('This week')).toContainText('Counts once sent');
    await expect(phone.getByText('Streak, once sent')).toBeVisible();
    await goOnline(phone);
    await expect(weekCard('This week')).toContainText('You reached the target');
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

test('Home shows friends, even on a busy Monday', async ({ server, openPhone }) => {
  const maya = await signUpWithRoutine(server);
  const ben = await signUpWithRoutine(server, 'Ben Adler');
  // A target above the days picked is at risk from Monday.
  await maya.saveRoutine({ sessionsPerWeek: 4 });
  const chatId = await pair(maya, ben);
  await formGroup(maya, ben);
  await trainOn(
    server,
    maya,
    [0, 1, 2, 3].map((days) => addDays(FIRST_MONDAY, days)),
  );
  await trainOn(server, ben, ['2027-01-11']);
  await askToSkip(ben, maya, '2027-01-13');
  await server.runJobs();
  const asked = new Set<string>();
  const phone = await openPhone({
    person: maya,
    timezone: 'Europe/Berlin',
    prepare: (page) => void page.on('request', (request) => asked.add(request.url())),
  });
  const story = button(phone, /^Ben Adler’s story/);
  const standing = phone.getByTestId('group-standing');

  await test.step('the first screen holds at both sizes, with every notice showing', async () => {
    await expect(status(phone)).toHaveText(
      /^Add a day this week\s*Four sessions by Sunday keep your streak.$/,
    );
    for (const text of ['Your phone is on', 'on your Home Screen', 'Decide Ben', 'last week’s wrap'])
      await expect(phone.getByText(text)).toBeVisible();
    await expect.poll(() => loadedWidth(story.locator('img'))).toBeGreaterThan(0);
    const mine = [story, phone.getByTestId('my-week'), button(phone, 'Check in')];
    for (const part of [...mine, phone.getByTestId('partner-week')])
      await expect(part).toBeInViewport({ ratio: 1 });
    await phone.setViewportSize({ width: 360, height: 640 });
    for (const part of mine) await expect(part).toBeInViewport({ ratio: 1 });
  });

  await test.step('it asks for one list of skip requests, and for no table', async () => {
    await expect(standing).toContainText('1 check-in takes 2nd');
    expect([...asked].filter((url) => /skip-requests(\?|$)|leaderboard/.test(url))).toHaveLength(1);
  });

  await test.step('offline, a story takes a reaction, and a check-in is not called done', async () => {
    await goOffline(phone);
    await story.click();
    await phone.getByRole('checkbox', { name: '🔥' }).click();
    await expect(phone.getByRole('checkbox', { name: '🔥' })).toBeChecked();
    await expect(phone.getByText('Your reaction is waiting to send.')).toBeVisible();
    await tap(phone, 'Close');
    await expect(button(phone, 'Reaction waiting to send')).toBeVisible();
    await expect(button(phone, 'Check in')).toBeInViewport({ ratio: 1 });
    await moveTo(phone, northOfGym(20));
    await checkInByPhone(phone);
    await leaveResult(phone);
    await expect(status(phone)).toContainText('Today counts once your check-in is sent.');
    await expect(standing).toContainText('Once sent: 2nd');
  });

  await test.step('once sent, today is done and the reaction is on the card in our chat', async () => {
    await goOnline(phone);
    await expect(status(phone)).toContainText('Today is done');
    await expect
      .poll(() => loadedWidth(button(phone, 'Today’s photo').locator('img').last()))
      .toBeGreaterThan(0);
    await expect
      .poll(async () => (await messagesIn(ben, chatId)).filter(({ reactions }) => reactions.length > 0))
      .toMatchObject([{ type: 'checkin', senderId: ben.id, reactions: [{ emoji: '🔥', userId: maya.id }] }]);
    await dismissToasts(phone);
    await story.click();
    await expect(phone.getByRole('checkbox', { name: '🔥' })).toBeChecked();
    await tap(phone, 'Close');
    for (const part of [story, button(phone, 'Check in')]) await expect(part).toBeInViewport({ ratio: 1 });
  });

  await test.step('the table and the wrap are one tap away', async () => {
    await expect(button(standing, /^Today’s photo by/)).toHaveText(['Maya', 'Ben']);
    await tap(standing, /2nd · 1 more takes 1st$/);
    await expect(phone.getByTestId('table')).toContainText('1 more takes 1st');
    await tap(phone, 'Back', 'See last week’s wrap');
    await expect(phone).toHaveURL(appPaths.wrap);
    await tab(phone, 'Home').click();
  });

  await test.step('illness leads to a skip request, or to a pause', async () => {
    const sheet = phone.getByRole('dialog', { name: 'Get well soon' });
    await tap(phone, 'I’m ill');
    await tap(sheet, 'Ask for a skip');
    await expect(phone.getByRole('radio', { name: /^Wednesday 13/ })).toBeChecked();
    await expect(phone.getByLabel('Reason (optional)')).toHaveValue('I’m ill.');
    await phone.goBack();
    await tap(phone, 'I’m ill');
    await expect(sheet).toContainText('A pause covers this whole week.');
    await tap(sheet, 'Pause routine');
    await expect.poll(async () => (await maya.call('getHome')).week.outcome).toBe('paused');
  });

  await test.step('offline, a partner’s week from an earlier day is given with its date', async () => {
    await expect(phone.getByTestId('partner-week')).toContainText('1/3 this week');
    await goOffline(phone);
    await phone.clock.setSystemTime(Date.now() + 7 * DAY_MS);
    await setVisibility(phone, 'hidden');
    await setVisibility(phone, 'visible');
    await expect(phone.getByTestId('partner-week')).toContainText('1/3 on Mon 11 Jan');
  });
});
