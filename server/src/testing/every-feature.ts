import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { DAY_MS, mondayOf } from '@fitness/core';
import { setGoal } from '../features/challenge/goal';
import { addOffer } from '../features/offers/offers';
import type { MovableClock } from './clock';
import { findContacts } from './contacts';
import { type TestGroup, formGroup, inviteTo, leave, usersIn } from './groups';
import type { IdentityProvider } from './identity-provider';
import { question, react, say } from './messages';
import { askToSkip, decide, nudge, pair } from './partners';
import type { Person } from './person';
import type { TestServer } from './server';

/** Values that nobody but Ada uses, so that a search finds whatever is left of her. */
export const ADA = {
  displayName: 'Adalind Quill',
  email: 'adalind@example.com',
  /** In everything that she writes. */
  word: 'Marzipan',
  number: '+447400123456',
  subject: 'provider-subject-of-ada',
  lat: 48.135791,
  lng: 11.246813,
};

/** What the others write, outside Ada's sight or in a chat that has ended. */
export const OTHERS_WORD = 'Liquorice';

export interface Community {
  ada: Person;
  /** Ada's partner and in her group. His streak rests on a skip that she approved. */
  ben: Person;
  /** In the group. She and Ada have blocked each other. */
  cat: Person;
  /** A former partner of Ada's, whom she has asked again. */
  dan: Person;
  group: TestGroup;
  /** Ada's and Ben's. */
  chatId: string;
}

const POLL_MS = 20;
const APPLE_TIMEOUT_MS = 20_000;

type Server = TestServer<MovableClock>;

async function signInEveryWay(server: Server, provider: IdentityProvider): Promise<void> {
  const claims = { sub: ADA.subject, email: ADA.email, email_verified: true };
  for (const name of ['apple', 'google'] as const) {
    const idToken = await provider.idToken(name, claims);
    const body = { provider: name, idToken, authorizationCode: provider.authorizationCode() };
    await server.stranger.call('signInWithProvider', { body });
  }
  // The job asks Apple in the background, and the clock must not jump until it has its answer.
  await server.runJobs();
  const token = server.services.db.selectFrom('appleGrants').select('id').where('kind', '=', 'token');
  for (let waitedMs = 0; !(await token.executeTakeFirst()); waitedMs += POLL_MS) {
    if (waitedMs > APPLE_TIMEOUT_MS) throw new Error("Apple's code was not exchanged");
    await sleep(POLL_MS);
  }
}

async function trainForAWeek(server: Server, { ada, ben, cat, dan, group }: Community): Promise<void> {
  const { lat, lng } = ADA;
  await ada.savePlace({ name: `${ADA.word} Gym`, lat, lng });
  await ben.savePlace();
  await dan.savePlace({ name: OTHERS_WORD });
  const approved = await askToSkip(ben, ada, '2027-01-08', 'A wedding');
  await ada.call('decideSkip', { params: approved, body: { decision: 'approved', note: ADA.word } });
  await decide(ben, await askToSkip(ada, ben, '2027-01-09', ADA.word));
  await question(ada, group.chatId, await cat.checkIn());
  for (const [date, people] of [
    ['2027-01-04', [ben]],
    ['2027-01-06', [ben]],
    ['2027-01-08', []],
  ] as const) {
    server.clock.set(`${date}T13:00Z`);
    for (const person of people) await person.checkIn();
    await question(ben, group.chatId, await ada.checkIn({ lat, lng, caption: ADA.word }));
    await server.runJobs();
  }
  const { Ivy: passerBy } = await usersIn(server, { Ivy: 'UTC' });
  const leftOnMonday = await formGroup(dan, ada, passerBy);
  server.clock.set('2027-01-11T01:00Z');
  await leave(ada, leftOnMonday);
  await passerBy.call('deleteMe');
  server.clock.set('2027-01-12T12:00Z');
  await server.runJobs();
}

