import type { AlertSwitch } from '@fitness/core';
import { mutedTopicsWith } from '@/lib/alerts/topics';
import { type Loadable, withData } from '@/lib/hooks/api/loadable';
import { useApiQuery } from '@/lib/hooks/api/useApiQuery';
import { usePendingWrites } from '@/lib/hooks/outbox/usePendingWrites';

export function useMutedTopics(): Loadable<Set<AlertSwitch>> {
  const query = useApiQuery('listMutedTopics', {});
  const pending = usePendingWrites();
  return withData(query, query.data && mutedTopicsWith(query.data, pending));
}
