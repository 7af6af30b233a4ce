import { type SkipRequest, skipObstacleOf, skipStatusAt } from '@fitness/core';
import { type ApiQuery, useApiQuery } from '@/lib/hooks/api/useApiQuery';
import { useNow } from '@/lib/hooks/time/useNow';
import type { Training } from '@/lib/training';
import { useMyId } from '@/stores/login';

function requestAt(request: SkipRequest, nowMs: number): SkipRequest {
  return { ...request, status: skipStatusAt(request.status, Date.parse(request.expiresAt), nowMs) };
}

/** Expires on time, with or without word from the server. */
export function useCurrentRequest(request: SkipRequest): SkipRequest {
  return requestAt(request, useNow());
}

export function useIsMine({ userId }: SkipRequest): boolean {
  return useMyId() === userId;
}

function useCurrentSkips(): SkipRequest[] {
  return useApiQuery('listSkipRequests', { query: { status: 'current' } }).data?.skipRequests ?? [];
}

/** The pending requests, soonest deadline first. */
export function usePendingSkips(): { received: SkipRequest[]; sent: SkipRequest[] } {
  const myId = useMyId();
  const nowMs = useNow();
  const pending = useCurrentSkips()
    .filter((request) => requestAt(request, nowMs).status === 'pending')
    .sort((first, second) => first.expiresAt.localeCompare(second.expiresAt));
  return {
    received: pending.filter(({ userId }) => userId !== myId),
    sent: pending.filter(({ userId }) => userId === myId),
  };
}

/** My latest request for each day, where it was declined and that day can still be asked for. */
export function useDeclinedSkips({ ledger, moment }: Training): SkipRequest[] {
  const myId = useMyId();
  const mine = useCurrentSkips().filter(({ userId }) => userId === myId);
  return mine.filter(
    (request) =>
      request.status === 'declined' &&
      request === mine.find(({ date }) => date === request.date) &&
      !skipObstacleOf(ledger.facts, request.date, moment),
  );
}

/** One request, with what approving it would do. */
export function useSkipRequest(id: string, enabled = true): ApiQuery<'getSkipRequest'> {
  return useApiQuery('getSkipRequest', { params: { id } }, { enabled });
}
