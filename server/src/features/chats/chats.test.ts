import { randomUUID } from 'node:crypto';
import { serverEvents } from '@fitness/core';
import { expect, test } from 'vitest';
import { askToSkip, decide, pair } from '../../testing/partners';
import { hearEverything, listen } from '../../testing/sockets';
import { TWO_SERVERS, serverForTest } from '../../testing/vitest';

async function setUp() {
  const server = await serverForTest();
  const [ada, ben, cat] = await Promise.all([server.signIn(), server.signIn(), server.signIn()]);
  await ada.saveRoutine();
  const chatId = await pair(ada, ben);
  const say = async (person, body) =>
    (await person.call('sendMessage', { body: { id: randomUUID(), chatId, body } })).message;
  const page = (query = {}) => ben.call('listMessages', { params: { chatId }, query });
  const changes = (after) => ben.call('listChatChanges', { params: { chatId }, query: { after } });
  return { server, ada, ben, cat, chatId, say, page, changes };
}

/** What a socket has heard of one event so far, held to the contract. */
async function heardOf(server, { socket, heard }, name) {
  await hearEverything(server, socket);
  const payloads = heard.filter(([event]) => event === name).map(([, payload]) => payload);
  for (const payload of payloads) expect(serverEvents[name].parse(payload)).toEqual(payload);
  return payloads;
}

const bodiesOf = ({ messages }) => messages.map(({ body }) => body);

test(
  "a reply and a reaction reach the partner and the sender's other phone, and no other partner",
  TWO_SERVERS,
  async () => {
    const { server, ada, ben, cat, chatId, say } = await setUp();
    await pair(ada, cat);
    const question = await say(ben, 'Six?');
    const [phone, tablet, bens, cats] = await Promise.all(
      [ada, ada, ben, cat].map((who) => listen(server, who)),
    );
    const reply = { id: randomUUID(), chatId, body: 'Yes', replyToId: question.id };
    await phone.socket.emitWithAck('message:send', reply);
    await bens.socket.emitWithAck('reaction:add', { messageId: reply.id, emoji: '🔥' });

    for (const listener of [tablet, bens]) {
      expect(await heardOf(server, listener, 'message:new')).toMatchObject([
        { ...reply, replyTo: { body: 'Six?' } },
      ]);
      expect(await heardOf(server, listener, 'message:updated')).toMatchObject([
        { id: reply.id, reactions: [{ emoji: '🔥', userId: ben.id }] },
      ]);
    }
    expect([
      await heardOf(server, cats, 'message:new'),
      await heardOf(server, cats, 'message:updated'),
    ]).toEqual([[], []]);
  },
);

test(
  'a decision is heard once by both, and another partner learns only that the standing changed',
  TWO_SERVERS,
  async () => {
    const { server, ada, ben, cat } = await setUp();
    await pair(ada, cat);
    const [adas, bens, cats] = await Promise.all([ada, ben, cat].map((who) => listen(server, who)));
    const request = await askToSkip(ada, ben, '2027-01-08', 'Dentist');
    await Promise.all([decide(ben, request), decide(ben, request)]);

    const approved = { id: request.id, status: 'approved' };
    for (const listener of [adas, bens]) {
      expect(await heardOf(server, listener, 'message:new')).toMatchObject([
        { skipRequest: { status: 'pending' } },
      ]);
      expect(await heardOf(server, listener, 'skip:decided')).toMatchObject([approved]);
      expect(await heardOf(server, listener, 'message:updated')).toMatchObject([{ skipRequest: approved }]);
    }
    await heardOf(server, cats, 'standing:changed');
    expect(cats.heard).toEqual([['standing:changed', { userId: ada.id }]]);
  },
);

