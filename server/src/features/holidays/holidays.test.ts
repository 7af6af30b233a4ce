import { randomUUID } from 'node:crypto';
import { addWeeks } from '@fitness/core';
import { expect, test } from 'vitest';
import { groupIn } from '../../testing/group-scene';
import { leaderboardOf, trainAt } from '../../testing/groups';
import { bookHoliday } from '../../testing/holidays';
import { alerts, askToSkip, pair } from '../../testing/partners';
import { TWO_SERVERS, runJobsAt } from '../../testing/vitest';

const streakOf = async (person) => (await person.call('getHome')).streak;
const weekOf = async (person) => (await person.call('getHome')).week;
const refusal = (code) => ({ code });

test('acceptance 8: 12-14 overlaps 10-12, and a single day saves', async () => {
  const { ada, ben } = await groupIn({ ada: 'UTC', ben: 'UTC' });
  await bookHoliday(ada, '2027-01-10', '2027-01-12');
  await expect(bookHoliday(ada, '2027-01-12', '2027-01-14')).rejects.toMatchObject({
    code: 'holiday-overlap',
    message: 'That overlaps your holiday of Sun 10 Jan to Tue 12 Jan.',
  });

  await bookHoliday(ada, '2027-01-13');
  await bookHoliday(ben, '2027-01-12', '2027-01-14');
  expect((await ada.call('listHolidays')).holidays.map(({ start }) => start)).toEqual([
    '2027-01-13',
    '2027-01-10',
  ]);
});

test("a holiday starts on the user's own today or later", async () => {
  const { west, east } = await groupIn(
    { west: 'America/Los_Angeles', east: 'Asia/Tokyo' },
    '2027-01-05T03:00Z',
  );
  await expect(bookHoliday(east, '2027-01-04')).rejects.toMatchObject(refusal('holiday-in-past'));
  await bookHoliday(west, '2027-01-04', '2027-02-02');
  expect((await weekOf(west)).holidays).toBe(7);
});

test(
  'of overlapping bookings at the same moment one is kept, and a repeat adds nothing',
  TWO_SERVERS,
  async () => {
    const { ada } = await groupIn({ ada: 'UTC' });
    const outcomes = await Promise.allSettled(
      ['10', '11', '12', '12'].map((day) => bookHoliday(ada, `2027-01-${day}`, '2027-01-14')),
    );
    expect(outcomes.filter(({ reason }) => reason?.code === 'holiday-overlap')).toHaveLength(3);

    const body = { id: randomUUID(), start: '2027-02-01', end: '2027-02-03' };
    await Promise.all([ada.call('bookHoliday', { body }), ada.call('bookHoliday', { body })]);
    expect((await ada.call('listHolidays')).holidays).toHaveLength(2);
  },
);

test("nobody else can read, end, delete or take over a holiday's id", async () => {
  const { ada, ben } = await groupIn({ ada: 'UTC', ben: 'UTC' });
  const params = await bookHoliday(ada, '2027-01-04', '2027-01-06');
  await expect(ben.call('endHoliday', { params, query: {} })).rejects.toMatchObject({ status: 404 });
  await expect(ben.call('previewHolidayRemoval', { params })).rejects.toMatchObject({ status: 404 });
  await expect(
    ben.call('bookHoliday', { body: { ...params, start: '2027-02-01', end: '2027-02-01' } }),
  ).rejects.toMatchObject({ status: 409 });
  await ben.call('deleteHoliday', { params });
  expect((await ada.call('listHolidays')).holidays).toEqual([
    { ...params, start: '2027-01-04', end: '2027-01-06' },
  ]);
});

test('each holiday day takes one off the target, and training on it puts that back', async () => {
  const { ada, ben, clock } = await groupIn({ ada: 'UTC', ben: 'UTC' });
  await pair(ada, ben);
  await bookHoliday(ada, '2027-01-05', '2027-01-06');
  expect(await weekOf(ada)).toMatchObject({ holidays: 2, target: 1, outcome: 'open' });
  await expect(askToSkip(ada, ben, '2027-01-06')).rejects.toMatchObject({
    message: expect.stringMatching(/holiday/),
  });

  await trainAt(clock, ada, '2027-01-05T12:00Z');
  expect(await weekOf(ada)).toMatchObject({ sessions: 1, holidays: 1, target: 2, outcome: 'open' });
  await trainAt(clock, ada, '2027-01-07T12:00Z');
  expect(await streakOf(ada)).toEqual({ current: 1, best: 1 });
});

test('later weeks never count early, and a covered week raises no alert', async () => {
  const { ada, server } = await groupIn({ ada: 'UTC' });
  await bookHoliday(ada, '2027-01-04', '2027-01-24');
  expect((await streakOf(ada)).current).toBe(1);
  await runJobsAt(server, '2027-01-17T12:00Z');
  expect((await streakOf(ada)).current).toBe(2);
  expect(await alerts(ada, 'at-risk')).toEqual([]);
});

