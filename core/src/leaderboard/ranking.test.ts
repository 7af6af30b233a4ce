import fc from 'fast-check';
import { expect, test } from 'vitest';
import { datesBetween } from '../time/dates';
import { groupTargetOf, nextPlaceFor, rankContenders } from './ranking';

const DATES = datesBetween('2027-01-04', '2027-01-10');
const LATEST_MS = 100;

test('ties go to the earlier capture, then the earlier joiner, and 0 has no rank', () => {
  const scores = [
    [0, null],
    [2, 9],
    [2, 5],
    [2, 9],
    [0, null],
    [3, 20],
  ];
  const table = rankContenders(
    scores
      .map(([checkIns, lastCapturedAtMs], joinOrder) => ({ checkIns, lastCapturedAtMs, joinOrder }))
      .reverse(),
  );
  expect(table.map(({ joinOrder, rank, lostTieBy }) => [joinOrder, rank, lostTieBy])).toEqual([
    [5, 1, null],
    [2, 2, null],
    [1, 3, 'earlier-check-in'],
    [3, 4, 'joined-first'],
    [0, null, null],
    [4, null, null],
  ]);
});

test('the next place is what checking in again and again would first reach', () => {
  const member = fc.record({ done: fc.subarray(DATES), lastMs: fc.nat(3) });
  const members = fc.array(member, { minLength: 1, maxLength: 20 });
  const property = fc.property(members, fc.constantFrom(...DATES), (drawn, today) => {
    const table = rankContenders(
      drawn.map(({ done, lastMs }, joinOrder) => ({
        joinOrder,
        checkIns: done.length,
        lastCapturedAtMs: done.length > 0 ? lastMs : null,
        days: DATES.map((date) => (done.includes(date) ? 'done' : 'rest')),
      })),
    );
    for (const row of table) {
      const rankAfter = (more) => {
        const moved = { ...row, checkIns: row.checkIns + more, lastCapturedAtMs: LATEST_MS };
        const after = rankContenders(table.map((each) => (each === row ? moved : each)));
        return after.find(({ joinOrder }) => joinOrder === row.joinOrder).rank;
      };
      const more = [1, 2, 3, 4, 5, 6, 7, 8].find((count) => rankAfter(count) < (row.rank ?? Infinity));
      const freeDates = DATES.filter((date) => date >= today && !drawn[row.joinOrder].done.includes(date));
      expect(nextPlaceFor(row, table, today)).toEqual(
        more ? { moreCheckIns: more, rank: rankAfter(more), reachable: more <= freeDates.length } : null,
      );
    }
  });
  fc.assert(property, { seed: 2027, numRuns: 300 });
});

const rowOf = (checkIns, pausedDays) => ({ checkIns, target: 3, days: Array(pausedDays).fill('paused') });

test.each([
  { checkIns: 0, pausedDays: 7, asked: 0 },
  { checkIns: 1, pausedDays: 6, asked: 1 },
  { checkIns: 0, pausedDays: 1, asked: 2 },
  { checkIns: 4, pausedDays: 3, asked: 3 },
])(
  'a member on $checkIns of 3 with $pausedDays paused days adds $asked',
  ({ checkIns, pausedDays, asked }) => {
    expect(groupTargetOf([rowOf(0, 0), rowOf(checkIns, pausedDays)])).toBe(3 + asked);
  },
);
