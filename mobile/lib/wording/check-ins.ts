import {
  type Basis,
  type CheckIn,
  type Marks,
  type Person,
  type Vacancy,
  VERDICT_EXPLANATIONS,
  counted,
  dayStateOf,
  formatDate,
  isCovered,
  nextVisitFromMs,
  ordinal,
  wallClockAt,
} from '@fitness/core';
import { format } from 'date-fns/format';

type Timed = Pick<CheckIn, 'date' | 'localTime' | 'capturedAt'>;

function isOnThisClock({ date, localTime, capturedAt }: Timed): boolean {
  return format(capturedAt, 'yyyy-MM-dd HH:mm') === `${date} ${localTime}`;
}

/** On its author's clock, and says so where the reader's clock showed another time. */
export function checkInTime(checkIn: Timed): string {
  const { date, localTime } = checkIn;
  return isOnThisClock(checkIn) ? localTime : `${formatDate(date, 'EEE')} ${localTime}, local time`;
}

/** The same, with the whole date. */
export function checkInDateAndTime(checkIn: Timed): string {
  return `${formatDate(checkIn.date)}, ${checkIn.localTime}${isOnThisClock(checkIn) ? '' : ' local time'}`;
}

/** Why to save the spot as a place. Empty where there is no reason to. */
export function placeAdvice({ verdict, atSavedPlace }: CheckIn): string {
  if (verdict === 'outside-places') return ' If you train here, save this place and it will count.';
  if (atSavedPlace || verdict === 'mocked') return '';
  return ' Save this place, and your check-ins are verified against it.';
}

/** "23rd check-in here". */
export function visitLabel({ visit }: CheckIn): string | undefined {
  return visit ? `${ordinal(visit)} check-in here` : undefined;
}

/** What a card leaves out, since it is true of most. */
export function usualDetails({ verdict, sentLate, fromBrowser }: CheckIn): string[] {
  const details = [
    verdict === 'counted' && 'Counted',
    sentLate && 'Sent late',
    fromBrowser && 'From a browser',
  ];
  return details.filter((detail) => detail !== false);
}

/** What the review says a check-in will do. */
export function verdictMessage({ verdict, date }: CheckIn, { ledger, offsets, moment }: Basis): string {
  const explanation = VERDICT_EXPLANATIONS[verdict];
  if (verdict === 'same-visit')
    return `${explanation} A new photo from ${wallClockAt(offsets, nextVisitFromMs(ledger.facts)).time} on will count.`;
  const state = dayStateOf(ledger.facts, date, moment);
  if (verdict !== 'counted' || !isCovered(state)) return explanation;
  return `It takes the place of that day’s ${state === 'holiday' ? 'holiday' : 'skip'}, so the week will need no fewer sessions.`;
}

function effectOnDay(vacancy: Vacancy | null, { ledger, moment }: Basis): string {
  if (!vacancy) return 'It did not count, so no score changes.';
  const day = formatDate(vacancy.date, 'EEEE');
  const state = dayStateOf(ledger.facts, vacancy.date, moment);
  if (state === 'done') return `Another check-in of yours from ${day} will count in its place.`;
  if (state === 'excused')
    return `${day} will no longer count as trained, and its approved skip will return.`;
  const skip = vacancy.displacedSkip ? ' Its skip cannot return, since that week has no skips left.' : '';
  return `${day} will no longer count as trained.${skip}`;
}

/** `after` is the user's standing once it is withdrawn. */
export function describeWithdrawal(vacancy: Vacancy | null, after: Basis): string {
  return `${effectOnDay(vacancy, after)}\n\nThe photo is deleted, and the card says “Withdrawn”. This cannot be undone.`;
}

const MARK_LABELS: Record<keyof Marks, (count: number) => string> = {
  questioned: (count) => `${count} questioned`,
  photosRemoved: (count) => `${counted(count, 'photo')} removed`,
  unregistered: (count) => `${count} with no saved place`,
  atNewPlace: (count) => `${count} at a new place`,
};

/** Those that apply, the weightiest first. */
export function labelledMarks(marks: Partial<Marks> = {}): { kind: keyof Marks; label: string }[] {
  return (Object.keys(MARK_LABELS) as (keyof Marks)[]).flatMap((kind) =>
    marks[kind] ? { kind, label: MARK_LABELS[kind](marks[kind]) } : [],
  );
}

const listed = (parts: string[]): string =>
  [parts.slice(0, -1).join(', '), parts.at(-1)].filter(Boolean).join(' and ');

export function questionedBy(askerIds: string[], members: Person[] | undefined, myId?: string): string {
  if (!members) return 'Questioned';
  const names = askerIds.flatMap((id) =>
    id === myId ? 'you' : (members.find(({ userId }) => userId === id)?.displayName ?? []),
  );
  const gone = askerIds.length - names.length;
  return `Questioned by ${listed(gone > 0 ? [...names, counted(gone, 'former member')] : names)}`;
}

const MAX_NAMED = 3;

function abridged(names: string[], noun: string): string[] {
  if (names.length <= MAX_NAMED) return names;
  return [...names.slice(0, MAX_NAMED), counted(names.length - MAX_NAMED, noun)];
}

export function audienceOf(partners: string[] | undefined, groups: string[] | undefined): string {
  if (!partners || !groups) return 'Any partners and groups you have';
  const parts = [...abridged(partners, 'other'), ...abridged(groups, 'other group')];
  return parts.length === 0 ? 'Only you' : listed(parts);
}
