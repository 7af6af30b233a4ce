import {
  HOUR_MS,
  MAX_ACCURACY_M,
  MAX_HOLIDAY_DAYS,
  SEND_WINDOW_MS,
  SKIPS_PER_WEEK,
  SKIP_DAYS_AHEAD,
} from '@fitness/core';

export interface Topic {
  title: string;
  paragraphs: string[];
}

export const ANSWERS: Topic[] = [
  {
    title: 'How does my streak work?',
    paragraphs: [
      'It counts the weeks in a row in which you met your target. A week runs from Monday to Sunday in your time zone, and counts the moment you reach the target.',
      'One check-in counts each day, on any day, planned or not. One visit across midnight counts once. A missed week resets the streak. A pause holds it if there is a paused day for each missing session: on Sunday, it can cover only one.',
    ],
  },
  {
    title: 'When is a check-in verified?',
    paragraphs: [
      `When your phone puts you inside one of your saved places, with GPS good to ${MAX_ACCURACY_M} metres. Outside them it is shared but not counted. With no saved places, it counts as an “unregistered place”.`,
      'A location that the phone reports as simulated is not verified. No check catches every fake, which is why your partners see the photo and the place.',
      `Offline, a check-in waits on your phone. It must be sent within ${SEND_WINDOW_MS / HOUR_MS} hours of its photo.`,
    ],
  },
  {
    title: 'What if a check-in looks wrong?',
    paragraphs: [
      'If it is yours, withdraw it from its menu before its week closes. You see what that does to your streak first.',
      'If it is someone else’s, you can question it from the same menu. They are told, and that chat sees who asked. It still counts unless they withdraw it.',
    ],
  },
  {
    title: 'What does a skip do?',
    paragraphs: [
      `Ask a partner to excuse today or one of the next ${SKIP_DAYS_AHEAD} days. If they approve before that day ends, it takes one session off the week’s target.`,
      `You can have ${SKIPS_PER_WEEK} approved skips a week. If you train that day after all, you get the skip back.`,
    ],
  },
  {
    title: 'What if I am away?',
    paragraphs: [
      `Book a holiday of up to ${MAX_HOLIDAY_DAYS} days, starting today or later. It needs no approval, and each of its days takes one session off that week’s target. Partners are told when it begins and ends.`,
    ],
  },
  {
    title: 'What if I am ill?',
    paragraphs: [
      'Tap “I’m ill” on Home, as early in the week as you can. It offers a skip or a pause, whichever protects your streak. Neither can cover a day that is already over.',
    ],
  },
  {
    title: 'Why do I miss alerts?',
    paragraphs: [
      'The app cannot be sure to alert you while it is closed. If your server sends e-mail, urgent news such as a skip request comes that way. Settings, Notifications shows how each kind reaches you.',
    ],
  },
  {
    title: 'How is the leaderboard scored?',
    paragraphs: [
      'One point for each counted check-in in the week. Skips and holidays protect your streak but score nothing. A tie goes to whoever reached that score first.',
      'The table is final once it is Monday 06:00 for every member. The winner is then announced in the chat.',
    ],
  },
];
