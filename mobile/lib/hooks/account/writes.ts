import { callApi } from '@/lib/api/client';
import { type OfflineWrite, useOfflineWrite } from '@/lib/hooks/api/useOfflineWrite';
import { type Write, useOnlineWrite } from '@/lib/hooks/api/useOnlineWrite';
import { deleteAccount } from '@/lib/login/deletion';
import { pickedFile } from '@/lib/profile/picked-file';
import { showToast } from '@/stores/toasts';

export function useSaveName(): OfflineWrite<'updateMe'> {
  return useOfflineWrite('updateMe', { confirmation: () => 'Name saved' });
}

/** Takes the address of a picked photo, or null to remove it. */
export function useSaveProfilePhoto(): Write<string | null> {
  return useOnlineWrite(
    async (uri: string | null) => {
      if (uri) await callApi('setProfilePhoto', {}, { file: await pickedFile(uri) });
      else await callApi('removeProfilePhoto', {});
      showToast({ tone: 'success', message: uri ? 'Photo saved' : 'Photo removed' });
    },
    { invalidates: ['getMe'], once: true },
  );
}

export function useSignOutOthers(): Write {
  return useOnlineWrite(() => callApi('signOutOthers', {}), {
    onSuccess: () => showToast({ tone: 'success', message: 'Your other devices are signed out' }),
  });
}

export function useDeleteAccount(): Write {
  return useOnlineWrite(deleteAccount, { retry: false });
}
