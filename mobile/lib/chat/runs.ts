import { MINUTE_MS } from '@fitness/core';
import { isSameDay } from 'date-fns/isSameDay';
import { dayNameOf } from '@/lib/wording/chat';
import type { ShownMessage } from './messages';

const MAX_PAUSE_MS = 5 * MINUTE_MS;

type Sent = Pick<ShownMessage, 'type' | 'senderId' | 'createdAt'>;

/** Whether a message begins a day, and whether it begins a run: one person's texts, with no long pause between them. */
export function breaksBefore(
  message: Sent,
  previous: Sent | undefined,
  nowMs: number,
): { day?: string; startsRun: boolean } {
  const sentMs = ({ createdAt }: Sent): number => (createdAt ? Date.parse(createdAt) : nowMs);
  if (!previous || !isSameDay(sentMs(previous), sentMs(message)))
    return { day: dayNameOf(sentMs(message), nowMs), startsRun: true };
  const isSameWriter =
    previous.type === 'text' && message.senderId !== null && previous.senderId === message.senderId;
  return { startsRun: !isSameWriter || sentMs(message) - sentMs(previous) > MAX_PAUSE_MS };
}
