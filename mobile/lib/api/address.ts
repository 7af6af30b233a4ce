/** Where the server is. A phone build must set it; the web app is served by the server, so it needs none. */
export const SERVER_URL = (process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/+$/, '');
