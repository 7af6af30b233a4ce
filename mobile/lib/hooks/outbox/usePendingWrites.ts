import { useMemo } from 'react';
import { type QueuedWrite, useOutbox } from '@/stores/outbox';

/** The writes that cached answers may not show yet, oldest first. Hooks lay them over those answers. */
export function usePendingWrites(): QueuedWrite[] {
  const writes = useOutbox((state) => state.writes);
  return useMemo(() => writes.filter(({ status }) => status !== 'refused'), [writes]);
}
