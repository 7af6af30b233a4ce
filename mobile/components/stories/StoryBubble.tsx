import type { Story } from '@fitness/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { SingleTap } from '@/components/ui/single-tap';
import { Text } from '@/components/ui/text';
import { TIGHT_TEXT_SCALE } from '@/lib/theme/text-size';
import { cn } from '@/lib/utils';
import { useSeenStories } from '@/stores/seen-stories';

const AVATAR_DIAMETER = 52;

interface StoryBubbleProps {
  story: Story;
  onOpen: (checkInId: string) => void;
}

/** Opens at the first check-in that is still unseen. */
export function StoryBubble({
  story: { displayName, avatarUrl, checkIns },
  onOpen,
}: StoryBubbleProps): ReactElement {
  const seenIds = useSeenStories((state) => state.checkInIds);
  const unseen = checkIns.find(({ id }) => !seenIds.includes(id));
  const first = unseen ?? checkIns[0];
  return (
    <SingleTap
      role="button"
      aria-label={`${displayName}’s story, ${unseen ? 'new' : 'seen'}`}
      onPress={() => first && onOpen(first.id)}
      className="w-[72px] items-center active:opacity-60"
    >
      <View
        className={cn(
          'rounded-full',
          unseen ? 'border-[3px] border-primary-text p-[2px]' : 'border border-border p-[4px]',
        )}
      >
        <Avatar name={displayName} url={avatarUrl} size={AVATAR_DIAMETER} />
      </View>
      <Text
        variant="caption"
        tone="default"
        numberOfLines={1}
        maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
        className="mt-1 max-w-full font-medium"
      >
        {displayName}
      </Text>
      <Text variant="caption" tone={unseen ? 'primary' : 'muted'} className={cn(unseen && 'font-bold')}>
        {unseen ? 'New' : 'Seen'}
      </Text>
    </SingleTap>
  );
}
