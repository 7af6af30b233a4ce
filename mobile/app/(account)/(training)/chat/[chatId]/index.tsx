import { type ReactElement, use, useState } from 'react';
import { View } from 'react-native';
import { Loaded } from '@/components/Loaded';
import { Composer } from '@/components/chat/Composer';
import { PostList } from '@/components/chat/PostList';
import { ChatIdContext } from '@/lib/chat/context';
import type { Post } from '@/lib/chat/posts';
import { useChat } from '@/lib/chat/useChat';
import { useRouteQuery } from '@/lib/hooks/useRoute';

export default function ChatScreen(): ReactElement {
  const chatId = use(ChatIdContext);
  const chat = useChat(chatId);
  const members = useRouteQuery('getChat', { params: { chatId } }).data?.members;
  const [replyTo, setReplyTo] = useState<Post>();

  return (
    <>
      <View className="flex-1">
        <Loaded query={chat.posts}>
          {(posts) => <PostList posts={posts} chat={chat} members={members} onReply={setReplyTo} />}
        </Loaded>
      </View>
      <View className="gap-2 border-t border-border p-4">
        <Composer chatId={chatId} replyTo={replyTo} onReplyEnd={() => setReplyTo(undefined)} />
      </View>
    </>
  );
}
