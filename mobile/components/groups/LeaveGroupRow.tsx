import type { Group } from '@fitness/core';
import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactElement, useState } from 'react';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { ListRow } from '@/components/ui/list-row';
import { messageOf } from '@/lib/api/errors';
import { useRouteCall } from '@/lib/hooks/useRoute';
import { showToast } from '@/stores/toasts';

function consequences({ members, ownerId }: Group, myId: string): string {
  const heir = members.find(({ userId }) => userId !== myId);
  if (!heir) return 'You are its last member, so the group, its chat and its past tables are deleted.';
  const handover = ownerId === myId ? ` ${heir.displayName} becomes the owner.` : '';
  return `You lose its chat and leaderboard, and keep your streak. What you posted stays in the chat.${handover}`;
}

export function LeaveGroupRow({ group, myId }: { group: Group; myId: string }): ReactElement {
  const [confirming, setConfirming] = useState(false);
  const leaving = useRouteCall('removeGroupMember', ['listGroups']);

  // Success can unmount this row, and `mutate` would then drop its callback.
  function leave(): void {
    leaving.mutateAsync({ params: { id: group.id, userId: myId } }).then(
      () => {
        showToast({ message: `You left ${group.name}` });
        router.dismissTo('/partners');
      },
      // The dialog shows `leaving.error`.
      () => undefined,
    );
  }

  return (
    <>
      <ListRow
        title="Leave group"
        icon={LogOut}
        tone="destructive"
        chevron={false}
        onPress={() => setConfirming(true)}
      />
      <ConfirmDialog
        destructive
        open={confirming}
        title={`Leave ${group.name}?`}
        message={consequences(group, myId)}
        confirmLabel="Leave"
        loading={leaving.isPending}
        error={leaving.error && messageOf(leaving.error)}
        onConfirm={leave}
        onClose={() => setConfirming(false)}
      />
    </>
  );
}
