/** Paths in the app. On the server's address they open the app, or the web app for someone without it. */
export const appPaths = {
  home: '/',
  partners: '/partners',
  medals: '/progress/medals',
  wrap: '/progress/wrap',
  chat: (chatId: string): string => `/chat/${chatId}`,
  invite: (token: string): string => `/invite/${token}`,
  join: (code: string): string => `/join/${code}`,
  leaderboard: (chatId: string, week: string): string => `/chat/${chatId}/leaderboard?week=${week}`,
  skipRequest: (id: string): string => `/skips/${id}`,
};
