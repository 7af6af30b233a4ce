import { expect, test } from 'vitest';
import { FIRST_MONDAY, noonOn } from '../testing/scenarios';
import { addDays } from '../time/dates';
import { MAX_HOLIDAYS_AHEAD, holidayProblemOf } from './rules';

const BOOKED = [{ start: '2027-01-10', end: '2027-01-12' }];

test.each([
  ['2027-01-04', '2027-01-09', undefined],
  ['2027-01-13', '2027-01-13', undefined],
  ['2027-01-13', '2027-02-11', undefined],
  ['2027-01-13', '2027-02-12', 'holiday-too-long'],
  ['2027-01-06', '2027-01-05', 'holiday-backwards'],
  ['2027-01-03', '2027-01-05', 'holiday-in-past'],
  ['2027-01-08', '2027-01-10', 'holiday-overlap'],
  ['2027-01-11', '2027-01-11', 'holiday-overlap'],
  ['2027-01-12', '2027-01-14', 'holiday-overlap'],
  ['2027-01-05', '2027-01-20', 'holiday-overlap'],
])('on 4 January, with the 10th to the 12th booked, the problem with %s to %s is %s', (start, end, code) => {
  expect(holidayProblemOf({ start, end }, BOOKED, noonOn(FIRST_MONDAY))?.code).toBe(code);
});

test('only holidays that are not over count toward the limit', () => {
  const dayOff = (days) => ({ start: addDays(FIRST_MONDAY, days), end: addDays(FIRST_MONDAY, days) });
  const booked = Array.from({ length: MAX_HOLIDAYS_AHEAD }, (_, days) => dayOff(days));
  const problemOn = (date) => holidayProblemOf(dayOff(MAX_HOLIDAYS_AHEAD), booked, noonOn(date))?.code;
  expect([problemOn('2027-01-04'), problemOn('2027-01-05')]).toEqual(['too-many-holidays', undefined]);
});
