import { type OfflineWrite, useOfflineWrite } from '@/lib/hooks/api/useOfflineWrite';

export function useSaveRoutine(): OfflineWrite<'saveRoutine'> {
  return useOfflineWrite('saveRoutine', { confirmation: () => 'Routine saved' });
}
