import type { Me } from '@fitness/core';
import { type Loadable, withData } from '@/lib/hooks/api/loadable';
import { useApiQuery } from '@/lib/hooks/api/useApiQuery';
import { usePendingWrites } from '@/lib/hooks/outbox/usePendingWrites';

export function useMe(): Loadable<Me> {
  const query = useApiQuery('getMe', {});
  const changes = usePendingWrites().flatMap((write) =>
    write.kind === 'updateMe' ? [write.request.body] : [],
  );
  return withData(
    query,
    query.data && changes.reduce<Me>((me, change) => ({ ...me, ...change }), query.data),
  );
}
