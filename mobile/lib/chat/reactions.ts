import type { Message } from '@fitness/core';
import type { QueuedWrite } from '@/stores/outbox';

type ReactionWrite = QueuedWrite<'addReaction' | 'removeReaction'>;

/** A check-in offers these without its menu. */
export const CHEERS = ['💪', '🔥', '👏'];
export const EMOJIS = [...CHEERS, '❤️', '😂', '👍'];

export function hasReacted(
  { reactions }: Pick<Message, 'reactions'>,
  userId: string | undefined,
  emoji: string,
): boolean {
  return reactions.some((each) => each.userId === userId && each.emoji === emoji);
}

export function isReactionTo(messageId: string): (write: QueuedWrite) => write is ReactionWrite {
  return (write): write is ReactionWrite =>
    (write.kind === 'addReaction' || write.kind === 'removeReaction') &&
    write.request.body.messageId === messageId;
}

/** A message as it will be once the write has arrived. */
export function withReaction<Shown extends Pick<Message, 'reactions'>>(
  message: Shown,
  { kind, userId, request }: ReactionWrite,
): Shown {
  const { emoji } = request.body;
  const others = message.reactions.filter((each) => each.userId !== userId || each.emoji !== emoji);
  return { ...message, reactions: kind === 'addReaction' ? [...others, { emoji, userId }] : others };
}
