import { type OfflineWrite, useOfflineWrite } from '@/lib/hooks/api/useOfflineWrite';
import { type Write, useOnlineWrite } from '@/lib/hooks/api/useOnlineWrite';
import { deleteAccount } from '@/lib/login/deletion';

export function useSaveName(): OfflineWrite<'updateMe'> {
  return useOfflineWrite('updateMe', { confirmation: () => 'Name saved' });
}

export function useDeleteAccount(): Write {
  return useOnlineWrite(deleteAccount, { retry: false });
}
