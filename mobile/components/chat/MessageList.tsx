import type { Person } from '@fitness/core';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import type { SafetyTarget } from '@/components/safety/SafetyRows';
import { SafetySheet } from '@/components/safety/SafetySheet';
import { Chip } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { RetryButton } from '@/components/ui/retry-button';
import { Sheet } from '@/components/ui/sheet';
import type { ShownMessage } from '@/lib/chat/messages';
import type { OpenChat } from '@/lib/hooks/chat/useChat';
import { MessageRow } from './MessageRow';

const EMOJIS = ['💪', '🔥', '👏', '❤️', '😂', '👍'];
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
  const [reactingTo, setReactingTo] = useState<ShownMessage>();
  const [safetyTarget, setSafetyTarget] = useState<SafetyTarget>();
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
        renderItem={({ item }) => (
          <MessageRow
            message={item}
            chat={chat}
            avatarUrl={members?.find(({ userId }) => userId === item.senderId)?.avatarUrl}
            readOnly={readOnly}
            onReply={onReply}
            onReact={setReactingTo}
            onOptions={setSafetyTarget}
          />
        )}
      />
      {safetyTarget && <SafetySheet target={safetyTarget} onClose={() => setSafetyTarget(undefined)} />}
      {reactingTo && (
        <Sheet open title="React" onClose={() => setReactingTo(undefined)}>
          <View className="flex-row flex-wrap gap-2">
            {EMOJIS.map((emoji) => (
              <Chip
                key={emoji}
                label={emoji}
                className="flex-1 px-0"
                selected={chat.isMyReaction(reactingTo, emoji)}
                onPress={() => {
                  chat.toggleReaction(reactingTo, emoji);
                  setReactingTo(undefined);
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
