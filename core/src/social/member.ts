import { z } from 'zod';
import type { Moment } from '../training/facts';
import type { Ledger } from '../training/ledger';
import { standingOf } from '../training/standing';
import { weekSchema } from '../training/weeks';

export const DELETED_USER = 'Deleted user';
export const FORMER_PARTNER = 'A former partner';

export const personSchema = z.object({
  userId: z.string(),
  displayName: z.string(),
  /** A path on this server, which needs the token, or the full address of a sign-in provider's picture. */
  avatarUrl: z.string().nullable(),
});
export type Person = z.infer<typeof personSchema>;

/** What a partner sees of someone's training. */
export const sharedStandingSchema = z.object({
  today: z.string(),
  streak: z.number(),
  week: weekSchema,
  paused: z.boolean(),
  /** A holiday covers their today. */
  covered: z.boolean(),
  risk: z.enum(['add-a-day', 'last-chance', 'out-of-reach']).nullable(),
});
export type SharedStanding = z.infer<typeof sharedStandingSchema>;

export function isOnHoliday({ facts }: Ledger, { today }: Moment): boolean {
  return facts.holidays.some(({ start, end }) => start <= today && today <= end);
}

export function sharedStandingOf(ledger: Ledger, moment: Moment): SharedStanding {
  const { today, streak, week, paused, risk } = standingOf(ledger, moment);
  return { today, streak: streak.current, week, paused, covered: isOnHoliday(ledger, moment), risk };
}
