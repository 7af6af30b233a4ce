import { DAY_MS, type Story } from '@fitness/core';
import { type Loadable, withData } from '@/lib/hooks/api/loadable';
import { useApiQuery } from '@/lib/hooks/api/useApiQuery';
import { useNow } from '@/lib/hooks/time/useNow';

/** A check-in leaves after 24 hours, with or without word from the server. */
export function useStories(): Loadable<Story[]> {
  const query = useApiQuery('listStories', {});
  const sinceMs = useNow() - DAY_MS;
  const stories = query.data?.stories
    .map((story) => ({
      ...story,
      checkIns: story.checkIns.filter(({ capturedAt }) => Date.parse(capturedAt) > sinceMs),
    }))
    .filter(({ checkIns }) => checkIns.length > 0);
  return withData(query, stories);
}
