import { type Routine, latestRoutine } from '@fitness/core';
import type { Training } from '@/lib/training';
import type { Change } from '@/stores/write-requests';

export function routineChange({ ledger, today }: Training, routine: Routine): Change<'saveRoutine'> {
  const saved = ledger.facts.routine && latestRoutine(ledger.facts.routine);
  const changesTarget = routine.sessionsPerWeek !== saved?.sessionsPerWeek;
  return { kind: 'saveRoutine', request: { body: { ...routine, madeOn: today }, changesTarget } };
}
