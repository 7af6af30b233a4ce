import {
  type Achievements,
  MEDALS,
  MEDAL_CODES,
  type Medal,
  appPaths,
  medalTitle,
  medalsFor,
  standingOf,
} from '@fitness/core';
import { sql } from 'kysely';
import { isoOf } from '../../platform/clock';
import { type Param, prepared } from '../../platform/database/prepared';
import type { Db } from '../../platform/database/tables';
import type { Tx } from '../../platform/transaction';
import { notify } from '../../domain/notifications/inbox';
import type { User } from '../../domain/training/users';

// Counting stops at the last goal, so that it costs the same after ten years.
const CHECK_INS_COUNTED = MEDALS['check-ins-50'].goal;

const selectRecord = prepared(
  (_, id: Param<string>) => sql<{ code: string; value: number }>`
    select "code", "earnedAtMs" as "value" from "medals" where "userId" = ${id}
    union all
    select 'check-ins', count(*) from (
      select 1 from "checkIns" where "userId" = ${id} and "verdict" = 'counted' limit ${sql.lit(CHECK_INS_COUNTED)}
    ) as "counted"
  `,
);

async function readRecord(
  db: Db,
  { id, ledger, moment }: User,
): Promise<{ achievements: Achievements; earnedAtMs: Map<string, number> }> {
  const rows = await selectRecord(db, id);
  const values = new Map(rows.map(({ code, value }) => [code, value]));
  const achievements = {
    checkIns: values.get('check-ins') ?? 0,
    bestStreak: standingOf(ledger, moment).streak.best,
  };
  return { achievements, earnedAtMs: values };
}

export async function readMedals(db: Db, user: User): Promise<Medal[]> {
  const { achievements, earnedAtMs } = await readRecord(db, user);
  return MEDAL_CODES.map((code) => {
    const { measure, goal } = MEDALS[code];
    const atMs = earnedAtMs.get(code);
    return atMs === undefined
      ? { code, progress: Math.min(goal, achievements[measure]), earnedAt: null }
      : { code, progress: goal, earnedAt: isoOf(atMs) };
  });
}

/** Call with a fresh ledger. A medal is awarded once and kept, whatever happens to the streak. */
export async function awardMedals(tx: Tx, user: User): Promise<void> {
  const { achievements, earnedAtMs } = await readRecord(tx.db, user);
  for (const code of medalsFor(achievements).filter((each) => !earnedAtMs.has(each))) {
    await tx.db
      .insertInto('medals')
      .values({ userId: user.id, code, earnedAtMs: tx.nowMs })
      .onConflict((row) => row.doNothing())
      .execute();
    await notify(tx, [user.id], {
      kind: 'medal',
      topic: 'progress',
      key: `medal:${code}`,
      aboutUserId: user.id,
      title: medalTitle(code),
      body: `${MEDALS[code].criterion}.`,
      path: appPaths.medals,
    });
  }
}
