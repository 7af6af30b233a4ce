import { PHOTO_KEPT_MS, type Place, SECOND_MS, SEND_WINDOW_MS, captionField } from '@fitness/core';
import { useState } from 'react';
import { draftCheckIn } from '@/lib/check-ins/draft';
import type { Shot } from '@/lib/check-ins/shot';
import { useNow } from '@/lib/hooks/time/useNow';
import type { Fix } from '@/lib/location/fix';
import type { Training } from '@/lib/training';
import { useMyId } from '@/stores/login';
import type { QueuedCheckIn } from '@/stores/write-requests';
import { type Submission, useSubmission } from './useSubmission';
import { useWhereabouts } from './useWhereabouts';

interface Review {
  fix: Fix | undefined;
  search: ReturnType<typeof useWhereabouts>;
  /** Null until there is a fix. */
  draft: QueuedCheckIn | null;
  /** How much longer the photo can be used. */
  timeLeftMs: number;
  submission: Submission;
  captionError: string | undefined;
  pickPlace(placeId: string | null): void;
}

export function useReview(shot: Shot, places: Place[], training: Training, typedCaption: string): Review {
  const userId = useMyId();
  const [pickedPlaceId, pickPlace] = useState<string | null>(null);
  const search = useWhereabouts(shot, places);
  const submission = useSubmission(shot);
  const nowMs = useNow(SECOND_MS);

  const { whereabouts } = search;
  const parsed = captionField.safeParse(typedCaption);
  const caption = parsed.data || null;
  // Once queued it is among the facts, and judging it again would call it the day's second.
  const draft =
    submission.submitting ??
    (whereabouts && userId
      ? draftCheckIn({ ...whereabouts, shot, userId, pickedPlaceId, caption, places, training })
      : null);
  const timeLeftMs = shot.capturedAtMs + (whereabouts ? SEND_WINDOW_MS : PHOTO_KEPT_MS) - nowMs;

  return {
    fix: whereabouts?.fix,
    search,
    draft,
    timeLeftMs,
    submission,
    captionError: parsed.error?.issues[0]?.message,
    pickPlace,
  };
}
