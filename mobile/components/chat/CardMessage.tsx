import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { CheckInCard } from '@/components/check-ins/CheckInCard';
import { SkipCard } from '@/components/skips/SkipCard';
import { Avatar } from '@/components/ui/avatar';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { TIGHT_TEXT_SCALE } from '@/lib/theme/text-size';
import { authorOf, sentTimeOf, summaryOf } from '@/lib/wording/chat';
import type { MessageProps } from './TextMessage';
import { WinnerCard } from './WinnerCard';

/** A check-in, skip or winner at the chat's full width, beneath its author. */
export function CardMessage({ message, isMine, avatarUrl, onMenu }: MessageProps): ReactElement {
  const { id, checkIn, skipRequest, winner } = message;
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onLongPress={onMenu}
      className="gap-2 pb-1 pt-3 web:cursor-auto web:select-none"
    >
      <View className="min-h-11 flex-row items-center gap-2">
        {winner ? (
          <View className="h-9 w-9 items-center justify-center rounded-full bg-warning-soft">
            <Icon as={Trophy} tone="warning" size={18} />
          </View>
        ) : (
          <Avatar id={message.senderId} name={message.senderName ?? '?'} url={avatarUrl} size={36} />
        )}
        <View className="flex-1">
          <Text numberOfLines={1} maxFontSizeMultiplier={TIGHT_TEXT_SCALE} className="font-semibold">
            {isMine ? 'You' : authorOf(message)}
          </Text>
          {/* A check-in's card has a time of its own: the photo's. */}
          <Text variant="caption" maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
            {checkIn ? summaryOf(message) : sentTimeOf(message)}
          </Text>
        </View>
        {onMenu && (
          <IconButton
            icon={Ellipsis}
            label="Message options"
            tone="muted"
            size={20}
            onPress={onMenu}
            className="-mr-2"
          />
        )}
      </View>
      {checkIn && <CheckInCard fullWidth checkIn={checkIn} card={message} onLongPress={onMenu} />}
      {skipRequest && <SkipCard key={id} request={skipRequest} />}
      {winner && <WinnerCard winner={winner} />}
    </Pressable>
  );
}
