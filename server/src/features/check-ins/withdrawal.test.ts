import { HOUR_MS } from '@fitness/core';
import { expect, test } from 'vitest';
import { transact } from '../../platform/transaction';
import { northOfGym } from '../../testing';
import { groupIn } from '../../testing/group-scene';
import { standingsOf, trainAt } from '../../testing/groups';
import { cardOf } from '../../testing/messages';
import { alerts, askToSkip, decide, pair, stateOf } from '../../testing/partners';
import { TWO_SERVERS, runJobsAt } from '../../testing/vitest';
import { withdrawCheckIn } from './withdrawal';

const WEEK = { from: '2027-01-04', to: '2027-01-10' };
const CLOSES_AT_MS = Date.parse('2027-01-11T06:00Z');

async function setUp() {
  const { Ada: ada, Ben: ben, ...scene } = await groupIn({ Ada: 'UTC', Ben: 'UTC' });
  await ada.savePlace();
  return {
    ...scene,
    ada,
    ben,
    chatId: await pair(ada, ben),
    withdraw: ({ id }) => ada.call('withdrawCheckIn', { params: { id } }),
    verdicts: async () =>
      (await ada.call('listCheckIns', { query: WEEK })).checkIns.map((each) => each.verdict),
    week: async () => (await ada.call('getHome')).week,
    challenge: () => ada.call('getChallenge'),
  };
}

test('a withdrawn check-in counts nowhere, and only its medal stays', async () => {
  const { server, ada, ben, group, chatId, withdraw, verdicts, week, challenge } = await setUp();
  await ada.saveRoutine({ sessionsPerWeek: 1 });
  const body = await ada.draftCheckIn({ caption: 'Legs' });
  const answer = await ada.call('createCheckIn', { body });
  await expect(ben.call('withdrawCheckIn', { params: answer })).rejects.toMatchObject({ status: 404 });
  await withdraw(body);
  await withdraw(body);
  expect(await ada.call('createCheckIn', { body })).toEqual(answer);

  expect(await verdicts()).toEqual(['withdrawn']);
  const gone = { verdict: 'withdrawn', photoKey: null, caption: null, visit: null, newPlace: false };
  for (const id of [chatId, group.chatId]) expect((await cardOf(ben, id, body)).checkIn).toMatchObject(gone);
  expect((await ada.send('getPhoto', { params: body, query: {} })).status).toBe(404);
  expect((await ben.call('listStories')).stories).toEqual([]);
  expect(await week()).toMatchObject({ sessions: 0, outcome: 'open' });
  expect((await ada.call('getHome')).streak).toMatchObject({ current: 0, best: 0 });
  expect(await standingsOf(ben, group)).toEqual(['- Ada 0', '- Ben 0']);
  expect(await challenge()).toMatchObject({ progress: 0, contribution: 0 });
  expect((await ada.call('listMedals')).medals[0].earnedAt).not.toBeNull();

  await runJobsAt(server, '2027-01-11T08:00Z');
  await withdraw(body);
  expect((await ada.call('getCalendar', { query: WEEK })).days[0].state).toBe('missed');
  expect((await ada.call('listWraps', { query: {} })).wraps).toMatchObject([
    { week: { sessions: 0 }, topPlace: null },
  ]);
});

test("the date's next check-in that could count takes over", async () => {
  const { clock, ada, ben, group, withdraw, verdicts, challenge } = await setUp();
  const skip = await decide(ben, await askToSkip(ada, ben, WEEK.from));
  const made = [];
  for (const fix of [{}, northOfGym(900), { mocked: true }, {}, {}]) {
    made.push(await ada.checkIn(fix));
    clock.advance(HOUR_MS);
  }
  await withdraw(made[0]);
  expect(await verdicts()).toEqual(['withdrawn', 'outside-places', 'mocked', 'counted', 'already-counted']);
  expect((await cardOf(ben, group.chatId, made[3])).checkIn.verdict).toBe('counted');
  await withdraw(made[4]);
  expect([await stateOf(ada, skip), (await challenge()).progress]).toEqual(['withdrawn', 1]);
  await withdraw(made[3]);
  expect([await stateOf(ada, skip), (await challenge()).progress]).toEqual(['approved', 0]);
});

