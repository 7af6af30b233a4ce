import { showErrorToast } from '@/lib/api/errors';
import { type Write, useOnlineWrite } from '@/lib/hooks/api/useOnlineWrite';
import { discardWrite } from '@/lib/outbox/sender';
import { sendNow } from '@/lib/sync';
import type { QueuedWrite } from '@/stores/outbox';

export function useSendNow(): Write {
  return useOnlineWrite(sendNow, { retry: false });
}

export function useDiscardWrite(write: QueuedWrite): () => void {
  return () => void discardWrite(write).catch(showErrorToast);
}
