import type { Db } from './database/tables';
import type { Cached } from './read-cache';
import type { Services } from './services';

/** What a query needs: somewhere to read, and the one instant that it is answered for. */
export interface ReadContext {
  db: Db;
  nowMs: number;
}

/** A transaction has no cache, since what it reads may yet be rolled back. */
export interface CachedContext extends ReadContext {
  cached: Cached;
}

/** One command's transaction. It has no other services: on SQLite, using the pool in here would deadlock. */
export interface Tx extends ReadContext {
  /** For what must not happen if the command is rolled back. A failure is logged, not thrown. */
  afterCommit(effect: (services: Services) => unknown): void;
}

const POSTGRES_DEADLOCK = '40P01';
const FOREIGN_KEY_FAILURES = ['23503', 'SQLITE_CONSTRAINT_FOREIGNKEY'];
const RACE_RETRIES = 3;

const codeOf = (error: unknown): string => (error as NodeJS.ErrnoException).code ?? '';

/** A write referred to a row, such as a user's, that was deleted after the command had read it. */
export const lostToDeletion = (error: unknown): boolean => FOREIGN_KEY_FAILURES.includes(codeOf(error));

export function readContext({ db, clock, cacheAt }: Services): CachedContext {
  const nowMs = clock.nowMs();
  return { db, nowMs, cached: cacheAt(nowMs) };
}

export async function transact<Result>(
  services: Services,
  command: (tx: Tx) => Promise<Result>,
  retriesLeft = RACE_RETRIES,
): Promise<Result> {
  const effects: Parameters<Tx['afterCommit']>[0][] = [];
  let result: Result;
  try {
    result = await services.db
      .transaction()
      .execute((db) =>
        command({ db, nowMs: services.clock.nowMs(), afterCommit: (effect) => effects.push(effect) }),
      );
  } catch (error) {
    const lostRace = codeOf(error) === POSTGRES_DEADLOCK || lostToDeletion(error);
    if (retriesLeft === 0 || !lostRace) throw error;
    return transact(services, command, retriesLeft - 1);
  }

  for (const effect of effects) {
    (async () => effect(services))().catch((err: unknown) =>
      services.log.error({ err }, 'Failed after a commit'),
    );
  }
  return result;
}
