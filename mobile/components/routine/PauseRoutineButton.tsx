import { latestRoutine } from '@fitness/core';
import type { ComponentProps, ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { ConfirmAction } from '@/components/ui/confirm-action';
import { useSetPaused } from '@/lib/hooks/routine/writes';
import { previewRoutine } from '@/lib/routine/preview';
import type { Training } from '@/lib/training';
import { isOnline, useConnection } from '@/stores/connection';

interface PauseRoutineButtonProps extends Pick<
  ComponentProps<typeof Button>,
  'label' | 'variant' | 'className'
> {
  training: Training;
}

/** Asks first, to say what the pause covers. It can cost nothing, so it needs no `StreakGuard`. */
export function PauseRoutineButton({ training, ...button }: PauseRoutineButtonProps): ReactElement | null {
  const online = useConnection(isOnline);
  const setPaused = useSetPaused(training);
  const { routine } = training.ledger.facts;
  if (!routine || training.paused) return null;
  const paused = { ...latestRoutine(routine), paused: true };
  const { notes } = previewRoutine(training, paused, online);
  return (
    <ConfirmAction
      title="Pause your routine?"
      message={`${notes.join(' ')} Paused weeks neither add to your streak nor end it.`}
      confirmLabel="Pause routine"
      onConfirm={() => setPaused(true)}
    >
      {(ask) => <Button variant="ghost" {...button} onPress={ask} />}
    </ConfirmAction>
  );
}
