import { appPaths, counted, formatDate } from '@fitness/core';
import { type Href, router } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useHasPartner } from '@/components/partners/useHasPartner';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { usePendingWrites } from '@/lib/hooks/useWrite';
import { AskToSkipButton } from './AskToSkipButton';
import { SkipCard } from './SkipCard';
import { QueuedSkipRow, SkipRow } from './SkipRow';
import { usePendingSkips } from './useSkipRequests';

/** Heads Home in one row, since the cards themselves would push Check in off the screen. */
export function SkipsToDecideRow(): ReactElement | null {
  const { received } = usePendingSkips();
  const [first] = received;
  if (!first) return null;
  const isOnlyOne = received.length === 1;
  return (
    <ListRow
      icon={Hourglass}
      tone="warning"
      title={`${counted(received.length, 'skip')} to decide${isOnlyOne ? `: ${formatDate(first.date)}` : ''}`}
      onPress={() => router.push((isOnlyOne ? appPaths.skipRequest(first.id) : '/skips') as Href)}
      className="min-h-11 rounded-lg border border-border px-4"
    />
  );
}

export function SkipsToDecide(): ReactElement[] {
  return usePendingSkips().received.map((request) => (
    <SkipCard key={request.id} request={request} onlyWhilePending />
  ));
}

/** A week at risk has its own way to ask, in the banner. */
export function MySkips({ isAtRisk }: { isAtRisk: boolean }): ReactElement | null {
  const hasPartner = useHasPartner();
  const { sent } = usePendingSkips();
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
      {!isAtRisk && <AskToSkipButton label="Ask to skip a day" />}
      <Button label="Skip history" variant="ghost" onPress={() => router.push('/skips')} />
    </View>
  );
}
