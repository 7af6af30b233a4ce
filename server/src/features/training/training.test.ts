import { DAY_MS, addDays } from '@fitness/core';
import { describe, expect, test } from 'vitest';
import { MON_WED_FRI } from '../../testing';
import { serverForTest } from '../../testing/vitest';

async function setUp(routine, timezone = 'UTC') {
  const server = await serverForTest();
  const { clock } = server;
  const ada = await server.signIn({ timezone });
  if (routine) await ada.saveRoutine(routine);
  return {
    server,
    clock,
    ada,
    home: () => ada.call('getHome'),
    moveTo: (zone) => ada.call('updateMe', { body: { timezone: zone } }),
    /** Lives a day for each letter, and trains on each D. */
    async live(picture) {
      for (const mark of picture.replaceAll(' ', '')) {
        if (mark === 'D') await ada.checkIn();
        clock.advance(DAY_MS);
      }
    },
  };
}

test('a new user sets a routine and sees 0/3, and is at risk from Tuesday', async () => {
  const { ada, home, live } = await setUp();
  expect(await ada.call('getRoutine')).toEqual({ routine: null });
  expect(await home()).toMatchObject({ atRisk: false, week: { target: 0 } });

  await ada.saveRoutine({ trainingDays: [5, 1, 3, 1], reminderTime: '7:30' });
  expect(await ada.call('getRoutine')).toEqual({ routine: { ...MON_WED_FRI, reminderTime: '07:30' } });
  expect(await home()).toMatchObject({
    today: '2027-01-04',
    atRisk: false,
    streak: { current: 0, best: 0 },
    week: { id: '2027-W01', sessions: 0, excused: 0, holidays: 0, target: 3, outcome: 'open' },
  });
  await live('.');
  expect((await home()).atRisk).toBe(true);
});

test('a check-in from before the routine was set counts in its week', async () => {
  const { ada, home, live } = await setUp();
  await live('D...... ....... ....... D');
  await ada.saveRoutine({ sessionsPerWeek: 1 });
  expect((await home()).streak).toEqual({ current: 1, best: 1 });
});

test('history survives a new target, a pause, a lapse and a restart', async () => {
  const { server, ada, home, live } = await setUp({ sessionsPerWeek: 2 });
  await live('D.D....'.repeat(4));
  await ada.saveRoutine({ sessionsPerWeek: 4, paused: true });
  await live('.......'.repeat(3));
  await ada.saveRoutine({ sessionsPerWeek: 4 });
  await live('DDDD...');
  expect((await home()).streak).toEqual({ current: 5, best: 5 });

  await live('DDD.... DDDD...');
  await server.restart();
  expect((await home()).streak).toEqual({ current: 1, best: 5 });

  const newer = await ada.call('listWeeks', { query: { limit: 6 } });
  const older = await ada.call('listWeeks', { query: { before: newer.nextBefore } });
  expect(older.nextBefore).toBeNull();
  expect(
    [...newer.weeks, ...older.weeks].map((week) => `${week.sessions}/${week.target} ${week.outcome}`),
  ).toEqual([
    '4/4 qualified',
    '3/4 missed',
    '4/4 qualified',
    ...Array(3).fill('0/4 paused'),
    ...Array(4).fill('2/2 qualified'),
  ]);
});

test('the calendar gives both ends of up to 366 days, and marks weeks that qualified', async () => {
  const { ada, live } = await setUp(MON_WED_FRI);
  await live('.DDD... .');
  const days = async (from, to) => (await ada.call('getCalendar', { query: { from, to } })).days;

  expect(await days('2027-01-07', '2027-01-13')).toEqual(
    ['done', 'missed', 'rest', 'rest', 'missed', 'rest', 'upcoming'].map((state, index) => ({
      date: addDays('2027-01-07', index),
      state,
      weekQualified: index < 4,
    })),
  );
  expect(await days('2027-01-01', '2027-01-01')).toMatchObject([{ state: 'rest' }]);
  expect(await days('2028-01-01', '2028-12-31')).toHaveLength(366);
});

