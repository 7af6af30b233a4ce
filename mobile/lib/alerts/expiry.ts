import { HOUR_MS, type LocalAlert } from '@fitness/core';
import { useLogin } from '@/stores/login';
import { type QueuedWrite, isUnsent, useOutbox } from '@/stores/outbox';
import { sendDeadlineMs } from '@/stores/write-requests';
import { setAlerts } from './schedule';

function warningsFor(write: QueuedWrite): LocalAlert[] {
  if (write.kind !== 'createCheckIn' || !isUnsent(write)) return [];
  return [
    {
      id: write.id,
      atMs: sendDeadlineMs(write.request) - HOUR_MS,
      title: 'Your check-in has not been sent',
      body: 'It runs out in an hour. Get online and open the app to send it.',
      path: '/',
    },
  ];
}

/** Keeps one warning scheduled for each unsent check-in. */
export function updateExpiryAlerts(): Promise<void> {
  return setAlerts('check-in-expiry', useOutbox.getState().writes.flatMap(warningsFor));
}

export function watchExpiryAlerts(): () => void {
  const update = (): void => void updateExpiryAlerts();
  const subscriptions = [useOutbox.subscribe(update), useLogin.subscribe(update)];
  update();
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
