import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LinkedText } from '@/components/ui/linked-text';
import { Text } from '@/components/ui/text';
import type { ShownMessage } from '@/lib/chat/messages';
import { cn } from '@/lib/utils';
import { isErased, summaryOf } from '@/lib/wording/chat';
import { Quote } from './Quote';

const BUBBLE_CLASS = 'shrink gap-1.5 rounded-[20px] px-3.5 py-2';

interface BubbleProps {
  message: ShownMessage;
  isMine: boolean;
  onLongPress?: () => void;
}

export function Bubble({ message, isMine, onLongPress }: BubbleProps): ReactElement {
  if (isErased(message)) {
    return (
      <View className={cn(BUBBLE_CLASS, 'rounded-tl-md border border-border')}>
        <Text tone="muted">{summaryOf(message)}</Text>
      </View>
    );
  }
  return (
    <View className={cn(BUBBLE_CLASS, isMine ? 'rounded-tr-md bg-primary' : 'rounded-tl-md bg-muted')}>
      {message.replyTo && (
        <View className="-mx-1.5 rounded-xl bg-background p-2">
          <Quote message={message.replyTo} />
        </View>
      )}
      <LinkedText tone={isMine ? 'onPrimary' : 'default'} onLongPress={onLongPress}>
        {summaryOf(message)}
      </LinkedText>
    </View>
  );
}
