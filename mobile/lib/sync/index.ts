import { SECOND_MS } from '@fitness/core';
import { AppState } from 'react-native';
import { watchExpiryAlerts } from '@/lib/alerts/expiry';
import { updateReminders, watchReminders } from '@/lib/alerts/reminders';
import { reapplyAlerts } from '@/lib/alerts/schedule';
import { callApi } from '@/lib/api/client';
import { watchNetwork } from '@/lib/api/network';
import { watchErasures } from '@/lib/chat/erasures';
import { checkGrants } from '@/lib/chat/grants';
import { forgetFailedDeletion } from '@/lib/login/deletion';
import { restoreLogin } from '@/lib/login/lifecycle';
import { finishSignOuts } from '@/lib/login/revocation';
import { flushOutbox } from '@/lib/outbox/sender';
import { queryClient } from '@/lib/query/client';
import { watchPassingTime } from '@/lib/query/passing-time';
import { keepSocketOpen } from '@/lib/realtime/socket';
import { useClock } from '@/stores/clock';
import { isOnline, useConnection } from '@/stores/connection';
import { useLogin } from '@/stores/login';

const PROBE_EVERY_MS = 5 * SECOND_MS;
const RESEND_EVERY_MS = 60 * SECOND_MS;

/** Sends what is queued and fetches what is on screen. */
export async function catchUp(): Promise<void> {
  void finishSignOuts();
  const { login } = useLogin.getState();
  if (!login) return;
  void forgetFailedDeletion(login);
  void checkGrants();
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
  void restoreLogin();
  void finishSignOuts();
  const foreground = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    void restoreLogin().then(catchUp);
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
    useLogin.subscribe((now, before) => {
      if (now.login !== before.login) void flushOutbox();
    }),
  ];

  return () => {
    foreground.remove();
    timers.forEach(clearInterval);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
