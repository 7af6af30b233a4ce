import type { ShownMessage } from './messages';

/** Other people's messages after a position, oldest first. As on the server, lines are never unread. */
export function unreadAmong(messages: ShownMessage[], readSeq: number, myId?: string): ShownMessage[] {
  return messages.filter(
    ({ seq = 0, senderId, type }) => seq > readSeq && senderId !== myId && type !== 'line',
  );
}

export function latestSeqOf(messages: ShownMessage[]): number {
  return messages.findLast(({ seq }) => seq)?.seq ?? 0;
}
