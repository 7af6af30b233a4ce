import type { Person } from '@fitness/core';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactElement } from 'react';
import { ConfirmAction } from '@/components/ui/confirm-action';
import { IconButton } from '@/components/ui/icon-button';
import { useRemoveMember } from '@/lib/hooks/groups/writes';
import { showToast } from '@/stores/toasts';

interface RemoveMemberButtonProps {
  groupId: string;
  member: Person;
}

export function RemoveMemberButton({
  groupId,
  member: { userId, displayName },
}: RemoveMemberButtonProps): ReactElement {
  const removal = useRemoveMember(groupId, userId);

  async function remove(): Promise<void> {
    await removal.mutateAsync();
    showToast({ message: `${displayName} was removed, and the group has a new code` });
  }

  return (
    <ConfirmAction
      destructive
      title={`Remove ${displayName}?`}
      message="They lose the chat, the leaderboard and the group’s photos. The group code changes, so the old code and its link stop working."
      confirmLabel="Remove"
      onConfirm={remove}
    >
      {(ask) => <IconButton icon={UserMinus} label={`Remove ${displayName}`} tone="muted" onPress={ask} />}
    </ConfirmAction>
  );
}
