import { router } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ChatList } from '@/components/chat-list/ChatList';
import { PartnerRequests } from '@/components/contacts/PartnerRequests';
import { PasteInviteRow } from '@/components/invites/PasteInviteRow';
import { AddPeopleButton, AddPeopleRows } from '@/components/partners/AddPeople';
import { WaysToAdd } from '@/components/partners/WaysToAdd';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { useHasChats } from '@/lib/hooks/chat/useHasChats';
import { usePullToRefresh } from '@/lib/hooks/sync/usePullToRefresh';

export default function PartnersTab(): ReactElement {
  const pullToRefresh = usePullToRefresh();
  const isAlone = useHasChats() === false;
  return (
    <WaysToAdd>
      {(ways) => (
        <>
          <Screen edges={[]} {...pullToRefresh} className="pb-24">
            <PartnerRequests direction="received" />
            {isAlone ? (
              <View>
                <EmptyState
                  icon={Users}
                  title="Train with someone"
                  text="It is easier to show up when a friend will notice."
                />
                <Card className="py-2">
                  <AddPeopleRows ways={ways} />
                </Card>
              </View>
            ) : (
              <ChatList />
            )}
            <PartnerRequests direction="sent" />
            <View>
              <PasteInviteRow />
              <ListRow
                title="Skip requests"
                subtitle="Sent and received"
                icon={CalendarOff}
                onPress={() => router.push('/skips')}
              />
            </View>
          </Screen>
          {!isAlone && <AddPeopleButton ways={ways} />}
        </>
      )}
    </WaysToAdd>
  );
}
