import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { findContacts } from '../../testing/contacts';
import { readEveryTable } from '../../testing/contents';
import { groupIn } from '../../testing/group-scene';
import { formGroup, inviteTo, leave, trainAt } from '../../testing/groups';
import { messagesIn, react, say } from '../../testing/messages';
import { askToSkip, pair } from '../../testing/partners';
import { hearEverything, listen } from '../../testing/sockets';
import { TWO_SERVERS, runJobsAt } from '../../testing/vitest';

const [ADAS, BENS] = ['+447400000001', '+447400000002'];

const about = ({ id }) => ({ params: { userId: id } });
const trio = () => groupIn({ ada: 'UTC', ben: 'UTC', cat: 'UTC' });

test('a block ends a partnership, and no route makes another until it is lifted', TWO_SERVERS, async () => {
  const { server, ada, ben } = await trio();
  await pair(ada, ben);
  await askToSkip(ben, ada, '2027-01-08');
  await findContacts(ada, ADAS, BENS);
  await ada.call('blockUser', about(ben));
  expect((await ada.call('listBlocked')).blocked).toMatchObject([{ userId: ben.id }]);
  expect((await ben.call('listBlocked')).blocked).toEqual([]);
  expect((await ada.call('listNotifications', { query: {} })).notifications).toEqual([]);
  expect(await findContacts(ben, BENS, ADAS)).toEqual([]);

  for (const [one, other] of [
    [ada, ben],
    [ben, ada],
  ]) {
    await expect(pair(one, other)).rejects.toMatchObject({ code: 'cannot-pair' });
    await expect(one.call('requestPartnership', about(other))).rejects.toMatchObject({ code: 'cannot-pair' });
    await expect(one.call('acceptPartnership', about(other))).rejects.toMatchObject({ status: 404 });
    await expect(askToSkip(one, other, '2027-01-07')).rejects.toMatchObject({ code: 'not-a-partner' });
  }
  for (const nobody of [ada, await server.signIn()])
    await expect(ada.call('blockUser', about(nobody))).rejects.toMatchObject({ status: 404 });

  await ada.call('unblockUser', about(ben));
  await Promise.allSettled([ada.call('blockUser', about(ben)), ben.call('requestPartnership', about(ada))]);
  expect((await ada.call('listPartnerRequests')).received).toEqual([]);
  await ada.call('unblockUser', about(ben));
  await pair(ben, ada);
});

test('in a shared group, nothing of a blocked person reaches the blocker', TWO_SERVERS, async () => {
  const { server, clock, group, ada, ben, cat } = await trio();
  const { chatId } = group;
  const earlier = await say(ben, chatId, 'Rude before');
  await ada.checkIn();
  await ada.call('blockUser', about(ben));
  const { socket, heard } = await listen(server, ada);

  const photoKey = await ben.uploadPhoto();
  await ben.checkIn({ photoKey });
  await trainAt(clock, ben, '2027-01-05T12:00Z');
  const reply = await say(cat, chatId, 'Calm down', earlier.id);
  await react(ben, reply);
  await say(ben, chatId, 'Rude after');
  expect((await ada.call('listGroups')).groups[0]).toMatchObject({
    unread: 1,
    lastMessage: { id: reply.id },
  });

  const page = await messagesIn(ada, chatId);
  expect(page).toMatchObject([
    { type: 'line', senderId: cat.id },
    { senderId: ada.id },
    { id: reply.id, replyTo: null, reactions: [] },
  ]);
  expect((await ada.call('listChatChanges', { params: { chatId }, query: { after: 0 } })).messages).toEqual(
    page,
  );
  expect(
    await ada.call('listMemberCheckIns', { params: { id: group.id, userId: ben.id }, query: {} }),
  ).toEqual({ checkIns: [] });
  expect(await ada.call('listStories')).toEqual({ stories: [] });
  const photo = { params: { photoKey }, query: {} };
  expect([(await ada.send('getPhoto', photo)).status, (await cat.send('getPhoto', photo)).status]).toEqual([
    404, 200,
  ]);

  const last = await say(cat, chatId, 'Bye');
  await hearEverything(server, socket);
  expect(JSON.stringify(heard)).toContain(last.id);
  expect(JSON.stringify(heard)).not.toMatch(new RegExp(`Rude|${ben.id}`));

  await runJobsAt(server, '2027-01-11T07:00Z');
  const alertsAboutBen = async (person) =>
    (await person.call('listNotifications', { query: {} })).notifications.filter(
      ({ aboutUserId }) => aboutUserId === ben.id,
    );
  expect(await alertsAboutBen(ada)).toEqual([]);
  expect(await alertsAboutBen(cat)).not.toEqual([]);
});

