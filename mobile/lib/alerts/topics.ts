import { type AlertSwitch, type RouteResponse, alertSwitchField } from '@fitness/core';
import type { QueuedWrite } from '@/stores/outbox';

/** What is switched off, by the server's answer and the switches that are still in the outbox. */
export function mutedTopicsWith(
  stored: RouteResponse<'listMutedTopics'> | undefined,
  pending: QueuedWrite[],
): Set<AlertSwitch> {
  const muted = new Set<AlertSwitch>(stored?.muted);
  if (!stored?.reminderMail) muted.add('reminder-mail');
  for (const write of pending) {
    if (write.kind !== 'switchTopic') continue;
    const { params, body } = write.request;
    const topic = alertSwitchField.parse(params.topic);
    if (body.enabled) muted.delete(topic);
    else muted.add(topic);
  }
  return muted;
}
