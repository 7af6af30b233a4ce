import {
  type Basis,
  type RouteRequest,
  type Standing,
  counted,
  formatDate,
  sessionsToHold,
} from '@fitness/core';
import { sessionsMissing } from './weeks';

/** Monday first. `day` is the routine's number for it. */
export const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'].map(
  (name, index) => ({ day: (index + 1) % 7, name, short: name.slice(0, 3) }),
);

/** "Mon, Wed, Fri". */
export function listDays(trainingDays: number[]): string {
  const picked = WEEKDAYS.filter(({ day }) => trainingDays.includes(day));
  return picked.length === WEEKDAYS.length ? 'Every day' : picked.map(({ short }) => short).join(', ');
}

export const HARMLESS_ON_MONDAY = 'Wait until Monday, and this week stays as it is.';

export function previewedWeekNote({ week, paused, risk, streak }: Standing): string {
  const sessions = sessionsMissing(week);
  const cost = streak.current > 0 ? ' Your streak would end with it.' : '';
  if (week.outcome === 'qualified') return 'This week already counts.';
  if (week.outcome === 'paused') return 'The pause covers this week, so your streak is held.';
  if (paused)
    return `It is too late for a pause to cover this week: it needs ${sessions}, and only ${counted(week.pausedDays, 'day')} would be paused.${cost}`;
  if (risk === 'out-of-reach') return `This week needs ${sessions}, and too few days are left.${cost}`;
  if (week.pausedDays > 0)
    return `With your paused days, it takes ${counted(sessionsToHold(week), 'session')} to cover this week.`;
  return `This week needs ${sessions}.`;
}

/** When each part of an edit starts. */
export function startNotes(
  { only = [], sessionsPerWeek, paused }: RouteRequest<'saveRoutine'>['body'],
  before: Standing,
  { week, ledger }: Standing & Basis,
): string[] {
  const targetFrom = ledger.facts.routine?.targets.at(-1)?.from ?? week.monday;
  const notes = [];
  if (targetFrom > week.monday) {
    notes.push(
      `Your target of ${sessionsPerWeek} starts on ${formatDate(targetFrom)}. This week keeps its target of ${week.sessionsPerWeek}.`,
    );
  } else if (week.sessionsPerWeek !== before.week.sessionsPerWeek) {
    notes.push(`Your target of ${sessionsPerWeek} starts this week.`);
  }
  if (only.includes('trainingDays')) notes.push('Your training days change from today.');
  if (only.includes('paused'))
    notes.push(paused ? 'The pause starts today and lasts until you resume.' : 'Your routine resumes today.');
  return notes;
}
