import { randomUUID } from 'node:crypto';
import type { WriteKind, WriteRequests } from '@/stores/write-requests';
import { GYM, PHOTO, type Phone } from './phone';
import type { RealServer } from './server';

type Step = () => Promise<unknown>;

export const CAPTION = 'Leg day';
const TEXTS = ['One', 'Two', 'Three', 'Four'];
const ROUTINE = { trainingDays: [1, 3, 5], sessionsPerWeek: 3 };

/** Reads what Ada of the server's sample can see, and returns steps that queue every kind of write, offline too. */
export async function planEveryWrite(phone: Phone): Promise<Step[]> {
  const { callApi } = phone.app;
  const { userId } = phone.login!;
  const home = await callApi('getHome', {});
  const { skipRequests } = await callApi('listSkipRequests', { query: { status: 'pending' } });
  const mine = skipRequests.find((request) => request.userId === userId)!;
  const bens = skipRequests.find((request) => request.userId !== userId)!;
  const { groups } = await callApi('listGroups', {});
  const [february] = (await callApi('listHolidays', {})).holidays;

  const write =
    <Kind extends WriteKind>(kind: Kind, request: WriteRequests[Kind]): Step =>
    () =>
      phone.app.enqueue(kind, request);
  const gym = { id: randomUUID(), name: 'Iron Works', ...GYM, radiusM: 150 };
  const [poolId, holidayId, skipId] = [randomUUID(), randomUUID(), randomUUID()];

  const checkIn: Step = async () => {
    const { draftCheckIn } = require('@/lib/check-ins/draft') as typeof import('@/lib/check-ins/draft');
    const { trainingAt } = require('@/lib/training') as typeof import('@/lib/training');
    const shot = { id: randomUUID(), capturedAtMs: phone.app.serverNowMs(), uri: 'file:///cache/shot.jpg' };
    phone.device.files.set(shot.uri, PHOTO);
    await phone.app.keepPhoto(shot.id, shot.uri);
    const fix = { ...GYM, accuracyM: 10, mocked: false };
    const training = trainingAt(home, phone.writes, shot.capturedAtMs);
    const parts = { shot, fix, areaName: 'Mitte', userId, pickedPlaceId: null, places: [gym], training };
    await phone.app.enqueue(
      'createCheckIn',
      draftCheckIn({ ...parts, caption: CAPTION } as Parameters<typeof draftCheckIn>[0]),
    );
  };

  const talkIn = (chatId: string): Step[] => {
    const messageId = randomUUID();
    const messages = TEXTS.map((body, index) =>
      index === 0
        ? { id: messageId, chatId, body }
        : { id: randomUUID(), chatId, body, replyToId: messageId },
    );
    return [
      ...messages.map((body) => write('sendMessage', { chatId, body })),
      write('addReaction', { chatId, body: { messageId, emoji: '🔥' } }),
      write('addReaction', { chatId, body: { messageId, emoji: '👏' } }),
      write('removeReaction', { chatId, body: { messageId, emoji: '🔥' } }),
    ];
  };

  const partnerId = bens.userId;
  return [
    write('updateMe', { body: { displayName: 'Ada First', timezone: 'Europe/London' }, offsetMinutes: 0 }),
    write('saveRoutine', {
      body: { ...ROUTINE, reminderTime: '06:00', only: ['reminderTime', 'sessionsPerWeek'] },
    }),
    write('createPlace', { body: gym }),
    checkIn,
    ...talkIn(mine.chatId!),
    write('withdrawSkip', { params: { id: mine.id } }),
    write('requestSkip', { body: { id: skipId, partnerId, date: '2027-01-15', reason: 'Dentist' } }),
    write('withdrawSkip', { params: { id: skipId } }),
    write('requestSkip', {
      body: { id: randomUUID(), partnerId, date: '2027-01-15', reason: 'Moving house' },
    }),
    write('decideSkip', { params: { id: bens.id }, body: { decision: 'approved', note: 'Rest well' } }),
    write('updatePlace', { params: { id: gym.id }, body: { ...GYM, name: 'Iron Hall', radiusM: 150 } }),
    checkIn,
    write('createPlace', { body: { ...gym, id: poolId, name: 'Pool' } }),
    write('deletePlace', { params: { id: poolId } }),
    ...talkIn(groups[0]!.chatId),
    write('deleteHoliday', {
      params: { id: february!.id },
      span: { start: february!.start, end: february!.end },
    }),
    write('bookHoliday', { body: { id: randomUUID(), start: '2027-02-03', end: '2027-02-04' } }),
    write('bookHoliday', { body: { id: holidayId, start: home.today, end: '2027-01-13' } }),
    write('endHoliday', { params: { id: holidayId }, span: { start: home.today, end: home.today } }),
    write('sendTicket', { body: { id: randomUUID(), text: 'Queued question', diagnostics: {} } }),
    write('reportUser', { body: { id: randomUUID(), userId: partnerId, text: 'Queued report' } }),
    write('switchTopic', { params: { topic: 'leaderboard' }, body: { enabled: true } }),
    write('saveRoutine', { body: { ...ROUTINE, reminderTime: '07:00' } }),
    write('updateMe', { body: { displayName: 'Ada Last' } }),
  ];
}

