import { router } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ChatList } from '@/components/chat-list/ChatList';
import { FindContactsButton } from '@/components/contacts/FindContactsButton';
import { PartnerRequests } from '@/components/contacts/PartnerRequests';
import { CreateGroupButton } from '@/components/groups/CreateGroupButton';
import { JoinGroupButton } from '@/components/groups/JoinGroupButton';
import { InviteButton } from '@/components/invites/InviteButton';
import { PasteInviteRow } from '@/components/invites/PasteInviteRow';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { usePullToRefresh } from '@/lib/hooks/sync/usePullToRefresh';

const ACTION_CLASS = 'grow basis-2/5 px-2';

export default function PartnersTab(): ReactElement {
  const pullToRefresh = usePullToRefresh();
  return (
    <Screen edges={[]} {...pullToRefresh} className="pb-24">
      <PartnerRequests direction="received" />
      <View className="flex-row flex-wrap gap-2">
        <CreateGroupButton className={ACTION_CLASS} />
        <JoinGroupButton className={ACTION_CLASS} />
        <FindContactsButton className={ACTION_CLASS} />
        <InviteButton label="Invite link" className={ACTION_CLASS} />
      </View>
      <ChatList />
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
  );
}
