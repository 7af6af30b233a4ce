import { HOUR_MS, type Invitation, groupCodeField } from '@fitness/core';
import { sha256 } from '../../platform/hashing';
import { trySpending } from '../../platform/rate-limits';
import { Refusal } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import { type Tx, readContext } from '../../platform/transaction';
import { findGroupByCode } from '../groups/codes';

/** Throws unless the account that this transaction has just made may exist. */
export type Admit = (tx: Tx, userId: string) => Promise<void>;

const WRONG_GROUP_CODES_PER_HOUR = 10;

const PROBLEMS = {
  missing:
    'This server takes new members by invitation only. Ask a member for an invite link or a group code.',
  invalid:
    'That invite or group code is no longer valid, and this server needs one. Ask a member for a new one.',
  guessing: 'Too many wrong group codes. Try again in an hour, or ask for an invite link.',
};

const admitAnyone: Admit = async () => undefined;

async function judgeGroupCode(
  services: Services,
  typed: string,
  person: string,
): Promise<'valid' | keyof typeof PROBLEMS> {
  const refund = await trySpending(readContext(services), [
    { key: `sign-up:${person}`, limit: WRONG_GROUP_CODES_PER_HOUR, windowMs: HOUR_MS },
  ]);
  if (!refund) return 'guessing';
  const code = groupCodeField.safeParse(typed).data;
  if (!code || !(await findGroupByCode(services.db, code))) return 'invalid';
  await refund();
  return 'valid';
}

/** An invite makes one account. Accepting it is a later step, which its reader may decline. */
async function claimInvite({ db, nowMs }: Tx, token: string): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('invites')
    .set({ madeAccountAtMs: nowMs })
    .where('tokenHash', '=', sha256(token))
    .where('madeAccountAtMs', 'is', null)
    .where('usedBy', 'is', null)
    .where('expiresAtMs', '>', nowMs)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

async function isOnlyAccount({ db }: Tx, userId: string): Promise<boolean> {
  // An empty server has no other rows on which two first sign-ups could take turns.
  await db.selectFrom('migrations').select('name').orderBy('name').forUpdate().execute();
  return !(await db.selectFrom('users').select('id').where('id', '!=', userId).limit(1).executeTakeFirst());
}

/** Call it once `person` has proved who they are, and outside the transaction, so that their wrong group codes count. */
export async function admissionFor(
  services: Services,
  { inviteToken, groupCode }: Invitation,
  person: string,
): Promise<Admit> {
  if (services.settings.SIGN_UP === 'open') return admitAnyone;
  const verdict = groupCode ? await judgeGroupCode(services, groupCode, person) : undefined;
  if (verdict === 'valid') return admitAnyone;

  return async (tx, userId) => {
    if ((inviteToken && (await claimInvite(tx, inviteToken))) || (await isOnlyAccount(tx, userId))) return;
    throw new Refusal(403, 'invite-needed', PROBLEMS[verdict ?? (inviteToken ? 'invalid' : 'missing')]);
  };
}
