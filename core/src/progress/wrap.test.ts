import { expect, test } from 'vitest';
import { UNKNOWN_PLACE } from '../check-ins/verdict';
import { addDays } from '../time/dates';
import { NO_FACTS } from '../training/facts';
import { weekOf } from '../training/weeks';
import { wrapOf } from './wrap';

const MONDAY = '2027-01-11';
const NEXT_MONDAY = addDays(MONDAY, 7);

/** A letter a day from Monday: `d` done, `e` excused, `h` holiday. The routine is Monday, Wednesday and Friday. */
function wrapFor(days: string, { startedOn = '2027-01-04', pauses = [], ...review } = {}) {
  const dates = (letter) =>
    [...days].flatMap((each, index) => (each === letter ? addDays(MONDAY, index) : []));
  const facts = {
    ...NO_FACTS,
    routine: {
      startedOn,
      pauses,
      reminderTime: '18:00',
      schedules: [{ from: startedOn, trainingDays: [1, 3, 5] }],
      targets: [{ from: '2027-01-04', sessionsPerWeek: 3 }],
    },
    sessions: dates('d').map((date) => ({ date, capturedAtMs: 0, timezone: 'UTC' })),
    excusedDates: dates('e'),
    holidays: dates('h').map((date) => ({ start: date, end: date })),
  };
  const week = weekOf(facts, MONDAY, { today: NEXT_MONDAY, openFrom: NEXT_MONDAY, nowMs: 0 });
  const usual = { streakBefore: 2, streakAfter: week.outcome === 'missed' ? 0 : 3, outsidePlaces: 0 };
  return wrapOf({ week, visits: [], hasPartner: true, stillPaused: false, ...usual, ...review });
}

const visit = (placeName, localTime = '07:00') => ({ placeName, localTime });
const PAUSE = [{ start: '2027-01-08', liftedOn: NEXT_MONDAY }];

test.each([
  ['d.d.d..', {}, /4 weeks in a row/, /diary/],
  ['d.d.d..', { hasPartner: false, visits: [visit('Gym'), visit('Gym')] }, /Invite a partner/, /morning/],
  ['.......', {}, /Start small/, /target of 3 may be too many/],
  ['d...d..', {}, /one session short/, /missed Wednesday/],
  ['ddd....', {}, /in a row/, /diary/],
  ['d..dd..', {}, /missed Wednesday/, /in a row/],
  ['d.e.d..', {}, /A skip covered/, /in a row/],
  ['d.d.dd.', {}, /beat your target by 1/, /in a row/],
  ['ddddddd', {}, /rest day/, /in a row/],
  ['d.d.hhh', {}, /first session back/, /in a row/],
  ['hhh.d..', {}, /in a row/, /diary/],
  ['.....d.', { startedOn: '2027-01-16' }, /warm-up week/, /One full week/],
  ['....d..', { startedOn: '2027-01-13' }, /warm-up week/, /One full week/],
  ['.......', { pauses: PAUSE, stillPaused: true }, /resume/, /in a row/],
  ['.......', { pauses: PAUSE }, /first week back/, /in a row/],
])('the tips for %s with %j fit that week', (days, changes, ...tips) => {
  expect(wrapFor(days, changes).tips).toEqual(tips.map((tip) => expect.stringMatching(tip)));
});

test('the top place is the most visited that has a name, and the earlier of a tie', () => {
  const topOf = (...names) => wrapFor('d.d.d..', { visits: names.map((name) => visit(name)) }).topPlace;
  expect(topOf('Gym', 'Pool', 'Pool')).toEqual({ name: 'Pool', sessions: 2 });
  expect(topOf(UNKNOWN_PLACE, UNKNOWN_PLACE, 'Gym', 'Pool')).toEqual({ name: 'Gym', sessions: 1 });
  expect(topOf(UNKNOWN_PLACE)).toBeNull();
});
