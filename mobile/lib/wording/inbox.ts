import type { AlertTopic } from '@fitness/core';

export const TOPIC_LABELS: Record<AlertTopic, { title: string; subtitle: string }> = {
  'own-risk': { title: 'My week is at risk', subtitle: 'At most once a day, in the morning.' },
  'partner-risk': { title: "A partner's week is at risk", subtitle: 'So that you can send a nudge.' },
  nudges: { title: 'Nudges', subtitle: 'At most one a day from each partner.' },
  skips: { title: 'Skip requests', subtitle: 'Requests, reminders and decisions.' },
  'skip-mail': { title: 'Skip requests by e-mail', subtitle: 'When you have not seen one in the app.' },
  partners: { title: 'New partners', subtitle: 'When someone asks you, or accepts.' },
  messages: { title: 'Messages', subtitle: 'From chats that you do not have open.' },
  'check-ins': { title: 'Check-ins', subtitle: 'When someone in your chats checks in.' },
  questions: { title: 'Questions', subtitle: 'When someone asks about a check-in of yours.' },
  leaderboard: { title: 'Leaderboard', subtitle: 'When you are overtaken, and who won the week.' },
  progress: { title: 'Medals and weekly wrap', subtitle: 'When you earn a medal, and on Monday morning.' },
  reminders: {
    title: 'Training reminders',
    subtitle: 'On your phone, on training days that are still to do.',
  },
};
