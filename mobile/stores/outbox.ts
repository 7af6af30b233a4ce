import { create } from 'zustand';
import type { WriteKind, WriteRequests } from './write-requests';

/**
 * - `waiting`: not sent yet, or being sent.
 * - `stalled`: its retries ran out. It stays queued, and `problem` says why.
 * - `refused`: the server said no, in `problem`. It stays until the user dismisses it.
 * - `sent`: accepted. It stays until the cache shows it too, so that nothing flickers back.
 *   With a `problem`, it did not end as the app had said, and it stays until the user dismisses it.
 */
type WriteStatus = 'waiting' | 'stalled' | 'refused' | 'sent';

export type QueuedWrite<Kind extends WriteKind = WriteKind> = {
  [Each in Kind]: {
    id: string;
    userId: string;
    position: number;
    kind: Each;
    request: WriteRequests[Each];
    status: WriteStatus;
    problem?: string;
  };
}[Kind];

/** The signed-in account's writes, oldest first. Only `lib/outbox` changes it. */
export const useOutbox = create<{ writes: QueuedWrite[] }>(() => ({ writes: [] }));

export function isUnsent({ status }: QueuedWrite): boolean {
  return status === 'waiting' || status === 'stalled';
}

/** Its retries ran out, it was refused, or it ended otherwise than the app had said. */
export function needsAttention({ problem }: QueuedWrite): boolean {
  return problem !== undefined;
}
