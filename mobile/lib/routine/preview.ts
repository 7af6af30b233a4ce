import { type Routine, type Standing, formatDate, latestRoutine } from '@fitness/core';
import { type Training, trainingAfter } from '@/lib/training';
import { arrivalNote } from '@/lib/wording/outbox';
import { previewedWeekNote } from '@/lib/wording/routine';
import { routineChange } from './change';

interface RoutinePreview {
  standing: Standing;
  /** What this week would need, then when each change starts. */
  notes: string[];
}

export function previewRoutine(training: Training, routine: Routine, online: boolean): RoutinePreview {
  const { facts } = training.ledger;
  const standing = trainingAfter(training, routineChange(training, routine));
  const saved = facts.routine && latestRoutine(facts.routine);
  const { week } = standing;
  const targetFrom = standing.ledger.facts.routine?.targets.at(-1)?.from ?? week.monday;

  const notes = [previewedWeekNote(standing)];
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
  if (!online) notes.push(arrivalNote(training.today));
  return { standing, notes };
}
