import { type DateString, addDays, addWeeks, laterOf, mondayOf } from '../time/dates';
import { type TimeString, WEEK_CLOSES_AT } from '../time/wall-clock';
import type { Facts, Moment, RoutineHistory } from './facts';
import { sessionsPerWeekIn, weekOf } from './weeks';

/** The routine as the user last saved it. */
export interface Routine {
  trainingDays: number[];
  sessionsPerWeek: number;
  reminderTime: string;
  paused: boolean;
}

export const ROUTINE_FIELDS = ['trainingDays', 'sessionsPerWeek', 'reminderTime', 'paused'] as const;

export interface RoutineEdit extends Routine {
  /** The fields that the user changed. The others may be out of date on their device, so they stay as they are. */
  only?: (keyof Routine)[];
}

export function isPaused(history: RoutineHistory | null): boolean {
  return history?.pauses.at(-1)?.liftedOn === null;
}

export function latestRoutine(history: RoutineHistory): Routine {
  return {
    trainingDays: history.schedules.at(-1)?.trainingDays ?? [],
    sessionsPerWeek: history.targets.at(-1)?.sessionsPerWeek ?? 0,
    reminderTime: history.reminderTime,
    paused: isPaused(history),
  };
}

/** Today, unless a change of zone has put today in a week that is already closed. */
export function firstChangeableDate({ today, openFrom }: Moment): DateString {
  return laterOf(today, openFrom);
}

/** Like a check-in, a change that waited on a phone keeps its day if it arrives early the next morning. */
export function momentOfChange(moment: Moment, localTime: TimeString, madeOn?: DateString): Moment {
  const keepsItsDay = madeOn === addDays(moment.today, -1) && localTime < WEEK_CLOSES_AT;
  return keepsItsDay ? { ...moment, today: madeOn } : moment;
}

function changedSchedules(
  { schedules }: RoutineHistory,
  trainingDays: number[],
  from: DateString,
): RoutineHistory['schedules'] {
  if (schedules.at(-1)?.trainingDays.join() === trainingDays.join()) return schedules;
  return [...schedules.filter((schedule) => schedule.from < from), { from, trainingDays }];
}

function changedTargets(
  facts: Facts,
  history: RoutineHistory,
  sessionsPerWeek: number,
  moment: Moment,
): RoutineHistory['targets'] {
  if (history.targets.at(-1)?.sessionsPerWeek === sessionsPerWeek) return history.targets;

  const week = weekOf(facts, mondayOf(firstChangeableDate(moment)), moment);
  const isHigher = sessionsPerWeek > sessionsPerWeekIn(history, week.monday);
  const startsThisWeek = isHigher ? week.outcome !== 'qualified' : week.warmUp;
  const from = startsThisWeek ? week.monday : addWeeks(week.monday, 1);

  const earlier = history.targets.filter((target) => target.from < from);
  return earlier.at(-1)?.sessionsPerWeek === sessionsPerWeek
    ? earlier
    : [...earlier, { from, sessionsPerWeek }];
}

function changedPauses(history: RoutineHistory, paused: boolean, from: DateString): RoutineHistory['pauses'] {
  if (paused === isPaused(history)) return history.pauses;
  if (paused) return [...history.pauses, { start: from, liftedOn: null }];
  return history.pauses
    .map((pause) => ({ start: pause.start, liftedOn: pause.liftedOn ?? from }))
    .filter(({ start, liftedOn }) => start < liftedOn);
}

function routineAfter(history: RoutineHistory | null, { only, ...routine }: RoutineEdit): Routine {
  if (!history || !only) return routine;
  return { ...latestRoutine(history), ...Object.fromEntries(only.map((field) => [field, routine[field]])) };
}

/** The history after an edit. Days and weeks that are over keep what they had. */
export function changeRoutine(facts: Facts, edit: RoutineEdit, moment: Moment): RoutineHistory {
  const history = facts.routine;
  const { trainingDays, sessionsPerWeek, reminderTime, paused } = routineAfter(history, edit);
  if (!history) {
    const { today } = moment;
    return {
      startedOn: today,
      reminderTime,
      schedules: [{ from: today, trainingDays }],
      targets: [{ from: mondayOf(today), sessionsPerWeek }],
      pauses: paused ? [{ start: today, liftedOn: null }] : [],
    };
  }

  const from = firstChangeableDate(moment);
  return {
    startedOn: history.startedOn,
    reminderTime,
    schedules: changedSchedules(history, trainingDays, from),
    targets: changedTargets(facts, history, sessionsPerWeek, moment),
    pauses: changedPauses(history, paused, from),
  };
}

/** A routine that was set moments ago in a zone further east must not start tomorrow in the new one. */
export function startedBy(history: RoutineHistory, { today: date, openFrom }: Moment): RoutineHistory {
  if (history.startedOn <= date || date < openFrom) return history;
  const backdated = <Version extends { from: DateString }>(
    versions: Version[],
    from: DateString,
  ): Version[] => versions.map((version, index) => (index === 0 ? { ...version, from } : version));
  return {
    ...history,
    startedOn: date,
    schedules: backdated(history.schedules, date),
    targets: backdated(history.targets, mondayOf(date)),
    pauses: history.pauses.map((pause) =>
      pause.start === history.startedOn ? { ...pause, start: date } : pause,
    ),
  };
}
