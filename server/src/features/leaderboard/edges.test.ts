import { expect, test } from 'vitest';
import { groupIn } from '../../testing/group-scene';
import { join, leaderboardOf, leave, remove, standingsOf, trainAt, usersIn } from '../../testing/groups';
import { messagesIn } from '../../testing/messages';
import { alerts } from '../../testing/partners';
import { TWO_SERVERS, runJobsAt } from '../../testing/vitest';

const W01 = '2027-W01';
const SUNDAY_ENDS = '2027-01-11T00:00Z';
const WEEK_CLOSES = '2027-01-11T06:00Z';
const LOS_ANGELES = 'America/Los_Angeles';
const BEN_LEADS = ['1 Ben 1', '2 Ada 1', '- Cat 0'];

async function benLeads() {
  const scene = await groupIn({ Ada: 'UTC', Ben: 'UTC', Cat: 'UTC' });
  await scene.Ben.checkIn();
  await trainAt(scene.clock, scene.Ada, '2027-01-05T12:00Z');
  return scene;
}

async function winnersIn(viewer, { chatId }) {
  return (await messagesIn(viewer, chatId)).flatMap(({ winner }) => winner?.displayName ?? []);
}

const DEPARTURES = {
  leaves: ({ Ben, group }) => leave(Ben, group),
  'is removed': ({ Ada, Ben, group }) => remove(Ada, group, Ben),
  'leaves and rejoins twice': async ({ Ben, group }) => {
    for (const step of [leave, join, leave, join]) await step(Ben, group);
  },
  'leaves and rejoins where it is still Sunday': async ({ Ben, group }) => {
    await leave(Ben, group);
    await Ben.call('updateMe', { body: { timezone: LOS_ANGELES } });
    await join(Ben, group);
  },
};

test.each(Object.keys(DEPARTURES))(
  'a finished week stands when its leader %s before the final',
  async (how) => {
    const scene = await benLeads();
    const { server, clock, group, Ada } = scene;
    clock.set(SUNDAY_ENDS);
    await DEPARTURES[how](scene);
    expect(await standingsOf(Ada, group, W01)).toEqual(BEN_LEADS);
    await runJobsAt(server, '2027-01-12T12:00Z');
    expect(await standingsOf(Ada, group, W01)).toEqual(BEN_LEADS);
    expect(await winnersIn(Ada, group)).toEqual(['Ben']);
  },
);

test.each(['a member', 'someone who has left'])(
  'a finished week keeps the row of %s whose account is deleted before the final, with no name',
  async (who) => {
    const { server, clock, group, Ada, Ben, Cat } = await benLeads();
    await Cat.call('updateMe', { body: { timezone: LOS_ANGELES } });
    clock.set(SUNDAY_ENDS);
    const [his, ...others] = (await leaderboardOf(Ada, group, W01)).rows;
    if (who !== 'a member') await leave(Ben, group);
    await Ben.call('deleteMe');

    const rows = [{ ...his, userId: null, displayName: 'Deleted user' }, ...others];
    expect((await leaderboardOf(Ada, group, W01)).rows).toEqual(rows);
    expect(rows).toMatchObject((await Cat.call('listGroups')).groups[0].scores);
    await runJobsAt(server, '2027-01-12T12:00Z');
    expect((await leaderboardOf(Ada, group, W01)).rows).toEqual(rows);
    expect(await winnersIn(Ada, group)).toEqual(['Deleted user']);
  },
);

test('a row is kept by its member’s own Sunday, and in that week only', async () => {
  const { clock, group, Ada, Ben, Lea } = await groupIn({
    Ada: 'UTC',
    Ben: 'Europe/Berlin',
    Lea: LOS_ANGELES,
  });
  clock.set('2027-01-10T23:00Z');
  await leave(Ben, group);
  expect((await Ada.call('listGroups')).groups[0].scores).toHaveLength(3);
  clock.set(SUNDAY_ENDS);
  await leave(Lea, group);
  expect(await standingsOf(Ada, group, W01)).toEqual(['- Ada 0', '- Ben 0']);
  expect(await standingsOf(Ada, group)).toEqual(['- Ada 0']);
  await expect(leaderboardOf(Ben, group, W01)).rejects.toMatchObject({ status: 404 });
});

