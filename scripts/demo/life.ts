import { randomUUID } from 'node:crypto';
import {
  DAYS_IN_WEEK,
  DAY_MS,
  type DateString,
  HOUR_MS,
  MINUTE_MS,
  addDays,
  datesBetween,
  daysBetween,
  mondayOf,
  weekdayOf,
} from '@fitness/core';
import { instantIn, wallClockIn } from '../../server/src/platform/zones';
import { bookHoliday } from '../../server/src/testing/holidays';
import { askToSkip } from '../../server/src/testing/partners';
import { type Chance, inTurn } from './chance';
import { type Chat, type DemoGroup, type Member, othersIn, partnersOf } from './group';
import {
  CHEERS,
  GROUP_TALK,
  type Exchange,
  PARTNER_TALK,
  SKIP_NOTES,
  SKIP_REASONS,
  captionFor,
} from './lines';
import type { Happening } from './timeline';

const GROUP_TALKS_EVERY_MS = 1.5 * DAY_MS;
const PARTNERS_TALK_EVERY_MS = 9 * DAY_MS;
/** What came later than this before the end is left unread. */
const UNREAD_FOR_MS = 14 * HOUR_MS;
/** Photos are the slow part, so several upload at once. An unclaimed one is kept for a day. */
const UPLOAD_AHEAD_MS = 20 * HOUR_MS;
const HOLIDAY_DAYS = 6;
const HOLIDAY_EVERY_DAYS = 182;
const MOST_CHEERS = 2;
const CAPTION_CHANCE = 0.4;
const ANSWERS = ['approved', 'approved', 'declined', 'approved', 'unanswered'] as const;

export interface Life {
  group: DemoGroup;
  chance: Chance;
  fromMs: number;
  untilMs: number;
  photoOf(member: Member): Buffer;
  /** Have not trained yet on the last day. */
  leaveTodayOpen?: Member[];
}

const soonAfter = ({ chance }: Life, atMs: number): number => atMs + chance.between(3, 40) * MINUTE_MS;

async function checkIn({ group, chance }: Life, member: Member, photoKey: string): Promise<void> {
  const { person } = member;
  const draft = await person.draftCheckIn({ photoKey });
  const caption = chance.happens(CAPTION_CHANCE) ? captionFor(member.scene, draft.capturedAt) : null;
  await person.checkIn({ ...draft, caption });
  const { messages } = await person.call('listMessages', { params: group, query: { limit: 1 } });
  for (let cheers = chance.between(0, MOST_CHEERS); cheers > 0; cheers -= 1) {
    const body = { messageId: inTurn(messages, 0).id, emoji: chance.pick(CHEERS) };
    await chance.pick(othersIn(group, member)).person.call('addReaction', { body });
  }
}

function train(life: Life, member: Member, atMs: number): Happening {
  return {
    atMs: Math.max(life.fromMs, atMs - UPLOAD_AHEAD_MS),
    async act() {
      const upload = member.person.uploadPhoto(life.photoOf(member));
      return { atMs, act: async () => checkIn(life, member, await upload) };
    },
  };
}

function skip(life: Life, member: Member, date: DateString, atMs: number): Happening {
  const { group, chance } = life;
  const partner = chance.pick(partnersOf(group, member)).person;
  // Someone who never misses has earned a yes.
  const decision = member.misses === 0 ? 'approved' : chance.pick(ANSWERS);
  return {
    atMs,
    async act() {
      const { id } = await askToSkip(member.person, partner, date, chance.pick(SKIP_REASONS));
      if (decision === 'unanswered') return;
      const body = { decision, note: SKIP_NOTES[decision] };
      return {
        atMs: soonAfter(life, atMs),
        act: async () => void (await partner.call('decideSkip', { params: { id }, body })),
      };
    },
  };
}

/** Booked the day before. */
function goAway({ person, timezone }: Member, start: DateString): Happening {
  return {
    atMs: instantIn(timezone, addDays(start, -1), '23:59'),
    act: async () => void (await bookHoliday(person, start, addDays(start, HOLIDAY_DAYS - 1))),
  };
}

