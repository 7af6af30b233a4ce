import { HOUR_MS } from '@fitness/core';
import { expect, test } from 'vitest';
import { alerts, askToSkip, decide, pair, stateOf } from '../../testing/partners';
import { TWO_SERVERS, runJobsAt, serverForTest } from '../../testing/vitest';

async function setUp(timezone, instant) {
  const server = await serverForTest();
  server.clock.set(instant);
  const [ada, ben] = [await server.signIn({ timezone }), await server.signIn({ timezone: 'Asia/Tokyo' })];
  await ada.saveRoutine({ sessionsPerWeek: 1 });
  await pair(ada, ben);
  return { server, ada, ben };
}

test.each([
  ['a day of 25 hours', 'America/New_York', '2027-11-07', '2027-11-08T05:00Z'],
  [
    'a day that the requester flies east on',
    'America/Los_Angeles',
    '2027-01-06',
    '2027-01-07T08:00Z',
    'Europe/Berlin',
  ],
  [
    'a day that the requester flies west on',
    'Europe/Berlin',
    '2027-01-06',
    '2027-01-06T23:00Z',
    'America/Los_Angeles',
  ],
])(
  '%s is reminded of once and expires as it ends in %s',
  TWO_SERVERS,
  async (_name, zone, date, end, ...moves) => {
    const endMs = Date.parse(end);
    const { server, ada, ben } = await setUp(zone, endMs - 30 * HOUR_MS);
    const request = await askToSkip(ada, ben, date);
    for (const timezone of moves) await ada.call('updateMe', { body: { timezone } });

    await runJobsAt(server, endMs - 3 * HOUR_MS - 1);
    expect(await alerts(ben, 'skip-reminder')).toHaveLength(0);
    for (const instant of [endMs - 3 * HOUR_MS, endMs - 1]) {
      await runJobsAt(server, instant);
      expect(await alerts(ben, 'skip-reminder')).toHaveLength(1);
      expect(await stateOf(ben, request)).toBe('pending');
    }

    server.clock.set(endMs);
    await expect(decide(ben, request)).rejects.toMatchObject({ code: 'skip-expired' });
    for (const instant of [endMs, endMs + HOUR_MS]) {
      await runJobsAt(server, instant);
      expect(await alerts(ada, 'skip-expired')).toHaveLength(1);
    }
  },
);

test('a request stays expired when its day comes back with a move west, and the day can be asked for anew', async () => {
  const { server, ada, ben } = await setUp('Europe/Berlin', '2027-01-06T12:00Z');
  const request = await askToSkip(ada, ben, '2027-01-06');
  server.clock.set('2027-01-06T23:05Z');
  await ada.call('updateMe', { body: { timezone: 'America/Los_Angeles' } });
  await expect(decide(ben, request)).rejects.toMatchObject({ code: 'skip-expired' });

  await decide(ben, await askToSkip(ada, ben, '2027-01-06'));
  await server.runJobs();
  expect(await stateOf(ada, request)).toBe('expired');
  expect((await ada.call('getHome')).week.excused).toBe(1);
});

test('an approval in time saves the streak, though a move east has ended the week', async () => {
  const { server, ada, ben } = await setUp('America/Los_Angeles', '2027-01-10T18:00Z');
  const request = await askToSkip(ada, ben, '2027-01-10');
  await ada.call('updateMe', { body: { timezone: 'Europe/Berlin' } });
  await runJobsAt(server, '2027-01-11T07:59Z');
  expect((await ada.call('getHome')).streak.current).toBe(0);
  await decide(ben, request);
  expect((await ada.call('getHome')).streak.current).toBe(1);
});

test('no reminder is sent for a request that is answered, made late, or expired during downtime', async () => {
  const { server, ada, ben } = await setUp('UTC', '2027-01-04T21:30Z');
  await askToSkip(ada, ben, '2027-01-04');
  await decide(ben, await askToSkip(ada, ben, '2027-01-05'), 'declined');
  await askToSkip(ada, ben, '2027-01-06');
  for (const instant of ['04T23:59', '05T21:00', '07T00:00']) await runJobsAt(server, `2027-01-${instant}Z`);
  expect(await alerts(ben, 'skip-reminder')).toEqual([]);
  expect(await alerts(ada, 'skip-expired')).toHaveLength(2);
});
