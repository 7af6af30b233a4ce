import { type ChatPreview, DELETED_USER, type Excerpt, tidyText } from '@fitness/core';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

const CARD_SUMMARIES = {
  text: '',
  checkin: 'Checked in',
  skip: 'Asked for a skip',
  winner: 'The week’s winner is in',
};

export function authorOf({ type, senderName }: Pick<Excerpt, 'type' | 'senderName'>): string {
  return type === 'winner' ? 'Leaderboard' : (senderName ?? DELETED_USER);
}

/** The empty entry that a deleted account's message becomes. */
export function isErased({ type, senderName }: Pick<Excerpt, 'type' | 'senderName'>): boolean {
  return type !== 'winner' && senderName === null;
}

export function summaryOf(message: Pick<Excerpt, 'type' | 'body' | 'senderName'>): string {
  if (isErased(message)) return 'Message deleted';
  // A stored name may hold a direction override, which would reverse the rest of the line.
  if (message.type === 'line') return tidyText(`${message.senderName} ${message.body}`);
  return message.body ?? CARD_SUMMARIES[message.type];
}

export function sentTimeOf({ createdAt }: { createdAt?: string }): string {
  return createdAt ? format(createdAt, 'HH:mm') : '';
}

export function dayNameOf(sentMs: number, nowMs: number): string {
  return (
    ['Today', 'Yesterday'][differenceInCalendarDays(nowMs, sentMs)] ??
    format(sentMs, isSameYear(sentMs, nowMs) ? 'EEEE d MMMM' : 'd MMMM yyyy')
  );
}

export function latestWords({ lastMessage }: ChatPreview, myId?: string, namesSender?: boolean): string {
  if (!lastMessage) return 'No messages yet';
  const summary = summaryOf(lastMessage);
  if (lastMessage.type === 'line') return summary;
  if (lastMessage.senderId === myId) return `You: ${summary}`;
  return namesSender ? `${authorOf(lastMessage)}: ${summary}` : summary;
}

const MAX_QUOTED_CHARACTERS = 80;

export function shortQuoteOf(text: string): string {
  const characters = [...text.replace(/\s+/g, ' ')];
  const ending = characters.length > MAX_QUOTED_CHARACTERS ? '…' : '';
  return characters.slice(0, MAX_QUOTED_CHARACTERS).join('') + ending;
}