/** Each step of `planEveryWrite` took effect once, and in its lane's order. */
export async function expectEveryWriteArrived(server: RealServer, userId: string, sinceMs: number) {
  const rowsOf = async (table: string, order: string, owner = 'userId') =>
    (await server.rowsOf(table))
      .filter((row) => row[owner] === userId)
      .sort((a, b) => String(a[order]).localeCompare(String(b[order]), 'en', { numeric: true }));
  const isNew = (row: Record<string, unknown>) => Number(row.createdAtMs ?? row.receivedAtMs) > sinceMs;

  expect(await rowsOf('users', 'id', 'id')).toMatchObject([
    { displayName: 'Ada Last', routine: expect.stringContaining('07:00') },
  ]);
  expect(await rowsOf('mutedTopics', 'topic')).toEqual([]);
  expect(await rowsOf('places', 'name')).toMatchObject([{ name: 'Iron Hall' }, { name: 'Marzipan Gym' }]);
  const checkIns = (await rowsOf('checkIns', 'receivedAtMs')).filter(isNew);
  expect(checkIns).toMatchObject([
    { placeName: 'Iron Works', verdict: 'counted', photoKey: expect.any(String) },
    { placeName: 'Iron Hall', photoKey: expect.any(String) },
  ]);
  expect(await rowsOf('holidays', 'start')).toMatchObject([
    { start: '2027-01-12', end: '2027-01-12' },
    { start: '2027-02-03', end: '2027-02-04' },
  ]);
  expect((await rowsOf('skipRequests', 'position')).slice(-3)).toMatchObject([
    { date: '2027-01-15', reason: 'Marzipan', status: 'withdrawn' },
    { reason: 'Dentist', status: 'withdrawn' },
    { reason: 'Moving house', status: 'pending' },
  ]);
  expect((await rowsOf('skipRequests', 'position', 'partnerId')).at(-1)).toMatchObject({
    status: 'approved',
    note: 'Rest well',
  });
  const tickets = (await rowsOf('tickets', 'text')).filter(isNew);
  expect(tickets.map(({ text }) => text)).toEqual(['Queued question', 'Queued report']);

  const messages = (await rowsOf('messages', 'seq', 'senderId')).filter(isNew);
  const texts = messages.filter(({ type }) => type === 'text');
  const chatIds = [...new Set(texts.map(({ chatId }) => chatId))];
  const textsIn = (id: unknown) => texts.filter(({ chatId }) => chatId === id).map(({ body }) => body);
  expect(chatIds.map(textsIn)).toEqual([TEXTS, TEXTS]);
  const cards = messages.flatMap(({ chatId, subjectId }) => (subjectId ? [`${chatId} ${subjectId}`] : []));
  expect(cards).toEqual([...new Set(cards)]);
  expect(cards.join()).toContain(checkIns[0]!.id);
  const reactions = (await rowsOf('reactions', 'emoji')).filter(({ emoji }) => emoji !== '💪');
  expect(reactions.map(({ emoji }) => emoji)).toEqual(['👏', '👏']);
}
