import type { Group } from '@fitness/core';
import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { ConfirmAction } from '@/components/ui/confirm-action';
import { ListRow } from '@/components/ui/list-row';
import { useLeaveGroup } from '@/lib/hooks/groups/writes';
import { leavingEffect } from '@/lib/wording/groups';
import { showToast } from '@/stores/toasts';

export function LeaveGroupRow({ group, myId }: { group: Group; myId: string }): ReactElement {
  const leaving = useLeaveGroup(group.id, myId);

  async function leave(): Promise<void> {
    await leaving.mutateAsync();
    showToast({ message: `You left ${group.name}` });
    router.dismissTo('/partners');
  }

  return (
    <ConfirmAction
      destructive
      title={`Leave ${group.name}?`}
      message={leavingEffect(group, myId)}
      confirmLabel="Leave"
      onConfirm={leave}
    >
      {(ask) => (
        <ListRow title="Leave group" icon={LogOut} tone="destructive" chevron={false} onPress={ask} />
      )}
    </ConfirmAction>
  );
}
