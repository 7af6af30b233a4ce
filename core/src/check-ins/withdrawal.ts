import { z } from 'zod';
import { skipsLeft } from '../skips/rules';
import { MINUTE_MS } from '../time/durations';
import { firstOpenMonday, wallClockWithOffset } from '../time/wall-clock';
import { type Facts, type Moment, sessionSchema } from '../training/facts';
import { countingVerdict, withSession } from './verdict';

/** The date that a withdrawn session leaves empty, and what could fill it. */
export const vacancySchema = z.object({
  date: z.string(),
  /** The date's other verified check-ins, earliest first. */
  others: z.array(sessionSchema),
  /** An approved skip was withdrawn because the date had a session. */
  displacedSkip: z.boolean(),
});
export type Vacancy = z.infer<typeof vacancySchema>;

/** The facts once a session is withdrawn. The next check-in that could count takes over, or else the skip returns. */
export function withoutSession(
  facts: Facts,
  { date, others, displacedSkip }: Vacancy,
  moment: Moment,
): Facts {
  const emptied = { ...facts, sessions: facts.sessions.filter((session) => session.date !== date) };
  const successor = others.find((other) => countingVerdict(other, emptied.sessions, moment) === 'counted');
  if (successor) return withSession(emptied, successor);
  const skipReturns = displacedSkip && skipsLeft(facts, date) > 0;
  return skipReturns ? { ...emptied, excusedDates: [...facts.excusedDates, date] } : emptied;
}

/** By the clock that it was taken by, which is all that others know of its author's zone. */
export function isInOpenWeek(
  { date, localTime, capturedAt }: { date: string; localTime: string; capturedAt: string },
  nowMs: number,
): boolean {
  const offsetMinutes = Math.ceil((Date.parse(`${date}T${localTime}Z`) - Date.parse(capturedAt)) / MINUTE_MS);
  return date >= firstOpenMonday(wallClockWithOffset(nowMs, offsetMinutes));
}
