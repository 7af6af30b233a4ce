import { expect, test } from 'vitest';
import { diary, noonOn, sessionOn } from '../testing/scenarios';
import { HOUR_MS } from '../time/durations';
import { distanceM } from './places';
import { isUsableAccuracy, judgeCheckIn, withSession } from './verdict';

const TODAY = '2027-01-05';
const NOON_MS = noonOn(TODAY).nowMs;
const north = (metres) => ({ lat: 52 + metres / 111_195, lng: 13 });
const gym = { id: 'gym', ...north(0), radiusM: 150 };
const pool = { id: 'pool', ...north(200), radiusM: 150 };
const kiosk = { id: 'kiosk', ...north(200), radiusM: 50 };

const judge = (attempt, places = [], sessions = []) =>
  judgeCheckIn(
    { ...sessionOn(TODAY), ...north(0), ...attempt },
    places,
    { ...diary(''), sessions },
    noonOn(TODAY),
  );

test.each([
  ['149 m of 150 m', north(149), [gym], 'counted', gym],
  ['151 m of 150 m', north(151), [gym], 'outside-places', null],
  ['far from the picked place', { ...north(1000), placeId: 'gym' }, [gym], 'outside-places', null],
  ['inside two places', north(120), [gym, pool], 'counted', pool],
  ['inside two, with the further one picked', { ...north(120), placeId: 'gym' }, [gym, pool], 'counted', gym],
  ['inside one, with another picked', { placeId: 'pool' }, [gym, pool], 'counted', gym],
  ['nearest to a place that does not contain it', north(140), [gym, kiosk], 'counted', gym],
  ['with no places saved', {}, [], 'counted', null],
  ['mocked, inside a place', { mocked: true }, [gym], 'mocked', gym],
  ['mocked, with no places saved', { mocked: true }, [], 'mocked', null],
])('a fix %s', (_, attempt, places, verdict, place) => {
  expect(judge(attempt, places)).toEqual({ verdict, place });
});

test.each([
  ['earlier that day', TODAY, -1, 'UTC', 'already-counted'],
  ['at the same instant', TODAY, 0, 'UTC', 'already-counted'],
  ['later that day', TODAY, 1, 'UTC', 'counted'],
  ['under four hours ago, yesterday', '2027-01-04', 1 - 4 * HOUR_MS, 'UTC', 'same-visit'],
  ['under four hours on, tomorrow', '2027-01-06', 4 * HOUR_MS - 1, 'UTC', 'same-visit'],
  ['four hours ago, yesterday', '2027-01-04', -4 * HOUR_MS, 'UTC', 'counted'],
  ['six hours before in another zone', '2027-01-04', -6 * HOUR_MS, 'Pacific/Honolulu', 'zone-change'],
  ['six hours after in another zone', '2027-01-06', 6 * HOUR_MS, 'Asia/Tokyo', 'zone-change'],
  ['over six hours before in another zone', '2027-01-04', -6 * HOUR_MS - 1, 'Pacific/Honolulu', 'counted'],
])('with a session %s', (_, date, offsetMs, timezone, verdict) => {
  expect(judge({}, [], [{ date, capturedAtMs: NOON_MS + offsetMs, timezone }]).verdict).toBe(verdict);
});

test('a date in a closed week does not count', () => {
  expect(judge({ date: '2027-01-03' }).verdict).toBe('week-closed');
});

test('accuracy is usable from 0 to 100 m', () => {
  expect([null, NaN, -1, 0, 100, 100.1].filter(isUsableAccuracy)).toEqual([0, 100]);
});

test.each([
  ['a quarter of the equator', { lat: 0, lng: 0 }, { lat: 0, lng: 90 }, 10_007_557],
  ['the date line', { lat: 0, lng: 179.9995 }, { lat: 0, lng: -179.9995 }, 111],
  ['a thousandth of a degree east at 60° north', { lat: 60, lng: 0 }, { lat: 60, lng: 0.001 }, 56],
])('the distance across %s', (_, from, to, metres) => {
  expect(Math.round(distanceM(from, to))).toBe(metres);
});

test('training withdraws the skips of that day only', () => {
  const facts = { ...diary('EE'), unansweredSkips: [{ date: TODAY, expiresAtMs: NOON_MS }] };
  expect(withSession(facts, sessionOn(TODAY))).toMatchObject({
    excusedDates: ['2027-01-04'],
    unansweredSkips: [],
  });
});
