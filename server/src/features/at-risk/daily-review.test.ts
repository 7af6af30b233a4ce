import { HOUR_MS } from '@fitness/core';
import { expect, test } from 'vitest';
import { alerts, pair } from '../../testing/partners';
import { TWO_SERVERS, runJobsAt, serverForTest } from '../../testing/vitest';

async function setUp(timezone = 'UTC', instant: string | number = '2027-01-04T12:00Z') {
  const server = await serverForTest();
  server.clock.set(instant);
  const [ada, ben, cat] = await Promise.all(
    [timezone, 'Asia/Tokyo', 'America/Lima'].map((zone) => server.signIn({ timezone: zone })),
  );
  await ada.saveRoutine();
  await pair(ada, ben);
  await pair(cat, ada);
  /** How many alerts Ada and each of her partners hold. */
  async function countsAt(instant) {
    await runJobsAt(server, instant);
    return Promise.all([ada, ben, cat].map(async (person) => (await alerts(person, 'at-risk')).length));
  }
  return { server, ada, countsAt };
}

test(
  'at 0/3 Monday is quiet, and Tuesday alerts everyone once however often it is reviewed',
  TWO_SERVERS,
  async () => {
    const { ada, countsAt } = await setUp();
    expect(await countsAt('2027-01-04T12:00Z')).toEqual([0, 0, 0]);
    expect(await countsAt('2027-01-05T08:59Z')).toEqual([0, 0, 0]);
    expect(await countsAt('2027-01-05T09:00Z')).toEqual([1, 1, 1]);
    await ada.saveRoutine({ reminderTime: '19:00' });
    expect(await countsAt('2027-01-05T15:00Z')).toEqual([1, 1, 1]);
  },
);

test("when the clocks change, Sunday's alert comes 23 hours after Saturday's", async () => {
  const saturdayMs = Date.parse('2027-03-27T08:00Z');
  const { countsAt } = await setUp('Europe/Berlin', saturdayMs - HOUR_MS);
  expect(await countsAt(saturdayMs - 1)).toEqual([0, 0, 0]);
  expect(await countsAt(saturdayMs)).toEqual([1, 1, 1]);
  expect(await countsAt(saturdayMs + 23 * HOUR_MS - 1)).toEqual([1, 1, 1]);
  expect(await countsAt(saturdayMs + 23 * HOUR_MS)).toEqual([2, 2, 2]);
});

test('a change of zone moves the alert at once, and a day lived twice is alerted once', async () => {
  const { ada, countsAt } = await setUp('America/Los_Angeles');
  expect(await countsAt('2027-01-05T08:30Z')).toEqual([0, 0, 0]);
  await ada.call('updateMe', { body: { timezone: 'Europe/Berlin' } });
  expect(await countsAt('2027-01-05T08:30Z')).toEqual([1, 1, 1]);
  await ada.call('updateMe', { body: { timezone: 'America/Los_Angeles' } });
  for (const instant of ['05T08:30', '05T17:00', '06T16:59'])
    expect(await countsAt(`2027-01-${instant}Z`)).toEqual([1, 1, 1]);
  expect(await countsAt('2027-01-06T17:00Z')).toEqual([2, 2, 2]);
});

test('days lost to downtime are not sent, whether the server is back before or after 09:00', async () => {
  const { server, countsAt } = await setUp();
  await server.runJobs();
  await server.restart();
  expect(await countsAt('2027-01-07T08:00Z')).toEqual([0, 0, 0]);
  expect(await countsAt('2027-01-10T20:00Z')).toEqual([1, 1, 1]);
  expect(await countsAt('2027-01-18T10:00Z')).toEqual([1, 1, 1]);
});

test('a paused routine raises no alert', async () => {
  const { ada, countsAt } = await setUp('UTC', '2027-01-10T08:00Z');
  await ada.saveRoutine({ paused: true });
  expect(await countsAt('2027-01-10T09:00Z')).toEqual([0, 0, 0]);
});
