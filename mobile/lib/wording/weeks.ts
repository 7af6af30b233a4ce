import {
  type DayState,
  type Partner,
  type Standing,
  type Week,
  type Wrap,
  counted,
  formatDate,
  freeDaysOf,
  sessionsToHold,
} from '@fitness/core';

/** "2/3". An excused day counts as done, and a week that a holiday covers has no target to score against. */
export function weekScore({ sessions, excused, target }: Week): string {
  return target === 0 ? 'Covered' : `${sessions + excused}/${target}`;
}

/** What is in the score besides sessions, or null. */
export function scoreNote({ excused, holidays, sessionsPerWeek, target }: Week): string | null {
  const notes = [
    excused > 0 && `Includes ${counted(excused, 'excused day')}.`,
    holidays > 0 &&
      `Target lowered from ${sessionsPerWeek} to ${target} for ${counted(holidays, 'holiday day')}.`,
  ];
  return notes.filter(Boolean).join(' ') || null;
}

export function sessionsMissing({ sessions, excused, shortfall }: Week): string {
  return counted(shortfall, sessions + excused > 0 ? 'more session' : 'session');
}

export const PAUSED_SESSIONS =
  'Your routine is paused, so this week’s sessions add nothing to your streak until you resume it.';

function whenPaused({ week, today, paused, pausedThroughout }: Standing): string {
  if (!paused) {
    const isInReach = freeDaysOf(week, today).length >= week.shortfall;
    const gain = isInReach ? ` ${sessionsMissing(week)} would still add to it.` : '';
    return `Your paused days cover this week, so it cannot break your streak.${gain}`;
  }
  if (week.outcome === 'qualified')
    return 'This week counts, and your routine is paused until you resume it.';
  if (pausedThroughout && week.sessions > 0) return PAUSED_SESSIONS;
  if (week.outcome === 'paused') return 'Your routine is paused, so your streak stays as it is.';
  return 'Your routine is paused, but the pause came too late to cover this week.';
}

function todayStateOf({ week, today }: Standing): DayState | undefined {
  return week.days.find(({ date }) => date === today)?.state;
}

function whenOnTrack(standing: Standing): string {
  const { week } = standing;
  const missing = sessionsMissing(week);
  const todayState = todayStateOf(standing);
  const next = week.days.find(({ state }) => state === 'upcoming');
  const nextUp = next ? `, next on ${formatDate(next.date, 'EEEE')}` : '';

  if (todayState === 'done') return `${missing} to go${nextUp}.`;
  if (todayState === 'holiday') return `Enjoy your holiday: ${missing} to go${nextUp}.`;
  if (week.warmUp) return `Warm-up week: ${missing} will start your streak.`;
  if (standing.streak.current === 0 && standing.streak.best > 0)
    return `${missing} this week will begin a new streak.`;
  if (todayState === 'upcoming') return `Training day: ${missing} to go.`;
  return `${missing} to go${nextUp}.`;
}

/** One sentence on what a week that is not at risk still needs. */
export function weekNeeds(standing: Standing): string {
  const { week } = standing;
  if (standing.paused || week.outcome === 'paused') return whenPaused(standing);
  if (week.outcome === 'qualified') {
    return week.target === 0
      ? 'Your holiday covers this week, so it counts toward your streak.'
      : 'This week counts. Anything more is a bonus.';
  }
  return whenOnTrack(standing);
}

/** Whether a streak was running after these weeks, which are newest first. */
export function endInStreak(weeks: Week[]): boolean {
  return weeks.find(({ outcome }) => outcome !== 'paused')?.outcome === 'qualified';
}

/** Why a week counted or did not. */
export function weekReason(week: Week, hadStreak: boolean): string {
  const shortBy = `${counted(week.shortfall, 'session')} short`;
  switch (week.outcome) {
    case 'qualified':
      return week.target === 0
        ? 'A holiday covered the week, so it added to your streak.'
        : 'You reached the target.';
    case 'paused':
      return 'Your routine was paused, so it neither added to your streak nor broke it.';
    case 'open':
      return week.pausedDays > 0
        ? `It needs ${sessionsMissing(week)} to count, or ${sessionsToHold(week)} to leave your streak as it is.`
        : `It needs ${sessionsMissing(week)} to count.`;
    case 'missed':
      if (week.warmUp) return `Your first week was ${shortBy}, with no streak to lose.`;
      return hadStreak ? `It ended ${shortBy}, so the streak went back to 0.` : `It ended ${shortBy}.`;
  }
}

/** `isOutdated` when their day has ended since the app last heard. */
export type KnownPartner = Partner & { isOutdated?: boolean };

export function partnerWeek({ paused, covered, week, today, isOutdated }: KnownPartner): string {
  if (isOutdated) return `${weekScore(week)} on ${formatDate(today)}`;
  if (paused) return 'Paused';
  return covered ? 'Covered: on holiday' : `${weekScore(week)} this week`;
}

export function streakChange({ streakBefore, streakAfter }: Wrap): string {
  if (streakAfter === streakBefore) return 'No change';
  return `${streakAfter > streakBefore ? 'Up' : 'Down'} from ${streakBefore}`;
}
