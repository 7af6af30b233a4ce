import { type OfflineWrite, useOfflineWrite } from '@/lib/hooks/api/useOfflineWrite';

export function useSendTicket(): OfflineWrite<'sendTicket'> {
  return useOfflineWrite('sendTicket', { once: true });
}
