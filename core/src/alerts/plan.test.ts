import { expect, test } from 'vitest';
import type { AlertTopic } from '../contract/notifications';
import { diary, noonOn } from '../testing/scenarios';
import { type ZoneOffsets, instantAt } from '../time/wall-clock';
import { planAlerts } from './plan';
import type { Facts } from '../training/facts';

const UTC = [{ fromMs: 0, minutes: 0 }];
const BERLIN = [
  { fromMs: 0, minutes: 60 },
  { fromMs: Date.parse('2027-03-28T01:00Z'), minutes: 120 },
  { fromMs: Date.parse('2027-10-31T01:00Z'), minutes: 60 },
];

function plan(facts: Facts, muted: AlertTopic[] = [], today = '2027-01-04', offsets: ZoneOffsets = UTC) {
  return planAlerts({ ledger: { settled: null, facts }, moment: noonOn(today), offsets }, new Set(muted));
}
const firstWeek = (alerts: ReturnType<typeof plan>) =>
  alerts
    .map(({ atMs }) => new Date(atMs).toISOString().slice(8, 16))
    .filter((time, index) => time < '11' && index < 14);

test.each([
  ['nothing yet', '', ['04T18:00', '06T18:00', '08T18:00']],
  ['done', 'D', ['06T18:00', '08T18:00']],
  ['excused', '..E', ['04T18:00', '08T18:00']],
  ['holiday', '...HH', ['04T18:00', '06T18:00']],
  ['paused', '.P', ['04T18:00']],
  ['paused and resumed', 'P..R', ['08T18:00']],
])('reminders: %s', (_, picture, times) => {
  expect(firstWeek(plan(diary(picture), ['own-risk']))).toEqual(times);
});

test('at 0/3 Monday is quiet, and each later morning has the wording for that day', () => {
  const alerts = plan(diary(''), ['reminders']);
  expect(firstWeek(alerts)).toEqual(['05', '06', '07', '08', '09', '10'].map((day) => `${day}T09:00`));
  expect([0, 3, 4].map((index) => alerts[index]?.title)).toEqual([
    'Add a day this week',
    'Last chance this week',
    'This week is out of reach',
  ]);
});

test('a week that has qualified raises no risk, and a pause or both switches leave nothing', () => {
  expect(firstWeek(plan(diary('DDD'), ['reminders'], '2027-01-06'))).toEqual([]);
  expect(plan(diary('P'))).toEqual([]);
  expect(plan(diary(''), ['reminders', 'own-risk'])).toEqual([]);
});

test('the fullest plan fits in what iOS keeps', () => {
  const alerts = plan(diary('', { trainingDays: [0, 1, 2, 3, 4, 5, 6], sessionsPerWeek: 7 }));
  expect(new Set(alerts.map(({ id }) => id)).size).toBe(alerts.length);
  expect(alerts.length).toBeGreaterThan(21);
  expect(alerts.length).toBeLessThan(64);
});

test("reminders keep the account's wall-clock time when the clocks change", () => {
  const [friday, monday] = plan(diary(''), ['own-risk'], '2027-03-26', BERLIN);
  expect([friday?.atMs, monday?.atMs]).toEqual(['2027-03-26T17:00Z', '2027-03-29T16:00Z'].map(Date.parse));
  expect(instantAt(BERLIN, '2027-03-28', '02:30')).toBe(Date.parse('2027-03-28T01:30Z'));
  expect(instantAt(BERLIN, '2027-10-31', '02:30')).toBe(Date.parse('2027-10-31T00:30Z'));
  expect(instantAt(BERLIN, '2027-10-31', '03:00')).toBe(Date.parse('2027-10-31T02:00Z'));
});
