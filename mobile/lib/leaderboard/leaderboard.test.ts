import { DAY_MS, HOUR_MS, type LeaderboardRow, datesBetween, rankContenders } from '@fitness/core';
import {
  hiddenProofNote,
  myOutlook,
  rowLabel,
  targetNote,
  tieReason,
  timeLeft,
  unscoredNote,
} from '@/lib/wording/leaderboard';
import { hasMovedOn } from './freshness';

const THURSDAY = '2027-01-07';
const SUNDAY = '2027-01-10';
const NAMES = ['Ana', 'Ben', 'Cy'];

/** Ana, Ben and Cy joined in that order, and by default checked in in that order too. */
function tableOf(scores: number[], capturedAtMs = (index: number) => index + 1) {
  const rows: LeaderboardRow[] = rankContenders(
    scores.map((checkIns, index) => ({
      userId: NAMES[index]!,
      displayName: NAMES[index]!,
      avatarUrl: null,
      checkIns,
      lastCapturedAtMs: checkIns > 0 ? capturedAtMs(index) : null,
      joinOrder: index,
      days: datesBetween('2027-01-04', SUNDAY).map((_, day) => (day < checkIns ? 'done' : 'rest')),
      target: 3,
      streak: 4,
      absence: null,
    })),
  );
  return { rows, rowOf: (name: string) => rows.find(({ userId }) => userId === name)! };
}

test.each([
  [[3, 1, 1], 'Cy', THURSDAY, '1 more takes 2nd'],
  [[2, 1], 'Ben', THURSDAY, '2 more takes 1st'],
  [[1, 1, 1], 'Cy', THURSDAY, '1 more takes 1st'],
  [[0, 0], 'Ben', THURSDAY, '1 check-in takes 1st'],
  [[2, 1, 0], 'Cy', THURSDAY, '1 check-in takes 3rd'],
  [[2, 1], 'Ben', SUNDAY, '1st is out of reach this week'],
  [[2, 2, 1], 'Cy', SUNDAY, '2nd is out of reach this week'],
  [[3, 1], 'Ana', THURSDAY, 'You lead by 2'],
  [[2, 2], 'Ana', THURSDAY, 'You lead on the tie-break'],
])('with scores %j, %s on %s reads "%s"', (scores, name, today, expected) => {
  const { rows, rowOf } = tableOf(scores);
  expect(myOutlook(rowOf(name), rows, today)).toBe(expected);
});

test('a paused member’s row asks what the crew’s total asks', () => {
  const row = tableOf([0]).rowOf('Ana');
  const pausedFrom = (first: number) => row.days.map((state, day) => (day < first ? state : 'paused'));
  expect([7, 6, 0].map((first) => targetNote({ ...row, days: pausedFrom(first) }))).toEqual([
    'target 3',
    'target 2',
    'no target',
  ]);
});

test('a tie names who won it and why, and 0 is no tie', () => {
  const { rows, rowOf } = tableOf([2, 2, 0]);
  expect(rows.map((row) => tieReason(row, rows, 'Cy'))).toEqual([
    undefined,
    'Tied on 2: Ana got there first',
    undefined,
  ]);
  expect(tieReason(rowOf('Ben'), rows, 'Ana')).toBe('Tied on 2: you got there first');

  const level = tableOf([1, 1], () => 1);
  expect(tieReason(level.rowOf('Ben'), level.rows, 'Ben')).toBe('Tied on 1: Ana joined the group first');
});

test('time left drops to minutes on the last day, and never reads 0', () => {
  expect([DAY_MS + 5.9 * HOUR_MS, 5.2 * HOUR_MS, 1].map(timeLeft)).toEqual([
    '1 d 5 h left',
    '5 h 12 min left',
    '1 min left',
  ]);
});

test('check-ins that did not score, or that are private, are explained', () => {
  const scored = { date: THURSDAY, verdict: 'counted' } as const;
  const second = { date: THURSDAY, verdict: 'already-counted' } as const;
  expect(unscoredNote([scored])).toBeUndefined();
  expect(unscoredNote([scored, second])).toMatch(/Thursday did not score. That day already has/);
  expect(unscoredNote([second, second])).toBe('2 check-ins did not score. Tap to see why.');
  expect(hiddenProofNote(1, [scored, second])).toBeUndefined();
  expect(hiddenProofNote(3, [scored, second])).toMatch(/^2 counted check-ins are private/);
});

test('a row is spoken with its rank, wins and absence', () => {
  const { rowOf } = tableOf([1, 0]);
  expect(rowLabel(rowOf('Ana'), 2)).toBe('1st, Ana, 1 check-in, target 3, 4-week streak, 2 wins');
  expect(rowLabel({ ...rowOf('Ben'), absence: 'away' }, 0)).toBe(
    'No rank, Ben, 0 check-ins, target 3, 4-week streak, covered',
  );
});

test('a table is outdated when its week ends, and again when it becomes final', () => {
  const week = { endsAt: '2027-01-11T00:00:00.000Z', finalAt: '2027-01-11T06:00:00.000Z' };
  const isOutdated = (asOf: string, now: string) => hasMovedOn({ ...week, asOf }, Date.parse(now));
  expect(isOutdated('2027-01-10T20:00:00.000Z', '2027-01-10T23:59Z')).toBe(false);
  expect(isOutdated('2027-01-10T20:00:00.000Z', week.endsAt)).toBe(true);
  expect(isOutdated(week.endsAt, '2027-01-11T05:59Z')).toBe(false);
  expect(isOutdated(week.endsAt, week.finalAt)).toBe(true);
});
