import type { Person } from '@fitness/core';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { type ReactElement, use, useEffect, useRef, useState } from 'react';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { RetryButton } from '@/components/ui/retry-button';
import { ChatIdContext } from '@/lib/chat/context';
import type { ShownMessage } from '@/lib/chat/messages';
import { breaksBefore } from '@/lib/chat/runs';
import type { OpenChat } from '@/lib/hooks/chat/useChat';
import { useToggleReaction } from '@/lib/hooks/chat/useToggleReaction';
import { useNow } from '@/lib/hooks/time/useNow';
import { MessageMenu } from './MessageMenu';
import { MessageRow } from './MessageRow';

const END_GAP = { paddingBottom: 12 };
const FOLLOW_LATEST = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.3,
  animateAutoScrollToBottom: false,
};

interface MessageListProps {
  messages: ShownMessage[];
  chat: OpenChat;
  members?: Person[];
  readOnly: boolean;
  onReply: (message: ShownMessage) => void;
}

export function MessageList({ messages, chat, members, readOnly, onReply }: MessageListProps): ReactElement {
  const [menuId, setMenuId] = useState<string>();
  const inMenu = messages.find(({ id }) => id === menuId);
  const toggleReaction = useToggleReaction(use(ChatIdContext));
  const nowMs = useNow();
  const list = useRef<FlashListRef<ShownMessage>>(null);
  const justWrittenId = messages.findLast(({ createdAt }) => !createdAt)?.id;

  // The list follows new messages only from near its end, and my own may be written from far above.
  useEffect(() => {
    if (justWrittenId) list.current?.scrollToEnd({ animated: false });
  }, [justWrittenId]);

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
        data={messages}
        keyExtractor={({ id }) => id}
        getItemType={({ type }) => type}
        maintainVisibleContentPosition={FOLLOW_LATEST}
        onStartReached={chat.loadOlder}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={END_GAP}
        renderItem={({ item, index }) => (
          <MessageRow
            message={item}
            {...breaksBefore(item, messages[index - 1], nowMs)}
            avatarUrl={members?.find(({ userId }) => userId === item.senderId)?.avatarUrl}
            readOnly={readOnly}
            onReact={toggleReaction}
            onMenu={setMenuId}
          />
        )}
      />
      {inMenu && (
        <MessageMenu
          message={inMenu}
          readOnly={readOnly}
          onReact={toggleReaction}
          onReply={onReply}
          onClose={() => setMenuId(undefined)}
        />
      )}
    </>
  );
}
