import { counted, ordinal } from '@fitness/core';
import { router } from 'expo-router';
import Flame from 'lucide-react-native/icons/flame';
import Settings from 'lucide-react-native/icons/settings';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import type { RankedGroup } from '@/lib/hooks/groups/useRankedGroups';
import { ChatCard } from './ChatCard';

function MemberStreaks({ members }: Pick<RankedGroup, 'members'>): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-1">
      {[...members]
        .sort((first, second) => second.streak - first.streak)
        .map(({ userId, displayName, streak }) => (
          <View
            key={userId}
            accessible
            role="img"
            aria-label={`${displayName}, streak of ${counted(streak, 'week')}`}
            className="flex-row items-center gap-0.5"
          >
            <Text variant="muted" numberOfLines={1} className="max-w-24">
              {displayName.split(' ')[0]}
            </Text>
            <Icon as={Flame} tone={streak > 0 ? 'warning' : 'muted'} size={13} />
            <Text variant="label">{streak}</Text>
          </View>
        ))}
    </View>
  );
}

export function GroupCard({ group }: { group: RankedGroup }): ReactElement {
  const { id, name, members, myRank } = group;
  return (
    <ChatCard
      title={name}
      chat={group}
      namesSender
      picture={<Avatar id={id} name={name} size={44} />}
      badges={
        <>
          {myRank !== undefined && (
            <Badge
              icon={Trophy}
              tone={myRank === 1 ? 'warning' : 'muted'}
              label={myRank ? `${ordinal(myRank)} this week` : 'No rank yet'}
            />
          )}
          <Badge label={counted(members.length, 'member')} />
        </>
      }
      corner={
        <IconButton
          icon={Settings}
          label="Members and invites"
          tone="muted"
          onPress={() => router.push(`/groups/${id}`)}
        />
      }
    >
      <MemberStreaks members={members} />
    </ChatCard>
  );
}
