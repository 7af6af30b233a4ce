import { ALERT_TOPICS, type AlertTopic } from '@fitness/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SwitchRow } from '@/components/ui/switch-row';
import { useSwitchTopic } from '@/lib/hooks/inbox/writes';
import { TOPIC_LABELS } from '@/lib/wording/inbox';

export function TopicSwitches({ muted }: { muted: Set<AlertTopic> }): ReactElement {
  const switchTopic = useSwitchTopic();

  return (
    <View>
      {ALERT_TOPICS.map((topic) => (
        <SwitchRow
          key={topic}
          {...TOPIC_LABELS[topic]}
          value={!muted.has(topic)}
          onChange={(enabled) => switchTopic(topic, enabled)}
        />
      ))}
    </View>
  );
}
