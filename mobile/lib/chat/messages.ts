import type { Me, Message } from '@fitness/core';
import { type QueuedWrite, isUnsent } from '@/stores/outbox';

/** A message as it is shown. One known only from the outbox has no time or position yet. */
export interface ShownMessage extends Omit<
  Message,
  'seq' | 'changeSeq' | 'createdAt' | 'chatId' | 'replyToId'
> {
  seq?: number;
  createdAt?: string;
  unsent?: boolean;
}

/** Lays my queued messages and reactions over what the server has said. */
export function shownMessagesOf(
  chatId: string,
  messages: Message[],
  writes: QueuedWrite[],
  me: Me,
): ShownMessage[] {
  const shown = new Map<string, ShownMessage>(messages.map((message) => [message.id, message]));
  for (const write of writes) {
    if (write.kind === 'sendMessage') {
      const { id, body, replyToId } = write.request.body;
      if (write.request.chatId !== chatId || shown.has(id)) continue;
      shown.set(id, {
        id,
        body,
        type: 'text',
        senderId: me.id,
        senderName: me.displayName,
        replyTo: messages.find((message) => message.id === replyToId) ?? null,
        reactions: [],
        checkIn: null,
        questionedBy: [],
        skipRequest: null,
        winner: null,
        unsent: isUnsent(write),
      });
    } else if (write.kind === 'addReaction' || write.kind === 'removeReaction') {
      const { messageId, emoji } = write.request.body;
      const message = shown.get(messageId);
      if (!message) continue;
      const reactions = message.reactions.filter((each) => each.userId !== me.id || each.emoji !== emoji);
      if (write.kind === 'addReaction') reactions.push({ emoji, userId: me.id });
      shown.set(messageId, { ...message, reactions });
    }
  }
  return [...shown.values()];
}
