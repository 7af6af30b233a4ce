import { type OfflineWrite, useOfflineWrite } from '@/lib/hooks/api/useOfflineWrite';

export function useCreatePlace(): OfflineWrite<'createPlace'> {
  return useOfflineWrite('createPlace', { confirmation: () => 'Place saved' });
}

export function useUpdatePlace(): OfflineWrite<'updatePlace'> {
  return useOfflineWrite('updatePlace', { confirmation: () => 'Place saved' });
}

export function useDeletePlace(): OfflineWrite<'deletePlace'> {
  return useOfflineWrite('deletePlace', { confirmation: () => 'Place deleted' });
}
