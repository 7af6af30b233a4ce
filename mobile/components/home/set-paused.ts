import { type RoutineHistory, latestRoutine } from '@fitness/core';
import { messageOf } from '@/lib/api/errors';
import { enqueue } from '@/lib/outbox/queue';
import { showToast } from '@/stores/toasts';

/** The queued write applies at once, which removes the button that made it. A refusal shows in the outbox. */
export function setPaused(routine: RoutineHistory, paused: boolean): void {
  enqueue('saveRoutine', { body: { ...latestRoutine(routine), paused } }).then(
    () => showToast({ message: paused ? 'Routine paused' : 'Routine resumed' }),
    (error: unknown) => showToast({ message: messageOf(error), tone: 'error' }),
  );
}
