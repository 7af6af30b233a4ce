import { appPaths } from '@fitness/core';
import { type Page, expect } from '@playwright/test';
import { goOffline, goTo } from '../device';
import type { FullAccount } from './full-account';

type Step = string | RegExp | ((phone: Page) => Promise<unknown>);

export interface Stop {
  name: string;
  /** What leads there from the stop before: a path, a button's name, or any other action. */
  steps: Step[];
  /** Text that tells that the stop has been reached. */
  shows: string | RegExp;
}

/** In a zone other than the phone's, Home offers to switch. */
export const PHONE_ZONE = 'Europe/Berlin';
export const UNKNOWN_PATH = '/nowhere';

// prettier-ignore
export const tabStops = (): Stop[] => [
  { name: 'Home', steps: ['/'], shows: 'Your phone is on' },
  { name: 'story', steps: [/^Bartholomew.*story/], shows: 'Open chat' },
  { name: 'illness', steps: ['Close', 'I’m ill'], shows: 'Get well soon' },
  { name: 'settings drawer', steps: ['Close', 'Settings'], shows: 'Delete account' },
  { name: 'sign-out dialog', steps: ['Sign out'], shows: 'Sign out?' },
  { name: 'camera', steps: ['Cancel', 'Close', 'Check in'], shows: 'GPS ready' },
  { name: 'check-in review', steps: ['Take photo'], shows: 'Will count for' },
  { name: 'check-in result', steps: ['Submit'], shows: 'Checked in at' },
  { name: 'streak history', steps: ['/streak'], shows: '4 – 10 Jan' },
  { name: 'Calendar', steps: ['/calendar'], shows: 'Northumberland' },
  { name: 'photo', steps: [/Open the photo/], shows: /^Wed 13 Jan, 18/ },
  { name: 'withdrawal', steps: ['Close', 'Check-in options', /^Withdraw check-in/], shows: 'Withdraw it now?' },
  { name: 'medals', steps: ['Not now', 'Close', appPaths.medals], shows: 'First step' },
  { name: 'wrap', steps: [appPaths.wrap], shows: 'Top place' },
  { name: 'challenge', steps: ['/progress/challenge'], shows: 'Your check-ins' },
  { name: 'Rewards', steps: ['/rewards'], shows: 'STRIDE20' },
  { name: 'inbox', steps: ['/inbox'], shows: 'Bartholomew' },
];

// prettier-ignore
export const socialStops = ({ group, partnerChatId, partnerId, skipId }: FullAccount): Stop[] => [
  { name: 'Partners', steps: [appPaths.partners], shows: 'Kettlebell' },
  { name: 'add menu', steps: ['Add people'], shows: 'Create group' },
  { name: 'invite sheet', steps: [/^Invite link/], shows: '/invite/' },
  { name: 'new group sheet', steps: ['Close', 'Add people', /^Create group/, 'Create'], shows: 'Group name' },
  { name: 'join sheet', steps: ['Close', 'Add people', /^Join group/], shows: 'Group code' },
  { name: 'partner chat', steps: ['Close', appPaths.chat(partnerChatId), /new messages$/], shows: 'Count me in' },
  { name: 'partner menu', steps: ['Partner options'], shows: 'End partnership' },
  { name: 'break-up dialog', steps: ['End partnership'], shows: 'End your partnership' },
  { name: 'group chat', steps: ['Cancel', appPaths.chat(group.chatId), /new messages$/], shows: 'Count me in' },
  { name: 'message menu', steps: ['Message options'], shows: /^Reply$/ },
  { name: 'leaderboard', steps: ['Close', appPaths.leaderboard(group.chatId, '2027-W02')], shows: 'How this is scored' },
  { name: 'proof sheet', steps: [/^1st place/], shows: /^Check-ins$/ },
  { name: 'check-in menu', steps: ['Check-in options'], shows: 'Question this check-in' },
  { name: 'scoring sheet', steps: ['Close', 'Close', 'How this is scored'], shows: 'One point a day' },
  { name: 'group details', steps: ['Close', `/groups/${group.id}`], shows: 'Leave group' },
  { name: 'member menu', steps: [/^Options for/], shows: 'Make owner' },
  { name: 'group name sheet', steps: ['Close', 'Rename group'], shows: 'Group name' },
  { name: 'skip history', steps: ['Close', '/skips'], shows: 'You asked' },
  { name: 'skip request', steps: [appPaths.skipRequest(skipId)], shows: 'Helping my sister' },
  { name: 'skip form', steps: ['/skips/new'], shows: 'Send request' },
  { name: 'report', steps: [`/report/${partnerId}`], shows: 'What is wrong?' },
  { name: 'contacts', steps: ['/find-contacts'], shows: 'This needs the phone app' },
];

