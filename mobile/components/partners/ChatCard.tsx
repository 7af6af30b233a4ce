import { type ChatPreview, appPaths } from '@fitness/core';
import { type Href, router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { authorOf, summaryOf } from '@/lib/chat/posts';
import { useSession } from '@/stores/session';
import { badgeCount } from './usePartnersTabOptions';

interface ChatCardProps {
  title: string;
  chat: ChatPreview;
  /** For a group, where the title does not say who wrote. */
  namesSender?: boolean;
  picture: ReactNode;
  badges: ReactNode;
  /** A control of its own, beside the title. */
  corner: ReactNode;
  children?: ReactNode;
}

function latestWords({ lastMessage }: ChatPreview, myId?: string, namesSender?: boolean): string {
  if (!lastMessage) return 'No messages yet';
  const summary = summaryOf(lastMessage);
  if (lastMessage.senderId === myId) return `You: ${summary}`;
  return namesSender ? `${authorOf(lastMessage)}: ${summary}` : summary;
}

export function ChatCard(props: ChatCardProps): ReactElement {
  const { title, chat, namesSender, picture, badges, corner, children } = props;
  const myId = useSession((state) => state.session?.userId);
  return (
    <Card className="p-0">
      <Pressable
        role="button"
        onPress={() => router.push(appPaths.chat(chat.chatId) as Href)}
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
      </Pressable>
      <View className="absolute right-1 top-4">{corner}</View>
    </Card>
  );
}
