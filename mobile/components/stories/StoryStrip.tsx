import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { RetryButton } from '@/components/RetryButton';
import { Notice } from '@/components/ui/notice';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { messageOf } from '@/lib/api/errors';
import { useRouteQuery } from '@/lib/hooks/useRoute';
import { StoryBubble } from './StoryBubble';
import { StoryViewer } from './StoryViewer';
import { useStories } from './useStories';

function Stories(): ReactElement {
  const { data: stories, error, isFetching, refetch } = useStories();
  const [openedId, setOpenedId] = useState<string | null>(null);

  if (!stories) {
    if (!error) return <Skeleton className="h-24" />;
    return (
      <Notice
        tone="warning"
        message={messageOf(error)}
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
  const partners = useRouteQuery('listPartners', {}).data?.partners;
  if (!partners?.length) return null;
  return (
    <View className="gap-2">
      <Text variant="heading">Stories</Text>
      <Stories />
    </View>
  );
}
