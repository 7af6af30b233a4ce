import { expect, test } from 'vitest';
import { groupIn } from '../../testing/group-scene';
import { inviteTo, join, leave, remove, usersIn } from '../../testing/groups';
import { linesIn, messagesIn } from '../../testing/messages';
import { alerts, askToSkip, pair } from '../../testing/partners';
import { hearEverything, listen } from '../../testing/sockets';
import { TWO_SERVERS } from '../../testing/vitest';

const trio = () => groupIn({ Ada: 'UTC', Ben: 'UTC', Cat: 'UTC' });
const rename = (caller, group, name) => caller.call('renameGroup', { params: group, body: { name } });
const handOver = (caller, group, heir) =>
  caller.call('handOverGroup', { params: group, body: { userId: heir.id } });
const changeCode = (caller, group) => caller.call('changeGroupCode', { params: group });
const ask = (asker, asked) => asker.call('requestPartnership', { params: { userId: asked.id } });
const block = (blocker, blocked) => blocker.call('blockUser', { params: { userId: blocked.id } });

test('comings and goings each put a line in the chat, and those whom they hit are told', async () => {
  const { server, group, Ada, Ben, Cat } = await trio();
  const { Dan } = await usersIn(server, { Dan: 'UTC' });
  await Dan.call('acceptInvite', { params: await inviteTo(Ben, group) });
  await join(Dan, group);
  expect(await messagesIn(Dan, group.chatId)).toEqual([]);
  await Promise.all([remove(Ada, group, Cat), remove(Ada, group, Cat)]);
  await leave(Ada, group);

  expect(await linesIn(Ben, group.chatId)).toEqual([
    'Cat joined the group',
    'Dan joined the group',
    'Cat was removed from the group',
    'Ada left the group',
    'Ben is now the owner',
  ]);
  expect(await alerts(Cat, 'removed-from-group')).toMatchObject([
    { title: 'You were removed from Dawn Patrol' },
  ]);
  expect(await alerts(Ada, 'removed-from-group')).toEqual([]);
  expect(await alerts(Ben, 'made-owner')).toMatchObject([{ title: 'You now own Dawn Patrol' }]);
});

test('lines about someone are hidden by a block, and go with their account', async () => {
  const { group, Ada, Ben, Cat } = await trio();
  await rename(Ada, group, 'Early Birds');
  await block(Cat, Ada);
  expect(await linesIn(Cat, group.chatId)).toEqual([]);
  await Ada.call('deleteMe');
  expect(await linesIn(Ben, group.chatId)).toEqual(['Cat joined the group', 'Ben is now the owner']);
});

test('the owner renames the group, changes its code and hands it over, and a repeat adds nothing', async () => {
  const { server, group, Ada, Cat } = await trio();
  const { code } = await changeCode(Ada, group);
  for (const name of ['Early Birds', ' Early Birds ']) await rename(Ada, group, name);
  await expect(rename(Ada, group, ' ')).rejects.toMatchObject({ code: 'invalid-input' });
  await handOver(Ada, group, Cat);
  await handOver(Ada, group, Cat);

  expect(await Cat.call('getGroup', { params: group })).toMatchObject({
    name: 'Early Birds',
    code,
    ownerId: Cat.id,
  });
  expect(await linesIn(Cat, group.chatId)).toEqual([
    'Ada renamed the group to “Early Birds”',
    'Cat is now the owner',
  ]);
  expect(await alerts(Cat, 'made-owner')).toHaveLength(1);
  const newcomer = await server.signIn();
  await expect(handOver(Cat, group, newcomer)).rejects.toMatchObject({ status: 404 });
  await expect(join(newcomer, group)).rejects.toMatchObject({ code: 'wrong-code' });
  await join(newcomer, { code });
  for (const deed of [
    () => rename(Ada, group, 'Mine'),
    () => changeCode(Ada, group),
    () => handOver(Ada, group, Ada),
  ])
    await expect(deed()).rejects.toMatchObject({ code: 'not-owner' });
});

test('a group that is handed to someone as they leave still has an owner in it', TWO_SERVERS, async () => {
  const { group, Ada, Cat } = await trio();
  await Promise.allSettled([handOver(Ada, group, Cat), leave(Cat, group)]);
  expect(await Ada.call('getGroup', { params: group })).toMatchObject({ ownerId: Ada.id, members: [{}, {}] });
});

test('open apps hear of the owner’s changes', TWO_SERVERS, async () => {
  const { server, group, Ada, Ben, Cat } = await trio();
  const { socket, heard } = await listen(server, Ben);
  for (const change of [
    () => rename(Ada, group, 'Early Birds'),
    () => changeCode(Ada, group),
    () => handOver(Ada, group, Cat),
  ]) {
    await change();
    await hearEverything(server, socket);
    expect(heard.splice(0)).toContainEqual(['members:changed', { chatId: group.chatId }]);
  }
});

test('a member asks another to be partners, and can then ask for a skip', async () => {
  const { Ben, Cat } = await trio();
  await ask(Ben, Cat);
  expect((await alerts(Cat, 'partner-requested'))[0].body).toContain('You are both in Dawn Patrol.');
  expect((await Cat.call('listPartnerRequests')).received).toMatchObject([
    { userId: Ben.id, groupName: 'Dawn Patrol' },
  ]);
  await Cat.call('acceptPartnership', { params: { userId: Ben.id } });
  expect((await askToSkip(Ben, Cat, '2027-01-06')).status).toBe('pending');
});

test('nobody asks themselves or across a block, and a request ends with the membership', async () => {
  const { group, Ada, Ben, Cat } = await trio();
  await expect(ask(Ben, Ben)).rejects.toMatchObject({ status: 404 });
  await block(Cat, Ben);
  await expect(ask(Ben, Cat)).rejects.toMatchObject({ code: 'cannot-pair' });
  await expect(ask(Cat, Ben)).rejects.toMatchObject({ code: 'cannot-pair' });
  await ask(Ben, Ada);
  await remove(Ada, group, Ben);
  await expect(ask(Ben, Ada)).rejects.toMatchObject({ status: 404 });
  expect((await Ada.call('listPartnerRequests')).received).toEqual([]);
  expect(await alerts(Ada, 'partner-requested')).toMatchObject([{ read: true }]);
});

test('the inbox asks for an answer only while a request is open', async () => {
  const { Ben, Cat } = await trio();
  await ask(Ben, Cat);
  await Ben.call('dropPartnerRequest', { params: { userId: Cat.id } });
  expect(await alerts(Cat, 'partner-requested')).toMatchObject([
    { body: 'That request is no longer open.', read: true },
  ]);
  await ask(Ben, Cat);
  expect(await alerts(Cat, 'partner-requested')).toMatchObject([
    { body: expect.stringContaining('unless you accept'), read: false },
  ]);
});

test('someone whose partner goes is told, unless they were blocked', async () => {
  const { Ada, Ben, Cat } = await trio();
  const told = async (person) => (await alerts(person, 'partner-left')).map(({ title }) => title);
  await pair(Ada, Ben);
  await Ada.call('endPartnership', { params: { userId: Ben.id } });
  expect([await told(Ada), await told(Ben)]).toEqual([[], ['Ada is no longer your partner']]);

  for (const partner of [Ben, Cat]) await pair(Ada, partner);
  await block(Ada, Cat);
  await Ada.call('deleteMe');
  expect([await told(Ben), await told(Cat)]).toEqual([['A partner deleted their account'], []]);
});
