import { readdir } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { runCommand } from '../testing/command';
import { storageForTest } from '../testing/vitest';
import { typedCount, typedDate } from './fields';

const OFFER = 'offers add --brand Acme --text Socks --code SOCKS';

test('help lists the options', async () => {
  expect(await runCommand({}, 'offers', 'add', '--help')).toMatchObject({
    code: 0,
    out: expect.stringContaining('--expires <date>'),
  });
});

test.each([
  ['ofers', 'Did you mean offers?'],
  ['offers list', 'There is no database in'],
  [`${OFFER} --expires 2900-02-30`, 'Use a real date'],
  [`${OFFER} --expires 2020-01-01`, 'in the past'],
  ['challenge goal 0', 'The goal must be a number from 1'],
  ['challenge goal 9 --week 2020-01-01', 'That week is over.'],
])('in an empty folder, "%s" says "%s" and creates nothing', async (typed, advice) => {
  const environment = await storageForTest('');
  const answer = await runCommand(environment, ...typed.split(' '));
  expect(answer).toEqual({ code: 1, out: '', err: expect.stringContaining(advice) });
  expect(await readdir(environment.DATA_DIR)).toEqual([]);
});

test('numbers and dates are read as people type them, unless they could mean two things', () => {
  const count = (typed) => typedCount('The goal').safeParse(typed).data;
  expect(['1500', ' 1,500 ', '1 500', '1_500'].map(count)).toEqual(Array(4).fill(1500));
  expect(['1.500', '1,5', '1e3', '-5', '', 'many', '3000000000'].map(count)).toEqual(
    Array(7).fill(undefined),
  );
  const date = (typed) => typedDate.safeParse(typed).data;
  expect(['2027-03-04', ' 2027-3-4', '2027/03/04', '2027.3.4'].map(date)).toEqual(
    Array(4).fill('2027-03-04'),
  );
  expect(date('03/04/2027')).toBeUndefined();
});
