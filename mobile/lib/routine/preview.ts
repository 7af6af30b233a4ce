import type { Routine, Standing } from '@fitness/core';
import { type Training, trainingAfter } from '@/lib/training';
import { arrivalNote } from '@/lib/wording/outbox';
import { previewedWeekNote, startNotes } from '@/lib/wording/routine';
import { routineChange } from './change';

interface RoutinePreview {
  standing: Standing;
  /** What this week would need, then when each change starts. */
  notes: string[];
}

export function previewRoutine(training: Training, routine: Routine, online: boolean): RoutinePreview {
  const change = routineChange(training, routine);
  const standing = trainingAfter(training, change);
  const notes = [previewedWeekNote(standing), ...startNotes(change.request.body, training, standing)];
  return { standing, notes: online ? notes : [...notes, arrivalNote(training.today)] };
}
