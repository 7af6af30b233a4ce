import type { AlertSwitch } from '@fitness/core';
import type { ReactElement } from 'react';
import { SwitchRow } from '@/components/ui/switch-row';
import { useSwitchTopic } from '@/lib/hooks/inbox/writes';
import { TOPIC_LABELS } from '@/lib/wording/inbox';

interface TopicSwitchProps {
  topic: AlertSwitch;
  muted: ReadonlySet<AlertSwitch>;
  footnote?: string;
}

export function TopicSwitch({ topic, muted, footnote }: TopicSwitchProps): ReactElement {
  const switchTopic = useSwitchTopic();
  return (
    <SwitchRow
      {...TOPIC_LABELS[topic]}
      footnote={footnote}
      value={!muted.has(topic)}
      onChange={(enabled) => switchTopic(topic, enabled)}
    />
  );
}
