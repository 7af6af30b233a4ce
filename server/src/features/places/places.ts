import { LIMITS, type Place, restartsVisits } from '@fitness/core';
import { type Param, prepared } from '../../platform/database/prepared';
import type { Db } from '../../platform/database/tables';
import { conflict, idTaken, notFound } from '../../platform/refusal';
import type { Tx } from '../../platform/transaction';
import { lockUser } from '../../domain/training/users';

export type SavedPlace = Place & { drawnAtMs: number };

export const readPlaces: (db: Db, userId: string) => Promise<SavedPlace[]> = prepared(
  (db, userId: Param<string>) =>
    db
      .selectFrom('places')
      .select(['id', 'name', 'lat', 'lng', 'radiusM', 'drawnAtMs'])
      .where('userId', '=', userId)
      .orderBy('name')
      .orderBy('id'),
);

export async function createPlace(tx: Tx, userId: string, place: Place): Promise<void> {
  await lockUser(tx, userId);
  const saved = await readPlaces(tx.db, userId);
  if (saved.some(({ id }) => id === place.id)) return;
  if (saved.length >= LIMITS.places) {
    throw conflict('too-many-places', `You can save at most ${LIMITS.places} places. Delete one first.`);
  }
  await tx.db
    .insertInto('places')
    .values({ ...place, userId, drawnAtMs: tx.nowMs })
    .onConflict((row) => row.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(idTaken);
}

export async function updatePlace(tx: Tx, userId: string, place: Place): Promise<void> {
  const { db, nowMs } = tx;
  await lockUser(tx, userId);
  const before = (await readPlaces(db, userId)).find(({ id }) => id === place.id);
  if (!before) throw notFound('place');
  const { id, ...changes } = place;
  const drawnAtMs = restartsVisits(before, place) ? Math.max(nowMs, before.drawnAtMs + 1) : before.drawnAtMs;
  await db
    .updateTable('places')
    .set({ ...changes, drawnAtMs })
    .where('id', '=', id)
    .execute();
}
