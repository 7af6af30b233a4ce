import { type Write, useOnlineWrite } from '@/lib/hooks/api/useOnlineWrite';
import { sendNow } from '@/lib/sync';

export function useSendNow(): Write {
  return useOnlineWrite(sendNow, { retry: false });
}
