import { type ReactElement, memo } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import type { ShownMessage } from '@/lib/chat/messages';
import type { ToggleReaction } from '@/lib/hooks/chat/useToggleReaction';
import { cn } from '@/lib/utils';
import { isErased } from '@/lib/wording/chat';
import { useMyId } from '@/stores/login';
import { CardMessage } from './CardMessage';
import { ChatLine } from './ChatLine';
import { Reactions } from './Reactions';
import { TextMessage } from './TextMessage';

interface MessageRowProps {
  message: ShownMessage;
  /** On the first message of a day, that day's name. */
  day?: string;
  startsRun: boolean;
  isFirstNew?: boolean;
  avatarUrl?: string | null;
  readOnly: boolean;
  onReact: ToggleReaction;
  onMenu: (messageId: string) => void;
}

function Divider({ label, tone }: { label: string; tone: 'muted' | 'primary' }): ReactElement {
  const rule = <View className={cn('h-px flex-1', tone === 'primary' ? 'bg-primary-text' : 'bg-border')} />;
  return (
    <View className="flex-row items-center gap-3 pt-4">
      {rule}
      <Text variant="caption" tone={tone} className="shrink text-center font-semibold">
        {label}
      </Text>
      {rule}
    </View>
  );
}

/** Its props stay the same between renders, so a change to one message draws only that row again. */
export const MessageRow = memo(function MessageRow(props: MessageRowProps): ReactElement {
  const { message, day, startsRun, isFirstNew, avatarUrl, readOnly, onReact, onMenu } = props;
  const isMine = useMyId() === message.senderId;
  const isText = message.type === 'text' || isErased(message);
  const hasMenu = !isErased(message) && (isText || !readOnly);
  const shared = { message, isMine, avatarUrl, onMenu: hasMenu ? () => onMenu(message.id) : undefined };

  return (
    <View className="px-4">
      {day ? <Divider label={day} tone="muted" /> : null}
      {isFirstNew && <Divider label="New" tone="primary" />}
      {message.type === 'line' ? (
        <ChatLine message={message} />
      ) : (
        <View testID="message">
          {isText ? <TextMessage {...shared} startsRun={startsRun} /> : <CardMessage {...shared} />}
          <Reactions
            message={message}
            readOnly={readOnly}
            onReact={onReact}
            className={cn(isText && (isMine ? 'justify-end' : 'pl-11'))}
          />
        </View>
      )}
    </View>
  );
});
