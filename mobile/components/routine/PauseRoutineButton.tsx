import { latestRoutine } from '@fitness/core';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { ConfirmAction } from '@/components/ui/confirm-action';
import { saveChange } from '@/lib/outbox/save-change';
import { routineChange } from '@/lib/routine/change';
import { previewRoutine } from '@/lib/routine/preview';
import type { Training } from '@/lib/training';
import { isOnline, useConnection } from '@/stores/connection';

interface PauseRoutineButtonProps {
  training: Training;
  label: string;
}

/** A pause can cost nothing, so it needs no `StreakGuard`. It asks all the same, to say what it covers. */
export function PauseRoutineButton({ training, label }: PauseRoutineButtonProps): ReactElement | null {
  const online = useConnection(isOnline);
  const { routine } = training.ledger.facts;
  if (!routine || training.paused) return null;
  const paused = { ...latestRoutine(routine), paused: true };
  const { notes } = previewRoutine(training, paused, online);
  return (
    <ConfirmAction
      title="Pause your routine?"
      message={`${notes.join(' ')} Paused weeks neither add to your streak nor end it.`}
      confirmLabel="Pause routine"
      onConfirm={() => saveChange(routineChange(training, paused), 'Routine paused')}
    >
      {(ask) => <Button label={label} variant="ghost" onPress={ask} />}
    </ConfirmAction>
  );
}
