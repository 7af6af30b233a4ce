import { callApi } from '@/lib/api/client';
import { type Write, useOnlineWrite } from '@/lib/hooks/api/useOnlineWrite';

export function useEndPartnership(userId: string): Write {
  return useOnlineWrite(() => callApi('endPartnership', { params: { userId } }), {
    invalidates: ['listPartners'],
  });
}
