import { DAY_MS, INVITE_DAYS, type RouteResponse } from '@fitness/core';
import { isoOf } from '../../platform/clock';
import type { Tables } from '../../platform/database/tables';
import { randomToken, sha256 } from '../../platform/hashing';
import { Refusal, conflict } from '../../platform/refusal';
import type { Reading, Tx } from '../../platform/transaction';
import { lockBoth, pairUp } from '../partners/commands';
import { findPairing } from '../partners/pairings';
import { personOf, readTrainee } from '../training/trainee';

type Invite = Tables['invites'];

const TOKEN_BYTES = 18;

const noLongerValid = (): Refusal => new Refusal(410, 'invite-invalid', 'Link no longer valid');

export async function createInvite(
  { db, nowMs }: Tx,
  inviterId: string,
): Promise<RouteResponse<'createInvite'>> {
  const token = randomToken(TOKEN_BYTES);
  const expiresAtMs = nowMs + INVITE_DAYS * DAY_MS;
  await db
    .insertInto('invites')
    .values({ tokenHash: sha256(token), inviterId, expiresAtMs })
    .execute();
  return { token, expiresAt: isoOf(expiresAtMs) };
}

function readInvite({ db }: Reading, token: string): Promise<Invite> {
  return db
    .selectFrom('invites')
    .selectAll()
    .where('tokenHash', '=', sha256(token))
    .executeTakeFirstOrThrow(noLongerValid);
}

function refuseIfSpent({ usedBy, expiresAtMs }: Invite, nowMs: number): void {
  if (usedBy || expiresAtMs <= nowMs) throw noLongerValid();
}

export async function previewInvite(source: Reading, token: string): Promise<RouteResponse<'getInvite'>> {
  const invite = await readInvite(source, token);
  refuseIfSpent(invite, source.nowMs);
  return { inviter: personOf(await readTrainee(source, invite.inviterId)) };
}

export async function acceptInvite(tx: Tx, userId: string, token: string): Promise<string> {
  const { inviterId } = await readInvite(tx, token);
  const [accepter, inviter] = await lockBoth(tx, userId, inviterId);
  // Read again under the inviter's lock, which everyone accepting it must take.
  const invite = await readInvite(tx, token);
  if (invite.usedBy === userId && invite.chatId) return invite.chatId;
  refuseIfSpent(invite, tx.nowMs);
  if (inviterId === userId) throw conflict('own-invite', 'This is your own invite. Send it to your partner.');

  // Someone who is already a partner leaves the invite for whoever it was meant for.
  const existing = await findPairing(tx.db, userId, inviterId);
  if (existing) return existing.chatId;

  const chatId = await pairUp(tx, accepter, inviter);
  await tx.db
    .updateTable('invites')
    .set({ usedBy: userId, chatId })
    .where('tokenHash', '=', invite.tokenHash)
    .execute();
  return chatId;
}
