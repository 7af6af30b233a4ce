import type { ReactElement } from 'react';
import { TopicSwitches } from '@/components/inbox/TopicSwitches';
import { Loaded } from '@/components/ui/loaded';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { useMutedTopics } from '@/lib/hooks/inbox/useMutedTopics';
import { ALERT_LIMIT } from '@/lib/wording/reminders';

export default function NotificationSettingsScreen(): ReactElement {
  const query = useMutedTopics();
  return (
    <Screen title="Notifications">
      {ALERT_LIMIT ? <Notice message={ALERT_LIMIT} /> : null}
      <Loaded query={query}>{(muted) => <TopicSwitches muted={muted} />}</Loaded>
    </Screen>
  );
}
