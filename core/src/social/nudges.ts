import type { DateString } from '../time/dates';
import { dayStateOf } from '../training/days';
import type { Facts, Moment } from '../training/facts';

export const NUDGE_STATES = ['ready', 'sent', 'not-needed'] as const;
export type NudgeState = (typeof NUDGE_STATES)[number];

/** Whether a partner can be nudged. The facts, the moment and the date of my last nudge are all the partner's. */
export function nudgeStateOf(facts: Facts, moment: Moment, lastNudgedOn: DateString | null): NudgeState {
  const day = dayStateOf(facts, moment.today, moment);
  if (day !== 'upcoming' && day !== 'rest') return 'not-needed';
  return lastNudgedOn !== null && lastNudgedOn >= moment.today ? 'sent' : 'ready';
}
