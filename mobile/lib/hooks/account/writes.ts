import { callApi } from '@/lib/api/client';
import { type OfflineWrite, useOfflineWrite } from '@/lib/hooks/api/useOfflineWrite';
import { type Write, useOnlineWrite } from '@/lib/hooks/api/useOnlineWrite';
import { deleteAccount } from '@/lib/login/deletion';
import { showToast } from '@/stores/toasts';

export function useSaveName(): OfflineWrite<'updateMe'> {
  return useOfflineWrite('updateMe', { confirmation: () => 'Name saved' });
}

export function useSignOutOthers(): Write {
  return useOnlineWrite(() => callApi('signOutOthers', {}), {
    onSuccess: () => showToast({ tone: 'success', message: 'Your other devices are signed out' }),
  });
}

export function useDeleteAccount(): Write {
  return useOnlineWrite(deleteAccount, { retry: false });
}
