import type { Db } from './database/tables';
import type { Services } from './services';

/** What a query needs: somewhere to read, and the one instant that it is answered for. */
export interface Reading {
  db: Db;
  nowMs: number;
}

/** One command's transaction. It has no other services: on SQLite, using the pool in here would deadlock. */
export interface Tx extends Reading {
  /** For what must not happen if the command is rolled back. A failure is logged, not thrown. */
  afterCommit(effect: (services: Services) => unknown): void;
}

const POSTGRES_DEADLOCK = '40P01';
const DEADLOCK_RETRIES = 3;

export function reading({ db, clock }: Services): Reading {
  return { db, nowMs: clock.nowMs() };
}

export async function transact<Result>(
  services: Services,
  command: (tx: Tx) => Promise<Result>,
  retriesLeft = DEADLOCK_RETRIES,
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
    if (retriesLeft === 0 || (error as NodeJS.ErrnoException).code !== POSTGRES_DEADLOCK) throw error;
    return transact(services, command, retriesLeft - 1);
  }

  for (const effect of effects) {
    (async () => effect(services))().catch((err: unknown) =>
      services.log.error({ err }, 'Failed after a commit'),
    );
  }
  return result;
}
