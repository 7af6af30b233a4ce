import { memoized } from '../memoized';
import { type DateString, addWeeks, mondayOf, utcDateOf } from './dates';
import { DAY_MS, MINUTE_MS } from './durations';

/** `HH:mm`. */
export type TimeString = string;

/** A zone's offsets from UTC around now, oldest first, as the server read them from its zone data. */
export type ZoneOffsets = readonly { fromMs: number; minutes: number }[];

export interface WallClock {
  date: DateString;
  time: TimeString;
}

export const WEEK_CLOSES_AT: TimeString = '06:00';

const timeOfMinute = memoized((minute: number) => new Date(minute * MINUTE_MS).toISOString().slice(11, 16));

export function wallClockWithOffset(instantMs: number, offsetMinutes: number): WallClock {
  const shiftedMs = instantMs + offsetMinutes * MINUTE_MS;
  return { date: utcDateOf(shiftedMs), time: timeOfMinute(Math.floor((shiftedMs % DAY_MS) / MINUTE_MS)) };
}

function offsetMinutesAt(offsets: ZoneOffsets, instantMs: number): number {
  return (offsets.findLast((offset) => offset.fromMs <= instantMs) ?? offsets[0])?.minutes ?? 0;
}

export function wallClockAt(offsets: ZoneOffsets, instantMs: number): WallClock {
  return wallClockWithOffset(instantMs, offsetMinutesAt(offsets, instantMs));
}

/** A time that the clocks skip falls after the change, and one that they repeat falls the first time. */
export function instantAt(offsets: ZoneOffsets, date: DateString, time: TimeString): number {
  const asUtcMs = Date.parse(`${date}T${time}Z`);
  const offset = offsets.findLast(({ fromMs, minutes }, index) => {
    const furthestEast = Math.max(minutes, offsets[index - 1]?.minutes ?? minutes);
    return asUtcMs - furthestEast * MINUTE_MS >= fromMs;
  });
  return asUtcMs - ((offset ?? offsets[0])?.minutes ?? 0) * MINUTE_MS;
}

/** The Monday of the earliest week that has not closed by this local time. */
export function firstOpenMonday({ date, time }: WallClock): DateString {
  const monday = mondayOf(date);
  return date === monday && time < WEEK_CLOSES_AT ? addWeeks(monday, -1) : monday;
}
