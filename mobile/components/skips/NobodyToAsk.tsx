import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { RequestCard } from '@/components/contacts/RequestCard';
import { InviteButton } from '@/components/invites/InviteButton';
import { PauseRoutineButton } from '@/components/routine/PauseRoutineButton';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { useFellowMembers } from '@/lib/hooks/groups/useFellowMembers';
import type { Training } from '@/lib/training';

const TITLE = 'A skip needs a partner';

export function NobodyToAsk({ training }: { training: Training }): ReactElement {
  const fellows = useFellowMembers();
  const pause = training.paused
    ? 'Your routine is paused, so no day is missed meanwhile.'
    : 'For a longer break, you can pause your routine.';
  const pauseButton = <PauseRoutineButton training={training} label="Pause my routine" />;
  if (fellows.length > 0) {
    return (
      <>
        <Notice
          icon={Users}
          title={TITLE}
          message="Only a partner can excuse a day. Ask someone from your crew, and pick the day once they accept."
        />
        {fellows.map((fellow) => (
          <RequestCard key={fellow.userId} person={fellow} detail={`In ${fellow.groupName}`} />
        ))}
        <InviteButton label="Invite someone else" variant="outline" />
        {pauseButton}
      </>
    );
  }
  return (
    <EmptyState
      icon={Users}
      title={TITLE}
      text={`Only a partner can excuse a day, and you have none yet. ${pause}`}
      action={
        <>
          <InviteButton />
          {pauseButton}
        </>
      }
    />
  );
}
