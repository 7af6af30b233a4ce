import { isOnline, useConnection } from '@/stores/connection';
import { type QueuedWrite, useOutbox } from '@/stores/outbox';

/** A check-in's write, unless it has been accepted or is simply on its way. */
export function useHeldUpWrite(checkInId: string): QueuedWrite | undefined {
  const online = useConnection(isOnline);
  const write = useOutbox(({ writes }) =>
    writes.find((each) => each.kind === 'createCheckIn' && each.request.body.id === checkInId),
  );
  return write?.status === 'sent' || (online && write?.status === 'waiting') ? undefined : write;
}
