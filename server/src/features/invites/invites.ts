import { DAY_MS, HOUR_MS, INVITE_DAYS, LIMITS, type RouteResponse } from '@fitness/core';
import { isoOf } from '../../platform/clock';
import { spendDailyAllowance } from '../../platform/daily-limits';
import type { Tables } from '../../platform/database/tables';
import { randomToken, sha256 } from '../../platform/hashing';
import type { Job } from '../../platform/jobs';
import { Refusal, conflict } from '../../platform/refusal';
import type { ReadContext, Tx } from '../../platform/transaction';
import { findGroup, findMember, lockGroup, noSuchGroup } from '../../domain/groups/groups';
import { isBarred } from '../../domain/invites/bars';
import { findPairing } from '../../domain/partners/pairings';
import { lockUser, personOf, readUser } from '../../domain/training/users';
import { admitToGroup } from '../groups/membership';
import { lockFinalised } from '../leaderboard/finals';
import { lockBoth, pairUp } from '../partners/commands';

type Invite = Tables['invites'];

const TOKEN_BYTES = 18;

const noLongerValid = (): Refusal => new Refusal(410, 'invite-invalid', 'Link no longer valid');

export async function createInvite(
  tx: Tx,
  inviterId: string,
  groupId: string | null,
): Promise<RouteResponse<'createInvite'>> {
  const { db, nowMs } = tx;
  if (groupId) {
    // Locked, or an invite made during its maker's removal would outlive it.
    const group = await lockGroup(tx, groupId);
    if (!group || !findMember(group, inviterId)) throw noSuchGroup();
  }
  await spendDailyAllowance(tx, inviterId, 'invites');
  const token = randomToken(TOKEN_BYTES);
  const expiresAtMs = nowMs + INVITE_DAYS * DAY_MS;
  await db
    .insertInto('invites')
    .values({ tokenHash: sha256(token), inviterId, groupId, expiresAtMs })
    .execute();
  return { token, expiresAt: isoOf(expiresAtMs) };
}

/** A used invite stays as long as its chat, which it opens again for whoever used it. */
export const sweepInvitesJob: Job = {
  kind: 'sweep-invites',
  perpetual: true,
  async run({ db, nowMs }) {
    await db.deleteFrom('invites').where('usedBy', 'is', null).where('expiresAtMs', '<=', nowMs).execute();
    return nowMs + HOUR_MS;
  },
};

function readInvite({ db }: ReadContext, token: string): Promise<Invite> {
  return db
    .selectFrom('invites')
    .selectAll()
    .where('tokenHash', '=', sha256(token))
    .executeTakeFirstOrThrow(noLongerValid);
}

function refuseIfSpent({ usedBy, expiresAtMs }: Invite, nowMs: number): void {
  if (usedBy || expiresAtMs <= nowMs) throw noLongerValid();
}

export async function previewInvite(
  context: ReadContext,
  token: string,
): Promise<RouteResponse<'getInvite'>> {
  const invite = await readInvite(context, token);
  refuseIfSpent(invite, context.nowMs);
  const group = invite.groupId ? await findGroup(context, invite.groupId) : undefined;
  return {
    // A link may be passed on to anyone.
    inviter: { ...personOf(await readUser(context, invite.inviterId, noLongerValid)), avatarUrl: null },
    groupName: group?.name ?? null,
    isFull: group !== undefined && group.members.length >= LIMITS.groupMembers,
  };
}

/** Where an invite leads, with that place locked. */
interface Way {
  existingChatId: string | undefined;
  enter(): Promise<string>;
}

async function wayIntoPartnership(tx: Tx, userId: string, inviterId: string): Promise<Way> {
  const [accepter, inviter] = await lockBoth(tx, userId, inviterId);
  const existing = await findPairing(tx.db, userId, inviterId);
  return { existingChatId: existing?.chatId, enter: () => pairUp(tx, accepter, inviter) };
}

async function wayIntoGroup(tx: Tx, userId: string, groupId: string): Promise<Way> {
  const newcomer = await lockUser(tx, userId);
  const group = await lockFinalised(tx, groupId);
  if (!group) throw noLongerValid();
  return {
    existingChatId: findMember(group, userId) && group.chatId,
    enter: () => admitToGroup(tx, group, newcomer).then(() => group.chatId),
  };
}

export async function acceptInvite(tx: Tx, userId: string, token: string): Promise<string> {
  const { inviterId, groupId, tokenHash } = await readInvite(tx, token);
  const way = await (groupId ? wayIntoGroup(tx, userId, groupId) : wayIntoPartnership(tx, userId, inviterId));
  // Read again under the inviter's or the group's lock, which everyone accepting it must take.
  const invite = await readInvite(tx, token);
  if (invite.usedBy === userId && invite.chatId) return invite.chatId;
  refuseIfSpent(invite, tx.nowMs);
  if (inviterId === userId) throw conflict('own-invite', 'This is your own invite. Send it to someone else.');
  // Someone who is already in leaves the invite for whoever it was meant for.
  if (way.existingChatId) return way.existingChatId;
  if (await isBarred(tx.db, tokenHash, userId)) throw noLongerValid();

  const chatId = await way.enter();
  await tx.db
    .updateTable('invites')
    .set({ usedBy: userId, chatId })
    .where('tokenHash', '=', tokenHash)
    .execute();
  return chatId;
}
