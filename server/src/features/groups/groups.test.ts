import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@fitness/core';
import { expect, test } from 'vitest';
import { groupIn } from '../../testing/group-scene';
import { inviteTo, join, leave, remove, standingsOf } from '../../testing/groups';
import { TWO_SERVERS, runJobsAt } from '../../testing/vitest';

const TRIO = { Ada: 'UTC', Ben: 'UTC', Cy: 'UTC' };
const NO_GROUPS_CODE = { code: '000000' };

const read = (viewer, { id }) => viewer.call('getGroup', { params: { id } });
const accept = (person, params) => person.call('acceptInvite', { params });
const outcomeOf = (request) =>
  request.then(
    () => 'ok',
    ({ code }) => code,
  );
const outcomesOf = async (requests) => (await Promise.all(requests.map(outcomeOf))).sort();
const crowd = (server, length) => Promise.all(Array.from({ length }, () => server.signIn()));

test('a code has no look-alikes, works as people type it, and makes no partnership', async () => {
  const { server, group } = await groupIn({ Ada: 'UTC' });
  const { code, id, chatId } = group;
  expect(code).toMatch(/^[^01258BILOSUVZ]{6}$/);
  const ben = await server.signIn();
  const halves = [code.slice(0, 3), code.slice(3)];
  for (const typed of [code.toLowerCase(), ` ${halves.join(' ')} `, halves.join('-'), halves.join('–')]) {
    expect(await join(ben, { code: typed })).toEqual({ id, chatId });
  }
  await expect(join(ben, { code: halves[0] })).rejects.toThrow('six letters and digits');
  expect((await read(ben, group)).members).toHaveLength(2);
  expect((await ben.call('listPartners')).partners).toEqual([]);
});

test(
  'ten wrong codes an hour are allowed to each account, and right ones are free',
  TWO_SERVERS,
  async () => {
    const { server, clock, group, Ada } = await groupIn({ Ada: 'UTC' });
    const [guesser, neighbour] = await crowd(server, 2);
    expect(await outcomesOf(Array.from({ length: 12 }, () => join(guesser, NO_GROUPS_CODE)))).toEqual([
      ...Array(2).fill('too-many-requests'),
      ...Array(10).fill('wrong-code'),
    ]);
    expect(await outcomeOf(join(guesser, group))).toBe('too-many-requests');
    expect(await outcomeOf(join(neighbour, group))).toBe('ok');
    for (let time = 0; time < 11; time += 1) await join(Ada, group);
    clock.advance(HOUR_MS);
    expect(await outcomeOf(join(guesser, group))).toBe('ok');
  },
);

test.each(['code', 'invite'])(
  'the cap of 20 holds when 30 people join at once by %s',
  TWO_SERVERS,
  async (way) => {
    const { server, group, Ada } = await groupIn({ Ada: 'UTC' });
    const people = await crowd(server, 30);
    const invites = await Promise.all(people.map(() => inviteTo(Ada, group)));
    const enter = (index) =>
      way === 'code' ? join(people[index], group) : accept(people[index], invites[index]);
    const outcomes = await Promise.all(people.map((_, index) => outcomeOf(enter(index))));
    expect(outcomes.toSorted()).toEqual([...Array(11).fill('group-full'), ...Array(19).fill('ok')]);
    expect((await read(Ada, group)).members).toHaveLength(20);

    await leave(people[outcomes.indexOf('ok')], group);
    expect(await outcomeOf(enter(outcomes.indexOf('group-full')))).toBe('ok');
  },
);

test(
  'an invite is for one person and 14 days, and neither viewing it nor a member uses it up',
  TWO_SERVERS,
  async () => {
    const { server, clock, group, Ada, Ben } = await groupIn(TRIO);
    const [params, spare] = [await inviteTo(Ada, group), await inviteTo(Ada, group)];
    const preview = await server.stranger.call('getInvite', { params });
    expect(preview).toMatchObject({ groupName: 'Dawn Patrol', inviter: { displayName: 'Ada' } });
    expect(await outcomeOf(accept(Ada, params))).toBe('own-invite');
    expect(await accept(Ben, params)).toEqual({ chatId: group.chatId });

    clock.advance(14 * DAY_MS - 1);
    const people = await crowd(server, 3);
    const outcomes = await Promise.all(people.map((person) => outcomeOf(accept(person, params))));
    expect(outcomes.toSorted()).toEqual(['invite-invalid', 'invite-invalid', 'ok']);
    clock.advance(1);
    const user = people[outcomes.indexOf('ok')];
    expect(await accept(user, params)).toEqual({ chatId: group.chatId });
    expect((await user.call('listPartners')).partners).toEqual([]);
    expect(await outcomeOf(accept(await server.signIn(), spare))).toBe('invite-invalid');
  },
);

