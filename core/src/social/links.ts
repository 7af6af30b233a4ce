/** Paths in the app. On the server's address they open the app, or the web app for someone without it. */
export const appPaths = {
  home: '/',
  chat: (chatId: string): string => `/chat/${chatId}`,
  invite: (token: string): string => `/invite/${token}`,
  skipRequest: (id: string): string => `/skips/${id}`,
};
