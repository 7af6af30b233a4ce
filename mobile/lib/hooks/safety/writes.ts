import { type OfflineWrite, useOfflineWrite } from '@/lib/hooks/api/useOfflineWrite';

export function useReportUser(): OfflineWrite<'reportUser'> {
  return useOfflineWrite('reportUser', { once: true });
}
