import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { InviteButton } from '@/components/invites/InviteButton';
import { PauseRoutineButton } from '@/components/routine/PauseRoutineButton';
import { EmptyState } from '@/components/ui/empty-state';
import type { Training } from '@/lib/training';

export function NobodyToAsk({ training }: { training: Training }): ReactElement {
  const pause = training.paused
    ? 'Your routine is paused, so no day is missed meanwhile.'
    : 'For a longer break, you can pause your routine.';
  return (
    <EmptyState
      icon={Users}
      title="A skip needs a partner"
      text={`Only a partner can excuse a day, and you have none yet. ${pause}`}
      action={
        <>
          <InviteButton />
          <PauseRoutineButton training={training} label="Pause my routine" />
        </>
      }
    />
  );
}
