import { type Leaderboard, type WeekId, routes } from '@fitness/core';
import { useEffect } from 'react';
import type { Loadable } from '@/lib/hooks/api/loadable';
import { useApiQuery } from '@/lib/hooks/api/useApiQuery';
import { useNow } from '@/lib/hooks/time/useNow';
import { hasMovedOn } from '@/lib/leaderboard/freshness';
import { refresh } from '@/lib/query/client';
import { LEADERBOARD_ROUTES } from '@/lib/query/invalidated';
import { onServerEvent } from '@/lib/realtime/events';

interface OpenLeaderboard {
  /** Always loaded, since it says which weeks there are. */
  current: Loadable<Leaderboard>;
  shown: Loadable<Leaderboard>;
  /** Undefined for the current week. */
  week: WeekId | undefined;
}

/** A group's table, kept live. A link with no real week in it shows the current one. */
export function useLeaderboard(groupId: string, linkedWeek: string | undefined): OpenLeaderboard {
  const params = { id: groupId };
  const current = useApiQuery('getLeaderboard', { params, query: {} });
  const wanted = routes.getLeaderboard.query.safeParse({ week: linkedWeek }).data?.week;
  const week = wanted === current.data?.week ? undefined : wanted;
  const shown = useApiQuery('getLeaderboard', { params, query: { week } });
  const nowMs = useNow();
  const isOutdated = [current.data, shown.data].some((table) => table && hasMovedOn(table, nowMs));

  useEffect(() => {
    if (isOutdated) void refresh(LEADERBOARD_ROUTES);
  }, [isOutdated]);
  useEffect(
    () => onServerEvent('message:new', ({ winner }) => winner && void refresh(LEADERBOARD_ROUTES)),
    [],
  );

  return { current, shown, week };
}
