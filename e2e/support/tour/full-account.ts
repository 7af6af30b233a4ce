import { randomUUID } from 'node:crypto';
import { DAY_MS, LIMITS } from '@fitness/core';
import { addOffer } from '../../../server/src/features/offers/offers';
import { type Person, type TestServer, northOfGym } from '../../../server/src/testing';
import { findContacts } from '../../../server/src/testing/contacts';
import { type TestGroup, inviteTo, join } from '../../../server/src/testing/groups';
import { bookHoliday } from '../../../server/src/testing/holidays';
import { question, react, say } from '../../../server/src/testing/messages';
import { askToSkip, decide, pair } from '../../../server/src/testing/partners';
import type { TickingClock } from '../clock';
import { goToDay, signUpWithoutPlace, trainOn } from '../training';

type Server = TestServer<TickingClock>;

export interface FullAccount {
  me: Person;
  group: TestGroup;
  partnerChatId: string;
  partnerId: string;
  placeId: string;
  skipId: string;
  inviteToken: string;
}

const longest = (name: string): string => name.padEnd(LIMITS.nameCharacters, 'w');
const [MY_NUMBER, THEIR_NUMBER] = ['+447400123456', '+447400654321'];

const signUp = (server: Server, name: string): Promise<Person> => signUpWithoutPlace(server, longest(name));

/** Wednesday of the second week, with something on every screen and every name at its longest. */
export async function fillAccount(server: Server): Promise<FullAccount> {
  const me = await signUp(server, 'Alexandria Montgomery-Featherstonehaugh');
  const partner = await signUp(server, 'Bartholomew Oluwaseun Vanderbilt-Okonkwo');
  const away = await signUp(server, 'Wolfeschlegelsteinhausenbergerdorff');
  const blocked = await signUp(server, 'Christopher Maximilian Rutherford-Barlow');
  const contact = await signUp(server, 'Guadalupe Esperanza Villanueva-Rodriguez');
  const place = await me.savePlace({ name: longest('Northumberland Strength and Conditioning') });
  await partner.savePlace({ name: longest('Kensington Municipal Swimming Baths East') });
  const partnerChatId = await pair(me, partner);
  await pair(me, away);
  const name = longest('The Unreasonably Early Kettlebell Circle');
  const group = await me.call('createGroup', { body: { id: randomUUID(), name } });
  for (const person of [partner, away, contact]) await join(person, group);
  await pair(me, blocked);
  await me.call('blockUser', { params: { userId: blocked.id } });
  await findContacts(me, MY_NUMBER, THEIR_NUMBER);
  await findContacts(contact, THEIR_NUMBER, MY_NUMBER);
  await contact.call('requestPartnership', { params: { userId: me.id } });

  await decide(partner, await askToSkip(me, partner, '2027-01-08', 'A wedding'));
  await away.checkIn();
  await trainOn(server, me, ['2027-01-04', '2027-01-06']);
  await bookHoliday(away, '2027-01-12', '2027-01-16');
  await bookHoliday(me, '2027-01-25', '2027-02-03');
  await trainOn(server, partner, ['2027-01-11']);
  await server.runJobs();
  await trainOn(server, me, ['2027-01-12']);
  goToDay(server, '2027-01-13');
  await me.checkIn(northOfGym(1000));
  await question(
    away,
    group.chatId,
    await partner.checkIn({ caption: longest('Forty lengths, then a sauna') }),
  );
  await askToSkip(me, partner, '2027-01-15');
  const skip = await askToSkip(partner, me, '2027-01-15', 'Helping my sister move house, up five floors');
  for (const chatId of [partnerChatId, group.chatId]) {
    const message = await say(partner, chatId, 'Who is in for hill sprints before work tomorrow?');
    await react(me, message);
    await say(me, chatId, 'Count me in', message.id);
  }
  const offer = { brand: longest('Example Running Shoes'), text: '20% off', code: 'STRIDE20' };
  await addOffer(server.services.db, { ...offer, expiresAtMs: server.clock.nowMs() + DAY_MS });
  await server.runJobs();

  const { token: inviteToken } = await inviteTo(contact, group);
  return { me, group, partnerChatId, partnerId: partner.id, placeId: place.id, skipId: skip.id, inviteToken };
}
