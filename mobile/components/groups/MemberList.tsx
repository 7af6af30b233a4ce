import { type Group, LIMITS, counted } from '@fitness/core';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { SafetySheet } from '@/components/safety/SafetySheet';
import { Avatar } from '@/components/ui/avatar';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { messageOf } from '@/lib/api/errors';
import { useRouteCall } from '@/lib/hooks/useRoute';
import { showToast } from '@/stores/toasts';

type Member = Group['members'][number];

function recordOf({ streak, wins }: Member, isOwner: boolean): string {
  const streakWords = streak > 0 ? `${streak}-week streak` : 'No streak';
  return `${isOwner ? 'Owner · ' : ''}${streakWords} · ${counted(wins, 'win')}`;
}

export function MemberList({ group, myId }: { group: Group; myId: string }): ReactElement {
  const { id, members, ownerId } = group;
  const [chosen, setChosen] = useState<Member>();
  const [confirming, setConfirming] = useState(false);
  const [safetyTarget, setSafetyTarget] = useState<Member>();
  const removal = useRouteCall('removeGroupMember', ['getGroup', 'listGroups']);

  function ask(member: Member): void {
    removal.reset();
    setChosen(member);
    setConfirming(true);
  }

  function remove({ userId, displayName }: Member): void {
    removal.mutate(
      { params: { id, userId } },
      {
        onSuccess() {
          setConfirming(false);
          showToast({ message: `${displayName} was removed, and the group has a new code` });
        },
      },
    );
  }

  return (
    <View>
      <Text variant="heading">
        Members ({members.length} of {LIMITS.groupMembers})
      </Text>
      {members.map((member) => {
        const { userId, displayName, avatarUrl } = member;
        return (
          <ListRow
            key={userId}
            leading={<Avatar name={displayName} url={avatarUrl} />}
            title={userId === myId ? `${displayName} (you)` : displayName}
            subtitle={recordOf(member, userId === ownerId)}
            trailing={
              userId !== myId && (
                <View className="flex-row">
                  {ownerId === myId && (
                    <IconButton
                      icon={UserMinus}
                      label={`Remove ${displayName}`}
                      tone="muted"
                      onPress={() => ask(member)}
                    />
                  )}
                  <IconButton
                    icon={EllipsisVertical}
                    label={`Report or block ${displayName}`}
                    tone="muted"
                    onPress={() => setSafetyTarget(member)}
                  />
                </View>
              )
            }
          />
        );
      })}
      {safetyTarget && <SafetySheet target={safetyTarget} onClose={() => setSafetyTarget(undefined)} />}
      {chosen && (
        <ConfirmDialog
          destructive
          open={confirming}
          title={`Remove ${chosen.displayName}?`}
          message="They lose the chat, the leaderboard and the group’s photos. The group code changes, so the old code and its link stop working."
          confirmLabel="Remove"
          loading={removal.isPending}
          error={removal.error && messageOf(removal.error)}
          onConfirm={() => remove(chosen)}
          onClose={() => setConfirming(false)}
        />
      )}
    </View>
  );
}
