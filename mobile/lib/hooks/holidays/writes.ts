import { type OfflineWrite, useOfflineWrite } from '@/lib/hooks/api/useOfflineWrite';

export function useBookHoliday(): OfflineWrite<'bookHoliday'> {
  return useOfflineWrite('bookHoliday', { confirmation: () => 'Holiday booked' });
}

export function useEndHoliday(): OfflineWrite<'endHoliday'> {
  return useOfflineWrite('endHoliday', { confirmation: () => 'Holiday shortened' });
}

export function useDeleteHoliday(): OfflineWrite<'deleteHoliday'> {
  return useOfflineWrite('deleteHoliday', { confirmation: () => 'Holiday deleted' });
}
