import { expect, test } from 'vitest';
import { addDays, datesBetween, mondayOf, mondayOfWeek, sundayOf, weekIdOf, weekdayOf } from './dates';
import { firstOpenMonday, wallClockAt } from './wall-clock';

test.each([
  ['2026-12-29', '2026-W53', '2026-12-28', '2027-01-03'],
  ['2027-01-03', '2026-W53', '2026-12-28', '2027-01-03'],
  ['2027-01-04', '2027-W01', '2027-01-04', '2027-01-10'],
  ['2024-12-30', '2025-W01', '2024-12-30', '2025-01-05'],
])('%s is in %s, from %s to %s', (date, week, monday, sunday) => {
  expect([weekIdOf(date), mondayOf(date), sundayOf(date)]).toEqual([week, monday, sunday]);
  expect(mondayOfWeek(week)).toBe(monday);
});

test('Sunday is 0 and Saturday is 6', () => {
  expect(datesBetween('2027-01-03', '2027-01-09').map(weekdayOf)).toEqual([0, 1, 2, 3, 4, 5, 6]);
});

test.each([
  ['2027-04-29', '2027-04-30'],
  ['2027-09-04', '2027-09-05'],
  ['2028-02-28', '2028-02-29'],
  ['2027-12-31', '2028-01-01'],
])('the day after %s is %s', (date, next) => {
  expect([addDays(date, 1), addDays(next, -1)]).toEqual([next, date]);
});

test.each([
  ['2027-01-10', '23:59', '2027-01-04'],
  ['2027-01-11', '05:59', '2027-01-04'],
  ['2027-01-11', '06:00', '2027-01-11'],
  ['2027-01-12', '00:00', '2027-01-11'],
])('on %s at %s the earliest open week starts on %s', (date, time, monday) => {
  expect(firstOpenMonday({ date, time })).toBe(monday);
});

test('the wall clock follows a change of offset', () => {
  const changeMs = Date.parse('2027-04-29T22:00Z');
  const cairo = [
    { fromMs: 0, minutes: 120 },
    { fromMs: changeMs, minutes: 180 },
  ];
  expect(wallClockAt(cairo, changeMs - 1)).toEqual({ date: '2027-04-29', time: '23:59' });
  expect(wallClockAt(cairo, changeMs)).toEqual({ date: '2027-04-30', time: '01:00' });
});
