import { SECOND_MS, routes, urlOf } from '@fitness/core';
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { isOnline, useConnection } from '@/stores/connection';
import { useSession } from '@/stores/session';
import { SERVER_URL } from './api/address';
import { callApi } from './api/client';
import { flushOutbox } from './outbox/sender';
import { queryClient } from './query/client';
import { restoreSession } from './session/lifecycle';

const PROBE_EVERY_MS = 5 * SECOND_MS;
const RESEND_EVERY_MS = 60 * SECOND_MS;

// At import, because `configure` drops earlier listeners. By default NetInfo would poll a Google address.
NetInfo.configure({
  reachabilityUrl: SERVER_URL + urlOf(routes.getHealth, {}),
  reachabilityShouldRun: () => false,
});

/** Sends what is queued and fetches what is on screen. */
export async function catchUp(): Promise<void> {
  if (!useSession.getState().session) return;
  await Promise.all([flushOutbox(), queryClient.invalidateQueries(undefined, { cancelRefetch: false })]);
}

function probeServer(): void {
  const { hasNetwork, serverAnswers } = useConnection.getState();
  if (hasNetwork && !serverAnswers) callApi('getHealth', {}).catch(() => undefined);
}

/** Keeps the app in step with the server while it is open. Returns a function that stops it. */
export function startSyncing(): () => void {
  void restoreSession();
  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active') void restoreSession().then(catchUp);
  });
  const timers = [
    setInterval(probeServer, PROBE_EVERY_MS),
    setInterval(() => void flushOutbox(), RESEND_EVERY_MS),
  ];
  const subscriptions = [
    NetInfo.addEventListener(({ isConnected }) => {
      useConnection.setState({ hasNetwork: isConnected !== false });
      probeServer();
    }),
    useConnection.subscribe((now, before) => {
      if (isOnline(now) && !isOnline(before)) void catchUp();
    }),
    useSession.subscribe((now, before) => {
      if (now.session !== before.session) void flushOutbox();
    }),
  ];

  return () => {
    foreground.remove();
    timers.forEach(clearInterval);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
