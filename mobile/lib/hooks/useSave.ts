import type { WriteKind, WriteRequests } from '@/lib/outbox/kinds';
import { showToast } from '@/stores/toasts';
import { useWrite } from './useWrite';

export interface Saving {
  isPending: boolean;
  isSuccess: boolean;
  error: Error | null;
}

export function confirmSaved(confirmation: string, sent: boolean): void {
  showToast(
    sent
      ? { tone: 'success', message: confirmation }
      : { message: `${confirmation} on this phone. It will be sent when the server can be reached.` },
  );
}

/** A write that is confirmed with a toast, which also says when it is still waiting to be sent. */
export function useSave<Kind extends WriteKind>(
  kind: Kind,
): Saving & { save(request: WriteRequests[Kind], confirmation: string): void } {
  const { mutateAsync, isPending, isSuccess, error } = useWrite(kind);
  return {
    isPending,
    isSuccess,
    error,
    save(request, confirmation) {
      if (isPending || isSuccess) return;
      mutateAsync(request).then(
        ({ sent }) => confirmSaved(confirmation, sent),
        // The form shows `error`.
        () => undefined,
      );
    },
  };
}
