import { type Story, UNKNOWN_PLACE } from '@fitness/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { NamedPhoto } from '@/components/check-ins/NamedPhoto';
import { SingleTap } from '@/components/ui/single-tap';
import { Text } from '@/components/ui/text';
import { TIGHT_TEXT_SCALE } from '@/lib/theme/text-size';
import { cn } from '@/lib/utils';
import { checkInDateAndTime } from '@/lib/wording/check-ins';
import { useSeenStories } from '@/stores/seen-stories';

const WIDTH_TO_HEIGHT = 0.84;
const TWO_LINES_FROM_HEIGHT = 88;

interface StoryBubbleProps {
  story: Story;
  height: number;
  /** The only story has the whole row, so its words go beside the photo. */
  isAlone: boolean;
  onOpen: (checkInId: string) => void;
}

/** Shows and opens the first check-in that is still unseen. */
export function StoryBubble({ story, height, isAlone, onOpen }: StoryBubbleProps): ReactElement | null {
  const { displayName, checkIns } = story;
  const seenIds = useSeenStories((state) => state.checkInIds);
  const unseen = checkIns.find(({ id }) => !seenIds.includes(id));
  const shown = unseen ?? checkIns.at(-1);
  if (!shown) return null;
  const label = `${displayName}’s story, ${unseen ? 'new' : 'seen'}`;
  const where = shown.placeName === UNKNOWN_PLACE ? '' : ` at ${shown.placeName}`;
  const words = shown.caption || `Checked in${where}`;
  const when = checkInDateAndTime(shown);
  return (
    <SingleTap
      role="button"
      aria-label={isAlone ? `${label}. ${words}, ${when}` : label}
      onPress={() => onOpen(shown.id)}
      className="flex-row items-center gap-3 active:opacity-70"
    >
      <View
        style={{ height, width: height * WIDTH_TO_HEIGHT }}
        className={cn(
          'rounded-2xl',
          unseen ? 'border-2 border-primary-text p-0.5' : 'border border-border p-[3px]',
        )}
      >
        <NamedPhoto checkIn={shown} name={isAlone ? undefined : displayName} />
        {unseen && (
          <View className="absolute left-2 top-2 rounded-full bg-primary px-1.5">
            <Text variant="caption" tone="onPrimary" allowFontScaling={false} className="font-semibold">
              New
            </Text>
          </View>
        )}
      </View>
      {isAlone && (
        <View className="flex-1 gap-0.5">
          <Text numberOfLines={1} maxFontSizeMultiplier={TIGHT_TEXT_SCALE} className="text-lg font-semibold">
            {displayName}
          </Text>
          <Text
            numberOfLines={height < TWO_LINES_FROM_HEIGHT ? 1 : 2}
            maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
            className="text-sm"
          >
            {words}
          </Text>
          <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
            {when}
          </Text>
        </View>
      )}
    </SingleTap>
  );
}
