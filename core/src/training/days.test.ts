import { expect, test } from 'vitest';
import { diary, noonOn, saving, standingOn } from '../testing/scenarios';
import { dayStateOf } from './days';
import { NO_FACTS } from './facts';

const statesOn = (today, facts) =>
  standingOn(today, facts)
    .week.days.map(({ state }) => state)
    .join(' ');

test.each([
  ['', '2027-01-06', 'missed rest upcoming rest upcoming rest rest'],
  ['.DEH', '2027-01-09', 'missed done excused holiday missed rest rest'],
  ['.P.R', '2027-01-07', 'missed paused paused rest upcoming rest rest'],
  ['..P', '2027-01-06', 'missed rest paused paused paused paused paused'],
  ['PDEH', '2027-01-07', 'paused done excused holiday paused paused paused'],
])('"%s" on %s reads %s', (picture, today, states) => {
  expect(statesOn(today, diary(picture))).toBe(states);
});

test('done comes before excused, and excused before holiday', () => {
  const facts = {
    ...diary('D'),
    excusedDates: ['2027-01-04', '2027-01-05'],
    holidays: [{ start: '2027-01-04', end: '2027-01-06' }],
  };
  expect(statesOn('2027-01-04', facts)).toBe('done excused holiday rest upcoming rest rest');
});

test('days before the routine was first set are rest', () => {
  expect(statesOn('2027-01-09', saving(NO_FACTS, '2027-01-07'))).toBe('rest rest rest rest missed rest rest');
});

test('a rest day is missed once its skip request expires', () => {
  const date = '2027-01-05';
  const facts = { ...diary(''), unansweredSkips: [{ date, expiresAtMs: Date.parse('2027-01-06T00:00Z') }] };
  expect(dayStateOf(facts, date, noonOn(date))).toBe('rest');
  expect(dayStateOf(facts, date, noonOn('2027-01-06'))).toBe('missed');
});

test('a day held after an outage is paused, so at 2/3 the streak holds with no gain', () => {
  const facts = { ...diary('D.D.D.. D.D'), heldDates: ['2027-01-13', '2027-01-17'] };
  expect(statesOn('2027-01-17', facts)).toBe('done rest done rest missed rest paused');
  expect(standingOn('2027-01-17', facts)).toMatchObject({ risk: null, paused: false });
  expect(standingOn('2027-01-19', facts).streak).toEqual({ current: 1, best: 1 });
});
