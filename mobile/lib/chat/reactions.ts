import type { Message } from '@fitness/core';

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
