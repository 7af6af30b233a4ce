import { expect, test } from 'vitest';
import { northOfGym } from '../../testing';
import { groupIn } from '../../testing/group-scene';
import { trainAt } from '../../testing/groups';
import { bookHoliday } from '../../testing/holidays';
import { alerts, askToSkip, decide, pair } from '../../testing/partners';
import { TWO_SERVERS, runJobsAt } from '../../testing/vitest';
import { unzip } from '../../testing/zip';

const wrapsOf = async (person) => (await person.call('listWraps', { query: {} })).wraps;
const weeksOf = async (person) => (await wrapsOf(person)).map(({ week }) => week.id);
const announced = async (person) => (await alerts(person, 'wrap')).map(({ body }) => body);

test("the wrap is published once, on Monday at 08:00 in each user's zone", TWO_SERVERS, async () => {
  const { server, ada, ben } = await groupIn({ ada: 'Europe/Berlin', ben: 'America/Los_Angeles' });
  const publishedAt = async (instant) => {
    await runJobsAt(server, instant);
    return [await weeksOf(ada), await weeksOf(ben)];
  };
  expect(await publishedAt('2027-01-11T06:59Z')).toEqual([[], []]);
  expect(await publishedAt('2027-01-11T07:00Z')).toEqual([['2027-W01'], []]);
  expect(await publishedAt('2027-01-11T15:59Z')).toEqual([['2027-W01'], []]);
  // Each of these plans the job again, and the move west makes 08:00 come twice.
  await ada.saveRoutine({ reminderTime: '07:00' });
  await ada.call('updateMe', { body: { timezone: 'Pacific/Honolulu' } });
  expect(await publishedAt('2027-01-11T16:00Z')).toEqual([['2027-W01'], ['2027-W01']]);
  expect(await publishedAt('2027-01-11T18:00Z')).toEqual([['2027-W01'], ['2027-W01']]);
  expect(await announced(ada)).toEqual(['Last week was your warm-up. Your streak can start this week.']);
  expect((await publishedAt('2027-01-18T17:59Z'))[0]).toEqual(['2027-W01']);
  expect((await publishedAt('2027-01-18T18:00Z'))[0]).toEqual(['2027-W02', '2027-W01']);
});

test('08:00 follows a change of the clocks', async () => {
  const { server, ada } = await groupIn({ ada: 'Europe/Berlin' }, '2027-03-22T12:00Z');
  await server.runJobs();
  await runJobsAt(server, '2027-03-29T05:59Z');
  expect(await weeksOf(ada)).toEqual([]);
  await runJobsAt(server, '2027-03-29T06:00Z');
  expect(await weeksOf(ada)).toEqual(['2027-W12']);
});

test("it has Sunday's late check-in, the top place and the streak's change, and nothing of the new week", async () => {
  const { server, clock, ada } = await groupIn({ ada: 'UTC' });
  await ada.savePlace();
  await ada.savePlace({ name: 'Pool', ...northOfGym(5000) });
  await ada.checkIn();
  await ada.checkIn();
  clock.set('2027-01-06T12:00Z');
  await ada.checkIn(northOfGym(5000));
  await ada.checkIn(northOfGym(1000));
  await runJobsAt(server, '2027-01-11T05:29Z');
  await ada.checkIn({ ...northOfGym(5000), capturedAt: '2027-01-10T23:30Z' });
  await trainAt(clock, ada, '2027-01-11T07:00Z');

  await runJobsAt(server, '2027-01-11T08:00Z');
  expect(await wrapsOf(ada)).toMatchObject([
    {
      week: { sessions: 3, target: 3, outcome: 'qualified' },
      streakBefore: 0,
      streakAfter: 1,
      topPlace: { name: 'Pool', sessions: 2 },
      tips: [expect.stringMatching(/^1 check-in fell outside/), expect.stringMatching(/^Invite a partner/)],
    },
  ]);
  expect(await announced(ada)).toEqual(['3 sessions last week, against a target of 3.']);
});

