import type { StoryCard } from '@fitness/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmojiRow } from '@/components/reactions/EmojiRow';
import { Text } from '@/components/ui/text';
import { isReactionTo, withReaction } from '@/lib/chat/reactions';
import { useToggleReaction } from '@/lib/hooks/chat/useToggleReaction';
import { useNoticeableWrites } from '@/lib/hooks/outbox/useNoticeableWrites';
import { usePendingWrites } from '@/lib/hooks/outbox/usePendingWrites';

/** A reaction to a story goes on its card in our chat. */
export function StoryReactions({ card }: { card: StoryCard }): ReactElement {
  const toggle = useToggleReaction(card.chatId);
  const shown = usePendingWrites().filter(isReactionTo(card.id)).reduce(withReaction, card);
  // The viewer covers the bar that would say so.
  const heldUp = useNoticeableWrites().find(isReactionTo(card.id));
  return (
    <View className="gap-2">
      {heldUp && (
        <Text variant="muted" tone="onPrimary" aria-live="polite">
          {heldUp.problem ?? 'Your reaction is waiting to send.'}
        </Text>
      )}
      <EmojiRow message={shown} background="photo" onToggle={(emoji) => toggle(shown, emoji)} />
    </View>
  );
}
