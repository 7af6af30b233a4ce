import fc from 'fast-check';
import { expect, test } from 'vitest';
import { withSession } from '../check-ins/verdict';
import { holidayProblemOf } from '../holidays/rules';
import { FIRST_MONDAY, diary, noonOn, saving, sessionOn, standingOn } from '../testing/scenarios';
import { addDays, addWeeks, datesBetween, mondayOf, sundayOf } from '../time/dates';
import { latestRoutine } from '../training/routine';
import { freeDaysOf, sessionsToHold, weekOf } from '../training/weeks';
import { firstSkippableDate, skipObstacleOf } from './rules';

const SEEDED = { seed: 20270110, numRuns: 300 };

const anyWeekAtRisk = fc
  .record({
    picture: fc.string({
      unit: fc.constantFrom(...'..........DDDEHPRRR'),
      minLength: 1,
      maxLength: 21,
      size: 'max',
    }),
    trainingDays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
    sessionsPerWeek: fc.integer({ min: 1, max: 7 }),
  })
  .map(({ picture, ...routine }) => {
    const facts = diary(picture, routine);
    return { facts, ...standingOn(addDays(FIRST_MONDAY, picture.length - 1), facts) };
  })
  .filter(({ risk }) => risk !== null);

/** Each does nothing where the server would refuse it. */
const ACTIONS = {
  train: (facts, date) => withSession(facts, sessionOn(date)),
  skip: (facts, date, today) =>
    skipObstacleOf(facts, date, noonOn(today))
      ? facts
      : { ...facts, excusedDates: [...facts.excusedDates, date] },
  holiday(facts, date, today) {
    const span = { start: date, end: date };
    return holidayProblemOf(span, facts.holidays, noonOn(today))
      ? facts
      : { ...facts, holidays: [...facts.holidays, span] };
  },
  pause: (facts, date) => saving(facts, date, { ...latestRoutine(facts.routine), paused: true }),
};

const endsMissed = (facts, today) =>
  weekOf(facts, mondayOf(today), noonOn(addWeeks(today, 1))).outcome === 'missed';

const trainingOn = (facts, today, days) =>
  freeDaysOf(standingOn(today, facts).week, today)
    .slice(0, days)
    .reduce((soFar, { date }) => ACTIONS.train(soFar, date), facts);

test('in a week that can be saved, all that Home offers changes the outcome', () => {
  const inReach = anyWeekAtRisk.filter(({ risk }) => risk !== 'out-of-reach');
  fc.assert(
    fc.property(inReach, ({ facts, today, week }) => {
      const needed = sessionsToHold(week);
      const oneShortIsMissed = (known) => endsMissed(trainingOn(known, today, needed - 1), today);
      expect(endsMissed(trainingOn(facts, today, needed), today)).toBe(false);
      expect(oneShortIsMissed(facts)).toBe(true);

      const skipDate = firstSkippableDate(facts, noonOn(today));
      if (skipDate) expect(oneShortIsMissed(ACTIONS.skip(facts, skipDate, today))).toBe(false);
      expect(oneShortIsMissed(ACTIONS.holiday(facts, freeDaysOf(week, today)[0].date, today))).toBe(false);
      expect(endsMissed(ACTIONS.pause(facts, today), today)).toBe(false);
    }),
    SEEDED,
  );
});

test('no mix of sessions, skips, holidays and a pause saves a week that is out of reach', () => {
  const outOfReach = anyWeekAtRisk.filter(({ risk }) => risk === 'out-of-reach');
  const anyPlan = fc.array(fc.shuffledSubarray(Object.values(ACTIONS), { minLength: 1 }), {
    minLength: 7,
    maxLength: 7,
  });
  fc.assert(
    fc.property(outOfReach, anyPlan, ({ facts, today }, plan) => {
      const tried = datesBetween(today, sundayOf(today)).reduce(
        (soFar, date, day) => plan[day].reduce((known, act) => act(known, date, today), soFar),
        facts,
      );
      expect(endsMissed(tried, today)).toBe(true);
    }),
    SEEDED,
  );
});
