import { randomUUID } from 'node:crypto';
import type { Offer } from '@fitness/core';
import { isoOf } from '../../platform/clock';
import type { Db, Tables } from '../../platform/database/tables';

export async function readOffers(db: Db, expiringAfterMs: number): Promise<Offer[]> {
  const rows = await db
    .selectFrom('offers')
    .selectAll()
    .where('expiresAtMs', '>', expiringAfterMs)
    .orderBy('expiresAtMs')
    .orderBy('brand')
    .orderBy('id')
    .execute();
  return rows.map(({ expiresAtMs, ...offer }) => ({ ...offer, expiresAt: isoOf(expiresAtMs) }));
}

/** Returns the new offer's id. */
export async function addOffer(db: Db, offer: Omit<Tables['offers'], 'id'>): Promise<string> {
  const id = randomUUID();
  await db
    .insertInto('offers')
    .values({ ...offer, id })
    .execute();
  return id;
}

export async function removeOffer(db: Db, id: string): Promise<void> {
  await db.deleteFrom('offers').where('id', '=', id).execute();
}