test('only the owner removes, which changes the code and ends the member’s links', async () => {
  const { server, group, Ada, Ben } = await groupIn(TRIO);
  const [di, friend] = await crowd(server, 2);
  const used = await inviteTo(Ada, group);
  await accept(di, used);
  const sent = await inviteTo(di, group);
  expect(await outcomeOf(remove(Ben, group, di))).toBe('not-owner');
  await remove(Ada, group, di);

  expect(await outcomesOf([join(di, group), accept(di, used), accept(friend, sent)])).toEqual([
    'invite-invalid',
    'invite-invalid',
    'wrong-code',
  ]);
  const changed = await read(Ben, group);
  await remove(Ada, group, di);
  expect(await outcomeOf(join(friend, changed))).toBe('ok');
});

test('an invite made at the moment of its maker’s removal lets nobody in', TWO_SERVERS, async () => {
  const { server, group, Ada, Ben } = await groupIn(TRIO);
  const friend = await server.signIn();
  for (let round = 0; round < 5; round += 1) {
    let removed = false;
    const invites = [];
    const keepInviting = async () => {
      while (!removed) await outcomeOf(inviteTo(Ben, group).then((invite) => invites.push(invite)));
    };
    const removal = remove(Ada, group, Ben).finally(() => (removed = true));
    await Promise.all([removal, keepInviting(), keepInviting(), keepInviting()]);
    expect(await outcomesOf(invites.map((invite) => accept(friend, invite)))).not.toContain('ok');
    await join(Ben, await read(Ada, group));
  }
});

test('a group’s id makes one group, sent again or by several people at once', TWO_SERVERS, async () => {
  const { server } = await groupIn({ Ada: 'UTC' });
  const people = await crowd(server, 5);
  const body = { id: randomUUID(), name: 'Night Shift' };
  const create = (person) => person.call('createGroup', { body });
  const outcomes = await Promise.all(people.map((person) => outcomeOf(create(person))));
  expect(outcomes.toSorted()).toEqual([...Array(4).fill('id-taken'), 'ok']);
  const founder = people[outcomes.indexOf('ok')];
  expect(await read(founder, body)).toMatchObject(await create(founder));
});

test('someone who rejoins keeps their week and goes to the back, and the longest-standing takes over', async () => {
  const { group, Ada, Ben, Cy } = await groupIn(TRIO);
  await Ben.checkIn();
  await Cy.checkIn();
  await leave(Ben, group);
  expect(await standingsOf(Ada, group)).toEqual(['1 Cy 1', '- Ada 0']);
  await join(Ben, group);
  expect(await standingsOf(Ada, group)).toEqual(['1 Cy 1', '2 Ben 1', '- Ada 0']);

  await leave(Ada, group);
  await join(Ada, group);
  expect(await read(Ada, group)).toMatchObject({ ownerId: Cy.id, code: group.code });
  expect(await outcomeOf(remove(Ada, group, Ben))).toBe('not-owner');
});

test('when everyone leaves at once the group goes, with its code and its invites', TWO_SERVERS, async () => {
  const { server, group, Ada, Ben, Cy } = await groupIn(TRIO);
  await Ada.checkIn();
  await runJobsAt(server, '2027-01-11T06:00Z');
  const invite = await inviteTo(Cy, group);
  await Promise.all([Ada, Ben, Cy].map((member) => leave(member, group)));
  await leave(Ada, group);
  await server.runJobs();
  expect(await outcomesOf([join(Ada, group), accept(Ada, invite)])).toEqual(['invite-invalid', 'wrong-code']);
  expect(await Cy.call('listGroups')).toEqual({ groups: [] });
});

test('groups are listed by their latest message, and then by name', async () => {
  const { server, Ada } = await groupIn({ Ada: 'UTC' });
  const ben = await server.signIn();
  const create = (name) => Ada.call('createGroup', { body: { id: randomUUID(), name } });
  const groups = [await create('Zumba'), await create('Rowing'), await create('boxing')];
  for (const group of groups) await join(ben, group);
  await Ada.call('sendMessage', { body: { id: randomUUID(), chatId: groups[1].chatId, body: 'Six?' } });
  const listed = (await ben.call('listGroups')).groups;
  expect(listed.map(({ name }) => name)).toEqual(['Rowing', 'boxing', 'Zumba']);
});

test('a spare link does not undo a removal, and still serves someone else', async () => {
  const { server, group, Ada, Ben, Cy } = await groupIn(TRIO);
  const spare = await inviteTo(Cy, group);
  await remove(Ada, group, Ben);
  expect(await outcomeOf(accept(Ben, spare))).toBe('invite-invalid');
  expect(await outcomeOf(accept(await server.signIn(), spare))).toBe('ok');
  expect(await outcomeOf(accept(Ben, await inviteTo(Ada, group)))).toBe('ok');
});
