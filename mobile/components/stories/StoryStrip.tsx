import Images from 'lucide-react-native/icons/images';
import { type ReactElement, useState } from 'react';
import { ScrollView, View, useWindowDimensions } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { RetryButton } from '@/components/ui/retry-button';
import { Text } from '@/components/ui/text';
import { useHasPartner } from '@/lib/hooks/partners/queries';
import { useStories } from '@/lib/hooks/stories/useStories';
import { StoryBubble } from './StoryBubble';
import { StoryViewer } from './StoryViewer';

const SHORT_SCREEN_HEIGHT = 700;
/** The short one leaves room for Check in beside the offline strip, a week at risk and the outbox's bar. */
const BUBBLE_HEIGHT = { short: 80, tall: 124 };

/** Someone with no partners gets Home's invitation in its place. */
export function StoryStrip(): ReactElement | null {
  const { data: stories, error, isFetching, refetch } = useStories();
  const [openedId, setOpenedId] = useState<string | null>(null);
  const height = BUBBLE_HEIGHT[useWindowDimensions().height < SHORT_SCREEN_HEIGHT ? 'short' : 'tall'];
  // No placeholder: its height would be a guess, and each change moves Check in.
  if (!useHasPartner() || (!stories && !error)) return null;

  if (!stories?.length) {
    return (
      <View className="flex-row items-center gap-3 rounded-lg border border-dashed border-border px-3 py-2">
        <Icon as={Images} tone="muted" />
        <Text variant="muted" className="flex-1">
          {stories ? 'Partners’ photos show here for a day.' : 'Stories could not be loaded.'}
        </Text>
        {!stories && <RetryButton loading={isFetching} onRetry={refetch} />}
      </View>
    );
  }

  const isAlone = stories.length === 1;
  const bubbles = stories.map((story) => (
    <StoryBubble key={story.userId} story={story} height={height} isAlone={isAlone} onOpen={setOpenedId} />
  ));
  return (
    <View>
      {isAlone ? (
        bubbles
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          className="-mx-4"
          contentContainerClassName="gap-2 px-4"
        >
          {bubbles}
        </ScrollView>
      )}
      {openedId && <StoryViewer stories={stories} checkInId={openedId} onShow={setOpenedId} />}
    </View>
  );
}
