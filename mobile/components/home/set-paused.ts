import { type DateString, type RoutineHistory, latestRoutine } from '@fitness/core';
import { messageOf } from '@/lib/api/errors';
import { confirmSaved } from '@/lib/hooks/useSave';
import { enqueue } from '@/lib/outbox/queue';
import { isOnline } from '@/stores/connection';
import { showToast } from '@/stores/toasts';

/** The queued write applies at once, which removes the button that made it. A refusal shows in the outbox. */
export function setPaused(routine: RoutineHistory, paused: boolean, madeOn: DateString): void {
  enqueue('saveRoutine', { body: { ...latestRoutine(routine), paused, madeOn } }).then(
    () => confirmSaved(paused ? 'Routine paused' : 'Routine resumed', isOnline()),
    (error: unknown) => showToast({ message: messageOf(error), tone: 'error' }),
  );
}
