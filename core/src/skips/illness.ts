import type { DateString } from '../time/dates';
import type { Moment } from '../training/facts';
import type { Ledger } from '../training/ledger';
import { isWeekLost, standingOf } from '../training/standing';
import { sessionsToHold } from '../training/weeks';
import { firstSkippableDate, skipObstacleOf } from './rules';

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

export function illnessAdviceOf(ledger: Ledger, moment: Moment, hasPartner: boolean): IllnessAdvice {
  const { facts } = ledger;
  const standing = standingOf(ledger, moment);
  const { week } = standing;
  if (isWeekLost(standing)) return { remedy: 'lost' };
  if (week.outcome !== 'open') return { remedy: 'safe' };

  const trainingDay = week.days.find(
    ({ date, state }) => state === 'upcoming' && !skipObstacleOf(facts, date, moment),
  );
  const skipDate = hasPartner ? (trainingDay?.date ?? firstSkippableDate(facts, moment)) : undefined;
  return skipDate && sessionsToHold(week) === 1
    ? { remedy: 'skip', skipDate }
    : { remedy: 'pause', skipDate };
}