test.each([
  ['an approved skip returns', true, ['2027-01-06'], 'approved', 2],
  ['a skip that was never approved does not', false, [], 'withdrawn', 0],
  ['nor does one whose slot has been taken', true, ['2027-01-06', '2027-01-08'], 'withdrawn', 2],
])('%s', async (_, isApproved, laterSkips, status, excused) => {
  const { ada, ben, withdraw, week } = await setUp();
  const skip = await askToSkip(ada, ben, WEEK.from);
  if (isApproved) await decide(ben, skip);
  const checkIn = await ada.checkIn();
  for (const date of laterSkips) await decide(ben, await askToSkip(ada, ben, date));
  await withdraw(checkIn);
  expect(await stateOf(ada, skip)).toBe(status);
  expect(await week()).toMatchObject({ sessions: 0, excused });
});

test('a withdrawal that puts the week at risk tells the partner, and never raises a reached goal', async () => {
  const { server, clock, ada, ben, withdraw, challenge } = await setUp();
  const { goal } = await challenge();
  for (let day = 4; day <= 9; day += 1) await trainAt(clock, ben, `2027-01-0${day}T12:00Z`);
  await ada.saveRoutine({ sessionsPerWeek: 1 });
  await runJobsAt(server, '2027-01-09T13:00Z');
  const last = await ada.checkIn();
  await runJobsAt(server, '2027-01-10T10:00Z');
  const before = await alerts(ben, 'at-risk');
  await withdraw(last);
  await server.runJobs();
  expect(await alerts(ben, 'at-risk')).toHaveLength(before.length + 1);

  for (const params of (await ben.call('listCheckIns', { query: WEEK })).checkIns)
    await ben.call('withdrawCheckIn', { params });
  await Promise.all([1, 2, 3, 4].map(() => server.signIn()));
  expect(await challenge()).toMatchObject({ goal, progress: 0 });
});

test('withdrawing gives none of the daily limit back', async () => {
  const { ada, withdraw } = await setUp();
  for (let made = 0; made < 21; made += 1) await withdraw(await ada.checkIn());
  await expect(ada.checkIn()).rejects.toMatchObject({ code: 'daily-limit' });
});

test('a check-in can be withdrawn until Monday 06:00, and no zone reopens that', async () => {
  const { clock, ada, withdraw, verdicts } = await setUp();
  const monday = await ada.checkIn();
  clock.set('2027-01-10T12:00Z');
  const sunday = await ada.checkIn();
  clock.set('2027-01-11T05:59Z');
  await withdraw(monday);
  clock.set(CLOSES_AT_MS);
  await expect(withdraw(sunday)).rejects.toMatchObject({ code: 'week-closed' });
  await ada.call('updateMe', { body: { timezone: 'America/Los_Angeles' } });
  await expect(withdraw(sunday)).rejects.toMatchObject({ code: 'week-closed' });
  expect(await verdicts()).toEqual(['withdrawn', 'counted']);
});

test('two withdrawals beside a new check-in leave the new one counted, once', TWO_SERVERS, async () => {
  const { clock, ada, withdraw, verdicts, week, challenge } = await setUp();
  for (let day = 1; day <= 6; day += 1) {
    const first = await ada.checkIn();
    // Taken before the first on some days, so that it would displace it.
    const capturedAt = new Date(clock.nowMs() + (day % 2 ? HOUR_MS : -HOUR_MS)).toISOString();
    clock.advance(HOUR_MS);
    const body = await ada.draftCheckIn({ capturedAt });
    const calls = [() => withdraw(first), () => withdraw(first), () => ada.call('createCheckIn', { body })];
    await Promise.all((day > 3 ? calls.reverse() : calls).map((call) => call()));
    expect((await verdicts()).slice(-2).sort()).toEqual(['counted', 'withdrawn']);
    expect([(await week()).sessions, (await challenge()).progress]).toEqual([day, day]);
    clock.advance(23 * HOUR_MS);
  }
});

test.each(['first', 'second', 'at once'])(
  'a withdrawal that began before 06:00 and reaches the group %s agrees with the final table',
  TWO_SERVERS,
  async (order) => {
    const { server, clock, ada, ben, group, verdicts } = await setUp();
    const { id } = await ada.checkIn();
    clock.set(CLOSES_AT_MS);
    const finalise = () => standingsOf(ben, group, '2027-W01');
    let table = order === 'first' ? undefined : finalise();
    if (order === 'second') await table;
    const refusal = await transact(server.services, async (tx) => {
      await withdrawCheckIn({ ...tx, nowMs: CLOSES_AT_MS - 1 }, ada.id, id);
      table ??= finalise();
    }).catch(({ code }) => code);

    const outcomes = {
      first: [undefined, '- Ada 0', ['withdrawn']],
      second: ['week-closed', '1 Ada 1', ['counted']],
    };
    expect([refusal, (await table)[0], await verdicts()]).toEqual(
      outcomes[order] ?? outcomes[refusal ? 'second' : 'first'],
    );
  },
);