test(
  'a check-in sent twice is heard once by every partner, each with a card in their own chat',
  TWO_SERVERS,
  async () => {
    const { server, ada, ben, cat, chatId } = await setUp();
    const chatIds = [chatId, await pair(ada, cat)];
    const listeners = await Promise.all([ben, cat].map((who) => listen(server, who)));
    const body = await ada.draftCheckIn();
    await Promise.all([ada.call('createCheckIn', { body }), ada.call('createCheckIn', { body })]);

    for (const [index, listener] of listeners.entries()) {
      expect(await heardOf(server, listener, 'checkin:posted')).toMatchObject([
        { id: body.id, userId: ada.id },
      ]);
      expect(await heardOf(server, listener, 'message:new')).toMatchObject([
        { chatId: chatIds[index], checkIn: { id: body.id } },
      ]);
      expect(JSON.stringify(listener.heard)).not.toMatch(/"(lat|lng)"/);
    }
  },
);

test('older pages neither repeat nor skip a message while the chat moves on', async () => {
  const { ada, say, page } = await setUp();
  expect(await page()).toMatchObject({ messages: [], hasOlder: false });
  const first = await say(ada, '1');
  for (const body of '23456') await say(ada, body);
  const latest = await page({ limit: 3 });
  await say(ada, '7');
  await ada.call('addReaction', { body: { messageId: first.id, emoji: '🔥' } });
  const older = await page({ limit: 3, before: latest.messages[0].seq });

  expect([bodiesOf(older), bodiesOf(latest)]).toEqual([[...'123'], [...'456']]);
  expect([older.hasOlder, latest.hasOlder]).toEqual([false, true]);
});

test(
  'catching up after a long absence brings each message and change once, over several answers',
  TWO_SERVERS,
  async () => {
    const { ada, ben, say, page, changes } = await setUp();
    const old = await say(ada, 'old');
    await say(ada, 'untouched');
    const { changeSeq } = await page();
    await Promise.all(Array.from({ length: 205 }, (_, index) => say(index % 2 ? ada : ben, `new ${index}`)));
    await ada.call('addReaction', { body: { messageId: old.id, emoji: '🔥' } });

    const first = await changes(changeSeq);
    const second = await changes(first.changeSeq);
    expect([first.hasMore, second.hasMore]).toEqual([true, false]);
    const bodies = [...bodiesOf(first), ...bodiesOf(second)];
    expect([bodies.length, new Set(bodies).size]).toEqual([206, 206]);
    expect(second.messages.at(-1)).toMatchObject({ id: old.id, reactions: [{ emoji: '🔥' }] });
    expect(await changes(second.changeSeq)).toMatchObject({ messages: [], hasMore: false });
    expect((await ben.call('listPartners')).partners).toMatchObject([{ unread: 100 }]);
  },
);

test('a check-in is not posted to the chat of a partner who has deleted their account', async () => {
  const { ada, ben, cat, page } = await setUp();
  const chatId = await pair(ben, cat);
  await ada.call('deleteMe');
  await ben.checkIn();
  expect((await page()).messages).toEqual([]);
  expect((await cat.call('listMessages', { params: { chatId }, query: {} })).messages).toHaveLength(1);
});

test('reactions that are stored in other spellings, or as a row of emoji, show once and can be taken back', async () => {
  const { server, ada, ben, say } = await setUp();
  const { id: messageId } = await say(ben, 'Done');
  const flames = '🔥'.repeat(6);
  await server.services.db
    .insertInto('reactions')
    .values(
      ['👍\uFE0F', '\u2764', flames].map((emoji) => ({ messageId, userId: ada.id, emoji, changeSeq: 0 })),
    )
    .execute();
  const after = async (route, emoji) =>
    (await ada.call(route, { body: { messageId, emoji } })).message.reactions
      .map((each) => each.emoji)
      .sort();

  expect(await after('addReaction', '👍')).toEqual(['❤️', '👍', flames]);
  expect(await after('removeReaction', '👍')).toEqual(['❤️', flames]);
  expect(await after('removeReaction', '❤️')).toEqual([flames]);
  expect(await after('removeReaction', flames)).toEqual([]);
});
