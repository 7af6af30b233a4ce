import { SECOND_MS } from '@fitness/core';
import { useEffect, useState } from 'react';
import { isOnline, useConnection } from '@/stores/connection';
import { type QueuedWrite, isUnsent, needsAttention, useOutbox } from '@/stores/outbox';

/** A write that goes through within this is never shown as queued. */
const GRACE_MS = 3 * SECOND_MS;

/** The writes to tell the user about: unsent check-ins first, which have a deadline, and then problems. */
export function useNoticeableWrites(): QueuedWrite[] {
  const writes = useOutbox((state) => state.writes);
  const online = useConnection(isOnline);
  const [lingeringIds, setLingeringIds] = useState<string[]>([]);
  const unsentIds = writes
    .filter(isUnsent)
    .map(({ id }) => id)
    .join();

  useEffect(() => {
    const timer = setTimeout(() => setLingeringIds(unsentIds.split(',')), online ? GRACE_MS : 0);
    return () => clearTimeout(timer);
  }, [unsentIds, online]);

  const urgency = (write: QueuedWrite): number =>
    2 * Number(write.kind === 'createCheckIn' && isUnsent(write)) + Number(needsAttention(write));
  return writes
    .filter((write) => needsAttention(write) || (isUnsent(write) && lingeringIds.includes(write.id)))
    .sort((first, second) => urgency(second) - urgency(first));
}
