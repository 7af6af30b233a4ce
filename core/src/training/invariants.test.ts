import fc from 'fast-check';
import { expect, test } from 'vitest';
import { judgeCheckIn, withSession } from '../check-ins/verdict';
import { FIRST_MONDAY, diary, noonOn, saving, sessionOn, standingOn } from '../testing/scenarios';
import { addDays, addWeeks, mondayOf } from '../time/dates';
import { HOUR_MS } from '../time/durations';
import { costOfChange } from './change-cost';
import { settle } from './ledger';
import { latestRoutine } from './routine';
import { standingOf } from './standing';
import { weekOf } from './weeks';

fc.configureGlobal({ seed: 20270104, numRuns: 200 });

const DAYS = 56;
const dateOf = (day) => addDays(FIRST_MONDAY, day);
const anyDay = fc.nat(DAYS - 1);
const anyRoutine = fc.record({
  trainingDays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
  sessionsPerWeek: fc.integer({ min: 1, max: 5 }),
});
const anyDiary = (length) =>
  fc
    .tuple(
      fc.string({ unit: fc.constantFrom(...'........DDDDDDEHPRR'), minLength: length, maxLength: length }),
      anyRoutine,
    )
    .map(([picture, routine]) => diary(picture, routine));
const anyStory = anyDay.chain((day) =>
  fc.record({ today: fc.constant(dateOf(day)), facts: anyDiary(day + 1) }),
);

test('a check-in never lowers a streak', () => {
  fc.assert(
    fc.property(anyStory, fc.nat(13), ({ today, facts }, daysAgo) => {
      const before = standingOn(today, facts).streak;
      const after = standingOn(today, withSession(facts, sessionOn(addDays(today, -daysAgo)))).streak;
      expect(after.current).toBeGreaterThanOrEqual(before.current);
      expect(after.best).toBeGreaterThanOrEqual(before.best);
    }),
  );
});

test('a pause or a new holiday never costs anything', () => {
  fc.assert(
    fc.property(anyStory, fc.nat(9), ({ today, facts }, days) => {
      const basisOf = (known) => ({
        ledger: { settled: null, facts: known },
        moment: noonOn(today),
        offsets: [],
      });
      const paused = saving(facts, today, { ...latestRoutine(facts.routine), paused: true });
      const away = { ...facts, holidays: [...facts.holidays, { start: today, end: addDays(today, days) }] };
      expect(costOfChange(basisOf(facts), basisOf(paused))).toBeNull();
      expect(costOfChange(basisOf(facts), basisOf(away))).toBeNull();
    }),
  );
});

test('the order of arrival never matters', () => {
  const gym = { id: 'gym', lat: 0, lng: 0, radiusM: 150 };
  const anyAttempt = fc
    .record({ day: fc.nat(6), hour: fc.nat(11), lat: fc.constantFrom(0, 0, 1), mocked: fc.boolean() })
    .map(({ day, hour, ...fix }) => {
      const session = sessionOn(dateOf(day));
      return { ...session, ...fix, lng: 0, capturedAtMs: session.capturedAtMs + hour * HOUR_MS };
    });
  const twoOrders = fc
    .array(anyAttempt, { maxLength: 30, size: 'max' })
    .chain((attempts) =>
      fc.tuple(fc.constant(attempts), fc.shuffledSubarray(attempts, { minLength: attempts.length })),
    );
  const sessionsAfter = (attempts) =>
    attempts
      .reduce((facts, attempt) => {
        const { verdict } = judgeCheckIn(attempt, [gym], facts, noonOn(dateOf(6)));
        return verdict === 'counted' ? withSession(facts, attempt) : facts;
      }, diary(''))
      .sessions.toSorted((first, second) => first.capturedAtMs - second.capturedAtMs);

  fc.assert(
    fc.property(twoOrders, ([first, second]) => {
      expect(sessionsAfter(first)).toEqual(sessionsAfter(second));
    }),
  );
});

test('settling a ledger at any times never changes the standing', () => {
  const anyChange = fc.record({ routine: anyRoutine, paused: fc.constantFrom(false, false, true) });
  const anyEvents = fc.record({
    change: fc.option(anyChange, { freq: 2 }),
    trains: fc.boolean(),
    settles: fc.boolean(),
  });
  const live = (facts, date, { change, trains }) => {
    const changed = change ? saving(facts, date, { ...change.routine, paused: change.paused }) : facts;
    return trains ? withSession(changed, sessionOn(date)) : changed;
  };

  fc.assert(
    fc.property(anyDiary(DAYS), fc.array(anyEvents, { minLength: DAYS, maxLength: DAYS }), (booked, days) => {
      let facts = { ...diary(''), excusedDates: booked.excusedDates, holidays: booked.holidays };
      let ledger = { settled: null, facts };
      for (const [day, events] of days.entries()) {
        const date = dateOf(day);
        facts = live(facts, date, events);
        ledger = { ...ledger, facts: live(ledger.facts, date, events) };
        if (events.settles) ledger = settle(ledger, noonOn(date));
        expect(standingOf(ledger, noonOn(date))).toEqual(standingOn(date, facts));
      }
    }),
    { numRuns: 40 },
  );
});

test('changing the routine never rewrites a past week', () => {
  fc.assert(
    fc.property(
      anyStory,
      anyRoutine,
      fc.boolean(),
      fc.integer({ min: 1, max: 4 }),
      (story, routine, paused, weeksAgo) => {
        const { today, facts } = story;
        const pastWeek = (known) => weekOf(known, addWeeks(mondayOf(today), -weeksAgo), noonOn(today));
        fc.pre(addWeeks(today, -weeksAgo) >= FIRST_MONDAY);
        expect(pastWeek(saving(facts, today, { ...routine, paused }))).toEqual(pastWeek(facts));
      },
    ),
  );
});

test('a settled ledger stays small after ten years', () => {
  const today = addWeeks(FIRST_MONDAY, 520);
  const ledger = settle({ settled: null, facts: diary('D.D.D..'.repeat(520)) }, noonOn(today));
  expect(ledger.facts.sessions).toHaveLength(3);
  expect(standingOf(ledger, noonOn(today)).streak).toEqual({ current: 520, best: 520 });
});
