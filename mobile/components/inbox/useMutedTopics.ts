import type { AlertTopic } from '@fitness/core';
import { type Loadable, withData } from '@/lib/hooks/loadable';
import { useRouteQuery } from '@/lib/hooks/useRoute';
import { usePendingWrites } from '@/lib/hooks/useWrite';

export function useMutedTopics(): Loadable<Set<AlertTopic>> {
  const query = useRouteQuery('listMutedTopics', {});
  const muted = new Set(query.data?.muted);
  for (const write of usePendingWrites()) {
    if (write.kind !== 'switchTopic') continue;
    const { params, body } = write.request;
    if (body.enabled) muted.delete(params.topic);
    else muted.add(params.topic);
  }
  return withData(query, query.data && muted);
}
