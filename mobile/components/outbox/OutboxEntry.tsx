import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ConfirmAction } from '@/components/ui/confirm-action';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useDiscardWrite } from '@/lib/hooks/outbox/writes';
import { useTraining } from '@/lib/hooks/training/useTraining';
import { deadlineOf, headlineOf, subjectOf, timeLeftOf } from '@/lib/wording/outbox';
import { type QueuedWrite, isUnsent } from '@/stores/outbox';

export function OutboxEntry({ write }: { write: QueuedWrite }): ReactElement {
  const training = useTraining().data;
  const remove = useDiscardWrite(write);
  const subject = subjectOf(write);
  const timeLeft = training && timeLeftOf(write, training);
  return (
    <Card className="gap-3">
      <View className="gap-1">
        <Text className="font-semibold">{headlineOf(write)}</Text>
        {subject ? (
          <Text selectable variant="muted">
            {subject}
          </Text>
        ) : null}
      </View>
      {timeLeft ? <Badge tone="primary" icon={Clock} label={timeLeft} /> : null}
      {write.problem ? (
        <Notice tone={write.status === 'sent' ? 'warning' : 'error'} message={write.problem} />
      ) : null}
      {isUnsent(write) && (
        <Text variant="muted">
          It is saved on this device, and is sent in its turn once the server can be reached.{' '}
          {training && deadlineOf(write, training.offsets)?.note}
        </Text>
      )}
      {/* The question closes by itself if the write is sent meanwhile. */}
      {isUnsent(write) ? (
        <ConfirmAction
          destructive
          title="Discard this?"
          message="The app stops trying to send it, and it cannot be brought back."
          confirmLabel="Discard for good"
          cancelLabel="Keep it"
          onConfirm={remove}
        >
          {(ask) => <Button label="Discard" variant="outline" onPress={ask} />}
        </ConfirmAction>
      ) : (
        <Button label="Dismiss" variant="outline" onPress={remove} />
      )}
    </Card>
  );
}
