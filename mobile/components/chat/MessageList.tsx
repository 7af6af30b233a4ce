import type { Person } from '@fitness/core';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { type ReactElement, use, useRef } from 'react';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { RetryButton } from '@/components/ui/retry-button';
import { ChatIdContext } from '@/lib/chat/context';
import type { ShownMessage } from '@/lib/chat/messages';
import { breaksBefore } from '@/lib/chat/runs';
import type { OpenChat } from '@/lib/hooks/chat/useChat';
import { useChatScroll } from '@/lib/hooks/chat/useChatScroll';
import { useMessageInMenu } from '@/lib/hooks/chat/useMessageInMenu';
import { useReadMark } from '@/lib/hooks/chat/useReadMark';
import { useToggleReaction } from '@/lib/hooks/chat/useToggleReaction';
import { useNow } from '@/lib/hooks/time/useNow';
import { JumpToLatest } from './JumpToLatest';
import { MessageMenu } from './MessageMenu';
import { MessageRow } from './MessageRow';

const END_GAP = { paddingBottom: 12 };

interface MessageListProps {
  messages: ShownMessage[];
  chat: OpenChat;
  members?: Person[];
  readOnly: boolean;
  onReply: (message: ShownMessage) => void;
}

export function MessageList({ messages, chat, members, readOnly, onReply }: MessageListProps): ReactElement {
  const menu = useMessageInMenu(messages, chat);
  const chatId = use(ChatIdContext);
  const toggleReaction = useToggleReaction(chatId);
  const nowMs = useNow();
  const list = useRef<FlashListRef<ShownMessage>>(null);
  const mark = useReadMark(chatId, messages, chat.readSeq);
  const { listProps, isScrolledUp, goToEnd } = useChatScroll(list, messages, chat.hasOlder, mark);

  if (messages.length === 0) {
    return (
      <EmptyState
        icon={MessageCircle}
        title={readOnly ? 'No messages' : 'No messages yet'}
        text={readOnly ? undefined : 'Say hello. Check-ins appear here too.'}
        className="flex-1"
      />
    );
  }
  return (
    <>
      {chat.olderError && (
        <Notice
          tone="error"
          message="Older messages could not be loaded."
          className="m-4"
          action={<RetryButton onRetry={chat.loadOlder} />}
        />
      )}
      <FlashList
        ref={list}
        {...listProps}
        data={messages}
        keyExtractor={({ id }) => id}
        getItemType={({ type }) => type}
        onStartReached={chat.loadOlder}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={END_GAP}
        renderItem={({ item, index }) => (
          <MessageRow
            message={item}
            {...breaksBefore(item, messages[index - 1], nowMs)}
            isFirstNew={item.id === mark.firstNewId}
            avatarUrl={members?.find(({ userId }) => userId === item.senderId)?.avatarUrl}
            readOnly={readOnly}
            onReact={toggleReaction}
            onMenu={menu.open}
          />
        )}
      />
      {isScrolledUp && <JumpToLatest unread={mark.unread.length} onPress={goToEnd} />}
      {menu.message && (
        <MessageMenu
          message={menu.message}
          readOnly={readOnly}
          onReact={toggleReaction}
          onReply={onReply}
          onClose={menu.close}
        />
      )}
    </>
  );
}
