import { useLocalSearchParams } from 'expo-router';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import { type ReactElement, useState } from 'react';
import { Loaded } from '@/components/Loaded';
import { Composer } from '@/components/chat/Composer';
import { PartnerActions } from '@/components/chat/PartnerActions';
import { PostList } from '@/components/chat/PostList';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen, goBack } from '@/components/ui/screen';
import type { Post } from '@/lib/chat/posts';
import { useChat } from '@/lib/chat/useChat';
import { useRouteQuery } from '@/lib/hooks/useRoute';
import { useSession } from '@/stores/session';

export default function ChatScreen(): ReactElement {
  const { chatId } = useLocalSearchParams<{ chatId: string }>();
  const chat = useChat(chatId);
  const details = useRouteQuery('getChat', { params: { chatId } }).data;
  const myId = useSession((state) => state.session?.userId);
  const [replyTo, setReplyTo] = useState<Post>();
  const partner = details?.groupId === null && details.members.find(({ userId }) => userId !== myId);

  if (chat.isClosed) {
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
    <Screen
      scroll={false}
      title={details?.title ?? 'Chat'}
      right={partner && <PartnerActions partner={partner} />}
      footer={<Composer chatId={chatId} replyTo={replyTo} onReplyEnd={() => setReplyTo(undefined)} />}
    >
      <Loaded query={chat.posts}>
        {(posts) => <PostList posts={posts} chat={chat} members={details?.members} onReply={setReplyTo} />}
      </Loaded>
    </Screen>
  );
}
