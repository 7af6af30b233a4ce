import { callApi } from '@/lib/api/client';
import { forgetPhoto } from '@/lib/chat/erasures';
import { type Write, useOnlineWrite } from '@/lib/hooks/api/useOnlineWrite';

export function useRemovePhoto(checkInId: string): Write {
  return useOnlineWrite(() => callApi('removeCheckInPhoto', { params: { id: checkInId } }), {
    onSuccess: () => forgetPhoto(checkInId),
  });
}
