import { LIMITS, type Place, isMovedOrWidened } from '@fitness/core';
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

export async function updatePlace({ db, nowMs }: Tx, userId: string, place: Place): Promise<void> {
  const before = (await readPlaces(db, userId)).find(({ id }) => id === place.id);
  if (!before) throw notFound('place');
  const { id, ...changes } = place;
  await db
    .updateTable('places')
    .set({ ...changes, drawnAtMs: isMovedOrWidened(before, place) ? nowMs : undefined })
    .where('id', '=', id)
    .execute();
}
