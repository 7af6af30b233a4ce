import type { ReactElement } from 'react';
import { TopicSwitches } from '@/components/inbox/TopicSwitches';
import { Loaded } from '@/components/ui/loaded';
import { Screen } from '@/components/ui/screen';
import { useReach } from '@/lib/hooks/inbox/useReach';

export default function NotificationSettingsScreen(): ReactElement {
  const query = useReach();
  return (
    <Screen title="Notifications">
      <Loaded query={query}>{(reach) => <TopicSwitches reach={reach} />}</Loaded>
    </Screen>
  );
}
