import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { serverForTest } from '../../testing/vitest';
import { lockThenRead } from './lock-then-read';
import { prepared } from './prepared';

const selectName = (db, id) => db.selectFrom('users').select('displayName').where('id', '=', id);
const readName = prepared(selectName);
const lockRow = prepared((db, id) => selectName(db, id).forNoKeyUpdate());

const WAITING_FOR_LOCKS = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;

async function setUp() {
  const server = await serverForTest();
  return { pool: server.services.db, id: (await server.signIn()).id };
}

// On SQLite, transactions never overlap.
test.runIf(process.env.TEST_DATABASE_URL)('reads see what was committed while the lock waited', async () => {
  const { pool, id } = await setUp();
  let waiter;
  await pool.transaction().execute(async (holder) => {
    await holder.updateTable('users').set({ displayName: 'Changed' }).execute();
    waiter = pool.transaction().execute((db) =>
      lockThenRead(
        { db },
        () => lockRow(db, id),
        () => Promise.all([selectName(db, id).execute(), readName(db, id)]),
      ),
    );
    await expect
      .poll(async () => (await WAITING_FOR_LOCKS.execute(pool)).rows, { timeout: 8000 })
      .toHaveLength(1);
  });
  const [, reads] = await waiter;
  expect(reads).toEqual(Array(2).fill([{ displayName: 'Changed' }]));
});

test('a lock that a read could overtake, or that nothing would hold, is refused', async () => {
  const { pool, id } = await setUp();
  const readAfter = (db, lock) => lockThenRead({ db }, lock, () => readName(db, id));
  await pool.transaction().execute(async (db) => {
    const startedLate = () => Promise.resolve().then(() => lockRow(db, id));
    const notPrepared = () => selectName(db, id).forNoKeyUpdate().execute();
    for (const lock of [startedLate, notPrepared])
      await expect(readAfter(db, lock)).rejects.toThrow('overtake');
  });
  await expect(readAfter(pool, () => lockRow(pool, id))).rejects.toThrow('needs a transaction');
});
