import type { ReactElement } from 'react';
import { TopicSwitches } from '@/components/inbox/TopicSwitches';
import { useMutedTopics } from '@/components/inbox/useMutedTopics';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/ui/screen';

export default function NotificationSettingsScreen(): ReactElement {
  const query = useMutedTopics();
  return (
    <Screen title="Notifications">
      <Loaded query={query}>{(muted) => <TopicSwitches muted={muted} />}</Loaded>
    </Screen>
  );
}
