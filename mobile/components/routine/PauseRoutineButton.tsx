import { latestRoutine } from '@fitness/core';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { ConfirmAction } from '@/components/ui/confirm-action';
import { useSetPaused } from '@/lib/hooks/routine/writes';
import { previewRoutine } from '@/lib/routine/preview';
import type { Training } from '@/lib/training';

interface PauseRoutineButtonProps {
  training: Training;
  label: string;
}

export function PauseRoutineButton({ training, label }: PauseRoutineButtonProps): ReactElement | null {
  const setPaused = useSetPaused();
  const { routine } = training.ledger.facts;
  if (!routine || training.paused) return null;
  const { notes } = previewRoutine(training, { ...latestRoutine(routine), paused: true });
  return (
    <ConfirmAction
      title="Pause your routine?"
      message={`${notes.join(' ')} Paused weeks neither add to your streak nor end it.`}
      confirmLabel="Pause routine"
      onConfirm={() => setPaused(routine, true, training.today)}
    >
      {(ask) => <Button label={label} variant="ghost" onPress={ask} />}
    </ConfirmAction>
  );
}
