import type { ReactElement } from 'react';
import { Loaded } from '@/components/ui/loaded';
import { Text } from '@/components/ui/text';
import { useRankedGroups } from '@/lib/hooks/groups/useRankedGroups';
import { usePartners } from '@/lib/hooks/partners/queries';
import { useTraining } from '@/lib/hooks/training/useTraining';
import { ClosedChatCard } from './ClosedChatCard';
import { GroupCard } from './GroupCard';
import { PartnerCard } from './PartnerCard';

export function ChatList(): ReactElement {
  const partnersQuery = usePartners();
  const groupsQuery = useRankedGroups(useTraining().data);
  const closedChats = partnersQuery.data?.closedChats ?? [];
  return (
    <Loaded query={partnersQuery}>
      {({ partners }) => (
        <>
          {partners.length > 0 && <Text variant="heading">Your partners</Text>}
          {partners.map((partner) => (
            <PartnerCard key={partner.userId} partner={partner} />
          ))}
          {Boolean(groupsQuery.data?.length) && <Text variant="heading">Your groups</Text>}
          <Loaded query={groupsQuery}>
            {(groups) => groups.map((group) => <GroupCard key={group.id} group={group} />)}
          </Loaded>
          {closedChats.length > 0 && <Text variant="heading">Closed chats</Text>}
          {closedChats.map((chat) => (
            <ClosedChatCard key={chat.chatId} chat={chat} />
          ))}
        </>
      )}
    </Loaded>
  );
}
