import { latestRoutine } from '@fitness/core';
import { showErrorToast } from '@/lib/api/errors';
import { type OfflineWrite, useOfflineWrite } from '@/lib/hooks/api/useOfflineWrite';
import { routineChange } from '@/lib/routine/change';
import type { Training } from '@/lib/training';

export function useSaveRoutine(): OfflineWrite<'saveRoutine'> {
  return useOfflineWrite('saveRoutine', { confirmation: () => 'Routine saved' });
}

/** Its button goes as soon as the change is queued, so only a toast can say how it ended. */
export function useSetPaused(training: Training): (paused: boolean) => void {
  const { mutateAsync } = useOfflineWrite('saveRoutine', {
    confirmation: ({ body }) => (body.paused ? 'Routine paused' : 'Routine resumed'),
    once: false,
  });
  return (paused) => {
    const { routine } = training.ledger.facts;
    if (!routine) return;
    const { request } = routineChange(training, { ...latestRoutine(routine), paused });
    mutateAsync(request).catch(showErrorToast);
  };
}
