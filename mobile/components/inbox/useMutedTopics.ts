import type { AlertTopic } from '@fitness/core';
import { type Loadable, withData } from '@/lib/hooks/loadable';
import { useRouteQuery } from '@/lib/hooks/useRoute';
import { usePendingWrites } from '@/lib/hooks/useWrite';
import { mutedTopicsWith } from '@/lib/push/topics';

export function useMutedTopics(): Loadable<Set<AlertTopic>> {
  const query = useRouteQuery('listMutedTopics', {});
  const pending = usePendingWrites();
  return withData(query, query.data && mutedTopicsWith(query.data.muted, pending));
}
