import { mkdir, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY_MS, DEMO_EMAIL, HOUR_MS, addWeeks, weekIdOf } from '@fitness/core';
import { expect, onTestFinished, test } from 'vitest';
import { createStorage, northOfGym } from '../../server/src/testing';
import { messagesIn } from '../../server/src/testing/messages';
import { alerts } from '../../server/src/testing/partners';
import { serverForTest } from '../../server/src/testing/vitest';
import { findFreshDemo, makeDemo } from './folder';
import { FRESH_FOR_DAYS, playToday } from './seed';

async function emptyFolder() {
  const storage = await createStorage('');
  onTestFinished(storage.remove);
  return storage.environment.DATA_DIR;
}

async function expectFriendsToday(me) {
  const { stories } = await me.call('listStories');
  expect(stories.length).toBeGreaterThanOrEqual(3);
  expect(stories.some(({ checkIns }) => checkIns.at(-1).caption)).toBe(true);
  const [{ todaysCheckIns, chatId }] = (await me.call('listGroups')).groups;
  expect(todaysCheckIns.length).toBeGreaterThanOrEqual(4);
  expect(todaysCheckIns.filter(({ newPlace }) => newPlace)).toHaveLength(1);
  const questioned = (await messagesIn(me, chatId)).findLast(({ questionedBy }) => questionedBy.length > 0);
  expect(todaysCheckIns).toContainEqual(questioned.checkIn);
  expect(questioned.reactions).toHaveLength(3);
  expect((await me.call('listPartners')).partners.map(({ nudge }) => nudge)).toContain('ready');
}

// Seeding takes seconds, so only the week's two edges run by default.
const STARTS = [
  ['2027-01-04T00:10:00Z', 'Europe/London'],
  ['2027-03-15T06:50:00Z', 'America/Los_Angeles'],
  ...(process.env.EVERY_WEEKDAY
    ? [5, 6, 7, 8, 9].map((day) => [`2027-01-0${day}T${day + 14}:00:00Z`, 'UTC'])
    : []),
];

test.each(STARTS)('a demo made at %s in %s has a lived-in group', async (instant, zone) => {
  const root = await emptyFolder();
  const nowMs = Date.parse(instant);
  await mkdir(join(root, 'unfinished-by-an-interrupted-run'));
  expect(await findFreshDemo(root, nowMs)).toBeUndefined();

  const folder = await makeDemo(root, nowMs, zone);
  expect(await readdir(root)).toHaveLength(1);
  expect(await findFreshDemo(root, nowMs + 2 * DAY_MS)).toBe(folder);
  expect(await findFreshDemo(root, nowMs + FRESH_FOR_DAYS * DAY_MS)).toBeUndefined();

  const server = await serverForTest({ DATA_DIR: folder, DATABASE_URL: '' });
  server.clock.set(nowMs);
  expect(await server.stranger.call('getSignInMethods')).toMatchObject({ demo: true, demoEmail: DEMO_EMAIL });
  const me = await server.signIn({ email: DEMO_EMAIL });
  const home = await me.call('getHome');
  expect(home.timezone).toBe(zone);
  expect(home.streak.current).toBeGreaterThanOrEqual(11);
  const { partners } = await me.call('listPartners');
  expect(partners).toHaveLength(5);
  expect(partners.filter(({ covered }) => covered)).toMatchObject([{ displayName: 'Priya (demo)' }]);
  expect((await me.call('listHolidays')).holidays).toHaveLength(1);
  expect((await me.call('listOffers')).offers.map(({ brand }) => brand)).toEqual([
    'Imaginary Oats (demo)',
    'Made-Up Socks (demo)',
  ]);

  const [{ id, chatId }] = (await me.call('listGroups')).groups;
  const { name, members } = await me.call('getGroup', { params: { id } });
  expect(members).toHaveLength(8);
  expect(members.filter(({ avatarUrl }) => avatarUrl)).toHaveLength(6);
  for (const label of [name, ...members.map((member) => member.displayName)]) expect(label).toMatch(/demo/i);
  expect(members.filter(({ wins }) => wins > 0).length).toBeGreaterThan(2);
  const zones = await server.services.db.selectFrom('users').select('timezone').distinct().execute();
  expect(zones).toHaveLength(3);
  const query = { week: weekIdOf(addWeeks(home.today, -10)) };
  const table = await me.call('getLeaderboard', { params: { id }, query });
  expect(table.finalAt).toBeNull();
  expect(table.rows[0].checkIns).toBeGreaterThan(2);

  const { messages } = await me.call('listMessages', { params: { chatId }, query: { limit: 100 } });
  expect(new Set(messages.map(({ type }) => type))).toEqual(new Set(['text', 'checkin', 'winner']));
  expect(messages.some(({ replyTo, reactions }) => replyTo && reactions.length > 0)).toBe(true);
  expect(messages.filter(({ checkIn }) => checkIn?.photoKey === null)).toHaveLength(1);
  const { photoKey, capturedAt } = messages.findLast(({ checkIn }) => checkIn?.photoKey).checkIn;
  expect(nowMs - Date.parse(capturedAt)).toBeLessThan(2 * DAY_MS);
  expect((await me.call('getPhoto', { params: { photoKey }, query: {} })).length).toBeGreaterThan(5000);

  await expectFriendsToday(me);
  expect(await alerts(me, 'nudge')).toMatchObject([{ read: false }]);
  const before = await messagesIn(me, chatId);
  await playToday(server, zone);
  expect(await messagesIn(me, chatId)).toEqual(before);
  expect(await me.checkIn(northOfGym(50_000))).toMatchObject({ counted: true });

  server.clock.advance(HOUR_MS);
  await playToday(server, zone);
  const cards = (await messagesIn(me, chatId)).filter(({ seq }) => seq > before.at(-1).seq);
  expect(cards.filter(({ checkIn }) => checkIn && checkIn.verdict !== 'counted')).toEqual([]);

  server.clock.advance(DAY_MS - HOUR_MS);
  await playToday(server, zone);
  await expectFriendsToday(me);
  expect(await alerts(me, 'nudge')).toHaveLength(2);

  server.clock.set(nowMs + FRESH_FOR_DAYS * DAY_MS);
  const { skipRequests } = await me.call('listSkipRequests', { query: {} });
  expect(skipRequests).toContainEqual(expect.objectContaining({ userId: me.id, status: 'approved' }));
  expect(skipRequests[0]).toMatchObject({ partnerId: me.id, status: 'pending' });
});
