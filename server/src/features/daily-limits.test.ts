import { randomUUID } from 'node:crypto';
import { DAILY_LIMITS, DAY_MS, HOUR_MS, INVITE_DAYS, SECOND_MS } from '@fitness/core';
import { expect, test } from 'vitest';
import { trySpending } from '../platform/rate-limits';
import { readContext } from '../platform/transaction';
import { listPhotoFiles } from '../testing/contents';
import { messagesIn, say } from '../testing/messages';
import { pair } from '../testing/partners';
import { listen } from '../testing/sockets';
import { TWO_SERVERS, serverForTest } from '../testing/vitest';
import { COUNTED_AT_ONCE } from './chats/allowance';

const OVER = { status: 409, code: 'daily-limit' };

const times = (count, act) => Array.from({ length: count }, act);

test('past 20 check-ins, one more is taken if it counts, and a repeat is free', async () => {
  const server = await serverForTest();
  const ada = await server.signIn();
  await ada.saveRoutine();
  const first = await ada.draftCheckIn({ mocked: true });
  await Promise.all(times(3, () => ada.call('createCheckIn', { body: first })));
  await Promise.all(times(19, () => ada.checkIn({ mocked: true })));

  const refused = await ada.draftCheckIn({ mocked: true });
  await expect(ada.call('createCheckIn', { body: refused })).rejects.toMatchObject({
    ...OVER,
    message: 'You can make at most 20 check-ins a day. Try again in 12 hours.',
  });
  expect(await ada.call('createCheckIn', { body: first })).toMatchObject({ id: first.id });
  expect(await ada.checkIn({ photoKey: refused.photoKey })).toMatchObject({ counted: true });
  // An earlier capture would count in its place, and so could be sent without end.
  await expect(ada.checkIn({ capturedAt: '2027-01-04T11:00:00Z' })).rejects.toMatchObject(OVER);

  server.clock.advance(12 * HOUR_MS);
  expect(await ada.checkIn({ mocked: true })).toMatchObject({ counted: false });
});

test("the limit costs no session when the user's day turns before the server's", async () => {
  const server = await serverForTest();
  const ada = await server.signIn({ timezone: 'Asia/Tokyo' });
  await ada.saveRoutine();
  await Promise.all(times(20, () => ada.checkIn({ mocked: true })));
  expect(await ada.checkIn()).toMatchObject({ counted: true, date: '2027-01-04' });
  server.clock.advance(10 * HOUR_MS);
  expect(await ada.checkIn()).toMatchObject({ counted: true, date: '2027-01-05' });
});

test("a photo past 60 replaces the user's oldest unclaimed one", async () => {
  const server = await serverForTest();
  const [ada, ben] = [await server.signIn(), await server.signIn()];
  const keys = [await ben.uploadPhoto(), await ada.uploadPhoto()];
  await ada.checkIn({ photoKey: keys[1] });
  const oldest = await ada.uploadPhoto();
  server.clock.advance(SECOND_MS);
  keys.push(...(await Promise.all(times(59, () => ada.uploadPhoto()))));

  const files = await listPhotoFiles(server);
  expect(files).toHaveLength(2 * keys.length);
  expect(keys.filter((key) => !files.join().includes(key))).toEqual([]);
  await expect(ada.checkIn({ photoKey: oldest })).rejects.toMatchObject({ code: 'photo-unavailable' });
});

test('the 5,001st message is refused by route and by socket, and cards still arrive', async () => {
  const server = await serverForTest();
  const [ada, ben] = [await server.signIn(), await server.signIn()];
  const chatId = await pair(ada, ben);
  const budget = { key: `messages:${ada.id}`, limit: 5000, windowMs: DAY_MS };
  await trySpending(readContext(server.services), [budget], 5000 - COUNTED_AT_ONCE);
  for (let sent = 1; sent < COUNTED_AT_ONCE; sent += 1) await say(ada, chatId, 'Hello');
  const { id } = await say(ada, chatId, 'The last');

  await expect(say(ada, chatId, 'One more')).rejects.toMatchObject(OVER);
  const { socket } = await listen(server, ada);
  const send = (id) => socket.emitWithAck('message:send', { id, chatId, body: 'The last' });
  expect(await send(randomUUID())).toMatchObject({ status: 409, error: { code: 'daily-limit' } });
  expect(await send(id)).toMatchObject({ message: { id } });
  await ada.checkIn();
  await say(ben, chatId, 'Mine');
  expect((await messagesIn(ben, chatId)).slice(-3)).toMatchObject([
    { id },
    { type: 'checkin' },
    { body: 'Mine' },
  ]);
});

test('tickets and reports share a limit, which holds when they come at once', TWO_SERVERS, async () => {
  const server = await serverForTest();
  const [ada, ben] = [await server.signIn(), await server.signIn()];
  await pair(ada, ben);
  const send = (name, id = randomUUID()) => ada.send(name, { body: { id, userId: ben.id, text: 'Help' } });
  const id = randomUUID();
  await Promise.all(times(3, () => send('sendTicket', id)));

  const answers = await Promise.all(times(24, (_, turn) => send(turn % 2 ? 'sendTicket' : 'reportUser')));
  expect(answers.filter(({ ok }) => ok)).toHaveLength(19);
  expect(answers.filter(({ status }) => status === 409)).toHaveLength(5);
  expect((await send('sendTicket', id)).ok).toBe(true);
});

test('invites stop at 100 a day, and those that expire unused are swept', async () => {
  const server = await serverForTest();
  const [ada, ben] = [await server.signIn(), await server.signIn()];
  const invite = () => ada.call('createInvite', { body: {} });
  const [used] = await Promise.all(times(DAILY_LIMITS.invites, invite));
  await expect(invite()).rejects.toMatchObject(OVER);
  const accepted = await ben.call('acceptInvite', { params: used });

  server.clock.advance(DAY_MS);
  const live = await invite();
  server.clock.advance((INVITE_DAYS - 1) * DAY_MS);
  await server.runJobs();
  expect(await server.services.db.selectFrom('invites').selectAll().execute()).toHaveLength(2);
  expect(await ben.call('acceptInvite', { params: used })).toEqual(accepted);
  expect(await ben.call('getInvite', { params: live })).toMatchObject({ inviter: { userId: ada.id } });
});
