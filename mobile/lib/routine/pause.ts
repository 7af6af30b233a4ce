import { latestRoutine } from '@fitness/core';
import { saveChange } from '@/lib/outbox/save-change';
import type { Training } from '@/lib/training';
import { routineChange } from './change';

/** A pause can cost nothing, so it needs no `StreakGuard`. */
export function pauseRoutine(training: Training): void {
  const { routine } = training.ledger.facts;
  if (routine)
    saveChange(routineChange(training, { ...latestRoutine(routine), paused: true }), 'Routine paused');
}
