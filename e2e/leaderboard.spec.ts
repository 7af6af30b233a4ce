import { appPaths } from '@fitness/core';
import type { Locator, Page } from '@playwright/test';
import type { Person } from '../server/src/testing';
import { type TestGroup, formGroup, join, remove } from '../server/src/testing/groups';
import { pair } from '../server/src/testing/partners';
import { expect, northOfGym, test as base } from './support';
import { button, checkInByPhone } from './support/check-in';
import { FIRST_MONDAY, goToDay, signUpWithRoutine, trainOn } from './support/training';

const test = base.extend<{ crew: { maya: Person; sam: Person; group: TestGroup; path: string } }>({
  async crew({ server }, provide) {
    const maya = await signUpWithRoutine(server);
    const sam = await server.signIn({ displayName: 'Sam Reyes' });
    await sam.saveRoutine();
    const group = await formGroup(maya);
    await provide({ maya, sam, group, path: appPaths.leaderboard(group.chatId, '2027-W01') });
  },
});

const rowsOn = (phone: Page): Locator => phone.getByTestId('table').getByRole('button');
const tab = (phone: Page, name: string): Locator => phone.getByRole('tab', { name });

test('acceptance 9: B joins with the code, checks in twice and ranks first with 2', async ({
  openPhone,
  server,
  crew: { maya, sam, group, path },
}) => {
  await maya.checkIn();
  await pair(maya, sam);
  const watcher = await openPhone({ person: maya, path });
  await expect(rowsOn(watcher)).toHaveCount(1);

  const phone = await openPhone({ person: sam, path: '/partners' });
  await button(phone, 'Join group').click();
  await phone.getByRole('textbox', { name: 'Group code' }).fill(group.code.toLowerCase());
  await button(phone, 'Join').click();
  await expect(rowsOn(watcher).nth(1)).toHaveAccessibleName(/^No rank, Sam Reyes, 0 check-ins/);

  await phone.goto('/');
  await checkInByPhone(phone);
  await expect(rowsOn(watcher).nth(1)).toContainText('Tied on 1: you got there first');
  // The open table shows the check-in, so no banner announces it for this chat or for the pair's.
  expect(await watcher.getByText('Sam Reyes checked in').count()).toBe(0);
  goToDay(server, '2027-01-05');
  await phone.goto('/');
  await expect(phone.getByRole('img', { name: /Tuesday 5 January, today/ })).toBeVisible();
  await checkInByPhone(phone);
  await expect(rowsOn(watcher).first()).toHaveAccessibleName(/^1st, Sam Reyes, 2 check-ins/);
  await expect(rowsOn(watcher).nth(1)).toContainText('2 more takes 1st');
  await expect(watcher.getByText('3 of 6')).toBeVisible();

  await phone.goto(appPaths.chat(group.chatId));
  await tab(phone, 'Leaderboard').click();
  await expect(rowsOn(phone).first()).toHaveAccessibleName(/^1st, Sam Reyes, 2 check-ins/);
  await rowsOn(phone).nth(1).click();
  await expect(phone.getByRole('dialog')).toContainText('1 counted check-in is private');
  await button(watcher, '1st place: Sam Reyes').click();
  await expect(watcher.getByRole('dialog').getByRole('button', { name: /Open the photo/ })).toHaveCount(2);
});

test('a week turns final on an open table, its winner card links to it, and a removed member is told', async ({
  openPhone,
  server,
  crew: { maya, sam, group, path },
}) => {
  await join(sam, group);
  await trainOn(server, maya, [FIRST_MONDAY, '2027-01-06']);
  server.clock.set('2027-01-11T01:00:00Z');
  const phone = await openPhone({ person: sam, path });
  await expect(phone.getByText('The table is final on Mon 11 Jan, 06:00')).toBeVisible();
  await expect(button(phone, 'Previous week')).toBeDisabled();

  server.clock.set('2027-01-11T06:00:01Z');
  await server.runJobs();
  await expect(phone.getByText('Final', { exact: true })).toBeVisible();
  await button(phone, 'Next week').click();
  await expect(rowsOn(phone).first()).toHaveAccessibleName(/^No rank, Maya Okafor.* 1 win/);
  await expect(button(phone, 'Next week')).toBeDisabled();

  await tab(phone, 'Chat').click();
  await phone.getByRole('button', { name: /Maya Okafor won the week.*See the final table/ }).click();
  await expect(tab(phone, 'Leaderboard')).toHaveAttribute('aria-selected', 'true');
  await expect(rowsOn(phone).first()).toHaveAccessibleName(/^1st, Maya Okafor, 2 check-ins/);

  await remove(maya, group, sam);
  await expect(phone.getByText('This chat is closed')).toBeVisible();
});

test('my row stays in view and explains itself, and offline the last table shows with its time', async ({
  openPhone,
  server,
  crew: { maya, group, path },
}) => {
  for (let count = 0; count < 6; count++) {
    const rival = await server.signIn();
    await rival.saveRoutine();
    await join(rival, group);
    await rival.checkIn();
  }
  await maya.checkIn(northOfGym(1000));
  const phone = await openPhone({ person: maya, path, installed: true });
  await expect(phone.getByTestId('pinned-row')).toContainText('1 check-in takes 7th');
  await expect(rowsOn(phone).last()).toContainText('did not score. Outside every saved place');
  await phone.getByTestId('table').evaluate((table) => table.scrollIntoView({ block: 'end' }));
  await expect(phone.getByTestId('pinned-row')).toHaveCount(0);

  await phone.waitForFunction(() => Object.values(localStorage).join().includes('lostTieBy'));
  await phone.context().setOffline(true);
  await phone.reload();
  await expect(phone.getByText(/This table is from Mon 4 Jan, 10:0\d/)).toBeVisible();
  await expect(rowsOn(phone)).toHaveCount(7);
  await button(phone, 'How this is scored').click();
  await expect(phone.getByRole('dialog')).toContainText('One point a day');
});
