import { type Place, UNKNOWN_PLACE, judgeCheckIn, wallClockAt } from '@fitness/core';
import { Platform } from 'react-native';
import type { Fix } from '@/lib/location/fix';
import type { Training } from '@/lib/training';
import { useClock } from '@/stores/clock';
import type { QueuedCheckIn } from '@/stores/write-requests';
import type { Shot } from './shot';

export interface Whereabouts {
  fix: Fix;
  areaName: string | null;
}

interface DraftParts extends Whereabouts {
  shot: Shot;
  userId: string;
  pickedPlaceId: string | null;
  caption: string | null;
  places: Place[];
  training: Training;
}

/** The check-in as it will be sent, and the verdict that the server's own rules give it. */
export function draftCheckIn(parts: DraftParts): QueuedCheckIn {
  const { shot, fix, areaName, userId, pickedPlaceId, caption, places, training } = parts;
  const { id, capturedAtMs } = shot;
  const { lat, lng, accuracyM, mocked } = fix;
  const { timezone, offsets, ledger, moment } = training;
  const { date, time } = wallClockAt(offsets, capturedAtMs);
  const attempt = { lat, lng, mocked, date, capturedAtMs, timezone, placeId: pickedPlaceId };
  const { verdict, place } = judgeCheckIn(attempt, places, ledger.facts, moment);
  const shared = {
    id,
    caption,
    capturedAt: new Date(capturedAtMs).toISOString(),
    fromBrowser: Platform.OS === 'web',
  };

  return {
    body: { ...shared, lat, lng, accuracyM, mocked, placeId: place?.id ?? null, placeName: areaName },
    skewMs: useClock.getState().skewMs,
    expected: {
      ...shared,
      userId,
      date,
      localTime: time,
      photoKey: null,
      placeName: place?.name ?? areaName ?? UNKNOWN_PLACE,
      atSavedPlace: place !== null,
      verdict,
      visit: null,
      newPlace: false,
      sentLate: false,
    },
  };
}
