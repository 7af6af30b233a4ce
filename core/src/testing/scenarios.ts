import { type DateString, addDays, mondayOf } from '../time/dates';
import { type Facts, type Moment, NO_FACTS, type Session } from '../training/facts';
import { type Routine, changeRoutine } from '../training/routine';
import { type Standing, standingOf } from '../training/standing';

/** The Monday of 2027-W01. */
export const FIRST_MONDAY = '2027-01-04';

const MON_WED_FRI: Routine = {
  trainingDays: [1, 3, 5],
  sessionsPerWeek: 3,
  reminderTime: '18:00',
  paused: false,
};

export function noonOn(today: DateString): Moment {
  return { today, nowMs: Date.parse(`${today}T12:00Z`), openFrom: mondayOf(today) };
}

export function sessionOn(date: DateString): Session {
  return { date, capturedAtMs: noonOn(date).nowMs, timezone: 'UTC' };
}

/** The facts after saving Monday, Wednesday and Friday, with these changes, on that date. */
export function saving(facts: Facts, date: DateString, changes: Partial<Routine> = {}): Facts {
  return { ...facts, routine: changeRoutine(facts, { ...MON_WED_FRI, ...changes }, noonOn(date)) };
}

/**
 * Facts from a picture with a letter for each day from `FIRST_MONDAY`, when the routine was set: Done, Excused,
 * Holiday, Paused from here, Resumed here, or "." for nothing. Spaces part the weeks.
 */
export function diary(picture: string, routine: Partial<Routine> = {}): Facts {
  const marks = [...picture.replaceAll(' ', '')];
  return marks.reduce(
    (facts, mark, index): Facts => {
      const date = addDays(FIRST_MONDAY, index);
      if (mark === 'D') return { ...facts, sessions: [...facts.sessions, sessionOn(date)] };
      if (mark === 'E') return { ...facts, excusedDates: [...facts.excusedDates, date] };
      if (mark === 'H') return { ...facts, holidays: [...facts.holidays, { start: date, end: date }] };
      return mark === '.' ? facts : saving(facts, date, { ...routine, paused: mark === 'P' });
    },
    saving(NO_FACTS, FIRST_MONDAY, routine),
  );
}

export function standingOn(today: DateString, facts: Facts): Standing {
  return standingOf({ settled: null, facts }, noonOn(today));
}

/** The standing on a diary's last day. */
export function standingAfter(picture: string): Standing {
  return standingOn(addDays(FIRST_MONDAY, picture.replaceAll(' ', '').length - 1), diary(picture));
}
