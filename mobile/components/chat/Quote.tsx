import type { Excerpt } from '@fitness/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { authorOf, summaryOf } from '@/lib/wording/chat';

export function Quote({ message }: { message: Pick<Excerpt, 'senderName' | 'type' | 'body'> }): ReactElement {
  return (
    <View className="shrink border-l-2 border-primary-text pl-2">
      <Text variant="caption" numberOfLines={1} className="font-semibold">
        Replying to {authorOf(message)}
      </Text>
      <Text variant="muted" numberOfLines={2}>
        {summaryOf(message)}
      </Text>
    </View>
  );
}
