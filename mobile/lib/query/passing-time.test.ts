import { MINUTE_MS } from '@fitness/core';
import { cacheKeys, queryClient } from './client';
import { watchPassingTime } from './passing-time';

test('a partner’s week is outdated when a day may have ended, and not before', async () => {
  // Midnight in Kathmandu is five minutes away.
  jest.useFakeTimers({ now: Date.parse('2027-01-10T18:10Z') });
  const key = cacheKeys.one('listPartners', {});
  queryClient.setQueryData(key, { partners: [] });
  const stop = watchPassingTime();

  await jest.advanceTimersByTimeAsync(4 * MINUTE_MS);
  expect(queryClient.getQueryState(key)?.isInvalidated).toBe(false);
  await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);
  expect(queryClient.getQueryState(key)?.isInvalidated).toBe(true);
  stop();
  jest.useRealTimers();
});