test('after downtime each missing week is written with its own streak, and the newest is announced', async () => {
  const { server, clock, ada } = await groupIn({ ada: 'UTC' });
  await ada.saveRoutine({ sessionsPerWeek: 1 });
  await trainAt(
    clock,
    ada,
    '2027-01-04T12:00Z',
    '2027-01-11T12:00Z',
    '2027-01-25T12:00Z',
    '2027-02-01T12:00Z',
  );
  await runJobsAt(server, '2027-02-08T07:00Z');

  expect(
    (await wrapsOf(ada)).map(
      ({ week, streakBefore, streakAfter }) => `${week.id} ${streakBefore}>${streakAfter}`,
    ),
  ).toEqual(['2027-W04 0>1', '2027-W03 2>0', '2027-W02 1>2', '2027-W01 0>1']);
  expect(await announced(ada)).toEqual(['1 session last week, against a target of 1.']);

  await runJobsAt(server, '2027-03-15T08:00Z');
  const { wraps, nextBefore } = await ada.call('listWraps', { query: {} });
  expect(wraps).toHaveLength(8);
  expect(await ada.call('listWraps', { query: { before: nextBefore } })).toMatchObject({
    wraps: [{ week: { id: '2027-W02' } }, { week: { id: '2027-W01' } }],
    nextBefore: null,
  });
});

test('a week away or paused is not worded as a failure, and someone with no routine gets no wrap', async () => {
  const { server, ada, ben } = await groupIn({ ada: 'UTC', ben: 'UTC' });
  const newcomer = await server.signIn();
  await bookHoliday(ada, '2027-01-04', '2027-01-10');
  await ben.saveRoutine({ paused: true });
  await runJobsAt(server, '2027-01-11T08:00Z');

  expect(await announced(ada)).toEqual(['0 sessions last week, and your holiday covered the target.']);
  expect(await announced(ben)).toEqual(['0 sessions last week, and your pause covered the rest.']);
  expect((await wrapsOf(ben))[0].tips[0]).toMatch(/^Your routine is paused/);
  expect(await wrapsOf(newcomer)).toEqual([]);
});

test('deleting an old holiday corrects its wrap and every later one', async () => {
  const { server, clock, ada } = await groupIn({ ada: 'UTC' });
  await ada.saveRoutine({ sessionsPerWeek: 1 });
  await ada.checkIn();
  await bookHoliday(ada, '2027-01-11', '2027-01-17');
  await trainAt(clock, ada, '2027-01-18T12:00Z', '2027-01-25T12:00Z');
  await runJobsAt(server, '2027-02-01T08:00Z');
  const published = await wrapsOf(ada);
  expect(published.map(({ streakAfter }) => streakAfter)).toEqual([4, 3, 2, 1]);

  const [{ id }] = (await ada.call('listHolidays')).holidays;
  await ada.call('deleteHoliday', { params: { id } });
  await ada.saveRoutine({ paused: true });
  expect((await ada.call('getHome')).streak.current).toBe(2);
  expect(await wrapsOf(ada)).toMatchObject([
    { streakBefore: 1, streakAfter: 2 },
    { streakBefore: 0, streakAfter: 1 },
    {
      streakBefore: 1,
      streakAfter: 0,
      week: { outcome: 'missed', holidays: 0 },
      tips: expect.arrayContaining([expect.stringMatching(/^Start small/)]),
    },
    published[3],
  ]);
  const download = JSON.parse((await unzip(await ada.call('exportMe')))['data.json']);
  expect(download.wraps).toEqual((await wrapsOf(ada)).reverse());
});

test('an excused day is announced as part of the score', async () => {
  const { server, clock, ada, ben } = await groupIn({ ada: 'UTC', ben: 'UTC' });
  await pair(ada, ben);
  await decide(ben, await askToSkip(ada, ben, '2027-01-08'), 'approved');
  await trainAt(clock, ada, '2027-01-04T12:00Z', '2027-01-06T12:00Z');
  await runJobsAt(server, '2027-01-11T08:00Z');
  expect(await announced(ada)).toEqual(['2 sessions and 1 excused day last week, against a target of 3.']);
});
