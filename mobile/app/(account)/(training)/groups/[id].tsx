import { appPaths } from '@fitness/core';
import { router, useLocalSearchParams } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GroupCodeCard } from '@/components/groups/GroupCodeCard';
import { LeaveGroupRow } from '@/components/groups/LeaveGroupRow';
import { MemberList } from '@/components/groups/MemberList';
import { OwnerRows } from '@/components/groups/OwnerRows';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRow } from '@/components/ui/list-row';
import { LoadedScreen } from '@/components/ui/loaded-screen';
import { Screen } from '@/components/ui/screen';
import { isFinalRefusal } from '@/lib/api/errors';
import { useGroup } from '@/lib/hooks/groups/queries';
import { useMyId } from '@/stores/login';

export default function GroupScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGroup(id);
  const myId = useMyId();

  if (!myId || isFinalRefusal(query.error)) {
    return (
      <Screen title="Group">
        <EmptyState
          icon={Users}
          title="You are not in this group"
          text="To join it, ask a member for its code."
          action={
            <Button label="Go to Partners" variant="outline" onPress={() => router.dismissTo('/partners')} />
          }
        />
      </Screen>
    );
  }
  return (
    <LoadedScreen title="Group" query={query}>
      {(group) => (
        <Screen title={group.name}>
          <GroupCodeCard group={group} />
          <View>
            <ListRow
              title="Chat and leaderboard"
              icon={MessageCircle}
              onPress={() => router.dismissTo(appPaths.chat(group.chatId))}
            />
            {group.ownerId === myId && <OwnerRows group={group} />}
          </View>
          <MemberList group={group} myId={myId} />
          <LeaveGroupRow group={group} myId={myId} />
        </Screen>
      )}
    </LoadedScreen>
  );
}
