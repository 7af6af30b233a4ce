import { format } from 'date-fns/format';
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
import { type Post, authorOf, isErased, summaryOf } from '@/lib/chat/posts';
import type { OpenChat } from '@/lib/chat/useChat';
import { TIGHT_TEXT_SCALE } from '@/lib/theme/text-size';
import { cn } from '@/lib/utils';
import { useSession } from '@/stores/session';
import { Quote } from './Quote';
import { WinnerCard } from './WinnerCard';

interface PostRowProps {
  post: Post;
  chat: OpenChat;
  avatarUrl?: string | null;
  readOnly: boolean;
  onReply: (post: Post) => void;
  onReact: (post: Post) => void;
  onOptions: (target: SafetyTarget) => void;
}

function timeOf({ createdAt, unsent }: Post): string {
  if (createdAt) return format(createdAt, 'EEE d MMM, HH:mm');
  return unsent ? 'Waiting to send' : 'Sent';
}

function Content({ post }: { post: Post }): ReactElement {
  if (isErased(post)) return <Text tone="muted">{summaryOf(post)}</Text>;
  if (post.checkIn) return <CheckInCard key={post.id} checkIn={post.checkIn} />;
  if (post.skipRequest) return <SkipCard key={post.id} request={post.skipRequest} />;
  if (post.winner) return <WinnerCard winner={post.winner} />;
  return <Text selectable>{summaryOf(post)}</Text>;
}

export function PostRow(props: PostRowProps): ReactElement {
  const { post, chat, avatarUrl, readOnly, onReply, onReact, onOptions } = props;
  const { id, senderId } = post;
  const myId = useSession((state) => state.session?.userId);
  const emojis = post.reactions.map(({ emoji }) => emoji);
  return (
    <View testID="post" className="gap-2 border-b border-border px-4 pb-3 pt-2">
      <View className="flex-row items-center">
        {post.winner ? (
          <View className="h-9 w-9 items-center justify-center rounded-full bg-warning-soft">
            <Icon as={Trophy} tone="warning" size={18} />
          </View>
        ) : (
          <Avatar name={post.senderName ?? '?'} url={avatarUrl} size={36} />
        )}
        <View className="flex-1 pl-3">
          <Text numberOfLines={1} maxFontSizeMultiplier={TIGHT_TEXT_SCALE} className="font-semibold">
            {authorOf(post)}
          </Text>
          <Text variant="caption" maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
            {timeOf(post)}
          </Text>
        </View>
        {!readOnly && !isErased(post) && (
          <>
            <IconButton icon={Reply} label="Reply" tone="muted" size={18} onPress={() => onReply(post)} />
            <IconButton icon={SmilePlus} label="React" tone="muted" size={18} onPress={() => onReact(post)} />
          </>
        )}
        {senderId && senderId !== myId && (
          <IconButton
            icon={EllipsisVertical}
            label="Report or block"
            tone="muted"
            size={18}
            onPress={() => onOptions({ userId: senderId, displayName: authorOf(post), messageId: id })}
          />
        )}
      </View>
      {/* A skip card needs the whole width for its figures and buttons. */}
      <View className={cn('gap-2', !post.skipRequest && 'pl-12')}>
        {post.replyTo && <Quote message={post.replyTo} />}
        <Content post={post} />
        {emojis.length > 0 && (
          <View className="flex-row flex-wrap gap-2">
            {[...new Set(emojis)].map((emoji) => (
              <Chip
                key={emoji}
                label={`${emoji} ${emojis.filter((each) => each === emoji).length}`}
                selected={chat.isMyReaction(post, emoji)}
                disabled={readOnly}
                onPress={() => chat.toggleReaction(post, emoji)}
              />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}
