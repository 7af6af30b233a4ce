import { create } from 'zustand';
import { type Change, type WriteKind, sendDeadlineMs } from './write-requests';

/**
 * - `waiting`: not sent yet, or being sent.
 * - `stalled`: its retries ran out. It stays queued, and `problem` says why.
 * - `refused`: the server said no, in `problem`. It stays until the user dismisses it.
 * - `sent`: accepted. It stays until the cache shows it too, so that nothing flickers back.
 *   With a `problem`, it did not end as the app had said, and it stays until the user dismisses it.
 */
type WriteStatus = 'waiting' | 'stalled' | 'refused' | 'sent';

export type QueuedWrite<Kind extends WriteKind = WriteKind> = Change<Kind> & {
  id: string;
  userId: string;
  position: number;
  status: WriteStatus;
  problem?: string;
  /** The cache shows it, so it is kept only for its `problem`. */
  isCached?: boolean;
};

/** The signed-in account's writes, oldest first. Only `lib/outbox` changes it. */
export const useOutbox = create<{ writes: QueuedWrite[] }>(() => ({ writes: [] }));

export function isUnsent({ status }: QueuedWrite): boolean {
  return status === 'waiting' || status === 'stalled';
}

export function unsentKindsOf(writes: QueuedWrite[]): WriteKind[] {
  return writes.filter(isUnsent).map(({ kind }) => kind);
}

/** Its retries ran out, it was refused, or it ended otherwise than the app had said. */
export function needsAttention({ problem }: QueuedWrite): boolean {
  return problem !== undefined;
}

/** A check-in that is past its six hours. It is still offered, since only the server can say what became of it. */
export function hasLapsed(write: QueuedWrite, nowMs: number): boolean {
  return write.kind === 'createCheckIn' && isUnsent(write) && nowMs > sendDeadlineMs(write.request);
}

/** The writes that have arrived or still can, and that cached answers may not show yet. */
export function pendingAt(writes: QueuedWrite[], nowMs: number): QueuedWrite[] {
  return writes.filter((write) => write.status !== 'refused' && !write.isCached && !hasLapsed(write, nowMs));
}
