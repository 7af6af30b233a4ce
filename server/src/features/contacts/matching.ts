import { createHmac } from 'node:crypto';
import type { ContactMatch, ParsedRouteRequest } from '@fitness/core';
import type { Db } from '../../platform/database/tables';
import type { Tx } from '../../platform/transaction';
import { isBlockedEitherWay } from '../../domain/blocks/queries';
import { NO_AVATAR } from '../../domain/profile-photos/queries';
import { lockUser } from '../../domain/training/users';

// Keeps a statement under both databases' limits on parameters.
const ROWS_PER_INSERT = 1000;

export async function forgetPhoneNumber({ db }: Tx, userId: string): Promise<void> {
  await db.updateTable('users').set({ phoneHash: null }).where('id', '=', userId).execute();
  await db.deleteFrom('contactHashes').where('ownerId', '=', userId).execute();
}

/**
 * The people whose own number is among this user's stored contacts. Nothing proves whose a number is, so one that
 * two accounts claim matches neither.
 */
export function readMatches(
  db: Db,
  userId: string,
): Promise<(Omit<ContactMatch, 'contactIndex'> & { hash: string })[]> {
  return db
    .selectFrom('contactHashes')
    .innerJoin('users', 'users.phoneHash', 'hash')
    .select(['users.id as userId', 'displayName', NO_AVATAR, 'hash'])
    .where('ownerId', '=', userId)
    .where('users.id', '!=', userId)
    .where((row) => row.not(isBlockedEitherWay(userId, row.ref('users.id'))))
    .where((row) =>
      row.not(
        row.exists(
          row
            .selectFrom('users as rival')
            .select('rival.id')
            .whereRef('rival.phoneHash', '=', 'hash')
            .whereRef('rival.id', '!=', 'users.id'),
        ),
      ),
    )
    .orderBy('displayName')
    .orderBy('users.id')
    .execute();
}

/** Replaces what was stored. Nobody is told, and nothing is shared, until the user asks one of the matches. */
export async function matchContacts(
  tx: Tx,
  userId: string,
  { phoneHash, contactHashes }: ParsedRouteRequest<'matchContacts'>['body'],
  secret: string,
): Promise<ContactMatch[]> {
  const keyed = (hash: string): string => createHmac('sha256', secret).update(hash).digest('base64url');
  const indexes = new Map(contactHashes.map((hash, index) => [keyed(hash), index]));
  const rows = [...indexes.keys()].map((hash) => ({ ownerId: userId, hash }));

  await lockUser(tx, userId);
  await forgetPhoneNumber(tx, userId);
  await tx.db
    .updateTable('users')
    .set({ phoneHash: keyed(phoneHash) })
    .where('id', '=', userId)
    .execute();
  for (let from = 0; from < rows.length; from += ROWS_PER_INSERT) {
    await tx.db
      .insertInto('contactHashes')
      .values(rows.slice(from, from + ROWS_PER_INSERT))
      .execute();
  }
  const matches = await readMatches(tx.db, userId);
  return matches.map(({ hash, ...person }) => ({ ...person, contactIndex: indexes.get(hash) ?? 0 }));
}
