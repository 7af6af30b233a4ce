import { DAY_MS, HOUR_MS, MINUTE_MS, addDays, utcDateOf, weekIdOf } from '@fitness/core';
import { expect, onTestFinished, test } from 'vitest';
import { Chance } from '../../../scripts/demo/chance';
import { isoOf } from '../platform/clock';
import { startServer } from '../server';
import { Client, Refused, northOfGym } from '../testing';
import { formGroup, join, leaderboardOf, leave, remove, usersIn } from '../testing/groups';
import { bookHoliday } from '../testing/holidays';
import { messagesIn, react, say } from '../testing/messages';
import { askToSkip, decide, pair } from '../testing/partners';
import { TWO_SERVERS, serverForTest, serverWithProviders } from '../testing/vitest';

const SEEDS = Array.from({ length: Number(process.env.CACHE_SEEDS ?? 1) }, (_, index) => index + 1);
const ROUNDS = 3;
const ZONES = ['Pacific/Kiritimati', 'Asia/Kathmandu', 'Europe/Berlin', 'America/Los_Angeles'];

const codeOf = (error) => {
  if (error instanceof Refused && error.status < 500) return error.code;
  throw error;
};

/** Four people in a group and two pairs, and one more server on their database, which caches nothing. */
async function scene() {
  const { server, provider } = await serverWithProviders();
  const uncached = await startServer({ ...server.services.settings, CACHED_READS: 0 }, server.clock);
  onTestFinished(uncached.stop);
  // Of two servers, always the same one, while the changes go through both.
  const reader = { url: server.url };
  const people = Object.values(await usersIn(server, Object.fromEntries(ZONES.map((zone) => [zone, zone]))));
  for (const person of people) await person.savePlace();
  const group = await formGroup(...people);
  const pairChatIds = [await pair(people[0], people[1]), await pair(people[2], people[3])];

  /** It also fills the cache, for the next change to outdate. */
  async function compare(story) {
    // Reading a table makes a due week final, which must not happen between the two answers.
    await leaderboardOf(people[0], group);
    const params = { id: group.id };
    const lastWeek = weekIdOf(utcDateOf(server.clock.nowMs() - 6 * DAY_MS));
    const reads = [
      [0, 'listGroups'],
      [1, 'getGroup', { params }],
      [0, 'getLeaderboard', { params, query: { week: lastWeek } }],
      ...pairChatIds.map((chatId, index) => [2 * index, 'listMessages', { params: { chatId } }]),
      ...people.flatMap((_, seat) => [
        [seat, 'getLeaderboard', { params }],
        [seat, 'listMessages', { params: group, query: { limit: 20 } }],
      ]),
    ];
    const answersOf = (host) =>
      Promise.all(
        reads.map(([seat, ...read]) => new Client(host, people[seat].token).call(...read).catch(codeOf)),
      );
    expect(await answersOf(reader), story).toEqual(await answersOf(uncached));
  }
  return { server, provider, people, group, pairChatIds, compare };
}

/** What the person in a seat can do. Any of it may be refused, or return false for want of something to act on. */
function actsIn({ server, people, group, pairChatIds }, chance) {
  const { clock } = server;
  const withOne = (items, act) => items.length > 0 && act(chance.pick(items));
  const soon = async (person) => addDays((await person.call('getHome')).today, chance.between(0, 2));
  const withCheckIn = (name) => async (person) => {
    const today = utcDateOf(clock.nowMs());
    const query = { from: addDays(today, -8), to: addDays(today, 1) };
    const { checkIns } = await person.call('listCheckIns', { query });
    return withOne(
      checkIns.filter(({ photoKey }) => photoKey),
      (params) => person.call(name, { params }),
    );
  };
  const withMessage = (fits, act) => async (person) =>
    withOne(
      (await messagesIn(person, group.chatId)).filter((each) => fits(each, person)),
      (each) => act(person, each),
    );
  const withSkip = (act) => async (person) => {
    const { skipRequests } = await person.call('listSkipRequests', { query: {} });
    return withOne(
      skipRequests.filter(({ status }) => status === 'pending'),
      (each) => act(person, each),
    );
  };
  const askPartner = async (person, seat) => askToSkip(person, people[seat ^ 1], await soon(person));

  return {
    'checks in': (person) => person.checkIn({ caption: 'Leg day' }),
    'checks in late': (person) => person.checkIn({ capturedAt: isoOf(clock.nowMs() - 5 * HOUR_MS) }),
    'checks in elsewhere': (person) => person.checkIn(northOfGym(900)),
    'withdraws a check-in': withCheckIn('withdrawCheckIn'),
    'removes a photo': withCheckIn('removeCheckInPhoto'),
    writes: (person, seat) => say(person, chance.pick([group.chatId, pairChatIds[seat >> 1]]), 'Six?'),
    replies: withMessage(Boolean, (person, { id }) => say(person, group.chatId, 'Yes', id)),
    reacts: withMessage(Boolean, react),
    questions: withMessage(
      ({ checkIn }) => checkIn?.verdict === 'counted',
      (person, params) => person.call('questionCheckIn', { params }),
    ),
    'takes a question back': withMessage(
      ({ questionedBy }, { id }) => questionedBy.includes(id),
      (person, params) => person.call('takeBackQuestion', { params }),
    ),
    'is renamed': (person) =>
      person.call('updateMe', { body: { displayName: `No. ${chance.between(1, 999)}` } }),
    'sets a picture': (person) => person.setProfilePhoto(),
    'removes a picture': (person) => person.call('removeProfilePhoto'),
    travels: (person) => person.call('updateMe', { body: { timezone: chance.pick(ZONES) } }),
    'changes the routine': (person) =>
      person.saveRoutine({ sessionsPerWeek: chance.between(1, 4), paused: chance.happens(0.3) }),
    'books a holiday': async (person) => bookHoliday(person, await soon(person)),
    'deletes a holiday': async (person) =>
      withOne((await person.call('listHolidays')).holidays, (params) =>
        person.call('deleteHoliday', { params }),
      ),
    'asks to skip': askPartner,
    'asks to skip again': askPartner,
    'decides a skip': withSkip((person, request) =>
      decide(person, request, chance.pick(['approved', 'declined'])),
    ),
    'withdraws a skip': withSkip((person, params) => person.call('withdrawSkip', { params })),
    blocks: (person) => person.call('blockUser', { params: { userId: chance.pick(people).id } }),
    unblocks: async (person) =>
      withOne((await person.call('listBlocked')).blocked, (params) => person.call('unblockUser', { params })),
    'pairs again': async (person, seat) => (pairChatIds[seat >> 1] = await pair(person, people[seat ^ 1])),
    // The first seat stays, so that the group does.
    leaves: (person, seat) => seat > 0 && leave(person, group),
    'is removed': (person, seat) => seat > 0 && remove(people[0], group, person),
    'brings everyone back': async () => {
      const latest = await people[0].call('getGroup', { params: group });
      for (const person of people) await join(person, latest).catch(codeOf);
    },
    'renames the group': (person) =>
      person.call('renameGroup', { params: group, body: { name: `Crew ${chance.between(1, 999)}` } }),
    'changes the code': (person) => person.call('changeGroupCode', { params: group }),
    'starts a new account': async (person, seat) => {
      if (seat === 0) return false;
      await person.call('deleteMe');
      people[seat] = (await usersIn(server, { New: chance.pick(ZONES) })).New;
    },
    'waits for minutes': () => clock.advance(chance.between(1, 90) * MINUTE_MS),
    'waits for hours': () => clock.advance(chance.between(6, 24) * HOUR_MS),
    'waits for days': () => clock.advance(chance.between(40, 60) * HOUR_MS),
    'waits for the jobs': () => server.runJobs(),
  };
}

