import { API_PREFIX } from '@fitness/core';
import type { Page } from '@playwright/test';

/** What a first visit may transfer until Check in shows. */
export const FIRST_VISIT_KB = 650;

/** The compressed size of all that the page has loaded, once it has its fonts. */
export function transferredKb(phone: Page): Promise<number> {
  return phone.evaluate(async () => {
    await document.fonts.ready;
    return (
      performance
        .getEntries()
        .filter((entry) => entry instanceof PerformanceResourceTiming)
        // What came through the service worker has no transfer size.
        .reduce((sum, { transferSize, encodedBodySize }) => sum + (transferSize || encodedBodySize) / 1000, 0)
    );
  });
}

/** The list grows as the app calls the API. */
export function recordRequests(phone: Page): string[] {
  const requests: string[] = [];
  phone.on('request', (request) => {
    if (request.url().includes(API_PREFIX)) requests.push(`${request.method()} ${request.url()}`);
  });
  return requests;
}

export function repeatsIn(requests: string[]): string[] {
  return requests.filter((request, index) => requests.indexOf(request) < index);
}
