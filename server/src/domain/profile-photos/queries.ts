import { type SelectQueryBuilder, sql } from 'kysely';
import type { Db, Tables } from '../../platform/database/tables';
import { isBlockedEitherWay } from '../blocks/queries';
import { selectCompanionIds } from '../companions/current';

/** A profile photo is seen by its owner, and by whoever shares a chat with them now, unless either has blocked the other. */
export function selectVisibleProfilePhotos(
  db: Db,
  viewerId: string,
): SelectQueryBuilder<Tables, 'profilePhotos', { photoKey: string }> {
  const ownerIds = selectCompanionIds(db, viewerId).union(
    db.selectFrom('users').select('id as userId').where('id', '=', viewerId),
  );
  return db
    .selectFrom('profilePhotos')
    .select('photoKey')
    .where('userId', 'in', ownerIds)
    .where((row) => row.not(isBlockedEitherWay(viewerId, row.ref('profilePhotos.userId'))));
}

export function findProfilePhoto(db: Db, userId: string): Promise<{ photoKey: string } | undefined> {
  return db.selectFrom('profilePhotos').select('photoKey').where('userId', '=', userId).executeTakeFirst();
}

/** For a list of people who share no chat with its reader. */
export const NO_AVATAR = sql<null>`null`.as('avatarUrl');
