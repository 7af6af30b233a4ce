import type { StoryCard } from '@fitness/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Selectable } from '@/components/ui/selectable';
import { Text } from '@/components/ui/text';
import { EMOJIS, hasReacted, isReactionTo, withReaction } from '@/lib/chat/reactions';
import { useToggleReaction } from '@/lib/hooks/chat/useToggleReaction';
import { useNoticeableWrites } from '@/lib/hooks/outbox/useNoticeableWrites';
import { usePendingWrites } from '@/lib/hooks/outbox/usePendingWrites';
import { cn } from '@/lib/utils';
import { useMyId } from '@/stores/login';

/** A reaction to a story goes on its card in our chat. */
export function StoryReactions({ card }: { card: StoryCard }): ReactElement {
  const myId = useMyId();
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
      <View className="flex-row justify-between">
        {EMOJIS.map((emoji) => {
          const selected = hasReacted(shown, myId, emoji);
          return (
            <Selectable
              key={emoji}
              role="checkbox"
              aria-label={emoji}
              selected={selected}
              onPress={() => toggle(shown, emoji)}
              className={cn(
                'h-12 w-12 items-center justify-center rounded-full border-2 active:opacity-60',
                selected
                  ? 'border-primary-foreground bg-primary'
                  : 'border-transparent bg-primary-foreground/15',
              )}
            >
              <Text tone="onPrimary" allowFontScaling={false} className="text-xl">
                {emoji}
              </Text>
            </Selectable>
          );
        })}
      </View>
    </View>
  );
}
