import { NO_FACTS, describeOwnRisk, mondayOf, skipOutlookOf, standingOf } from '@fitness/core';
import { illnessAdviceOf } from '@/lib/training/illness';
import { verdictMessage } from './check-ins';
import { weekStatus } from './home';
import { approvalEffect } from './skips';
import { endInStreak, scoreNote, weekNeeds, weekReason, weekScore } from './weeks';

const january = (day) => `2027-01-${String(day).padStart(2, '0')}`;

/** Monday, Wednesday and Friday. Days are of January 2027, whose 11th is a Monday. */
function standing({ today, started = 4, done = [], excused = [], holiday = null, pause = null }) {
  const facts = {
    ...NO_FACTS,
    routine: {
      startedOn: january(started),
      reminderTime: '18:00',
      schedules: [{ from: january(started), trainingDays: [1, 3, 5] }],
      targets: [{ from: mondayOf(january(started)), sessionsPerWeek: 3 }],
      pauses: pause ? [{ start: january(pause[0]), liftedOn: pause[1] ? january(pause[1]) : null }] : [],
    },
    sessions: done.map((day) => ({ date: january(day), capturedAtMs: 0, timezone: 'UTC' })),
    excusedDates: excused.map(january),
    holidays: holiday ? [{ start: january(holiday[0]), end: january(holiday[1]) }] : [],
  };
  const moment = { today: january(today), nowMs: 0, openFrom: mondayOf(january(today)) };
  const ledger = { settled: null, facts };
  return { ledger, moment, ...standingOf(ledger, moment) };
}

it.each([
  [{ today: 4 }, 'Warm-up week: 3 sessions will start your streak.'],
  [{ today: 11 }, 'Training day: 3 sessions to go.'],
  [{ today: 11, done: [11] }, '2 more sessions to go, next on Wednesday.'],
  [{ today: 14, done: [11, 13] }, '1 more session to go, next on Friday.'],
  [{ today: 15, done: [11, 13], excused: [15] }, 'This week counts.'],
  [{ today: 11, holiday: [11, 11] }, 'Enjoy your holiday: 2 sessions to go, next on Wednesday.'],
  [{ today: 11, holiday: [11, 17] }, 'Your holiday covers this week'],
  [{ today: 12, pause: [12] }, 'your streak stays as it is'],
  [{ today: 17, pause: [17] }, 'too late to cover this week'],
  [{ today: 15, done: [11, 13, 15], pause: [9] }, 'add nothing to your streak until you resume'],
  [{ today: 16, done: [11, 13, 15], pause: [16] }, 'This week counts, and your routine is paused'],
  [{ today: 15, pause: [11, 15] }, 'cannot break your streak. 3 sessions would still add to it.'],
  [{ today: 18, done: [4, 6, 8] }, '3 sessions this week will begin a new streak.'],
])('says what the week needs for %j', (situation, sentence) => {
  expect(weekNeeds(standing(situation))).toContain(sentence);
});

it('says when skips and holidays are in the score', () => {
  const { week } = standing({ today: 14, excused: [13], holiday: [11, 11] });
  expect(weekScore(week)).toBe('1/2');
  expect(scoreNote(week)).toBe('Includes 1 excused day. Target lowered from 3 to 2 for 1 holiday day.');
  expect(weekScore(standing({ today: 14, holiday: [11, 17] }).week)).toBe('Covered');
  expect(scoreNote(standing({ today: 14, done: [11] }).week)).toBeNull();
});

it('does not blame a short first week for a lost streak', () => {
  const warmUp = standing({ today: 9, started: 9 });
  expect(describeOwnRisk('out-of-reach', warmUp).body).toContain('nothing to lose');
  expect(weekReason({ ...warmUp.week, outcome: 'missed' })).toContain('no streak to lose');
});

it('says that a streak ended only where there was one', () => {
  const { week } = standing({ today: 17 });
  const reasonAfter = (...outcomes) =>
    weekReason(
      { ...week, outcome: 'missed' },
      endInStreak(outcomes.map((outcome) => ({ ...week, outcome }))),
    );
  expect(reasonAfter('paused', 'qualified')).toContain('went back to 0');
  expect(reasonAfter('missed', 'qualified')).toBe('It ended 3 sessions short.');
});

