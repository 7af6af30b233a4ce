import type { PlaceDraft } from '@/lib/hooks/places/usePlaceDraft';
import { ONBOARDING_KEY, queryClient } from '@/lib/query/client';
import type { Schedule } from '@/lib/routine/schemas';

export interface Position {
  index: number;
  /** The ids of the steps that were skipped. */
  skipped: string[];
}

interface Progress {
  position: Position;
  name: { displayName: string };
  schedule: Schedule;
  reminder: { reminderTime: string };
  place: PlaceDraft['values'];
  timezone: string;
  targetFollowsDays: boolean;
}

// In the query cache, which is stored for one account, loaded before any screen and erased on sign-out.
const queryKey = ONBOARDING_KEY;

export function readProgress(): Progress | undefined {
  return queryClient.getQueryData(queryKey);
}

export function keepProgress(progress: Progress): void {
  queryClient.setQueryData(queryKey, progress);
}

export function forgetProgress(): void {
  queryClient.removeQueries({ queryKey });
}
