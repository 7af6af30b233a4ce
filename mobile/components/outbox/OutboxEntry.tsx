import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { type QueuedWrite, isUnsent } from '@/stores/outbox';
import { headlineOf, subjectOf, timeLeftOf } from './wording';

interface OutboxEntryProps {
  write: QueuedWrite;
  nowMs: number;
  onRemove: () => void;
}

export function OutboxEntry({ write, nowMs, onRemove }: OutboxEntryProps): ReactElement {
  const subject = subjectOf(write);
  const timeLeft = timeLeftOf(write, nowMs);
  return (
    <Card className="gap-3">
      <View className="gap-1">
        <Text className="font-semibold">{headlineOf(write)}</Text>
        {subject ? <Text variant="muted">{subject}</Text> : null}
      </View>
      {timeLeft ? <Badge tone="primary" icon={Clock} label={timeLeft} /> : null}
      {write.problem ? (
        <Notice tone={write.status === 'sent' ? 'warning' : 'error'} message={write.problem} />
      ) : null}
      {isUnsent(write) && (
        <Text variant="muted">
          It is saved on this device, and is sent as soon as the server can be reached.
          {timeLeft ? ' A check-in must arrive within six hours of its photo.' : ''}
        </Text>
      )}
      <Button label={isUnsent(write) ? 'Discard' : 'Dismiss'} variant="outline" onPress={onRemove} />
    </Card>
  );
}
