import { useMutation } from '@tanstack/react-query';
import { confirmSaved } from '@/lib/outbox/confirm';
import { type Submitted, enqueue, submit } from '@/lib/outbox/queue';
import type { WriteKind, WriteRequests } from '@/stores/write-requests';
import type { Write } from './useOnlineWrite';
import { useUnrepeated } from './useUnrepeated';

export type OfflineWrite<Kind extends WriteKind> = Write<WriteRequests[Kind], Submitted<Kind>>;

interface Options<Request> {
  /** For a form: the words of its toast. */
  confirmation?(request: Request): string;
  /** Ignores every press after the one that saves. By default, true with a `confirmation`. */
  once?: boolean;
  /** False succeeds as soon as the write is stored, and leaves a refusal to the outbox. */
  waitsForAnswer?: boolean;
}

/**
 * A write that works offline, through the outbox. It succeeds once it is sent or safely queued, and fails with a
 * refusal to show inline. What it invalidates is in `lib/outbox/kinds.ts`, since it may be sent with no screen open.
 */
export function useOfflineWrite<Kind extends WriteKind>(
  kind: Kind,
  {
    confirmation,
    once = confirmation !== undefined,
    waitsForAnswer = true,
  }: Options<WriteRequests[Kind]> = {},
): OfflineWrite<Kind> {
  const write = useMutation({
    retry: false,
    async mutationFn(request: WriteRequests[Kind]): Promise<Submitted<Kind>> {
      if (waitsForAnswer) return submit(kind, request);
      await enqueue(kind, request);
      return { sent: false };
    },
    onSuccess({ sent }, request) {
      if (confirmation) confirmSaved(confirmation(request), sent);
    },
  });
  return useUnrepeated(write, once);
}
