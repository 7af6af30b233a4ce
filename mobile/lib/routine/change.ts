import { ROUTINE_FIELDS, type Routine, latestRoutine } from '@fitness/core';
import type { Training } from '@/lib/training';
import type { Change } from '@/stores/write-requests';

export function routineChange({ ledger, today }: Training, routine: Routine): Change<'saveRoutine'> {
  const saved = ledger.facts.routine && latestRoutine(ledger.facts.routine);
  const only = ROUTINE_FIELDS.filter((field) => String(routine[field]) !== String(saved?.[field]));
  return { kind: 'saveRoutine', request: { body: { ...routine, madeOn: today, only } } };
}
