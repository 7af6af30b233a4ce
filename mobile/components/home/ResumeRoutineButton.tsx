import { type RoutineHistory, latestRoutine } from '@fitness/core';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { messageOf } from '@/lib/api/errors';
import { enqueue } from '@/lib/outbox/queue';
import { showToast } from '@/stores/toasts';

/** The queued write resumes the routine at once, which removes this button. A refusal shows in the outbox. */
export function ResumeRoutineButton({ routine }: { routine: RoutineHistory }): ReactElement {
  function resume(): void {
    enqueue('saveRoutine', { body: { ...latestRoutine(routine), paused: false } }).then(
      () => showToast({ message: 'Routine resumed' }),
      (error: unknown) => showToast({ message: messageOf(error), tone: 'error' }),
    );
  }

  return <Button label="Resume routine" icon={Play} variant="outline" onPress={resume} />;
}
