import type { PlaceDraft } from '@/lib/hooks/places/usePlaceDraft';
import { ONBOARDING_KEY, queryClient } from '@/lib/query/client';
import type { Schedule } from '@/lib/routine/schemas';

export type StepId = 'name' | 'routine' | 'place' | 'partner';

export interface Position {
  stepId: StepId;
  skipped: StepId[];
}

/** Version 0.1.0 stored an index, and took two steps over the routine. */
const STEP_AT_INDEX: StepId[] = ['name', 'routine', 'routine', 'place', 'partner'];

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
  const kept = queryClient.getQueryData<Progress & { position: { index?: number } }>(queryKey);
  if (kept?.position.index === undefined) return kept;
  const { index, skipped } = kept.position;
  return { ...kept, position: { stepId: STEP_AT_INDEX[index] ?? 'name', skipped } };
}

export function keepProgress(progress: Progress): void {
  queryClient.setQueryData(queryKey, progress);
}

export function forgetProgress(): void {
  queryClient.removeQueries({ queryKey });
}
