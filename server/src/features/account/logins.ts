import { randomUUID } from 'node:crypto';
import {
  DAY_MS,
  DEFAULT_DISPLAY_NAME,
  EMPTY_LEDGER,
  HOUR_MS,
  LONG_CODE,
  MINUTE_MS,
  type Me,
  type SignedIn,
} from '@fitness/core';
import type { ExpressionOrFactory, SqlBool } from 'kysely';
import { type Param, firstOrThrow, prepared } from '../../platform/database/prepared';
import type { Tables } from '../../platform/database/tables';
import { randomToken, sha256 } from '../../platform/hashing';
import type { Authenticate } from '../../platform/http/handlers';
import type { Job } from '../../platform/jobs';
import { loginRoom } from '../../platform/realtime';
import { signedOut } from '../../platform/refusal';
import type { Tx } from '../../platform/transaction';
import { changeMailbox } from '../../domain/notifications/mailboxes';
import type { Admit } from './admission';

export const ME_COLUMNS = ['id', 'email', 'displayName', 'avatarUrl', 'timezone'] as const;

const TOKEN_BYTES = 32;
const UNUSED_LIFE_MS = 180 * DAY_MS;
// Noting every use would make each read a write.
const NOTE_USE_EVERY_MS = HOUR_MS;
// A dot never occurs in a random token.
const DEMO_TOKEN_PREFIX = 'demo.';

export function demoTokenFor(email: string): string {
  return DEMO_TOKEN_PREFIX + sha256(email);
}

/** The account with this proven address, made now if there is none. With no address, always a new one. */
export async function accountFor(tx: Tx, email: string | null, admit: Admit): Promise<Me> {
  const newId = randomUUID();
  const user = await tx.db
    .insertInto('users')
    .values({
      id: newId,
      email,
      displayName: DEFAULT_DISPLAY_NAME,
      timezone: 'UTC',
      ledger: JSON.stringify(EMPTY_LEDGER),
      createdAtMs: tx.nowMs,
    })
    .onConflict((row) => row.column('email').doUpdateSet({ email }))
    .returning(ME_COLUMNS)
    .executeTakeFirstOrThrow();
  if (user.id === newId) await admit(tx, newId);
  return user;
}

export async function createLogin(
  { db, nowMs }: Tx,
  user: Me,
  token = randomToken(TOKEN_BYTES),
): Promise<SignedIn> {
  await db
    .insertInto('sessions')
    .values({ tokenHash: sha256(token), userId: user.id, createdAtMs: nowMs, usedAtMs: nowMs })
    .onConflict((row) => row.column('tokenHash').doUpdateSet({ userId: user.id, usedAtMs: nowMs }))
    .execute();
  return { token, user };
}

const findLogin = prepared((db, tokenHash: Param<string>) =>
  db
    .selectFrom('sessions')
    .leftJoin('mailboxes', 'mailboxes.userId', 'sessions.userId')
    .select(['sessions.userId', 'tokenHash', 'usedAtMs', 'openedAtMs'])
    .where('tokenHash', '=', tokenHash),
);

export const authenticate: Authenticate = async ({ db, settings, clock, log }, token, isInFront) => {
  // Anyone can work out a demo token, so none outlives the setting that issued it.
  if (token.startsWith(DEMO_TOKEN_PREFIX) && !settings.DEMO_SIGN_IN) throw signedOut();
  const { usedAtMs, openedAtMs, ...caller } = firstOrThrow(await findLogin(db, sha256(token)), signedOut);
  const nowMs = clock.nowMs();
  const unusedMs = nowMs - (usedAtMs ?? nowMs);
  if (unusedMs >= UNUSED_LIFE_MS) throw signedOut();
  // Reading must go on working when the disk is full.
  const warn = (err: unknown): void => log.warn({ err }, 'Could not note the use of a token');
  if (unusedMs >= NOTE_USE_EVERY_MS) {
    await db
      .updateTable('sessions')
      .set({ usedAtMs: nowMs })
      .where('tokenHash', '=', caller.tokenHash)
      .execute()
      .catch(warn);
  }
  if (isInFront && nowMs - (openedAtMs ?? 0) >= NOTE_USE_EVERY_MS)
    await changeMailbox(db, caller.userId, { openedAtMs: nowMs }).catch(warn);
  return caller;
};

/** Revokes the tokens, and closes their sockets. */
export async function revokeLogins(
  tx: Tx,
  which: ExpressionOrFactory<Tables, 'sessions', SqlBool>,
): Promise<void> {
  const revoked = await tx.db.deleteFrom('sessions').where(which).returning('tokenHash').execute();
  for (const { tokenHash } of revoked)
    tx.afterCommit(({ io }) => io.in(loginRoom(tokenHash)).disconnectSockets(true));
}

export const expireLoginsJob: Job = {
  kind: 'expire-logins',
  perpetual: true,
  async run(tx) {
    const { db, nowMs } = tx;
    // Tokens from before their use was noted count from the first start after the upgrade.
    await db.updateTable('sessions').set({ usedAtMs: nowMs }).where('usedAtMs', 'is', null).execute();
    await revokeLogins(tx, (login) => login('usedAtMs', '<=', nowMs - UNUSED_LIFE_MS));
    await db
      .deleteFrom('signInCodes')
      .where('issuedAtMs', '<=', nowMs - LONG_CODE.minutes * MINUTE_MS)
      .execute();
    return nowMs + HOUR_MS;
  },
};
