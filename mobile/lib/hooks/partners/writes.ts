import { callApi } from '@/lib/api/client';
import { isRefusal, showErrorToast } from '@/lib/api/errors';
import { type Write, useOnlineWrite } from '@/lib/hooks/api/useOnlineWrite';
import { refresh } from '@/lib/query/client';

export function useEndPartnership(userId: string): Write {
  return useOnlineWrite(() => callApi('endPartnership', { params: { userId } }), {
    invalidates: ['listPartners'],
  });
}

/** Never queued: a nudge that arrived hours later could be about another day. */
export function useNudge(userId: string): Write {
  return useOnlineWrite(() => callApi('nudgePartner', { params: { userId } }), {
    invalidates: ['listPartners'],
    onError(error) {
      if (!isRefusal(error)) return showErrorToast(error);
      // Sent from another device, or by a first try whose answer was lost.
      if (error.code !== 'already-nudged') showErrorToast(error);
      return refresh(['listPartners']);
    },
  });
}