const shuffled = (items, chance) =>
  items
    .map((item) => [chance.between(0, 1e9), item])
    .sort(([first], [second]) => first - second)
    .map(([, item]) => item);

test.for(SEEDS)(
  'cached answers equal uncached ones after each step of history %i',
  { ...TWO_SERVERS, timeout: 180_000 },
  async (seed) => {
    const [world, chance, story] = [await scene(), new Chance(seed), []];
    const acts = Object.entries(actsIn(world, chance));
    for (let round = 0; round < ROUNDS; round += 1) {
      for (const [title, act] of shuffled(acts, chance)) {
        for (const [seat, person] of shuffled([...world.people.entries()], chance)) {
          const outcome = await Promise.resolve(act(person, seat)).catch((error) => !codeOf(error));
          if (outcome === false) continue;
          story.push(title);
          await world.compare(`Step ${story.length}: seat ${seat} ${title}`);
          break;
        }
      }
    }
    expect(new Set(story).size).toBeGreaterThan(acts.length * 0.9);
  },
);

test('a row and a winner card follow someone who has left', TWO_SERVERS, async () => {
  const { server, people, group, compare } = await scene();
  const leaver = people[1];
  await leave(leaver, group);
  // So that it has no card in the group's chat.
  const checkIn = await leaver.checkIn();
  await join(leaver, group);
  server.clock.set('2027-01-10T20:00Z');
  await leave(leaver, group);
  await compare();
  await leaver.call('removeCheckInPhoto', { params: checkIn });
  await compare();

  server.clock.set('2027-01-11T20:00Z');
  await server.runJobs();
  await compare();
  await leaver.call('updateMe', { body: { displayName: 'Gone' } });
  await compare();
  expect((await messagesIn(people[0], group.chatId)).at(-1).winner).toMatchObject({
    displayName: 'Gone',
    marks: { photosRemoved: 1 },
  });
});

test("a sign-in provider's name shows at once", async () => {
  const { server, provider, people, group, compare } = await scene();
  await people[0].call('updateMe', { body: { displayName: 'New member' } });
  await compare();
  const name = 'Sam Reyes';
  const idToken = await provider.idToken('google', { email: people[0].email, email_verified: true, name });
  await server.stranger.call('signInWithProvider', { body: { provider: 'google', idToken } });
  expect((await leaderboardOf(people[1], group)).rows[0].displayName).toBe(name);
});

test("a skip request and a day end with the last millisecond of a member's own day", async () => {
  const { server, people, pairChatIds, compare } = await scene();
  const { expiresAt } = await askToSkip(people[1], people[0], '2027-01-05');
  server.clock.set(Date.parse(expiresAt) - 1);
  await compare();
  server.clock.advance(1);
  await compare();
  expect((await messagesIn(people[0], pairChatIds[0])).at(-1).skipRequest.status).toBe('expired');
});

test("members share one member's read until something changes", async () => {
  const server = await serverForTest();
  const { Ada, Ben } = await usersIn(server, { Ada: 'UTC', Ben: 'UTC' });
  const group = await formGroup(Ada, Ben);
  const namesFor = async (viewer) => [
    (await leaderboardOf(viewer, group)).rows[0].displayName,
    (await messagesIn(viewer, group.chatId)).at(-1).senderName,
  ];
  await say(Ada, group.chatId, 'Six?');
  await namesFor(Ada);
  await server.services.db.updateTable('users').set({ displayName: 'Set in SQL' }).execute();
  expect(await namesFor(Ben)).toEqual(['Ada', 'Ada']);
  await say(Ada, group.chatId, 'Seven?');
  expect(await namesFor(Ben)).toEqual(['Set in SQL', 'Set in SQL']);
});
