import { firstSkippableDate, isWeekLost, sessionsToHold, skipObstacleOf } from '@fitness/core';
import type { Training } from '@/lib/training';
import type { IllnessAdvice } from '@/lib/wording/home';

export function illnessAdviceOf(training: Training, hasPartner: boolean): IllnessAdvice {
  const { week, moment } = training;
  const { facts } = training.ledger;
  if (isWeekLost(training)) return { remedy: 'lost' };
  if (week.outcome !== 'open') return { remedy: 'safe' };

  const trainingDay = week.days.find(
    ({ date, state }) => state === 'upcoming' && !skipObstacleOf(facts, date, moment),
  );
  const skipDate = hasPartner ? (trainingDay?.date ?? firstSkippableDate(facts, moment)) : undefined;
  return skipDate && sessionsToHold(week) === 1
    ? { remedy: 'skip', skipDate }
    : { remedy: 'pause', skipDate };
}
