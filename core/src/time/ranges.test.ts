import { expect, it } from 'vitest';
import { mondaysIn, periodOf, stepPeriod } from './ranges';

it('finds the end of short and leap months', () => {
  expect(periodOf('2027-02-10', 'month')).toEqual({ from: '2027-02-01', to: '2027-02-28' });
  expect(periodOf('2028-02-29', 'month').to).toBe('2028-02-29');
});

it('steps over the ends of months and years', () => {
  expect(stepPeriod('2027-01-31', 'month', 1)).toBe('2027-02-01');
  expect(stepPeriod('2027-01-31', 'month', -1)).toBe('2026-12-01');
  expect(stepPeriod('2027-01-06', 'week', -1)).toBe('2026-12-28');
});

it('gives a month from four to six rows', () => {
  expect(mondaysIn(periodOf('2027-02-01', 'month'))).toHaveLength(4);
  expect(mondaysIn(periodOf('2027-05-01', 'month'))).toHaveLength(6);
});
