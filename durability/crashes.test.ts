import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { DAILY_LIMITS, addDays, utcDateOf } from '@fitness/core';
import { expect, test } from 'vitest';
import { systemClock } from '../server/src/platform/clock';
import { Person } from '../server/src/testing';
import { decide, pair, stateOf } from '../server/src/testing/partners';
import { storageForTest } from '../server/src/testing/vitest';
import { POSTGRES_URL, processForTest, untilAnswered } from './support';

/** Writes of every kind, each repeated with its id until it is acknowledged, and never after. */
async function keepWriting(host, isOver) {
  const [ada, ben] = [await Person.signIn(host), await Person.signIn(host)];
  await ada.saveRoutine();
  const chatId = await pair(ada, ben);
  const date = addDays(utcDateOf(Date.now()), 3);

  // One person may make only so many check-ins in a day, so Ben's partners take over from each other.
  const authors = [];
  async function nextAuthor() {
    if (written.checkin.length % DAILY_LIMITS.checkIns === 0) {
      const person = await untilAnswered(() => Person.signIn(host));
      await untilAnswered(() => person.saveRoutine());
      authors.push({ person, chatId: await untilAnswered(() => pair(person, ben)) });
    }
    return authors.at(-1).person;
  }

  const kinds = {
    async text() {
      const body = { id: randomUUID(), chatId, body: 'Still here' };
      return (await untilAnswered(() => ben.call('sendMessage', { body }))).message;
    },
    async checkin() {
      const author = await nextAuthor();
      const body = await untilAnswered(() => author.draftCheckIn());
      await untilAnswered(() => author.call('createCheckIn', { body }));
      return body;
    },
    async skip() {
      const body = { id: randomUUID(), partnerId: ben.id, date };
      const request = await untilAnswered(() => ada.call('requestSkip', { body }));
      return untilAnswered(() => decide(ben, request, 'declined'));
    },
  };
  const written = { text: [], checkin: [], skip: [] };
  const finished = Promise.all(
    Object.entries(kinds).map(async ([kind, write]) => {
      while (!isOver()) written[kind].push(await write());
    }),
  );
  return { ben, chatId, authors, written, finished };
}

async function readWholeChat(person, chatId, before) {
  const { messages, hasOlder } = await person.call('listMessages', {
    params: { chatId },
    query: { limit: 100, before },
  });
  return hasOlder ? [...(await readWholeChat(person, chatId, messages[0].seq)), ...messages] : messages;
}

const KILLS = Number(process.env.CRASH_KILLS ?? 15);

const SETUPS = [
  { name: 'one process on SQLite', postgresUrl: '', count: 1, kills: KILLS },
  ...(POSTGRES_URL
    ? [
        {
          name: 'either of two on PostgreSQL',
          postgresUrl: POSTGRES_URL,
          count: 2,
          kills: Math.ceil(KILLS / 3),
        },
      ]
    : []),
];

test.each(SETUPS)(
  'killing $name $kills times loses and doubles nothing',
  async ({ postgresUrl, count, kills }) => {
    const storage = await storageForTest(postgresUrl);
    const processes = await Promise.all(Array.from({ length: count }, () => processForTest(storage)));
    // The writers use only the process that is about to be killed, and fall back on the other.
    let turn = 0;
    const host = {
      clock: systemClock,
      get url() {
        return processes[turn % count].url;
      },
    };
    const { ben, chatId, authors, written, finished } = await keepWriting(host, () => turn === kills);

    while (turn < kills) {
      // Every kind of write gets through between two kills, however slow the machine is.
      const progress = Object.values(written).map((writes) => ({ writes, before: writes.length }));
      while (progress.some(({ writes, before }) => writes.length === before))
        await Promise.race([finished, sleep(10)]);
      await sleep((turn * 37) % 100);
      const slot = turn % count;
      await processes[slot].crash();
      turn += 1;
      processes[slot] = await processForTest(storage);
    }

    await finished;

    const { checkin, skip } = written;
    const chats = await Promise.all([{ chatId }, ...authors].map((each) => readWholeChat(ben, each.chatId)));
    const idsIn = (type) =>
      chats
        .flat()
        .filter((message) => message.type === type)
        .map((each) => (each.checkIn ?? each.skipRequest ?? each).id);
    for (const [type, acknowledged] of Object.entries(written)) {
      expect(idsIn(type), type).toEqual(acknowledged.map(({ id }) => id));
    }
    for (const request of skip) expect(await stateOf(ben, request)).toBe('declined');
    for (const { photoKey } of checkin) {
      expect((await ben.call('getPhoto', { params: { photoKey }, query: {} })).length).toBeGreaterThan(0);
    }
    for (const chat of chats) {
      const counted = chat
        .filter(({ checkIn }) => checkIn?.verdict === 'counted')
        .map(({ checkIn }) => checkIn.date);
      expect(counted).toEqual([...new Set(chat.flatMap(({ checkIn }) => checkIn?.date ?? []))]);
    }
  },
);
