import { type ReactElement, use, useState } from 'react';
import { View } from 'react-native';
import { Loaded } from '@/components/Loaded';
import { Composer } from '@/components/chat/Composer';
import { PostList } from '@/components/chat/PostList';
import { Notice } from '@/components/ui/notice';
import { ChatIdContext } from '@/lib/chat/context';
import type { Post } from '@/lib/chat/posts';
import { useChat } from '@/lib/chat/useChat';
import { useRouteQuery } from '@/lib/hooks/useRoute';

export default function ChatScreen(): ReactElement {
  const chatId = use(ChatIdContext);
  const chat = useChat(chatId);
  const { members, groupId } = useRouteQuery('getChat', { params: { chatId } }).data ?? {};
  const isPartnerDeleted = groupId === null && members?.length === 1;
  const [replyTo, setReplyTo] = useState<Post>();

  return (
    <>
      <View className="flex-1">
        <Loaded query={chat.posts}>
          {(posts) => (
            <PostList
              posts={posts}
              chat={chat}
              members={members}
              readOnly={isPartnerDeleted}
              onReply={setReplyTo}
            />
          )}
        </Loaded>
      </View>
      <View className="gap-2 border-t border-border p-4">
        {isPartnerDeleted ? (
          <Notice message="Your partner deleted their account, so this chat is read-only." />
        ) : (
          <Composer chatId={chatId} replyTo={replyTo} onReplyEnd={() => setReplyTo(undefined)} />
        )}
      </View>
    </>
  );
}
