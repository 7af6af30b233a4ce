import { type OfflineWrite, useOfflineWrite } from '@/lib/hooks/api/useOfflineWrite';
import { cityOf } from '@/lib/zones';

export function useSaveZone(): OfflineWrite<'updateMe'> {
  return useOfflineWrite('updateMe', {
    confirmation: ({ body: { timezone = '' } }) => `Time zone set to ${cityOf(timezone)}`,
  });
}
