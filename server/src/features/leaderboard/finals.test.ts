import { expect, test } from 'vitest';
import { groupIn } from '../../testing/group-scene';
import { join, leaderboardOf, leave, remove, standingsOf, trainAt, usersIn } from '../../testing/groups';
import { alerts } from '../../testing/partners';
import { TWO_SERVERS, runJobsAt } from '../../testing/vitest';

const BERLIN = 'Europe/Berlin';
const LOS_ANGELES = 'America/Los_Angeles';
const BERLIN_CLOSES = '2027-01-11T05:00Z';

async function winnerCards(viewer, { chatId }) {
  const { messages } = await viewer.call('listMessages', { params: { chatId }, query: {} });
  return messages.flatMap(({ winner }) =>
    winner ? `${winner.week} ${winner.displayName} ${winner.checkIns}` : [],
  );
}

test(
  'a week is provisional until 06:00 for the last member, and its winner is announced then, once',
  TWO_SERVERS,
  async () => {
    const { server, clock, group, Kai, Ben, Lea } = await groupIn({
      Kai: 'Pacific/Kiritimati',
      Ben: BERLIN,
      Lea: LOS_ANGELES,
    });
    await Kai.checkIn();
    await trainAt(clock, Lea, '2027-01-05T20:00Z');
    await runJobsAt(server, '2027-01-11T13:58Z');
    await Lea.checkIn({ capturedAt: '2027-01-11T07:59:00Z' });
    await runJobsAt(server, '2027-01-11T13:59:59Z');
    expect((await leaderboardOf(Kai, group, '2027-W01')).finalAt).toBe('2027-01-11T14:00:00.000Z');
    expect(await winnerCards(Ben, group)).toEqual([]);

    await runJobsAt(server, '2027-01-11T14:00Z');
    expect(await winnerCards(Ben, group)).toEqual(['2027-W01 Lea 2']);
    await server.restart();
    await runJobsAt(server, '2027-01-11T14:01Z');
    expect((await leaderboardOf(Kai, group, '2027-W01')).finalAt).toBeNull();
    expect(await winnerCards(Ben, group)).toEqual(['2027-W01 Lea 2']);
    expect(await alerts(Kai, 'week-won')).toMatchObject([{ title: 'Lea won the week' }]);
    expect(await alerts(Lea, 'week-won')).toMatchObject([{ title: 'You won the week' }]);
  },
);

test('a job that is a day late, and races with readers, posts one card', TWO_SERVERS, async () => {
  const { server, clock, group, Ada, Ben } = await groupIn({ Ada: BERLIN, Ben: BERLIN });
  await Ben.checkIn();
  await trainAt(clock, Ada, '2027-01-11T12:00Z', '2027-01-12T05:00Z');
  await Promise.all([
    server.runJobs(),
    leaderboardOf(Ada, group),
    leaderboardOf(Ben, group),
    server.runJobs(),
  ]);
  expect(await winnerCards(Ada, group)).toEqual(['2027-W01 Ben 1']);
});

test('a job that is weeks late gives each week its own table, and an empty week no card', async () => {
  const { server, clock, group, Ada, Ben } = await groupIn({ Ada: BERLIN, Ben: BERLIN });
  await trainAt(clock, Ada, '2027-01-04T12:00Z', '2027-01-05T12:00Z', '2027-01-06T12:00Z');
  await trainAt(clock, Ben, '2027-01-19T12:00Z');
  await trainAt(clock, Ada, '2027-01-26T12:00Z', '2027-02-09T12:00Z');
  await server.runJobs();

  expect(await winnerCards(Ben, group)).toEqual(['2027-W01 Ada 3', '2027-W03 Ben 1', '2027-W04 Ada 1']);
  expect((await leaderboardOf(Ben, group, '2027-W01')).rows[0]).toMatchObject({ checkIns: 3, streak: 1 });
  expect(await standingsOf(Ben, group, '2027-W02')).toEqual(['- Ada 0', '- Ben 0']);
  expect((await Ben.call('getGroup', { params: group })).members).toMatchObject([{ wins: 2 }, { wins: 1 }]);
});

const CHANGES = {
  'a join from a zone where it is still Sunday': ({ Lea, group }) => join(Lea, group),
  'the winner leaving': ({ Ben, group }) => leave(Ben, group),
  'the winner being removed': ({ Ada, Ben, group }) => remove(Ada, group, Ben),
  'the winner rejoining': ({ Ben, group }) => leave(Ben, group).then(() => join(Ben, group)),
  'a flight west and a check-in': async ({ Ada }) => {
    await Ada.call('updateMe', { body: { timezone: LOS_ANGELES } });
    await Ada.checkIn();
  },
};

test.each(Object.keys(CHANGES))('a final table survives %s, even before the job has run', async (change) => {
  const scene = await groupIn({ Ada: BERLIN, Ben: BERLIN });
  const { server, clock, group, Ada, Ben } = scene;
  const { Lea } = await usersIn(server, { Lea: LOS_ANGELES });
  await trainAt(clock, Lea, '2027-01-04T20:00Z', '2027-01-05T20:00Z');
  await trainAt(clock, Ben, '2027-01-06T12:00Z');
  await trainAt(clock, Ada, '2027-01-07T12:00Z');
  clock.set('2027-01-11T04:59Z');
  const { rows } = await leaderboardOf(Ada, group, '2027-W01');

  clock.set(BERLIN_CLOSES);
  await CHANGES[change]({ ...scene, Lea });
  expect(await leaderboardOf(Ada, group, '2027-W01')).toMatchObject({ finalAt: null, rows });
  await runJobsAt(server, '2027-01-12T12:00Z');
  expect((await leaderboardOf(Ada, group, '2027-W01')).rows).toEqual(rows);
  expect(await winnerCards(Ada, group)).toEqual(['2027-W01 Ben 1']);
});

test('the list of groups agrees with a final table that is still the viewer’s current week', async () => {
  const { server, clock, group, Ben } = await groupIn({ Ben: BERLIN });
  const { Lea } = await usersIn(server, { Lea: LOS_ANGELES });
  await Lea.checkIn();
  await trainAt(clock, Ben, '2027-01-06T12:00Z');
  clock.set(BERLIN_CLOSES);
  await join(Lea, group);

  expect(await standingsOf(Lea, group, '2027-W01')).toEqual(['1 Ben 1']);
  expect((await Lea.call('listGroups')).groups[0].scores).toMatchObject([{ userId: Ben.id, rank: 1 }]);
});

test.each([
  ['leaves', ({ Lea, group }) => leave(Lea, group)],
  ['flies east', ({ Lea }) => Lea.call('updateMe', { body: { timezone: BERLIN } })],
])('the card does not wait for a last member who %s', async (_, change) => {
  const scene = await groupIn({ Ben: BERLIN, Lea: LOS_ANGELES });
  const { server, group, Ben } = scene;
  await Ben.checkIn();
  await runJobsAt(server, BERLIN_CLOSES);
  expect(await winnerCards(Ben, group)).toEqual([]);
  await change(scene);
  await server.runJobs();
  expect(await winnerCards(Ben, group)).toEqual(['2027-W01 Ben 1']);
});
