import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Notice } from '@/components/ui/notice';
import { RetryButton } from '@/components/ui/retry-button';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { errorTextOf } from '@/lib/api/errors';
import { usePartners } from '@/lib/hooks/partners/queries';
import { useStories } from '@/lib/hooks/stories/useStories';
import { StoryBubble } from './StoryBubble';
import { StoryViewer } from './StoryViewer';

function Stories(): ReactElement {
  const { data: stories, error, isFetching, refetch } = useStories();
  const [openedId, setOpenedId] = useState<string | null>(null);

  if (!stories) {
    if (!error) return <Skeleton className="h-24" />;
    return (
      <Notice
        tone="warning"
        message={errorTextOf(error)}
        action={<RetryButton loading={isFetching} onRetry={refetch} />}
      />
    );
  }
  if (stories.length === 0) {
    return <Text variant="muted">When a partner checks in, it shows here for 24 hours.</Text>;
  }
  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="-mx-4"
        contentContainerClassName="gap-2 px-3"
      >
        {stories.map((story) => (
          <StoryBubble key={story.userId} story={story} onOpen={setOpenedId} />
        ))}
      </ScrollView>
      {openedId && <StoryViewer stories={stories} checkInId={openedId} onShow={setOpenedId} />}
    </>
  );
}

/** Someone with no partners gets Home's invitation in its place. */
export function StoryStrip(): ReactElement | null {
  const partners = usePartners().data?.partners;
  if (!partners?.length) return null;
  return (
    <View className="gap-2">
      <Text variant="heading">Stories</Text>
      <Stories />
    </View>
  );
}
