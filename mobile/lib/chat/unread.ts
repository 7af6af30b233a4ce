import type { ShownMessage } from './messages';

/** Other people's posts after a position, oldest first. */
export function unreadAmong(messages: ShownMessage[], readSeq: number, myId?: string): ShownMessage[] {
  return messages.filter(({ seq = 0, senderId }) => seq > readSeq && senderId !== myId);
}

export function latestSeqOf(messages: ShownMessage[]): number {
  return messages.findLast(({ seq }) => seq)?.seq ?? 0;
}
