import {
  type DateString,
  type Standing,
  counted,
  describeOwnRisk,
  formatDate,
  sessionsToHold,
} from '@fitness/core';
import type { SurfaceTone } from '@/lib/theme';
import { type KnownPartner, partnerWeek, weekNeeds } from './weeks';

/** Whether today has a session, and whether the server has it yet. */
export type SessionDelivery = 'none' | 'waiting' | 'confirmed';

interface WeekStatus {
  title?: string;
  body: string;
  /** Left out on an ordinary day. */
  tone?: SurfaceTone;
}

/** All that Home says in words about my week. `lostStreak` is the length of one that ended last week, or 0. */
export function weekStatus(standing: Standing, session: SessionDelivery, lostStreak: number): WeekStatus {
  const { week, paused } = standing;
  if (session === 'waiting')
    return { tone: 'primary', title: 'Almost there', body: 'Today counts once your check-in is sent.' };

  const risk = standing.risk && describeOwnRisk(standing.risk, standing);
  const body = risk?.body ?? weekNeeds(standing);
  if (session === 'confirmed') return { tone: 'success', title: 'Today is done', body };
  if (lostStreak > 0 && week.sessions === 0 && !paused)
    return { tone: 'primary', title: `Your ${lostStreak}-week streak ended. It happens.`, body };
  return risk ? { tone: week.warmUp ? 'info' : 'warning', ...risk } : { body };
}

/** A partner's week in a few words. */
export function partnerStatus(partner: KnownPartner): string {
  switch (partner.risk) {
    case 'add-a-day':
      return `At risk: ${sessionsToHold(partner.week)} to go`;
    case 'last-chance':
      return `Last chance: ${sessionsToHold(partner.week)} to go`;
    case 'out-of-reach':
      return 'Week out of reach';
    case null:
      return partnerWeek(partner);
  }
}

/**
 * What holds this week for someone who cannot train again in it.
 * - `safe`, `lost`: nothing is needed, or nothing would help.
 * - `skip`: one excused day completes the week, which a pause would only hold.
 * - `pause`: one day is not enough, or nobody can excuse it. A `skipDate` still helps with a short illness.
 */
export type IllnessAdvice =
  | { remedy: 'safe' | 'lost'; skipDate?: never }
  | { remedy: 'skip'; skipDate: DateString }
  | { remedy: 'pause'; skipDate: DateString | undefined };

export function illnessNote({ remedy, skipDate }: IllnessAdvice, { week, today }: Standing): string {
  switch (remedy) {
    case 'safe':
      return 'This week needs nothing more, so rest. Pause only if it may last into next week.';
    case 'lost':
      return 'Neither a skip nor a pause can cover this week now. A pause still stops reminders until you are well.';
    case 'skip':
      return `If a partner excuses ${skipDate === today ? 'today' : formatDate(skipDate, 'EEEE')}, this week needs nothing more. Pause if it may last longer.`;
    case 'pause':
      return skipDate
        ? `A pause covers this whole week. If it is only for a day, a skip stands in for one of your ${counted(sessionsToHold(week), 'session')}.`
        : 'A pause covers this whole week, so rest.';
  }
}