test('a report becomes one ticket that quotes the message, after a block too', async () => {
  const { server, group, ada, ben, cat } = await trio();
  const { id: messageId } = await say(ben, group.chatId, 'Rude');
  await ada.call('blockUser', about(ben));
  const body = { id: randomUUID(), userId: ben.id, messageId, text: 'Insults' };
  await ada.call('reportUser', { body });
  await ada.call('reportUser', { body: { ...body, text: 'Again' } });

  await expect(cat.call('sendTicket', { body })).rejects.toMatchObject({ code: 'id-taken' });
  const fromStranger = (await server.signIn()).call('reportUser', { body: { ...body, id: randomUUID() } });
  await expect(fromStranger).rejects.toMatchObject({ status: 404 });
  expect((await readEveryTable(server)).tickets).toMatchObject([
    { userId: ada.id, aboutUserId: ben.id, text: 'Insults', diagnostics: expect.stringContaining('"Rude"') },
  ]);
});

test(
  "a blocked person sees none of the blocker's photos or places in a shared group",
  TWO_SERVERS,
  async () => {
    const { server, group, ada, ben, cat } = await trio();
    const { chatId } = group;
    await ada.savePlace({ name: 'Marzipan Gym' });
    const [before, after] = [await ada.uploadPhoto(), await ada.uploadPhoto()];
    await ada.checkIn({ photoKey: before });
    const grants = () =>
      Promise.all([ada, ben, cat].map(async (person) => (await person.call('listGrants')).grants[chatId]));
    const granted = await grants();
    await ada.call('blockUser', about(ben));
    expect((await grants()).map((version, index) => version === granted[index])).toEqual([
      false,
      false,
      true,
    ]);

    const { socket, heard } = await listen(server, ben);
    await ada.checkIn({ photoKey: after });
    const [card] = await messagesIn(cat, chatId);
    await react(cat, card);
    await say(ada, chatId, 'See you all');
    await hearEverything(server, socket);
    const seen = JSON.stringify([
      heard,
      await messagesIn(ben, chatId),
      await ben.call('listChatChanges', { params: { chatId }, query: { after: 0 } }),
      await ben.call('listMemberCheckIns', { params: { id: group.id, userId: ada.id }, query: {} }),
    ]);
    expect(seen).toContain('See you all');
    expect(seen).not.toMatch(new RegExp(`Marzipan|${before}|${after}`));
    await expect(react(ben, card)).rejects.toMatchObject({ status: 404 });
    const photo = { params: { photoKey: before }, query: {} };
    expect([(await ben.send('getPhoto', photo)).status, (await cat.send('getPhoto', photo)).status]).toEqual([
      404, 200,
    ]);
  },
);

test("a blocked person cannot join the blocker's group, by its code or by anyone's link", async () => {
  const { ada, ben, cat } = await trio();
  await ada.call('blockUser', about(ben));
  const hers = await formGroup(ada, cat);
  const byCode = () => ben.call('joinGroup', { body: { code: hers.code } });
  await expect(byCode()).rejects.toMatchObject({ code: 'cannot-join' });
  await expect(ben.call('acceptInvite', { params: await inviteTo(cat, hers) })).rejects.toMatchObject({
    code: 'cannot-join',
  });
  await ada.call('unblockUser', about(ben));
  await byCode();
});

test('whoever left first can still be reported and blocked, under the name that they had', async () => {
  const { server, group, ada, ben } = await trio();
  const dan = await server.signIn({ displayName: 'dan' });
  await pair(ada, dan);
  await leave(ben, group);
  server.clock.advance(1);
  await dan.call('blockUser', about(ada));
  await dan.call('updateMe', { body: { displayName: 'Someone else' } });
  expect((await ada.call('listPastCompanions')).people).toEqual([
    { userId: dan.id, displayName: 'dan' },
    { userId: ben.id, displayName: 'ben' },
  ]);

  for (const person of [ben, dan]) {
    await ada.call('reportUser', { body: { id: randomUUID(), userId: person.id, text: 'Threats' } });
    await ada.call('blockUser', about(person));
  }
  expect((await ada.call('listPastCompanions')).people).toEqual([]);
});
