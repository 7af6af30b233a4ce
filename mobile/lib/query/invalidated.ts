import type { Message, RouteName, ServerEventName } from '@fitness/core';

/** The routes that show the user's own days and streak. */
export const STANDING_ROUTES: readonly RouteName[] = [
  'getHome',
  'getCalendar',
  'listWeeks',
  'getStreakMakeup',
];

export const SKIP_ROUTES: readonly RouteName[] = ['listSkipRequests', 'getSkipRequest', ...STANDING_ROUTES];

export const HOLIDAY_ROUTES: readonly RouteName[] = ['listHolidays', 'listWraps', ...SKIP_ROUTES];

/** The routes that a check-in moves on, besides the user's standing. */
export const PROGRESS_ROUTES: readonly RouteName[] = ['listMedals', 'getChallenge'];

export const CHAT_LIST_ROUTES: readonly RouteName[] = ['listPartners', 'listGroups'];

export const LEADERBOARD_ROUTES: readonly RouteName[] = ['getLeaderboard', 'listMemberCheckIns', 'getGroup'];

/** The routes that show other people's days and streaks. */
const COMPANION_ROUTES: readonly RouteName[] = [
  ...CHAT_LIST_ROUTES,
  ...LEADERBOARD_ROUTES,
  'getSkipRequest',
  'getStreakMakeup',
  'listStories',
];

/** Every route that shows something of other people, which they can take back. */
export const GRANTED_ROUTES: readonly RouteName[] = [
  ...COMPANION_ROUTES,
  'getChat',
  'listPartnerRequests',
  'listPastCompanions',
  'listMessages',
  'listSkipRequests',
  'listNotifications',
];

const ANYONES_STANDING: readonly RouteName[] = [
  ...STANDING_ROUTES,
  'listCheckIns',
  ...PROGRESS_ROUTES,
  ...COMPANION_ROUTES,
];

/** The routes whose answers change when someone's day ends or week closes, which no event announces. */
export const INVALIDATED_BY_TIME: readonly RouteName[] = [...ANYONES_STANDING, 'listSkipRequests'];

export const INVALIDATED_BY_EVENT: Record<ServerEventName, readonly RouteName[]> = {
  'message:new': CHAT_LIST_ROUTES,
  'message:updated': [],
  'checkin:posted': ANYONES_STANDING,
  'standing:changed': [...ANYONES_STANDING, 'listHolidays', 'listWraps'],
  'skip:decided': [...SKIP_ROUTES, 'listMedals', 'getLeaderboard', 'listNotifications'],
  'members:changed': [...GRANTED_ROUTES, 'listBlocked'],
  'profile:changed': ['getMe', 'getChat', ...COMPANION_ROUTES],
  'notification:new': ['listWraps', ...PROGRESS_ROUTES, 'listNotifications', 'listPartnerRequests'],
  'read:changed': [...CHAT_LIST_ROUTES, 'listNotifications'],
};

/** What to fetch again when an event arrives. A newer server may send events that this app does not know. */
export function invalidatedBy(name: ServerEventName, event: unknown): readonly RouteName[] {
  // A new skip request, mine from another device too, arrives only as its card.
  const isSkipRequest = name === 'message:new' && (event as Message).type === 'skip';
  return [...(INVALIDATED_BY_EVENT[name] ?? []), ...(isSkipRequest ? SKIP_ROUTES : [])];
}
