import { HOUR_MS, type InboxItem, RISK_ID_PREFIX, type RouteResponse, planAlerts } from '@fitness/core';
import { cacheKeys, queryClient } from '@/lib/query/client';
import { routeQuery } from '@/lib/query/routes';
import { trainingAt } from '@/lib/training';
import { serverNowMs } from '@/stores/clock';
import { useLogin } from '@/stores/login';
import { pendingAt, useOutbox } from '@/stores/outbox';
import { dueTimesOf, setAlerts } from './schedule';
import { mutedTopicsWith } from './topics';

const GROUP = 'training';
const SOURCES = ['getHome', 'listMutedTopics'] as const;
/** From the alert at 09:00 until midnight: the server sends that day's notification within this. */
const REST_OF_DAY_MS = 15 * HOUR_MS;

function cached<Name extends (typeof SOURCES)[number]>(name: Name): RouteResponse<Name> | undefined {
  return queryClient.getQueryData(cacheKeys.one(name, {}));
}

/** Schedules reminders and own at-risk alerts from the cache and the outbox, so it works offline. */
export async function updateReminders(): Promise<void> {
  const home = cached('getHome');
  if (!home) return;
  const pending = pendingAt(useOutbox.getState().writes, serverNowMs());
  const muted = mutedTopicsWith(cached('listMutedTopics'), pending);
  await setAlerts(GROUP, planAlerts(trainingAt(home, pending, serverNowMs()), muted));
}

/** For a closed app, where no screen fetches: a partner may have excused a day meanwhile. */
export async function fetchAndUpdateReminders(): Promise<void> {
  await Promise.allSettled(
    SOURCES.map((name) => queryClient.fetchQuery({ ...routeQuery(name, {}), staleTime: 0, retry: false })),
  );
  await updateReminders();
}

export function watchReminders(): () => void {
  const update = (): void => void updateReminders();
  const subscriptions = [
    useOutbox.subscribe(update),
    useLogin.subscribe(update),
    queryClient.getQueryCache().subscribe((event) => {
      const hasNewAnswer = event.type === 'updated' && event.action.type === 'success';
      if (hasNewAnswer && SOURCES.includes(event.query.queryKey[0])) update();
    }),
  ];
  update();
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

/** True for the server's at-risk notification about me, on a day when this phone raised its own. */
export async function repeatsLocalAlert(myId: string, item: InboxItem): Promise<boolean> {
  if (item.kind !== 'at-risk' || item.aboutUserId !== myId) return false;
  const sentMs = Date.parse(item.createdAt);
  return (await dueTimesOf(GROUP, RISK_ID_PREFIX)).some(
    (dueMs) => dueMs <= sentMs && sentMs < dueMs + REST_OF_DAY_MS,
  );
}
