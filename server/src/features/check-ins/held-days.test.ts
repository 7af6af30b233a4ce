import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startServer } from '../../server';
import { formGroup, leaderboardOf, trainAt, usersIn } from '../../testing/groups';
import { alerts } from '../../testing/partners';
import { TWO_SERVERS, runJobsAt, serverForTest } from '../../testing/vitest';

const SUNDAY = '2027-01-17';
const at = (time) => (time.includes('T') ? `2027-${time}Z` : `${SUNDAY}T${time}Z`);
const capturedAt = at('10:00:00');

/** Ada has a streak of 1, and is at 2/3 on the Sunday after. */
async function scene(days = ['04', '06', '08', '11', '13']) {
  const server = await serverForTest();
  const { ada, ben } = await usersIn(server, { ada: 'UTC', ben: 'UTC' });
  const group = await formGroup(ada, ben);
  for (const day of days) await trainAt(server.clock, ada, `2027-01-${day}T13:00Z`);
  return { server, ada, ben, group };
}

async function outage(server, from, until) {
  server.clock.set(at(from));
  await server.halt();
  server.clock.set(at(until));
  await server.restart();
  await server.runJobs();
}

const sundayOf = async (person) =>
  (await person.call('getCalendar', { query: { from: SUNDAY, to: SUNDAY } })).days[0].state;

test('a check-in lost to an outage holds the streak, with no gain and no point', TWO_SERVERS, async () => {
  const { server, ada, ben, group } = await scene();
  await outage(server, '09:00', '17:00');
  await expect(ada.checkIn({ capturedAt, mocked: true })).rejects.toMatchObject({ code: 'too-late' });
  await expect(ada.checkIn({ capturedAt, photoKey: await ben.uploadPhoto() })).rejects.toMatchObject({
    code: 'photo-unavailable',
  });
  expect(await sundayOf(ada)).toBe('rest');

  const late = { id: randomUUID(), capturedAt, photoKey: await ada.uploadPhoto() };
  await Promise.all([1, 2].map(() => expect(ada.checkIn(late)).rejects.toMatchObject({ code: 'day-held' })));
  expect(await alerts(ada, 'day-held')).toHaveLength(1);

  await runJobsAt(server, at('01-18T09:00'));
  expect([await sundayOf(ada), await sundayOf(ben)]).toEqual(['paused', 'rest']);
  expect((await ada.call('getHome')).streak).toEqual({ current: 1, best: 1 });
  expect((await leaderboardOf(ada, group, '2027-W02')).rows[0]).toMatchObject({
    userId: ada.id,
    checkIns: 2,
  });
});

test('it is held in a week that has closed and settled, whose wrap is put right', async () => {
  const { server, ada } = await scene();
  await ada.call('bookHoliday', { body: { id: randomUUID(), start: '2027-01-18', end: '2027-01-24' } });
  await outage(server, '09:00', '01-26T12:00');
  expect((await ada.call('getHome')).streak.current).toBe(1);

  await expect(ada.checkIn({ capturedAt })).rejects.toMatchObject({ code: 'day-held' });
  expect((await ada.call('getHome')).streak.current).toBe(2);
  const { wraps } = await ada.call('listWraps', { query: {} });
  expect(wraps.map(({ week }) => week.outcome)).toEqual(['qualified', 'paused', 'qualified']);
});

test.each([
  ['59 minutes of the six hours', [['15:01', '23:00']], '23:00', 'too-late'],
  [
    'two half hours',
    [
      ['09:00', '10:30'],
      ['15:30', '17:00'],
    ],
    '17:00',
    'day-held',
  ],
  ['an outage that ended 48 hours ago', [['09:00', '17:00']], '01-19T17:00', 'day-held'],
  ['one that ended before that', [['09:00', '17:00']], '01-19T17:01', 'too-late'],
])('after %s (%j), a check-in sent at %s is %s', async (_, outages, sentAt, code) => {
  const { server, ada } = await scene([]);
  for (const [from, until] of [...outages, [sentAt, sentAt]]) await outage(server, from, until);
  await expect(ada.checkIn({ capturedAt })).rejects.toMatchObject({ code });
});

test('there is no outage while another process runs, and one that dies unannounced starts one', async () => {
  const { server, ada } = await scene([]);
  const startAnother = async () =>
    (await startServer({ ...server.services.settings, PORT: 0 }, server.clock)).stop();
  await runJobsAt(server, at('16:59'));
  server.clock.set(at('17:00'));
  await startAnother();
  await expect(ada.checkIn({ capturedAt })).rejects.toMatchObject({ code: 'too-late' });

  // With its jobs not run, the first has given no sign of life since.
  server.clock.set(at('23:30'));
  const onTakenPort = { ...server.services.settings, PORT: Number(new URL(server.url).port) };
  await expect(startServer(onTakenPort, server.clock)).rejects.toThrow('EADDRINUSE');
  await startAnother();
  await expect(ada.checkIn({ capturedAt: at('17:10:00') })).rejects.toMatchObject({ code: 'day-held' });
});
