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

test.each([
  ['no rank on 0', 0, null, null],
  ['drawing level later stays behind', 2, 900, 2],
  ['an earlier capture that is still unsent wins the tie', 2, 400, 1],
  ['the same instant goes to who joined first, whatever the order of the scores', 2, 500, 1],
  ['one more takes the lead', 3, 900, 1],
])('%s', (_name, checkIns, lastCapturedAtMs, rank) => {
  expect(rankWith(group, 'me', { checkIns, lastCapturedAtMs })).toBe(rank);
});
