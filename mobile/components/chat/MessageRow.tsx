import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Reply from 'lucide-react-native/icons/reply';
import SmilePlus from 'lucide-react-native/icons/smile-plus';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CheckInCard } from '@/components/check-ins/CheckInCard';
import type { SafetyTarget } from '@/components/safety/SafetyRows';
import { SkipCard } from '@/components/skips/SkipCard';
import { Avatar } from '@/components/ui/avatar';
import { Chip } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import type { ShownMessage } from '@/lib/chat/messages';
import type { OpenChat } from '@/lib/hooks/chat/useChat';
import { TIGHT_TEXT_SCALE } from '@/lib/theme/text-size';
import { cn } from '@/lib/utils';
import { authorOf, isErased, sentTimeOf, summaryOf } from '@/lib/wording/chat';
import { useMyId } from '@/stores/login';
import { Quote } from './Quote';
import { WinnerCard } from './WinnerCard';

interface MessageRowProps {
  message: ShownMessage;
  chat: OpenChat;
  avatarUrl?: string | null;
  readOnly: boolean;
  onReply: (message: ShownMessage) => void;
  onReact: (message: ShownMessage) => void;
  onOptions: (target: SafetyTarget) => void;
}

function Content({ message }: { message: ShownMessage }): ReactElement {
  if (isErased(message)) return <Text tone="muted">{summaryOf(message)}</Text>;
  if (message.checkIn) return <CheckInCard key={message.id} checkIn={message.checkIn} />;
  if (message.skipRequest) return <SkipCard key={message.id} request={message.skipRequest} />;
  if (message.winner) return <WinnerCard winner={message.winner} />;
  return <Text selectable>{summaryOf(message)}</Text>;
}

export function MessageRow(props: MessageRowProps): ReactElement {
  const { message, chat, avatarUrl, readOnly, onReply, onReact, onOptions } = props;
  const { id, senderId } = message;
  const myId = useMyId();
  const emojis = message.reactions.map(({ emoji }) => emoji);
  return (
    <View testID="message" className="gap-2 border-b border-border px-4 pb-3 pt-2">
      <View className="flex-row items-center">
        {message.winner ? (
          <View className="h-9 w-9 items-center justify-center rounded-full bg-warning-soft">
            <Icon as={Trophy} tone="warning" size={18} />
          </View>
        ) : (
          <Avatar name={message.senderName ?? '?'} url={avatarUrl} size={36} />
        )}
        <View className="flex-1 pl-3">
          <Text numberOfLines={1} maxFontSizeMultiplier={TIGHT_TEXT_SCALE} className="font-semibold">
            {authorOf(message)}
          </Text>
          <Text variant="caption" maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
            {sentTimeOf(message)}
          </Text>
        </View>
        {!readOnly && !isErased(message) && (
          <>
            <IconButton icon={Reply} label="Reply" tone="muted" size={18} onPress={() => onReply(message)} />
            <IconButton
              icon={SmilePlus}
              label="React"
              tone="muted"
              size={18}
              onPress={() => onReact(message)}
            />
          </>
        )}
        {senderId && senderId !== myId && (
          <IconButton
            icon={EllipsisVertical}
            label="Report or block"
            tone="muted"
            size={18}
            onPress={() => onOptions({ userId: senderId, displayName: authorOf(message), messageId: id })}
          />
        )}
      </View>
      {/* A skip card needs the whole width for its figures and buttons. */}
      <View className={cn('gap-2', !message.skipRequest && 'pl-12')}>
        {message.replyTo && <Quote message={message.replyTo} />}
        <Content message={message} />
        {emojis.length > 0 && (
          <View className="flex-row flex-wrap gap-2">
            {[...new Set(emojis)].map((emoji) => (
              <Chip
                key={emoji}
                label={`${emoji} ${emojis.filter((each) => each === emoji).length}`}
                selected={chat.isMyReaction(message, emoji)}
                disabled={readOnly}
                onPress={() => chat.toggleReaction(message, emoji)}
              />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}
