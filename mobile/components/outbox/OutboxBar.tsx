import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { SingleTap } from '@/components/ui/single-tap';
import { Text } from '@/components/ui/text';
import { askForAlerts } from '@/lib/alerts/schedule';
import { useNoticeableWrites } from '@/lib/hooks/outbox/useNoticeableWrites';
import { useTraining } from '@/lib/hooks/training/useTraining';
import { cn } from '@/lib/utils';
import { headlineOf, timeLeftOf } from '@/lib/wording/outbox';
import { type QueuedWrite, isUnsent, needsAttention } from '@/stores/outbox';
import { OutboxSheet } from './OutboxSheet';

function Bar({ first, writes }: { first: QueuedWrite; writes: QueuedWrite[] }): ReactElement {
  const [open, setOpen] = useState(false);
  const training = useTraining().data;
  const isError = needsAttention(first);
  const headline = headlineOf(first) + (writes.length > 1 ? `, and ${writes.length - 1} more` : '');
  const timeLeft = training && writes.map((write) => timeLeftOf(write, training)).find(Boolean);

  const hasWaitingCheckIn = writes.some((write) => write.kind === 'createCheckIn' && isUnsent(write));
  useEffect(() => {
    if (hasWaitingCheckIn) void askForAlerts();
  }, [hasWaitingCheckIn]);

  return (
    <View aria-live="polite" className="bg-background px-2.5 py-2">
      <SingleTap
        role="button"
        aria-label={timeLeft ? `${headline}, ${timeLeft}` : headline}
        onPress={() => setOpen(true)}
        className={cn(
          'min-h-[44px] flex-row items-center gap-2 rounded-lg px-3 py-2 active:opacity-80',
          isError ? 'bg-destructive' : 'bg-primary',
        )}
      >
        <Icon as={isError ? CircleAlert : CloudUpload} tone="onPrimary" size={18} />
        <Text variant="label" tone="onPrimary" numberOfLines={2} className="flex-1 font-semibold">
          {headline}
        </Text>
        {timeLeft ? (
          <Text variant="label" tone="onPrimary" className="max-w-[45%]">
            {timeLeft}
          </Text>
        ) : null}
        <Icon as={ChevronUp} tone="onPrimary" size={16} />
      </SingleTap>
      <OutboxSheet open={open} onClose={() => setOpen(false)} writes={writes} />
    </View>
  );
}

/** Goes just above the tab bar or a composer. It takes its own room, so it covers nothing. */
export function OutboxBar({
  only = () => true,
}: {
  only?: (write: QueuedWrite) => boolean;
}): ReactElement | null {
  const writes = useNoticeableWrites().filter(only);
  return writes[0] ? <Bar first={writes[0]} writes={writes} /> : null;
}
