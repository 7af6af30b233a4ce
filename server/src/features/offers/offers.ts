import type { Offer } from '@fitness/core';
import { isoOf } from '../../platform/clock';
import type { Db } from '../../platform/database/tables';

export async function readOffers(db: Db, expiringAfterMs: number): Promise<Offer[]> {
  const rows = await db
    .selectFrom('offers')
    .selectAll()
    .where('expiresAtMs', '>', expiringAfterMs)
    .orderBy('expiresAtMs')
    .execute();
  return rows.map(({ expiresAtMs, ...offer }) => ({ ...offer, expiresAt: isoOf(expiresAtMs) }));
}
