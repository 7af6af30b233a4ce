import type { Me, Message } from '@fitness/core';
import { type QueuedWrite, isUnsent } from '@/stores/outbox';
import { withReaction } from './reactions';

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
      const message = shown.get(write.request.body.messageId);
      if (message) shown.set(message.id, withReaction(message, write));
    }
  }
  return [...shown.values()];
}