test('ending keeps the days so far, and frees the rest', async () => {
  const { ada, clock } = await groupIn({ ada: 'UTC' });
  const params = await bookHoliday(ada, '2027-01-05', '2027-01-17');
  await expect(ada.call('endHoliday', { params, query: {} })).rejects.toMatchObject(
    refusal('holiday-not-begun'),
  );

  clock.set('2027-01-11T12:00Z');
  expect(await ada.call('previewHolidayRemoval', { params })).toEqual({ streak: 2, streakIfDeleted: 0 });
  await ada.call('endHoliday', { params, query: {} });
  expect(await ada.call('getHome')).toMatchObject({
    streak: { current: 1 },
    week: { target: 2, outcome: 'open' },
  });

  // Sent again later, as the outbox may, it must not stretch the holiday to that day.
  clock.set('2027-01-13T12:00Z');
  await ada.call('endHoliday', { params, query: {} });
  expect((await ada.call('listHolidays')).holidays).toMatchObject([{ end: '2027-01-11' }]);
  await bookHoliday(ada, '2027-01-13', '2027-01-14');
  expect((await streakOf(ada)).current).toBe(2);
});

test('an ending that arrives late takes effect on the day that it was made', async () => {
  const { ada, server } = await groupIn({ ada: 'UTC' });
  const params = await bookHoliday(ada, '2027-01-04', '2027-01-30');
  await runJobsAt(server, '2027-01-26T12:00Z');
  await ada.call('endHoliday', { params, query: { on: '2027-01-29' } });
  expect((await ada.call('listHolidays')).holidays).toMatchObject([{ end: '2027-01-26' }]);

  await ada.call('endHoliday', { params, query: { on: '2027-01-11' } });
  expect((await ada.call('listHolidays')).holidays).toMatchObject([{ end: '2027-01-11' }]);
  expect(await streakOf(ada)).toMatchObject({ current: 0, best: 1 });
});

test('deleting a holiday in long-settled weeks corrects the streak as previewed, and keeps the medal', async () => {
  const { ada, server, clock } = await groupIn({ ada: 'UTC' });
  await ada.saveRoutine({ sessionsPerWeek: 1 });
  const params = await bookHoliday(ada, '2027-01-20');
  for (const week of [0, 1, 3, 4, 5, 6, 7, 8, 9, 10, 11])
    await trainAt(clock, ada, `${addWeeks('2027-01-04', week)}T12:00Z`);
  // Settled weeks must be judged by the target of their time.
  await ada.saveRoutine({ sessionsPerWeek: 4 });
  await runJobsAt(server, '2027-03-29T12:00Z');

  expect(await ada.call('previewHolidayRemoval', { params })).toEqual({ streak: 12, streakIfDeleted: 9 });
  expect(await streakOf(ada)).toEqual({ current: 12, best: 12 });
  await ada.call('deleteHoliday', { params });
  await ada.call('deleteHoliday', { params });
  expect(await streakOf(ada)).toEqual({ current: 9, best: 9 });
  expect((await weekOf(ada)).target).toBe(4);
  const { days } = await ada.call('getCalendar', { query: { from: '2027-01-20', to: '2027-01-20' } });
  expect(days).toMatchObject([{ state: 'missed' }]);
  expect((await ada.call('listMedals')).medals).toContainEqual({
    code: 'streak-12',
    progress: 12,
    earnedAt: '2027-03-22T12:00:00.000Z',
  });
});

test("partners and the leaderboard see someone as covered during that person's own holiday dates", async () => {
  const { ada, ben, group, clock } = await groupIn({ ada: 'Asia/Tokyo', ben: 'America/Los_Angeles' });
  await pair(ada, ben);
  await bookHoliday(ada, '2027-01-06', '2027-01-07');
  const rowOfAda = async (week?) =>
    (await leaderboardOf(ben, group, week)).rows.find(({ userId }) => userId === ada.id);
  const badgesAt = async (instant) => {
    clock.set(instant);
    return [(await ben.call('listPartners')).partners[0].covered, (await rowOfAda()).absence];
  };
  expect(await badgesAt('2027-01-05T14:59Z')).toEqual([false, null]);
  expect(await badgesAt('2027-01-05T15:00Z')).toEqual([true, 'away']);
  expect(await badgesAt('2027-01-07T14:59Z')).toEqual([true, 'away']);
  expect(await badgesAt('2027-01-07T15:00Z')).toEqual([false, null]);

  clock.set('2027-01-12T12:00Z');
  expect(await rowOfAda('2027-W01')).toMatchObject({ absence: 'away', checkIns: 0, target: 1 });
});

test('a booking that waited on a phone keeps its first day until 06:00, and after that what is left', async () => {
  const { clock, ada, ben } = await groupIn({ ada: 'UTC', ben: 'UTC' });
  const book = (person, changes = {}) =>
    person.call('bookHoliday', {
      body: { id: randomUUID(), start: '2027-01-05', end: '2027-01-18', madeOn: '2027-01-05', ...changes },
    });
  clock.set('2027-01-06T05:59Z');
  await expect(book(ada, { start: '2027-01-04' })).rejects.toMatchObject(refusal('holiday-in-past'));
  expect(await book(ada)).toMatchObject({ start: '2027-01-05', end: '2027-01-18' });

  clock.set('2027-01-09T12:00Z');
  await expect(book(ben, { end: '2027-01-08' })).rejects.toMatchObject(refusal('holiday-in-past'));
  const booked = await book(ben);
  expect(booked).toMatchObject({ start: '2027-01-09', end: '2027-01-18' });
  expect(await book(ben, { id: booked.id })).toEqual(booked);

  await ben.call('endHoliday', { params: booked, query: { on: '2027-01-07' } });
  expect(await ben.call('listHolidays')).toEqual({ holidays: [] });
});
