import { type ChatPreview, appPaths } from '@fitness/core';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { SingleTap } from '@/components/ui/single-tap';
import { Text } from '@/components/ui/text';
import { latestWords } from '@/lib/wording/chat';
import { badgeCount } from '@/lib/wording/measures';
import { useMyId } from '@/stores/login';

interface ChatCardProps {
  title: string;
  chat: ChatPreview;
  /** For a group, where the title does not say who wrote. */
  namesSender?: boolean;
  picture: ReactNode;
  badges: ReactNode;
  /** A control of its own, beside the title. */
  corner: ReactNode;
  /** Another, in a row under the rest. */
  action?: ReactNode;
  children?: ReactNode;
}

export function ChatCard(props: ChatCardProps): ReactElement {
  const { title, chat, namesSender, picture, badges, corner, action, children } = props;
  const myId = useMyId();
  return (
    <Card className="p-0">
      <SingleTap
        role="button"
        onPress={() => router.push(appPaths.chat(chat.chatId))}
        className="gap-3 p-4 active:opacity-60"
      >
        <View className="flex-row items-center gap-3 pr-8">
          {picture}
          <View className="flex-1">
            <Text numberOfLines={2} className="font-semibold">
              {title}
            </Text>
            <Text variant="muted" tone={chat.unread > 0 ? 'default' : 'muted'} numberOfLines={1}>
              {latestWords(chat, myId, namesSender)}
            </Text>
          </View>
        </View>
        <View className="flex-row flex-wrap gap-2">
          {badges}
          {chat.unread > 0 && <Badge tone="primary" label={`${badgeCount(chat.unread)} new`} />}
        </View>
        {children}
      </SingleTap>
      {action}
      <View className="absolute right-1 top-4">{corner}</View>
    </Card>
  );
}
