import { appPaths } from '@fitness/core';
import { formGroup, join, remove } from '../server/src/testing/groups';
import { say } from '../server/src/testing/messages';
import { pair } from '../server/src/testing/partners';
import { expect, northOfGym, test } from './support';
import { checkInByPhone, leaveResult } from './support/check-in';
import { bringToFront, goOffline, goOnline, goTo, untilStored } from './support/device';
import { button, dismissToasts, leaderboardRows, photoButton, tab, tap } from './support/screen';
import { goToDay, signUpWithRoutine, signUpWithoutPlace } from './support/training';

test('a table follows its week live, until it is final', async ({ openPhone, server }) => {
  const maya = await signUpWithRoutine(server);
  const sam = await signUpWithoutPlace(server, 'Sam Reyes');
  const group = await formGroup(maya);
  const path = appPaths.leaderboard(group.chatId, '2027-W01');
  await maya.checkIn();
  await pair(maya, sam);
  const hers = await openPhone({ person: maya, path });
  const his = await openPhone({ person: sam, path: '/partners' });
  const [herRows, hisRows] = [leaderboardRows(hers), leaderboardRows(his)];

  await test.step('acceptance 9: a newcomer joins with the code, checks in twice and ranks first with 2', async () => {
    await expect(herRows).toHaveCount(1);
    await tap(his, 'Add people', /^Join group/);
    await his.getByRole('textbox', { name: 'Group code' }).fill(group.code.toLowerCase());
    await tap(his, 'Join');
    await expect(herRows.nth(1)).toHaveAccessibleName(/^No rank, Sam Reyes, 0 check-ins/);

    await tap(his, 'Back');
    await tab(his, 'Home').click();
    await checkInByPhone(his);
    await expect(herRows.nth(1)).toContainText('Tied on 1: you got there first');
    // The open table shows the check-in, so no banner announces it for this chat or for the pair's.
    expect(await hers.getByText('Sam Reyes checked in').count()).toBe(0);
    await leaveResult(his);
    goToDay(server, '2027-01-05');
    await bringToFront(his);
    await expect(his.getByRole('img', { name: /Tuesday 5 January, today/ })).toBeVisible();
    await checkInByPhone(his);
    await expect(herRows.first()).toHaveAccessibleName(/^1st, Sam Reyes, 2 check-ins/);
    await expect(herRows.nth(1)).toContainText('2 more takes 1st');
    await expect(hers.getByText('3 of 6')).toBeVisible();
  });

  await test.step('a row opens its photos, but not those from before I joined', async () => {
    await goTo(his, path);
    await expect(hisRows.first()).toHaveAccessibleName(/^1st, You, 2 check-ins/);
    await hisRows.nth(1).click();
    await expect(his.getByRole('dialog')).toContainText('1 counted check-in is private');
    await tap(his, 'Close');
    await tap(hers, '1st place: Sam Reyes, 2 check-ins');
    await expect(photoButton(hers.getByRole('dialog'))).toHaveCount(2);
    await hers.close();
  });

  await test.step('the week turns final on an open table', async () => {
    server.clock.set('2027-01-11T01:00:00Z');
    await bringToFront(his);
    await expect(his.getByText('The table is final on Mon 11 Jan, 06:00')).toBeVisible();
    await expect(button(his, 'Previous week')).toBeDisabled();

    server.clock.set('2027-01-11T06:00:01Z');
    await server.runJobs();
    await expect(his.getByText('Final', { exact: true })).toBeVisible();
    await dismissToasts(his);
    await tap(his, 'Next week');
    await expect(button(his, /^No rank, You.* 1 win/)).toBeVisible();
    await expect(button(his, 'Next week')).toBeDisabled();
  });

  await test.step('the winner’s card links to that table, and a removed member is told', async () => {
    await tab(his, 'Chat').click();
    await tap(his, /You won the week.*See the final table/);
    await expect(tab(his, 'Leaderboard')).toHaveAttribute('aria-selected', 'true');
    await expect(hisRows.first()).toHaveAccessibleName(/^1st, You, 2 check-ins/);
    await remove(maya, group, sam);
    await expect(his.getByText('This chat is closed')).toBeVisible();
  });
});

test('a long table keeps my row in view, and opens offline', async ({ openPhone, server }) => {
  const maya = await signUpWithRoutine(server);
  const group = await formGroup(maya);
  let rival;
  for (let count = 1; count <= 6; count++) {
    rival = await signUpWithoutPlace(server, `Rival ${count}`);
    await join(rival, group);
    await rival.checkIn();
  }
  await maya.checkIn(northOfGym(1000));
  const path = appPaths.leaderboard(group.chatId, '2027-W01');
  const phone = await openPhone({ person: maya, path, installed: true });

  await test.step('my row is pinned until it scrolls into view, and explains itself', async () => {
    await expect(phone.getByTestId('pinned-row')).toContainText('1 check-in takes 7th');
    await expect(leaderboardRows(phone).last()).toContainText('did not score. Outside every saved place');
    await phone.getByTestId('table').evaluate((table) => table.scrollIntoView({ block: 'end' }));
    await expect(phone.getByTestId('pinned-row')).toHaveCount(0);
  });

  await test.step('a message badges Chat, and a new name shows at once', async () => {
    await say(rival, group.chatId, 'Catch me');
    await expect(tab(phone, 'Chat, 7 new')).toContainText('7');
    await rival.call('updateMe', { body: { displayName: 'Kit' } });
    await expect(leaderboardRows(phone).nth(5)).toContainText('Kit');
  });

  await test.step('a week to come has no table, and a small phone opens on me and my rival', async () => {
    await phone.setViewportSize({ width: 375, height: 667 });
    await goTo(phone, appPaths.leaderboard(group.chatId, '2030-W01'));
    await tap(phone, 'Go to this week');
    for (const position of [5, 6])
      await expect(leaderboardRows(phone).nth(position)).toBeInViewport({ ratio: 0.95 });
  });

  await test.step('offline, the last table shows with its time and its rules', async () => {
    await untilStored(phone, 'lostTieBy');
    await goOffline(phone);
    await phone.reload();
    await expect(phone.getByText(/This table is from Mon 4 Jan, 10:0\d/)).toBeVisible();
    await expect(leaderboardRows(phone)).toHaveCount(7);
    await tap(phone, 'How this is scored');
    await expect(phone.getByRole('dialog')).toContainText('One point a day');
  });

  await test.step('a final table opens on its winner', async () => {
    server.clock.set('2027-01-11T06:00:01Z');
    await goOnline(phone);
    await phone.goto(path);
    await untilStored(phone, '"finalAt":null');
    await phone.reload();
    await expect(phone.getByTestId('pinned-row')).toBeVisible();
    await expect(leaderboardRows(phone).first()).toBeInViewport();
  });
});
