import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Selectable } from '@/components/ui/selectable';
import { Text } from '@/components/ui/text';
import type { ShownMessage } from '@/lib/chat/messages';
import { CHEERS, hasReacted } from '@/lib/chat/reactions';
import type { ToggleReaction } from '@/lib/hooks/chat/useToggleReaction';
import { cn } from '@/lib/utils';
import { useMyId } from '@/stores/login';

interface ReactionsProps {
  message: ShownMessage;
  readOnly: boolean;
  onReact: ToggleReaction;
  className?: string;
}

/** Someone else's check-in always shows the cheers first, so that none moves once it is tapped. */
export function Reactions({ message, readOnly, onReact, className }: ReactionsProps): ReactElement | null {
  const myId = useMyId();
  const given = message.reactions.map(({ emoji }) => emoji);
  const stands = message.checkIn && message.checkIn.verdict !== 'withdrawn';
  const offered = stands && message.senderId !== myId && !readOnly ? CHEERS : [];
  const emojis = [...new Set([...offered, ...given])];
  if (emojis.length === 0) return null;

  return (
    <View className={cn('flex-row flex-wrap gap-x-1.5', className)}>
      {emojis.map((emoji) => {
        const count = given.filter((each) => each === emoji).length;
        const label = count > 0 ? `${emoji} ${count}` : emoji;
        const selected = hasReacted(message, myId, emoji);
        return (
          <Selectable
            key={emoji}
            role="checkbox"
            aria-label={label}
            selected={selected}
            disabled={readOnly}
            onPress={() => onReact(message, emoji)}
            className="min-h-11 justify-center active:opacity-60"
          >
            <View
              className={cn(
                'min-h-8 min-w-14 items-center justify-center rounded-full border border-border px-2',
                count > 0 && 'bg-muted',
                selected && 'border-2 border-primary-text bg-primary-soft',
              )}
            >
              <Text variant="label" tone={selected ? 'primary' : 'default'}>
                {label}
              </Text>
            </View>
          </Selectable>
        );
      })}
    </View>
  );
}
