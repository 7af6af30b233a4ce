import { useMemo } from 'react';
import { useNow } from '@/lib/hooks/time/useNow';
import { type QueuedWrite, pendingAt, useOutbox } from '@/stores/outbox';

/** Oldest first. Hooks lay them over cached answers. */
export function usePendingWrites(): QueuedWrite[] {
  const writes = useOutbox((state) => state.writes);
  const nowMs = useNow();
  return useMemo(() => pendingAt(writes, nowMs), [writes, nowMs]);
}
