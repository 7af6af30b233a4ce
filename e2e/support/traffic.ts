import { API_PREFIX } from '@fitness/core';
import type { Page } from '@playwright/test';

/** What a first visit may transfer until Check in shows. */
export const FIRST_VISIT_KB = 650;

/** The page, its fonts and all that it asked for before `untilMs`, with headers. Requests under way are left out. */
export function transferredKb(phone: Page, untilMs = Infinity): Promise<number> {
  return phone.evaluate(async (limitMs) => {
    await document.fonts.ready;
    return performance
      .getEntries()
      .filter((entry) => entry instanceof PerformanceResourceTiming)
      .filter(({ name, startTime }) => startTime < limitMs || name.endsWith('.woff2'))
      .reduce((sum, { transferSize }) => sum + transferSize / 1000, 0);
  }, untilMs);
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
