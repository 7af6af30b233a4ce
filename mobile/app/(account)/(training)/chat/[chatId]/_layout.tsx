import { useLocalSearchParams } from 'expo-router';
import { TopTabs } from 'expo-router/js-top-tabs';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import type { ReactElement } from 'react';
import { ChatActions } from '@/components/chat/ChatActions';
import { useTopTabOptions } from '@/components/shell/top-tab-options';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen, goBack } from '@/components/ui/screen';
import { ChatIdContext } from '@/lib/chat/context';
import { useIsChatClosed } from '@/lib/chat/useChat';
import { useRouteQuery } from '@/lib/hooks/useRoute';

export default function ChatLayout(): ReactElement {
  const { chatId } = useLocalSearchParams<{ chatId: string }>();
  const chat = useRouteQuery('getChat', { params: { chatId } }).data;
  const isClosed = useIsChatClosed(chatId);
  const tabOptions = useTopTabOptions();
  const isGroup = Boolean(chat?.groupId);

  if (isClosed) {
    return (
      <Screen title="Chat">
        <EmptyState
          icon={MessageCircleOff}
          title="This chat is closed"
          text="It has ended, or you are not in it."
          action={<Button label="Go back" variant="outline" onPress={goBack} />}
        />
      </Screen>
    );
  }
  return (
    <Screen scroll={false} title={chat?.title ?? 'Chat'} right={chat && <ChatActions chat={chat} />}>
      <ChatIdContext value={chatId}>
        <TopTabs
          backBehavior="none"
          tabBar={isGroup ? undefined : () => null}
          screenOptions={{ ...tabOptions, swipeEnabled: isGroup }}
        >
          <TopTabs.Screen name="index" options={{ title: 'Chat' }} />
          <TopTabs.Screen name="leaderboard" options={{ title: 'Leaderboard' }} />
        </TopTabs>
      </ChatIdContext>
    </Screen>
  );
}
