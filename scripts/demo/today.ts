import { type GroupSummary, nextVisitFromMs } from '@fitness/core';
import type { Clock } from '../../server/src/platform/clock';
import { cardOf, question, say } from '../../server/src/testing/messages';
import { nudge } from '../../server/src/testing/partners';
import type { Chance } from './chance';
import type { Member } from './group';
import { CHEERS, RELUCTANCE, captionFor } from './lines';
import { drawPhoto } from './photos';

const TRAINING = ['Tom', 'Diego', 'Zara', 'Maya'];
/** A partner who has not trained yet, so that the visitor has someone to nudge. */
const RELUCTANT = 'Hana';
const QUESTIONED = 'Zara';
const EXPLORER = 'Tom';
const NEW_PLACE = 'Quarry Baths';

/** Their history stops at yesterday, since today is played here. */
export const PLAYING_TODAY = [...TRAINING, RELUCTANT];

async function secondPlaceOf({ person }: Member): Promise<string> {
  const { places } = await person.call('listPlaces');
  return (places.find(({ name }) => name === NEW_PLACE) ?? (await person.savePlace({ name: NEW_PLACE }))).id;
}

/** Not yet, if they have trained on their own date or in the last hours. */
async function wouldCount({ person }: Member, nowMs: number): Promise<boolean> {
  const { today, ledger } = await person.call('getHome');
  return nextVisitFromMs(ledger.facts) <= nowMs && ledger.facts.sessions.every(({ date }) => date !== today);
}

/** What the crew does on every day of the visitor's, in order. A step that is already done does nothing. */
export function todaysSteps(members: Member[], chance: Chance, clock: Clock): (() => Promise<void>)[] {
  const named = (name: string): Member => {
    const member = members.find(({ firstName }) => firstName === name);
    if (!member) throw new Error(`${name} is not in the demo's crew`);
    return member;
  };
  // Maya shares the visitor's zone, so she sees the same day.
  const maya = named('Maya').person;
  const firstTake = chance.between(0, 11);

  async function train(member: Member, take: number, { chatId }: GroupSummary): Promise<void> {
    const { person, scene, firstName } = member;
    const photoKey = await person.uploadPhoto(await drawPhoto(member, chance, take));
    const placeId = firstName === EXPLORER ? await secondPlaceOf(member) : undefined;
    const draft = await person.draftCheckIn({ photoKey, placeId });
    const checkIn = await person.checkIn({ ...draft, caption: captionFor(scene, draft.capturedAt) });
    const { id: messageId } = await cardOf(person, chatId, checkIn);
    for (const fan of ['Jonas', 'Priya', 'Hana'])
      await named(fan).person.call('addReaction', { body: { messageId, emoji: chance.pick(CHEERS) } });
    if (firstName !== QUESTIONED || !checkIn.counted) return;
    await question(named('Jonas').person, chatId, checkIn);
    await say(named('Jonas').person, chatId, 'Not a speck of chalk on those hands 🤔', messageId);
  }

  const checkIns = TRAINING.map(named).map((member, index) => async () => {
    const [group] = (await maya.call('listGroups')).groups;
    if (!group || group.todaysCheckIns.some(({ userId }) => userId === member.person.id)) return;
    if (await wouldCount(member, clock.nowMs())) await train(member, firstTake + index, group);
  });

  async function callOnVisitor(): Promise<void> {
    const visitor = named('Alex').person;
    const seenBy = async ({ person }: Member) =>
      (await person.call('listPartners')).partners.find(({ userId }) => userId === visitor.id);
    if ((await seenBy(named('Maya')))?.nudge !== 'ready') return;
    await nudge(maya, visitor);
    const chat = await seenBy(named(RELUCTANT));
    if (chat) await say(named(RELUCTANT).person, chat.chatId, chance.pick(RELUCTANCE));
  }

  return [...checkIns, callOnVisitor];
}
