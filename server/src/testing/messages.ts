import { randomUUID } from 'node:crypto';
import type { Message } from '@fitness/core';
import type { Person } from './person';

export async function say(
  person: Person,
  chatId: string,
  body: string,
  replyToId?: string,
): Promise<Message> {
  return (await person.call('sendMessage', { body: { id: randomUUID(), chatId, body, replyToId } })).message;
}

export async function react(person: Person, { id }: Message): Promise<void> {
  await person.call('addReaction', { body: { messageId: id, emoji: '💪' } });
}

/** The latest page, oldest first. */
export async function messagesIn(viewer: Person, chatId: string): Promise<Message[]> {
  return (await viewer.call('listMessages', { params: { chatId }, query: {} })).messages;
}