// prettier-ignore
export const settingsStops = ({ placeId }: FullAccount): Stop[] => [
  { name: 'holidays', steps: ['/holidays'], shows: 'Mon 25 Jan' },
  { name: 'holiday sheet', steps: [/^Mon 25 Jan/], shows: 'Delete holiday' },
  { name: 'new holiday', steps: ['Close', '/holidays/new'], shows: 'January 2027' },
  { name: 'routine', steps: ['/settings/routine'], shows: 'Pause routine' },
  { name: 'places', steps: ['/settings/places'], shows: 'Northumberland' },
  { name: 'place', steps: [`/settings/places/${placeId}`], shows: 'Delete place' },
  { name: 'new place', steps: ['/settings/places/new'], shows: 'Place name' },
  { name: 'name', steps: ['/settings/name'], shows: 'Display name' },
  { name: 'profile photo', steps: ['/settings/photo'], shows: 'Choose a photo' },
  { name: 'time zone', steps: ['/settings/time-zone'], shows: 'Search time zones' },
  { name: 'notifications', steps: ['/settings/notifications'], shows: 'Training reminders' },
  { name: 'phone number', steps: ['/settings/phone-number'], shows: 'Delete my number' },
  { name: 'blocked', steps: ['/settings/blocked'], shows: 'Christopher' },
  { name: 'help', steps: ['/settings/help'], shows: 'When is a check-in verified?' },
  { name: 'contact us', steps: ['/settings/contact-us'], shows: 'Your message' },
  { name: 'delete account', steps: ['/delete-account'], shows: 'Download my data' },
  { name: 'outbox', steps: ['/settings/name', saveNameOffline, /^Profile change/], shows: /^Outbox$/ },
];

// prettier-ignore
export const signedOutStops = ({ group, inviteToken }: FullAccount): Stop[] => [
  { name: 'invite link', steps: [appPaths.invite(inviteToken)], shows: 'Guadalupe' },
  { name: 'group link', steps: [appPaths.join(group.code)], shows: 'Join this group' },
  { name: 'privacy', steps: ['/privacy'], shows: /photos/i },
  { name: 'not found', steps: [UNKNOWN_PATH], shows: 'This link leads nowhere' },
  { name: 'Welcome', steps: ['/welcome'], shows: 'E-mail address' },
  { name: 'code', steps: [type('E-mail address', 'ada@example.com'), 'Continue'], shows: 'Six-digit code' },
];

// prettier-ignore
export const onboardingStops = (): Stop[] => [
  { name: 'name step', steps: ['Next'], shows: 'A name cannot be empty' },
  { name: 'routine step', steps: [type('Display name', 'Ada'), 'Next', pickMonday], shows: 'Step 2' },
  { name: 'place step', steps: ['Next', 'Use my current location'], shows: 'Pinned at' },
  { name: 'partner step', steps: ['Skip'], shows: 'Step 4' },
  { name: 'first Home', steps: ['Skip'], shows: 'This week' },
  { name: 'crash', steps: [breakOffers, '/rewards'], shows: 'Something went wrong' },
];

function type(label: string, text: string): Step {
  return (phone) => phone.getByLabel(label).fill(text);
}

function pickMonday(phone: Page): Promise<void> {
  return phone.getByRole('checkbox', { name: 'Monday' }).click();
}

async function saveNameOffline(phone: Page): Promise<void> {
  await phone.getByLabel('Display name').fill('Alex');
  await goOffline(phone);
  await phone.getByRole('button', { name: 'Save' }).click();
}

async function breakOffers(phone: Page): Promise<void> {
  await phone.route('**/api/v1/offers', async (route) =>
    route.fulfill({ response: await route.fetch(), json: { offers: [null] } }),
  );
}

export async function reach(phone: Page, { steps, shows }: Stop): Promise<void> {
  const dialog = phone.getByRole('dialog').last();
  const topLayer = async () => ((await dialog.count()) > 0 ? dialog : phone);
  for (const step of steps) {
    if (typeof step === 'function') await step(phone);
    else if (typeof step === 'string' && step.startsWith('/')) await goTo(phone, step);
    else await (await topLayer()).getByRole('button', { name: step, exact: true }).last().click();
  }
  await expect(phone.getByText(shows).filter({ visible: true }).first()).toBeVisible();
  await expect(phone.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
}
