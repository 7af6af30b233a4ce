import { type DateString, type RoutineHistory, latestRoutine } from '@fitness/core';
import { showErrorToast } from '@/lib/api/errors';
import { type OfflineWrite, useOfflineWrite } from '@/lib/hooks/api/useOfflineWrite';
import { confirmSaved } from '@/lib/outbox/confirm';
import { isOnline } from '@/stores/connection';

export function useSaveRoutine(): OfflineWrite<'saveRoutine'> {
  return useOfflineWrite('saveRoutine', { confirmation: () => 'Routine saved' });
}

/** The queued write applies at once, which removes the button that made it. A refusal shows in the outbox. */
export function useSetPaused(): (routine: RoutineHistory, paused: boolean, madeOn: DateString) => void {
  const { mutateAsync } = useOfflineWrite('saveRoutine', { waitsForAnswer: false });
  return (routine, paused, madeOn) => {
    mutateAsync({ body: { ...latestRoutine(routine), paused, madeOn } }).then(
      () => confirmSaved(paused ? 'Routine paused' : 'Routine resumed', isOnline()),
      showErrorToast,
    );
  };
}
