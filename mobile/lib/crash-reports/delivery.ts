import type { Event } from '@bugsnag/expo';
import { SECOND_MS } from '@fitness/core';

/** A fatal error ends the app only once its report is through, or this is over. */
const TIMEOUT_MS = 3 * SECOND_MS;

interface Payload {
  apiKey: string;
  events: Event[];
}

export interface Delivery {
  sendEvent(payload: Payload, done: () => void): void;
}

/** One attempt at each report. The library's own delivery would store a failed one and send it later. */
export function deliveryTo(url: string): Delivery {
  return {
    sendEvent(payload, done) {
      const abort = new AbortController();
      const timer = setTimeout(() => abort.abort(), TIMEOUT_MS);
      const finish = (): void => {
        clearTimeout(timer);
        done();
      };
      fetch(url, {
        method: 'POST',
        headers: {
          'Content-Type': 'application/json',
          'Bugsnag-Api-Key': payload.apiKey,
          'Bugsnag-Payload-Version': '4',
          'Bugsnag-Sent-At': new Date().toISOString(),
        },
        // The library copies a thrown value that is no Error into `metaData`, whatever it holds.
        body: JSON.stringify(payload, (key, value: unknown) => (key === 'metaData' ? undefined : value)),
        signal: abort.signal,
      }).then(finish, finish);
    },
  };
}
