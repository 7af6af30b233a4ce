import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { findContacts } from '../../testing/contacts';
import { readEveryTable } from '../../testing/contents';
import { groupIn } from '../../testing/group-scene';
import { trainAt } from '../../testing/groups';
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
    await expect(one.call('requestPartnership', about(other))).rejects.toMatchObject({ status: 404 });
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
  expect(page).toMatchObject([{ senderId: ada.id }, { id: reply.id, replyTo: null, reactions: [] }]);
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
  const unseen = await say(ben, await pair(ben, cat), 'Private');
  for (const [reporter, changes] of [
    [await server.signIn(), {}],
    [ada, { userId: cat.id }],
    [ada, { messageId: unseen.id }],
  ]) {
    const report = reporter.call('reportUser', { body: { ...body, id: randomUUID(), ...changes } });
    await expect(report).rejects.toMatchObject({ status: 404 });
  }
  expect((await readEveryTable(server)).tickets).toMatchObject([
    { userId: ada.id, aboutUserId: ben.id, text: 'Insults', diagnostics: expect.stringContaining('"Rude"') },
  ]);
});