it.each([
  [{ today: 16, done: [4, 6, 8, 11, 13] }, 'One more by Sunday keeps your streak.'],
  [{ today: 17, done: [4, 6, 8], pause: [15, 17] }, 'One session today holds your streak.'],
  [{ today: 16, done: [4, 6, 8, 11], excused: [16] }, 'One more after today keeps your streak.'],
  [{ today: 16, done: [4, 6, 8, 11], holiday: [16, 16] }, 'One more after today keeps your streak.'],
  [{ today: 12 }, 'Three sessions by Sunday start your streak.'],
  [{ today: 17, done: [11] }, 'Too few days are left for 2 more sessions. Monday starts fresh.'],
])('words the risk for %j', (situation, body) => {
  const atRisk = standing(situation);
  expect(describeOwnRisk(atRisk.risk, atRisk).body).toBe(body);
});

const STREAK = [4, 6, 8];

it.each([
  [{}, 'Counts toward the week.'],
  [{ excused: [16] }, 'It takes the place of that day’s skip'],
  [{ holiday: [16, 16] }, 'It takes the place of that day’s holiday'],
])('tells the review what a session adds on a day with %j', (cover, words) => {
  const checkIn = { verdict: 'counted', date: january(16) };
  expect(verdictMessage(checkIn, standing({ today: 16, ...cover }))).toContain(words);
});

it('says what holds the streak after a pause, in the history and on a skip', () => {
  const { week, ledger, moment } = standing({ today: 17, done: STREAK, pause: [15, 17] });
  expect(weekReason(week, true)).toBe('It needs 3 sessions to count, or 1 to leave your streak as it is.');
  expect(approvalEffect(skipOutlookOf(ledger, january(17), moment), 'your')).toContain('holds your streak');
});

it.each([
  [
    { today: 16, done: [...STREAK, 11, 13] },
    'none',
    0,
    'Add a day this week',
    'One more by Sunday keeps your streak.',
  ],
  [
    { today: 15, done: [11, 13, 15] },
    'waiting',
    0,
    'Almost there',
    'Today counts once your check-in is sent.',
  ],
  [
    { today: 16, done: [...STREAK, 11, 16] },
    'confirmed',
    0,
    'Today is done',
    'One more by Sunday keeps your streak.',
  ],
  [
    { today: 18, done: STREAK },
    'none',
    1,
    'Your 1-week streak ended. It happens.',
    '3 sessions this week will begin a new streak.',
  ],
  [
    { today: 19, done: [...STREAK, 18] },
    'none',
    1,
    undefined,
    '2 more sessions this week will begin a new streak.',
  ],
])('gives Home one thing to say for %j', (situation, session, lostStreak, title, body) => {
  const status = weekStatus(standing(situation), session, lostStreak);
  expect([status.title, status.body]).toEqual([title, body]);
});

it.each([
  [{ today: 14, done: [11, 13] }, true, { remedy: 'skip', skipDate: january(15) }],
  [{ today: 16, done: [11, 13] }, true, { remedy: 'skip', skipDate: january(16) }],
  [{ today: 14, done: [11, 13] }, false, { remedy: 'pause' }],
  [{ today: 12, done: [11] }, true, { remedy: 'pause', skipDate: january(13) }],
  [{ today: 14, excused: [11, 13] }, true, { remedy: 'pause' }],
  [{ today: 15, done: [11, 13, 15] }, true, { remedy: 'safe' }],
  [{ today: 14, pause: [11, 14] }, true, { remedy: 'safe' }],
  [{ today: 17, done: [11] }, true, { remedy: 'lost' }],
])('offers someone who is ill only what helps at %j, with a partner: %s', (situation, hasPartner, advice) => {
  expect(illnessAdviceOf(standing(situation), hasPartner)).toEqual(advice);
});
