import { expect, test } from 'vitest';
import { diary, noonOn } from '../testing/scenarios';
import { nextVisitFromMs } from './verdict';
import { isInOpenWeek, withoutSession } from './withdrawal';

const TUESDAY = '2027-01-05';
const at = (date, time) => ({ date, capturedAtMs: Date.parse(`${date}T${time}Z`), timezone: 'UTC' });

test("a check-in that is part of the next day's visit cannot take over, so the skip returns", () => {
  const wednesday = at('2027-01-06', '01:00');
  const facts = { ...diary(''), sessions: [at(TUESDAY, '09:00'), wednesday] };
  const after = (...others) =>
    withoutSession(facts, { date: TUESDAY, others, displacedSkip: true }, noonOn('2027-01-06'));

  expect(after(at(TUESDAY, '23:00'))).toMatchObject({ sessions: [wednesday], excusedDates: [TUESDAY] });
  expect(after(at(TUESDAY, '21:00'), at(TUESDAY, '23:00'))).toMatchObject({
    sessions: [wednesday, at(TUESDAY, '21:00')],
    excusedDates: [],
  });
});

test('the time from which a new visit counts is never too early', () => {
  const facts = { ...diary(''), sessions: [at(TUESDAY, '23:58:20'), at('2027-01-04', '09:00')] };
  expect(nextVisitFromMs(facts)).toBe(Date.parse('2027-01-06T03:59Z'));
});

test("a check-in's week closes by the clock that it was taken by", () => {
  const inKolkata = { date: '2027-01-10', localTime: '17:30', capturedAt: '2027-01-10T12:00:45Z' };
  expect(isInOpenWeek(inKolkata, Date.parse('2027-01-11T00:29:59Z'))).toBe(true);
  expect(isInOpenWeek(inKolkata, Date.parse('2027-01-11T00:30Z'))).toBe(false);
});
