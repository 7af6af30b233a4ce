import type { Message } from '@fitness/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Selectable } from '@/components/ui/selectable';
import { Text } from '@/components/ui/text';
import { EMOJIS, hasReacted } from '@/lib/chat/reactions';
import { cn } from '@/lib/utils';
import { useMyId } from '@/stores/login';

const LOOKS = {
  sheet: { given: 'border-2 border-primary-text bg-primary-soft', offered: 'bg-muted', emoji: 'text-2xl' },
  photo: {
    given: 'border-2 border-primary-foreground bg-primary',
    offered: 'bg-primary-foreground/15',
    emoji: 'text-xl text-primary-foreground',
  },
};

interface EmojiRowProps {
  message: Pick<Message, 'reactions'>;
  background: keyof typeof LOOKS;
  onToggle: (emoji: string) => void;
}

/** Every reaction that a message can get, with mine marked. */
export function EmojiRow({ message, background, onToggle }: EmojiRowProps): ReactElement {
  const myId = useMyId();
  const look = LOOKS[background];
  return (
    <View className="flex-row justify-between">
      {EMOJIS.map((emoji) => {
        const selected = hasReacted(message, myId, emoji);
        return (
          <Selectable
            key={emoji}
            role="checkbox"
            aria-label={emoji}
            selected={selected}
            onPress={() => onToggle(emoji)}
            className={cn(
              'h-12 w-12 items-center justify-center rounded-full active:opacity-60',
              selected ? look.given : look.offered,
            )}
          >
            <Text allowFontScaling={false} className={look.emoji}>
              {emoji}
            </Text>
          </Selectable>
        );
      })}
    </View>
  );
}
