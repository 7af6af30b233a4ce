import { appPaths } from '@fitness/core';
import { router } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { usePendingWrites } from '@/lib/hooks/outbox/usePendingWrites';
import { useHasPartner } from '@/lib/hooks/partners/queries';
import { useDeclinedSkips, usePendingSkips } from '@/lib/hooks/skips/useSkipRequests';
import { useIsSteady } from '@/lib/hooks/time/useIsSteady';
import type { Training } from '@/lib/training';
import { SkipCard } from './SkipCard';
import { QueuedSkipRow, SkipRow } from './SkipRow';

const SETTLE_MS = 700;

/** One row for Home's first screen, which has no room for the cards themselves. */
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

export function SkipsToDecide(): ReactElement | null {
  const { received } = usePendingSkips();
  // When a card goes, the next one's Approve slides under the finger, and an approval cannot be undone.
  const isSteady = useIsSteady(received.map(({ id }) => id).join(), SETTLE_MS);
  if (received.length === 0) return null;
  return (
    <View pointerEvents={isSteady ? 'auto' : 'none'} className="gap-4">
      {received.map((request) => (
        <SkipCard key={request.id} request={request} onlyWhilePending />
      ))}
    </View>
  );
}

export function MySkips({ training }: { training: Training }): ReactElement | null {
  const hasPartner = useHasPartner();
  const sent = [...usePendingSkips().sent, ...useDeclinedSkips(training)];
  const queued = usePendingWrites()
    .flatMap((write) => (write.kind === 'requestSkip' ? [write.request.body] : []))
    .filter(({ id }) => !sent.some((request) => request.id === id));
  if (!hasPartner) return null;
  return (
    <View className="gap-2">
      {sent.length + queued.length > 0 && <Text variant="heading">Your skip requests</Text>}
      {sent.map((request) => (
        <SkipRow key={request.id} request={request} />
      ))}
      {queued.map(({ id, date, partnerId }) => (
        <QueuedSkipRow key={id} date={date} partnerId={partnerId} />
      ))}
      <Button label="Skip history" variant="ghost" onPress={() => router.push('/skips')} />
    </View>
  );
}
