import { useLocalSearchParams } from 'expo-router';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import type { ReactElement } from 'react';
import { ChatActions } from '@/components/chat/ChatActions';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { UnderlinedTabs } from '@/components/ui/underlined-tabs';
import { ChatIdContext } from '@/lib/chat/context';
import { useChatDetails } from '@/lib/hooks/chat/queries';
import { useIsChatClosed } from '@/lib/hooks/chat/useChat';
import { useGroups } from '@/lib/hooks/groups/queries';
import { useTableAhead } from '@/lib/hooks/leaderboard/queries';
import { goBack } from '@/lib/navigation/go-back';

export default function ChatLayout(): ReactElement {
  const { chatId } = useLocalSearchParams<{ chatId: string }>();
  const chat = useChatDetails(chatId).data;
  const unread = useGroups().data?.groups.find((group) => group.chatId === chatId)?.unread;
  const isClosed = useIsChatClosed(chatId);
  useTableAhead(chat?.groupId);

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
        <UnderlinedTabs
          locked={!chat?.groupId}
          tabs={{ index: 'Chat', leaderboard: 'Leaderboard' }}
          unread={{ index: unread }}
        />
      </ChatIdContext>
    </Screen>
  );
}
