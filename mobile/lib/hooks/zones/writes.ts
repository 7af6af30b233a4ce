import { type OfflineWrite, useOfflineWrite } from '@/lib/hooks/api/useOfflineWrite';
import { zoneSaved } from '@/lib/wording/zones';

export function useSaveZone({ once = true } = {}): OfflineWrite<'updateMe'> {
  return useOfflineWrite('updateMe', {
    confirmation: ({ body: { timezone = '' } }) => zoneSaved(timezone),
    once,
  });
}
