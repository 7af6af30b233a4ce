import type { RouteResponse } from '@fitness/core';
import { callApi } from '@/lib/api/client';
import { forgetPhoto } from '@/lib/chat/erasures';
import { receiveMessage } from '@/lib/chat/history';
import { type Write, useOnlineWrite } from '@/lib/hooks/api/useOnlineWrite';
import { INVALIDATED_BY_EVENT, LEADERBOARD_ROUTES } from '@/lib/query/invalidated';

export function useRemovePhoto(checkInId: string): Write {
  return useOnlineWrite(() => callApi('removeCheckInPhoto', { params: { id: checkInId } }), {
    onSuccess: () => forgetPhoto(checkInId),
  });
}

/** Asked afresh each time, since a stored answer could understate the cost. */
export function usePreviewWithdrawal(id: string): Write<void, RouteResponse<'previewWithdrawal'>> {
  return useOnlineWrite(() => callApi('previewWithdrawal', { params: { id } }));
}

export function useWithdrawCheckIn(id: string, onWithdrawn: () => void): Write {
  return useOnlineWrite(() => callApi('withdrawCheckIn', { params: { id } }), {
    invalidates: [...INVALIDATED_BY_EVENT['standing:changed'], 'listMessages', 'listSkipRequests'],
    onSuccess() {
      forgetPhoto(id);
      onWithdrawn();
    },
  });
}

/** Takes the route: one asks, and the other takes the question back. */
export function useQuestion(cardId: string): Write<'questionCheckIn' | 'takeBackQuestion'> {
  return useOnlineWrite(
    async (route: 'questionCheckIn' | 'takeBackQuestion') =>
      receiveMessage((await callApi(route, { params: { id: cardId } })).message),
    { invalidates: LEADERBOARD_ROUTES },
  );
}
