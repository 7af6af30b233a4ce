import { latestRoutine } from '@fitness/core';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { previewRoutine } from '@/lib/routine/preview';
import type { Training } from '@/lib/training';
import { setPaused } from './set-paused';

interface PauseRoutineButtonProps {
  training: Training;
  label: string;
}

export function PauseRoutineButton({ training, label }: PauseRoutineButtonProps): ReactElement | null {
  const [confirming, setConfirming] = useState(false);
  const { routine } = training.ledger.facts;
  if (!routine || training.paused) return null;
  const { notes } = previewRoutine(training, { ...latestRoutine(routine), paused: true });
  return (
    <>
      <Button label={label} variant="ghost" onPress={() => setConfirming(true)} />
      <ConfirmDialog
        open={confirming}
        title="Pause your routine?"
        message={`${notes.join(' ')} Paused weeks neither add to your streak nor end it.`}
        confirmLabel="Pause routine"
        onConfirm={() => {
          setConfirming(false);
          setPaused(routine, true, training.today);
        }}
        onClose={() => setConfirming(false)}
      />
    </>
  );
}
