import { showToast } from '@/stores/toasts';

/** A toast, which also says when the write is still waiting to be sent. */
export function confirmSaved(confirmation: string, sent: boolean): void {
  showToast(
    sent
      ? { tone: 'success', message: confirmation }
      : {
          tone: 'info',
          message: `${confirmation} on this phone. Waiting to send.`,
        },
  );
}
