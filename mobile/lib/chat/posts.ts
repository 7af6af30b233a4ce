import { DELETED_USER, type Excerpt, type Me, type Message } from '@fitness/core';
import { type QueuedWrite, isUnsent } from '@/stores/outbox';

/** A message as it is shown. One known only from the outbox has no time or position yet. */
export interface Post extends Omit<Message, 'seq' | 'changeSeq' | 'createdAt' | 'chatId' | 'replyToId'> {
  createdAt?: string;
  unsent?: boolean;
}

const CARD_SUMMARIES = {
  text: '',
  checkin: 'Checked in',
  skip: 'Asked for a skip',
  winner: 'The week’s winner is in',
};

export function authorOf({ type, senderName }: Pick<Excerpt, 'type' | 'senderName'>): string {
  return type === 'winner' ? 'Leaderboard' : (senderName ?? DELETED_USER);
}

/** The empty entry that a deleted account's post becomes. */
export function isErased({ type, senderName }: Pick<Excerpt, 'type' | 'senderName'>): boolean {
  return type !== 'winner' && senderName === null;
}

export function summaryOf(post: Pick<Excerpt, 'type' | 'body' | 'senderName'>): string {
  return isErased(post) ? 'Message deleted' : (post.body ?? CARD_SUMMARIES[post.type]);
}

/** Lays my queued messages and reactions over what the server has said. */
export function postsOf(chatId: string, messages: Message[], writes: QueuedWrite[], me: Me): Post[] {
  const posts = new Map<string, Post>(messages.map((message) => [message.id, message]));
  for (const write of writes) {
    if (write.kind === 'sendMessage') {
      const { id, body, replyToId } = write.request.body;
      if (write.request.chatId !== chatId || posts.has(id)) continue;
      posts.set(id, {
        id,
        body,
        type: 'text',
        senderId: me.id,
        senderName: me.displayName,
        replyTo: messages.find((message) => message.id === replyToId) ?? null,
        reactions: [],
        checkIn: null,
        skipRequest: null,
        winner: null,
        unsent: isUnsent(write),
      });
    } else if (write.kind === 'addReaction' || write.kind === 'removeReaction') {
      const { messageId, emoji } = write.request.body;
      const post = posts.get(messageId);
      if (!post) continue;
      const reactions = post.reactions.filter((each) => each.userId !== me.id || each.emoji !== emoji);
      if (write.kind === 'addReaction') reactions.push({ emoji, userId: me.id });
      posts.set(messageId, { ...post, reactions });
    }
  }
  return [...posts.values()];
}
