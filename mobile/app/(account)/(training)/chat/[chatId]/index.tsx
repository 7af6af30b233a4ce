import { type ReactElement, use, useState } from 'react';
import { View } from 'react-native';
import { ChatOutbox } from '@/components/chat/ChatOutbox';
import { Composer } from '@/components/chat/Composer';
import { MessageList } from '@/components/chat/MessageList';
import { PartnerAtRisk } from '@/components/partners/PartnerAtRisk';
import { Loaded } from '@/components/ui/loaded';
import { Notice } from '@/components/ui/notice';
import { ChatIdContext } from '@/lib/chat/context';
import type { ShownMessage } from '@/lib/chat/messages';
import { useChatDetails } from '@/lib/hooks/chat/queries';
import { useChat } from '@/lib/hooks/chat/useChat';

export default function ChatScreen(): ReactElement {
  const chatId = use(ChatIdContext);
  const chat = useChat(chatId);
  const { members, groupId } = useChatDetails(chatId).data ?? {};
  const isPartnerDeleted = groupId === null && members?.length === 1;
  const [replyTo, setReplyTo] = useState<ShownMessage>();

  return (
    <>
      <PartnerAtRisk chatId={chatId} />
      <View className="flex-1">
        <Loaded query={chat.messages}>
          {(messages) => (
            <MessageList
              messages={messages}
              chat={chat}
              members={members}
              readOnly={isPartnerDeleted}
              onReply={setReplyTo}
            />
          )}
        </Loaded>
      </View>
      <ChatOutbox chatId={chatId} />
      <View className="gap-2 border-t border-border px-4 py-2">
        {isPartnerDeleted ? (
          <Notice message="Your partner deleted their account, so this chat is read-only." />
        ) : (
          <Composer chatId={chatId} replyTo={replyTo} onReplyEnd={() => setReplyTo(undefined)} />
        )}
      </View>
    </>
  );
}
