import { type Group, LIMITS } from '@fitness/core';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { SafetySheet } from '@/components/safety/SafetySheet';
import { Avatar } from '@/components/ui/avatar';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { memberRecord } from '@/lib/wording/groups';
import { RemoveMemberButton } from './RemoveMemberButton';

type Member = Group['members'][number];

export function MemberList({ group, myId }: { group: Group; myId: string }): ReactElement {
  const { id, members, ownerId } = group;
  const [safetyTarget, setSafetyTarget] = useState<Member>();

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
            leading={<Avatar id={userId} name={displayName} url={avatarUrl} />}
            title={userId === myId ? `${displayName} (you)` : displayName}
            subtitle={memberRecord(member, userId === ownerId)}
            trailing={
              userId !== myId && (
                <View className="flex-row">
                  {ownerId === myId && <RemoveMemberButton groupId={id} member={member} />}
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
    </View>
  );
}
