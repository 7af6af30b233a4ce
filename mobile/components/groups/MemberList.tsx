import { type Group, LIMITS, type Person } from '@fitness/core';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { memberRecord } from '@/lib/wording/groups';
import { MemberMenu } from './MemberMenu';

export function MemberList({ group, myId }: { group: Group; myId: string }): ReactElement {
  const { id, members, ownerId } = group;
  const [opened, setOpened] = useState<Person>();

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
                <IconButton
                  icon={EllipsisVertical}
                  label={`Options for ${displayName}`}
                  tone="muted"
                  onPress={() => setOpened(member)}
                />
              )
            }
          />
        );
      })}
      {opened && (
        <MemberMenu
          groupId={id}
          member={opened}
          iAmOwner={ownerId === myId}
          onClose={() => setOpened(undefined)}
        />
      )}
    </View>
  );
}
