import { MINUTE_MS } from '@fitness/core';
import { userRoom } from '../../platform/realtime';
import { signedOut } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import { type Tx, transact } from '../../platform/transaction';
import { emptyWriteAheadLog } from '../../platform/write-ahead-log';
import { findMember, readGroupsOf } from '../../domain/groups/groups';
import { readPairings } from '../../domain/partners/pairings';
import { lockUser, readUser } from '../../domain/training/users';
import { untallyCheckInsOf } from '../challenge/challenge';
import { eraseFromChats } from '../chats/erasure';
import { replaceCode } from '../groups/codes';
import { dropMember } from '../groups/membership';
import { anonymiseKeptRows, lockFinalised } from '../leaderboard/finals';
import { notifyOfDeletion } from '../partners/commands';
import { erasePhotos, readPhotoKeys, removePhotoFiles } from '../photos/files';
import { withdrawPendingBetween } from '../skips/withdrawals';
import { revokeAppleGrants } from './apple-grants';

// An upload that is under way may write its files after the deletion, so they are removed again this much later.
const ERASE_AGAIN_AFTER_MS = MINUTE_MS;

type Deleter = 'user' | 'operator';

/** In the order that `lockBoth` uses, so that partners who act at the same moment cannot deadlock. */
async function lockWithPartners({ db }: Tx, userId: string): Promise<void> {
  // Read first: PostgreSQL checks a row that it waited for again, and against a union that check can wrongly fail.
  const partnerIds = (await readPairings(db, userId)).map(({ partnerId }) => partnerId);
  const locked = await db
    .selectFrom('users')
    .select('id')
    .where('id', 'in', [userId, ...partnerIds])
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  if (!locked.some(({ id }) => id === userId)) throw signedOut();
}

async function leaveEveryone(tx: Tx, userId: string, deleter: Deleter): Promise<void> {
  for (const pairing of await readPairings(tx.db, userId)) {
    await withdrawPendingBetween(tx, await lockUser(tx, pairing.partnerId), userId);
    await notifyOfDeletion(tx, pairing);
  }
  for (const { id } of await readGroupsOf(tx, userId)) {
    const group = await lockFinalised(tx, id);
    const member = group && findMember(group, userId);
    if (member) await dropMember(tx, group, member, null);
    // As when an owner removes someone: the old code would let them back in with a new account.
    if (deleter === 'operator') await replaceCode(tx.db, id);
  }
  await anonymiseKeptRows(tx, userId);
  // Skips that they approved stay, so that nobody's streak changes, but without their words.
  await tx.db.updateTable('skipRequests').set({ note: null }).where('partnerId', '=', userId).execute();
  await eraseFromChats(tx, userId);
}

/** Removes what no foreign key would, and then the user, with whom the rest goes. Returns their photos' keys. */
async function deleteRows(tx: Tx, userId: string, deleter: Deleter): Promise<string[]> {
  const { db } = tx;
  await lockWithPartners(tx, userId);
  await leaveEveryone(tx, userId, deleter);
  await untallyCheckInsOf(db, await readUser(tx, userId));

  // Unlike a user's lock, this one also holds back any new row that refers to the user, such as an upload.
  const { email, phoneHash } = await db
    .selectFrom('users')
    .select(['email', 'phoneHash'])
    .where('id', '=', userId)
    .forUpdate()
    .executeTakeFirstOrThrow();
  const photoKeys = await readPhotoKeys(db, userId);
  await erasePhotos(tx, photoKeys, ERASE_AGAIN_AFTER_MS);
  await revokeAppleGrants(tx, userId);
  const skipIds = db.selectFrom('skipRequests').select('id').where('userId', '=', userId);
  // Joined by `or`, the two would have PostgreSQL read every job.
  await db.deleteFrom('jobs').where('subject', '=', userId).execute();
  await db.deleteFrom('jobs').where('subject', 'in', skipIds).execute();
  // A reporter's own words stay for the operator. The copy of what they reported goes.
  await db
    .updateTable('tickets')
    .set({ aboutUserId: null, aboutDeletedUser: 1, diagnostics: '{}', photo: null })
    .where('aboutUserId', '=', userId)
    .execute();
  await db.deleteFrom('users').where('id', '=', userId).execute();
  // Their number, in other people's contacts.
  await db.deleteFrom('contactHashes').where('hash', '=', phoneHash).execute();
  await db.deleteFrom('signInCodes').where('email', '=', email).execute();
  return photoKeys;
}

export async function deleteAccount(
  services: Services,
  userId: string,
  deleter: Deleter = 'user',
): Promise<void> {
  const photoKeys = await transact(services, (tx) => deleteRows(tx, userId, deleter));
  services.io.in(userRoom(userId)).disconnectSockets(true);
  // The files and the log's old pages go now if they can. If not, jobs keep trying.
  await Promise.allSettled([
    emptyWriteAheadLog(services),
    ...photoKeys.map((photoKey) => removePhotoFiles(services, photoKey)),
  ]);
}
