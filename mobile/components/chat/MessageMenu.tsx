import Copy from 'lucide-react-native/icons/copy';
import Reply from 'lucide-react-native/icons/reply';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CheckInCard } from '@/components/check-ins/CheckInCard';
import { CheckInActionRow } from '@/components/check-ins/CheckInMenu';
import { EmojiRow } from '@/components/reactions/EmojiRow';
import { SafetyRows } from '@/components/safety/SafetyRows';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { ShownMessage } from '@/lib/chat/messages';
import type { ToggleReaction } from '@/lib/hooks/chat/useToggleReaction';
import { copyText } from '@/lib/share/clipboard';
import { authorOf, summaryOf } from '@/lib/wording/chat';
import { useMyId } from '@/stores/login';

interface MessageMenuProps {
  message: ShownMessage;
  readOnly: boolean;
  onReact: ToggleReaction;
  onReply: (message: ShownMessage) => void;
  onClose: () => void;
}

/** Everything that can be done with one message. */
export function MessageMenu({
  message,
  readOnly,
  onReact,
  onReply,
  onClose,
}: MessageMenuProps): ReactElement {
  const { id, senderId, body } = message;
  const myId = useMyId();
  const closeAnd = (action: () => unknown) => (): void => {
    onClose();
    action();
  };

  return (
    <Sheet open title={senderId === myId ? 'You' : authorOf(message)} onClose={onClose}>
      {/* A question's alert opens this menu, and the card itself may be far up the chat. */}
      {message.checkIn && message.questionedBy.length > 0 ? (
        <CheckInCard checkIn={message.checkIn} card={message} inMenu />
      ) : (
        <Text variant="muted" numberOfLines={2} className="-mt-2">
          {summaryOf(message)}
        </Text>
      )}
      {!readOnly && (
        <EmojiRow
          message={message}
          background="sheet"
          onToggle={(emoji) => {
            onClose();
            onReact(message, emoji);
          }}
        />
      )}
      <View>
        {!readOnly && (
          <ListRow title="Reply" icon={Reply} chevron={false} onPress={closeAnd(() => onReply(message))} />
        )}
        {body ? (
          <ListRow title="Copy text" icon={Copy} chevron={false} onPress={closeAnd(() => copyText(body))} />
        ) : null}
        {message.checkIn && <CheckInActionRow checkIn={message.checkIn} card={message} onDone={onClose} />}
        {senderId && senderId !== myId && (
          <SafetyRows
            target={{ userId: senderId, displayName: authorOf(message), messageId: id }}
            onClose={onClose}
          />
        )}
      </View>
    </Sheet>
  );
}
