import { SECOND_MS } from '@fitness/core';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { Icon } from '@/components/ui/icon';
import { SingleTap } from '@/components/ui/single-tap';
import { Text } from '@/components/ui/text';
import type { ShownMessage } from '@/lib/chat/messages';
import { useHasElapsed } from '@/lib/hooks/time/useHasElapsed';
import { cn } from '@/lib/utils';
import { authorOf, sentTimeOf } from '@/lib/wording/chat';
import { Bubble } from './Bubble';

export interface MessageProps {
  message: ShownMessage;
  isMine: boolean;
  avatarUrl?: string | null;
  onMenu?: () => void;
}

/** Most messages go at once, and a line that came and went would shake the list. */
function WaitingNote(): ReactElement | null {
  if (!useHasElapsed(SECOND_MS)) return null;
  return (
    <Text variant="caption" className="pb-1 text-right">
      Waiting to send
    </Text>
  );
}

/** A bubble: mine on the right, and others' on the left. The first of a run has the name and the time. */
export function TextMessage({
  message,
  isMine,
  avatarUrl,
  startsRun,
  onMenu,
}: MessageProps & { startsRun: boolean }): ReactElement {
  const [isPointedAt, setPointedAt] = useState(false);

  return (
    <>
      {startsRun && (
        <View className={cn('flex-row gap-2 pb-1 pt-3', isMine ? 'justify-end' : 'pl-11')}>
          <Text variant="caption" tone="default" numberOfLines={1} className="shrink font-semibold">
            {isMine ? 'You' : authorOf(message)}
          </Text>
          <Text variant="caption">{sentTimeOf(message)}</Text>
        </View>
      )}
      <View
        onPointerEnter={({ nativeEvent }) => setPointedAt(nativeEvent.pointerType === 'mouse')}
        onPointerLeave={() => setPointedAt(false)}
        className={cn('items-center', isMine ? 'flex-row-reverse pl-4' : 'flex-row pl-11')}
      >
        {startsRun && !isMine && (
          <View className="absolute left-0 top-0.5">
            <Avatar id={message.senderId} name={message.senderName ?? '?'} url={avatarUrl} size={36} />
          </View>
        )}
        {/* Not a button, since it may hold links. Keyboards and screen readers have the one beside it. */}
        <SingleTap
          accessible={false}
          tabIndex={-1}
          onPress={onMenu}
          onLongPress={onMenu}
          className="shrink py-0.5 active:opacity-80 web:select-none"
        >
          <Bubble message={message} isMine={isMine} onLongPress={onMenu} />
        </SingleTap>
        {onMenu && (
          <SingleTap
            role="button"
            aria-label="Message options"
            onPress={onMenu}
            onFocus={() => setPointedAt(true)}
            onBlur={() => setPointedAt(false)}
            className="h-11 w-11 items-center justify-center rounded-full active:opacity-60"
          >
            {isPointedAt && <Icon as={Ellipsis} tone="muted" />}
          </SingleTap>
        )}
      </View>
      {message.unsent && <WaitingNote />}
    </>
  );
}
