import { type CalendarDay, type DateString, type DayState, formatDate, sundayOf } from '@fitness/core';

export const DAY_STATE_NAMES: Record<DayState, string> = {
  done: 'Done',
  excused: 'Excused',
  holiday: 'Holiday',
  paused: 'Paused',
  missed: 'Missed',
  upcoming: 'Upcoming',
  rest: 'Rest',
};

const DAY_STATE_MEANINGS: Record<DayState, string> = {
  done: 'This day counted toward its week.',
  excused: 'A partner approved your skip, so this day counts toward its week.',
  holiday: 'A holiday lowers the week’s target by one session.',
  paused: 'Your routine is paused on this day.',
  missed: 'A training day with no counted check-in.',
  upcoming: 'A training day. Check in when you get there.',
  rest: 'A rest day. A check-in counts on these too.',
};

export function longDate(date: DateString): string {
  return formatDate(date, 'EEEE d MMMM');
}

/** For a screen reader: "Monday 4 January, today, done". */
export function dayLabel(date: DateString, state: DayState | undefined, isToday: boolean): string {
  return [longDate(date), isToday && 'today', state].filter(Boolean).join(', ');
}

export function dayMeaning({ state, weekQualified }: CalendarDay, isUnsent: boolean): string {
  if (isUnsent) return 'This day counts once your check-in is sent.';
  return state === 'missed' && weekQualified
    ? 'No counted check-in on this day, but the week still counted.'
    : DAY_STATE_MEANINGS[state];
}

/** "4 – 10 Jan", "25 Jan – 1 Feb", with the year when it is not today's. */
export function weekDates(monday: DateString, today: DateString): string {
  const sunday = sundayOf(monday);
  const start = formatDate(monday, monday.slice(0, 7) === sunday.slice(0, 7) ? 'd' : 'd MMM');
  return `${start} – ${formatDate(sunday, sunday.slice(0, 4) === today.slice(0, 4) ? 'd MMM' : 'd MMM yyyy')}`;
}
