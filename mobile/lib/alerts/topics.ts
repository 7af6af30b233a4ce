import type { AlertTopic } from '@fitness/core';
import type { QueuedWrite } from '@/stores/outbox';

/** The server's list, with the switches that are still in the outbox. */
export function mutedTopicsWith(stored: AlertTopic[] | undefined, pending: QueuedWrite[]): Set<AlertTopic> {
  const muted = new Set(stored);
  for (const write of pending) {
    if (write.kind !== 'switchTopic') continue;
    const { params, body } = write.request;
    if (body.enabled) muted.delete(params.topic);
    else muted.add(params.topic);
  }
  return muted;
}
