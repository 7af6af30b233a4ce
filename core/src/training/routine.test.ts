import { expect, test } from 'vitest';
import { diary, noonOn, saving, standingOn } from '../testing/scenarios';
import { addWeeks } from '../time/dates';
import { NO_FACTS } from './facts';
import { latestRoutine, startedBy } from './routine';

test('four weeks at 2/2 stay qualified when the target becomes 4', () => {
  const facts = saving(diary('DD..... '.repeat(4), { sessionsPerWeek: 2 }), '2027-02-01', {
    sessionsPerWeek: 4,
  });
  expect(standingOn('2027-02-01', facts)).toMatchObject({ streak: { current: 4 }, week: { target: 4 } });
});

test.each([
  ['higher', '....... D', '2027-01-12', [4], 4, 4],
  ['higher, in a week that has qualified', '....... DDD', '2027-01-14', [4], 3, 4],
  ['lower, on Sunday', '....... D', '2027-01-17', [1], 3, 1],
  ['lower, in the first week', 'D', '2027-01-10', [1], 1, 1],
  ['lower, and then back', '', '2027-01-12', [1, 3], 3, 3],
  ['lower, and then less low', '', '2027-01-12', [1, 2], 3, 2],
  ['lower, and then higher than this week', '', '2027-01-12', [1, 5], 5, 5],
  ['higher, and then back', '', '2027-01-12', [5, 3], 5, 3],
])('a target made %s', (_, picture, today, targets, thisWeek, nextWeek) => {
  const facts = targets.reduce(
    (known, sessionsPerWeek) => saving(known, today, { sessionsPerWeek }),
    diary(picture),
  );
  expect(standingOn(today, facts).week.target).toBe(thisWeek);
  expect(standingOn(addWeeks(today, 1), facts).week.target).toBe(nextWeek);
  expect(latestRoutine(facts.routine).sessionsPerWeek).toBe(nextWeek);
});

test('saving a waiting target again does nothing, even once the week no longer qualifies', () => {
  const raised = { ...saving(diary('....... DDH'), '2027-01-14', { sessionsPerWeek: 5 }), holidays: [] };
  expect(saving(raised, '2027-01-15', { sessionsPerWeek: 5 })).toEqual(raised);
});

test('training days and the reminder change from today', () => {
  const facts = saving(diary(''), '2027-01-06', { trainingDays: [2, 4], reminderTime: '07:00' });
  const states = standingOn('2027-01-06', facts).week.days.map(({ state }) => state);
  expect(states.join(' ')).toBe('missed rest rest upcoming rest rest rest');
  expect(latestRoutine(facts.routine)).toMatchObject({ trainingDays: [2, 4], reminderTime: '07:00' });
});

test('a pause lifted on the day that it began leaves no trace', () => {
  expect(saving(diary('..P'), '2027-01-06')).toEqual(diary(''));
});

test.each([false, true])('a routine (paused: %s) carried west over midnight starts today', (paused) => {
  const { routine } = saving(NO_FACTS, '2027-01-07', { paused });
  expect(startedBy(routine, noonOn('2027-01-06'))).toEqual(
    saving(NO_FACTS, '2027-01-06', { paused }).routine,
  );
});
