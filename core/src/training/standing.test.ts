import { describe, expect, test } from 'vitest';
import { diary, noonOn, saving, standingAfter, standingOn } from '../testing/scenarios';
import { NO_FACTS } from './facts';
import { standingOf } from './standing';
import { streakMakeupOf } from './streak-makeup';

describe('weeks', () => {
  test.each([
    ['sessions on any weekdays', '.D.D.D', 3, 0, 'qualified'],
    ['an excused day in place of a session', 'D.D.E', 3, 0, 'qualified'],
    ['two holiday days', 'HH', 1, 1, 'open'],
    ['more holiday days than sessions', 'HHHHH', 0, 0, 'qualified'],
    ['an unfinished Sunday', 'D.D....', 3, 1, 'open'],
    ['enough paused days', '....P', 3, 3, 'paused'],
    ['too few paused days', '.....P', 3, 3, 'open'],
    ['the target met in a pause that began on Monday', 'PDDD', 3, 0, 'qualified'],
    ['the target met in a pause that began earlier', '......P DDD', 3, 0, 'paused'],
    ['the target met in a pause lifted on Sunday', '......P DDD...R', 3, 0, 'qualified'],
  ])('%s', (_, picture, target, shortfall, outcome) => {
    expect(standingAfter(picture).week).toMatchObject({ target, shortfall, outcome });
  });

  test('training on a holiday day puts that session back on the target', () => {
    const facts = { ...diary('D'), holidays: [{ start: '2027-01-04', end: '2027-01-05' }] };
    expect(standingOn('2027-01-04', facts).week).toMatchObject({ sessions: 1, holidays: 1, target: 2 });
  });

  test('a Saturday sign-up is a warm-up week at 0/3', () => {
    const facts = saving(NO_FACTS, '2027-01-09');
    expect(standingOn('2027-01-09', facts).week).toMatchObject({ sessions: 0, target: 3, warmUp: true });
    expect(standingOn('2027-01-11', facts).week.warmUp).toBe(false);
  });
});

describe('the streak', () => {
  test.each([
    ['steps over the open week', 'D.D.D.. D.D', 1, 1],
    ['counts this week the moment it qualifies', 'D.D.D.. DDD', 2, 2],
    ['stops at a missed week', 'DDD.... DDD.... DD..... DDD', 1, 2],
    ['steps over paused weeks', 'DDD...P ....... RDDD', 2, 2],
    ['holds after a pause on Wednesday at 0/3', 'DDD.... ..P.... R', 1, 1],
    ['holds after a pause on Sunday at 2/3', 'DDD.... DD....P R', 1, 1],
    ['is lost after a pause on Sunday at 0/3', 'DDD.... ......P R', 0, 1],
    ['grows through a holiday week', 'DDD.... HHHHHHH .', 2, 2],
  ])('%s', (_, picture, current, best) => {
    expect(standingAfter(picture).streak).toEqual({ current, best });
  });

  test('counts future days of this week, and never a later week', () => {
    expect(standingOn('2027-01-04', diary('D....EH HHHHHHH')).streak).toEqual({ current: 1, best: 1 });
  });

  test('is corrected when a holiday is deleted', () => {
    const facts = diary('DDD.... DDH....');
    expect(standingOn('2027-01-18', facts).streak).toEqual({ current: 2, best: 2 });
    expect(standingOn('2027-01-18', { ...facts, holidays: [] }).streak).toEqual({ current: 0, best: 1 });
  });

  test('stays lost when a change of zone puts today back in the closed week', () => {
    const moment = { ...noonOn('2027-01-17'), openFrom: '2027-01-18' };
    expect(standingOf({ settled: null, facts: diary('DDD.... DD') }, moment)).toMatchObject({
      streak: { current: 0 },
      week: { outcome: 'missed' },
      risk: null,
    });
  });
});

describe('at risk', () => {
  test.each([
    ['Monday at 0/3', '.', null],
    ['Tuesday at 0/3', '..', 'add-a-day'],
    ['Friday at 0/3', '.....', 'last-chance'],
    ['Saturday at 0/3', '......', 'out-of-reach'],
    ['Friday at 2/3', 'D.D..', null],
    ['Sunday at 2/3', 'D.D....', 'last-chance'],
    ['Sunday at 2/3, having trained today', 'D.....D', 'out-of-reach'],
    ['Sunday at 0/3, resumed after a Friday pause', '....P.R', 'last-chance'],
    ['Sunday at 3/3', 'D.D.D..', null],
    ['Tuesday after an excused Monday', 'E.', null],
    ['an open week with the routine paused', '......P', null],
  ])('%s', (_, picture, risk) => {
    expect(standingAfter(picture).risk).toBe(risk);
  });

  test('Sunday is at risk even when it is the one training day needed', () => {
    expect(standingOn('2027-01-10', diary('', { trainingDays: [0], sessionsPerWeek: 1 })).risk).toBe(
      'last-chance',
    );
  });

  test('a first week is no exception, but having no routine is', () => {
    expect(standingOn('2027-01-09', saving(NO_FACTS, '2027-01-09')).risk).toBe('out-of-reach');
    expect(standingOn('2027-01-10', NO_FACTS).risk).toBeNull();
  });

  test('a closed week from before the routine is never at risk', () => {
    const moment = { ...noonOn('2027-01-10'), openFrom: '2027-01-11' };
    expect(standingOf({ settled: null, facts: saving(NO_FACTS, '2027-01-11') }, moment).risk).toBeNull();
  });
});

test('a streak of twelve weeks, two of them away, is ten trained and two on holiday', () => {
  const facts = diary('D.D.D..'.repeat(4) + 'HHHHHHH'.repeat(2) + 'D.D.D..'.repeat(6));
  expect(streakMakeupOf(facts, noonOn('2027-03-29'))).toEqual({
    trained: 10,
    withSkips: 0,
    partlyOnHoliday: 0,
    onHoliday: 2,
  });
});