async function talk({ ada, ben, dan, group, chatId }: Community): Promise<void> {
  const leftGroup = await formGroup(dan, ada);
  const ownGroup = await formGroup(ada);
  for (const id of [leftGroup.chatId, ownGroup.chatId]) await say(ada, id, ADA.word);
  await leave(ada, leftGroup);
  await say(dan, leftGroup.chatId, OTHERS_WORD);
  for (const id of [chatId, group.chatId]) {
    const hers = await say(ada, id, ADA.word);
    await react(ben, hers);
    await react(ada, await say(ben, id, 'Well said', hers.id));
  }

  await pair(ada, dan);
  const declined = await askToSkip(ada, dan, '2027-01-13', ADA.word);
  await dan.call('decideSkip', { params: declined, body: { decision: 'declined', note: OTHERS_WORD } });
  const refused = await askToSkip(dan, ada, '2027-01-13');
  await ada.call('decideSkip', { params: refused, body: { decision: 'declined', note: ADA.word } });
  for (const person of [ada, dan]) await person.call('createInvite', { body: {} });
  await dan.call('endPartnership', { params: { userId: ada.id } });
}

async function leaveThingsPending({ ada, ben, dan, group }: Community): Promise<void> {
  await askToSkip(ada, ben, '2027-01-15', ADA.word);
  await askToSkip(ben, ada, '2027-01-15');
  await nudge(ada, ben);
  await nudge(ben, ada);
  await ada.call('bookHoliday', { body: { id: randomUUID(), start: '2027-02-01', end: '2027-02-05' } });
  await ada.call('createInvite', { body: {} });
  await inviteTo(ada, group);
  await ada.uploadPhoto();
  await findContacts(dan, '+447400654321', ADA.number, '+447400000001');
  await findContacts(ada, ADA.number, '+447400654321', '+447400000002');
  await ada.call('requestPartnership', { params: { userId: dan.id } });
}

async function reportAndBlock({ ada, ben, cat, group }: Community): Promise<void> {
  const { id: messageId } = await say(ada, group.chatId, ADA.word);
  await cat.call('reportUser', { body: { id: randomUUID(), userId: ada.id, messageId, text: OTHERS_WORD } });
  await ada.call('reportUser', { body: { id: randomUUID(), userId: cat.id, text: ADA.word } });
  await cat.call('blockUser', { params: { userId: ada.id } });
  await ada.call('blockUser', { params: { userId: cat.id } });
  await ada.call('sendTicket', {
    body: { id: randomUUID(), text: ADA.word, diagnostics: { phone: ADA.word } },
  });
  await ben.call('sendTicket', { body: { id: randomUUID(), text: OTHERS_WORD } });
}

/**
 * Four people use every feature, from Monday 4 January 2027 to the Tuesday of the next week, which leaves rows in
 * every table. The server needs the provider's settings, and the two must share a clock.
 */
export async function useEveryFeature(server: Server, provider: IdentityProvider): Promise<Community> {
  server.clock.set('2027-01-04T12:00Z');
  const ada = await server.signIn({ email: ADA.email, displayName: ADA.displayName });
  await ada.saveRoutine();
  await signInEveryWay(server, provider);
  await ada.setProfilePhoto();
  const { Ben: ben, Cat: cat, Dan: dan } = await usersIn(server, { Ben: 'UTC', Cat: 'UTC', Dan: 'UTC' });
  const community = {
    ada,
    ben,
    cat,
    dan,
    group: await formGroup(ada, ben, cat),
    chatId: await pair(ada, ben),
  };

  await trainForAWeek(server, community);
  // As an outage would leave it. Her next command brings her ledger up to date.
  await server.services.db.insertInto('heldDays').values({ userId: ada.id, date: '2027-01-10' }).execute();
  await talk(community);
  await leaveThingsPending(community);
  await reportAndBlock(community);
  await ada.call('switchTopic', { params: { topic: 'leaderboard' }, body: { enabled: false } });
  await setGoal(server.services.db, mondayOf((await ada.call('getHome')).today), 10);
  await server.stranger.call('requestSignInCode', { body: { email: ADA.email } });
  // Offers are the operator's, and have no route.
  const offer = { brand: 'Corner Gym', text: 'A free week', code: 'WEEK' };
  await addOffer(server.services.db, { ...offer, expiresAtMs: server.clock.nowMs() + DAY_MS });
  return community;
}
