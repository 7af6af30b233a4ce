import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@fitness/core';
import { expect, test } from 'vitest';
import { askToSkip, pair } from '../../testing/partners';
import { listen } from '../../testing/sockets';
import { TWO_SERVERS, serverForTest } from '../../testing/vitest';

async function setUp() {
  const server = await serverForTest();
  const [ada, ben, cat] = await Promise.all([server.signIn(), server.signIn(), server.signIn()]);
  return { server, ada, ben, cat };
}

test('an invite is for one other person, and for 14 days', async () => {
  const { server, ada, ben, cat } = await setUp();
  const invite = async () => ({ params: { token: (await ada.call('createInvite', { body: {} })).token } });
  const [link, unused] = [await invite(), await invite()];
  expect((await server.stranger.call('getInvite', link)).inviter.userId).toBe(ada.id);
  await expect(ada.call('acceptInvite', link)).rejects.toMatchObject({ code: 'own-invite' });
  const acceptTogether = () =>
    Promise.all([ben, cat].map((person) => person.call('acceptInvite', link).catch(({ status }) => status)));
  const answers = await acceptTogether();
  expect(answers).toEqual(expect.arrayContaining([410, { chatId: expect.any(String) }]));
  expect(await acceptTogether()).toEqual(answers);
  server.clock.advance(14 * DAY_MS);
  await expect(cat.call('acceptInvite', unused)).rejects.toMatchObject({ message: 'Link no longer valid' });
});

test(
  'messages arrive once each and in order, and catching up brings later reactions',
  TWO_SERVERS,
  async () => {
    const { server, ada, ben } = await setUp();
    const chatId = await pair(ada, ben);
    const [{ socket }, { heard }] = [await listen(server, ada), await listen(server, ben)];
    const drafts = ['one', 'two', 'three'].map((body) => ({ id: randomUUID(), chatId, body }));
    await Promise.all([...drafts, ...drafts].map((draft) => socket.emitWithAck('message:send', draft)));
    const { changeSeq } = await ben.call('listMessages', { params: { chatId }, query: {} });
    const reaction = { messageId: drafts[0].id, emoji: '💪' };
    await socket.emitWithAck('reaction:add', reaction);
    const reacted = { body: 'one', reactions: [{ emoji: '💪', userId: ada.id }] };
    await expect
      .poll(() => heard)
      .toMatchObject([...drafts.map((draft) => ['message:new', draft]), ['message:updated', reacted]]);
    const changes = await ben.call('listChatChanges', { params: { chatId }, query: { after: changeSeq } });
    expect(changes.messages).toMatchObject([reacted]);
    expect((await socket.emitWithAck('reaction:remove', reaction)).message.reactions).toEqual([]);
    expect(await socket.emitWithAck('message:send', { ...drafts[0], body: ' ' })).toHaveProperty('error');
    expect((await ben.call('listPartners')).partners).toMatchObject([{ unread: 3 }]);
  },
);

test('ending a partnership cuts off photos for good, and withdraws only pending skips', async () => {
  const { ada, ben } = await setUp();
  await ada.saveRoutine();
  await pair(ada, ben);
  const photoKey = await ada.uploadPhoto();
  await ada.checkIn({ photoKey });
  const { id } = await askToSkip(ada, ben, '2027-01-06');
  await ben.call('decideSkip', { params: { id }, body: { decision: 'approved' } });
  await askToSkip(ada, ben, '2027-01-08');
  const photoStatus = async () => (await ben.send('getPhoto', { params: { photoKey } })).status;
  expect(await photoStatus()).toBe(200);
  await ben.call('endPartnership', { params: { userId: ada.id } });
  expect(await photoStatus()).toBe(404);
  expect((await ada.call('listSkipRequests', { query: {} })).skipRequests).toMatchObject([
    { status: 'withdrawn' },
    { status: 'approved' },
  ]);
  await pair(ada, ben);
  expect(await photoStatus()).toBe(404);
});

test('a spare link does not undo a break-up, and still serves someone else', async () => {
  const { ada, ben, cat } = await setUp();
  const inviteFrom = async (person) => ({ params: await person.call('createInvite', { body: {} }) });
  const [hers, his] = [await inviteFrom(ada), await inviteFrom(ben)];
  await pair(ada, ben);
  await ada.call('endPartnership', { params: { userId: ben.id } });

  await expect(ben.call('acceptInvite', hers)).rejects.toMatchObject({ status: 410 });
  await expect(ada.call('acceptInvite', his)).rejects.toMatchObject({ status: 410 });
  expect(await cat.call('acceptInvite', hers)).toHaveProperty('chatId');
  expect(await ben.call('acceptInvite', await inviteFrom(ada))).toHaveProperty('chatId');
});
