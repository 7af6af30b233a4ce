import type { ReactElement } from 'react';
import { View } from 'react-native';
import { OutboxBar } from '@/components/outbox/OutboxBar';
import { QueuedSkipRow } from '@/components/skips/SkipRow';
import { usePartnerInChat } from '@/lib/hooks/partners/queries';
import { type QueuedWrite, isUnsent, needsAttention, useOutbox } from '@/stores/outbox';

/** Above the composer: skip requests that are yet to become cards, and whatever did not go through. */
export function ChatOutbox({ chatId }: { chatId: string }): ReactElement {
  const partnerId = usePartnerInChat(chatId)?.userId;
  const belongsHere = (write: QueuedWrite): boolean =>
    write.kind === 'requestSkip'
      ? write.request.body.partnerId === partnerId
      : 'chatId' in write.request && write.request.chatId === chatId;
  const skips = useOutbox((state) => state.writes).flatMap((write) =>
    write.kind === 'requestSkip' && isUnsent(write) && belongsHere(write) ? [write.request.body] : [],
  );

  return (
    <>
      <View className="px-4">
        {skips.map((skip) => (
          <QueuedSkipRow key={skip.id} date={skip.date} partnerId={skip.partnerId} />
        ))}
      </View>
      <OutboxBar only={(write) => needsAttention(write) && belongsHere(write)} />
    </>
  );
}
