import type { RouteRequest } from '@fitness/core';
import { callApi } from '@/lib/api/client';
import { checkGrants } from '@/lib/chat/grants';
import { type OfflineWrite, useOfflineWrite } from '@/lib/hooks/api/useOfflineWrite';
import { type Write, useOnlineWrite } from '@/lib/hooks/api/useOnlineWrite';
import { refresh } from '@/lib/query/client';
import { INVALIDATED_BY_EVENT } from '@/lib/query/invalidated';

export function useReportUser(): OfflineWrite<'reportUser'> {
  return useOfflineWrite('reportUser', { once: true });
}

function showBlockChange(): void {
  void refresh(INVALIDATED_BY_EVENT['members:changed']);
  void checkGrants();
}

/** Needs a connection: a block that only waited on this phone would protect nobody. */
export function useBlockChange(change: 'blockUser' | 'unblockUser', userId: string): Write {
  return useOnlineWrite(() => callApi(change, { params: { userId } }), { onSuccess: showBlockChange });
}

/** The report goes first, since the block deletes the chat that it copies from. */
export function useReportAndBlock(): Write<RouteRequest<'reportUser'>, { sent: true }> {
  return useOnlineWrite(
    async (report: RouteRequest<'reportUser'>) => {
      await callApi('reportUser', report);
      await callApi('blockUser', { params: { userId: report.body.userId } });
      return { sent: true } as const;
    },
    { once: true, onSuccess: showBlockChange },
  );
}
