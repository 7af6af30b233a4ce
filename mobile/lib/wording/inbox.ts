import { type AlertSwitch, type Message, counted } from '@fitness/core';
import { authorOf, shortQuoteOf } from './chat';

export const TOPIC_LABELS: Record<AlertSwitch, { title: string; subtitle: string }> = {
  'own-risk': { title: 'My week is at risk', subtitle: 'At most once a day, in the morning.' },
  'partner-risk': { title: 'A partner’s week is at risk', subtitle: 'So that you can send a nudge.' },
  nudges: { title: 'Nudges', subtitle: 'At most one a day from each partner.' },
  skips: { title: 'Skip requests', subtitle: 'Requests, reminders and decisions.' },
  mail: { title: 'E-mail', subtitle: 'For what you have not seen in the app after two minutes.' },
  partners: {
    title: 'Partners and groups',
    subtitle: 'Requests, partners who come or go, and being removed or made an owner.',
  },
  messages: { title: 'Messages', subtitle: 'From chats that you do not have open.' },
  'check-ins': { title: 'Check-ins', subtitle: 'When someone in your chats checks in.' },
  questions: { title: 'Questions', subtitle: 'When someone asks about a check-in of yours.' },
  leaderboard: { title: 'Leaderboard', subtitle: 'When you are overtaken, and who won the week.' },
  progress: { title: 'Medals and weekly wrap', subtitle: 'When you earn a medal, and on Monday morning.' },
  reminders: { title: 'Training reminders', subtitle: 'On training days that are still to do.' },
  'reminder-mail': { title: 'Remind me by e-mail', subtitle: 'At your reminder time, on training days.' },
};

export function alertTitleOf(message: Message): string {
  const name = authorOf(message);
  return message.type === 'text' ? `${name}: ${shortQuoteOf(message.body ?? '')}` : `${name} checked in`;
}

/** "2 messages and 1 check-in unread in Dawn Patrol." */
export function unreadWords(unread: Message[], groupName?: string): string {
  const texts = unread.filter(({ type }) => type === 'text').length;
  const checkIns = unread.length - texts;
  const counts = [texts && counted(texts, 'message'), checkIns && counted(checkIns, 'check-in')];
  return `${counts.filter(Boolean).join(' and ')} unread${groupName ? ` in ${groupName}` : ''}.`;
}
