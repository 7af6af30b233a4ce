import { type Href, router } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { InviteButton } from '@/components/invites/InviteButton';
import { PasteInviteRow } from '@/components/invites/PasteInviteRow';
import { Loaded } from '@/components/Loaded';
import { PartnerCard } from '@/components/partners/PartnerCard';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { usePullToRefresh } from '@/lib/hooks/usePullToRefresh';
import { useRouteQuery } from '@/lib/hooks/useRoute';

export default function PartnersTab(): ReactElement {
  const query = useRouteQuery('listPartners', {});
  const pullToRefresh = usePullToRefresh();
  return (
    <Screen edges={[]} {...pullToRefresh} className="pb-24">
      <Loaded query={query}>
        {({ partners }) =>
          partners.length === 0 ? (
            <EmptyState
              icon={Users}
              title="Train with someone"
              text="Invite a friend to share check-ins, chat and decide each other’s skip requests."
            />
          ) : (
            partners.map((partner) => <PartnerCard key={partner.userId} partner={partner} />)
          )
        }
      </Loaded>
      <InviteButton />
      <View>
        <PasteInviteRow />
        <ListRow
          title="Skip requests"
          subtitle="Sent and received"
          icon={CalendarOff}
          onPress={() => router.push('/skips' as Href)}
        />
      </View>
    </Screen>
  );
}
