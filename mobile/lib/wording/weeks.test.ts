import { NO_FACTS, describeOwnRisk, mondayOf, standingOf } from '@fitness/core';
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
  return standingOf({ settled: null, facts }, moment);
}

it.each([
  [{ today: 4 }, 'Warm-up week: 3 sessions will start your streak.'],
  [{ today: 6, started: 6 }, 'and rest days count too'],
  [{ today: 9, started: 9 }, 'start your streak on Monday'],
  [{ today: 11 }, 'Today is a training day, with 3 sessions to go this week.'],
  [{ today: 11, done: [11] }, 'Today is done: 2 more sessions to go, next on Wednesday.'],
  [{ today: 14, done: [11, 13] }, 'You are on track: 1 more session to go, next on Friday.'],
  [{ today: 12 }, 'This week needs 3 sessions, so plan to train on a rest day too.'],
  [{ today: 13, done: [13] }, 'Today is done: 2 more sessions to go, so use a rest day too.'],
  [{ today: 15 }, 'Check in today, Saturday and Sunday to make this week count.'],
  [{ today: 16, done: [11, 16] }, 'Check in Sunday to make this week count.'],
  [{ today: 17, done: [11, 13] }, 'Check in today to make this week count.'],
  [{ today: 16 }, 'This week will not count'],
  [{ today: 15, done: [11, 13], excused: [15] }, 'This week counts toward your streak'],
  [{ today: 11, holiday: [11, 11] }, 'Enjoy your holiday: 2 sessions to go, next on Wednesday.'],
  [{ today: 11, holiday: [11, 17] }, 'Your holiday covers this week'],
  [{ today: 12, pause: [12] }, 'your streak stays as it is'],
  [{ today: 17, pause: [17] }, 'too late to cover this week'],
  [{ today: 17, done: [4, 6, 8], pause: [15, 17] }, 'Check in today to hold your streak.'],
  [{ today: 13, done: [4, 6, 8], pause: [11, 13] }, 'it takes 1 session to hold your streak.'],
  [{ today: 15, done: [11, 13, 15], pause: [9] }, 'add nothing to your streak until you resume'],
  [{ today: 16, done: [11, 13, 15], pause: [16] }, 'This week counts, and your routine is paused'],
  [{ today: 15, pause: [11, 15] }, 'cannot break your streak. 3 sessions would still add to it.'],
  [{ today: 18, done: [4, 6, 8] }, 'A fresh start: 3 sessions will begin a new streak.'],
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
  [{ today: 12 }, 'Three sessions by Sunday start your streak.'],
  [{ today: 17, done: [11] }, 'Too few days are left for 2 more sessions. Monday starts fresh.'],
])('words the risk for %j', (situation, body) => {
  const atRisk = standing(situation);
  expect(describeOwnRisk(atRisk.risk, atRisk).body).toBe(body);
});
