import { runInThisContext } from 'node:vm';
import { API_PREFIX } from '@fitness/core';

// Jest's sandbox holds Expo's fetch, which needs a phone.
const node = runInThisContext('globalThis') as typeof globalThis;

/** Carries the app's requests to the real server. A request is named like "POST /checkins". */
export class Network {
  log: { request: string; atMs: number; body: unknown }[] = [];
  /** These never reach the server. */
  dropsRequest: (request: string) => boolean = () => false;
  /** These reach the server, and its answer is lost. */
  dropsReply: (request: string) => boolean = () => false;

  install() {
    // The preset has set Expo's globals. A screen that loads Expo again would put its fetch in place of this one.
    jest.doMock('expo/src/winter', () => ({}));
    Object.assign(globalThis, { FormData: node.FormData });
    globalThis.fetch = async (url, init) => {
      const request = `${init?.method} ${String(url).split(API_PREFIX)[1]?.split('?')[0]}`;
      this.log.push({ request, atMs: Date.now(), body: init?.body });
      if (this.dropsRequest(request)) throw new Error('Network request failed');
      const response = await node.fetch(url, { ...init, signal: undefined });
      if (this.dropsReply(request)) throw new Error('The network connection was lost');
      return response;
    };
  }

  timesOf(request: string) {
    return this.log.filter((entry) => entry.request === request).map(({ atMs }) => atMs);
  }
}
