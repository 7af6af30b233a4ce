import {
  type Routine,
  type Standing,
  changeRoutine,
  counted,
  formatDate,
  latestRoutine,
} from '@fitness/core';
import { type Training, standingWith } from '@/lib/training';
import { sessionsMissing } from '@/lib/wording/weeks';

export interface RoutinePreview {
  standing: Standing;
  /** What this week would need, then when each change starts. */
  notes: string[];
}

function weekNote({ week, paused, risk, streak }: Standing): string {
  const sessions = sessionsMissing(week);
  const cost = streak.current > 0 ? ' Your streak would end with it.' : '';
  if (week.outcome === 'qualified') return 'This week already counts.';
  if (week.outcome === 'paused') return 'The pause covers this week, so your streak is held.';
  if (paused)
    return `It is too late for a pause to cover this week: it needs ${sessions}, and only ${counted(week.pausedDays, 'day')} would be paused.${cost}`;
  if (risk === 'out-of-reach') return `This week needs ${sessions}, and too few days are left.${cost}`;
  return `This week needs ${sessions}.`;
}

export function previewRoutine(training: Training, routine: Routine): RoutinePreview {
  const { facts } = training.ledger;
  const history = changeRoutine(facts, routine, training.moment);
  const standing = standingWith(training, { ...facts, routine: history });
  const saved = facts.routine && latestRoutine(facts.routine);
  const { week } = standing;
  const targetFrom = history.targets.at(-1)?.from ?? week.monday;

  const notes = [weekNote(standing)];
  if (targetFrom > week.monday) {
    notes.push(
      `Your target of ${routine.sessionsPerWeek} starts on ${formatDate(targetFrom)}. This week keeps its target of ${week.sessionsPerWeek}.`,
    );
  } else if (week.sessionsPerWeek !== training.week.sessionsPerWeek) {
    notes.push(`Your target of ${routine.sessionsPerWeek} starts this week.`);
  }
  if (routine.trainingDays.join() !== saved?.trainingDays.join())
    notes.push('Your training days change from today.');
  if (routine.paused !== training.paused) {
    notes.push(
      routine.paused ? 'The pause starts today and lasts until you resume.' : 'Your routine resumes today.',
    );
  }
  return { standing, notes };
}
