import { appPaths } from '@fitness/core';
import { formGroup } from '../server/src/testing/groups';
import { askToSkip, decide, pair } from '../server/src/testing/partners';
import { expect, test } from './support';
import { leaveResult, takePhoto } from './support/check-in';
import { bringToFront, goOffline, goOnline, goTo } from './support/device';
import {
  banner,
  button,
  dismissToasts,
  leaderboardRows,
  messagesOn,
  photoButton,
  tap,
} from './support/screen';
import { FIRST_MONDAY, signUpWithRoutine, signUpWithoutPlace } from './support/training';

test('a check-in is captioned, questioned and withdrawn', async ({ openPhone, server }) => {
  const maya = await signUpWithRoutine(server);
  await maya.saveRoutine({ sessionsPerWeek: 2 });
  const sam = await signUpWithoutPlace(server, 'Sam Reyes');
  const { chatId } = await formGroup(maya, sam);
  await pair(maya, sam);
  await decide(sam, await askToSkip(maya, sam, FIRST_MONDAY));
  server.clock.set('2027-01-04T23:00Z');
  const hers = await openPhone({ person: maya });
  const his = await openPhone({ person: sam, path: appPaths.leaderboard(chatId, '2027-W01') });
  const herRow = leaderboardRows(his).first();
  const preview = hers.getByRole('dialog', { name: 'Withdraw it now?' });

  await test.step('the result shows the photo and the first medal, with no banner for it', async () => {
    await takePhoto(hers);
    await hers.getByLabel('Caption').fill('x'.repeat(281));
    await expect(hers.getByText('A caption can be at most 280 characters.')).toBeVisible();
    await expect(button(hers, 'Submit')).toBeDisabled();
    await hers.getByLabel('Caption').fill('Late legs');
    await tap(hers, 'Close');
    await tap(hers.getByRole('dialog', { name: 'Discard this check-in?' }), 'Keep editing');
    await tap(hers, 'Retake', 'Take photo');
    await tap(hers, 'Submit');
    await expect(hers.getByRole('alert').filter({ hasText: 'New medal' })).toContainText('First step');
    await expect(hers.getByRole('img', { name: 'Your check-in photo' })).toBeVisible();
    expect(await banner(hers, /New medal/).count()).toBe(0);
    await leaveResult(hers);
  });

  await test.step('a member questions it from the proof sheet', async () => {
    await goTo(hers, appPaths.chat(chatId));
    await expect(herRow).toContainText('1 at a new place');
    await herRow.click();
    await photoButton(his).click();
    await expect(his.getByRole('dialog', { name: 'Check-in photo' })).toContainText(
      /Late legs.*1st check-in here · Counted · From a browser.*New place/,
    );
    await button(his, 'Close').last().click();
    await tap(his, 'Check-in options', /^Question this check-in/);
    await tap(his, 'Ask');
    await expect(messagesOn(hers).last()).toContainText(/Late legs.*Questioned by Sam Reyes/);
    await expect(his.getByText('Questioned by you')).toBeVisible();
    await expect(his.getByText('1 questioned')).toBeAttached();
  });

  await test.step('the alert opens that check-in with its answers, and the question can be taken back', async () => {
    await goTo(hers, '/inbox');
    await dismissToasts(hers);
    await tap(hers, /^Sam Reyes has a question/);
    await expect(hers.getByRole('dialog')).toContainText(
      /Late legs.*Questioned by Sam Reyes.*Withdraw check-in/,
    );
    await tap(hers, 'Reply');
    await expect(hers.getByRole('dialog')).toHaveCount(0);
    await tap(his, 'Check-in options', 'Take my question back');
    await expect(hers.getByText(/Questioned by/)).toHaveCount(0);
    await expect(his.getByText('1 questioned')).toHaveCount(0);
  });

  await test.step('just after midnight, the review says from when a new visit counts', async () => {
    server.clock.set('2027-01-04T23:30Z');
    await maya.checkIn();
    server.clock.set('2027-01-05T00:10Z');
    await goTo(hers, '/');
    await bringToFront(hers);
    await expect(hers.getByRole('img', { name: /Tuesday 5 January, today/ }).first()).toBeVisible();
    await takePhoto(hers);
    await expect(hers.getByText(/One visit counts once.*from 03:0\d on will count/)).toBeVisible();
    await dismissToasts(hers);
    await tap(hers, 'Close');
  });

  await test.step('the check-in that completes the week shows the streak', async () => {
    server.clock.set('2027-01-06T18:00Z');
    await bringToFront(hers);
    await expect(hers.getByRole('img', { name: /Wednesday 6 January, today/ }).first()).toBeVisible();
    await takePhoto(hers);
    await tap(hers, 'Submit');
    await expect(hers.getByTestId('result-streak')).toHaveText('1-week streak');
    await leaveResult(hers);
  });

  await test.step('withdrawing needs a connection, and says first what it costs', async () => {
    await goTo(hers, appPaths.chat(chatId));
    await tap(messagesOn(hers).filter({ hasText: '2nd check-in here' }), 'Message options');
    await goOffline(hers);
    await tap(hers, /^Withdraw check-in/);
    await expect(hers.getByRole('dialog').getByRole('alert')).toBeVisible();
    await goOnline(hers);
    await tap(hers, /^Withdraw check-in/);
    await expect(preview).toContainText('Your streak would go from 1 to 0 weeks.');
    await tap(hers, 'Not now', 'Close');
  });

  await test.step('it costs nothing when another check-in takes over, or the skip returns', async () => {
    await goTo(hers, '/calendar');
    await hers
      .getByLabel(/^Monday 4 January/)
      .filter({ visible: true })
      .last()
      .click();
    for (const [done, effect] of ['will count in its place', 'its approved skip will return'].entries()) {
      await button(hers, 'Check-in options').first().click();
      await tap(hers, /^Withdraw check-in/);
      await expect(preview).toContainText(effect);
      await tap(hers, 'Withdraw it');
      await expect(hers.getByRole('article').filter({ hasText: 'Withdrawn' })).toHaveCount(done + 1);
    }
    expect(await maya.call('getHome')).toMatchObject({
      streak: { current: 1 },
      week: { sessions: 1, excused: 1 },
    });
  });

  await test.step('after a move west, it can be withdrawn for as long as the week is open there', async () => {
    await maya.call('updateMe', { body: { timezone: 'America/Los_Angeles' } });
    server.clock.set('2027-01-11T07:00Z');
    await goTo(hers, appPaths.chat(chatId));
    await bringToFront(hers);
    await expect(hers.getByText('Wednesday 6 January', { exact: true })).toBeVisible();
    await tap(messagesOn(hers).filter({ hasText: '1st check-in here' }), 'Message options');
    await expect(button(hers, /^Withdraw check-in/)).toBeVisible();
  });

  await test.step('a captioned photo is discarded on purpose, and a result follows a withdrawal', async () => {
    await goTo(his, '/');
    await takePhoto(his);
    await his.getByLabel('Caption').fill('Blurred');
    await tap(his, 'Close');
    await tap(his, 'Discard');
    // Held back, so that the withdrawal restarts the fetch that the sent check-in waits for.
    let [isHolding, heldCount] = [true, 0];
    await takePhoto(his);
    await expect(his.getByText('Will count for')).toBeVisible();
    await his.route('**/api/v1/home', (route) => (isHolding ? void heldCount++ : route.continue()));
    await tap(his, 'Submit');
    await expect(his.getByText('Session counted!')).toBeVisible();
    const { checkIns } = await sam.call('listCheckIns', { query: { from: '2027-01-11', to: '2027-01-11' } });
    await expect.poll(() => heldCount).toBeGreaterThan(0);
    isHolding = false;
    await sam.call('withdrawCheckIn', { params: checkIns[0] });
    // Sooner than the held request times out, which would also set things right.
    await expect(his.getByText('Saved, not counted')).toBeVisible({ timeout: 8000 });
  });
});
