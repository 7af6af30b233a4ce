import { appPaths } from '@fitness/core';
import { router } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { usePendingWrites } from '@/lib/hooks/outbox/usePendingWrites';
import { useHasPartner } from '@/lib/hooks/partners/queries';
import { useDeclinedSkips, usePendingSkips } from '@/lib/hooks/skips/useSkipRequests';
import type { Training } from '@/lib/training';
import { QueuedSkipRow, SkipRow } from './SkipRow';

export function SkipsToDecideRow(): ReactElement | null {
  const { received } = usePendingSkips();
  const [first] = received;
  if (!first) return null;
  const isOnlyOne = received.length === 1;
  return (
    <ListRow
      icon={Hourglass}
      tone="warning"
      title={isOnlyOne ? `Decide ${first.userName}’s skip` : `Decide ${received.length} skips`}
      onPress={() => router.push(isOnlyOne ? appPaths.skipRequest(first.id) : '/skips')}
      className="min-h-11 rounded-lg bg-warning-soft px-3"
    />
  );
}

export function MySkips({ training }: { training: Training }): ReactElement | null {
  const hasPartner = useHasPartner();
  const sent = [...usePendingSkips().sent, ...useDeclinedSkips(training)];
  const queued = usePendingWrites()
    .flatMap((write) => (write.kind === 'requestSkip' ? [write.request.body] : []))
    .filter(({ id }) => !sent.some((request) => request.id === id));
  if (!hasPartner || sent.length + queued.length === 0) return null;
  return (
    <View className="gap-2">
      <Text variant="heading">Your skip requests</Text>
      {sent.map((request) => (
        <SkipRow key={request.id} request={request} />
      ))}
      {queued.map(({ id, date, partnerId }) => (
        <QueuedSkipRow key={id} date={date} partnerId={partnerId} />
      ))}
    </View>
  );
}