/** From the day after they signed up. */
function trainingOf(life: Life, member: Member): Happening[] {
  const { chance, fromMs, untilMs } = life;
  const { timezone, trainingDays } = member;
  const firstDate = addDays(wallClockIn(timezone, fromMs).date, 1);
  const lastDate = addDays(
    wallClockIn(timezone, untilMs).date,
    life.leaveTodayOpen?.includes(member) ? -1 : 0,
  );
  const dates = datesBetween(firstDate, lastDate);
  const departures = dates.filter(
    (date) => daysBetween(date, lastDate) % HOLIDAY_EVERY_DAYS === member.awayDaysAgo,
  );
  return dates.flatMap((date) => {
    if (departures.includes(date)) return [goAway(member, date)];
    if (departures.some((start) => start < date && daysBetween(start, date) < HOLIDAY_DAYS)) return [];
    const atMs = soonAfter(life, instantIn(timezone, date, member.trainsAt));
    const week = 1 + daysBetween(mondayOf(firstDate), mondayOf(date)) / DAYS_IN_WEEK;
    if (week % member.skipsEveryWeeks === 0 && weekdayOf(date) === trainingDays[1])
      return [skip(life, member, date, atMs)];
    const trains = trainingDays.includes(weekdayOf(date))
      ? !chance.happens(member.misses)
      : chance.happens(member.extras);
    return trains && atMs <= untilMs ? [train(life, member, atMs)] : [];
  });
}

function exchange(life: Life, chat: Chat, [opener, reply]: Exchange, atMs: number): Happening {
  const speaker = life.chance.pick(chat.members);
  const replier = life.chance.pick(othersIn(chat, speaker));
  const send = async ({ person }: Member, body: string, replyToId?: string): Promise<string> => {
    const id = randomUUID();
    await person.call('sendMessage', { body: { id, chatId: chat.chatId, body, replyToId } });
    return id;
  };
  return {
    atMs,
    async act() {
      const openerId = await send(speaker, opener);
      return {
        atMs: soonAfter(life, atMs),
        async act() {
          const messageId = await send(replier, reply, openerId);
          await speaker.person.call('addReaction', { body: { messageId, emoji: '❤️' } });
        },
      };
    },
  };
}

/** Counted back from the end, so that every chat has something recent. */
function talkIn(life: Life, chat: Chat, lines: Exchange[], everyMs: number): Happening[] {
  const { chance, fromMs, untilMs } = life;
  const firstLine = chance.between(0, lines.length);
  return Array.from({ length: Math.floor((untilMs - fromMs) / everyMs) }, (_, turn) => {
    const atMs = untilMs - turn * everyMs - chance.between(60, 300) * MINUTE_MS;
    return exchange(life, chat, inTurn(lines, firstLine + turn), atMs);
  });
}

async function readEverything(group: DemoGroup): Promise<void> {
  for (const { chatId, members } of [group, ...group.partnerships]) {
    for (const { person } of members) {
      const params = { chatId };
      const { changeSeq } = await person.call('listMessages', { params, query: { limit: 1 } });
      await person.call('markChatRead', { params, body: { seq: changeSeq } });
    }
  }
  for (const { person } of group.members)
    await person.call('markNotificationsRead', { body: { position: Number.MAX_SAFE_INTEGER } });
}

/** What a group does over a stretch of time, all of it through the API. */
export function happeningsOf(life: Life): Happening[] {
  const { group, untilMs } = life;
  return [
    ...group.members.flatMap((member) => trainingOf(life, member)),
    ...talkIn(life, group, GROUP_TALK, GROUP_TALKS_EVERY_MS),
    ...group.partnerships.flatMap((chat) => talkIn(life, chat, PARTNER_TALK, PARTNERS_TALK_EVERY_MS)),
    { atMs: untilMs - UNREAD_FOR_MS, act: () => readEverything(group) },
  ];
}
