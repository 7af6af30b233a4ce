import {
  type Contender,
  type DateString,
  type LeaderboardRow,
  type Placing,
  type Week,
  addWeeks,
  isOnHoliday,
  isPaused,
  mondayOf,
  rankContenders,
  scoreIn,
  standingOf,
  streakIncluding,
  weekOf,
} from '@fitness/core';
import type { GroupMember } from '../../domain/groups/groups';
import { personOf } from '../../domain/training/users';

export type RankedMember = Contender & Placing & { member: GroupMember };

/** The week in which a member joined counts whole, and they are absent from earlier ones. */
export function rankGroup(members: GroupMember[], monday: DateString): RankedMember[] {
  const nextMonday = addWeeks(monday, 1);
  return rankContenders(
    members
      .filter(({ joinedOn }) => joinedOn < nextMonday)
      .map((member) => ({ member, joinOrder: member.joinedSeq, ...scoreIn(member.ledger.facts, monday) })),
  );
}

/** In a member's current week the badge says how things are today; in any other, how the week went. */
function absenceOf({ ledger, moment }: GroupMember, week: Week): LeaderboardRow['absence'] {
  const isCurrent = week.monday === mondayOf(moment.today);
  if (isCurrent ? isOnHoliday(ledger, moment) : week.holidays > 0) return 'away';
  return (isCurrent ? isPaused(ledger.facts.routine) : week.outcome === 'paused') ? 'paused' : null;
}

/** Each member's ledger must reach back to `monday`. */
export function tableOf(members: GroupMember[], monday: DateString): LeaderboardRow[] {
  return rankGroup(members, monday).map(({ member, rank, checkIns, lastCapturedAtMs, lostTieBy }) => {
    const { ledger, moment } = member;
    const isAhead = monday > moment.today;
    // When someone will be away from home is not the group's to know in advance.
    const facts = isAhead ? { ...ledger.facts, holidays: [], excusedDates: [] } : ledger.facts;
    const week = weekOf(facts, monday, moment);
    const streak = isAhead ? standingOf(ledger, moment).streak : streakIncluding(ledger, week, moment);
    return {
      rank,
      checkIns,
      lastCapturedAtMs,
      lostTieBy,
      days: week.days.map(({ state }) => state),
      target: week.target,
      streak: streak.current,
      absence: absenceOf(member, week),
      // Last, because V8 builds an object that starts with a spread ten times as slowly.
      ...personOf(member),
    };
  });
}
