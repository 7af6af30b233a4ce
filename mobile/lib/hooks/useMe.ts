import type { Me } from '@fitness/core';
import { type Loadable, withData } from './loadable';
import { useRouteQuery } from './useRoute';
import { usePendingWrites } from './useWrite';

export function useMe(): Loadable<Me> {
  const query = useRouteQuery('getMe', {});
  const changes = usePendingWrites().flatMap((write) =>
    write.kind === 'updateMe' ? [write.request.body] : [],
  );
  return withData(
    query,
    query.data && changes.reduce<Me>((me, change) => ({ ...me, ...change }), query.data),
  );
}