test('late check-ins still move a kept row, and its former member hears nothing', async () => {
  const { clock, group, Ada, Ben } = await benLeads();
  clock.set(SUNDAY_ENDS);
  await remove(Ada, group, Ben);
  await Ada.checkIn({ capturedAt: '2027-01-10T23:00:00Z' });
  expect(await alerts(Ben, 'overtaken')).toEqual([]);
  await Ben.checkIn({ capturedAt: '2027-01-10T22:00:00Z' });
  clock.set(WEEK_CLOSES);
  expect(await standingsOf(Ada, group, W01)).toEqual(['1 Ben 2', '2 Ada 2', '- Cat 0']);
});

test('a departure that races the week going final loses no row, and crowns once', TWO_SERVERS, async () => {
  const { server, clock, group, Ada, Ben, Cat } = await benLeads();
  // The week waits only for Cat, so her leaving makes it final: before Ben goes, or after.
  await Cat.call('updateMe', { body: { timezone: 'America/New_York' } });
  clock.set(WEEK_CLOSES);
  const [seenMeanwhile] = await Promise.all([
    standingsOf(Ada, group, W01),
    leave(Cat, group),
    server.runJobs(),
    leave(Ben, group),
    remove(Ada, group, Ben),
    server.runJobs(),
  ]);
  await server.runJobs();
  expect(await winnersIn(Ada, group)).toEqual(['Ben']);
  expect([seenMeanwhile, await standingsOf(Ada, group, W01)]).toEqual([BEN_LEADS, BEN_LEADS]);
});

test('a table has the wins as of its week, also for someone who has left', async () => {
  const { clock, group, Ada, Ben } = await benLeads();
  await trainAt(clock, Ben, '2027-01-12T12:00Z');
  await trainAt(clock, Ada, '2027-01-19T12:00Z', '2027-01-26T12:00Z');
  await leave(Ben, group);
  const winsIn = async (week) => (await leaderboardOf(Ada, group, week)).winners;
  expect(await winsIn(W01)).toEqual([{ userId: Ben.id, wins: 1 }]);
  expect(await winsIn('2027-W02')).toEqual([{ userId: Ben.id, wins: 2 }]);
  expect(await winsIn(undefined)).toEqual([{ userId: Ada.id, wins: 1 }]);
});

test.each([
  ['made on Monday', '2027-01-10T20:00Z', '2027-W02'],
  ['whose week is final', '2027-01-05T12:00Z', W01],
])('joining on Sunday a group in Auckland %s opens my first table', async (_, madeAt, firstWeek) => {
  const { server, clock, group } = await groupIn({ Ari: 'Pacific/Auckland' }, madeAt);
  const { Lea } = await usersIn(server, { Lea: LOS_ANGELES });
  clock.set('2027-01-10T21:00Z');
  await join(Lea, group);
  expect(await leaderboardOf(Lea, group)).toMatchObject({ week: '2027-W02', currentWeek: W01, firstWeek });
  expect(await standingsOf(Lea, group)).toEqual(['- Ari 0', '- Lea 0']);
});

test('a week has no table until a member has reached it', async () => {
  const { clock, group, Lea } = await groupIn({ Lea: LOS_ANGELES, Ada: 'UTC' });
  for (const week of ['2027-W02', '2030-W01']) expect(await standingsOf(Lea, group, week)).toEqual([]);
  clock.set(SUNDAY_ENDS);
  expect(await standingsOf(Lea, group, '2027-W02')).toEqual(['- Lea 0', '- Ada 0']);
});
