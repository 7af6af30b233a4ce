import type { RouteResponse } from '@fitness/core';
import { callApi } from '@/lib/api/client';
import { type Write, useOnlineWrite } from '@/lib/hooks/api/useOnlineWrite';

/** Without a group, it invites a partner. `prepare` must succeed before the link is made. */
export function useCreateInvite(
  groupId?: string,
  prepare?: () => Promise<unknown>,
): Write<void, RouteResponse<'createInvite'>> {
  return useOnlineWrite(async () => {
    await prepare?.();
    return callApi('createInvite', { body: { groupId } });
  });
}
