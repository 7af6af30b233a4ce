import { rankWith } from './my-rank';

const member = (userId: string) => ({ userId, displayName: userId, avatarUrl: null, streak: 0 });
const group = {
  members: ['me', 'ada', 'bo'].map(member),
  scores: [
    { userId: 'ada', rank: 1, checkIns: 2, lastCapturedAtMs: 500 },
    { userId: 'bo', rank: 2, checkIns: 1, lastCapturedAtMs: 100 },
    { userId: 'me', rank: null, checkIns: 0, lastCapturedAtMs: null },
  ],
};

const wednesday = { today: '2027-01-06', week: { days: Array(7).fill({ state: 'rest' }) } };

test.each([
  ['no rank on 0', 0, null, null, '1 check-in takes 3rd'],
  ['passing someone takes more than drawing level', 1, 50, 2, '2nd · 2 more takes 1st'],
  ['drawing level later stays behind', 2, 900, 2, '2nd · 1 more takes 1st'],
  ['an earlier capture that is still unsent wins the tie', 2, 400, 1, '1st · You lead on the tie-break'],
  ['the same instant goes to who joined first', 2, 500, 1, '1st · You lead on the tie-break'],
  ['one more takes the lead', 3, 900, 1, '1st · You lead by 1'],
])('%s', (_name, checkIns, lastCapturedAtMs, myRank, myStanding) => {
  expect(rankWith(group, 'me', { checkIns, lastCapturedAtMs }, wednesday)).toEqual({ myRank, myStanding });
});

test('a week whose table I am not in promises no place', () => {
  const without = { ...group, scores: group.scores.slice(0, 2) };
  expect(rankWith(without, 'me', { checkIns: 0, lastCapturedAtMs: null }, wednesday)).toEqual({
    myRank: null,
    myStanding: 'Your scoring starts on Monday',
  });
});
