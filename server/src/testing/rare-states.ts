import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@fitness/core';
import { Client } from './client';
import type { MovableClock } from './clock';
import { type TestGroup, formGroup, inviteTo, remove, trainAt, usersIn } from './groups';
import { bookHoliday } from './holidays';
import type { IdentityProvider } from './identity-provider';
import { cardOf } from './messages';
import { askToSkip, decide, nudge, pair } from './partners';
import type { Person } from './person';
import type { TestServer } from './server';

type Server = TestServer<MovableClock>;

/** Two partners, and their group. */
export interface Neighbours {
  eve: Person;
  finn: Person;
  group: TestGroup;
  chatId: string;
}

async function sendMailAt(server: Server, instant: string): Promise<void> {
  server.clock.set(instant);
  await server.runJobs();
  server.clock.advance(2 * MINUTE_MS);
  await server.runJobs();
  await server.mailSent();
}

async function useMail(server: Server, { eve, finn }: Neighbours): Promise<void> {
  // Only what the server records about its mail matters here.
  server.services.mailer = { send: async () => undefined };
  await eve.call('switchTopic', { params: { topic: 'reminder-mail' }, body: { enabled: true } });
  await finn.call('switchTopic', { params: { topic: 'mail' }, body: { enabled: false } });
  await sendMailAt(server, '2026-12-28T18:00Z');
  await sendMailAt(server, '2026-12-29T09:00Z');
  server.clock.set('2027-01-01T09:00Z');
  await askToSkip(finn, eve, '2027-01-03');
  await nudge(finn, eve);
  await sendMailAt(server, '2027-01-01T09:00Z');
  server.services.mailer = null;
}

async function takeThingsBack(server: Server, { eve, finn }: Neighbours): Promise<void> {
  await decide(finn, await askToSkip(eve, finn, '2027-01-01'));
  // The first displaces that skip, and the second is the same visit.
  await trainAt(server.clock, eve, '2027-01-01T23:58Z', '2027-01-02T00:01Z');
  await finn.call('withdrawCheckIn', { params: await finn.checkIn() });
  // Withdraws his pending request.
  await bookHoliday(finn, '2027-01-03');
  await finn.setProfilePhoto();
  await finn.call('removeProfilePhoto');
}

async function runTheGroup({ eve, finn, group }: Neighbours, gus: Person, hal: Person): Promise<void> {
  await eve.call('renameGroup', { params: group, body: { name: 'Night Owls' } });
  await gus.call('requestPartnership', { params: { userId: eve.id } });
  const { id: messageId } = await cardOf(eve, group.chatId, await gus.checkIn());
  await eve.call('reportUser', { body: { id: randomUUID(), userId: gus.id, messageId, text: 'This photo' } });
  await eve.call('reportUser', { body: { id: randomUUID(), userId: hal.id, text: 'Rude' } });
  await remove(eve, group, hal);
  await hal.call('deleteMe');
  await eve.call('handOverGroup', { params: group, body: { userId: finn.id } });
}

/** Stores what `useEveryFeature` has no room for. It uses other people, and ends before that begins. */
export async function reachRareStates(server: Server, provider: IdentityProvider): Promise<Neighbours> {
  server.clock.set('2026-12-28T12:00Z');
  const {
    Eve: eve,
    Finn: finn,
    Gus,
    Hal,
  } = await usersIn(server, { Eve: 'UTC', Finn: 'UTC', Gus: 'UTC', Hal: 'UTC' });
  const neighbours = {
    eve,
    finn,
    group: await formGroup(eve, finn, Gus, Hal),
    chatId: await pair(eve, finn),
  };

  await server.restart({ SIGN_UP: 'invited' });
  const { token: inviteToken } = await inviteTo(eve, neighbours.group);
  const idToken = await provider.idToken('google', { sub: 'invited-friend' });
  const body = { provider: 'google', idToken, inviteToken } as const;
  const { token } = await server.stranger.call('signInWithProvider', { body });
  await new Client(server, token).call('acceptInvite', { params: { token: inviteToken } });
  await server.restart({ SIGN_UP: 'open' });

  await useMail(server, neighbours);
  await takeThingsBack(server, neighbours);
  await runTheGroup(neighbours, Gus, Hal);
  await bookHoliday(eve, '2027-01-11', '2027-01-14');
  await finn.call('updateMe', { body: { timezone: 'Europe/Berlin' } });
  await finn.saveRoutine({ paused: true });

  return neighbours;
}
