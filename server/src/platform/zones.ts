import {
  DAY_MS,
  type DateString,
  type Home,
  type TimeString,
  type WallClock,
  memoized,
  wallClockWithOffset,
} from '@fitness/core';
// The runtime's own zone data is stale on Node 20, so every conversion goes through this package's.
import moment from 'moment-timezone';

const PAST_OFFSETS_SENT_MS = 400 * DAY_MS;

const spellingOf = (name: string): string => name.toLowerCase().replaceAll(' ', '_');
const zoneNames = new Map(moment.tz.names().map((name) => [spellingOf(name), name]));

/** The IANA spelling of a zone typed in any case, or undefined if there is no such zone. */
export function findZoneName(typed: string): string | undefined {
  return zoneNames.get(spellingOf(typed));
}

const zoneNamed = memoized((name: string): moment.MomentZone => {
  const zone = moment.tz.zone(name);
  if (!zone) throw new Error(`Unknown time zone: ${name}`);
  return zone;
});

// Moment counts minutes west of UTC.
const eastward = (minutesWest: number): number => 0 - minutesWest;

export function wallClockIn(timezone: string, instantMs: number): WallClock {
  return wallClockWithOffset(instantMs, eastward(zoneNamed(timezone).utcOffset(instantMs)));
}

/** A time that a clock change skips moves forward by the size of the gap. */
export function instantIn(timezone: string, date: DateString, time: TimeString): number {
  const asUtcMs = Date.parse(`${date}T${time}Z`);
  return asUtcMs + zoneNamed(timezone).parse(asUtcMs) * 60_000;
}

/** The past year's offsets and the next change, so that the app needs no zone data. */
export function offsetsAround(timezone: string, nowMs: number): Home['offsets'] {
  const { untils, offsets } = zoneNamed(timezone);
  const first = untils.findIndex((untilMs) => untilMs > nowMs - PAST_OFFSETS_SENT_MS);
  const current = untils.findIndex((untilMs) => untilMs > nowMs);
  return offsets.slice(first, current + 2).map((minutesWest, index) => ({
    fromMs: untils[first + index - 1] ?? 0,
    minutes: eastward(minutesWest),
  }));
}

/** The zones that people live in, without the aliases. */
export function listZones(nowMs: number): { name: string; offsetMinutes: number }[] {
  const names = new Set(['UTC', ...moment.tz.countries().flatMap((code) => moment.tz.zonesForCountry(code))]);
  return [...names]
    .sort()
    .map((name) => ({ name, offsetMinutes: eastward(zoneNamed(name).utcOffset(nowMs)) }));
}
