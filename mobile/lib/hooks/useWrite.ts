import { type UseMutationResult, useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { WriteKind, WriteRequests } from '@/lib/outbox/kinds';
import { type Submitted, submit } from '@/lib/outbox/queue';
import { type QueuedWrite, useOutbox } from '@/stores/outbox';

/** A form's write. It succeeds once it is sent or safely queued, and fails with a refusal to show inline. */
export function useWrite<Kind extends WriteKind>(
  kind: Kind,
): UseMutationResult<Submitted<Kind>, Error, WriteRequests[Kind]> {
  return useMutation({ mutationFn: (request: WriteRequests[Kind]) => submit(kind, request), retry: false });
}

/** The writes that cached answers may not show yet, oldest first. Hooks lay them over those answers. */
export function usePendingWrites(): QueuedWrite[] {
  const writes = useOutbox((state) => state.writes);
  return useMemo(() => writes.filter(({ status }) => status !== 'refused'), [writes]);
}
