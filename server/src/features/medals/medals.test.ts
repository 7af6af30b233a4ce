import { addDays, addWeeks } from '@fitness/core';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { progressAndSafetyTables } from '../../platform/database/migrations/004-progress-and-safety';
import { northOfGym } from '../../testing';
import { groupIn } from '../../testing/group-scene';
import { trainAt } from '../../testing/groups';
import { bookHoliday } from '../../testing/holidays';
import { alerts, askToSkip, decide, pair } from '../../testing/partners';
import { TWO_SERVERS, runJobsAt } from '../../testing/vitest';

const mondayOfWeek = (week) => addWeeks('2027-01-04', week - 1);
const medalsOf = async (person) => (await person.call('listMedals')).medals;
const announced = async (person) => (await alerts(person, 'medal')).map(({ title }) => title).sort();

async function trainedWeekly(weeks) {
  const scene = await groupIn({ ada: 'UTC', ben: 'UTC' });
  await scene.ada.saveRoutine({ sessionsPerWeek: 1 });
  for (let week = 1; week <= weeks; week += 1)
    await trainAt(scene.clock, scene.ada, `${mondayOfWeek(week)}T12:00Z`);
  return scene;
}

test('each medal is earned at its goal, once, and outlasts the streak', async () => {
  const { ada, server, clock } = await groupIn({ ada: 'UTC' });
  await ada.saveRoutine({ sessionsPerWeek: 2 });
  for (let week = 1; week <= 26; week += 1) {
    await trainAt(clock, ada, `${mondayOfWeek(week)}T12:00Z`, `${addDays(mondayOfWeek(week), 1)}T12:00Z`);
    if (week === 3) expect((await medalsOf(ada)).map(({ progress }) => progress)).toEqual([1, 3, 3, 3, 6]);
  }
  await runJobsAt(server, '2027-08-02T12:00Z');
  await ada.checkIn();

  const tuesdayOf = (week) => `${addDays(mondayOfWeek(week), 1)}T12:00:00.000Z`;
  expect((await ada.call('getHome')).streak.current).toBe(0);
  expect(await medalsOf(ada)).toEqual([
    { code: 'first-check-in', progress: 1, earnedAt: '2027-01-04T12:00:00.000Z' },
    { code: 'streak-4', progress: 4, earnedAt: tuesdayOf(4) },
    { code: 'streak-12', progress: 12, earnedAt: tuesdayOf(12) },
    { code: 'streak-26', progress: 26, earnedAt: tuesdayOf(26) },
    { code: 'check-ins-50', progress: 50, earnedAt: tuesdayOf(25) },
  ]);
  const { db } = server.services;
  expect(
    await db.selectFrom('notifications').select('key').where('kind', '=', 'medal').execute(),
  ).toHaveLength(5);
});

test('only a counted check-in earns anything, and several at once earn it once', TWO_SERVERS, async () => {
  const { ada } = await groupIn({ ada: 'UTC' });
  await ada.savePlace();
  await ada.checkIn(northOfGym(1000));
  expect(await medalsOf(ada)).toMatchObject(Array(5).fill({ progress: 0, earnedAt: null }));

  await Promise.all([ada.checkIn(), ada.checkIn(), ada.checkIn()]);
  expect(await announced(ada)).toEqual(['New medal: First step']);
  expect((await medalsOf(ada)).at(-1).progress).toBe(1);
});

test('an approved skip that completes the fourth week earns the medal', async () => {
  const { ada, ben, clock } = await trainedWeekly(3);
  await pair(ada, ben);
  clock.set('2027-01-25T12:00Z');
  await decide(ben, await askToSkip(ada, ben, '2027-01-27'));
  expect(await announced(ada)).toContain('New medal: One month');
});

test('a fourth week that a holiday covers earns the medal by the Monday job', async () => {
  const { ada, server } = await trainedWeekly(3);
  await bookHoliday(ada, '2027-01-26');
  expect(await announced(ada)).not.toContain('New medal: One month');
  await runJobsAt(server, '2027-01-25T08:00Z');
  expect(await announced(ada)).toContain('New medal: One month');
});

test('a medal whose goal is reached is never shown locked, even before that job', TWO_SERVERS, async () => {
  const { ada, clock } = await trainedWeekly(3);
  await bookHoliday(ada, '2027-01-26');
  clock.set('2027-01-25T00:05Z');
  for (const medals of await Promise.all([medalsOf(ada), medalsOf(ada)]))
    expect(medals[1]).toEqual({ code: 'streak-4', progress: 4, earnedAt: '2027-01-25T00:05:00.000Z' });
  expect(await announced(ada)).toEqual(['New medal: First step', 'New medal: One month']);
});

test('the migration gives earlier users their medals and their place in the challenge', async () => {
  const { ada, server, clock } = await trainedWeekly(4);
  await trainAt(clock, ada, '2027-02-15T12:00Z');
  const { db } = server.services;
  for (const table of ['medals', 'notifications', 'jobs', 'checkInTallies'] as const)
    await db.deleteFrom(table).execute();
  for (const backfill of progressAndSafetyTables.match(/insert into [^;]+/g))
    await sql.raw(backfill).execute(db);

  await server.runJobs();
  expect(await announced(ada)).toEqual(['New medal: First step', 'New medal: One month']);
  expect(await ada.call('getChallenge')).toMatchObject({ progress: 1, contribution: 1 });
});
