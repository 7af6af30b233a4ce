import { expect, test } from 'vitest';
import { GYM } from '../../testing';
import { groupIn } from '../../testing/group-scene';
import { join, leaderboardOf, leave, remove, standingsOf, trainAt } from '../../testing/groups';
import { alerts } from '../../testing/partners';
import { hearEverything, listen } from '../../testing/sockets';
import { TWO_SERVERS, runJobsAt } from '../../testing/vitest';

const PAIR = { Ada: 'UTC', Ben: 'UTC' };

async function proofOf(viewer, { id }, member, week?) {
  const params = { id, userId: member.id };
  return (await viewer.call('listMemberCheckIns', { params, query: { week } })).checkIns;
}

async function photoStatuses(viewer, checkIns) {
  const answers = checkIns.map(({ photoKey }) => viewer.send('getPhoto', { params: { photoKey } }));
  return (await Promise.all(answers)).map(({ status }) => status);
}

test('proof and photos are for those who were in the group then, and still are', async () => {
  const { server, clock, group, Ada, Ben } = await groupIn(PAIR);
  const cy = await server.signIn({ displayName: 'Cy' });
  await Ada.checkIn();
  await join(cy, group);
  await trainAt(clock, Ada, '2027-01-04T18:00Z');

  const all = await proofOf(Ben, group, Ada);
  expect(all).toMatchObject([{ verdict: 'counted' }, { verdict: 'already-counted' }]);
  expect(await proofOf(Ben, group, Ada, '2027-W02')).toEqual([]);
  expect(await photoStatuses(Ben, all)).toEqual([200, 200]);
  expect(await standingsOf(cy, group)).toContain('1 Ada 1');
  expect(await proofOf(cy, group, Ada)).toEqual([all[1]]);
  expect(await photoStatuses(cy, all)).toEqual([404, 200]);
  const shown = [all, await leaderboardOf(Ben, group), await Ben.call('getGroup', { params: group })];
  expect(JSON.stringify([shown, await Ben.call('listGroups')])).not.toMatch(
    new RegExp(`${Ada.email}|${GYM.lat}|${GYM.lng}`.replaceAll('.', '\\.')),
  );

  await leave(Ben, group);
  await expect(proofOf(Ben, group, Ada)).rejects.toMatchObject({ status: 404 });
  expect(await photoStatuses(Ben, all)).toEqual([404, 404]);
  await join(Ben, group);
  expect(await proofOf(Ben, group, Ada)).toEqual([]);
  expect(await photoStatuses(Ben, all)).toEqual([404, 404]);
});

test('a member gets no proof about someone outside the group', async () => {
  const { server, group, Ada } = await groupIn(PAIR);
  const outsider = await server.signIn();
  await outsider.checkIn();
  expect(await proofOf(Ada, group, outsider)).toEqual([]);
});

test.each(['leaving', 'removal'])('%s cuts off live events and alerts at once', TWO_SERVERS, async (how) => {
  const { server, clock, group, Ada, Ben } = await groupIn(PAIR);
  await Ben.checkIn();
  const { socket, heard } = await listen(server, Ben);
  const events = () => heard.map(([event]) => event);
  await trainAt(clock, Ada, '2027-01-04T13:00Z', '2027-01-05T13:00Z');
  expect(await alerts(Ben, 'overtaken')).toHaveLength(1);

  await remove(how === 'leaving' ? Ben : Ada, group, Ben);
  await hearEverything(server, socket);
  expect(events()).toEqual(
    expect.arrayContaining(['message:new', 'checkin:posted', 'notification:new', 'members:changed']),
  );
  heard.length = 0;

  await trainAt(clock, Ada, '2027-01-06T13:00Z');
  await Ada.saveRoutine({ paused: true });
  await join(await server.signIn(), await Ada.call('getGroup', { params: group }));
  await runJobsAt(server, '2027-01-11T06:00Z');
  await hearEverything(server, socket);
  expect(JSON.stringify(heard)).not.toMatch(new RegExp(`${Ada.id}|${group.chatId}`));
  expect([...(await alerts(Ben, 'overtaken')), ...(await alerts(Ben, 'week-won'))]).toEqual([]);
});
