/** Paths in the app. On the server's address they open the app, or the web app for someone without it. */
export const appPaths = {
  home: '/',
  partners: '/partners',
  notificationSettings: '/settings/notifications',
  medals: '/progress/medals',
  wrap: '/progress/wrap',
  chat: (chatId: string) => `/chat/${chatId}` as const,
  message: (chatId: string, messageId: string) => `/chat/${chatId}?message=${messageId}` as const,
  invite: (token: string) => `/invite/${token}` as const,
  join: (code: string) => `/join/${code}` as const,
  currentLeaderboard: (chatId: string) => `/chat/${chatId}/leaderboard` as const,
  leaderboard: (chatId: string, week: string) => `/chat/${chatId}/leaderboard?week=${week}` as const,
  skipRequest: (id: string) => `/skips/${id}` as const,
} as const;

type PathOf<Entry> = Entry extends (...ids: string[]) => infer Path ? Path : Entry;

/** Where a notification or a mail may lead. */
export type AppPath = PathOf<(typeof appPaths)[keyof typeof appPaths]>;

export function invitationTitle({
  inviter,
  groupName,
}: {
  inviter: { displayName: string };
  groupName: string | null;
}): string {
  return `${inviter.displayName} invited you to ${groupName ? `join ${groupName}` : 'train together'}`;
}
