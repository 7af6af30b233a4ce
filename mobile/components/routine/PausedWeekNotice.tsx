import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/notice';
import type { Training } from '@/lib/training';
import { PAUSED_SESSIONS } from '@/lib/wording/weeks';
import { ResumeRoutineButton } from './ResumeRoutineButton';

/** For someone who trains under a pause that they may have forgotten. */
export function PausedWeekNotice({ training }: { training: Training }): ReactElement | null {
  if (!training.pausedThroughout) return null;
  return (
    <Notice tone="warning" message={PAUSED_SESSIONS} action={<ResumeRoutineButton training={training} />} />
  );
}
