import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { groupIn } from '../../testing/group-scene';
import { trainAt } from '../../testing/groups';
import { bookHoliday } from '../../testing/holidays';
import { linesIn, messagesIn } from '../../testing/messages';
import { askToSkip, decide, pair, stateOf } from '../../testing/partners';
import { TWO_SERVERS, runJobsAt } from '../../testing/vitest';

const [AWAY, BACK] = ['Ada is on holiday', 'Ada is back from holiday'];
const [PAUSED, RESUMED] = ['Ada has paused their routine', 'Ada has resumed their routine'];

/** Ada and Ben are partners. Cat is only in their group. */
async function partners() {
  const scene = await groupIn({ Ada: 'Europe/Berlin', Ben: 'UTC', Cat: 'UTC' });
  const chatId = await pair(scene.Ada, scene.Ben);
  const lines = () => linesIn(scene.Ben, chatId);
  return { ...scene, chatId, lines, linesAt: (instant) => runJobsAt(scene.server, instant).then(lines) };
}

test('partners get one line at each end of a holiday, and a group gets none', TWO_SERVERS, async () => {
  const { Ada, Cat, group, linesAt } = await partners();
  await bookHoliday(Ada, '2027-01-06');
  await bookHoliday(Ada, '2027-01-07', '2027-01-08');
  await Ada.call('deleteHoliday', { params: await bookHoliday(Ada, '2027-01-05') });

  expect(await linesAt('2027-01-05T22:59Z')).toEqual([]);
  expect(await linesAt('2027-01-05T23:00Z')).toEqual([AWAY]);
  expect(await linesAt('2027-01-08T22:59Z')).toEqual([AWAY]);
  expect(await linesAt('2027-01-08T23:00Z')).toEqual([AWAY, BACK]);
  expect(await linesAt('2027-01-20T12:00Z')).toEqual([AWAY, BACK]);
  expect(await linesIn(Cat, group.chatId)).toEqual([]);
});

test('a holiday from today is told at once, to a new partner too, and its end follows a change of plan or zone', async () => {
  const { Ada, Cat, lines, linesAt } = await partners();
  const holiday = await bookHoliday(Ada, '2027-01-04', '2027-01-20');
  expect(await lines()).toEqual([AWAY]);
  expect(await linesIn(Cat, await pair(Ada, Cat))).toEqual([AWAY]);

  await Ada.call('endHoliday', { params: holiday, query: {} });
  await Ada.call('updateMe', { body: { timezone: 'Asia/Tokyo' } });
  expect(await linesAt('2027-01-04T14:59Z')).toEqual([AWAY]);
  expect(await linesAt('2027-01-04T15:00Z')).toEqual([AWAY, BACK]);
});

test('a holiday that arrives late, or passes while the server is off, is still told', async () => {
  const { clock, Ada, lines, linesAt } = await partners();
  clock.set('2027-01-05T02:00Z');
  const yesterday = '2027-01-04';
  await Ada.call('bookHoliday', {
    body: { id: randomUUID(), start: yesterday, end: yesterday, madeOn: yesterday },
  });
  expect(await lines()).toEqual(['Ada was on holiday, Mon 4 Jan']);
  await bookHoliday(Ada, '2027-01-06', '2027-01-07');
  expect((await linesAt('2027-01-09T12:00Z')).slice(1)).toEqual([
    'Ada was on holiday, Wed 6 Jan to Thu 7 Jan',
  ]);
});

test('a pause switched ten times gives four lines and then the outcome, none of them unread', async () => {
  const { Ada, Ben, lines, linesAt } = await partners();
  for (let times = 0; times < 10; times += 1) {
    await Ada.saveRoutine({ paused: false });
    await Ada.saveRoutine({ paused: true });
  }
  expect(await lines()).toEqual([PAUSED, RESUMED, PAUSED, RESUMED]);
  expect((await linesAt('2027-01-04T13:00Z')).slice(4)).toEqual([PAUSED]);
  expect((await Ben.call('listPartners')).partners).toMatchObject([
    { unread: 0, lastMessage: { type: 'line' } },
  ]);
});

test('a holiday whose line had to wait until it was over is still told', async () => {
  const { clock, Ada, linesAt } = await partners();
  clock.set('2027-01-10T22:10Z');
  for (const paused of [true, false, true, false]) await Ada.saveRoutine({ paused });
  await bookHoliday(Ada, '2027-01-10');
  expect((await linesAt('2027-01-10T23:00Z')).slice(4)).toEqual(['Ada was on holiday, Sun 10 Jan']);
});

test('a holiday withdraws the pending requests that it covers, and no others', async () => {
  const { Ada, Ben, chatId } = await partners();
  const covered = await askToSkip(Ada, Ben, '2027-01-06');
  const approved = await decide(Ben, await askToSkip(Ada, Ben, '2027-01-07'));
  const outside = await askToSkip(Ada, Ben, '2027-01-08');
  await bookHoliday(Ada, '2027-01-06', '2027-01-07');

  expect((await messagesIn(Ben, chatId))[0].skipRequest).toMatchObject({
    status: 'withdrawn',
    withdrawnBy: 'holiday',
  });
  await expect(decide(Ben, covered)).rejects.toThrow('Ada booked a holiday over that day');
  expect([await stateOf(Ada, approved), await stateOf(Ada, outside)]).toEqual(['approved', 'pending']);
  expect((await decide(Ben, outside)).status).toBe('approved');
});

test('a streak’s make-up reaches into settled weeks, and is for its user and their partners', async () => {
  const { clock, Ada, Ben, Cat } = await partners();
  const trainOn = (...days) => trainAt(clock, Ada, ...days.map((day) => `2027-${day}T12:00Z`));
  const makeupFor = (viewer) => viewer.call('getStreakMakeup', { params: { userId: Ada.id } });
  await bookHoliday(Ada, '2027-01-04', '2027-01-10');
  // The second week is missed, so the first is no part of the streak.
  await trainOn('01-18', '01-19', '01-20', '01-25', '01-26');
  await decide(Ben, await askToSkip(Ada, Ben, '2027-01-27'));
  await bookHoliday(Ada, '2027-02-06', '2027-02-21');
  await trainOn('02-01');
  clock.set('2027-02-22T12:00Z');
  await Ada.saveRoutine({ paused: true });
  clock.set('2027-03-08T12:00Z');
  await Ada.saveRoutine();

  expect((await Ada.call('getHome')).streak.current).toBe(5);
  for (const viewer of [Ada, Ben])
    expect(await makeupFor(viewer)).toEqual({ trained: 1, withSkips: 1, partlyOnHoliday: 1, onHoliday: 2 });
  await expect(makeupFor(Cat)).rejects.toMatchObject({ status: 404 });
});
