import { SECOND_MS } from '@fitness/core';
import { AppState } from 'react-native';
import { useClock } from '@/stores/clock';
import { isOnline, useConnection } from '@/stores/connection';
import { useSession } from '@/stores/session';
import { watchExpiryAlerts } from './alerts/expiry';
import { updateReminders, watchReminders } from './alerts/reminders';
import { reapplyAlerts } from './alerts/schedule';
import { callApi } from './api/client';
import { watchNetwork } from './api/network';
import { watchErasures } from './chat/erasures';
import { flushOutbox } from './outbox/sender';
import { queryClient } from './query/client';
import { watchPassingTime } from './query/passing-time';
import { keepSocketOpen } from './realtime/socket';
import { restoreSession } from './session/lifecycle';

const PROBE_EVERY_MS = 5 * SECOND_MS;
const RESEND_EVERY_MS = 60 * SECOND_MS;

/** Sends what is queued and fetches what is on screen. */
export async function catchUp(): Promise<void> {
  if (!useSession.getState().session) return;
  await Promise.all([flushOutbox(), queryClient.invalidateQueries(undefined, { cancelRefetch: false })]);
}

/** Asks the server itself, since the system's word on the network may be old or wrong. Throws when it is silent. */
export async function sendNow(): Promise<void> {
  await callApi('getHealth', {});
  useConnection.setState({ hasNetwork: true });
  await flushOutbox();
}

function probeServer(): void {
  const { hasNetwork, serverAnswers } = useConnection.getState();
  if (hasNetwork && !serverAnswers) callApi('getHealth', {}).catch(() => undefined);
}

/** Keeps the app in step with the server while it is open. Returns a function that stops it. */
export function startSyncing(): () => void {
  void restoreSession();
  const foreground = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    void restoreSession().then(catchUp);
    // Days may have passed, and alerts may have been allowed in the system's settings.
    void updateReminders().then(reapplyAlerts);
  });
  const timers = [
    setInterval(probeServer, PROBE_EVERY_MS),
    setInterval(() => void flushOutbox(), RESEND_EVERY_MS),
  ];
  const subscriptions = [
    keepSocketOpen(catchUp),
    watchExpiryAlerts(),
    watchReminders(),
    watchErasures(),
    watchPassingTime(),
    useClock.subscribe(() => void reapplyAlerts()),
    watchNetwork((hasNetwork) => {
      useConnection.setState({ hasNetwork });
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
