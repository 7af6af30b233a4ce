import { DAY_MS } from '@fitness/core';
import type { Scene } from './cast';
import { inTurn } from './chance';

/** A message, and someone else's reply to it. */
export type Exchange = readonly [opener: string, reply: string];

export const GROUP_TALK: Exchange[] = [
  ['Who else nearly hit snooze today?', 'Twice. Then I remembered you would all see it.'],
  ['New personal best this week 🎉', 'All those early starts are paying off.'],
  ['Stairs are not my friend today.', 'Walk down backwards. Nobody will ask.'],
  ['Any playlist tips? Mine has gone stale.', 'Nineties dance. Trust me.'],
  ['I am coming for first place, just so you know.', 'You said that last week 😄'],
  ['Only had twenty minutes, but I went.', 'Those are the ones that count most.'],
  ['What does everyone eat before training?', 'A banana and misplaced confidence.'],
  ['Longest I have ever kept a routine going.', 'Same here. I blame this chat.'],
  ['Packed my bag the night before. Life changing.', 'Next level: remembering the towel.'],
  ['Reminder to stretch, from someone who did not.', 'Noted. Get well soon, hamstrings.'],
  ['Did not feel like it at all. Glad I went.', 'Never regretted one yet.'],
];

export const PARTNER_TALK: Exchange[] = [
  ['Still on for this week?', 'Bag is already by the door.'],
  ['How is the knee?', 'Much better. Keeping it light for now.'],
  ['Nudge me if I go quiet, busy week ahead.', 'With pleasure.'],
  ['That streak is looking good.', 'Too long to lose now!'],
  ['Thinking of adding a day. Bad idea?', 'Try it for two weeks and see.'],
];

const CAPTIONS: Record<Scene, string[]> = {
  weights: [
    'Leg day. Send help.',
    'Five kilos more than last month.',
    'Had the rack all to myself.',
    'The last set was mostly noise.',
  ],
  trail: [
    'Worth the alarm.',
    'The hill won, but only just.',
    'Slow miles, good views.',
    'More mud than path today.',
  ],
  pool: [
    'Forty lengths, and I lost count twice.',
    'Cold for the first minute only.',
    'A lane of my own.',
    'Goggle marks until lunch.',
  ],
  wall: [
    'Finally topped the yellow one!',
    'Fell off a lot. Loved it.',
    'My forearms have resigned.',
    'New routes are up.',
  ],
};
const CAPTIONS_FOR_ANYWHERE = ['Short one, but I came.', 'Better than expected.', 'Earned my dinner.'];

/** One for each day of the week, so that nobody's week says the same thing twice. */
export function captionFor(scene: Scene, capturedAt: string): string {
  return inTurn(
    [...CAPTIONS[scene], ...CAPTIONS_FOR_ANYWHERE],
    Math.floor(Date.parse(capturedAt) / DAY_MS) + 2 * Object.keys(CAPTIONS).indexOf(scene),
  );
}

export const RELUCTANCE = [
  'The sofa is winning today. Nudge me?',
  'Shoes are on. That is as far as I have got.',
];

export const CHEERS = ['💪', '🔥', '👏'];

export const SKIP_REASONS = [
  'Stuck at work until late.',
  'Sore throat. Resting so that it stays small.',
  'Travelling all day.',
  'Family dinner that I cannot get out of.',
];

export const SKIP_NOTES = {
  approved: 'Of course. Back at it next time.',
  declined: 'Even twenty minutes counts!',
};
