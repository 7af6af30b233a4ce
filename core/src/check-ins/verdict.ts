import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time/durations';
import type { Facts, Moment, Session } from '../training/facts';
import { type Circle, type Coordinates, placesByDistance } from './places';

export const MAX_ACCURACY_M = 100;
export const FIX_TIMEOUT_MS = 20 * SECOND_MS;
/** How long the app keeps a photo while the user tries for a fix. */
export const PHOTO_KEPT_MS = 10 * MINUTE_MS;
/** How long after capture the server still accepts a check-in. */
export const SEND_WINDOW_MS = 6 * HOUR_MS;
export const FUTURE_TOLERANCE_MS = 2 * MINUTE_MS;
export const SENT_LATE_AFTER_MS = 10 * MINUTE_MS;
export const UNKNOWN_PLACE = 'Unknown place';

const ZONE_CHANGE_GAP_MS = 6 * HOUR_MS;
/** Check-ins that are closer than this, across midnight, are one trip to the gym. */
const VISIT_GAP_MS = 4 * HOUR_MS;

/** `counted`, or the reason why not. */
export const VERDICTS = [
  'counted',
  'outside-places',
  'mocked',
  'already-counted',
  'zone-change',
  'same-visit',
  'week-closed',
  'withdrawn',
] as const;
export type Verdict = (typeof VERDICTS)[number];

export const VERDICT_EXPLANATIONS: Record<Verdict, string> = {
  counted: 'Counts toward the week.',
  'outside-places': 'Outside every saved place, so it is shared but not counted.',
  mocked: 'The phone reported a simulated location, so it is shared but not counted.',
  'already-counted': 'That day already has a counted check-in.',
  'zone-change': 'Within six hours of a check-in that counted in another time zone.',
  'same-visit':
    'One visit counts once. This was within four hours of a check-in that counted for another day.',
  'week-closed': 'That week had already closed.',
  withdrawn: 'Withdrawn, so it does not count.',
};

export function isVerified(verdict: Verdict): boolean {
  return verdict !== 'outside-places' && verdict !== 'mocked' && verdict !== 'withdrawn';
}

export function isUsableAccuracy(accuracyM: number | null): accuracyM is number {
  return accuracyM !== null && accuracyM >= 0 && accuracyM <= MAX_ACCURACY_M;
}

export interface Attempt extends Coordinates, Session {
  placeId?: string | null;
  mocked?: boolean;
}

export interface Judgement<Place> {
  verdict: Verdict;
  /** The saved place that it happened at, or null for an unregistered place. */
  place: Place | null;
}

const isSameVisit = (attempt: Session, { date, capturedAtMs }: Session): boolean =>
  date !== attempt.date && Math.abs(capturedAtMs - attempt.capturedAtMs) < VISIT_GAP_MS;

/** Whether a verified check-in counts. */
export function countingVerdict(attempt: Session, sessions: Session[], { openFrom }: Moment): Verdict {
  if (attempt.date < openFrom) return 'week-closed';
  if (
    sessions.some(({ date, capturedAtMs }) => date === attempt.date && capturedAtMs <= attempt.capturedAtMs)
  ) {
    return 'already-counted';
  }
  const repeatsInAnotherZone = sessions.some(
    ({ timezone, capturedAtMs }) =>
      timezone !== attempt.timezone && Math.abs(capturedAtMs - attempt.capturedAtMs) <= ZONE_CHANGE_GAP_MS,
  );
  if (repeatsInAnotherZone) return 'zone-change';
  return sessions.some((session) => isSameVisit(attempt, session)) ? 'same-visit' : 'counted';
}

/** The first whole minute at which a check-in is no longer part of any session's visit. */
export function nextVisitFromMs({ sessions }: Facts): number {
  const lastMs = Math.max(0, ...sessions.map(({ capturedAtMs }) => capturedAtMs));
  return Math.ceil((lastMs + VISIT_GAP_MS) / MINUTE_MS) * MINUTE_MS;
}

/** A `counted` verdict displaces a later-captured session of the same date: see `withSession`. */
export function judgeCheckIn<Place extends Circle & { id: string }>(
  attempt: Attempt,
  places: readonly Place[],
  facts: Facts,
  moment: Moment,
): Judgement<Place> {
  const containing = placesByDistance(attempt, places).filter(({ inside }) => inside);
  const place =
    (containing.find((match) => match.place.id === attempt.placeId) ?? containing[0])?.place ?? null;

  if (attempt.mocked) return { verdict: 'mocked', place };
  if (!place && places.length > 0) return { verdict: 'outside-places', place };
  return { verdict: countingVerdict(attempt, facts.sessions, moment), place };
}

/** The facts once a check-in has counted. Training on a day withdraws its pending or approved skip. */
export function withSession(facts: Facts, { date, capturedAtMs, timezone }: Session): Facts {
  return {
    ...facts,
    sessions: [
      ...facts.sessions.filter((session) => session.date !== date),
      { date, capturedAtMs, timezone },
    ],
    excusedDates: facts.excusedDates.filter((excused) => excused !== date),
    unansweredSkips: facts.unansweredSkips.filter((skip) => skip.date !== date),
  };
}
