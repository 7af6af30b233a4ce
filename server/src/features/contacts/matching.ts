import { createHmac } from 'node:crypto';
import type { ContactMatch, ParsedRouteRequest } from '@fitness/core';
import type { Db } from '../../platform/database/tables';
import { randomToken } from '../../platform/hashing';
import type { Services } from '../../platform/services';
import type { Tx } from '../../platform/transaction';
import { isBlockedEitherWay } from '../../domain/blocks/queries';
import { lockUser } from '../../domain/training/users';

const SECRET_BYTES = 32;
// Keeps a statement under both databases' limits on parameters.
const ROWS_PER_INSERT = 1000;

/** The app's salt is public, so stored hashes are keyed with this: without it they cannot be tried against numbers. */
export async function contactSecretOf({ db, settings }: Services): Promise<string> {
  if (settings.CONTACT_SECRET) return settings.CONTACT_SECRET;
  const { value } = await db
    .insertInto('secrets')
    .values({ name: 'contacts', value: randomToken(SECRET_BYTES) })
    .onConflict((row) => row.column('name').doUpdateSet({ name: 'contacts' }))
    .returning('value')
    .executeTakeFirstOrThrow();
  return value;
}

export async function forgetPhoneNumber({ db }: Tx, userId: string): Promise<void> {
  await db.updateTable('users').set({ phoneHash: null }).where('id', '=', userId).execute();
  await db.deleteFrom('contactHashes').where('ownerId', '=', userId).execute();
}

/** The people whose own number is among this user's stored contacts. */
export function readMatches(
  db: Db,
  userId: string,
): Promise<(Omit<ContactMatch, 'contactIndex'> & { hash: string })[]> {
  return db
    .selectFrom('contactHashes')
    .innerJoin('users', 'users.phoneHash', 'hash')
    .select(['users.id as userId', 'displayName', 'avatarUrl', 'hash'])
    .where('ownerId', '=', userId)
    .where('users.id', '!=', userId)
    .where((row) => row.not(isBlockedEitherWay(userId, row.ref('users.id'))))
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