describe('time zones', () => {
  test("a check-in is dated by current zone data, not by the runtime's", async () => {
    const { clock, ada, home } = await setUp(MON_WED_FRI, 'America/Vancouver');
    const date = '2027-01-11';
    clock.set(`${date}T07:30Z`);
    expect(await ada.checkIn()).toMatchObject({ date, counted: true });
    expect(await home()).toMatchObject({ today: date, week: { sessions: 1 } });
  });

  test('moving from New York to Los Angeles gives Sunday back, and the date then stays', async () => {
    const { clock, ada, home, moveTo } = await setUp({ sessionsPerWeek: 1 }, 'America/New_York');
    clock.set('2027-01-11T05:30Z');
    await moveTo('America/Los_Angeles');
    expect(await ada.checkIn()).toMatchObject({ date: '2027-01-10', counted: true });

    await moveTo('America/New_York');
    expect(await home()).toMatchObject({
      today: '2027-01-11',
      streak: { current: 1 },
      week: { sessions: 0 },
    });
    expect(await ada.checkIn()).toMatchObject({ date: '2027-01-11', verified: true, verdict: 'zone-change' });
    clock.set('2027-01-11T11:31Z');
    expect((await ada.checkIn()).counted).toBe(true);
  });

  test.each([
    ['2027-01-18T04:59Z', 'counted', 2],
    ['2027-01-18T05:00Z', 'week-closed', 0],
  ])('leaving Berlin for Los Angeles at %s, a Sunday check-in is %s', async (instant, verdict, streak) => {
    const { clock, ada, home, moveTo } = await setUp({ sessionsPerWeek: 1 }, 'Europe/Berlin');
    await ada.checkIn();
    clock.set(instant);
    await moveTo('America/Denver');
    await moveTo('America/Los_Angeles');
    expect(await ada.checkIn()).toMatchObject({ date: '2027-01-17', verified: true, verdict });
    expect(await home()).toMatchObject({ atRisk: false, streak: { current: streak } });
  });

  test('a closed week cannot be rescued by moving west and pausing', async () => {
    const { clock, ada, home, moveTo } = await setUp({ sessionsPerWeek: 1 }, 'Europe/Berlin');
    await ada.checkIn();
    clock.set('2027-01-18T05:00Z');
    await moveTo('America/Los_Angeles');
    await ada.saveRoutine({ sessionsPerWeek: 1, paused: true });
    clock.advance(DAY_MS);
    expect((await home()).streak).toEqual({ current: 0, best: 1 });
  });

  test('no week is closed before a routine is set', async () => {
    const { clock, ada, moveTo } = await setUp();
    clock.set('2027-01-11T07:00Z');
    await moveTo('America/Los_Angeles');
    await ada.saveRoutine();
    expect(await ada.checkIn()).toMatchObject({ date: '2027-01-10', counted: true });
  });
});

test.each([
  ['2027-01-18T05:59Z', '2027-01-17', 1],
  ['2027-01-18T06:00Z', '2027-01-18', 0],
])('a pause made on Sunday that arrives at %s starts on %s', async (arrival, changedOn, current) => {
  const { clock, ada, home, live } = await setUp(MON_WED_FRI);
  await live('D.D.D.. D.D...');
  clock.set(arrival);
  const body = { ...MON_WED_FRI, paused: true, madeOn: '2027-01-17' };
  expect(await ada.call('saveRoutine', { body })).toMatchObject({ changedOn });
  expect(await ada.call('saveRoutine', { body })).toMatchObject({ changedOn: null });
  expect((await home()).streak.current).toBe(current);
});

test('a device that has not heard of a pause or a new target changes only what its user changed', async () => {
  const { ada } = await setUp(MON_WED_FRI);
  const elsewhere = { ...MON_WED_FRI, paused: true, sessionsPerWeek: 2 };
  await ada.saveRoutine(elsewhere);
  await ada.call('saveRoutine', { body: { ...MON_WED_FRI, reminderTime: '07:00', only: ['reminderTime'] } });
  expect(await ada.call('getRoutine')).toEqual({ routine: { ...elsewhere, reminderTime: '07:00' } });
});
