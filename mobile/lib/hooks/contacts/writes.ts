import { callApi } from '@/lib/api/client';
import { type Write, useOnlineWrite } from '@/lib/hooks/api/useOnlineWrite';

/** Needs a connection: the screen must not say "deleted" while the server still holds the number. */
export function useDeletePhoneNumber(): Write {
  return useOnlineWrite(() => callApi('deletePhoneNumber', {}), { invalidates: ['getContactMatching'] });
}
