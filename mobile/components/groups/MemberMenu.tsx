import type { Person } from '@fitness/core';
import Crown from 'lucide-react-native/icons/crown';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SafetyRows } from '@/components/safety/SafetyRows';
import { ConfirmAction } from '@/components/ui/confirm-action';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { useHandOverGroup, useRemoveMember } from '@/lib/hooks/groups/writes';
import { showToast } from '@/stores/toasts';
import { AskMemberRow } from './AskMemberRow';

interface MemberMenuProps {
  groupId: string;
  member: Person;
  iAmOwner: boolean;
  onClose: () => void;
}

export function MemberMenu({ groupId, member, iAmOwner, onClose }: MemberMenuProps): ReactElement {
  const { userId, displayName } = member;
  const handover = useHandOverGroup(groupId, userId);
  const removal = useRemoveMember(groupId, userId);

  async function finish(write: Promise<unknown>, message: string): Promise<void> {
    await write;
    showToast({ message });
    onClose();
  }

  return (
    <Sheet open title={displayName} onClose={onClose}>
      <View>
        <AskMemberRow member={member} />
        {iAmOwner && (
          <ConfirmAction
            title={`Make ${displayName} the owner?`}
            message="You stay in the group. Only they can then rename it, change its code, remove members or hand it back."
            confirmLabel="Hand over"
            onConfirm={() => finish(handover.mutateAsync(), `${displayName} now owns the group`)}
          >
            {(ask) => <ListRow title="Make owner" icon={Crown} chevron={false} onPress={ask} />}
          </ConfirmAction>
        )}
        <SafetyRows target={member} onClose={onClose} />
        {iAmOwner && (
          <ConfirmAction
            destructive
            title={`Remove ${displayName}?`}
            message="They are told, and lose the chat, the leaderboard and the group’s photos. The group code changes, so the old code and its link stop working."
            confirmLabel="Remove"
            onConfirm={() =>
              finish(removal.mutateAsync(), `${displayName} was removed, and the group has a new code`)
            }
          >
            {(ask) => (
              <ListRow
                title="Remove from group"
                icon={UserMinus}
                tone="destructive"
                chevron={false}
                onPress={ask}
              />
            )}
          </ConfirmAction>
        )}
      </View>
    </Sheet>
  );
}
