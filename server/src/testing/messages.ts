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

export async function cardOf(viewer: Person, chatId: string, { id }: { id: string }): Promise<Message> {
  const card = (await messagesIn(viewer, chatId)).find(({ checkIn }) => checkIn?.id === id);
  if (!card) throw new Error('That check-in has no card on the latest page');
  return card;
}

/** Returns the card as the question leaves it. */
export async function question(asker: Person, chatId: string, checkIn: { id: string }): Promise<Message> {
  const { id } = await cardOf(asker, chatId, checkIn);
  return (await asker.call('questionCheckIn', { params: { id } })).message;
}

/** The chat's lines as they read, such as "Ben joined the group". */
export async function linesIn(viewer: Person, chatId: string): Promise<string[]> {
  const lines = (await messagesIn(viewer, chatId)).filter(({ type }) => type === 'line');
  return lines.map(({ senderName, body }) => `${senderName} ${body}`);
}
