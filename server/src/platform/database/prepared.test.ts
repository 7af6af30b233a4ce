import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { serverForTest } from '../../testing/vitest';
import { prepared } from './prepared';

const emails = (db) => db.selectFrom('users').select('email').orderBy('email');

test('a query is built anew only for a new shape, and each call binds its own values', async () => {
  const server = await serverForTest();
  const [ada, ben] = await Promise.all(
    ['ada', 'ben'].map((name) => server.signIn({ email: `${name}@example.com` })),
  );
  const build = vi.fn((db, { ids, limit }) => emails(db).where('id', 'in', ids).limit(limit));
  const select = prepared(build);
  const read = async (args) => (await select(server.services.db, args)).map(({ email }) => email);

  expect(await read({ ids: [ada.id], limit: 5 })).toEqual([ada.email]);
  build.mockClear();
  expect(await read({ ids: [ben.id], limit: 5 })).toEqual([ben.email]);
  expect(build).not.toHaveBeenCalled();
  expect(await read({ ids: [ben.id, ada.id], limit: 5 })).toEqual([ada.email, ben.email]);
  expect(await read({ limit: 1, ids: [ben.id, ada.id] })).toEqual([ada.email]);
});

test('a query that reads its arguments throws, rather than give a wrong answer', async () => {
  const { db } = (await serverForTest()).services;
  const misuses = {
    'a condition': [(db, only) => emails(db).$if(only, (query) => query.where('email', '=', '')), false],
    'a template string': [(db, name) => emails(db).where('email', 'like', `${name}%`), 'ada'],
    arithmetic: [(db, limit) => emails(db).limit(limit + 1), 5],
    'a value made inside': [(db, id) => emails(db).where('id', 'in', [id, randomUUID()]), 'a'],
  };
  for (const [name, [build, args]] of Object.entries(misuses))
    await expect(prepared(build)(db, args), name).rejects.toThrow('not read them');

  const branchingOnNull = prepared((db, id) => (id === null ? emails(db) : emails(db).where('id', '=', id)));
  expect(await branchingOnNull(db, 'a')).toEqual([]);
  await expect(branchingOnNull(db, null)).rejects.toThrow('not read them');
});
