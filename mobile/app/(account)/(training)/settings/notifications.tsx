import type { ReactElement } from 'react';
import { TopicSwitches } from '@/components/inbox/TopicSwitches';
import { Loaded } from '@/components/ui/loaded';
import { Screen } from '@/components/ui/screen';
import { useMutedTopics } from '@/lib/hooks/inbox/useMutedTopics';

export default function NotificationSettingsScreen(): ReactElement {
  const query = useMutedTopics();
  return (
    <Screen title="Notifications">
      <Loaded query={query}>{(muted) => <TopicSwitches muted={muted} />}</Loaded>
    </Screen>
  );
}
