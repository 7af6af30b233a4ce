import { LIMITS, appPaths } from '@fitness/core';
import { conflict, notFound } from '../../platform/refusal';
import type { Tx } from '../../platform/transaction';
import { recordParting } from '../../domain/companions/past';
import { isBlockedEitherWay } from '../../domain/blocks/queries';
import { addMember, announceMembers, createChat } from '../../domain/chats/members';
import { barFromOpenInvites } from '../../domain/invites/bars';
import { forgetAlertsAbout, notify } from '../../domain/notifications/inbox';
import { type Pairing, findPairing, readPairings } from '../../domain/partners/pairings';
import { dropRequestsBetween } from '../../domain/partners/requests';
import { reviewAgain } from '../../domain/training/reviews';
import { type User, lockUser } from '../../domain/training/users';
import { postAbsenceLines } from '../absences/lines';
import { withdrawPendingBetween } from '../skips/withdrawals';

const STREAK_STANDS = 'Your streak stands, and so do the skips that they approved.';

export const noSuchPerson = (): Error => notFound('person');

/** Always in the same order, so that two people acting on each other cannot deadlock. */
export async function lockBoth(tx: Tx, userId: string, otherId: string): Promise<[User, User]> {
  if (userId < otherId) return [await lockUser(tx, userId), await lockUser(tx, otherId, noSuchPerson)];
  const other = await lockUser(tx, otherId, noSuchPerson);
  return [await lockUser(tx, userId), other];
}

export async function refuseIfBlocked({ db }: Tx, userId: string, otherId: string): Promise<void> {
  const { blocked } = await db
    .selectNoFrom(isBlockedEitherWay(userId, otherId).as('blocked'))
    .executeTakeFirstOrThrow();
  if (blocked) throw conflict('cannot-pair', 'You cannot become partners with this person.');
}

/** Both must be locked, and not partners yet. Each partnership has a new chat, so nothing old comes back. */
export async function pairUp(tx: Tx, accepter: User, asker: User): Promise<string> {
  await refuseIfBlocked(tx, accepter.id, asker.id);
  await dropRequestsBetween(tx.db, accepter.id, asker.id);

  const chatId = await createChat(tx);
  const sides = [
    [asker, accepter],
    [accepter, asker],
  ] as const;
  for (const [user, partner] of sides) {
    if ((await readPairings(tx.db, user.id)).length >= LIMITS.partners) {
      const who = user === accepter ? 'You already have' : `${user.displayName} already has`;
      throw conflict('too-many-partners', `${who} ${LIMITS.partners} partners, which is the most allowed.`);
    }
    await tx.db
      .insertInto('partners')
      .values({ userId: user.id, partnerId: partner.id, chatId, createdAtMs: tx.nowMs })
      .execute();
    await addMember(tx, chatId, user);
  }

  await announceMembers(tx, chatId);
  await reviewAgain(tx, [asker.id, accepter.id]);
  for (const user of [asker, accepter]) await postAbsenceLines(tx, user);
  await notify(tx, [asker.id], {
    kind: 'partner-joined',
    topic: 'partners',
    key: `partner-joined:${chatId}`,
    aboutUserId: accepter.id,
    title: `${accepter.displayName} is now your partner`,
    body: 'You will see each other’s check-ins, and can ask each other for a skip.',
    path: appPaths.chat(chatId),
  });
  return chatId;
}

/** A block ends one `quietly`: someone who is being avoided should get no alert that invites a reply. */
export async function endPartnership(
  tx: Tx,
  userId: string,
  partnerId: string,
  { quietly = false } = {},
): Promise<void> {
  if (!(await findPairing(tx.db, userId, partnerId))) return;
  const [user, partner] = await lockBoth(tx, userId, partnerId);
  // The other side may have ended it while this waited for the locks.
  const pairing = await findPairing(tx.db, userId, partnerId);
  if (!pairing) return;

  await withdrawPendingBetween(tx, user, partnerId);
  await withdrawPendingBetween(tx, partner, userId);
  await forgetAlertsAbout(tx, userId, partnerId);
  await forgetAlertsAbout(tx, partnerId, userId);
  await barFromOpenInvites(tx, partnerId, { inviterId: userId });
  await barFromOpenInvites(tx, userId, { inviterId: partnerId });
  await recordParting(tx, pairing.chatId, userId);
  await announceMembers(tx, pairing.chatId);
  // The partnership, its members and its messages all go with the chat.
  await tx.db.deleteFrom('chats').where('id', '=', pairing.chatId).execute();
  if (quietly) return;
  await notify(tx, [partnerId], {
    kind: 'partner-left',
    topic: 'partners',
    key: `partner-left:${pairing.chatId}`,
    aboutUserId: userId,
    title: `${user.displayName} is no longer your partner`,
    body: STREAK_STANDS,
    path: appPaths.partners,
  });
}

/** It names nobody, since nothing of a deleted account may stay. */
export function notifyOfDeletion(tx: Tx, { partnerId, chatId }: Pairing): Promise<void> {
  return notify(tx, [partnerId], {
    kind: 'partner-left',
    topic: 'partners',
    key: `partner-left:${chatId}`,
    aboutUserId: null,
    title: 'A partner deleted their account',
    body: STREAK_STANDS,
    path: appPaths.partners,
  });
}
