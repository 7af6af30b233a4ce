import { type Param, prepared } from '../../platform/database/prepared';
import type { Db } from '../../platform/database/tables';

/** One side of an active partnership. */
export interface Pairing {
  partnerId: string;
  chatId: string;
}

export const readPairings = prepared((db, userId: Param<string>) =>
  db.selectFrom('partners').select(['partnerId', 'chatId']).where('userId', '=', userId),
);

export async function findPairing(db: Db, userId: string, partnerId: string): Promise<Pairing | undefined> {
  return (await readPairings(db, userId)).find((pairing) => pairing.partnerId === partnerId);
}
